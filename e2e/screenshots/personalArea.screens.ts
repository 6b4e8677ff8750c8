import { cancelBooking, searchDepartures, updateProfile } from '../../api/generated';
import { addDays } from '../../src/utils/dates';
import type { Account, Backend } from '../support/backend';
import { bookOffer, receiveTransfer } from '../support/bookings';
import { captureContent, captureState } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, openSignedIn, setOffline, stallRequests } from '../support/phone';
import { sendStaffReply } from '../support/supportChat';

async function createAccountWithBookings(backend: Backend): Promise<Account> {
  const account = await backend.createAccount();
  const { client } = account;
  const nextTrip = await bookOffer(backend, account);
  await receiveTransfer(backend, nextTrip);

  const query = { dateFrom: addDays(nextTrip.date, 60), isSeaside: true, limit: 2 };
  const { data: laterOffers } = await searchDepartures({ client, query });
  await bookOffer(backend, account, { offer: laterOffers.items[0] });
  const { id } = await bookOffer(backend, account, { offer: laterOffers.items[1] });
  await cancelBooking({ client, path: { id } });

  await updateProfile({ client, body: { name: 'Giulia' } });
  await sendStaffReply(backend, account, 'Buongiorno Giulia!');
  return account;
}

test('personal area of a guest', async ({ page }) => {
  await page.goto('/account');
  await expect(page.getByRole('button', { name: 'Accedi o registrati' })).toBeVisible();
  await captureContent(page, 'personal-area-guest');
});

test('personal area with bookings', async ({ page, backend }) => {
  await openSignedIn(page, await createAccountWithBookings(backend), '/account');
  await expect(page.getByText('Confermata')).toBeVisible();
  await captureContent(page, 'personal-area');

  await page.getByText('Annullata').scrollIntoViewIfNeeded();
  await captureContent(page, 'personal-area-past');

  await page.getByText('Ciao, Giulia').scrollIntoViewIfNeeded();
  await setOffline(page, true);
  await captureState(page, 'personal-area-offline');

  await backend.setFaults([{ kind: 'unauthorized', pathPrefix: '/me' }]);
  await setOffline(page, false);
  await expect(page.getByRole('button', { name: 'Accedi di nuovo' })).toBeVisible();
  await captureState(page, 'personal-area-expired');

  await page.getByRole('button', { name: 'Profilo' }).click();
  await captureState(page, 'profile-expired');
});

test('personal area during and after a trip', async ({ page, backend }) => {
  const account = await backend.createAccount();
  const booking = await bookOffer(backend, account, { plan: 'full' });
  await receiveTransfer(backend, booking);

  await backend.setClock(`${addDays(booking.date, 2)}T10:00:00Z`);
  await openSignedIn(page, account, '/account');
  await expect(page.getByText('Sei in viaggio')).toBeVisible();
  await captureState(page, 'personal-area-travelling');

  await backend.setClock(`${addDays(booking.returnDate, 2)}T10:00:00Z`);
  await page.reload();
  await expect(page.getByText('Viaggio concluso')).toBeVisible();
  await captureState(page, 'personal-area-completed');
});

test('personal area without bookings', async ({ page, backend }) => {
  await stallRequests(page, '/me/bookings');
  await openSignedIn(page, await backend.createAccount(), '/account');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'personal-area-loading');

  await failRequests(page, '/me/bookings');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
  await captureState(page, 'personal-area-error');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Nessun viaggio in programma')).toBeVisible();
  await captureState(page, 'personal-area-empty');
});
