import { Directory, Paths } from 'expo-file-system';

import type { DocumentFiles } from '../documentFiles';

export const documentFiles: DocumentFiles = {
  async deleteAllFiles() {
    const directory = new Directory(Paths.document, 'travel-documents');
    if (directory.exists) {
      directory.delete();
    }
  },
};
