import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { ScrollContent } from '../common';
import { Column } from '../ui';

type Props = ScrollViewProps & { picture: ReactNode };

/** A full-width `picture`, with `children` on a rounded panel over its lower edge. */
export function PropertyLayout({ picture, children, ...scrollViewProps }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ScrollContent {...scrollViewProps} contentContainerStyle={styles.content}>
      {picture}
      <LinearGradient
        colors={[colors.backdrop, colors.pictureScrimTransparent]}
        style={styles.statusBarScrim}
      />
      <Column gap="md" style={styles.panel}>
        {children}
      </Column>
    </ScrollContent>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 0, paddingHorizontal: 0 },
  statusBarScrim: { position: 'absolute', width: '100%', height: 88, pointerEvents: 'none' },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
