import type { ReactNode } from 'react';

import type { TextVariant } from '../../../theme';
import { Text } from '../../ui';

type Props = { value?: string; variant?: TextVariant; details?: string[] };

export function ValueLines({ value, variant = 'caption', details = [] }: Props): ReactNode {
  return (
    <>
      {value ? (
        <Text variant={variant} weight="bold">
          {value}
        </Text>
      ) : null}
      {details.map((detail) => (
        <Text key={detail} variant="caption" color="textSecondary">
          {detail}
        </Text>
      ))}
    </>
  );
}
