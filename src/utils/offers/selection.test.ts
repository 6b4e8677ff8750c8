import { resolveSelection } from './selection';
import { createDeparture } from '../../testing/fixtures/departures';

test('takes the defaults, without a substitution, when nothing is preferred', () => {
  expect(resolveSelection(createDeparture(), { extraIds: [] })).toMatchObject({
    selection: { roomCode: 'classic-garden', board: 'AI', extraIds: [] },
    substitutions: [],
  });
});

test('replaces a sold-out room with the default room', () => {
  const departure = createDeparture();
  departure.rooms[1]!.unbookableReason = 'hotel_sold_out';

  expect(resolveSelection(departure, { roomCode: 'superior-sea', extraIds: [] })).toMatchObject({
    selection: { roomCode: 'classic-garden' },
    substitutions: ['roomUnavailable'],
  });
});

test('replaces a board that is not offered with the default board', () => {
  expect(resolveSelection(createDeparture(), { board: 'HB', extraIds: [] })).toMatchObject({
    selection: { board: 'AI' },
    substitutions: ['board'],
  });
});

test('drops only the extras that are not offered', () => {
  const extraIds = ['airport-lounge', 'travel-insurance'];

  expect(resolveSelection(createDeparture(), { extraIds })).toMatchObject({
    selection: { extraIds: ['travel-insurance'] },
    substitutions: ['extras'],
  });
});

test('returns undefined when no room holds the party', () => {
  expect(resolveSelection(createDeparture({}, { adult: 5 }), { extraIds: [] })).toBeUndefined();
});
