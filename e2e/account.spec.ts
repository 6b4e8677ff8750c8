import type { Page } from '@playwright/test';

import { getProfile, listSavedTravellers } from '../api/generated';
import { createEmailAddress, type Account } from './support/backend';
import { bookOffer } from './support/bookings';
import { expect, test } from './support/fixtures';
import { waitForStoredQuery } from './support/offlineCache';
import { openSignedIn } from './support/phone';
import { pressButton } from './support/search';
import { getCodeInput, signIn, submitEmail } from './support/signIn';
import { submitMessage } from './support/supportChat';

async function requestDeletion(page: Page, account: Account): Promise<void> {
  await openSignedIn(page, account, '/account');
  await pressButton(page, 'Profilo');
  await pressButton(page, 'Elimina l’account');
  await pressButton(page, 'Elimina per sempre');
}

test('after a wrong code, a resent code signs in', async ({ page, backend }) => {
  const email = createEmailAddress();
  await page.goto('/account');
  await pressButton(page, 'Accedi o registrati');
  await submitEmail(page, email);
  const firstCode = await backend.readSignInCode(email);

  await getCodeInput(page).pressSequentially(firstCode === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Codice non valido');
  await pressButton(page, 'Invia un nuovo codice');
  await expect(page.getByText('Nuovo codice inviato')).toBeVisible();
  const code = await backend.readSignInCode(email);
  await getCodeInput(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('an edited traveller is saved on the server', async ({ page, backend }) => {
  const account = await backend.createAccount();
  await bookOffer(backend, account);
  await openSignedIn(page, account, '/account');
  await pressButton(page, 'Profilo');
  await pressButton(page, /Marco D’Angelo/);

  await page.getByRole('textbox', { name: 'Nome', exact: true }).fill('Marco Maria');
  await page.getByRole('textbox', { name: 'Numero del documento' }).fill('YA1234567');
  await pressButton(page, 'Salva');

  await expect(page.getByRole('button', { name: 'Marco Maria D’Angelo' })).toBeVisible();
  const { data } = await listSavedTravellers({ client: account.client });
  expect(data.items).toMatchObject([
    { firstName: 'Giulia' },
    { firstName: 'Marco Maria', documentNo: 'YA1234567' },
  ]);
});

test('a second account on the same phone sees nothing of the first', async ({ page, backend }) => {
  const firstAccount = await backend.createAccount();
  const booking = await bookOffer(backend, firstAccount);
  await openSignedIn(page, firstAccount, '/account');
  await pressButton(page, 'Assistenza');
  await submitMessage(page, 'Messaggio privato');
  await page.getByRole('textbox', { name: 'Messaggio' }).fill('Bozza privata');
  await pressButton(page, 'Indietro');
  await pressButton(page, 'Profilo');
  await expect(page.getByRole('button', { name: 'Marco D’Angelo' })).toBeVisible();
  await waitForStoredQuery(page, 'Messaggio privato');

  await pressButton(page, 'Esci dall’account');
  await page.getByRole('button', { name: 'Esci', exact: true }).click();
  await pressButton(page, 'Area personale');
  await pressButton(page, 'Accedi o registrati');
  await signIn(page, backend);

  await expect(page.getByText('Nessun viaggio in programma')).toBeVisible();
  await pressButton(page, 'Assistenza');
  await expect(page.getByText('Come possiamo aiutarti?')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Messaggio' })).toBeEmpty();
  const privateTexts = [
    firstAccount.user.email,
    firstAccount.token,
    booking.code,
    'D’Angelo',
    'Messaggio privato',
    'Bozza privata',
  ];
  for (const text of privateTexts) {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(text);
  }
});

test.describe('account deletion', () => {
  test('removes the account from the server and the phone', async ({ page, backend }) => {
    const account = await backend.createAccount();

    await requestDeletion(page, account);

    await expect(page.getByText('Il tuo account è stato eliminato')).toBeVisible();
    await pressButton(page, 'Area personale');
    await expect(page.getByRole('button', { name: 'Accedi o registrati' })).toBeVisible();
    await expect(getProfile({ client: account.client })).rejects.toMatchObject({ status: 401 });
  });

  test('is refused with its reason while a booking is open', async ({ page, backend }) => {
    const account = await backend.createAccount();
    await bookOffer(backend, account);

    await requestDeletion(page, account);

    await expect(page.getByRole('dialog')).toContainText('Hai una prenotazione in corso');
  });
});
