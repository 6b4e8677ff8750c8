import type { BookingDraft } from './bookingDraft';
import { getTravellerSlot, type TravellerSlot } from './travellerSlots';
import type { ApiError } from '../../../api/errors';
import type { PaymentPlan, Quote, ScheduleEntry, Traveller } from '../../../api/generated';

export type Difference<Value> = { oldValue: Value; newValue: Value };

export type AgeChange = Difference<TravellerSlot['childAge']> & { firstName: string };

/** What differs between a draft and its quote. An absent member has not changed. */
export type QuoteChange = {
  totalCents?: Difference<number>;
  /** `newValue` is empty when the plan is no longer offered. */
  schedule?: Difference<ScheduleEntry[]>;
  termsVersion?: Difference<number>;
  /** The travellers whose birth dates explain `totalCents`. */
  ageChanges?: AgeChange[];
};

/** Returns the totals of a `price_changed` refusal. */
export function findRefusedTotal({ body }: ApiError): Difference<number> | undefined {
  return body?.oldTotalCents && body.newTotalCents
    ? { oldValue: body.oldTotalCents, newValue: body.newTotalCents }
    : undefined;
}

/** Returns undefined when `quote` does not offer `plan`. */
export function findSchedule(quote: Quote, plan: PaymentPlan): ScheduleEntry[] | undefined {
  return quote.plans.find((planOffer) => planOffer.plan === plan)?.schedule;
}

function isSameSchedule(first: ScheduleEntry[], second: ScheduleEntry[]): boolean {
  const getScheduleKey = (schedule: ScheduleEntry[]): string =>
    schedule.map(({ amountCents, dueDate }) => `${dueDate}:${amountCents}`).join();
  return getScheduleKey(first) === getScheduleKey(second);
}

function findDifference<Value>(
  oldValue: Value,
  newValue: Value,
  isEqual: (first: Value, second: Value) => boolean = Object.is,
): Difference<Value> | undefined {
  return isEqual(oldValue, newValue) ? undefined : { oldValue, newValue };
}

/** Compares `quote` with the total that the traveller saw and with what they accepted. */
export function findQuoteChange(draft: BookingDraft, quote: Quote): QuoteChange | undefined {
  const change: QuoteChange = { totalCents: findDifference(draft.totalCents, quote.totalCents) };
  if (draft.acceptance) {
    const newSchedule = findSchedule(quote, draft.plan) ?? [];
    change.schedule = findDifference(draft.acceptance.schedule, newSchedule, isSameSchedule);
    change.termsVersion = findDifference(draft.acceptance.termsVersion, quote.termsVersion);
  }
  return Object.values(change).some(Boolean) ? change : undefined;
}

/** Returns the `travellers` whose age on the return date is not the one that `draft` priced. */
export function listAgeChanges(draft: BookingDraft, travellers: Traveller[]): AgeChange[] {
  return travellers.flatMap((traveller, slotIndex) => {
    const { childAge } = getTravellerSlot(traveller, draft.departure.returnDate);
    const difference = findDifference(draft.slots[slotIndex]?.childAge ?? null, childAge);
    return difference ? [{ ...difference, firstName: traveller.firstName }] : [];
  });
}
