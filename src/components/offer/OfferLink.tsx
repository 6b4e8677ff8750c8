import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Offer } from '../../../api/generated';
import { invalidateDeparture } from '../../hooks/property/useDeparture';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import type { Party } from '../../utils/party';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { Row, Touchable } from '../ui';

/** `party` is the party that `offer` was priced for. */
export type OfferProps = { offer: Offer; party: Party };
type LinkProps = OfferProps & { children: ReactNode };
type BadgeRowProps = { children: ReactNode };

/** The frame of every offer card: opens Property on the same departure, room and board. */
export function OfferLink({ offer, party, children }: LinkProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();

  function openProperty(): void {
    const { departureId, roomCode, board } = offer;
    // Property's cached prices may be older than the card's.
    void invalidateDeparture(departureId);
    navigation.navigate('Property', { departureId, party, roomCode, board, offer });
  }

  return (
    <View style={styles.container}>
      <Touchable role="button" testID="offer-card" onPress={openProperty} style={styles.card}>
        {children}
      </Touchable>
      <FavouriteButton offer={offer} party={party} style={styles.favouriteButton} />
    </View>
  );
}

/** The badges at the top of a card's picture, clear of the favourite button. */
export function OfferBadgeRow({ children }: BadgeRowProps): ReactNode {
  const styles = useStyles();

  return (
    <Row wrap gap="xs" style={styles.badges}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { width: '100%' },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  favouriteButton: { position: 'absolute', top: 10, right: 10 },
  badges: { padding: spacing.md, paddingRight: sizes.touchTarget + spacing.md },
}));
