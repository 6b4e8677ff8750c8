import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import moment from 'moment';

import {
  createSection,
  findCard,
  HOME_PATH,
  mockHome,
  renderHome,
} from '../../testing/fixtures/home';
import { createOffer } from '../../testing/fixtures/offers';
import { storeSearch } from '../../testing/fixtures/search';
import { advanceTime, mockApi, navigationRef, stopApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

const FAMILY = { adultCount: 2, childAges: [8] };

function mockTotal(totalCents: number) {
  mockHome({ sections: [createSection('last_minute', [createOffer({ totalCents })])] });
}

async function fillCache() {
  await renderHome();
  await findCard();
  await stopApp();
}

async function pullToRefresh() {
  await act(() => screen.getByTestId('home-content').props.refreshControl.props.onRefresh());
}

beforeEach(() => {
  mockHome();
});

describe('refetch', () => {
  test('a search for another party reprices the offers', async () => {
    await renderHome();
    await screen.findByText('Prezzi per 2 adulti, tasse incluse');
    mockTotal(214_000);

    act(() => storeSearch(FAMILY));

    await screen.findByText('Prezzi per 2 adulti, 1 bambino, tasse incluse');
    expect(mockApi.history.get.at(-1)?.url).toBe('/home?adultCount=2&childAges=8');
    expect(await findCard()).toHaveTextContent(/Totale 2\.140,00/);
  });

  test('returning to Home refetches stale prices', async () => {
    const user = await renderHome();
    await findCard();
    await user.press(screen.getByText('Raccontaci la vacanza che sogni'));
    mockTotal(150_000);
    await advanceTime(60_000);

    act(() => navigationRef.goBack());

    expect(await screen.findByText(/Totale 1\.500,00/)).toBeOnTheScreen();
  });

  test('pull to refresh loads the current prices', async () => {
    await renderHome();
    await findCard();
    mockTotal(150_000);

    await pullToRefresh();

    expect(await screen.findByText(/Totale 1\.500,00/)).toBeOnTheScreen();
  });
});

describe('cold start', () => {
  test('offline after a party change, the cached offers name the party they are for', async () => {
    await fillCache();

    await renderHome({
      services: createTestServices({ isOnline: false }),
      prepareState: () => storeSearch(FAMILY),
    });

    expect(screen.getByTestId('offer-card')).toHaveTextContent(/Totale 1\.600,00/);
    expect(screen.getByText('Prezzi per 2 adulti, tasse incluse')).toBeOnTheScreen();
  });

  test('a failed refetch keeps the offers and shows when they were updated', async () => {
    await fillCache();
    mockApi.onGet(HOME_PATH).networkError();

    await renderHome();

    expect(await screen.findByText(/Ultimo aggiornamento/)).toBeOnTheScreen();
    expect(screen.getByTestId('offer-card')).toBeOnTheScreen();
  });

  test('a cached countdown advances with the elapsed days', async () => {
    await fillCache();
    jest.setSystemTime(moment().add(4, 'days').toDate());

    await renderHome({ services: createTestServices({ isOnline: false }) });

    expect(screen.getByTestId('offer-card')).toHaveTextContent(/Domani/);
  });

  test('a cached offer is hidden once its sales have closed', async () => {
    await fillCache();
    jest.setSystemTime(moment().add(5, 'days').toDate());

    await renderHome({ services: createTestServices({ isOnline: false }) });

    expect(screen.getByText('Caraibi')).toBeOnTheScreen();
    expect(screen.queryByTestId('offer-card')).toBeNull();
  });

  test('storage holds only the page of the latest party', async () => {
    await fillCache();
    await renderHome({ prepareState: () => storeSearch(FAMILY) });
    await screen.findByText(/Prezzi per 2 adulti, 1 bambino/);

    await stopApp();

    const { queries } = JSON.parse((await AsyncStorage.getItem('salpa.queries'))!).clientState;
    expect(queries).toMatchObject([{ state: { data: { party: FAMILY } } }]);
  });
});
