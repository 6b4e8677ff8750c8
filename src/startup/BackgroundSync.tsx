import { useAccountSync } from '../hooks/account/useAccountSync';
import { useDocumentSync } from '../hooks/documents/useDocumentSync';
import { useFavouritesSync } from '../hooks/favourites/useFavouritesSync';

/** Keeps the phone and the server in step, whichever screen is open. */
export function BackgroundSync(): null {
  useAccountSync();
  useFavouritesSync();
  useDocumentSync();
  return null;
}
