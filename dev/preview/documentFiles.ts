import type { DocumentFiles } from '../../src/services/documentFiles';

export const documentFiles: DocumentFiles = {
  async deleteAllFiles() {
    await caches.delete('travel-documents');
  },
};
