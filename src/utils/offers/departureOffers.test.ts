import { buildOffer, findPriceChange, sortClosestOfferFirst } from './departureOffers';
import { resolveSelection } from './selection';
import { createDeparture } from '../../testing/fixtures/departures';
import { createOffer } from '../../testing/fixtures/offers';

test('buildOffer equals the offer of search, whatever the extras', () => {
  const departure = createDeparture();
  const pricedSelection = resolveSelection(departure, { extraIds: ['travel-insurance'] })!;

  expect(buildOffer(departure, pricedSelection)).toEqual(createOffer());
});

test('the total of another room is not a price change', () => {
  const otherRoomOffer = createOffer({ roomCode: 'superior-sea', totalCents: 174_000 });

  expect(findPriceChange(createOffer(), otherRoomOffer)).toBeUndefined();
});

test.each([
  [['BGY 7', 'MXP 14', 'MXP 7'], 2],
  [['BGY 7', 'MXP 14'], 1],
  [['FCO 3', 'BGY 7'], 1],
  [['FCO 3', 'BGY 14'], 0],
])('among %j, the closest to 7 nights from MXP has index %i', (routes, expectedIndex) => {
  const offers = routes.map((route) =>
    createOffer({ airportIata: route.slice(0, 3), nights: Number(route.slice(4)) }),
  );

  expect(sortClosestOfferFirst(offers, createOffer())[0]).toBe(offers[expectedIndex]);
});
