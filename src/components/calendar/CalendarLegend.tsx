import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { CalendarDay } from '../../utils/search/calendarDays';
import { Badge, Row } from '../ui';

type Props = { days: CalendarDay[] };

export function CalendarLegend({ days }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const lowestPriceDays = days.filter((day) => day.isLowestPrice);
  const hasUnavailableDay = days.some((day) => day.isUnavailable);
  const isEmpty = !hasUnavailableDay && days.every((day) => day.priceCents === null);

  function describeLowestPrice({ date, priceCents }: CalendarDay): string {
    return lowestPriceDays.length > 1 && priceCents !== null
      ? t('search.calendar.sharedLowestPrice', { price: formatPrice(priceCents) })
      : t('search.calendar.lowestPriceOn', { day: formatDate(date, 'weekdayWithDay') });
  }

  return (
    <Row wrap style={styles.legend}>
      {lowestPriceDays[0] && (
        <Badge tone="success" label={describeLowestPrice(lowestPriceDays[0])} />
      )}
      {hasUnavailableDay && <Badge label={t('search.calendar.unavailableLegend')} />}
      {isEmpty && <Badge tone="warning" label={t('search.calendar.emptyMonth')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { flexShrink: 1 } });
