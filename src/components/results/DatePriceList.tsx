import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { DatePrice } from '../../../api/generated';
import { spacing, useReducedMotion, useTheme } from '../../theme';
import { findLowestAmount } from '../../utils/calendarDays';
import type { IsoDate } from '../../utils/dates';
import {
  findNearestItems,
  getCentreDate,
  isInWindow,
  type DateWindow,
} from '../../utils/dateWindows';
import { DatePriceTile } from '../search/DatePriceTile';

const TILE_WIDTH = 96;
const TILE_MARGIN = spacing.xs;
const LIST_PADDING = spacing.gutter - TILE_MARGIN;
/** The lowest price is marked among this many tiles on each side of the centre. */
const COMPARISON_RADIUS = 3;

type Props = {
  items: DatePrice[];
  dateWindow: DateWindow | null;
  onToggle: (date: IsoDate, isSelected: boolean) => void;
};

/** Every departure date in a row that stays centred on `dateWindow`. */
export function DatePriceList({ items, dateWindow, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<DatePrice>>(null);
  const [listWidth, setListWidth] = useState(0);
  const [hasContentSize, setHasContentSize] = useState(false);
  const tileWidth = Math.ceil(TILE_WIDTH * useTheme().fontScale);
  const itemWidth = tileWidth + 2 * TILE_MARGIN;
  const centreIndex = findCentreIndex(items, dateWindow);
  const [initialIndex] = useState(Math.max(0, centreIndex - 2));
  const lowestCents = findLowestNearbyPrice(items, centreIndex);

  useEffect(() => {
    if (hasContentSize && listWidth > 0) {
      const offset = LIST_PADDING + (centreIndex + 0.5) * itemWidth - listWidth / 2;
      listRef.current?.scrollToOffset({ offset: Math.max(0, offset), animated: !isMotionReduced });
    }
  }, [centreIndex, hasContentSize, isMotionReduced, itemWidth, listWidth]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="group"
      aria-label={t('results.nearbyDates')}
      data={items}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => {
        const isSelected = item.date === dateWindow?.dateFrom && item.date === dateWindow.dateTo;
        return (
          <DatePriceTile
            item={item}
            isSelected={isSelected}
            isHighlighted={!!dateWindow && isInWindow(item.date, dateWindow)}
            isLowestPrice={item.pricePerPersonCents === lowestCents}
            onPress={() => onToggle(item.date, isSelected)}
            style={{ width: tileWidth, marginHorizontal: TILE_MARGIN }}
          />
        );
      }}
      getItemLayout={(_, index) => ({
        index,
        length: itemWidth,
        offset: LIST_PADDING + index * itemWidth,
      })}
      initialScrollIndex={Math.min(initialIndex, items.length - 1)}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
      onContentSizeChange={() => setHasContentSize(true)}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function findCentreIndex(items: DatePrice[], dateWindow: DateWindow | null): number {
  const [nearestItem] = dateWindow ? findNearestItems(items, getCentreDate(dateWindow), 1) : [];
  return nearestItem ? items.indexOf(nearestItem) : 0;
}

function findLowestNearbyPrice(items: DatePrice[], centreIndex: number): number | undefined {
  const nearbyItems = items.filter(
    (_, index) => Math.abs(index - centreIndex) <= COMPARISON_RADIUS,
  );
  return findLowestAmount(nearbyItems.map((item) => item.pricePerPersonCents));
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: LIST_PADDING },
});
