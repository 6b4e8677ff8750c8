import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radii, sizes, spacing, useTheme, type ColorName } from '../../theme';

type ButtonColors = { background: ColorName; foreground: ColorName };

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySurface', foreground: 'primary' },
  destructive: { background: 'accent', foreground: 'onPrimary' },
} satisfies Record<string, ButtonColors>;
const DISABLED_COLORS: ButtonColors = { background: 'surfaceMuted', foreground: 'textSecondary' };

type Props = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isPending = false,
  isDisabled = false,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isPending && icon && <Icon name={icon} color={foreground} />}
      <Text variant="heading" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.primaryButton,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
