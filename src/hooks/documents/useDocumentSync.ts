export function useDocumentSync(): void {}
