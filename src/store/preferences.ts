import { createPersistedStore } from './createPersistedStore';
import type { Language } from '../utils/language';

export type Preferences = {
  language: Language | 'system';
  appearance: 'system' | 'light' | 'dark';
};

export const usePreferencesStore = createPersistedStore<Preferences>({
  name: 'preferences',
  version: 1,
  scope: 'device',
  initialState: { language: 'system', appearance: 'system' },
});
