import type { Locator, Page } from '@playwright/test';

import { submitDescription } from './support/assistant';
import { expect, test } from './support/fixtures';
import { waitForStoredQuery } from './support/offlineCache';
import { setOffline } from './support/phone';

function getCards(page: Page): Locator {
  return page.getByTestId('offer-card').filter({ visible: true });
}

async function readFirstTotal(page: Page): Promise<string> {
  const cardText = await getCards(page).first().innerText();
  return cardText.match(/Totale ([\d.,]+)/)![1]!;
}

test('an offer priced for the last searched party has the same total on Property', async ({
  page,
}) => {
  await page.goto('/assistant');
  await submitDescription(page, '2 adulti e un bambino di 5 anni');
  await page.getByRole('button', { name: 'Vedi i risultati' }).click();
  await expect(page.getByRole('button', { name: 'Modifica la ricerca' })).toBeVisible();
  await page.getByRole('button', { name: 'Indietro' }).click();
  await page.getByRole('button', { name: 'Indietro' }).click();
  await expect(page.getByText('Prezzi per 2 adulti, 1 bambino')).toBeVisible();
  const total = await readFirstTotal(page);

  await getCards(page).first().click();

  // The breakdown is enabled once the departure has loaded and replaced the total of the card.
  const totalButton = page.getByRole('button', { name: /Dettaglio prezzo/ });
  await expect(totalButton).toBeEnabled();
  await expect(totalButton).toContainText(total);
});

test('"see all" lists the deals in Results, from the same first offer', async ({ page }) => {
  await page.goto('/');
  const total = await readFirstTotal(page);

  await page.getByRole('button', { name: 'Tutte: Offerte del momento' }).click();

  await expect(page.getByRole('button', { name: 'Rimuovi il filtro: Offerta' })).toBeVisible();
  await expect(getCards(page).first()).toContainText(`Totale ${total}`);
  await expect(getCards(page).filter({ hasNotText: 'Offerta' })).toHaveCount(0);
});

test('Home shows its offers on an offline cold start', async ({ page }) => {
  await page.goto('/');
  const total = await readFirstTotal(page);
  await waitForStoredQuery(page, '"home"');
  await setOffline(page, true);

  await page.reload();

  await expect(page.getByText(/Ultimo aggiornamento/)).toBeVisible();
  await expect(getCards(page).first()).toContainText(`Totale ${total}`);
});
