import { screen, within } from '@testing-library/react-native';

import { useSearchStore } from '../../store/search';
import {
  createDestination,
  createOffers,
  createPriceCalendar,
  getLastOfferQuery,
  mockSearchApi,
  storeSearch,
} from '../../testing/fixtures/search';
import { pressButton, pressControl } from '../../testing/pressControl';
import { advanceTime, navigationRef, renderApp, stopApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

const EMPTY_DAY = { dateFrom: '2027-06-10', dateTo: '2027-06-10' };

function renderSearch({ criteria, services, ...handlers } = {}) {
  mockSearchApi(handlers);
  return renderApp({
    routes: [{ name: 'Search' }],
    services,
    prepareState: () => criteria && storeSearch(criteria),
  });
}

function getSearchedDates() {
  const query = getLastOfferQuery();
  return [query.get('dateFrom'), query.get('dateTo')];
}

function createCalendarHandler(parameterName, emptyReason) {
  return (query) => createPriceCalendar(query.has(parameterName) ? { items: [], emptyReason } : {});
}

describe('destination', () => {
  test('a typed name suggests matches, and the chosen one is searched', async () => {
    const user = await renderSearch({
      getDestinations: (query) => (query.get('query') === 'mar' ? [createDestination()] : []),
    });

    await pressButton(/^Destinazione/);
    await user.type(screen.getByLabelText('Paese, località o resort'), ' mar');
    await pressButton(/^Marsa Alam/);

    expect(screen.getByText('Marsa Alam, Egitto')).toBeOnTheScreen();
    expect(getLastOfferQuery().get('destinationId')).toBe('marsa-alam');
  });

  test('a query that is still loading is not reported as unmatched', async () => {
    const user = await renderSearch({
      getDestinations: (query) => (query.get('query') === 'creta' ? new Promise(() => {}) : []),
    });
    await pressButton(/^Destinazione/);
    await user.paste(screen.getByLabelText('Paese, località o resort'), 'zzz');
    await screen.findByText('Nessuna meta per “zzz”');

    await user.paste(screen.getByLabelText('Paese, località o resort'), 'creta');

    expect(screen.queryByText('Nessuna meta per “creta”')).not.toBeOnTheScreen();
  });

  test('a region replaces the previous destination id', async () => {
    const region = createDestination({ destinationId: null, level: 'region', name: 'Mar Rosso' });
    await renderSearch({ criteria: { destinationId: 'crete' }, getDestinations: () => [region] });

    await pressButton(/^Destinazione/);
    await pressButton(/^Mar Rosso/);

    expect(getLastOfferQuery().toString()).toBe('region=red_sea_egypt&limit=1');
  });

  test('a searched destination is listed as recent after a restart', async () => {
    await renderSearch();
    await pressButton(/^Destinazione/);
    await pressButton(/^Marsa Alam/);
    await pressButton(/^Cerca · /);
    await stopApp();

    await renderSearch({ getDestinations: () => [] });
    await pressButton(/^Destinazione/);

    expect(screen.getByText('Cercate di recente')).toBeOnTheScreen();
    expect(screen.getByText('Marsa Alam')).toBeOnTheScreen();
  });
});

describe('airports', () => {
  test('several airports are searched together', async () => {
    await renderSearch();

    await pressButton(/^Partenza da/);
    await pressControl('checkbox', /Malpensa/);
    await pressControl('checkbox', /Bergamo/);
    await pressButton('Conferma');

    expect(screen.getByText('Malpensa, Bergamo')).toBeOnTheScreen();
    expect(getLastOfferQuery().getAll('airports')).toEqual(['MXP', 'BGY']);
  });

  test('an airport without flights to the destination says so', async () => {
    await renderSearch({ criteria: { destinationId: 'marsa-alam' } });

    await pressButton(/^Partenza da/);

    expect(screen.getByText('BRI · Nessun volo per questa meta')).toBeOnTheScreen();
  });

  test('closing the sheet discards its draft', async () => {
    await renderSearch();
    await pressButton(/^Partenza da/);
    await pressControl('checkbox', /Malpensa/);

    await pressButton('Chiudi');
    await pressButton(/^Partenza da/);

    expect(screen.getByRole('checkbox', { name: /Malpensa/ })).not.toBeChecked();
  });
});

describe('party', () => {
  test('a child without an age keeps the sheet open with a message', async () => {
    await renderSearch();

    await pressButton(/^Viaggiatori/);
    await pressButton('Aumenta: Bambini');
    await pressButton('Conferma');

    expect(screen.getByText(/Indica l’età di ogni bambino/)).toBeOnTheScreen();
  });

  test('a child is searched with the chosen age', async () => {
    await renderSearch();

    await pressButton(/^Viaggiatori/);
    await pressButton('Aumenta: Bambini');
    await pressControl('radio', 'Meno di 1 anno');
    await pressButton('Conferma');

    expect(getLastOfferQuery().getAll('childAges')).toEqual(['0']);
  });

  test('more infants than adults are refused', async () => {
    await renderSearch({ criteria: { adultCount: 2, childAges: [0, 1] } });

    await pressButton(/^Viaggiatori/);
    await pressButton('Diminuisci: Adulti');
    await pressButton('Conferma');

    expect(screen.getByText(/sotto i 2 anni/)).toBeOnTheScreen();
    expect(getLastOfferQuery().get('adultCount')).toBe('2');
  });

  test('a party of nine cannot grow', async () => {
    await renderSearch({ criteria: { adultCount: 8, childAges: [5] } });

    await pressButton(/^Viaggiatori/);

    expect(screen.getAllByRole('button', { name: /^Aumenta/, disabled: true })).toHaveLength(2);
  });
});

describe('dates', () => {
  test.each([
    ['Data esatta', ['2027-06-12', '2027-06-12']],
    ['±3 giorni', ['2027-06-09', '2027-06-15']],
    ['±7 giorni', ['2027-06-05', '2027-06-19']],
  ])('"%s" around 12 June searches %j', async (flexibility, expectedDates) => {
    await renderSearch();

    await pressButton(/^Data di partenza/);
    await pressControl('radio', flexibility);
    await pressControl('radio', /^sabato 12 giugno/);
    await pressButton(/^Conferma/);

    expect(getSearchedDates()).toEqual(expectedDates);
  });

  test('"whole month" searches the month reached through its price', async () => {
    await renderSearch();

    await pressButton(/^Data di partenza/);
    await pressButton(/^agosto 2027, da 1.200,00/);
    await pressButton('Tutto il mese');
    await pressButton('Conferma agosto 2027');

    expect(getSearchedDates()).toEqual(['2027-08-01', '2027-08-31']);
  });

  test.each([
    ['2027-05-20', [null, null]],
    ['2027-05-21', ['2027-05-15', '2027-05-21']],
  ])('on 20 May, stored dates that end on %s become %j', async (dateTo, expectedDates) => {
    await renderSearch({ criteria: { dateFrom: '2027-05-15', dateTo } });
    await advanceTime(100);

    const { criteria } = useSearchStore.getState();
    expect([criteria.dateFrom, criteria.dateTo]).toEqual(expectedDates);
  });

  test('chosen dates can be made open again', async () => {
    await renderSearch({ criteria: EMPTY_DAY });

    await pressButton(/^Data di partenza/);
    await pressButton('Non ho ancora una data');

    expect(getSearchedDates()).toEqual([null, null]);
  });

  test('an arbitrary window passes through the calendar unchanged', async () => {
    await renderSearch({ criteria: { dateFrom: '2027-06-18', dateTo: '2027-07-04' } });

    await pressButton(/^Data di partenza/);
    await pressButton('Conferma 18 giu – 4 lug');

    expect(getSearchedDates()).toEqual(['2027-06-18', '2027-07-04']);
  });
});

describe('a search without departures', () => {
  test('a nearest date replaces the empty day in one tap', async () => {
    await renderSearch({ criteria: EMPTY_DAY });
    expect(await screen.findByText('Nessuna partenza il 10 giugno')).toBeOnTheScreen();

    await pressButton(/^sabato 12 giugno, da 800,00/);

    expect(screen.queryByText(/^Nessuna partenza/)).not.toBeOnTheScreen();
    expect(getSearchedDates()).toEqual(['2027-06-12', '2027-06-12']);
  });

  test('the button searches the narrowest window that has departures', async () => {
    await renderSearch({ criteria: EMPTY_DAY });

    await pressButton('Cerca con ±3 giorni · 3 strutture');

    expect(screen.getByText('7 – 13 giugno · 2 adulti')).toBeOnTheScreen();
  });

  test.each([
    ['airports', { airports: ['BRI'] }, 'Includi tutti gli aeroporti'],
    ['nights', { nights: [10] }, 'Includi tutte le durate'],
    ['filters', { minStars: 5 }, 'Rimuovi i filtri'],
  ])('the cause "%s" is removed in one tap', async (reason, criteria, actionLabel) => {
    const [parameterName] = Object.keys(criteria);
    await renderSearch({ criteria, getCalendar: createCalendarHandler(parameterName, reason) });

    await pressButton(actionLabel);

    expect(await screen.findByRole('button', { name: 'Cerca · 3 strutture' })).toBeEnabled();
    expect(getLastOfferQuery().has(parameterName)).toBe(false);
  });

  test('a party that fits no room is told to split, and cannot search', async () => {
    await renderSearch({
      criteria: { adultCount: 8 },
      getCalendar: createCalendarHandler('adultCount', 'party'),
      getOffers: () => [],
    });

    expect(await screen.findByText(/due prenotazioni/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Nessuna struttura' })).toBeDisabled();
  });
});

test('a night count that the new destination lacks loses its chip and is named', async () => {
  await renderSearch({ criteria: { nights: [7, 10] } });

  await pressButton(/^Destinazione/);
  await pressButton(/^Marsa Alam/);

  expect(await screen.findByText('Questa meta non ha soggiorni di 10 notti.')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Durata')).getAllByRole('checkbox')).toHaveLength(2);
});

test('the count on the button follows the criteria', async () => {
  await renderSearch({ getOffers: (query) => createOffers(query.has('nights') ? 1 : 12) });
  expect(await screen.findByText('Cerca · 12 strutture')).toBeOnTheScreen();

  await pressControl('checkbox', '14 notti');

  expect(await screen.findByText('Cerca · 1 struttura')).toBeOnTheScreen();
});

test('searching is disabled offline', async () => {
  await renderSearch({ services: createTestServices({ isOnline: false }) });

  expect(screen.getByRole('button', { name: 'Cerca' })).toBeDisabled();
});

test('editing and searching again does not grow the stack', async () => {
  await renderSearch();

  await pressButton(/^Cerca · /);
  await pressButton('Modifica la ricerca');
  await pressButton(/^Cerca · /);

  const routeNames = navigationRef.getRootState().routes.map(({ name }) => name);
  expect(routeNames).toEqual(['Search', 'Results']);
});
