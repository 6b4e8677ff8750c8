export function createMemoryDocumentFiles() {
  return { deleteAllFiles: jest.fn(async () => {}) };
}
