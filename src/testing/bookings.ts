import { act } from '@testing-library/react-native';

import { advanceTime, mockApi, renderApp } from './renderApp';
import { createTestServices } from './services';
import type { BookingDetail } from '../../api/generated';
import { invalidateBookings } from '../hooks/bookings/useBookings';

export const PAYMENTS_PATH = '/bookings/booking-1/payments';
export const PAYMENT_STATUS_PATH = `${PAYMENTS_PATH}/refresh`;

export function createBookingRoutes(name: 'BookingDetail' | 'Confirmation' = 'BookingDetail') {
  return [{ name, params: { bookingId: 'booking-1' } }];
}

/** Makes `booking` the server's state, in the list and in the payment status query. */
export function mockBooking(booking: BookingDetail) {
  mockApi.onGet('/me/bookings').reply(200, { today: '2027-01-08', items: [booking] });
  mockApi.onPost(PAYMENT_STATUS_PATH).reply(200, booking);
}

/** Changes the server's state and reloads it, as a live event does. */
export async function pushBookingUpdate(booking: BookingDetail) {
  mockBooking(booking);
  await act(invalidateBookings);
  await advanceTime(0);
}

export function renderBookingDetail(booking: BookingDetail, services = createTestServices()) {
  mockBooking(booking);
  return renderApp({ routes: createBookingRoutes(), isSignedIn: true, services });
}
