import { screen } from '@testing-library/react-native';

import { renderBookingDetail } from '../../testing/bookings';
import { createCancelledBooking } from '../../testing/fixtures/bookings';

test('a booking cancelled before any payment lists no amount', async () => {
  await renderBookingDetail(createCancelledBooking());
  await screen.findByText('Carta rifiutata');

  expect(screen.queryByText('Pagato')).not.toBeOnTheScreen();
});
