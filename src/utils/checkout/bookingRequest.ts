import type { Acceptance, BookingDraft } from './bookingDraft';
import type { BookingDetail, BookingRequest, QuoteRequest } from '../../../api/generated';
import {
  normalizePhoneNumber,
  parseTravellerValues,
  type TravellerFormValues,
} from '../travellers/travellers';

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
