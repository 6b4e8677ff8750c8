import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { IsoDate } from '../../utils/dates';
import { getMonthStart } from '../../utils/search/dateWindows';
import { IconButton, Row, Text } from '../ui';

type Props = {
  month: IsoDate;
  minDate: IsoDate;
  maxDate: IsoDate;
  onChange: (month: IsoDate) => void;
};

export function MonthHeader({ month, minDate, maxDate, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const nextMonth = getMonthStart(month, 1);

  return (
    <Row justify="space-between">
      <IconButton
        variant="plain"
        color="primary"
        icon="chevron-back"
        label={t('search.calendar.previousMonth')}
        isDisabled={month <= minDate}
        onPress={() => onChange(getMonthStart(month, -1))}
      />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {formatDate(month, 'monthWithYear')}
      </Text>
      <IconButton
        variant="plain"
        color="primary"
        icon="chevron-forward"
        label={t('search.calendar.nextMonth')}
        isDisabled={nextMonth > maxDate}
        onPress={() => onChange(nextMonth)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { textTransform: 'capitalize' } });
