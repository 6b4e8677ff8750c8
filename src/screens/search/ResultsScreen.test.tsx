import { RangeSlider } from '@react-native-assets/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  createDestination,
  createOffers,
  createPriceCalendar,
  getLastOfferQuery,
  listOfferRequests,
  mockSearchApi,
} from '../../testing/fixtures/search';
import { pressButton, pressControl } from '../../testing/pressControl';
import { advanceTime, mockApi, navigationRef, renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';
import { createSearch } from '../../utils/search/searches';

const CARD_HEIGHT = 200;
const SLOW_RESPONSE_MS = 10_000;
const EXACT_DATE = { dateFrom: '2027-06-12', dateTo: '2027-06-12' };

async function renderResults({
  criteria = {},
  destination,
  assumedFields,
  services,
  ...handlers
} = {}) {
  mockSearchApi(handlers);
  const user = await renderApp({
    services,
    routes: [
      { name: 'Results', params: { search: createSearch(criteria, destination, assumedFields) } },
    ],
  });
  await advanceTime(100);
  return user;
}

async function scrollToCard(cardIndex) {
  const nativeEvent = {
    contentOffset: { x: 0, y: cardIndex * CARD_HEIGHT },
    contentSize: { width: 390, height: 100_000 },
    layoutMeasurement: { width: 390, height: 844 },
  };
  fireEvent.scroll(screen.getByTestId('offer-list'), { nativeEvent });
  await advanceTime(200);
}

/** Answers a search for 13 June slowly, and names each offer after its date. */
async function getOffersByDate(query) {
  if (query.get('dateFrom') === '2027-06-13') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }
  return createOffers(1, query.get('dateFrom'));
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

describe('nearby dates', () => {
  test('a date narrows the search, and a second tap restores the window', async () => {
    await renderResults({ criteria: { dateFrom: '2027-06-09', dateTo: '2027-06-15' } });

    await pressControl('checkbox', /^martedì 15 giugno, da 779,00.*prezzo più basso/);
    expect(screen.getByText('15 giugno · 2 adulti')).toBeOnTheScreen();

    await pressControl('checkbox', /^martedì 15 giugno/);
    expect(screen.getByText('9 – 15 giugno · 2 adulti')).toBeOnTheScreen();
  });

  test('a second tap restores dates that were widened after the search', async () => {
    await renderResults({
      criteria: { dateFrom: '2027-06-20', dateTo: '2027-06-20' },
      getOffers: (query) => createOffers(query.get('dateFrom') === '2027-06-20' ? 0 : 1),
    });
    await pressButton('Allarga a ±7 giorni');

    await pressControl('checkbox', /^martedì 15 giugno/);
    await pressControl('checkbox', /^martedì 15 giugno/);

    expect(screen.getByText('13 – 27 giugno · 2 adulti')).toBeOnTheScreen();
  });

  test('the previous offers stay visible while new ones load', async () => {
    await renderResults({ criteria: EXACT_DATE, getOffers: getOffersByDate });

    await pressControl('checkbox', /^domenica 13 giugno/);
    expect(screen.getByText('2027-06-12 1')).toBeOnTheScreen();

    await advanceTime(SLOW_RESPONSE_MS);
    expect(await screen.findByText('2027-06-13 1')).toBeOnTheScreen();
  });

  test('offline, the count of the previous search is hidden', async () => {
    const services = createTestServices();
    await renderResults({ criteria: EXACT_DATE, services });
    await services.connectivity.setIsOnline(false);

    await pressControl('checkbox', /^domenica 13 giugno/);

    expect(screen.queryByText('3 strutture')).not.toBeOnTheScreen();
  });

  test('a superseded search is cancelled and never replaces the newer one', async () => {
    await renderResults({ criteria: EXACT_DATE, getOffers: getOffersByDate });

    await pressControl('checkbox', /^domenica 13 giugno/);
    await pressControl('checkbox', /^martedì 15 giugno/);
    await advanceTime(SLOW_RESPONSE_MS);

    expect(listOfferRequests().map(({ signal }) => signal.aborted)).toEqual([false, true, false]);
    expect(screen.getByText('2027-06-15 1')).toBeOnTheScreen();
  });
});

describe('filters and sorting', () => {
  test('the sheet counts its draft before it is applied', async () => {
    await renderResults({ getOffers: (query) => createOffers(query.has('boards') ? 1 : 3) });

    await pressButton('Filtri');
    await pressControl('checkbox', 'Mezza pensione');

    expect(await screen.findByRole('button', { name: 'Mostra 1 struttura' })).toBeOnTheScreen();
    expect(screen.getByText('3 strutture')).toBeOnTheScreen();
  });

  test('every field of the sheet reaches the search', async () => {
    const user = await renderResults();

    await pressButton('Filtri');
    await user.paste(screen.getByLabelText('Prezzo minimo'), '900 €');
    await user.paste(screen.getByLabelText('Prezzo massimo'), '1.200');
    for (const name of [
      'All inclusive',
      '8,5+',
      '4 stelle',
      'Spa',
      'Last minute',
      /^Gestione italiana/,
    ]) {
      await pressControl('checkbox', name);
    }
    await pressButton(/^Mostra/);

    expect(Object.fromEntries(getLastOfferQuery())).toMatchObject({
      minPricePerPersonCents: '90000',
      maxPricePerPersonCents: '120000',
      boards: 'AI',
      minRating: '8.5',
      minStars: '4',
      amenities: 'spa',
      tags: 'lastminute',
      italianResort: 'true',
      offset: '0',
    });
  });

  test('the slider changes one bound and keeps the typed one', async () => {
    await renderResults({ criteria: { maxPricePerPersonCents: 512_300 } });
    await pressButton(/^Filtri/);

    const minThumb = screen.getByLabelText('min', { includeHiddenElements: true });
    fireEvent(minThumb, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(await screen.findByLabelText('Prezzo minimo')).toHaveDisplayValue('50');
    expect(screen.getByLabelText('Prezzo massimo')).toHaveDisplayValue('5.123');
  });

  test('the sheet does not scroll while the slider is held', async () => {
    await renderResults();
    await pressButton(/^Filtri/);

    act(() => screen.UNSAFE_getByType(RangeSlider.type).props.onSlidingStart());

    expect(screen.UNSAFE_queryAllByProps({ scrollEnabled: false })).not.toHaveLength(0);
  });

  test('a maximum below the minimum is explained and keeps the typed text', async () => {
    const user = await renderResults({ criteria: { minPricePerPersonCents: 90_000 } });

    await pressButton(/^Filtri/);
    await user.paste(screen.getByLabelText('Prezzo massimo'), '500');
    await pressButton('Controlla il prezzo');

    expect(screen.getByText('Non può essere più basso del minimo.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Prezzo massimo')).toHaveDisplayValue('500');
  });

  test.each([
    ['Last minute', { tags: ['lastminute'] }],
    ['Al mare', { isSeaside: true }],
    ['1 meta esclusa', { excludedDestinationIds: ['egypt'] }],
  ])('the chip "%s" removes its filter', async (label, criteria) => {
    await renderResults({ criteria });

    await pressButton(`Rimuovi il filtro: ${label}`);

    expect(getLastOfferQuery().toString()).toBe('limit=20&offset=0');
  });

  test('the chosen sort order is requested', async () => {
    await renderResults();

    await pressButton('Ordina per: Prezzo');
    await pressControl('radio', /^Voto/);

    expect(getLastOfferQuery().get('sort')).toBe('rating');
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
