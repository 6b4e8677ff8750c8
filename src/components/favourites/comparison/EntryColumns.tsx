import type { ReactNode } from 'react';

import type { PricedEntry } from '../../../utils/favourites/favouriteEntries';
import { Column, Row } from '../../ui';

export type ColumnsProps = { entries: PricedEntry[]; isStacked: boolean };
type Props = ColumnsProps & { children: (entry: PricedEntry) => ReactNode };

/** One cell for each entry, in the columns that the header, the rows and the buttons share. */
export function EntryColumns({ entries, isStacked, children: renderCell }: Props): ReactNode {
  const cells = entries.map((entry) => (
    <Column key={entry.offer.departureId} flex={isStacked ? undefined : 1}>
      {renderCell(entry)}
    </Column>
  ));
  return isStacked ? <Column gap="md">{cells}</Column> : <Row align="stretch">{cells}</Row>;
}
