import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { cancelBookingWithFee, recordRefund, type BookingDetail } from '../../api/generated';
import { addDays } from '../../src/utils/dates';
import type { Backend } from '../support/backend';
import {
  bookOffer,
  getCardPage,
  openNewBooking,
  openPaymentSheet,
  receiveTransfer,
  startNextPayment,
  submitCardPage,
} from '../support/bookings';
import { captureContent, captureState, scrollToHeading } from '../support/capture';
import { findReferenceOffer } from '../support/catalogue';
import { uploadPdf } from '../support/documents';
import { test } from '../support/fixtures';
import { failRequests, openSignedIn, setOffline, stallRequests } from '../support/phone';

// Chromium's PDF viewer reports nothing when it has drawn the page.
const PDF_RENDER_DELAY_MS = 3000;

async function captureWhenShown(page: Page, text: string, stateName: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureState(page, stateName);
}

async function openConfirmation(page: Page, backend: Backend): Promise<BookingDetail> {
  const booking = await openNewBooking(page, backend);
  await page.goto(`/bookings/${booking.id}/confirmation`);
  return booking;
}

test('confirmed booking', async ({ page, backend }) => {
  await openNewBooking(page, backend, { plan: 'instalments', paidCents: 53_334 });
  await captureContent(page, 'booking');
  await openPaymentSheet(page);
  await captureContent(page, 'booking-payment-sheet');
  await page.getByRole('button', { name: /con carta$/ }).click();
  await getCardPage(page).getByTestId('card-amount').waitFor();
  await captureState(page, 'booking-card-page');
  await submitCardPage(page, 'return');
  await captureWhenShown(page, 'Pagamento non completato', 'booking-card-closed');
  await startNextPayment(page, 'card');
  await submitCardPage(page, 'decline');
  await captureWhenShown(page, 'è stato rifiutato', 'booking-declined');
  await scrollToHeading(page, 'Il viaggio');
  await captureContent(page, 'booking-itinerary');
  await scrollToHeading(page, 'Serve una mano?');
  await captureContent(page, 'booking-help');
});

test('unpaid booking', async ({ page, backend }) => {
  const booking = await openNewBooking(page, backend);
  await captureState(page, 'booking-pending');
  await startNextPayment(page, 'transfer');
  await captureWhenShown(page, 'Dati per il bonifico', 'booking-transfer');
  await receiveTransfer(backend, booking, 35_000);
  await captureWhenShown(page, 'Mancano ancora', 'booking-short-transfer');

  await openNewBooking(page, backend);
  await page.getByRole('button', { name: 'Annulla la prenotazione' }).click();
  await captureState(page, 'booking-cancellation-sheet');
  await page.getByRole('button', { name: 'Sì, annulla' }).click();
  await captureWhenShown(page, 'Hai annullato', 'booking-cancelled');
});

test('overdue and refunded booking', async ({ page, backend }) => {
  const booking = await openNewBooking(page, backend, { plan: 'instalments', paidCents: 53_334 });
  await backend.setClock(`${addDays(booking.schedule[1]!.dueDate, 2)}T10:00:00Z`);
  await page.reload();
  await captureWhenShown(page, 'in ritardo', 'booking-overdue');
  await backend.setClock(null);

  const request = { client: await backend.getStaffClient(), path: { id: booking.id } };
  await cancelBookingWithFee({ ...request, body: { feeCents: 16_000 } });
  await captureWhenShown(page, 'Rimborso in arrivo', 'booking-refund-due');
  await recordRefund({ ...request, body: { amountCents: 37_334, transactionId: randomUUID() } });
  await captureWhenShown(page, 'Ti abbiamo rimborsato', 'booking-refunded');
});

test('documents', async ({ page, browser, backend }) => {
  const booking = await openNewBooking(page, backend, { paidCents: 160_000 });
  await uploadPdf(browser, backend, booking, 'Voucher hotel');
  await page.getByText('Disponibile offline').waitFor();
  await failRequests(page, '/documents');
  await uploadPdf(browser, backend, booking, 'Polizza assicurativa');
  await captureWhenShown(page, 'Da scaricare', 'booking-documents');
  await stallRequests(page, '/documents');
  await page.getByRole('button', { name: 'Polizza assicurativa' }).click();
  await captureWhenShown(page, 'Download in corso', 'booking-downloading');
  await page.getByRole('button', { name: 'Voucher hotel' }).click();
  await page.getByRole('button', { name: 'Condividi' }).waitFor();
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await captureContent(page, 'document');
});

test('booking without a connection or a session', async ({ page, backend }) => {
  await openNewBooking(page, backend, { paidCents: 40_000 });
  await setOffline(page, true);
  await captureState(page, 'booking-offline');
  await backend.setFaults([{ kind: 'unauthorized', pathPrefix: '/me/bookings' }]);
  await setOffline(page, false);
  await page.reload();
  await captureWhenShown(page, 'Accedi per pagare', 'booking-session-expired');
});

test('unavailable booking', async ({ page, backend }) => {
  const path = `/bookings/${randomUUID()}`;
  await page.goto(path);
  await captureWhenShown(page, 'Accedi per vedere', 'booking-guest');
  await stallRequests(page, '/me/bookings');
  await openSignedIn(page, await backend.createAccount(), path);
  await captureWhenShown(page, 'La tua prenotazione', 'booking-loading');
  await failRequests(page, '/me/bookings');
  await page.reload();
  await captureWhenShown(page, 'Qualcosa non ha funzionato', 'booking-error');
  await page.unrouteAll();
  await page.reload();
  await captureWhenShown(page, 'Prenotazione non trovata', 'booking-not-found');
});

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
  await openConfirmation(page, backend);
  await page.getByRole('button', { name: 'Paga con bonifico' }).click();
  await page.getByText('Manca solo il bonifico').waitFor();
  await captureContent(page, 'confirmation-transfer');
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
