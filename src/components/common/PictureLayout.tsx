import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

import { ScrollContent } from './ScrollContent';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Column, StatusBarScrim } from '../ui';

type Props = ScrollViewProps & { picture: ReactNode };

/** A full-width `picture`, with `children` on a rounded panel over its lower edge. */
export function PictureLayout({ picture, children, ...scrollViewProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollContent {...scrollViewProps} contentContainerStyle={styles.content}>
      {picture}
      <StatusBarScrim />
      <Column gap="md" style={styles.panel}>
        {children}
      </Column>
    </ScrollContent>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 0, paddingHorizontal: 0 },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
