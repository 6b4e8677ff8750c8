import { computeSelectionPrice, type Selection } from './selectionPrice';
import { createBoards, createDeparture } from '../../testing/fixtures/departures';

const BASE_SELECTION: Selection = { roomCode: 'classic-garden', board: 'HB', extraIds: [] };
const FULL_SELECTION: Selection = {
  roomCode: 'superior-sea',
  board: 'AI',
  extraIds: ['travel-insurance', 'adjacent-seats'],
};

function createTwoBoardDeparture({ adult = 2, child = 0, infant = 0 } = {}) {
  return createDeparture({ boards: createBoards(adult + child) }, { adult, child, infant });
}

test.each([
  ['2 adults', {}, {}, 160_000, 80_000],
  ['2 adults with an extra', {}, { extraIds: ['travel-insurance'] }, 168_000, 80_000],
  ['a child aged 11 and a room', { child: 1 }, { roomCode: 'superior-sea' }, 214_000, 71_334],
  ['a child aged 12 and a room', { adult: 3 }, { roomCode: 'superior-sea' }, 254_000, 84_667],
  [
    'children aged 1 and 5 with every option',
    { child: 1, infant: 1 },
    FULL_SELECTION,
    262_500,
    81_334,
  ],
])('prices %s', (_name, rateCounts, changes, totalCents, pricePerPersonCents) => {
  const departure = createTwoBoardDeparture(rateCounts);

  const price = computeSelectionPrice(departure, { ...BASE_SELECTION, ...changes });

  expect(price).toMatchObject({ totalCents, pricePerPersonCents });
});

test('lists travellers, board, room and extras with their quantities', () => {
  const departure = createTwoBoardDeparture({ child: 1, infant: 1 });

  const lines = computeSelectionPrice(departure, FULL_SELECTION)?.priceLines;

  expect(lines?.map((line) => [line.kind, line.quantity, line.unitCents])).toEqual([
    ['adult', 2, 80_000],
    ['child', 1, 40_000],
    ['infant', 1, 9_000],
    ['board', 3, 7_000],
    ['room', 1, 14_000],
    ['extra', 1, 2_500],
    ['extra', 4, 4_000],
  ]);
});

test('a room or a board without a supplement has no line', () => {
  const price = computeSelectionPrice(createTwoBoardDeparture(), BASE_SELECTION);

  expect(price?.priceLines.map((line) => line.kind)).toEqual(['adult']);
});

test.each<Partial<Selection>>([{ roomCode: 'suite' }, { board: 'RO' }])(
  'has no price for %j, which the departure lacks',
  (changes) => {
    const selection = { ...BASE_SELECTION, ...changes };

    expect(computeSelectionPrice(createTwoBoardDeparture(), selection)).toBeUndefined();
  },
);
