import { randomUUID } from 'node:crypto';

import {
  cancelBookingWithFee,
  recordRefund,
  reverseTransfer,
  withdrawDocument,
} from '../../api/generated';
import { addDays } from '../../src/utils/dates';
import {
  captureWhenShown,
  getCardPage,
  openNewBooking,
  openPaymentSheet,
  receiveTransfer,
  startNextPayment,
  submitCardPage,
} from '../support/bookings';
import { captureContent, captureState, scrollToHeading } from '../support/capture';
import { uploadPdf } from '../support/documents';
import { test } from '../support/fixtures';
import { failRequests, openSignedIn, setOffline, stallRequests } from '../support/phone';

// Chromium's PDF viewer reports nothing when it has drawn the page.
const PDF_RENDER_DELAY_MS = 3000;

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

test('reversed transfer', async ({ page, backend }) => {
  const booking = await openNewBooking(page, backend, { paidCents: 40_000 });
  const { id } = await receiveTransfer(backend, booking, 120_000);
  await reverseTransfer({ client: await backend.getStaffClient(), path: { id } });
  await page.reload();
  await captureWhenShown(page, 'è stato stornato', 'booking-reversed-transfer');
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
  const voucher = await uploadPdf(browser, backend, booking, 'Voucher hotel');
  await page.getByText('Disponibile offline').waitFor();
  await failRequests(page, '/documents');
  await uploadPdf(browser, backend, booking, 'Polizza assicurativa');
  await captureWhenShown(page, 'Da scaricare', 'booking-documents');
  await page.getByRole('button', { name: 'Polizza assicurativa' }).click();
  await captureWhenShown(page, 'Download non riuscito', 'booking-download-failed');
  await page.getByText('Download non riuscito').waitFor({ state: 'hidden' });
  await stallRequests(page, '/documents');
  await page.getByRole('button', { name: 'Polizza assicurativa' }).click();
  await captureWhenShown(page, 'Download in corso', 'booking-downloading');
  await page.getByRole('button', { name: 'Voucher hotel' }).click();
  await page.getByRole('button', { name: 'Condividi' }).waitFor();
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await captureContent(page, 'document');
  await withdrawDocument({ client: await backend.getStaffClient(), path: { id: voucher.id } });
  await captureWhenShown(page, 'Documento non più disponibile', 'document-withdrawn');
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
