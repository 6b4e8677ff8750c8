import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { getBookingsAgeDays } from './useBookings';
import type { BookingDetail } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { getTripPhase } from '../../utils/bookings/bookings';

type BookingDates = { dateRange: string; countdown: string | undefined };

/** A cancelled or completed trip has no countdown. Only this year's active trips omit the year. */
export function useBookingDates(booking: BookingDetail): BookingDates {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();

  // Offline, the server's day count can be several days old.
  const dayCount = booking.daysUntilDeparture - getBookingsAgeDays();
  const phase = getTripPhase(dayCount, booking.nights);
  const isActive = booking.status !== 'cancelled' && phase !== 'completed';
  const returnYear = moment(booking.returnDate).year();
  const currentYear = moment(booking.date).subtract(dayCount, 'days').year();
  const dateRange = formatDateRange(booking.date, booking.returnDate);

  return {
    dateRange: isActive && returnYear === currentYear ? dateRange : `${dateRange} ${returnYear}`,
    countdown: isActive ? t(`bookings.countdown.${phase}`, { dayCount }) : undefined,
  };
}
