import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useTheme } from '../../theme';

type Props = { isStatusBarOverPicture?: boolean };

/** Matches the icons of the status bar and of Android's navigation bar to the theme. */
export function SystemBars({ isStatusBarOverPicture = false }: Props): ReactNode {
  const iconStyle = useTheme().isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={isStatusBarOverPicture ? 'light' : iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
