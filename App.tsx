import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services';
import { AppProviders } from './src/startup/AppProviders';
import { BackgroundSync } from './src/startup/BackgroundSync';
import { CrashBoundary } from './src/startup/CrashBoundary';
import { initializeApp } from './src/startup/initializeApp';

type Props = { services: Services };

export function App({ services }: Props): ReactNode {
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    void initializeApp(services).then(() => setIsInitialized(true));
  }, [services]);

  if (!isInitialized) {
    return null;
  }
  return (
    <AppProviders>
      <CrashBoundary>
        <BackgroundSync />
        <RootNavigator onReady={hideSplashScreen} />
      </CrashBoundary>
    </AppProviders>
  );
}
