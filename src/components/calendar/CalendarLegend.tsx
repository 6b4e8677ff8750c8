import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { CalendarDay } from '../../utils/calendarDays';
import { Badge, Row } from '../ui';

type Props = { days: CalendarDay[] };

export function CalendarLegend({ days }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lowestPriceDay = days.find((day) => day.isLowestPrice);
  const hasUnavailableDay = days.some((day) => day.isUnavailable);
  const isEmpty = !hasUnavailableDay && days.every((day) => day.priceCents === null);

  return (
    <Row wrap style={styles.legend}>
      {lowestPriceDay && (
        <Badge
          tone="success"
          label={t('search.calendar.lowestPriceOn', {
            day: formatDate(lowestPriceDay.date, 'weekdayWithDay'),
          })}
        />
      )}
      {hasUnavailableDay && <Badge label={t('search.calendar.unavailableLegend')} />}
      {isEmpty && <Badge tone="warning" label={t('search.calendar.emptyMonth')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { flexShrink: 1 } });
