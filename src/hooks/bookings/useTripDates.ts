import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { getBookingsAgeDays } from './useBookings';
import type { BookingDetail } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { getTripPhase } from '../../utils/bookings';

type TripDates = { dateRange: string; countdown: string | undefined };

/** A cancelled or completed trip has no countdown, and its dates carry the year instead. */
export function useTripDates(booking: BookingDetail): TripDates {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();

  // Offline, the server's day count can be several days old.
  const dayCount = booking.daysUntilDeparture - getBookingsAgeDays();
  const phase = getTripPhase(dayCount, booking.nights);
  const dateRange = formatDateRange(booking.date, booking.returnDate);

  if (booking.status === 'cancelled' || phase === 'completed') {
    return { dateRange: `${dateRange} ${moment(booking.returnDate).year()}`, countdown: undefined };
  }
  return { dateRange, countdown: t(`bookings.countdown.${phase}`, { dayCount }) };
}
