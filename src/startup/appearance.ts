import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { getServices } from '../services';
import { usePreferencesStore } from '../store/preferences';

/** Resolves the appearance preference, and applies it to the views that the system draws too. */
export function useIsDarkAppearance(): boolean {
  const systemAppearance = useColorScheme();
  const preference = usePreferencesStore((state) => state.appearance);

  useEffect(() => {
    getServices().setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (preference === 'system' ? systemAppearance : preference) === 'dark';
}
