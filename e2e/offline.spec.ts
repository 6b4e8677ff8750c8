import type { Page } from '@playwright/test';

import { getSupportThread } from '../api/generated';
import type { Backend } from './support/backend';
import { bookOffer, receiveTransfer } from './support/bookings';
import { expect, test } from './support/fixtures';
import { waitForStoredQuery } from './support/offlineCache';
import { openSignedIn, setOffline } from './support/phone';
import { pressButton } from './support/search';
import { submitMessage } from './support/supportChat';

/** Opens Home online once, with a booking and a favourite, and then restarts the app offline. */
async function restartOffline(page: Page, backend: Backend): Promise<void> {
  const account = await backend.createAccount();
  const booking = await bookOffer(backend, account);
  await receiveTransfer(backend, booking);
  await openSignedIn(page, account);
  await page.getByRole('button', { name: 'Salva nei preferiti' }).first().click();
  await waitForStoredQuery(page, '"home"');
  await waitForStoredQuery(page, booking.code);
  await setOffline(page, true);
  await page.reload();
}

async function openBooking(page: Page): Promise<void> {
  await pressButton(page, 'Area personale');
  await pressButton(page, /Baia dei Coralli/);
}

async function expectDisabledUntilOnline(page: Page, buttonName: RegExp): Promise<void> {
  const button = page.getByRole('button', { name: buttonName });
  const banner = page.getByRole('alert').filter({ hasText: 'Sei offline' });
  await expect(banner).toBeVisible();
  await expect(button).toBeDisabled();

  await setOffline(page, false);

  await expect(button).toBeEnabled();
  await expect(banner).toBeHidden();
}

test.describe('after an offline cold start', () => {
  test.beforeEach(({ page, backend }) => restartOffline(page, backend));

  test('Home and Favourites are readable', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Offerte del momento' })).toBeVisible();

    await pressButton(page, 'Preferiti');

    await expect(page.getByRole('heading', { name: 'Preferiti' })).toBeVisible();
    await expect(page.getByRole('button', { name: /€.*per 2 adulti/ })).toBeVisible();
  });

  test('a booking is readable with its details', async ({ page }) => {
    await openBooking(page);

    await expect(page.getByRole('group', { name: 'Pagato: 400,00 €' })).toBeVisible();
    await expect(page.getByText('Marco D’Angelo')).toBeVisible();
  });

  test('search is disabled until the connection returns', async ({ page }) => {
    await pressButton(page, /Dove vuoi andare|Cerca una vacanza/);

    await expectDisabledUntilOnline(page, /^Cerca/);
  });

  test('payment is disabled until the connection returns', async ({ page }) => {
    await openBooking(page);

    await expectDisabledUntilOnline(page, /^Paga il saldo/);
  });
});

test('queued messages survive a restart and are sent once, in order', async ({ page, backend }) => {
  const account = await backend.createAccount();
  await openSignedIn(page, account, '/support');
  await setOffline(page, true);
  await submitMessage(page, 'Siamo in aeroporto.');
  await submitMessage(page, 'Dov’è il transfer?');

  await page.reload();
  await expect(page.getByText('In coda')).toHaveCount(2);
  await setOffline(page, false);

  await expect(page.getByText('Inviato')).toHaveCount(2);
  const { data } = await getSupportThread({ client: account.client });
  expect(data.items.map(({ text }) => text)).toEqual(['Siamo in aeroporto.', 'Dov’è il transfer?']);
});
