import {
  addDays,
  countDaysBetween,
  formatDateRange,
  formatDateWithArticle,
  formatDuration,
} from './dates';

test('names the month once in a range within one month', () => {
  expect(formatDateRange('2027-06-12', '2027-06-19', 'it')).toBe('12 – 19 giugno');
});

test('names both months in a range across months', () => {
  expect(formatDateRange('2027-06-28', '2027-07-05', 'en')).toBe('28 Jun – 5 Jul');
});

test.each([
  ['2027-01-08', 'l’8 gennaio'],
  ['2027-03-11', 'l’11 marzo'],
  ['2027-05-13', 'il 13 maggio'],
])('gives %s its Italian article', (date, expectedText) => {
  expect(formatDateWithArticle(date, 'long', 'it')).toBe(expectedText);
});

test('counts calendar days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('adds days across the end of a year', () => {
  expect(addDays('2027-12-30', 3)).toBe('2028-01-02');
});

test.each([
  [55, '55 min'],
  [240, '4 h'],
  [245, '4 h 05'],
  [1_530, '25 h 30'],
])('formats %i minutes as "%s"', (durationMinutes, expectedText) => {
  expect(formatDuration(durationMinutes).replaceAll('\u00A0', ' ')).toBe(expectedText);
});
