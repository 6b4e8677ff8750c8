import { formatDayOffset, formatFlightTime } from './flights';

test.each(['2027-03-28T02:30:00', '2027-03-14T02:30:00'])(
  'keeps %s, which daylight saving skips in Europe or in America',
  (localTime) => {
    expect(formatFlightTime(localTime)).toBe('02:30');
  },
);

test.each([
  [0, ''],
  [1, '+1'],
  [-1, '−1'],
])('formats a day offset of %i as "%s"', (dayOffset, expectedText) => {
  expect(formatDayOffset(dayOffset)).toBe(expectedText);
});
