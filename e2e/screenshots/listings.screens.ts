import { captureContent, captureState } from '../support/capture';
import { capturePageFallbacks } from '../support/discovery';
import { expect, test } from '../support/fixtures';
import { failRequests, setOffline, stallRequests } from '../support/phone';
import { pressButton } from '../support/search';

const LISTINGS = [
  { kind: 'experiences', title: 'Esperienze', itemName: 'experience' },
  { kind: 'tours', title: 'Tour', itemName: 'tour' },
];

test('experiences', async ({ page }) => {
  await page.goto('/destinations/indian_ocean');
  await pressButton(page, /^Esperienze/);
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureContent(page, 'experiences');

  await page.goto('/experiences/ras-mohammed-in-barca');
  await expect(page.getByText('Scegli il giorno')).toBeVisible();
  await captureContent(page, 'experience');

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

for (const { kind, title, itemName } of LISTINGS) {
  test(`${kind} without data`, async ({ page, backend }) => {
    await page.goto('/destinations/red_sea_egypt');
    await stallRequests(page, `/${kind}`);
    await pressButton(page, new RegExp(`^${title}`));
    await captureState(page, `${kind}-loading`);

    await pressButton(page, 'Indietro');
    await setOffline(page, true);
    await pressButton(page, new RegExp(`^${title}`));
    await expect(page.getByRole('heading', { name: 'Sei offline' })).toBeVisible();
    await captureState(page, `${kind}-offline`);

    await failRequests(page, `/${kind}`);
    await setOffline(page, false);
    await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
    await captureState(page, `${kind}-error`);

    await page.route(`${backend.url}/${kind}?*`, (route) =>
      route.fulfill({ json: { totalCount: 0, countries: [], items: [] } }),
    );
    await pressButton(page, 'Riprova');
    await expect(page.getByRole('heading', { name: /^Ancora nessun/ })).toBeVisible();
    await captureState(page, `${kind}-empty`);
  });

  test(`${itemName} without data`, async ({ page }) => {
    await capturePageFallbacks(page, itemName, `/${kind}/unknown`, `/${kind}`);
  });
}
