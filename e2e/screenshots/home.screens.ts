import type { Page } from '@playwright/test';

import { captureContent, captureState } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { waitForStoredQuery } from '../support/offlineCache';
import { failRequests, setOffline, stallRequests } from '../support/phone';
import { storeLastSearch } from '../support/search';

const HEADER_HEIGHT = 124;
const SECTION_TITLES = {
  deals: 'Offerte del momento',
  'last-minute': 'Last minute al mare',
  festive: 'Feste e ponti',
  'all-inclusive': 'All inclusive',
  'italian-resorts': 'Villaggi italiani',
  regions: 'Scegli la tua meta',
};

async function openHome(page: Page): Promise<void> {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: SECTION_TITLES.regions })).toBeVisible();
}

async function scrollToSection(page: Page, title: string): Promise<void> {
  await page.getByRole('heading', { name: title }).evaluate((heading, margin) => {
    heading.style.scrollMarginTop = `${margin}px`;
    heading.scrollIntoView();
  }, HEADER_HEIGHT);
}

test('home content', async ({ page }) => {
  await openHome(page);
  await captureContent(page, 'home');
});

test('home sections', async ({ page }) => {
  await openHome(page);
  for (const [name, title] of Object.entries(SECTION_TITLES)) {
    await scrollToSection(page, title);
    await captureContent(page, `home-${name}`);
  }
});

test('home with a search to resume', async ({ page }) => {
  await storeLastSearch(page, { boards: ['AI'], nights: [7], adultCount: 2, childAges: [8] });
  await openHome(page);
  await captureState(page, 'home-last-search');
});

test('home without offers for the party', async ({ page }) => {
  await storeLastSearch(page, { adultCount: 9 });
  await openHome(page);
  await captureState(page, 'home-no-offers');
});

test('home loading', async ({ page }) => {
  await stallRequests(page, '/home');
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'home-loading');
});

test('home error and offline without a cache', async ({ page }) => {
  await failRequests(page, '/home');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'home-error');

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sei offline' })).toBeVisible();
  await captureState(page, 'home-offline-without-cache');
});

test('home with an empty catalogue', async ({ page, backend }) => {
  await page.route(`${backend.url}/home?*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), sections: [], regions: [] },
    });
  });
  await page.goto('/');
  await expect(page.getByText('Nuove partenze in arrivo')).toBeVisible();
  await captureState(page, 'home-empty');
});

test('home offline', async ({ page }) => {
  await openHome(page);
  await waitForStoredQuery(page, '"home"');
  await setOffline(page, true);
  await openHome(page);
  await captureState(page, 'home-offline');
});
