import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useTheme } from '../../theme';

const ITEM_GAP = spacing.md;

type Props<Item> = {
  items: Item[];
  /** The width at normal text size. It grows with the font scale, up to the content width. */
  itemWidth: number;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
};

/** A horizontal list that extends over the gutters and snaps each item to the left one. */
export function Carousel<Item>({ items, itemWidth, getKey, renderItem }: Props<Item>): ReactNode {
  const { fontScale } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(itemWidth * Math.max(fontScale, 1), windowWidth - 2 * spacing.xl);

  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={[styles.item, { width }]}>{renderItem(item)}</View>}
      initialNumToRender={Math.ceil(windowWidth / width)}
      windowSize={5}
      snapToInterval={width + ITEM_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={ItemSeparator}
    />
  );
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  // A row stretches each card to the height of the tallest.
  item: { flexDirection: 'row' },
  separator: { width: ITEM_GAP },
});
