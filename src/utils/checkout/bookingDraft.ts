import type { Party } from '../party';
import { createSlots, getTravellerSlot, type TravellerSlot } from './travellerSlots';
import type {
  Board,
  BookingDetail,
  BookingRequest,
  DepartureDetail,
  ExtraOption,
  PaymentMethod,
  PaymentPlan,
  QuoteRequest,
  ScheduleEntry,
} from '../../../api/generated';
import {
  normalizePhoneNumber,
  parseTravellerValues,
  type TravellerFormValues,
} from '../travellers/travellers';

export const CHECKOUT_STEPS = [
  'CheckoutTravellers',
  'CheckoutExtras',
  'CheckoutPlan',
  'CheckoutMethod',
] as const;
export type CheckoutStep = (typeof CHECKOUT_STEPS)[number];

export type CheckoutOffer = {
  departure: Pick<DepartureDetail, 'id' | 'property' | 'date' | 'returnDate' | 'nights'>;
  party: Party;
  roomCode: string;
  board: Board;
  extraIds: string[];
  /** The total that the traveller has seen. Any other total needs confirmation. */
  totalCents: number;
};

/** What the traveller accepted, together with the draft's `totalCents` and `plan`. */
export type Acceptance = { schedule: ScheduleEntry[]; termsVersion: number };

export type BookingDraft = CheckoutOffer & {
  /** In the order of the traveller form. */
  slots: TravellerSlot[];
  isPrefilled: boolean;
  plan: PaymentPlan;
  acceptance: Acceptance | null;
  method: PaymentMethod;
  step: CheckoutStep;
  isBooked: boolean;
};

export function createDraft(offer: CheckoutOffer): BookingDraft {
  const { id, property, date, returnDate, nights } = offer.departure;
  const { party, roomCode, board, extraIds, totalCents } = offer;
  return {
    departure: { id, property, date, returnDate, nights },
    party,
    roomCode,
    board,
    extraIds,
    totalCents,
    slots: createSlots(party),
    isPrefilled: false,
    plan: 'full',
    acceptance: null,
    method: 'card',
    step: 'CheckoutTravellers',
    isBooked: false,
  };
}

/** Returns the draft that `booking` was made from, on its last step. */
export function createDraftFromBooking(booking: BookingDetail): BookingDraft {
  const party = { adultCount: booking.adultCount, childAges: booking.childAges };
  const schedule = booking.schedule.map(({ amountCents, dueDate }) => ({ amountCents, dueDate }));
  return {
    ...createDraft({ ...booking, party, departure: { ...booking, id: booking.departureId } }),
    slots: booking.travellers.map((traveller) => getTravellerSlot(traveller, booking.returnDate)),
    isPrefilled: true,
    plan: booking.plan,
    acceptance: { schedule, termsVersion: booking.termsVersion },
    method: booking.payments.at(-1)?.method ?? 'card',
    step: 'CheckoutMethod',
  };
}

/** Returns the position of `step`, counted from 1. */
export function getStepNumber(step: CheckoutStep): number {
  return CHECKOUT_STEPS.indexOf(step) + 1;
}

/** Adds only the change in extras, so that any other price change still needs confirmation. */
export function computeTotalWithExtras(
  draft: BookingDraft,
  extras: ExtraOption[],
  extraIds: string[],
): number {
  const sumExtras = (selectedIds: string[]): number =>
    extras
      .filter(({ id }) => selectedIds.includes(id))
      .reduce((sumCents, { amountCents }) => sumCents + amountCents, 0);
  return draft.totalCents - sumExtras(draft.extraIds) + sumExtras(extraIds);
}

/** Returns the fields that quote and booking requests share. */
export function buildSelectionFields(
  draft: BookingDraft,
): Pick<QuoteRequest, 'departureId' | 'roomCode' | 'board' | 'extraIds'> {
  const { departure, roomCode, board, extraIds } = draft;
  return { departureId: departure.id, roomCode, board, extraIds };
}

/** Whether `booking` has been confirmed, for the departure and travellers of `request`. */
export function isConfirmedBookingOf(booking: BookingDetail, request: BookingRequest): boolean {
  // Birth dates, because staff can correct a name.
  const getTripKey = ({ departureId, travellers }: BookingDetail | BookingRequest): string =>
    [departureId, ...travellers.map(({ birthDate }) => birthDate)].join();
  const isConfirmed = booking.status !== 'pending_payment' && booking.status !== 'cancelled';
  return isConfirmed && getTripKey(booking) === getTripKey(request);
}

export function buildBookingRequest(
  draft: BookingDraft,
  acceptance: Acceptance,
  formValues: TravellerFormValues,
): BookingRequest {
  return {
    ...buildSelectionFields(draft),
    travellers: formValues.travellers.map(parseTravellerValues),
    contactPhone: normalizePhoneNumber(formValues.contactPhone) || null,
    plan: draft.plan,
    expectedTotalCents: draft.totalCents,
    expectedSchedule: acceptance.schedule,
    termsVersion: acceptance.termsVersion,
  };
}
