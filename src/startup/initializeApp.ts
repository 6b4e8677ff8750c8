import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureApi } from '../../api/client';
import { i18n } from '../i18n';
import { registerServices, type Services } from '../services';
import { applyStoredLanguage } from './language';
import { hydrateStores } from '../store/createPersistedStore';
import { restoreQueryCache } from '../store/queryCache';
import {
  clearOrphanedCaches,
  expireSession,
  getAccountId,
  getToken,
  restoreSession,
} from '../store/session';
import { loadFonts } from '../theme/fonts';

function addFocusListener(listener: (isFocused: boolean) => void): () => void {
  // iOS is `inactive` under Control Centre or a Face ID prompt, while the app keeps running.
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state !== 'background'),
  );
  return () => subscription.remove();
}

async function restoreStores(): Promise<void> {
  await hydrateStores();
  await applyStoredLanguage();
  await restoreSession();
}

/** No step is needed to browse, so a failure does not stop the start. */
async function awaitOptionalSteps(steps: Promise<unknown>[]): Promise<void> {
  for (const result of await Promise.allSettled(steps)) {
    if (result.status === 'rejected') {
      console.warn('A start-up step failed', result.reason);
    }
  }
}

/** Connects the API client and React Query to `services`, and loads what the phone has stored. */
export async function initializeApp(services: Services): Promise<void> {
  registerServices(services);
  configureApi({
    baseUrl: services.apiBaseUrl,
    getToken,
    getAccountId,
    getLanguage: () => i18n.language,
    onUnauthorized: expireSession,
  });
  onlineManager.setEventListener(services.connectivity.addListener);
  focusManager.setEventListener(addFocusListener);

  await awaitOptionalSteps([restoreStores(), restoreQueryCache(), loadFonts()]);
  await awaitOptionalSteps([clearOrphanedCaches()]);
}
