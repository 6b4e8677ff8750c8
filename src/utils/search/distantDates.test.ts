import { appendDistantYear } from './distantDates';

test.each([
  ['2027-01-10', '10 gen', '10 gen'],
  ['2027-12-07', '7 dic', '7 dic'],
  ['2027-12-31', '31 dic', '31 dic 2027'],
  ['2028-01-07', '7 gen', '7 gen 2028'],
])('on 8 January 2027, %s formatted as "%s" becomes "%s"', (date, formattedDate, expectedText) => {
  expect(appendDistantYear(formattedDate, date)).toBe(expectedText);
});
