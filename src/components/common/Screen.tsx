import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/common/useIsOnline';
import { createThemedStyles } from '../../theme';
import { BottomBar, Column, SystemBars } from '../ui';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type HeaderMode } from './ScreenHeader';
import { ToastHost } from './ToastHost';

type Props = {
  /** Without a title the screen has no header and no Back button. */
  title?: string;
  subtitle?: string;
  headerAction?: ReactNode;
  headerMode?: HeaderMode;
  /** The content of the bottom bar. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen: header, toast, offline banner and bottom bar. */
export function Screen({
  title,
  subtitle,
  headerAction,
  headerMode = 'inline',
  footer,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <View
      // VoiceOver's escape gesture goes to a native ancestor, so this view must not be flattened.
      collapsable={false}
      onAccessibilityEscape={title === undefined ? undefined : navigation.goBack}
      style={styles.screen}
    >
      {isFocused && <SystemBars isStatusBarOverPicture={headerMode === 'transparent'} />}
      {title !== undefined && (
        <ScreenHeader mode={headerMode} title={title} subtitle={subtitle} action={headerAction} />
      )}
      <Column flex={1}>
        {children}
        {isFocused && <ToastHost bottomInset={isOnline ? bottomInset : 0} />}
      </Column>
      {!isOnline && <OfflineBanner bottomInset={bottomInset} />}
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
