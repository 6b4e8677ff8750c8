import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { radii, useReducedMotion, useTheme } from '../../../theme';
import { Illustration } from '../../ui';

const BURST_DURATION_MS = 1100;
const CONFETTI_COLORS = ['primary', 'star', 'accent', 'success'] as const;
const CONFETTI_COUNT = 22;
// Successive multiples of the golden angle spread evenly without looking regular.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const CONFETTI = Array.from({ length: CONFETTI_COUNT }, (_, index) => {
  const side = index % 2 === 0 ? 1 : -1;
  const heightFraction = index / CONFETTI_COUNT;
  return {
    x: side * (122 + 24 * Math.cos(index * GOLDEN_ANGLE)),
    y: 112 * heightFraction - 36,
    rotation: `${index * GOLDEN_ANGLE}rad`,
    width: index % 3 === 0 ? 6 : 13,
    color: CONFETTI_COLORS[Math.floor(index / 2) % CONFETTI_COLORS.length] ?? 'primary',
  };
});

/** The sailing boat in a burst of confetti, with the success haptic. */
export function Celebration(): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: BURST_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  // With reduced motion the confetti only fades in, at its final position.
  function getOffset(finalOffset: number): number | Animated.AnimatedMultiplication<number> {
    return isMotionReduced ? finalOffset : Animated.multiply(progress, finalOffset);
  }

  return (
    <View aria-hidden style={styles.celebration}>
      {CONFETTI.map(({ x, y, rotation, width, color }, index) => {
        const transform = [
          { translateX: getOffset(x) },
          { translateY: getOffset(y) },
          { rotate: rotation },
        ];
        const pieceStyle = { width, transform, opacity: progress, backgroundColor: colors[color] };
        return <Animated.View key={index} style={[styles.piece, pieceStyle]} />;
      })}
      <Illustration icon="checkmark-circle" iconColor="success" />
    </View>
  );
}

const styles = StyleSheet.create({
  celebration: { alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', height: 6, borderRadius: radii.full },
});
