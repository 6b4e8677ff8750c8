import { submitDescription } from '../support/assistant';
import { captureContent, captureState } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, setOffline, stallRequests } from '../support/phone';

const DESCRIPTION = 'Mare a settembre, una settimana, con bambini';

test.beforeEach(async ({ page }) => {
  await page.goto('/assistant');
  await expect(page.getByRole('textbox')).toBeVisible();
});

test('assistant start', async ({ page }) => {
  await captureContent(page, 'assistant');
});

test('assistant criteria and matches', async ({ page }) => {
  await submitDescription(page, DESCRIPTION);
  const matchesHeading = page.getByRole('heading', { name: 'Le prime proposte' });
  await expect(matchesHeading).toBeVisible();
  await captureContent(page, 'assistant-criteria');

  await page.getByText('Ecco cosa ho capito').evaluate((heading) => heading.scrollIntoView());
  await captureContent(page, 'assistant-chips');

  await matchesHeading.evaluate((heading) => heading.scrollIntoView());
  await captureContent(page, 'assistant-matches');

  await page.getByRole('button', { name: 'Modifica: 7 notti' }).click();
  await expect(page.getByRole('checkbox', { name: '14 notti' })).toBeVisible();
  await captureState(page, 'assistant-nights-sheet');
});

test('assistant with assumed exclusions', async ({ page }) => {
  await submitDescription(page, 'Io e mia moglie a Capodanno al caldo');
  await expect(page.getByRole('heading', { name: 'Le prime proposte' })).toBeVisible();
  await captureContent(page, 'assistant-exclusions');
});

test('assistant with a country that is not on sale', async ({ page }) => {
  await submitDescription(page, 'Thailandia a febbraio');
  await expect(page.getByRole('heading', { name: 'Le prime proposte' })).toBeVisible();
  await captureState(page, 'assistant-unoffered-country');
});

test('assistant without a match', async ({ page }) => {
  await submitDescription(page, 'Maldive ad agosto, massimo 500 euro a testa');
  await expect(page.getByRole('button', { name: /^Applica/ })).toBeVisible();
  await captureState(page, 'assistant-suggestion');

  await submitDescription(page, '9 adulti a Sharm');
  await expect(page.getByRole('button', { name: 'Modifica i viaggiatori' })).toBeVisible();
  await captureState(page, 'assistant-party-too-large');
});

test('assistant not understood', async ({ page }) => {
  await submitDescription(page, 'Che ore sono?');
  await expect(page.getByText(/Non ho capito/)).toBeVisible();
  await captureState(page, 'assistant-not-understood');
});

test('assistant loading', async ({ page }) => {
  await stallRequests(page, '/assistant');
  await submitDescription(page, DESCRIPTION);
  await captureState(page, 'assistant-loading');
});

test('assistant error and offline', async ({ page }) => {
  await failRequests(page, '/assistant');
  await submitDescription(page, DESCRIPTION);
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'assistant-error');

  await setOffline(page, true);
  await captureState(page, 'assistant-offline');
});
