import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { createThemedStyles, radii, sizes, type ColorName } from '../../theme';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'outlined' | 'filled' | 'plain';
  color?: ColorName;
  /** Shows the unread mark. `label` must say so too. */
  hasDot?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = 'text',
  hasDot = false,
  isDisabled = false,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={variant === 'filled' ? 'onPrimary' : color} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  raised: { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` },
  outlined: { borderWidth: 1, borderColor: colors.controlBorder },
  filled: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.35 },
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
