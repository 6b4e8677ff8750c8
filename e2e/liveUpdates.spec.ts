import type { Page } from '@playwright/test';

import type { Account } from './support/backend';
import { bookOffer, receiveTransfer } from './support/bookings';
import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/phone';
import { pressButton } from './support/search';
import { sendStaffReply } from './support/supportChat';

/** Also waits for the `ready` event, so that a later change reaches the page as its own event. */
async function openConnected(page: Page, account: Account, path: string): Promise<void> {
  const readyEvent = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await openSignedIn(page, account, path);
  await readyEvent;
  await page.waitForLoadState('networkidle');
}

test('a staff reply appears without a refresh', async ({ page, backend }) => {
  const account = await backend.createAccount();
  await openConnected(page, account, '/support');

  await sendStaffReply(backend, account, 'Il bagaglio è incluso.');

  await expect(page.getByTestId('support-message')).toContainText('Il bagaglio è incluso.');
});

test('a staff reply is marked as unread until the thread is opened', async ({ page, backend }) => {
  const account = await backend.createAccount();
  await openConnected(page, account, '/account');

  await sendStaffReply(backend, account, 'Il bagaglio è incluso.');
  await pressButton(page, /1 risposta da leggere/);
  await expect(page.getByTestId('support-message')).toBeVisible();
  await pressButton(page, 'Indietro');

  await expect(page.getByRole('button', { name: 'Assistenza', exact: true })).toBeVisible();
});

test('a confirmed transfer appears without a refresh', async ({ page, backend }) => {
  const account = await backend.createAccount();
  const booking = await bookOffer(backend, account);
  await openConnected(page, account, '/account');
  await expect(page.getByText('In attesa di pagamento')).toBeVisible();

  await receiveTransfer(backend, booking);

  await expect(page.getByText('Confermata')).toBeVisible();
  await expect(page.getByLabel('Pagato: 400,00 €')).toBeVisible();
});
