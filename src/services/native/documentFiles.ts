import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BookingDocument } from '../../../api/generated';
import { getFileName } from '../../utils/bookings/documents';
import {
  createDocumentFile,
  type DocumentFile,
  type DocumentFiles,
  type DownloadRequest,
} from '../documentFiles';
import { documentViewer } from './documentViewer';

const PARTIAL_FILE_NAME = 'download.part';

// iOS moves the documents directory when the app is updated, so paths are never stored.
function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'travel-documents');
}

function getFile(bookingDocument: BookingDocument): File {
  return new File(getRootDirectory(), bookingDocument.id, getFileName(bookingDocument));
}

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

async function downloadFile(
  bookingDocument: BookingDocument,
  { url, headers, signal }: DownloadRequest,
): Promise<DocumentFile> {
  const { id, sizeBytes } = bookingDocument;
  const file = getFile(bookingDocument);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  // Android streams into the destination, so the file gets its name only when it is complete.
  const partialFile = new File(file.parentDirectory, PARTIAL_FILE_NAME);
  try {
    await File.downloadFileAsync(url, partialFile, { headers, signal, idempotent: true });
    if (signal.aborted) {
      throw new Error(`The download of document ${id} was aborted`);
    }
    // A captive portal answers with status 200 and a page of its own.
    if (partialFile.size !== sizeBytes) {
      throw new Error(`Document ${id} has ${partialFile.size} bytes; expected ${sizeBytes}`);
    }
    partialFile.moveSync(file, { overwrite: true });
  } catch (error) {
    deleteIfPresent(partialFile);
    throw error;
  }
  return createDocumentFile(bookingDocument, file.uri);
}

export const documentFiles: DocumentFiles = {
  downloadFile,
  viewer: documentViewer,

  async findFile(bookingDocument) {
    const file = getFile(bookingDocument);
    return file.exists ? createDocumentFile(bookingDocument, file.uri) : null;
  },

  async deleteFilesExcept(documentIds) {
    const rootDirectory = getRootDirectory();
    const entries = rootDirectory.exists ? rootDirectory.list() : [];
    entries.filter(({ name }) => !documentIds.includes(name)).forEach(deleteIfPresent);
  },

  async deleteAllFiles() {
    deleteIfPresent(getRootDirectory());
  },

  shareFile({ uri, name, contentType }) {
    return shareAsync(uri, { mimeType: contentType, dialogTitle: name });
  },
};
