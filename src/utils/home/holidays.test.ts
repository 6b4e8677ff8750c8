import { findHoliday } from './holidays';

test('a holiday on the departure date counts', () => {
  expect(findHoliday('2027-06-02', 3)?.name).toBe('republicDay');
});

test('a holiday on the return date counts', () => {
  expect(findHoliday('2027-04-22', 3)?.name).toBe('liberationDay');
});

test('the year is that of the holiday, not of the departure', () => {
  expect(findHoliday('2027-12-30', 4)).toEqual({ name: 'newYear', year: 2028 });
});

test('a trip that returns the day before a holiday has none', () => {
  expect(findHoliday('2027-04-21', 3)).toBeUndefined();
});
