import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles, radii, spacing } from '../../theme';

type Props = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  icon,
  isSelected = false,
  isDisabled = false,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  label: { fontSize: 14 },
}));
