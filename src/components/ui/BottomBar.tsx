import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Stack';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { createThemedStyles, spacing } from '../../theme';

type Props = { children: ReactNode };

/** Holds the primary action above the home indicator or the keyboard. */
export function BottomBar({ children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const paddingBottom = Math.max(bottomInset + spacing.xs, spacing.md);
  return (
    <Column gap="sm" style={[styles.bar, { paddingBottom }]}>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
