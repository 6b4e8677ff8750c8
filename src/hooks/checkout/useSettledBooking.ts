import type { BookingDetail } from '../../../api/generated';
import { useBookingDraftStore } from '../../store/bookingDraft';
import { isConfirmedBookingOf } from '../../utils/checkout/bookingRequest';
import { useBookings } from '../bookings/useBookings';

/** Returns the booking of an unanswered request, once the traveller has found and paid it. */
export function useSettledBooking(): BookingDetail | undefined {
  const requests = useBookingDraftStore((state) => state.submission?.requests);
  return useBookings().data?.find((booking) =>
    requests?.some((request) => isConfirmedBookingOf(booking, request)),
  );
}
