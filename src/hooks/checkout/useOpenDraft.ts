import { useSettledBooking } from './useSettledBooking';
import { selectOpenDraft, useBookingDraftStore } from '../../store/bookingDraft';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';

/** Returns the stored draft, or null if it has become a booking. */
export function useOpenDraft(): BookingDraft | null {
  const draft = useBookingDraftStore(selectOpenDraft);
  const settledBooking = useSettledBooking();
  return draft?.departure.id === settledBooking?.departureId ? null : draft;
}
