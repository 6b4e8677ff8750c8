import { screen, within } from '@testing-library/react-native';

import { createDestination, createOffers, getLastOfferQuery } from '../../testing/fixtures/search';
import { pressButton, pressControl } from '../../testing/pressControl';
import { navigationRef, stopApp } from '../../testing/renderApp';
import { renderSearch } from '../../testing/searchScreen';
import { createTestServices } from '../../testing/services';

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
