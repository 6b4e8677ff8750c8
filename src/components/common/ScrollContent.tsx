import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

type Props = ScrollViewProps & { ref?: Ref<ScrollView> };

/** The padding of a screen's scroll view or list: the gutters, and clear of the home indicator. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: spacing.gutter, paddingBottom: insets.bottom + spacing.gutter };
}

export function ScrollContent({ contentContainerStyle, ...scrollViewProps }: Props): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...scrollViewProps}
      contentContainerStyle={[
        { flexGrow: 1, gap: spacing.md },
        contentPadding,
        contentContainerStyle,
      ]}
    />
  );
}
