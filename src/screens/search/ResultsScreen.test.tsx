import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  createDestination,
  createOffers,
  createPriceCalendar,
  getLastOfferQuery,
} from '../../testing/fixtures/search';
import { pressButton, pressControl } from '../../testing/pressControl';
import { advanceTime, mockApi, navigationRef } from '../../testing/renderApp';
import { EXACT_DATE, renderResults } from '../../testing/resultsScreen';

const CARD_HEIGHT = 200;

async function scrollToCard(cardIndex) {
  const nativeEvent = {
    contentOffset: { x: 0, y: cardIndex * CARD_HEIGHT },
    contentSize: { width: 390, height: 100_000 },
    layoutMeasurement: { width: 390, height: 844 },
  };
  fireEvent.scroll(screen.getByTestId('offer-list'), { nativeEvent });
  await advanceTime(200);
}

describe('header', () => {
  test('it names the destination and the criteria', async () => {
    const criteria = {
      ...EXACT_DATE,
      destinationId: 'marsa-alam',
      nights: [14, 7],
      childAges: [4],
    };
    await renderResults({ criteria, destination: createDestination() });

    expect(screen.getByRole('heading', { name: 'Marsa Alam' })).toBeOnTheScreen();
    expect(screen.getByText('12 giugno · 7 o 14 notti · 2 adulti, 1 bambino')).toBeOnTheScreen();
  });

  test('a destination stored in another language takes its current name', async () => {
    mockApi.onGet('/destinations/egypt').reply(200, createDestination({ name: 'Egitto' }));
    const destination = createDestination({ destinationId: 'egypt', name: 'Egypt' });
    await renderResults({ criteria: { destinationId: 'egypt' }, destination });

    expect(screen.getByRole('heading', { name: 'Egitto' })).toBeOnTheScreen();
  });

  test('an assumed age is marked until the traveller corrects it', async () => {
    await renderResults({ criteria: { childAges: [8] }, assumedFields: ['childAges'] });

    await pressButton(/Età ipotizzata/);
    await pressButton(/^Bambino 1/);
    await pressControl('radio', '5 anni');
    await pressButton('Conferma');

    expect(screen.queryByText(/Età ipotizzata/)).not.toBeOnTheScreen();
    expect(getLastOfferQuery().getAll('childAges')).toEqual(['5']);
  });
});

describe('editing without a form below', () => {
  async function editNights() {
    await renderResults({ criteria: EXACT_DATE });
    await pressButton('Modifica la ricerca');
    await pressControl('checkbox', '14 notti');
  }

  test('Back returns to the unchanged results', async () => {
    await editNights();

    await pressButton('Indietro');

    expect(screen.getByText('12 giugno · 2 adulti')).toBeOnTheScreen();
  });

  test('submitting updates the same Results screen', async () => {
    await editNights();

    await pressButton(/^Cerca · /);

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Results', params: { search: { criteria: { ...EXACT_DATE, nights: [14] } } } },
    ]);
  });
});

describe('empty state', () => {
  test('one tap widens the dates', async () => {
    await renderResults({
      criteria: { dateFrom: '2027-06-20', dateTo: '2027-06-20' },
      getOffers: (query) => createOffers(query.get('dateFrom') === '2027-06-13' ? 1 : 0),
    });

    await pressButton('Allarga a ±7 giorni');

    expect(await screen.findByText('Hotel 1')).toBeOnTheScreen();
  });

  test('one tap clears the filters', async () => {
    await renderResults({
      criteria: { minStars: 5 },
      getOffers: (query) => createOffers(query.has('minStars') ? 0 : 1),
      getCalendar: () => createPriceCalendar({ items: [], emptyReason: 'filters' }),
    });

    await pressButton('Rimuovi i filtri');

    expect(await screen.findByText('Hotel 1')).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('a card contains no view on which TalkBack would stop separately', async () => {
    await renderResults({ getOffers: () => createOffers(1) });

    const accessibleViews = screen
      .getByTestId('offer-card')
      .findAll(({ type, props }) => type === 'View' && props.accessible);

    expect(accessibleViews.map(({ props }) => props.role)).toEqual(['button']);
  });

  test('500 results load page by page and stay virtualised', async () => {
    const offers = createOffers(500);
    await renderResults({ getOffers: () => offers });

    for (let cardIndex = 16; cardIndex < offers.length; cardIndex += 20) {
      await scrollToCard(cardIndex);
    }

    expect(screen.getByText('Hotel 500')).toBeOnTheScreen();
    expect(screen.getAllByTestId('offer-card').length).toBeLessThan(20);
  });

  test('a failed page keeps the loaded offers and can be retried', async () => {
    const getOffers = jest.fn(() => createOffers(21));
    await renderResults({ getOffers });
    getOffers.mockRejectedValueOnce(new Error('Service unavailable'));

    await scrollToCard(17);
    expect(screen.getByText('Hotel 20')).toBeOnTheScreen();
    await pressButton('Riprova');

    expect(await screen.findByText('Hotel 21')).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    const getOffers = jest.fn(() => createOffers(1));
    getOffers.mockRejectedValueOnce(new Error('Service unavailable'));
    await renderResults({ getOffers });

    await pressButton('Riprova');

    expect(await screen.findByText('Hotel 1')).toBeOnTheScreen();
  });

  test('pull to refresh loads the current offers', async () => {
    const getOffers = jest.fn(() => createOffers(1));
    await renderResults({ getOffers });
    getOffers.mockReturnValue(createOffers(2));

    act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Hotel 2')).toBeOnTheScreen();
  });
});
