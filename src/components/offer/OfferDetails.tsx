import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Offer } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/lists';
import { appendDistantYear } from '../../utils/search/distantDates';
import { Icon, Row, Text, type IconName } from '../ui';

type Props = { offer: Pick<Offer, 'date' | 'airportShortName' | 'board' | 'nights'> };
type LineProps = { icon: IconName; text: string };

export function OfferDetails({ offer }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = appendDistantYear(formatDate(offer.date, 'shortWithWeekday'), offer.date);
  const nights = t('common.nightCount', { count: offer.nights });

  return (
    <Row wrap style={styles.details}>
      <DetailLine icon="airplane-outline" text={joinDetails(date, offer.airportShortName)} />
      <DetailLine
        icon="restaurant-outline"
        text={joinDetails(t(`catalogue.boards.${offer.board}`), nights)}
      />
    </Row>
  );
}

function DetailLine({ icon, text }: LineProps): ReactNode {
  return (
    <Row style={styles.line}>
      <Icon name={icon} size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.md, rowGap: 2, paddingVertical: 2 },
  line: { flexShrink: 1, gap: 6 },
});
