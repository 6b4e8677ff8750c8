import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PriceChangeBadge } from './PriceChangeBadge';
import type { Favourite, Offer, UnbookableReason } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { requiresOtherDates } from '../../utils/offers/unbookableReasons';
import { ScarcityBadge } from '../offer';
import { Badge, Row, Text } from '../ui';

type PriceProps = { favourite: Favourite; offer: Offer };
type ReasonProps = { reason: UnbookableReason };

export function FavouritePrice({ favourite, offer }: PriceProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice, formatParty } = useFormatters();
  return (
    <>
      <PriceChangeBadge changeCents={offer.totalCents - favourite.savedTotalCents} />
      <ScarcityBadge availableRoomCount={offer.availableRoomCount} />
      <Row wrap align="baseline" style={styles.lastLine}>
        <Text variant="title">{formatPrice(offer.totalCents)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('favourites.forParty', { party: formatParty(favourite) })}
        </Text>
      </Row>
    </>
  );
}

/** The link is plain text, because a press anywhere on the card follows it. */
export function UnbookableNotice({ reason }: ReasonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Badge label={t(`catalogue.unbookableReasons.${reason}`)} />
      <Text weight="bold" color="primary" style={styles.lastLine}>
        {t(requiresOtherDates(reason) ? 'favourites.otherDates' : 'favourites.otherOptions')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ lastLine: { marginTop: 'auto', rowGap: 0 } });
