import type { ReactNode } from 'react';

import type { BookingDocument } from '../../api/generated';
import {
  createDocumentFile,
  type DocumentFile,
  type DocumentFiles,
  type FileViewProps,
} from '../../src/services/documentFiles';
import { getFileName } from '../../src/utils/bookings/documents';

const CACHE_NAME = 'travel-documents';

function getCacheUrl(documentId: string): string {
  return `${location.origin}/${CACHE_NAME}/${documentId}`;
}

function createBlobFile(bookingDocument: BookingDocument, blob: Blob): DocumentFile {
  return createDocumentFile(bookingDocument, URL.createObjectURL(blob));
}

function FileView({ file, onError }: FileViewProps): ReactNode {
  const style = { flex: 1, minHeight: 0, border: 0, objectFit: 'contain' } as const;
  return file.contentType.startsWith('image/') ? (
    <img alt={file.name} src={file.uri} onError={onError} style={style} />
  ) : (
    <iframe title={file.name} src={`${file.uri}#toolbar=0&view=FitH`} style={style} />
  );
}

/** Keeps the files in the browser's Cache Storage, which survives a reload. */
export const documentFiles: DocumentFiles = {
  viewer: { kind: 'embedded', FileView },

  async findFile(bookingDocument) {
    const response = await caches.match(getCacheUrl(bookingDocument.id));
    return response ? createBlobFile(bookingDocument, await response.blob()) : null;
  },

  async downloadFile(bookingDocument, { url, headers, signal }) {
    // Opened first: after deleteAllFiles, a late write goes to the deleted cache.
    const cache = await caches.open(CACHE_NAME);
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    const blob = await response.blob();
    await cache.put(getCacheUrl(bookingDocument.id), new Response(blob));
    return createBlobFile(bookingDocument, blob);
  },

  async deleteFilesExcept(documentIds) {
    const cache = await caches.open(CACHE_NAME);
    const keptUrls = documentIds.map(getCacheUrl);
    const obsoleteRequests = (await cache.keys()).filter(({ url }) => !keptUrls.includes(url));
    await Promise.all(obsoleteRequests.map((request) => cache.delete(request)));
  },

  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },

  async shareFile(file) {
    const link = document.createElement('a');
    link.href = file.uri;
    link.download = getFileName(file);
    link.click();
  },
};
