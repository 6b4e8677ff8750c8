import { expect, type Page } from '@playwright/test';

import { captureState } from './capture';
import { failRequests, setOffline, stallRequests } from './phone';

/** Captures each state without data of the page at `path`, whose id the server does not know. */
export async function capturePageFallbacks(
  page: Page,
  screenName: string,
  path: string,
  apiPathPrefix: string,
): Promise<void> {
  await page.goto(path);
  await expect(page.getByRole('heading', { name: 'Pagina non trovata' })).toBeVisible();
  await captureState(page, `${screenName}-not-found`);

  await stallRequests(page, apiPathPrefix);
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, `${screenName}-loading`);

  await failRequests(page, apiPathPrefix);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, `${screenName}-error`);

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sei offline' })).toBeVisible();
  await captureState(page, `${screenName}-offline`);
}
