import type { Page } from '@playwright/test';

import type { BookingDetail } from '../../api/generated';
import { addDays } from '../../src/utils/dates';
import type { Backend } from '../support/backend';
import {
  bookOffer,
  captureWhenShown,
  openNewBooking,
  receiveTransfer,
  submitCardPage,
} from '../support/bookings';
import { captureContent } from '../support/capture';
import { findReferenceOffer } from '../support/catalogue';
import { test } from '../support/fixtures';
import { failRequests, openSignedIn, setOffline } from '../support/phone';

async function openConfirmation(page: Page, backend: Backend): Promise<BookingDetail> {
  const booking = await openNewBooking(page, backend);
  await page.goto(`/bookings/${booking.id}/confirmation`);
  return booking;
}

test('confirmation by card', async ({ page, backend }) => {
  await openConfirmation(page, backend);
  await captureWhenShown(page, 'Manca solo il pagamento', 'confirmation-not-started');
  await page.getByRole('button', { name: 'Paga con carta' }).click();
  await submitCardPage(page, 'return');
  await page.getByRole('button', { name: 'Riprendi il pagamento', disabled: false }).waitFor();
  await captureContent(page, 'confirmation-card-closed');
  await failRequests(page, '/bookings');
  await page.reload();
  await captureWhenShown(page, 'Pagamento da verificare', 'confirmation-unknown');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Riprendi il pagamento' }).click();
  await submitCardPage(page, 'approve');
  await page.getByText('Prenotazione confermata!').waitFor();
  await captureContent(page, 'confirmation');
});

test('confirmation after a card failure', async ({ page, backend }) => {
  await openConfirmation(page, backend);
  await page.getByRole('button', { name: 'Paga con carta' }).click();
  await submitCardPage(page, 'decline');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureWhenShown(page, 'Carta rifiutata', 'confirmation-declined');

  // The dev card provider is always up, so the list is replaced with that of a gateway outage.
  const booking = await openConfirmation(page, backend);
  const items = [{ ...booking, pendingPayment: { method: 'card', paymentUrl: null } }];
  await page.route('**/me/bookings', (route) => route.fulfill({ json: { items } }));
  await page.reload();
  await captureWhenShown(page, 'non risponde', 'confirmation-gateway-down');
});

test('confirmation by transfer', async ({ page, backend }) => {
  const booking = await openConfirmation(page, backend);
  await page.getByRole('button', { name: 'Paga con bonifico' }).click();
  await page.getByText('Manca solo il bonifico').waitFor();
  await captureContent(page, 'confirmation-transfer');
  await receiveTransfer(backend, booking, 35_000);
  await captureWhenShown(page, 'Manca una parte', 'confirmation-shortfall');
  await setOffline(page, true);
  await captureWhenShown(page, 'Sei offline', 'confirmation-offline');
});

test('confirmation close to departure', async ({ page, backend }) => {
  const offer = await findReferenceOffer(backend, 20);
  await backend.setClock(`${addDays(offer.date, -3)}T10:00:00Z`);
  const account = await backend.createAccount();
  const booking = await bookOffer(backend, account, { offer, plan: 'full' });
  await openSignedIn(page, account, `/bookings/${booking.id}/confirmation`);
  await page.getByRole('button', { name: 'Paga con bonifico' }).click();
  await captureWhenShown(page, 'bonifico istantaneo', 'confirmation-instant-transfer');
  await backend.setClock(`${addDays(offer.date, -1)}T11:00:00Z`);
  await captureWhenShown(page, 'Prenotazione scaduta', 'confirmation-expired');
});
