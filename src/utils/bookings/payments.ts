import type { BookingDetail, PaymentPlan, PaymentRequest } from '../../../api/generated';

const ENTRY_NAMES_BY_PLAN = {
  full: ['full'],
  deposit: ['deposit', 'balance'],
  instalments: ['firstInstalment', 'secondInstalment', 'thirdInstalment'],
} as const;

type ScheduleEntryName = (typeof ENTRY_NAMES_BY_PLAN)[PaymentPlan][number];

export function getEntryName(plan: PaymentPlan, entryIndex: number): ScheduleEntryName {
  return ENTRY_NAMES_BY_PLAN[plan][entryIndex] ?? 'balance';
}

export function getNextEntryName({ plan, schedule }: BookingDetail): ScheduleEntryName {
  const entryIndex = schedule.findIndex(({ remainingCents }) => remainingCents > 0);
  return getEntryName(plan, entryIndex);
}

/**
 * Derives the idempotency key from the stored booking, so it survives a restart and changes only
 * when the phone has seen a payment settle. Instalments can be equal: with a random key, a retry
 * after an unreported success would start paying the following one.
 */
export function derivePaymentKey(booking: BookingDetail, request: PaymentRequest): string {
  const settledCount = booking.payments.filter(({ status }) => status !== 'pending').length;
  return [booking.id, settledCount, ...Object.values(request)].join('_');
}

/** Whether the last money received covered only a part of the amount that was due. */
export function hasShortfall({ schedule, payments, nextDueCents }: BookingDetail): boolean {
  const nextEntry = schedule.find(({ remainingCents }) => remainingCents > 0);
  const lastPayment = payments.filter(({ status }) => status === 'succeeded').at(-1);
  if (nextDueCents === 0 || !nextEntry || !lastPayment) {
    return false;
  }
  // A larger payment completed the previous entry, and only its excess reached this one.
  return lastPayment.amountCents <= nextEntry.paidCents;
}

/** False for a booking that was cancelled with no payment and no fee. */
export function hasAmounts(booking: BookingDetail): boolean {
  const { paidCents, remainingCents, cancellationFeeCents, refundDueCents, refundedCents } =
    booking;
  return paidCents + remainingCents + cancellationFeeCents + refundDueCents + refundedCents > 0;
}

/** Splits an IBAN or an ISO 11649 reference into groups of four, as banks print them. */
export function formatBankCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$& ');
}
