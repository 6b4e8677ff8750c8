import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, spacing } from '../../theme';
import { FLEXIBILITIES, type Flexibility } from '../../utils/search/dateWindows';
import { Chip, Row } from '../ui';

type Props = { flexibility: Flexibility | undefined; onChange: (flexibility: Flexibility) => void };

export function FlexibilityChips({ flexibility, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ isLargeText }) => ({
  // The small padding fits three chips in one row of a narrow phone. With large text they wrap.
  chip: { flexGrow: 1, paddingHorizontal: isLargeText ? spacing.md : spacing.xs },
}));
