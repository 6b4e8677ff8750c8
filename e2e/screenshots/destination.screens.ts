import { captureContent, captureState } from '../support/capture';
import { capturePageFallbacks } from '../support/discovery';
import { expect, test } from '../support/fixtures';
import { setOffline } from '../support/phone';
import { getResultCards, pressButton, setMaxPrice, storeLastSearch } from '../support/search';

test('destination', async ({ page }) => {
  await page.goto('/destinations/red_sea_egypt');
  await expect(getResultCards(page).first()).toBeVisible();
  await captureContent(page, 'destination');

  await getResultCards(page).first().scrollIntoViewIfNeeded();
  await captureState(page, 'destination-properties');

  await pressButton(page, 'Filtri');
  await page.getByRole('checkbox', { name: 'Port Ghalib' }).click();
  await captureState(page, 'destination-filters');
  await pressButton(page, 'Chiudi');

  await pressButton(page, 'Vedi sulla mappa');
  await captureContent(page, 'destination-map');

  await setMaxPrice(page, '100');
  await expect(page.getByRole('button', { name: 'Rimuovi i filtri' })).toBeVisible();
  await captureState(page, 'destination-empty');
});

test('destination map whose tiles do not load', async ({ page }) => {
  await page.goto('/destinations/red_sea_egypt/marsa-alam');
  await expect(getResultCards(page).first()).toBeVisible();
  await setOffline(page, true);
  await pressButton(page, 'Vedi sulla mappa');
  await expect(page.getByText('Mappa non disponibile')).toBeVisible();
  await captureContent(page, 'destination-map-addresses');
});

test('destination without offers for the party', async ({ page }) => {
  await storeLastSearch(page, { adultCount: 9 });
  await page.goto('/destinations/red_sea_egypt/marsa-alam');
  await page.getByRole('button', { name: 'Cerca un’altra vacanza' }).scrollIntoViewIfNeeded();
  await captureState(page, 'destination-no-offers');
});

test('destination without data', async ({ page }) => {
  await capturePageFallbacks(page, 'destination', '/destinations/italy/unknown', '/destinations');
});
