import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCriteriaFormatters } from '../../hooks/search/useCriteriaFormatters';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Column, Icon, SplitRow, Text, Touchable } from '../ui';

type Props = { childAges: number[]; isAssumed: boolean; onPress: () => void };

export function ChildrenField({ childAges, isAssumed, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatChildren } = useCriteriaFormatters();
  const editLabel = (
    <Text variant="caption" weight="bold" color="primary">
      {t('results.edit')}
    </Text>
  );

  return (
    <Touchable
      role="button"
      onPress={() => onPress()}
      style={[styles.field, isAssumed && styles.assumed]}
    >
      <Icon
        name={isAssumed ? 'sparkles' : 'happy-outline'}
        color={isAssumed ? 'warning' : 'primary'}
      />
      <Column flex={1}>
        <SplitRow trailing={editLabel}>
          <Text variant="caption" weight="bold">
            {formatChildren(childAges)}
          </Text>
          {isAssumed && (
            <Text variant="caption" color="warning">
              {t('results.assumedChildAges')}
            </Text>
          )}
        </SplitRow>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.primarySurface,
  },
  assumed: { backgroundColor: colors.warningSurface },
}));
