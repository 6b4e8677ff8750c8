import { getDestination } from '../../api/generated';
import { addDays } from '../../src/utils/dates';
import { captureContent, captureState } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, setOffline, stallRequests } from '../support/phone';
import {
  findDayWithoutDepartures,
  getResultCards,
  pressButton,
  selectDate,
  selectDestination,
  setMaxPrice,
  submitSearch,
} from '../support/search';

test.beforeEach(({ page }) => page.goto('/search'));

test('results content', async ({ page, backend }) => {
  await selectDestination(page, 'Marsa Alam');
  await selectDate(page, addDays(await findDayWithoutDepartures(backend), 2));
  await page.getByRole('checkbox', { name: '7 notti' }).click();
  await submitSearch(page);
  await captureContent(page, 'results');

  await pressButton(page, /^Ordina per/);
  await captureState(page, 'results-sort');
  await pressButton(page, 'Chiudi');

  await pressButton(page, /^Filtri/);
  await page.getByRole('textbox', { name: 'Prezzo massimo' }).fill('mille');
  await pressButton(page, 'Controlla il prezzo');
  await captureState(page, 'results-filters-invalid');
  await page.getByRole('textbox', { name: 'Prezzo massimo' }).fill('1.500');
  await page.getByRole('checkbox', { name: 'All inclusive' }).click();
  await captureContent(page, 'results-filters');
  await page.getByRole('checkbox', { name: /^Gestione italiana/ }).scrollIntoViewIfNeeded();
  await captureState(page, 'results-filters-end');
  await pressButton(page, /^Mostra/);

  await setOffline(page, true);
  await captureState(page, 'results-offline');
  await setOffline(page, false);

  await setMaxPrice(page, '100');
  await expect(page.getByRole('button', { name: 'Rimuovi i filtri' })).toBeVisible();
  await captureState(page, 'results-empty');
});

test('results for a family with flexible dates', async ({ page, backend }) => {
  await selectDestination(page, 'Marsa Alam');
  await selectDate(page, await findDayWithoutDepartures(backend));
  await pressButton(page, /^Viaggiatori/);
  await pressButton(page, 'Aumenta: Bambini');
  await page.getByRole('radio', { name: '8 anni' }).click();
  await pressButton(page, 'Conferma');
  await pressButton(page, /^Cerca con ±3 giorni/);
  await expect(getResultCards(page).first()).toBeVisible();
  await captureContent(page, 'results-family');
});

test('results with a failed page', async ({ page }) => {
  await submitSearch(page);
  await failRequests(page, '/departures');
  await getResultCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByRole('button', { name: 'Riprova' })).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await captureState(page, 'results-page-error');
});

test('results loading', async ({ page }) => {
  await expect(page.getByRole('button', { name: /^Cerca · / })).toBeVisible();
  await stallRequests(page, '/departures');
  await pressButton(page, /^Cerca · /);
  await captureState(page, 'results-loading');
});

test('results error', async ({ page }) => {
  await expect(page.getByRole('button', { name: /^Cerca · / })).toBeVisible();
  await failRequests(page, '/departures');
  await pressButton(page, /^Cerca · /);
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'results-error');
});

test('results with an assumed age and no departures', async ({ page, backend }) => {
  const date = await findDayWithoutDepartures(backend);
  const { data: destination } = await getDestination({
    client: backend.client,
    path: { destinationId: 'marsa-alam' },
  });
  const criteria = { destinationId: 'marsa-alam', childAges: [8], dateFrom: date, dateTo: date };
  const state = { criteria, destination, assumedFields: ['childAges'] };
  await page.evaluate(
    (storedState) => localStorage.setItem('salpa.search', storedState),
    JSON.stringify({ state, version: 1 }),
  );
  // With its calendar, the form would widen the dates before opening Results.
  await failRequests(page, '/departures');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await page.unrouteAll();

  await pressButton(page, 'Cerca');
  await expect(page.getByRole('button', { name: /^Allarga/ })).toBeVisible();
  await captureState(page, 'results-empty-dates');
  await pressButton(page, /^Allarga/);
  await expect(getResultCards(page).first()).toBeVisible();
  await captureState(page, 'results-assumed-age');
});
