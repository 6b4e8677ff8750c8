import { useMemo } from 'react';

import { useFavouritesStore, useSnapshotsStore } from '../../store/favourites';
import { buildEntries, type FavouriteEntry } from '../../utils/favourites/favouriteEntries';

/** The favourites with their last known offers, read from the phone. */
export function useFavouriteEntries(): FavouriteEntry[] {
  const favourites = useFavouritesStore((state) => state.favourites);
  const snapshots = useSnapshotsStore((state) => state.snapshots);
  return useMemo(() => buildEntries(favourites, snapshots), [favourites, snapshots]);
}
