import type { ComponentType } from 'react';

import type { BookingDocument } from '../../api/generated';

/** A complete copy of a document on the phone. Its `uri` can change between launches. */
export type DocumentFile = { uri: string; name: string; contentType: string };

export type DownloadRequest = { url: string; headers: Record<string, string>; signal: AbortSignal };

export type FileViewProps = { file: DocumentFile; onError: () => void };

/** Either a view inside the Document screen, or another app. */
export type DocumentViewer =
  | { kind: 'embedded'; FileView: ComponentType<FileViewProps> }
  | { kind: 'external'; openFile: (file: DocumentFile) => Promise<void> };

export type DocumentFiles = {
  findFile: (bookingDocument: BookingDocument) => Promise<DocumentFile | null>;
  /** Leaves no file behind if the download fails or is aborted. */
  downloadFile: (
    bookingDocument: BookingDocument,
    request: DownloadRequest,
  ) => Promise<DocumentFile>;
  deleteFilesExcept: (documentIds: string[]) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
  shareFile: (file: DocumentFile) => Promise<void>;
  viewer: DocumentViewer;
};

export function createDocumentFile(
  { name, contentType }: BookingDocument,
  uri: string,
): DocumentFile {
  return { uri, name, contentType };
}
