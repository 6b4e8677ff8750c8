import { useQueries } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getFileQueryOptions } from './useDocumentFile';
import { getServices } from '../../services';
import { useBookings } from '../bookings/useBookings';

/** Downloads the documents of every booking, and deletes those replaced or withdrawn. */
export function useDocumentSync(): void {
  const { data: bookings } = useBookings();
  const documents = useMemo(() => bookings?.flatMap((booking) => booking.documents), [bookings]);

  useQueries({ queries: documents?.map(getFileQueryOptions) ?? [] });

  useEffect(() => {
    // Until the bookings are known, no file is known to be obsolete.
    if (!documents) {
      return;
    }
    const { documentFiles } = getServices();
    documentFiles
      .deleteFilesExcept(documents.map(({ id }) => id))
      .catch((error: unknown) => console.warn('Obsolete document files were not deleted', error));
  }, [documents]);
}
