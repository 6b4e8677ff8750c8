import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import type { IsoDate } from '../../utils/dates';
import { Badge, Row } from '../ui';

type Props = { date: IsoDate };

/** Message times are in the phone's time zone, so "today" is the phone's too. */
export function DaySeparator({ date }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatDay(): string {
    if (moment().isSame(date, 'day')) {
      return t('support.today');
    }
    if (moment().subtract(1, 'day').isSame(date, 'day')) {
      return t('support.yesterday');
    }
    return formatDate(date, moment().isSame(date, 'year') ? 'longWithWeekday' : 'longWithYear');
  }

  return (
    <Row accessible role="heading" justify="center" style={styles.separator}>
      <Badge label={formatDay()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
