import { useEffect } from 'react';

import { expireSearchDates } from '../../store/search';
import type { IsoDate } from '../../utils/dates';

/** Removes past dates from the stored searches, once the server's `today` is known. */
export function useSearchDateExpiry(today: IsoDate | undefined): void {
  useEffect(() => {
    if (today) {
      expireSearchDates(today);
    }
  }, [today]);
}
