import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';

type Props = { isSelected: boolean; children: ReactNode };

export function PinBubble({ isSelected, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    // Android measures a marker by its first native child, so this view must not be flattened.
    <View collapsable={false} style={styles.pin}>
      <View style={[styles.bubble, isSelected && styles.selected]}>{children}</View>
      <View style={[styles.stem, isSelected && styles.selected]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  bubble: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  stem: { width: 2, height: 5, backgroundColor: colors.controlBorder },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
