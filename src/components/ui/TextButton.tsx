import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { spacing, type ColorName } from '../../theme';

export type Action = { label: string; onPress: () => void; accessibilityLabel?: string };

type Props = Action & {
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  isDisabled = false,
  style,
}: Props): ReactNode {
  const foreground = isDisabled ? 'textSecondary' : color;
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text weight="bold" color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
});
