import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SelectionMark, type SelectionRole } from './SelectionMark';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { spacing } from '../../theme';

type Props = {
  role: SelectionRole;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
};

/** A checkbox or radio button with its label. */
export function OptionRow({ role, title, subtitle, isSelected, onPress }: Props): ReactNode {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()} style={styles.row}>
      <SelectionMark role={role} isSelected={isSelected} />
      <Column flex={1}>
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
