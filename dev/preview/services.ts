import { useSyncExternalStore } from 'react';

import type { Connectivity, SecureStorage, Services } from '../../src/services';
import { API_PORT } from '../ports';
import { documentFiles } from './documentFiles';
import { MapView } from './MapView';
import { paymentBrowser } from './paymentBrowser';

declare global {
  interface Window {
    /** Set by the browser tests, whose API server has a port of its own. */
    salpaApiBaseUrl?: string;
  }
}

const apiBaseUrl = window.salpaApiBaseUrl ?? `http://${location.hostname}:${API_PORT}`;

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const connectivity: Connectivity = {
  addListener(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    if (!navigator.onLine) {
      // A computer without a network still reaches the API on loopback.
      fetch(`${apiBaseUrl}/health`).then(
        () => listener(true),
        () => listener(navigator.onLine),
      );
    }
    return () => controller.abort();
  },
};

function subscribeToRootStyle(listener: () => void): () => void {
  const observer = new MutationObserver(listener);
  observer.observe(document.documentElement, { attributeFilter: ['style'] });
  return () => observer.disconnect();
}

/** In mobile emulation, `text-size-adjust` on the root element scales text as a phone does. */
function getFontScale(): number {
  const percentage = document.documentElement.style.getPropertyValue('text-size-adjust');
  return percentage ? parseFloat(percentage) / 100 : 1;
}

function useFontScale(): number {
  return useSyncExternalStore(subscribeToRootStyle, getFontScale);
}

export const previewServices: Services = {
  apiBaseUrl,
  secureStorage,
  connectivity,
  paymentBrowser,
  documentFiles,
  MapView,
  useFontScale,
  setColorScheme(colorScheme) {
    document.body.style.colorScheme = colorScheme === 'unspecified' ? '' : colorScheme;
  },
};
