import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '../../theme';

type Props = Omit<PressableProps, 'style' | 'role'> & { role: Role; style?: StyleProp<ViewStyle> };

/** The base of every control: a role, the minimum target size and pressed feedback. */
export function Touchable({ style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.7 },
});
