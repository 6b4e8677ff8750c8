import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { getServices } from '../services';
import { usePreferencesStore } from '../store/preferences';
import { queryClient, startQueryCachePersistence } from '../store/queryCache';
import { ThemeProvider } from '../theme';
import { useLanguageSync } from './language';

type Props = { children: ReactNode };

export function AppProviders({ children }: Props): ReactNode {
  const { useFontScale } = getServices();
  const fontScale = useFontScale();
  const systemAppearance = useColorScheme();
  const preference = usePreferencesStore((state) => state.appearance);
  const appearance = preference === 'system' ? systemAppearance : preference;
  useLanguageSync();
  useEffect(() => startQueryCachePersistence(), []);

  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider isDark={appearance === 'dark'} fontScale={fontScale}>
          {children}
        </ThemeProvider>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
