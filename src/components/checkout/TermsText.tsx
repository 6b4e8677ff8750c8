import type { ComponentProps, ReactNode } from 'react';

import { Column, Row, Text } from '../ui';

const LIST_MARKER_PATTERN = /^[•–-]\s+/;

type Props = Pick<ComponentProps<typeof Text>, 'variant' | 'selectable'> & { text: string };

/** Shows each line of `text` as a paragraph, or as a list item if it has a bullet or a dash. */
export function TermsText({ text, variant, selectable }: Props): ReactNode {
  const lines = text.trim().split(/\s*\n\s*/);
  return (
    <Column gap="xs">
      {lines.map((line, lineIndex) => (
        <Row key={lineIndex} align="flex-start">
          {LIST_MARKER_PATTERN.test(line) && (
            <Text aria-hidden variant={variant} color="textSecondary">
              •
            </Text>
          )}
          <Column flex={1}>
            <Text selectable={selectable} variant={variant} color="textSecondary">
              {line.replace(LIST_MARKER_PATTERN, '')}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
