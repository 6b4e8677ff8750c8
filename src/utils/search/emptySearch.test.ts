import { diagnoseEmptySearch } from './emptySearch';

const DATES = ['2027-06-01', '2027-06-06', '2027-06-12', '2027-06-13', '2027-06-15'];
const CALENDAR = {
  today: '2027-05-01',
  items: DATES.map((date) => ({ date, pricePerPersonCents: 80_000 })),
  emptyReason: null,
};

function diagnoseDate(date) {
  return diagnoseEmptySearch({ dateFrom: date, dateTo: date }, CALENDAR);
}

test('a date with a departure has no diagnosis', () => {
  expect(diagnoseDate('2027-06-12')).toBeNull();
});

test.each([
  ['2027-06-10', ['2027-06-06', '2027-06-12', '2027-06-13']],
  ['2027-01-01', ['2027-06-01', '2027-06-06', '2027-06-12']],
  ['2027-12-01', ['2027-06-12', '2027-06-13', '2027-06-15']],
])('the dates nearest to %s are %j', (date, expectedDates) => {
  expect(diagnoseDate(date).nearestDates.map((item) => item.date)).toEqual(expectedDates);
});

test.each([
  ['2027-06-18', 'threeDays'],
  ['2027-06-19', 'sevenDays'],
  ['2027-06-22', 'sevenDays'],
  ['2027-06-23', 'openDates'],
])('the narrowest relaxation of %s is %s', (date, expectedName) => {
  expect(diagnoseDate(date).relaxation.name).toBe(expectedName);
});
