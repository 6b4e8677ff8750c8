import { expect, test } from './support/fixtures';
import { getResultCards, pressButton } from './support/search';

test('a region tile opens a destination whose properties filter by area', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, /^Mar Rosso ed Egitto/);

  await pressButton(page, 'Filtri');
  await page.getByRole('checkbox', { name: 'Port Ghalib' }).click();
  await pressButton(page, 'Mostra 1 struttura');

  await expect(getResultCards(page)).toHaveText([/Oasi Blu Beach Club/]);
});

test('a map pin shows a card that opens its property', async ({ page }) => {
  await page.goto('/destinations/red_sea_egypt/marsa-alam');
  await pressButton(page, 'Vedi sulla mappa');

  await pressButton(page, /^Oasi Blu Beach Club sulla mappa/);
  await pressButton(page, /Oasi Blu Beach Club.*Totale/);

  await expect(page.getByRole('heading', { name: 'Oasi Blu Beach Club' })).toBeVisible();
});

test('the list keeps its scroll position while the map is open', async ({ page }) => {
  await page.goto('/destinations/red_sea_egypt/marsa-alam');
  const firstCard = getResultCards(page).first();
  await firstCard.scrollIntoViewIfNeeded();
  const expectedBox = await firstCard.boundingBox();

  await pressButton(page, 'Vedi sulla mappa');
  await pressButton(page, 'Vedi l’elenco');

  await expect.poll(() => firstCard.boundingBox()).toEqual(expectedBox);
});

test('an experience opens Support with its name and the selected date', async ({ page }) => {
  await page.goto('/destinations/red_sea_egypt');
  await pressButton(page, /^Esperienze/);
  await pressButton(page, /Ras Mohammed in barca/);

  await pressButton(page, 'Mese successivo');
  await page
    .getByRole('radio', { name: /^sabato/ })
    .first()
    .click();
  await pressButton(page, 'Richiedi informazioni');

  await expect(page.getByRole('textbox', { name: 'Messaggio' })).toHaveValue(
    /«Ras Mohammed in barca».* per .*\d{4}/,
  );
});

test('a tour with its itinerary opens Support with its name', async ({ page }) => {
  await page.goto('/destinations/red_sea_egypt');
  await pressButton(page, /^Tour/);
  await pressButton(page, /Il Nilo da Luxor ad Assuan/);
  await expect(page.getByText('Giorno 5')).toBeVisible();

  await pressButton(page, 'Richiedi informazioni');

  await expect(page.getByRole('textbox', { name: 'Messaggio' })).toHaveValue(
    /«Il Nilo da Luxor ad Assuan»/,
  );
});
