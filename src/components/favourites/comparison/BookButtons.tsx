import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EntryColumns, type ColumnsProps } from './EntryColumns';
import { useStartCheckout } from '../../../hooks/checkout/useStartCheckout';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useOfferNameFormatter } from '../../../hooks/favourites/useOfferNameFormatter';
import { useOpenFavourite } from '../../../hooks/favourites/useOpenFavourite';
import { spacing } from '../../../theme';
import { getBookableOffer, type PricedEntry } from '../../../utils/favouriteEntries';
import { getParty } from '../../../utils/searchCriteria';
import { Button } from '../../ui';

/** Starts checkout with the saved selection, or opens Property for one that cannot be booked. */
export function BookButtons({ entries, isStacked }: ColumnsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const startCheckout = useStartCheckout();
  const openFavourite = useOpenFavourite();
  const formatOfferName = useOfferNameFormatter(entries);

  function bookEntry({ favourite, offer }: PricedEntry, totalCents: number): void {
    const { departureId: id, property, date, returnDate, nights, roomCode, board } = offer;
    const departure = { id, property, date, returnDate, nights };
    const party = getParty(favourite);
    startCheckout({ departure, party, roomCode, board, extraIds: [], totalCents });
  }

  function renderButton(entry: PricedEntry): ReactNode {
    const offer = getBookableOffer(entry.offer);
    const action = t(offer ? 'favourites.comparison.book' : 'favourites.comparison.alternatives');
    const namedAction = `${action}: ${formatOfferName(entry.offer)}`;
    return (
      <Button
        variant={offer ? 'primary' : 'secondary'}
        label={isStacked ? namedAction : action}
        accessibilityLabel={namedAction}
        isDisabled={!isOnline}
        onPress={() => (offer ? bookEntry(entry, offer.totalCents) : openFavourite(entry))}
        style={!isStacked && styles.columnButton}
      />
    );
  }

  return (
    <EntryColumns entries={entries} isStacked={isStacked}>
      {renderButton}
    </EntryColumns>
  );
}

const styles = StyleSheet.create({ columnButton: { paddingHorizontal: spacing.xs } });
