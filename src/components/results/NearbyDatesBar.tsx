import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePriceCalendar } from '../../hooks/search/usePriceCalendar';
import { spacing, typography, useTheme } from '../../theme';
import type { IsoDate } from '../../utils/dates';
import { findCenterIndex, findLowestPriceCents } from '../../utils/search/datePrices';
import {
  createFlexibleWindow,
  getDateWindow,
  isInWindow,
  OPEN_DATES,
  type DateCriteria,
} from '../../utils/search/dateWindows';
import { CenteredDateList } from '../search/CenteredDateList';
import { DatePriceTile } from '../search/DatePriceTile';
import type { CriteriaEditorProps } from '../search/editorProps';
import { Column, Row, SkeletonBlock } from '../ui';

const SKELETON_TILE_COUNT = 3;
const TILE_TEXT_HEIGHT = typography.caption.lineHeight + typography.body.lineHeight;
const TILE_FRAME_HEIGHT = 2 * (spacing.sm + 1);
/** The lowest price is marked among the searched dates and this many tiles around the centre. */
const COMPARISON_RADIUS = 3;

export function NearbyDatesBar({ criteria, onChange }: CriteriaEditorProps): ReactNode {
  const { t } = useTranslation();
  const calendarQuery = usePriceCalendar(criteria);
  const dateWindow = getDateWindow(criteria);
  const toggleDate = useDateToggle({ criteria, onChange });
  const items = calendarQuery.data?.items ?? [];

  // The list below the bar reports errors and empty results.
  if (items.length === 0) {
    return calendarQuery.isLoading && <NearbyDatesSkeleton />;
  }

  const centerIndex = dateWindow ? findCenterIndex(items, dateWindow) : 0;
  const lowestCents = findLowestPriceCents(
    items.filter(
      ({ date }, index) =>
        !dateWindow ||
        isInWindow(date, dateWindow) ||
        Math.abs(index - centerIndex) <= COMPARISON_RADIUS,
    ),
  );
  return (
    <CenteredDateList
      label={t('results.nearbyDates')}
      items={items}
      centerIndex={centerIndex}
      renderTile={(item) => (
        <DatePriceTile
          item={item}
          isSelected={isExactDate(criteria, item.date)}
          isHighlighted={!!dateWindow && isInWindow(item.date, dateWindow)}
          isLowestPrice={item.pricePerPersonCents === lowestCents}
          onPress={() => toggleDate(item.date)}
        />
      )}
    />
  );
}

function isExactDate({ dateFrom, dateTo }: DateCriteria, date: IsoDate): boolean {
  return dateFrom === date && dateTo === date;
}

/** Returns the function that narrows the search to a date, or restores the dates before that. */
function useDateToggle({ criteria, onChange }: CriteriaEditorProps): (date: IsoDate) => void {
  const [lastTap, setLastTap] = useState<{ date: IsoDate; searchedDates: DateCriteria }>();
  const isNarrowed = lastTap && isExactDate(criteria, lastTap.date);
  const searchedDates = isNarrowed
    ? lastTap.searchedDates
    : (getDateWindow(criteria) ?? OPEN_DATES);

  return (date) => {
    setLastTap({ date, searchedDates });
    onChange(isExactDate(criteria, date) ? searchedDates : createFlexibleWindow(date, 0));
  };
}

function NearbyDatesSkeleton(): ReactNode {
  const { fontScale } = useTheme();
  return (
    <Row>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, tileIndex) => (
        <Column key={tileIndex} flex={1}>
          <SkeletonBlock
            height={TILE_FRAME_HEIGHT + TILE_TEXT_HEIGHT * fontScale}
            radius="button"
          />
        </Column>
      ))}
    </Row>
  );
}
