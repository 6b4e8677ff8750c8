import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { getServerUrl } from '../../../api/client';
import type { BookingDocument } from '../../../api/generated';
import { getServices } from '../../services';
import type { DocumentFile } from '../../services/documentFiles';
import { ACCOUNT_QUERY_KEY } from '../../store/queryCache';
import { getToken } from '../../store/session';

export const DOWNLOAD_RETRY_INTERVAL_MS = 60_000;

async function findOrDownloadFile(
  bookingDocument: BookingDocument,
  signal: AbortSignal,
): Promise<DocumentFile> {
  const { documentFiles } = getServices();
  const storedFile = await documentFiles.findFile(bookingDocument);
  if (storedFile) {
    return storedFile;
  }
  const token = getToken();
  if (!token) {
    throw new Error(`Document ${bookingDocument.id} cannot be downloaded without a session token`);
  }
  return documentFiles.downloadFile(bookingDocument, {
    url: getServerUrl(bookingDocument.url),
    headers: { Authorization: `Bearer ${token}` },
    signal,
  });
}

/** The query aborts its download at sign-out, and when the document loses its last observer. */
export function getFileQueryOptions(
  bookingDocument: BookingDocument,
): UseQueryOptions<DocumentFile> {
  return {
    queryKey: [ACCOUNT_QUERY_KEY, 'documentFile', bookingDocument.id],
    queryFn: ({ signal }) => findOrDownloadFile(bookingDocument, signal),
    // The content of a document id never changes, so invalidation skips a stored file.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    // An unobserved document's file is deleted, so its result must not be reused.
    gcTime: 0,
    // A stored file is found offline too.
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => state.status === 'error' && DOWNLOAD_RETRY_INTERVAL_MS,
  };
}

export function useDocumentFile(bookingDocument: BookingDocument): UseQueryResult<DocumentFile> {
  return useQuery(getFileQueryOptions(bookingDocument));
}
