import type { ReactNode } from 'react';

import { SelectionMark, type SelectionRole } from './SelectionMark';
import { SplitRow } from './SplitRow';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles, radii, spacing } from '../../theme';

type Props = {
  role: SelectionRole;
  title: string;
  subtitle?: string;
  /** The price or state shown at the end of the row. */
  value?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Details below the row. They must contain no control. */
  children?: ReactNode;
};

export function OptionCard({
  role,
  title,
  subtitle,
  value,
  isSelected,
  isDisabled = false,
  onPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const textColor = isDisabled ? 'textSecondary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Row gap="md">
        <SelectionMark role={role} isSelected={isSelected} />
        <Column flex={1}>
          <SplitRow
            trailing={
              value ? (
                <Text weight="bold" color={textColor}>
                  {value}
                </Text>
              ) : null
            }
          >
            <Text variant="heading" color={textColor}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </SplitRow>
        </Column>
      </Row>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding gives up the point that the border gains, so the content does not move.
  selected: {
    padding: 13,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
