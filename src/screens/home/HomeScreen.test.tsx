import { act, fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import {
  createSection,
  findCard,
  HOME_PATH,
  mockHome,
  renderHome,
} from '../../testing/fixtures/home';
import { createOffer } from '../../testing/fixtures/offers';
import {
  createDestination,
  createOffers,
  getLastOfferQuery,
  mockSearchApi,
  storeSearch,
} from '../../testing/fixtures/search';
import { pressButton } from '../../testing/pressControl';
import { mockApi, navigationRef } from '../../testing/renderApp';

beforeEach(() => {
  mockHome();
  mockSearchApi();
});

describe('offers', () => {
  test.each(['deals', 'last_minute', 'festive', 'all_inclusive', 'italian_resorts'] as const)(
    'a card in %s shows the price per person and the total',
    async (kind) => {
      mockHome({ sections: [createSection(kind, [createOffer()])] });
      await renderHome();

      expect(await findCard()).toHaveTextContent(/800,00\s€.*Totale 1\.600,00\s€/);
    },
  );

  test('a result card shows the rating, scarcity, departure and board', async () => {
    const offer = createOffer({ availableRoomCount: 2 });
    mockHome({ sections: [createSection('italian_resorts', [offer])] });
    await renderHome();

    const card = await findCard();
    expect(card).toHaveTextContent(/8,8.*Ottimo.*412 recensioni.*Ultime 2 camere/);
    expect(card).toHaveTextContent(/sab 12 giu · Malpensa.*All inclusive · 7 notti/);
  });

  test('the favourite button saves the offer without opening it', async () => {
    const user = await renderHome();

    await user.press(await screen.findByLabelText(/^Salva nei preferiti/));

    expect(await screen.findByLabelText(/^Rimuovi dai preferiti/)).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
  });

  test('a last-minute card counts the days from the date of the server', async () => {
    await renderHome();

    expect(await findCard()).toHaveTextContent(/Tra 5 giorni/);
  });

  test('a property that leads one section does not lead the next', async () => {
    mockHome({
      sections: [
        createSection('deals', createOffers(1)),
        createSection('festive', createOffers(2)),
      ],
    });
    await renderHome();

    const names = (await screen.findAllByText(/^Hotel/)).map((name) => name.props.children);
    expect(names).toEqual(['Hotel 1', 'Hotel 2', 'Hotel 1']);
  });
});

describe('navigation', () => {
  test('a card opens Property on its departure, room, board and party', async () => {
    const user = await renderHome();

    await user.press(await findCard());

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Property',
      params: { departureId: 1, roomCode: 'classic-garden', board: 'AI', party: { adultCount: 2 } },
    });
  });

  test('"see all" searches with the criteria of its section', async () => {
    const user = await renderHome();

    await user.press(await screen.findByLabelText('Tutti: Last minute al mare'));

    await screen.findByText('Hotel 1');
    expect(getLastOfferQuery().get('tags')).toBe('lastminute');
  });

  test('the last search resumes in Results', async () => {
    const prepareState = () => storeSearch({ destinationId: 'marsa-alam' }, createDestination());
    const user = await renderHome({ prepareState });

    await user.press(screen.getByText('Riprendi la ricerca'));

    await screen.findByText('Hotel 1');
    expect(getLastOfferQuery().get('destinationId')).toBe('marsa-alam');
  });

  test('"see all" keeps the search to resume', async () => {
    const prepareState = () => storeSearch({ destinationId: 'marsa-alam' }, createDestination());
    await renderHome({ prepareState });

    await pressButton('Tutti: Last minute al mare');
    await pressButton('Indietro');

    expect(screen.getByRole('button', { name: /^Riprendi/ })).toHaveTextContent(/Marsa Alam/);
  });

  test('a last search whose dates have passed resumes with open dates', async () => {
    const prepareState = () => storeSearch({ dateFrom: '2027-06-01', dateTo: '2027-06-07' });
    await renderHome({ prepareState });

    expect(await screen.findByText('Qualsiasi data · 2 adulti')).toBeOnTheScreen();
  });

  test('a double tap on a region tile opens one Destination', async () => {
    await renderHome();
    const tile = await screen.findByText('Caraibi');

    await act(async () => {
      fireEvent.press(tile);
      fireEvent.press(tile);
    });

    expect(navigationRef.getRootState().routes).toHaveLength(2);
  });

  test('a region tile opens Destination', async () => {
    const user = await renderHome();

    await user.press(await screen.findByText('Caraibi'));

    const expectedRoute = { name: 'Destination', params: { region: 'caribbean' } };
    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});

describe('header', () => {
  test('the personal area button reports unread messages', async () => {
    mockApi.onGet('/me/support').reply(200, { items: [], unreadCount: 2 });
    await renderHome({ isSignedIn: true });

    expect(await screen.findByLabelText('Area personale, 2 messaggi da leggere')).toBeOnTheScreen();
  });

  test('the status bar turns dark when the hero has scrolled away', async () => {
    await renderHome();
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');

    const nativeEvent = { contentOffset: { y: 400 } };
    fireEvent.scroll(screen.getByTestId('home-content'), { nativeEvent });

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('dark');
  });
});

describe('without offers', () => {
  test('a pending first load shows the skeleton', async () => {
    mockApi.onGet(HOME_PATH).reply(() => new Promise(() => {}));
    await renderHome();

    expect(screen.getByLabelText('Caricamento in corso')).toBeOnTheScreen();
  });

  test('a failed first load can be retried', async () => {
    mockApi.onGet(HOME_PATH).networkError();
    const user = await renderHome();
    const retryButton = await screen.findByText('Riprova');
    mockHome();

    await user.press(retryButton);

    expect(await findCard()).toBeOnTheScreen();
  });

  test('an empty catalogue says that departures are coming', async () => {
    mockHome({ sections: [], regions: [] });
    await renderHome();

    expect(await screen.findByText('Nuove partenze in arrivo')).toBeOnTheScreen();
  });

  test('a party with no offers is named', async () => {
    mockHome({ sections: [] });
    await renderHome({ prepareState: () => storeSearch({ adultCount: 9 }) });

    expect(await screen.findByText('Nessuna offerta in vetrina per 9 adulti')).toBeOnTheScreen();
  });
});
