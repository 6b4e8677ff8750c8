import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Offer } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/lists';
import { appendDistantYear } from '../../utils/search/distantDates';
import { OfferPrice } from '../offer';
import { Column, Text } from '../ui';

type Props = { offer: Offer; header?: ReactNode };

/** The text of a small card. The price stays at the bottom, level with the adjacent cards'. */
export function CompactOfferSummary({ offer, header }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = appendDistantYear(formatDate(offer.date, 'shortWithWeekday'), offer.date);
  const nights = t('common.nightCount', { count: offer.nights });

  return (
    <Column gap="sm" style={styles.summary}>
      {header}
      <Column style={styles.details}>
        <Text weight="bold">{offer.property.name}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(offer.property.localityName, nights)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(date, offer.airportShortName)}
        </Text>
      </Column>
      <OfferPrice offer={offer} />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 14, paddingVertical: spacing.md },
  details: { flexGrow: 1 },
});
