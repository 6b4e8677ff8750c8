import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useIsDarkAppearance } from './appearance';
import { getServices } from '../services';
import { queryClient, startQueryCachePersistence } from '../store/queryCache';
import { ThemeProvider } from '../theme';
import { useLanguageSync } from './language';

type Props = { children: ReactNode };

export function AppProviders({ children }: Props): ReactNode {
  const { useFontScale } = getServices();
  const fontScale = useFontScale();
  const isDark = useIsDarkAppearance();
  useLanguageSync();
  useEffect(() => startQueryCachePersistence(), []);

  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider isDark={isDark} fontScale={fontScale}>
          {children}
        </ThemeProvider>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
