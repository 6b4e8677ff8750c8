import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';

type Props = { label: string; fraction: number };

export function ProgressBar({ label, fraction }: Props): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.success },
}));
