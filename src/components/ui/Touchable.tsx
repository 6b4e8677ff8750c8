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

/** A scroll starts within this time, so the control under the finger does not flash. */
const PRESS_FEEDBACK_DELAY_MS = 100;

type Props = Omit<PressableProps, 'style' | 'role'> & { role: Role; style?: StyleProp<ViewStyle> };

/** The base of every control: a role, the minimum target size and pressed feedback. */
export function Touchable({ style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      unstable_pressDelay={PRESS_FEEDBACK_DELAY_MS}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.7 },
});
