import { Text } from 'react-native';

import type { BookingDocument } from '../../api/generated';
import {
  createDocumentFile,
  type DocumentFile,
  type DocumentViewer,
  type DownloadRequest,
} from '../services/documentFiles';

/** Shows the URI of the file, `memory://` and the document's id, as text. */
const TEXT_VIEWER: DocumentViewer = {
  kind: 'embedded',
  FileView: ({ file }) => <Text>{file.uri}</Text>,
};

export function createMemoryDocumentFiles(viewer: DocumentViewer = TEXT_VIEWER) {
  const filesById = new Map<string, DocumentFile>();
  const listDocumentIds = () => [...filesById.keys()];

  return {
    viewer,
    listDocumentIds,
    findFile: async ({ id }: BookingDocument) => filesById.get(id) ?? null,
    downloadFile: jest.fn(async (bookingDocument: BookingDocument, _request: DownloadRequest) => {
      const file = createDocumentFile(bookingDocument, `memory://${bookingDocument.id}`);
      filesById.set(bookingDocument.id, file);
      return file;
    }),
    async deleteFilesExcept(documentIds: string[]) {
      const obsoleteIds = listDocumentIds().filter((id) => !documentIds.includes(id));
      obsoleteIds.forEach((id) => filesById.delete(id));
    },
    deleteAllFiles: jest.fn(async () => filesById.clear()),
    shareFile: jest.fn(async (_file: DocumentFile) => {}),
  };
}
