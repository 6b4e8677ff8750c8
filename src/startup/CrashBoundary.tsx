import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '../components/common';
import { EmptyState } from '../components/ui';
import { useTheme } from '../theme';

type Props = { children: ReactNode };

/** After a rendering error, offers to mount `children` again. Stored data is not touched. */
export function CrashBoundary({ children }: Props): ReactNode {
  return (
    // An error in the first render would otherwise stay behind the splash screen.
    <ErrorBoundary FallbackComponent={CrashScreen} onError={() => hideSplashScreen()}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollContent style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-circle"
        iconColor="accent"
        title={t('common.errorTitle')}
        message={t('errors.internal_error')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </ScrollContent>
  );
}
