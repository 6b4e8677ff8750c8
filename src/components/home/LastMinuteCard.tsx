import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CompactOfferSummary } from './CompactOfferSummary';
import { countDaysBetween, type IsoDate } from '../../utils/dates';
import { RemotePicture } from '../common';
import { OfferBadgeRow, OfferLink, type OfferProps } from '../offer';
import { Badge } from '../ui';

type Props = OfferProps & { today: IsoDate };

export function LastMinuteCard({ offer, party, today }: Props): ReactNode {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(today, offer.date);

  return (
    <OfferLink offer={offer} party={party}>
      <RemotePicture picture={offer.property.picture} style={styles.picture}>
        <OfferBadgeRow>
          <Badge label={t('home.daysUntilDeparture', { count: dayCount })} tone="warning" />
        </OfferBadgeRow>
      </RemotePicture>
      <CompactOfferSummary offer={offer} />
    </OfferLink>
  );
}

const styles = StyleSheet.create({
  picture: { minHeight: 124 },
});
