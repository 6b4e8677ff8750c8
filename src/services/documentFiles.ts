export type DocumentFiles = {
  deleteAllFiles: () => Promise<void>;
};
