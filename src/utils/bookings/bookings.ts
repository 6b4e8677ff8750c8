import type { BookingDetail } from '../../../api/generated';

type TripPhase = 'upcoming' | 'tomorrow' | 'today' | 'inProgress' | 'completed';

type BookingGroups = {
  /** Departed and not over. */
  current: BookingDetail[];
  /** Not cancelled and not departed, soonest first. */
  upcoming: BookingDetail[];
  /** Cancelled or over, in the order given. */
  past: BookingDetail[];
};

export function getTripPhase(daysUntilDeparture: number, nightCount: number): TripPhase {
  if (daysUntilDeparture > 1) {
    return 'upcoming';
  }
  if (daysUntilDeparture >= 0) {
    return daysUntilDeparture === 1 ? 'tomorrow' : 'today';
  }
  return -daysUntilDeparture <= nightCount ? 'inProgress' : 'completed';
}

export function isBookingActive(booking: BookingDetail): boolean {
  return booking.status !== 'cancelled' && !booking.isPast;
}

/** `ageDays` have passed since the server sent `bookings`, so a trip may have ended since. */
export function groupBookings(bookings: BookingDetail[], ageDays: number): BookingGroups {
  const getPhase = (booking: BookingDetail): TripPhase =>
    getTripPhase(booking.daysUntilDeparture - ageDays, booking.nights);
  const active = bookings
    .filter((booking) => isBookingActive(booking) && getPhase(booking) !== 'completed')
    .sort((first, second) => first.daysUntilDeparture - second.daysUntilDeparture);
  return {
    current: active.filter((booking) => getPhase(booking) === 'inProgress'),
    upcoming: active.filter((booking) => getPhase(booking) !== 'inProgress'),
    past: bookings.filter((booking) => !active.includes(booking)),
  };
}

/** Sales close the day before departure. What staff cancelled, staff reinstate. */
export function canBookAgain(booking: BookingDetail): boolean {
  const { status, cancellationReason, daysUntilDeparture } = booking;
  return status === 'cancelled' && cancellationReason !== 'by_staff' && daysUntilDeparture > 0;
}
