import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../../theme';
import type { PricedEntry } from '../../../utils/favourites/favouriteEntries';
import { FavouritePicture } from '../FavouritePicture';

/** Identifies an entry in a stacked comparison, which has no columns. */
export function EntryThumbnail({ offer }: Pick<PricedEntry, 'offer'>): ReactNode {
  return <FavouritePicture offer={offer} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: radii.small },
});
