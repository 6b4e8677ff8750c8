import { findCenterIndex, findLowestPriceCents, listMonthPrices } from './datePrices';

const ITEMS = [
  { date: '2027-06-06', pricePerPersonCents: 86_500 },
  { date: '2027-06-12', pricePerPersonCents: 80_000 },
  { date: '2027-06-13', pricePerPersonCents: 80_000 },
  { date: '2027-06-15', pricePerPersonCents: 91_000 },
  { date: '2027-08-07', pricePerPersonCents: 120_000 },
];

test('each month with departures has its lowest price', () => {
  expect(listMonthPrices(ITEMS)).toEqual([
    { date: '2027-06-01', pricePerPersonCents: 80_000 },
    { date: '2027-08-01', pricePerPersonCents: 120_000 },
  ]);
});

test('equal prices have no lowest', () => {
  expect(findLowestPriceCents(ITEMS.slice(1, 3))).toBeUndefined();
});

test.each([
  ['2027-06-12', '2027-06-12', 1],
  ['2027-06-09', '2027-06-15', 2],
  ['2027-08-01', '2027-08-01', 4],
])('the center of %s to %s has index %d', (dateFrom, dateTo, expectedIndex) => {
  expect(findCenterIndex(ITEMS, { dateFrom, dateTo })).toBe(expectedIndex);
});
