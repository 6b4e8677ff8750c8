import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavouritePrice, UnbookableNotice } from './FavouriteAvailability';
import { FavouritePicture } from './FavouritePicture';
import { useFavouriteActions } from '../../hooks/favourites/useFavouriteActions';
import { useOpenFavourite } from '../../hooks/favourites/useOpenFavourite';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import {
  getBookableOffer,
  getUnbookableReason,
  type FavouriteEntry,
} from '../../utils/favourites/favouriteEntries';
import { joinDetails } from '../../utils/lists';
import { appendDistantYear } from '../../utils/search/distantDates';
import { Card, Column, Icon, IconButton, SkeletonBlock, Text, Touchable } from '../ui';

type Props = Pick<FavouriteEntry, 'favourite' | 'offer'> & {
  /** Makes the card a checkbox, if it can be booked. */
  isSelecting: boolean;
  isSelected: boolean;
  onToggle: (departureId: number) => void;
};

export const FavouriteCard = memo(function FavouriteCard({
  favourite,
  offer,
  isSelecting,
  isSelected,
  onToggle,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const openFavourite = useOpenFavourite();
  const { removeWithUndo } = useFavouriteActions();
  const reason = getUnbookableReason(offer);
  const bookableOffer = getBookableOffer(offer);
  const isCheckbox = isSelecting && !reason;

  return (
    <View style={styles.container}>
      <Touchable
        testID="favourite-card"
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isCheckbox ? isSelected : undefined}
        onPress={() =>
          isCheckbox ? onToggle(offer.departureId) : openFavourite({ favourite, offer })
        }
      >
        <Card gap="none" padding="none" style={[styles.card, isSelected && styles.selectedCard]}>
          <FavouritePicture offer={offer} style={styles.picture}>
            {isCheckbox && (
              <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
                {isSelected && <Icon name="checkmark" size={18} color="onPrimary" />}
              </View>
            )}
          </FavouritePicture>
          <Column style={styles.body}>
            <TripDescription offer={offer} />
            {bookableOffer && <FavouritePrice favourite={favourite} offer={bookableOffer} />}
            {reason && <UnbookableNotice reason={reason} />}
          </Column>
        </Card>
      </Touchable>
      <View style={styles.heart}>
        <IconButton
          icon="heart"
          color="accent"
          variant={isLargeText ? 'raised' : 'plain'}
          label={t('favourites.remove', { name: offer.property.name })}
          onPress={() => removeWithUndo(offer.departureId)}
        />
      </View>
    </View>
  );
});

function TripDescription({ offer }: Pick<Props, 'offer'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const date = appendDistantYear(formatDate(offer.date, 'shortWithWeekday'), offer.date);
  const nights = t('common.nightCount', { count: offer.nights });
  return (
    <Column>
      <Text variant="heading" style={styles.name}>
        {offer.property.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(offer.property.localityName, t(`catalogue.boards.${offer.board}`))}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(date, nights, offer.airportIata)}
      </Text>
    </Column>
  );
}

export function FavouriteCardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card gap="none" padding="none" style={styles.card}>
      <View style={styles.picture} />
      <Column style={[styles.body, styles.skeletonBody]}>
        <SkeletonBlock height={18} width="80%" />
        <SkeletonBlock height={12} width="65%" />
        <SkeletonBlock height={12} width="70%" />
        <SkeletonBlock height={24} width="50%" />
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  container: { paddingBottom: spacing.md },
  card: { flexDirection: isLargeText ? 'column' : 'row' },
  selectedCard: { borderColor: colors.primary },
  picture: {
    width: isLargeText ? '100%' : '32%',
    minHeight: 128,
    backgroundColor: colors.surfaceMuted,
  },
  body: { flex: isLargeText ? undefined : 1, gap: 6, padding: spacing.md },
  skeletonBody: { gap: spacing.md },
  name: { marginRight: isLargeText ? 0 : spacing.xxl, marginBottom: 2 },
  heart: { position: 'absolute', top: 0, right: 0, margin: isLargeText ? spacing.sm : 2 },
  checkbox: {
    width: 28,
    height: 28,
    margin: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onPicture,
    backgroundColor: colors.backdrop,
  },
  checkedBox: { backgroundColor: colors.primary },
}));
