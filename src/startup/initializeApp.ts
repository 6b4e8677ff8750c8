import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureApi } from '../../api/client';
import { i18n } from '../i18n';
import { registerServices, type Services } from '../services';
import { applyStoredLanguage } from './language';
import { hydrateStores } from '../store/createPersistedStore';
import { restoreQueryCache } from '../store/queryCache';
import { expireSession, getToken, restoreSession } from '../store/session';
import { loadFonts } from '../theme/fonts';

function addFocusListener(listener: (isFocused: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

async function restoreStores(): Promise<void> {
  await hydrateStores();
  await applyStoredLanguage();
  await restoreSession();
}

/** Connects the API client and React Query to `services`, and loads what the phone has stored. */
export async function initializeApp(services: Services): Promise<void> {
  registerServices(services);
  configureApi({
    baseUrl: services.apiBaseUrl,
    getToken,
    getLanguage: () => i18n.language,
    onUnauthorized: expireSession,
  });
  onlineManager.setEventListener(services.connectivity.addListener);
  focusManager.setEventListener(addFocusListener);

  // None of these is needed to browse, so a failure does not stop the start.
  const results = await Promise.allSettled([restoreStores(), restoreQueryCache(), loadFonts()]);
  for (const result of results) {
    if (result.status === 'rejected') {
      console.warn('A start-up step failed', result.reason);
    }
  }
}
