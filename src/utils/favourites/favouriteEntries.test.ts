import { buildEntries, findOldestCheckTime, sortEntries } from './favouriteEntries';
import { getSelectionKey } from './favouriteSnapshots';
import { createEntry, createFavourite } from '../../testing/fixtures/favourites';

const ENTRIES = [
  createEntry(1, { totalCents: 300_000, date: '2027-06-01' }, { savedAt: '2027-01-01T10:00:00Z' }),
  createEntry(2, { totalCents: 200_000, date: '2027-07-01' }, { savedAt: '2027-01-02T10:00:00Z' }),
  createEntry(
    3,
    { totalCents: 100_000, date: '2027-05-01', unbookableReason: 'flight_sold_out' },
    { savedAt: '2027-01-03T10:00:00Z' },
  ),
];

test.each([
  ['saved', [3, 2, 1]],
  ['price', [2, 1, 3]],
  ['departure', [1, 2, 3]],
] as const)('the %s sort orders the departures as %j', (sort, expectedIds) => {
  expect(sortEntries(ENTRIES, sort).map(({ offer }) => offer.departureId)).toEqual(expectedIds);
});

test('a snapshot priced for another party is not shown', () => {
  const snapshots = { [getSelectionKey(createFavourite(1))]: createEntry(1) };

  expect(buildEntries([createFavourite(1, { childAges: [5] })], snapshots)).toEqual([]);
});

test('the check time of a list is that of its oldest price', () => {
  const oldestEntry = { ...createEntry(2), checkedAt: '2027-01-02T09:00:00Z' };

  expect(findOldestCheckTime([createEntry(1), oldestEntry])).toBe(oldestEntry.checkedAt);
});
