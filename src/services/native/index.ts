import { Appearance, useWindowDimensions } from 'react-native';

import type { Services } from '..';
import { connectivity } from './connectivity';
import { documentFiles } from './documentFiles';
import { isGoogleMapsAvailable, MapView } from './MapView';
import { paymentBrowser } from './paymentBrowser';
import { secureStorage } from './secureStorage';

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export function createNativeServices(apiBaseUrl: string | undefined): Services {
  if (!apiBaseUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  }
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/$/, ''),
    secureStorage,
    connectivity,
    paymentBrowser,
    documentFiles,
    MapView: isGoogleMapsAvailable() ? MapView : null,
    useFontScale,
    setColorScheme: Appearance.setColorScheme,
  };
}
