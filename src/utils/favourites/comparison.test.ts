import { CRITERIA, findBestEntries, listSharedAmenities, type Criterion } from './comparison';
import type { FlightLeg, PricedFavourite } from '../../../api/generated';
import { createFlights } from '../../testing/fixtures/departures';
import { createEntry } from '../../testing/fixtures/favourites';
import { createPropertySummary } from '../../testing/fixtures/offers';

function changeFlights(overrides: Partial<FlightLeg>) {
  return { flights: createFlights().map((leg) => ({ ...leg, ...overrides })) };
}

test.each<[Criterion, Partial<PricedFavourite>]>([
  ['total', { totalCents: 159_999 }],
  ['pricePerPerson', { pricePerPersonCents: 79_999 }],
  ['deposit', { depositCents: 39_900 }],
  ['dates', { nights: 14 }],
  ['out', changeFlights({ durationMinutes: 120 })],
  ['back', changeFlights({ durationMinutes: 120 })],
  ['stars', { property: createPropertySummary({ stars: 5 }) }],
  ['rating', { property: createPropertySummary({ rating: 8.9 }) }],
  ['beach', { amenities: ['private_beach'] }],
  ['amenities', { amenities: ['pool', 'wifi', 'spa'] }],
])('the better value of %s is the best', (criterion, overrides) => {
  const betterEntry = createEntry(2, overrides);

  expect(findBestEntries([createEntry(1), betterEntry], criterion)).toEqual([betterEntry]);
});

test.each<[string, Criterion, Partial<PricedFavourite>]>([
  ['full board against all inclusive', 'board', { board: 'FB' }],
  ['a shorter flight with a stop', 'out', changeFlights({ stops: 1, durationMinutes: 120 })],
  ['an offer without a deposit plan', 'deposit', { depositCents: null }],
  [
    'a rating without reviews',
    'rating',
    { property: createPropertySummary({ rating: 10, reviewCount: 0 }) },
  ],
])('%s is not the best', (_description, criterion, overrides) => {
  const entries = [createEntry(1), createEntry(2, overrides)];

  expect(findBestEntries(entries, criterion)).toEqual([entries[0]]);
});

test('equal values have no best', () => {
  const entries = [createEntry(1), createEntry(2)];

  expect(CRITERIA.flatMap((criterion) => findBestEntries(entries, criterion))).toEqual([]);
});

test('two of three can share the best value', () => {
  const entries = [createEntry(1), createEntry(2), createEntry(3, { totalCents: 200_000 })];

  expect(findBestEntries(entries, 'total')).toEqual(entries.slice(0, 2));
});

test('prices for different parties have no best', () => {
  const entries = [createEntry(1), createEntry(2, { totalCents: 90_000 }, { adultCount: 1 })];

  expect(findBestEntries(entries, 'total')).toEqual([]);
});

test('an entry that cannot be booked is never the best', () => {
  const soldOutEntry = createEntry(3, { totalCents: 90_000, unbookableReason: 'hotel_sold_out' });
  const entries = [createEntry(1), createEntry(2, { totalCents: 200_000 }), soldOutEntry];

  expect(findBestEntries(entries, 'total')).toEqual([entries[0]]);
});

test('a shared amenity is one that every entry has', () => {
  const entries = [createEntry(1), createEntry(2, { amenities: ['spa', 'wifi'] })];

  expect(listSharedAmenities(entries)).toEqual(['wifi']);
});
