import type { Page } from '@playwright/test';

import { findReferenceOffer } from './support/catalogue';
import { expect, test } from './support/fixtures';
import { findDeparture, getLiveTotal, isFlightSoldOut, openProperty } from './support/property';

/** Confirms the first departure day of the next month, and returns the total that was offered. */
async function confirmNextMonthDeparture(page: Page): Promise<string> {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Mese successivo' }).click();
  const dayButton = sheet.getByLabel(/, [\d.,]+\s€/).first();
  const [dayName] = (await dayButton.getAttribute('aria-label'))!.split(',');
  await dayButton.click();
  await expect(sheet.getByRole('heading', { name: `Partenze di ${dayName}` })).toBeVisible();

  const confirmButton = sheet.getByRole('button', { name: /^Conferma · / });
  const offeredTotal = (await confirmButton.innerText()).replace('Conferma · ', '');
  await confirmButton.click();
  return offeredTotal;
}

test('acceptance 6: an extra of 40.00 a person raises the total to 1,680.00', async ({
  page,
  backend,
}) => {
  const offer = await findReferenceOffer(backend, 90);
  await openProperty(page, offer.departureId);
  await expect(getLiveTotal(page)).toHaveText('1.600,00 €');

  await page.getByRole('checkbox', { name: /Assicurazione annullamento/ }).click();

  await expect(getLiveTotal(page)).toHaveText('1.680,00 €');
});

test('another date opens with the selected room, at the total that the sheet offered', async ({
  page,
  backend,
}) => {
  const offer = await findReferenceOffer(backend, 90);
  await openProperty(page, offer.departureId);
  const datesButton = page.getByRole('button', { name: /Partenza da/ });
  const initialDates = await datesButton.textContent();
  await page.getByRole('radio', { name: /Superior vista mare/ }).click();

  await datesButton.click();
  const offeredTotal = await confirmNextMonthDeparture(page);

  await expect(datesButton).not.toHaveText(initialDates!);
  await expect(page.getByRole('radio', { name: /Superior vista mare/ })).toBeChecked();
  await expect(getLiveTotal(page)).toHaveText(offeredTotal);
});

test('a sold-out flight states its reason and leads to a bookable date', async ({
  page,
  backend,
}) => {
  const departure = await findDeparture(backend, isFlightSoldOut);
  await openProperty(page, departure.id);
  const bookButton = page.getByRole('button', { name: 'Prenota', exact: true });
  await expect(page.getByRole('alert')).toContainText('Volo al completo');
  await expect(bookButton).toBeHidden();

  await page.getByRole('button', { name: 'Vedi altre date' }).click();
  await confirmNextMonthDeparture(page);

  await expect(bookButton).toBeEnabled();
});

test('the gallery opens on the photo that was tapped', async ({ page, backend }) => {
  const offer = await findReferenceOffer(backend, 90);
  await openProperty(page, offer.departureId);

  await page.getByRole('button', { name: 'Ingrandisci la foto 2 di 5' }).click();

  await expect(page.getByRole('img', { name: 'Foto 2 di 5' }).last()).toBeInViewport({
    ratio: 0.9,
  });
});
