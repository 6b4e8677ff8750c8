import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, radii, spacing } from '../../theme';
import type { Difference } from '../../utils/checkout/quoteChanges';
import { Column, Row, Text } from '../ui';

type Props<Value> = {
  reason: string;
  difference: Difference<Value>;
  renderValue: (value: Value) => ReactNode;
};

export function ChangeComparison<Value>({
  reason,
  difference,
  renderValue,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md">
      <Text color="textSecondary">{reason}</Text>
      <Row wrap align="stretch">
        <Column accessible gap="xs" style={styles.panel} testID="old-value">
          <Text variant="caption" weight="semibold" color="textSecondary">
            {t('checkout.change.oldValue')}
          </Text>
          {renderValue(difference.oldValue)}
        </Column>
        <Column accessible gap="xs" style={[styles.panel, styles.newPanel]} testID="new-value">
          <Text variant="caption" weight="bold" color="primary">
            {t('checkout.change.newValue')}
          </Text>
          {renderValue(difference.newValue)}
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '48%',
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  newPanel: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
}));
