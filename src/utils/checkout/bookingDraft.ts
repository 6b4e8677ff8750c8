import type { Party } from '../party';
import { createSlots, getTravellerSlot, type TravellerSlot } from './travellerSlots';
import type {
  Board,
  BookingDetail,
  DepartureDetail,
  ExtraOption,
  PaymentMethod,
  PaymentPlan,
  ScheduleEntry,
} from '../../../api/generated';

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
