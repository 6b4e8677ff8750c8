import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  findDayWithoutDepartures,
  getResultCards,
  pressButton,
  selectAirports,
  selectDate,
  selectDestination,
  setMaxPrice,
  submitSearch,
} from './support/search';
import { searchDepartures } from '../api/generated';
import { addDays, formatDate, formatDateWithArticle } from '../src/utils/dates';

/** Tall enough for the virtualised list to mount every card of Marsa Alam. */
const TALL_VIEWPORT = { width: 390, height: 2600 };
const MARSA_ALAM_PROPERTY_COUNT = 5;

/** Returns the first group of `pattern` in each card, top first: DOM order follows recycling. */
async function readCardValues(page: Page, pattern: RegExp): Promise<string[]> {
  const texts = await getResultCards(page).evaluateAll((cards: HTMLElement[]) =>
    cards
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((card) => card.innerText),
  );
  return texts.map((text) => text.match(pattern)?.[1] ?? text);
}

async function readCardPrices(page: Page): Promise<number[]> {
  const prices = await readCardValues(page, /([\d.,]+)\s€\s+a pers/);
  return prices.map((price) => Number(price.replace('.', '').replace(',', '.')));
}

test.beforeEach(({ page }) => page.goto('/search'));

test('acceptance 1: a guest searches for a resort and sees its full details', async ({ page }) => {
  await selectDestination(page, 'Baia dei Coralli');
  await submitSearch(page);
  await getResultCards(page).click();

  await expect(page.getByRole('heading', { name: 'Baia dei Coralli Resort' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Andata/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Classic vista giardino/ })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Prenota', exact: true })).toBeEnabled();
});

test('acceptance 2: two airports and a day without departures show the nearest dates', async ({
  page,
  backend,
}) => {
  const date = await findDayWithoutDepartures(backend);
  await selectDestination(page, 'Marsa Alam');
  await selectAirports(page, ['MXP', 'BGY']);
  await selectDate(page, date);

  const notice = page.getByRole('alert');
  const nearestDates = [-2, 2, 3].map((dayCount) => addDays(date, dayCount));
  await expect(notice).toContainText(
    `Nessuna partenza ${formatDateWithArticle(date, 'long', 'it')}`,
  );
  await expect(notice.getByRole('button')).toHaveText(
    nearestDates.map(
      (day) => new RegExp(`^${formatDate(day, 'shortWithWeekday', 'it')}[\\d.,]+\\s€$`),
    ),
  );
});

test('acceptance 3: ±3 days finds only departures within three days', async ({ page, backend }) => {
  const date = await findDayWithoutDepartures(backend);
  const { data: expectedPage } = await searchDepartures({
    client: backend.client,
    query: { destinationId: 'marsa-alam', dateFrom: addDays(date, -3), dateTo: addDays(date, 3) },
  });
  await page.setViewportSize(TALL_VIEWPORT);
  await selectDestination(page, 'Marsa Alam');
  await selectDate(page, date);
  await page.getByRole('radio', { name: '±3 giorni' }).click();
  await submitSearch(page);

  const allowedDates = [-3, -2, -1, 0, 1, 2, 3].map((dayCount) =>
    formatDate(addDays(date, dayCount), 'shortWithWeekday', 'it'),
  );
  await expect(getResultCards(page)).toHaveCount(expectedPage.totalCount);
  const cardDates = await readCardValues(page, /([a-z]{3} \d+ [a-z]{3}) ·/);
  expect(allowedDates).toEqual(expect.arrayContaining(cardDates));
});

test('acceptance 4: a destination with 7 and 14 nights offers only those chips', async ({
  page,
}) => {
  await selectDestination(page, 'Marsa Alam');

  const chips = page.getByRole('group', { name: 'Durata' }).getByRole('checkbox');
  await expect(chips).toHaveText(['7 notti', '14 notti']);
});

test.describe('acceptance 5', () => {
  test.beforeEach(async ({ page, backend }) => {
    await page.setViewportSize(TALL_VIEWPORT);
    await selectDestination(page, 'Marsa Alam');
    await selectDate(page, await findDayWithoutDepartures(backend));
    await page.getByRole('radio', { name: '±7 giorni' }).click();
    await submitSearch(page);
    await expect(getResultCards(page)).toHaveCount(MARSA_ALAM_PROPERTY_COUNT);
  });

  test('results sort by descending rating', async ({ page }) => {
    await pressButton(page, 'Ordina per: Prezzo');
    await page.getByRole('radio', { name: /^Voto/ }).click();

    await expect
      .poll(() => readCardValues(page, /^(\d,\d)$/m))
      .toEqual(['9,3', '8,8', '8,5', '8,3', '7,9']);
  });

  test('a maximum of 900 leaves no offer above it', async ({ page }) => {
    const expectedPrices = (await readCardPrices(page)).filter((price) => price <= 900);
    expect(expectedPrices.length).toBeGreaterThan(0);
    expect(expectedPrices.length).toBeLessThan(MARSA_ALAM_PROPERTY_COUNT);

    await setMaxPrice(page, '900');

    await expect.poll(() => readCardPrices(page)).toEqual(expectedPrices);
  });
});

test('Back from a property keeps the filters and the scroll position', async ({ page }) => {
  await selectDestination(page, 'Marsa Alam');
  await submitSearch(page);
  await setMaxPrice(page, '3.000');
  await expect(page.getByTestId('offer-list').locator('[aria-busy="true"]')).toHaveCount(0);
  const lastCard = getResultCards(page).filter({ hasText: 'Qasr el Bahr' });
  await getResultCards(page).first().hover();
  await page.mouse.wheel(0, 3000);
  await lastCard.scrollIntoViewIfNeeded();
  await expect(lastCard).toBeInViewport({ ratio: 0.99 });
  const expectedBox = await lastCard.boundingBox();

  await lastCard.click();
  await expect(page.getByRole('button', { name: 'Prenota', exact: true })).toBeVisible();
  await pressButton(page, 'Indietro');

  await expect(page.getByRole('button', { name: /Rimuovi il filtro: Fino a 3.000/ })).toBeVisible();
  await expect.poll(() => lastCard.boundingBox()).toEqual(expectedBox);
});

test('dragging the upper thumb to the middle of the slider sets the maximum', async ({ page }) => {
  await submitSearch(page);
  await pressButton(page, 'Filtri');
  // Waits for the end of the slide, which a forced hover does not.
  await page.getByRole('heading', { name: 'Prezzo a persona' }).hover();

  await page.locator('[aria-label="max"]').hover({ force: true, position: { x: 6, y: 14 } });
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width / 2, 0, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('textbox', { name: 'Prezzo massimo' })).toHaveValue('2.000');
});

test('an invalid price is scrolled into view when the filters are submitted', async ({ page }) => {
  await submitSearch(page);
  await pressButton(page, 'Filtri');
  await page.getByRole('textbox', { name: 'Prezzo massimo' }).fill('mille');
  await page.getByRole('checkbox', { name: /^Gestione italiana/ }).click();

  await pressButton(page, 'Controlla il prezzo');

  await expect(page.getByText(/^Scrivi un importo in euro/)).toBeInViewport();
});

test('a calendar day is a full touch target on a narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await pressButton(page, /^Data di partenza/);

  const dayBox = await page
    .getByRole('radio', { name: /^lunedì/ })
    .first()
    .boundingBox();

  expect(dayBox.width).toBeGreaterThanOrEqual(44);
  expect(dayBox.x).toBeGreaterThanOrEqual(0);
});
