import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column, Text } from '../ui';

type Props = { description: string | null; badge?: ReactNode };

/** The lower part of an `OptionCard`, aligned with its title. */
export function OptionDetails({ description, badge }: Props): ReactNode {
  if (!description && !badge) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.details}>
      {description ? (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      ) : null}
      {badge}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: -spacing.sm, paddingLeft: spacing.xl + spacing.md },
});
