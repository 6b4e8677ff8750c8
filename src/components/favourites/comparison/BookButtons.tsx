import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EntryColumns, type ColumnsProps } from './EntryColumns';
import { useStartCheckout } from '../../../hooks/checkout/useStartCheckout';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useOfferNameFormatter } from '../../../hooks/favourites/useOfferNameFormatter';
import { useOpenFavourite } from '../../../hooks/favourites/useOpenFavourite';
import { spacing } from '../../../theme';
import {
  getBookableOffer,
  isBookableEntry,
  type PricedEntry,
} from '../../../utils/favourites/favouriteEntries';
import { getParty } from '../../../utils/search/searchCriteria';
import { Button } from '../../ui';

type Props = ColumnsProps & { onNavigate?: () => void };

/** Starts checkout with the saved selection, or opens Property for one that cannot be booked. */
export function BookButtons({ entries, isStacked, onNavigate }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const startCheckout = useStartCheckout();
  const openFavourite = useOpenFavourite();
  const formatOfferName = useOfferNameFormatter(entries);

  function openEntry(entry: PricedEntry): void {
    onNavigate?.();
    const offer = getBookableOffer(entry.offer);
    if (!offer) {
      openFavourite(entry);
      return;
    }
    const { departureId: id, property, date, nights, roomCode, board, totalCents } = offer;
    const departure = { id, property, date, nights, returnDate: entry.offer.returnDate };
    const party = getParty(entry.favourite);
    startCheckout({ departure, party, roomCode, board, extraIds: [], totalCents });
  }

  function renderButton(entry: PricedEntry): ReactNode {
    const isBookable = isBookableEntry(entry);
    const action = t(
      isBookable ? 'favourites.comparison.book' : 'favourites.comparison.alternatives',
    );
    const namedAction = `${action}: ${formatOfferName(entry.offer)}`;
    return (
      <Button
        variant={isBookable ? 'primary' : 'secondary'}
        label={isStacked ? namedAction : action}
        accessibilityLabel={namedAction}
        isDisabled={!isOnline}
        onPress={() => openEntry(entry)}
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
