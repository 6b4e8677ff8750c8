import type { ReactNode } from 'react';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { typography, useTheme } from '../../theme';

type Props = { items: string[] };

/** A card with a check mark beside the first line of each of `items`. */
export function CheckList({ items }: Props): ReactNode {
  const lineHeight = typography.body.lineHeight * useTheme().fontScale;
  return (
    <Card>
      {items.map((item) => (
        <Row key={item} gap="md" align="flex-start">
          <Column justify="center" style={{ height: lineHeight }}>
            <Icon name="checkmark-circle" color="success" />
          </Column>
          <Text>{item}</Text>
        </Row>
      ))}
    </Card>
  );
}
