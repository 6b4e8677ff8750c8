import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useReducedMotion, useTheme } from '../../theme';

const PULSE_DURATION_MS = 700;

type SkeletonProps = { children: ReactNode; style?: StyleProp<ViewStyle> };
type BlockProps = { height: number; width?: DimensionValue; radius?: keyof typeof radii };

/** The loading state of a region: pulses the `SkeletonBlock` layout inside it. */
export function Skeleton({ children, style }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const steps = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ opacity, gap: spacing.md }, style]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ height, width = '100%', radius = 'small' }: BlockProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ height, width, borderRadius: radii[radius], backgroundColor: colors.surfaceMuted }}
    />
  );
}
