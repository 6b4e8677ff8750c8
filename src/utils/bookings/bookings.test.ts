import { getTripPhase, groupBookings } from './bookings';
import { createBooking, createCancelledBooking } from '../../testing/fixtures/bookings';

test.each([
  [2, 'upcoming'],
  [1, 'tomorrow'],
  [0, 'today'],
  [-7, 'inProgress'],
  [-8, 'completed'],
])('a 7-night trip %i days from departure is in phase %s', (dayCount, expectedPhase) => {
  expect(getTripPhase(dayCount, 7)).toBe(expectedPhase);
});

test('upcoming bookings are ordered by departure', () => {
  const [later, sooner] = [90, 20].map((daysUntilDeparture) =>
    createBooking({ daysUntilDeparture }),
  );

  expect(groupBookings([later, sooner], 0).upcoming).toEqual([sooner, later]);
});

test('cancelled and completed bookings are past', () => {
  const bookings = [createCancelledBooking(), createBooking({ isPast: true })];

  expect(groupBookings(bookings, 0)).toEqual({ current: [], upcoming: [], past: bookings });
});

test('a trip that has ended since the list was stored is past', () => {
  const bookings = [createBooking({ daysUntilDeparture: 1, nights: 7 })];

  expect(groupBookings(bookings, 9).past).toEqual(bookings);
});
