import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HeaderMode } from './ScreenHeader';
import { sizes, spacing } from '../../theme';

type PictureHeader = {
  headerMode: HeaderMode;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Keeps the header transparent until a picture of `pictureHeight` has scrolled under it. */
export function usePictureHeader(pictureHeight: number): PictureHeader {
  const [headerMode, setHeaderMode] = useState<HeaderMode>('transparent');
  const headerHeight = useSafeAreaInsets().top + sizes.touchTarget + spacing.gutter;
  return {
    headerMode,
    onScroll: ({ nativeEvent }) => {
      const isPictureHidden = nativeEvent.contentOffset.y > pictureHeight - headerHeight;
      setHeaderMode(isPictureHidden ? 'opaque' : 'transparent');
    },
  };
}
