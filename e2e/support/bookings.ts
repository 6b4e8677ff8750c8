import { randomUUID } from 'node:crypto';

import type { FrameLocator, Page } from '@playwright/test';

import type { Account, Backend } from './backend';
import { captureState } from './capture';
import { findReferenceOffer } from './catalogue';
import { openSignedIn } from './phone';
import {
  confirmTransfer,
  createBooking,
  createQuote,
  type BookingDetail,
  type Offer,
  type PaymentMethod,
  type PaymentPlan,
  type StaffTransfer,
} from '../../api/generated';

const TRAVELLERS = [
  { firstName: 'Giulia', lastName: 'Rossi', birthDate: '1990-03-14' },
  { firstName: 'Marco', lastName: 'D’Angelo', birthDate: '1988-11-02' },
];

/** Books `offer` for two adults and pays nothing. The default is 1,600.00, 90 days out. */
export async function bookOffer(
  backend: Backend,
  { client }: Account,
  { plan = 'deposit', offer }: { plan?: PaymentPlan; offer?: Offer } = {},
): Promise<BookingDetail> {
  const { departureId, roomCode, board } = offer ?? (await findReferenceOffer(backend, 90));
  const selection = { departureId, roomCode, board };
  const { data: quote } = await createQuote({ client, body: { ...selection, adultCount: 2 } });
  const { data: booking } = await createBooking({
    client,
    headers: { 'Idempotency-Key': randomUUID() },
    body: {
      ...selection,
      travellers: TRAVELLERS,
      plan,
      expectedTotalCents: quote.totalCents,
      expectedSchedule: quote.plans.find((planOffer) => planOffer.plan === plan)!.schedule,
      termsVersion: quote.termsVersion,
    },
  });
  return booking;
}

/** Has staff confirm a transfer of `amountCents`, by default the booking's next amount. */
export async function receiveTransfer(
  backend: Backend,
  booking: BookingDetail,
  amountCents = booking.nextDueCents,
): Promise<StaffTransfer> {
  const { data } = await confirmTransfer({
    client: await backend.getStaffClient(),
    body: { reference: booking.code, amountCents, bankTransactionId: randomUUID() },
  });
  return data;
}

/** Books for a new account, optionally settles `paidCents`, and opens Booking detail. */
export async function openNewBooking(
  page: Page,
  backend: Backend,
  { plan, paidCents }: { plan?: PaymentPlan; paidCents?: number } = {},
): Promise<BookingDetail> {
  const account = await backend.createAccount();
  const booking = await bookOffer(backend, account, { plan });
  if (paidCents) {
    await receiveTransfer(backend, booking, paidCents);
  }
  await openSignedIn(page, account, `/bookings/${booking.id}`);
  await page.getByText(booking.code).waitFor();
  return booking;
}

export async function openPaymentSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Paga .* · / }).click();
}

/** Pays the next amount from Booking detail, up to the card page or the transfer instructions. */
export async function startNextPayment(page: Page, method: PaymentMethod): Promise<void> {
  await openPaymentSheet(page);
  await page.getByRole('radio', { name: method === 'card' ? 'Carta' : 'Bonifico' }).click();
  await page.getByRole('button', { name: /^Paga .* con / }).click();
}

export function getCardPage(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="payment"]');
}

/** Presses a button of the open card page. `return` leaves it without paying. */
export async function submitCardPage(
  page: Page,
  action: 'approve' | 'decline' | 'return',
): Promise<void> {
  await getCardPage(page).getByTestId(`card-${action}`).click();
}

export async function captureWhenShown(page: Page, text: string, stateName: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureState(page, stateName);
}
