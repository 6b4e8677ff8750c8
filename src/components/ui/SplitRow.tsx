import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { Column, Row } from './Stack';
import { useTheme } from '../../theme';

type Props = { children: ReactNode; trailing: ReactNode; align?: ViewStyle['alignItems'] };

/** `children` wrap beside `trailing`, such as a price, which moves below them with large text. */
export function SplitRow({ children, trailing, align = 'center' }: Props): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) {
    return (
      <Column gap="xs">
        <Column>{children}</Column>
        <Row>{trailing}</Row>
      </Column>
    );
  }
  return (
    <Row gap="md" align={align}>
      <Column flex={1}>{children}</Column>
      <Column>{trailing}</Column>
    </Row>
  );
}
