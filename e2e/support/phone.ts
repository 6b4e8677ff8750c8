import type { Page } from '@playwright/test';

import type { Account } from './backend';

const OFFLINE_FLAG_KEY = 'e2e.offline';

const apiUrls = new WeakMap<Page, string>();

/** Makes `page` behave as a phone with a notch that talks to the API at `apiUrl`. */
export async function emulatePhone(page: Page, apiUrl: string): Promise<void> {
  apiUrls.set(page, apiUrl);
  await page.addInitScript(
    ([url, offlineFlagKey]) => {
      Object.assign(window, { salpaApiBaseUrl: url });
      Object.defineProperty(navigator, 'onLine', {
        get: () => !sessionStorage.getItem(offlineFlagKey),
      });
    },
    [apiUrl, OFFLINE_FLAG_KEY] as const,
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });
}

/** Opens `path` with `account` signed in, without going through the sign-in screen. */
export async function openSignedIn(page: Page, account: Account, path = '/'): Promise<void> {
  await page.goto('/payment-return.html');
  await page.evaluate(
    ({ token, user }) => {
      localStorage.setItem('salpa.token', token);
      localStorage.setItem('salpa.account', JSON.stringify({ state: { user }, version: 1 }));
    },
    { token: account.token, user: account.user },
  );
  await page.goto(path);
}

/**
 * Cuts or restores the connection to the API. As on a phone, the app's own files and its cached
 * pictures still load, so `page.reload()` while offline is an offline cold start.
 */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const apiPattern = new RegExp(`^${apiUrls.get(page)}/(?!media/)`);
  if (isOffline) {
    await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
  } else {
    await page.unroute(apiPattern);
  }
  await page.evaluate(
    ([offlineFlagKey, isNowOffline]) => {
      sessionStorage.setItem(offlineFlagKey, isNowOffline ? 'true' : '');
      dispatchEvent(new Event(isNowOffline ? 'offline' : 'online'));
    },
    [OFFLINE_FLAG_KEY, isOffline] as const,
  );
}

export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    (percentage) => document.documentElement.style.setProperty('text-size-adjust', percentage),
    `${fontScale * 100}%`,
  );
}

export async function setSystemLanguage(page: Page, languageTag: string): Promise<void> {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, languageTag);
}

function matchApiPath(page: Page, pathPrefix: string): (url: URL) => boolean {
  return (url) => url.origin === apiUrls.get(page) && url.pathname.startsWith(pathPrefix);
}

/** Leaves API requests under `pathPrefix` unanswered, until `page.unrouteAll()`. */
export async function stallRequests(page: Page, pathPrefix: string): Promise<void> {
  await page.route(matchApiPath(page, pathPrefix), () => {});
}

/** Makes API requests under `pathPrefix` fail as if unreachable, until `page.unrouteAll()`. */
export async function failRequests(page: Page, pathPrefix: string): Promise<void> {
  await page.route(matchApiPath(page, pathPrefix), (route) => route.abort());
}
