import { useState, type ReactNode } from 'react';

import { DatePriceList } from './DatePriceList';
import { usePriceCalendar } from '../../hooks/search/usePriceCalendar';
import { useTheme } from '../../theme';
import type { IsoDate } from '../../utils/dates';
import { createFlexibleWindow, getDateWindow, OPEN_DATES } from '../../utils/dateWindows';
import type { CriteriaEditorProps } from '../search/sheetProps';
import { Column, Row, SkeletonBlock } from '../ui';

const SKELETON_TILE_COUNT = 3;

export function NearbyDatesBar({ criteria, onChange }: CriteriaEditorProps): ReactNode {
  const calendarQuery = usePriceCalendar(criteria);
  const dateWindow = getDateWindow(criteria);
  const [initialDates] = useState(dateWindow ?? OPEN_DATES);
  const items = calendarQuery.data?.items ?? [];

  function toggleDate(date: IsoDate, isSelected: boolean): void {
    onChange(isSelected ? initialDates : createFlexibleWindow(date, 0));
  }

  if (calendarQuery.isLoading) {
    return <NearbyDatesSkeleton />;
  }
  // The bar is optional: the list below it reports errors and empty results.
  return (
    items.length > 0 && (
      <DatePriceList items={items} dateWindow={dateWindow} onToggle={toggleDate} />
    )
  );
}

function NearbyDatesSkeleton(): ReactNode {
  const { fontScale } = useTheme();
  return (
    <Row>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, tileIndex) => (
        <Column key={tileIndex} flex={1}>
          <SkeletonBlock height={18 + 40 * fontScale} radius="button" />
        </Column>
      ))}
    </Row>
  );
}
