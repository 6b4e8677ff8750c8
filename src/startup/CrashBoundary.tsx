import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollContent } from '../components/common';
import { Column, EmptyState, SystemBars } from '../components/ui';
import { removePublicQueries } from '../store/queryCache';
import { useTheme } from '../theme';

type Props = { children: ReactNode };

/** After a rendering error, offers to mount `children` again. The account's data is kept. */
export function CrashBoundary({ children }: Props): ReactNode {
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      // An error in the first render would otherwise stay behind the splash screen.
      onError={() => hideSplashScreen()}
      // A cached Home that cannot be rendered would fail again before it is refetched.
      onReset={removePublicQueries}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column flex={1} style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      <SystemBars />
      <ScrollContent>
        <EmptyState
          icon="alert-circle"
          iconColor="accent"
          title={t('common.errorTitle')}
          message={t('errors.internal_error')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </ScrollContent>
    </Column>
  );
}
