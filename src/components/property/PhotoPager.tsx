import type { ReactElement, ReactNode, Ref } from 'react';
import {
  FlatList,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import type { Picture } from '../../../api/generated';

type Props = {
  ref?: Ref<FlatList<Picture>>;
  photos: Picture[];
  height: number;
  initialIndex?: number;
  onIndexChange: (photoIndex: number) => void;
  renderPhoto: (photo: Picture, photoIndex: number) => ReactElement;
};

/** Swipes through `photos`, one for each window width. */
export function PhotoPager({
  ref,
  photos,
  height,
  initialIndex,
  onIndexChange,
  renderPhoto,
}: Props): ReactNode {
  const { width } = useWindowDimensions();

  function reportIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // The offset passes both ends while the list bounces.
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    onIndexChange(Math.max(0, Math.min(nearestIndex, photos.length - 1)));
  }

  return (
    <FlatList
      ref={ref}
      testID="photo-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photos}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      onScroll={reportIndex}
      scrollEventThrottle={32}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPhoto(item, index)}</View>
      )}
    />
  );
}
