import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../theme';

type Props = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
};

export function Column({
  gap = 'none',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: Props): ReactNode {
  const layoutStyle = { gap: spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View {...viewProps} style={[layoutStyle, style]} />;
}

export function Row({ wrap = false, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap="sm" align="center" {...props} style={[rowStyle, style]} />;
}
