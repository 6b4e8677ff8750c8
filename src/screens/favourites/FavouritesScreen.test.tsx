import { screen } from '@testing-library/react-native';

import { addFavourite, getFavourites } from '../../store/favourites';
import {
  getRemoveButton,
  listPriceRequests,
  mockAccountList,
  mockPrices,
  PRICES_PATH,
  saveOffers,
} from '../../testing/favourites';
import {
  CHECKED_AT,
  createFavourite,
  createNumberedOffer,
} from '../../testing/fixtures/favourites';
import { advanceTime, mockApi, navigationRef, renderApp, stopApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

function renderList(savedCount: number, options: Parameters<typeof renderApp>[0] = {}) {
  const prepareState = () => saveOffers(savedCount);
  return renderApp({ routes: [{ name: 'Favourites' }], prepareState, ...options });
}

function getCard() {
  return screen.getByTestId('favourite-card');
}

async function selectHotels(savedCount: number, departureIds: number[]) {
  const user = await renderList(savedCount);
  await user.press(screen.getByLabelText('Confronta'));
  for (const departureId of departureIds) {
    await user.press(screen.getByText(`Hotel ${departureId}`));
  }
  return user;
}

beforeEach(() => mockPrices());

describe('a card', () => {
  test.each([
    ['an unchanged total', {}, /MXP1\.600,00\s€per 2 adulti/],
    ['a price drop', { totalCents: 148_000 }, /Sceso di 120,00\s€1\.480,00\s€/],
    ['a price rise', { totalCents: 164_050 }, /Salito di 40,50\s€1\.640,50\s€/],
    ['the year of a distant date', { date: '2099-01-07' }, /mer 7 gen 2099/],
    ['scarce rooms', { availableRoomCount: 2 }, /Ultime 2 camere/],
    ['a sell-out', { unbookableReason: 'flight_sold_out' }, /MXPVolo al completoVedi altre date$/],
    ['closed sales', { unbookableReason: 'sales_closed' }, /Vendite chiuseVedi altre date$/],
    ['a missing room', { unbookableReason: 'option_unavailable' }, /Vedi le alternative$/],
  ] as const)('shows %s', async (_description, overrides, expectedText) => {
    mockPrices({ 1: overrides });

    await renderList(1);

    expect(getCard()).toHaveTextContent(expectedText);
  });

  test('opens Property with the saved party, room and board', async () => {
    const party = { adultCount: 2, childAges: [5] };
    const selection = { roomCode: 'superior-sea', board: 'HB' } as const;
    const prepareState = () => addFavourite({ ...createNumberedOffer(1), ...selection }, party);
    const user = await renderList(0, { prepareState });

    await user.press(getCard());

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Property',
      params: { departureId: 1, party, ...selection, shouldOpenDates: false },
    });
  });

  test('opens the other dates of a sold-out departure', async () => {
    mockPrices({ 1: { unbookableReason: 'hotel_sold_out' } });
    const user = await renderList(1);

    await user.press(screen.getByText('Vedi altre date'));

    expect(navigationRef.getCurrentRoute()?.params).toMatchObject({ shouldOpenDates: true });
  });
});

describe('the list', () => {
  test('refreshes 200 favourites in one request', async () => {
    await renderList(200);

    expect(listPriceRequests().map(({ items }) => items.length)).toEqual([200]);
  });

  test('refreshes its prices on return from Property', async () => {
    const user = await renderList(1);
    await user.press(getCard());
    mockPrices({ 1: { totalCents: 148_000 } });

    await user.press(screen.getByLabelText('Indietro'));

    expect(await screen.findByText(/Sceso di/)).toBeOnTheScreen();
  });

  test('mounts few of 200 cards', async () => {
    await renderList(200);

    expect(screen.getAllByTestId('favourite-card').length).toBeLessThan(20);
  });

  test('says that it is full at the limit', async () => {
    await renderList(200);

    expect(screen.getByText('La lista è piena')).toBeOnTheScreen();
  });

  test('brings the cheapest favourite into view when sorted by price', async () => {
    mockPrices({ 40: { totalCents: 90_000 } });
    const user = await renderList(40);
    expect(screen.queryByText('Hotel 40')).toBeNull();

    await user.press(screen.getByLabelText(/^Ordina i preferiti:/));
    await user.press(await screen.findByText('Prezzo'));

    expect(await screen.findByText('Hotel 40')).toBeOnTheScreen();
  });

  test('offers a search after the last favourite is removed', async () => {
    const user = await renderList(1);

    await user.press(getRemoveButton(1));
    await user.press(screen.getByLabelText('Cerca una vacanza'));

    expect(navigationRef.getCurrentRoute()?.name).toBe('Search');
  });

  test('restores the saved date and total on undo', async () => {
    mockPrices({ 1: { totalCents: 148_000 } });
    const user = await renderList(1);
    const savedAt = getFavourites()[0]?.savedAt;

    await user.press(getRemoveButton(1));
    await user.press(screen.getByLabelText('Ripristina'));

    expect(getCard()).toHaveTextContent(/Sceso di 120,00/);
    expect(getFavourites()).toMatchObject([{ savedAt }]);
  });

  test('drops a departure that the server does not know', async () => {
    const prices = { checkedAt: CHECKED_AT, items: [], unknownDepartureIds: [1] };
    mockApi.onPost(PRICES_PATH).reply(200, prices);

    await renderList(1);

    expect(screen.getByText('Ancora nessun preferito')).toBeOnTheScreen();
  });
});

