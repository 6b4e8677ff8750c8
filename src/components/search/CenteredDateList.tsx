import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { DatePrice } from '../../../api/generated';
import { spacing, useReducedMotion, useTheme } from '../../theme';

const TILE_WIDTH = 96;
const TILE_MARGIN = spacing.xs;
const LIST_PADDING = spacing.gutter - TILE_MARGIN;
const VISIBLE_TILES_PER_SIDE = 2;

type Props = {
  label: string;
  items: DatePrice[];
  centerIndex: number;
  renderTile: (item: DatePrice) => ReactNode;
};

/** A row of tiles that scrolls across the gutters and keeps `centerIndex` in the middle. */
export function CenteredDateList({ label, items, centerIndex, renderTile }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<DatePrice>>(null);
  const [listWidth, setListWidth] = useState(0);
  const [hasContentSize, setHasContentSize] = useState(false);
  const [initialIndex] = useState(Math.max(0, centerIndex - VISIBLE_TILES_PER_SIDE));
  const itemWidth = Math.ceil(TILE_WIDTH * useTheme().fontScale) + 2 * TILE_MARGIN;

  useEffect(() => {
    if (hasContentSize && listWidth > 0) {
      const offset = LIST_PADDING + (centerIndex + 0.5) * itemWidth - listWidth / 2;
      listRef.current?.scrollToOffset({ offset: Math.max(0, offset), animated: !isMotionReduced });
    }
  }, [centerIndex, hasContentSize, isMotionReduced, itemWidth, listWidth]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="group"
      aria-label={label}
      data={items}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => (
        <View style={[styles.item, { width: itemWidth }]}>{renderTile(item)}</View>
      )}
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

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: LIST_PADDING },
  item: { paddingHorizontal: TILE_MARGIN },
});
