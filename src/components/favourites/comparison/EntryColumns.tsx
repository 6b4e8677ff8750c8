import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../../theme';
import type { PricedEntry } from '../../../utils/favourites/favouriteEntries';
import { Column, Row } from '../../ui';

export type ColumnsProps = { entries: PricedEntry[]; isStacked: boolean };
type Props = ColumnsProps & { hasDividers?: boolean; children: (entry: PricedEntry) => ReactNode };

/** One cell for each entry, in the columns that the header, the rows and the buttons share. */
export function EntryColumns({
  entries,
  isStacked,
  hasDividers = false,
  children: renderCell,
}: Props): ReactNode {
  const styles = useStyles();
  const cells = entries.map((entry, entryIndex) => (
    <Column key={entry.offer.departureId} flex={isStacked ? undefined : 1}>
      {hasDividers && entryIndex > 0 && <View style={styles.divider} />}
      {renderCell(entry)}
    </Column>
  ));
  return isStacked ? <Column gap="md">{cells}</Column> : <Row align="stretch">{cells}</Row>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  // In the gap between two columns, so that it takes none of their width.
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 1 - spacing.sm,
    width: 1,
    backgroundColor: colors.border,
  },
}));
