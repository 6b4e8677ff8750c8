import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { CHECKOUT_STEPS } from '../../utils/checkout/bookingDraft';

type Props = { stepNumber: number };

/** Decorative: the header's subtitle names the step. */
export function StepProgress({ stepNumber }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {CHECKOUT_STEPS.map((step, stepIndex) => (
        <View key={step} style={[styles.segment, stepIndex < stepNumber && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
