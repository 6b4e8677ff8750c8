import { captureContent, captureState } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, setOffline, stallRequests } from '../support/phone';
import { getResultCards, pressButton, setMaxPrice } from '../support/search';

test('destination', async ({ page }) => {
  await page.goto('/destinations/red_sea_egypt');
  await expect(getResultCards(page).first()).toBeVisible();
  await captureContent(page, 'destination');

  await getResultCards(page).first().scrollIntoViewIfNeeded();
  await captureState(page, 'destination-properties');

  await pressButton(page, 'Vedi sulla mappa');
  await captureContent(page, 'destination-map');

  await setMaxPrice(page, '100');
  await expect(page.getByText('Nessuna struttura con questi filtri')).toBeVisible();
  await captureState(page, 'destination-empty');
});

test('destination without data', async ({ page }) => {
  await stallRequests(page, '/destinations');
  await page.goto('/destinations/red_sea_egypt/egypt');
  await expect(page.getByRole('heading', { name: 'Destinazione' })).toBeVisible();
  await captureState(page, 'destination-loading');

  await failRequests(page, '/destinations');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'destination-error');

  await setOffline(page, true);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sei offline' })).toBeVisible();
  await captureState(page, 'destination-offline');
});

test('experiences', async ({ page }) => {
  await page.goto('/destinations/indian_ocean');
  await pressButton(page, /^Esperienze/);
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureContent(page, 'experiences');

  await page.goto('/experiences/ras-mohammed-in-barca');
  await expect(page.getByText('Scegli il giorno')).toBeVisible();
  await captureState(page, 'experience');

  await pressButton(page, 'Mese successivo');
  await page
    .getByRole('radio', { name: /^sabato/ })
    .last()
    .click();
  await page.getByText('n.d. = non disponibile').scrollIntoViewIfNeeded();
  await captureContent(page, 'experience-calendar');
});

test('tours', async ({ page }) => {
  await page.goto('/destinations/red_sea_egypt');
  await pressButton(page, /^Tour/);
  await expect(page.getByText('Il Nilo da Luxor ad Assuan')).toBeVisible();
  await captureContent(page, 'tours');

  await pressButton(page, /Il Nilo da Luxor ad Assuan/);
  await expect(page.getByText('Giorno per giorno')).toBeVisible();
  await captureContent(page, 'tour');

  await page.getByText('La quota comprende').scrollIntoViewIfNeeded();
  await captureState(page, 'tour-inclusions');
});

test('tours without data', async ({ page }) => {
  await page.goto('/destinations/red_sea_egypt');
  await stallRequests(page, '/tours');
  await pressButton(page, /^Tour/);
  await captureState(page, 'tours-loading');

  await pressButton(page, 'Indietro');
  await page.route(/\/tours\?/, (route) =>
    route.fulfill({ json: { totalCount: 0, countries: [], items: [] } }),
  );
  await pressButton(page, /^Tour/);
  await expect(page.getByText('Ancora nessun tour qui')).toBeVisible();
  await captureState(page, 'tours-empty');
});
