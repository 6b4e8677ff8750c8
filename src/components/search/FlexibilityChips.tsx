import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { FLEXIBILITIES, type Flexibility } from '../../utils/search/dateWindows';
import { Chip, Row } from '../ui';

type Props = { flexibility: Flexibility | undefined; onChange: (flexibility: Flexibility) => void };

export function FlexibilityChips({ flexibility, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={t('search.dates.flexibility')}>
      {FLEXIBILITIES.map((dayCount) => (
        <Chip
          key={dayCount}
          role="radio"
          label={
            dayCount === 0 ? t('search.dates.exact') : t('search.dates.flexible', { dayCount })
          }
          isSelected={dayCount === flexibility}
          onPress={() => onChange(dayCount)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: spacing.xs } });