describe('without an answer from the server', () => {
  test('an offline start shows the last prices and when they were checked', async () => {
    mockPrices({ 1: { totalCents: 148_000 } });
    await renderList(1);
    await stopApp();

    await renderList(0, { services: createTestServices({ isOnline: false }) });

    expect(getCard()).toHaveTextContent(/1\.480,00/);
    expect(screen.getByText('Prezzi controllati l’8 gennaio alle 21:30')).toBeOnTheScreen();
  });

  test('a favourite saved offline is listed', async () => {
    await renderList(1, { services: createTestServices({ isOnline: false }) });

    expect(getCard()).toHaveTextContent(/Hotel 1.*1\.600,00/);
  });

  test('a failed refresh keeps the list until a retry succeeds', async () => {
    mockApi.onPost(PRICES_PATH).networkError();
    const user = await renderList(1);
    expect(getCard()).toHaveTextContent(/1\.600,00/);
    mockPrices({ 1: { totalCents: 148_000 } });

    await user.press(await screen.findByLabelText('Riprova'));

    expect(await screen.findByText(/Sceso di/)).toBeOnTheScreen();
  });

  test('an account’s list that failed to load is an error and not an empty list', async () => {
    mockApi.onGet('/me/favourites').networkError();
    const user = await renderList(0, { isSignedIn: true });
    mockAccountList([createFavourite(1)]);

    await user.press(await screen.findByLabelText('Riprova'));

    expect(await screen.findByText('Hotel 1')).toBeOnTheScreen();
  });

  test('a change that could not be sent is reported', async () => {
    mockApi.onPost('/me/favourites/sync').networkError();

    await renderList(1, { isSignedIn: true });

    expect(await screen.findByText('Modifiche in attesa di invio')).toBeOnTheScreen();
  });
});

describe('the selection for comparison', () => {
  test('needs two favourites', async () => {
    await selectHotels(3, [1]);

    expect(screen.getByLabelText('Scegline almeno un’altra')).toBeDisabled();
  });

  test('opens the comparison of the selected favourites', async () => {
    const user = await selectHotels(3, [1, 3]);

    await user.press(screen.getByLabelText('Confronta 2 vacanze'));
    await advanceTime(0);

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ departureIds: [1, 3] });
  });

  test('ends on Back, which stays on the list', async () => {
    const user = await renderList(2, { routes: [{ name: 'Home' }, { name: 'Favourites' }] });
    await user.press(screen.getByLabelText('Confronta'));

    await user.press(screen.getByLabelText('Indietro'));

    expect(screen.getByLabelText('Confronta')).toBeOnTheScreen();
  });

  test('refuses a fourth favourite', async () => {
    await selectHotels(4, [1, 2, 3, 4]);

    expect(screen.getByText(/fino a 3 vacanze/)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  test('starts with both when only two favourites can be booked', async () => {
    mockPrices({ 2: { unbookableReason: 'flight_sold_out' } });

    await selectHotels(3, []);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('loses a favourite that is removed', async () => {
    const user = await selectHotels(4, [1, 2, 3]);

    await user.press(getRemoveButton(2));

    expect(screen.getByLabelText('Confronta 2 vacanze')).toBeEnabled();
  });
});
