export function useFavouritesSync(): void {}
