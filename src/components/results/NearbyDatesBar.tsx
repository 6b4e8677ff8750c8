import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePriceCalendar } from '../../hooks/search/usePriceCalendar';
import { spacing, typography, useTheme } from '../../theme';
import { findCenterIndex, findLowestPriceCents } from '../../utils/datePrices';
import {
  createFlexibleWindow,
  getDateWindow,
  isInWindow,
  OPEN_DATES,
} from '../../utils/dateWindows';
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
  const [initialDates] = useState(dateWindow ?? OPEN_DATES);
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
      renderTile={(item) => {
        const isSelected = item.date === criteria.dateFrom && item.date === criteria.dateTo;
        return (
          <DatePriceTile
            item={item}
            isSelected={isSelected}
            isHighlighted={!!dateWindow && isInWindow(item.date, dateWindow)}
            isLowestPrice={item.pricePerPersonCents === lowestCents}
            onPress={() => onChange(isSelected ? initialDates : createFlexibleWindow(item.date, 0))}
          />
        );
      }}
    />
  );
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
