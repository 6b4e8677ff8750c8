import type { BookingDetail } from '../../../api/generated';
import { useBookingDraftStore } from '../../store/bookingDraft';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { useBookings } from '../bookings/useBookings';

export type InterruptedPayment = { draft: BookingDraft; booking: BookingDetail };

/** Returns the booked draft and its booking, while that is unpaid and awaits no transfer. */
export function useInterruptedPayment(): InterruptedPayment | undefined {
  const draft = useBookingDraftStore((state) => state.draft);
  const booking = useBookings().data?.find(
    ({ departureId }) => departureId === draft?.departure.id,
  );
  const isInterrupted =
    booking?.status === 'pending_payment' && booking.pendingPayment?.method !== 'transfer';
  return draft?.isBooked && isInterrupted ? { draft, booking } : undefined;
}
