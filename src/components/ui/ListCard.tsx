import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { spacing } from '../../theme';

type Props = { children: ReactNode };

/** A card with a divider between its rows. */
export function ListCard({ children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card gap="none" padding="xs" style={styles.card}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.lg } });
