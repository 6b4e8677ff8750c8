import moment from 'moment';

import { sendSupportMessage } from '../../api/generated';
import type { Account, Backend } from '../support/backend';
import { bookOffer, captureWhenShown, openNewBooking } from '../support/bookings';
import { captureContent, captureState } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, openSignedIn, setOffline, stallRequests } from '../support/phone';
import { pressButton } from '../support/search';
import { sendStaffReply, submitMessage } from '../support/supportChat';

async function createAccountWithThread(backend: Backend): Promise<Account> {
  const account = await backend.createAccount();
  const { client } = account;
  const { id: bookingId } = await bookOffer(backend, account);
  await backend.getStaffClient();

  await backend.setClock(moment().subtract(1, 'day').toISOString());
  await sendSupportMessage({ client, body: { text: 'Buonasera, il bagaglio è incluso?' } });
  await sendStaffReply(backend, account, 'Buonasera Giulia! Sì, in stiva e anche a mano.');
  await backend.setClock(null);

  const text = 'Potremmo avere una camera al piano terra?';
  await sendSupportMessage({ client, body: { bookingId, text } });
  await sendStaffReply(backend, account, 'L’ho chiesto all’hotel: ti scrivo appena conferma.');
  return account;
}

test('support thread', async ({ page, backend }) => {
  await openSignedIn(page, await createAccountWithThread(backend), '/support');
  await expect(page.getByTestId('support-message')).toHaveCount(4);
  await captureContent(page, 'support');

  await pressButton(page, 'Telefono ed email');
  await captureState(page, 'support-contacts');
  await pressButton(page, 'Chiudi');

  await pressButton(page, /^Argomento/);
  await captureWhenShown(page, 'Di cosa vuoi parlare?', 'support-topic');
  await page.getByRole('radio', { name: 'Baia dei Coralli' }).click();

  await page.route(`${backend.url}/support/messages`, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: 'Unknown booking' } }),
  );
  await submitMessage(page, 'Grazie mille!');
  await expect(page.getByText('Non inviato')).toBeVisible();
  await captureState(page, 'support-refused');
  await pressButton(page, 'Rimuovi');

  await setOffline(page, true);
  await submitMessage(page, 'Siamo atterrati: dove troviamo il transfer?');
  await captureState(page, 'support-offline');

  await page.getByRole('textbox', { name: 'Messaggio' }).fill('Vorrei sapere anche… '.repeat(195));
  await captureState(page, 'support-too-long');
});

test('support with a cancellation request', async ({ page, backend }) => {
  await openNewBooking(page, backend, { paidCents: 40_000 });
  await pressButton(page, /^Chiedi l’annullamento/);
  await expect(page.getByText('Come possiamo aiutarti?')).toBeVisible();
  await captureState(page, 'support-cancellation');
});

test('support for a guest', async ({ page }) => {
  await page.goto('/support');
  await expect(page.getByRole('button', { name: 'Chiamaci' })).toBeVisible();
  await captureContent(page, 'support-guest');
});

test('support without messages', async ({ page, backend }) => {
  await stallRequests(page, '/me/support');
  await openSignedIn(page, await backend.createAccount(), '/support');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'support-loading');

  await failRequests(page, '/me/support');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'support-error');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Come possiamo aiutarti?')).toBeVisible();
  await captureState(page, 'support-empty');
});
