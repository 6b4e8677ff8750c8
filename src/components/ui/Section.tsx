import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SplitRow } from './SplitRow';
import { Column } from './Stack';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';
import { spacing } from '../../theme';

type Props = { title: string; subtitle?: string; action?: Action; children?: ReactNode };

export function Section({ title, subtitle, action, children }: Props): ReactNode {
  return (
    <Column gap="md" style={styles.section}>
      <SplitRow trailing={action && <TextButton {...action} style={styles.action} />}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </SplitRow>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
  action: { justifyContent: 'flex-end' },
});
