import { buildOffer, findPriceChange } from './departureOffers';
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
