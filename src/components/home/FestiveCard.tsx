import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompactOfferSummary } from './CompactOfferSummary';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { addDays } from '../../utils/dates';
import { findHoliday } from '../../utils/home/holidays';
import { RemotePicture } from '../common';
import { OfferLink, type OfferProps } from '../offer';
import { Badge } from '../ui';

export function FestiveCard({ offer, party }: OfferProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const styles = useStyles();
  const holiday = findHoliday(offer.date, offer.nights);
  const label = holiday
    ? t('home.holidayWithYear', { name: t(`home.holidays.${holiday.name}`), year: holiday.year })
    : formatDateRange(offer.date, addDays(offer.date, offer.nights));

  return (
    <OfferLink offer={offer} party={party}>
      <View style={styles.content}>
        <CompactOfferSummary
          offer={offer}
          header={<Badge label={label} tone="success" icon="calendar-outline" />}
        />
        <RemotePicture picture={offer.property.picture} style={styles.picture} />
      </View>
    </OfferLink>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  content: { flexDirection: isLargeText ? 'column-reverse' : 'row' },
  picture: isLargeText ? { height: 140 } : { width: '38%' },
}));
