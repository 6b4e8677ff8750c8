import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Column } from './Stack';
import { createThemedStyles, radii, spacing, type SpacingName } from '../../theme';

type Props = ViewProps & { gap?: SpacingName; padding?: SpacingName };

export function Card({ gap = 'md', padding = 'lg', style, ...viewProps }: Props): ReactNode {
  const styles = useStyles();
  const paddingStyle = { paddingHorizontal: spacing[padding], paddingVertical: spacing[padding] };
  return <Column {...viewProps} gap={gap} style={[styles.card, paddingStyle, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
