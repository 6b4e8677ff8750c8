import type { Page } from '@playwright/test';

import { replaceSavedTravellers, updateProfile } from '../../api/generated';
import type { Account } from '../support/backend';
import { bookOffer } from '../support/bookings';
import { captureContent, captureState } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, openSignedIn, setOffline, stallRequests } from '../support/phone';
import { pressButton } from '../support/search';
import { submitMessage } from '../support/supportChat';

async function openProfile(page: Page, account: Account): Promise<void> {
  await openSignedIn(page, account, '/account');
  await pressButton(page, 'Profilo');
}

async function captureSheet(
  page: Page,
  buttonName: string | RegExp,
  stateName: string,
): Promise<void> {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, stateName);
  await pressButton(page, 'Chiudi');
}

test('profile', async ({ page, backend }) => {
  const account = await backend.createAccount();
  await bookOffer(backend, account);
  await updateProfile({ client: account.client, body: { name: 'Giulia' } });
  await openProfile(page, account);
  await expect(page.getByText('Marco D’Angelo')).toBeVisible();
  await captureContent(page, 'profile');

  await captureSheet(page, /^Nome/, 'profile-name');
  await captureSheet(page, /^Lingua/, 'profile-language');
  await captureSheet(page, /^Aspetto/, 'profile-appearance');
  await captureSheet(page, 'Esci dall’account', 'profile-sign-out');
  await captureSheet(page, 'Elimina l’account', 'profile-deletion');

  await pressButton(page, 'Elimina l’account');
  await pressButton(page, 'Elimina per sempre');
  await expect(page.getByText('Hai una prenotazione in corso')).toBeVisible();
  await captureState(page, 'profile-deletion-refused');
});

test('profile without travellers', async ({ page, backend }) => {
  const account = await backend.createAccount();
  await stallRequests(page, '/me/travellers');
  await openProfile(page, account);
  await captureState(page, 'profile-loading');

  await failRequests(page, '/me/travellers');
  await openProfile(page, account);
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'profile-error');

  await page.unrouteAll();
  await openProfile(page, account);
  await expect(page.getByRole('button', { name: 'Aggiungi un viaggiatore' })).toBeVisible();
  await captureState(page, 'profile-empty');
});

test('profile offline, with an unsent message', async ({ page, backend }) => {
  await openSignedIn(page, await backend.createAccount(), '/account');
  await setOffline(page, true);
  await pressButton(page, 'Assistenza');
  await submitMessage(page, 'Buongiorno');
  await pressButton(page, 'Indietro');
  await pressButton(page, 'Profilo');
  await captureState(page, 'profile-offline');
  await captureSheet(page, 'Esci dall’account', 'profile-sign-out-unsent');
});

test('profile at the limit of travellers', async ({ page, backend }) => {
  const account = await backend.createAccount();
  const items = Array.from({ length: 20 }, (_, index) => ({
    firstName: ['Anna', 'Luca', 'Maria Vittoria', 'Niccolò'][index % 4]!,
    lastName: ['Rossi', 'Bianchi', 'Degli Esposti', 'Ferri', 'Greco'][index % 5]!,
    birthDate: `${1970 + index}-05-12`,
  }));
  await replaceSavedTravellers({ client: account.client, body: { items } });
  await openProfile(page, account);
  await page.getByText('fino a 20 viaggiatori').scrollIntoViewIfNeeded();
  await captureState(page, 'profile-traveller-limit');
});

test('saved traveller', async ({ page, backend }) => {
  const account = await backend.createAccount();
  await bookOffer(backend, account);
  await openProfile(page, account);
  await pressButton(page, 'Aggiungi un viaggiatore');
  await pressButton(page, 'Salva');
  await captureState(page, 'saved-traveller-invalid');

  await pressButton(page, 'Indietro');
  await pressButton(page, /Marco D’Angelo/);
  await captureContent(page, 'saved-traveller');
  await captureSheet(page, 'Rimuovi viaggiatore', 'saved-traveller-removal');

  await page.getByRole('textbox', { name: 'Numero del documento' }).fill('YA1234567');
  await captureSheet(page, 'Indietro', 'saved-traveller-discard');

  await setOffline(page, true);
  await pressButton(page, 'Salva');
  await expect(page.getByText('Non riusciamo a raggiungere')).toBeVisible();
  await captureState(page, 'saved-traveller-offline');
});
