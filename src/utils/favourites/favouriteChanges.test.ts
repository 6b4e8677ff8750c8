import {
  applyAddition,
  applyRemoval,
  applyServerList,
  EMPTY_FAVOURITES_STATE,
} from './favouriteChanges';
import { createFavourite } from '../../testing/fixtures/favourites';

const NOW = '2027-01-08T12:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const SYNCED_STATE = { ...EMPTY_FAVOURITES_STATE, favourites: [createFavourite(1)] };
const ACCOUNT_REMOVAL = { departureId: 1, isGuest: false };

function createStateWithAddition() {
  return applyAddition(EMPTY_FAVOURITES_STATE, createFavourite(1), NOW_MS);
}

test('an addition queues itself and not the rest of the list', () => {
  const { queue } = applyAddition(SYNCED_STATE, createFavourite(2), NOW_MS);

  expect(queue).toEqual({ additions: [createFavourite(2, { changedAt: NOW })], removals: [] });
});

test('a departure saved twice is one favourite', () => {
  const { favourites } = applyAddition(SYNCED_STATE, createFavourite(1, { adultCount: 3 }), NOW_MS);

  expect(favourites).toMatchObject([{ departureId: 1, adultCount: 3 }]);
});

test('a removal replaces a queued addition, which the server may already have', () => {
  const { queue } = applyRemoval(createStateWithAddition(), ACCOUNT_REMOVAL, NOW_MS);

  expect(queue).toMatchObject({ additions: [], removals: [{ departureId: 1 }] });
});

test('a guest’s removal queues nothing', () => {
  const removal = { departureId: 1, isGuest: true };

  const { queue } = applyRemoval(createStateWithAddition(), removal, NOW_MS);

  expect(queue).toEqual({ additions: [], removals: [] });
});

test('a removal is later than a favourite saved on a phone whose clock is ahead', () => {
  const favourites = [createFavourite(1, { changedAt: '2027-01-09T00:00:00Z' })];

  const { queue } = applyRemoval({ ...SYNCED_STATE, favourites }, ACCOUNT_REMOVAL, NOW_MS);

  expect(queue.removals).toEqual([{ departureId: 1, changedAt: '2027-01-09T00:00:00.001Z' }]);
});

test('an addition is later than an acknowledged removal after the clock is set back', () => {
  const removed = applyRemoval(SYNCED_STATE, ACCOUNT_REMOVAL, NOW_MS);
  const acknowledged = applyServerList(removed, removed.queue, []);

  const { queue } = applyAddition(acknowledged, createFavourite(1), NOW_MS - 60_000);

  expect(queue.additions).toMatchObject([{ changedAt: '2027-01-08T12:00:00.001Z' }]);
});

test('the server’s copy replaces an acknowledged addition', () => {
  const state = createStateWithAddition();
  const serverList = [createFavourite(1, { adultCount: 3 }), createFavourite(2)];

  expect(applyServerList(state, state.queue, serverList)).toMatchObject({
    favourites: serverList,
    queue: { additions: [], removals: [] },
  });
});

test('an addition made during a request outlives its answer', () => {
  const sent = createStateWithAddition();
  const state = applyAddition(sent, createFavourite(2), NOW_MS);

  expect(applyServerList(state, sent.queue, [createFavourite(1)])).toMatchObject({
    favourites: [{ departureId: 2 }, { departureId: 1 }],
    queue: { additions: [{ departureId: 2 }] },
  });
});

test('a removal made during a request outlives its answer', () => {
  const sent = createStateWithAddition();
  const state = applyRemoval(sent, ACCOUNT_REMOVAL, NOW_MS);

  expect(applyServerList(state, sent.queue, [createFavourite(1)])).toMatchObject({
    favourites: [],
    queue: { removals: [{ departureId: 1 }] },
  });
});
