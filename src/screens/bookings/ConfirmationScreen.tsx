import type { ReactNode } from 'react';

import { BookingFallback } from '../../components/bookings/BookingFallback';
import { BookingOutcome } from '../../components/bookings/confirmation/BookingOutcome';
import { useBooking } from '../../hooks/bookings/useBookings';
import type { ScreenProps } from '../../navigation/routes';

export function ConfirmationScreen({ route }: ScreenProps<'Confirmation'>): ReactNode {
  const booking = useBooking(route.params.bookingId);
  return booking ? <BookingOutcome booking={booking} /> : <BookingFallback />;
}
