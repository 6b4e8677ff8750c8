import { findRatingLevel, formatLocation, isRoomCountScarce } from './offers';

test.each([
  [9, 'excellent'],
  [8.9, 'veryGood'],
  [7, 'good'],
  [6, 'fair'],
  [5.9, undefined],
])('a rating of %d has the level %s', (rating, expectedLevel) => {
  expect(findRatingLevel(rating)).toBe(expectedLevel);
});

test('only one to three rooms are scarce', () => {
  expect([0, 1, 2, 3, 4].filter(isRoomCountScarce)).toEqual([1, 2, 3]);
});

test('a location names the country when the area repeats the locality', () => {
  const location = { area: 'Djerba', localityName: 'Djerba', countryName: 'Tunisia' };

  expect(formatLocation(location)).toBe('Djerba, Tunisia');
});
