import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { invalidateFavourites, useFavouritesSync } from './useFavouritesSync';
import type { Favourite } from '../../../api/generated';
import { addFavourite, getFavourites, removeFavourite } from '../../store/favourites';
import { endSession, expireSession, startSession } from '../../store/session';
import { useToastStore } from '../../store/toast';
import {
  listStoredIds,
  listSyncRequests,
  mockAccountList,
  mockPrices,
  saveOffers,
  SYNC_PATH,
} from '../../testing/favourites';
import { createFavourite, createNumberedOffer } from '../../testing/fixtures/favourites';
import { advanceTime, mockApi, renderApp, stopApp, TEST_USER } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';
import { DEFAULT_PARTY } from '../../utils/party';

const RESPONSE_DELAY_MS = 500;
const FIRST_RETRY_DELAY_MS = 1000;

function FavouritesSync() {
  useFavouritesSync();
  return null;
}

async function runAction(action: () => unknown) {
  await act(async () => void (await action()));
  await advanceTime(0);
}

function signIn(user = TEST_USER) {
  return runAction(() => startSession('new-token', user));
}

function saveDeparture(departureId: number) {
  return runAction(() => addFavourite(createNumberedOffer(departureId), DEFAULT_PARTY));
}

/** Starts signed in, with departure 1 in the account. */
async function startSyncedApp() {
  const services = createTestServices();
  mockAccountList([createFavourite(1)]);
  await renderApp({ element: <FavouritesSync />, isSignedIn: true, services });
  return services;
}

function delaySyncResponse(items: Favourite[]) {
  mockApi.onPost(SYNC_PATH).reply(async () => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return [200, { items, refusedDepartureIds: [] }];
  });
}

beforeEach(() => mockPrices());

describe('a guest with departures 1 and 2', () => {
  const mergedList = [
    createFavourite(1),
    createFavourite(2, { adultCount: 3 }),
    createFavourite(3),
  ];
  let services: ReturnType<typeof createTestServices>;

  beforeEach(async () => {
    services = createTestServices();
    mockAccountList(mergedList);
    await renderApp({ element: <FavouritesSync />, services, prepareState: () => saveOffers(2) });
  });

  test('sends nothing before sign-in', () => {
    expect(listSyncRequests()).toEqual([]);
  });

  test('sends the list as a merge at sign-in', async () => {
    await signIn();

    const additions = [2, 1].map((departureId) => ({ departureId, isGuestMerge: true }));
    expect(listSyncRequests()).toMatchObject([{ additions, removals: [] }]);
  });

  test('keeps only the account’s copy of an overlapping favourite', async () => {
    await signIn();

    expect(getFavourites()).toEqual(mergedList);
  });

  test('does not send an acknowledged list again after a restart', async () => {
    await signIn();
    await stopApp();

    await renderApp({ element: <FavouritesSync />, services });

    expect(listSyncRequests()).toHaveLength(1);
  });

  test('retries an interrupted merge with the same request', async () => {
    mockApi.onPost(SYNC_PATH).timeout();
    await signIn();
    mockAccountList(mergedList);

    await advanceTime(FIRST_RETRY_DELAY_MS);

    const [firstRequest, ...retries] = listSyncRequests();
    expect(retries).toEqual([firstRequest]);
    expect(getFavourites()).toEqual(mergedList);
  });

  test('completes an interrupted merge after a restart', async () => {
    mockApi.onPost(SYNC_PATH).networkError();
    await signIn();
    await stopApp();
    mockApi.resetHistory();
    mockAccountList(mergedList);

    await renderApp({ element: <FavouritesSync />, services });

    expect(listSyncRequests()[0]?.additions).toHaveLength(2);
    expect(getFavourites()).toEqual(mergedList);
  });

  test('sends a favourite saved during the merge afterwards', async () => {
    delaySyncResponse(mergedList);
    await signIn();

    await saveDeparture(4);
    await advanceTime(RESPONSE_DELAY_MS);

    expect(listStoredIds()).toEqual([4, 1, 2, 3]);
    expect(listSyncRequests()[1]).toMatchObject({ additions: [{ departureId: 4 }] });
  });
});

test('an offline addition and removal are sent together on reconnection', async () => {
  const { connectivity } = await startSyncedApp();
  await connectivity.setIsOnline(false);
  await saveDeparture(2);
  await runAction(() => removeFavourite(createFavourite(1)));
  expect(listSyncRequests()).toEqual([]);

  await connectivity.setIsOnline(true);
  await advanceTime(0);

  expect(listSyncRequests()).toMatchObject([
    { additions: [{ departureId: 2, isGuestMerge: false }], removals: [{ departureId: 1 }] },
  ]);
});

test('a favourite removed on another phone is dropped and not sent back', async () => {
  await startSyncedApp();
  mockAccountList([createFavourite(2)]);

  await saveDeparture(2);

  expect(listSyncRequests()).toMatchObject([{ additions: [{ departureId: 2 }] }]);
  expect(listStoredIds()).toEqual([2]);
});

test('an invalidation loads a favourite saved on another phone', async () => {
  await startSyncedApp();
  mockAccountList([createFavourite(2), createFavourite(1)]);

  await runAction(invalidateFavourites);

  expect(listStoredIds()).toEqual([2, 1]);
});

test('the picture of a favourite saved on another phone is cached', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

  await startSyncedApp();

  expect(prefetch).toHaveBeenCalledWith('/pictures/1/card', 'disk');
});

test('an addition that the server refuses is reported', async () => {
  await startSyncedApp();
  mockAccountList([createFavourite(1)], [2]);

  await saveDeparture(2);

  expect(listStoredIds()).toEqual([1]);
  expect(useToastStore.getState().toast?.message).toMatch(/non è stata salvata.*200/);
});

test('a removal made with an expired session is sent after sign-in', async () => {
  await startSyncedApp();
  await runAction(expireSession);
  await runAction(() => removeFavourite(createFavourite(1)));

  await signIn();

  expect(listSyncRequests()).toMatchObject([{ removals: [{ departureId: 1 }] }]);
});

test('the changes of an expired session do not reach another account', async () => {
  await startSyncedApp();
  await runAction(expireSession);
  await saveDeparture(2);
  mockAccountList([]);

  await signIn({ ...TEST_USER, id: 'user-2' });

  expect(listSyncRequests()).toEqual([]);
  expect(listStoredIds()).toEqual([]);
});

test('sign-out leaves no favourite in storage', async () => {
  await startSyncedApp();

  await runAction(endSession);
  await stopApp();

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toContain('classic-garden');
});

test('an answer that arrives after sign-out is ignored', async () => {
  await startSyncedApp();
  delaySyncResponse([createFavourite(2), createFavourite(1)]);
  await saveDeparture(2);

  await runAction(endSession);
  await advanceTime(RESPONSE_DELAY_MS);

  expect(listStoredIds()).toEqual([]);
});
