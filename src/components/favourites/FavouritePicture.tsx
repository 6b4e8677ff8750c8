import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { getUnbookableReason, type FavouriteEntry } from '../../utils/favourites/favouriteEntries';
import { RemotePicture } from '../common';

type Props = Pick<FavouriteEntry, 'offer'> & { style: StyleProp<ViewStyle>; children?: ReactNode };

/** The property's picture, greyed out when `offer` cannot be booked. */
export function FavouritePicture({ offer, style, children }: Props): ReactNode {
  return (
    <RemotePicture
      picture={offer.property.picture}
      style={[style, getUnbookableReason(offer) && styles.unbookable]}
    >
      {children}
    </RemotePicture>
  );
}

const styles = StyleSheet.create({
  // iOS ignores the grayscale filter, so the opacity carries the state there.
  unbookable: { filter: 'grayscale(1)', opacity: 0.6 },
});
