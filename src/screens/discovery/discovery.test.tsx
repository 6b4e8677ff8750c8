import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Button } from 'react-native';

import { TILE_TIMEOUT_MS } from '../../hooks/discovery/useMapTiles';
import { createPropertySummary } from '../../testing/fixtures/offers';
import {
  createDestination,
  createOffers,
  getLastOfferQuery,
  mockSearchApi,
} from '../../testing/fixtures/search';
import { advanceTime, mockApi, navigationRef, renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

const LISTING_ITEM = {
  countryCode: 'EG',
  countryName: 'Egitto',
  description: 'Testo',
  picture: null,
};

function findButton(name) {
  return screen.findByRole('button', { name });
}

describe('Destination', () => {
  const { address } = createPropertySummary();

  function LoadingMap({ pins, onPinPress }) {
    return pins.map((pin) => (
      <Button key={pin.id} title={pin.label} onPress={() => onPinPress(pin.id)} />
    ));
  }

  function LoadedMap({ onTilesLoaded, ...props }) {
    useEffect(() => onTilesLoaded(), [onTilesLoaded]);
    return <LoadingMap {...props} />;
  }

  function renderDestination({
    MapView = LoadedMap,
    offers = createOffers(3),
    services = createTestServices(),
  } = {}) {
    mockSearchApi({ getOffers: () => offers });
    mockApi.onGet('/destinations/marsa-alam').reply(200, {
      ...createDestination(),
      introduction: 'Barriera corallina',
      countries: [{ id: 'egypt', code: 'EG', name: 'Egitto' }],
      children: [],
      areas: ['Abu Dabbab', 'Port Ghalib'],
    });
    return renderApp({
      routes: [
        { name: 'Search' },
        { name: 'Destination', params: { region: 'red_sea_egypt', destinationId: 'marsa-alam' } },
      ],
      services: { ...services, MapView },
    });
  }

  test('the area filter offers the areas of the destination', async () => {
    const user = await renderDestination();

    await user.press(await findButton('Filtri'));
    await user.press(screen.getByRole('checkbox', { name: 'Port Ghalib' }));
    await user.press(await findButton(/^Mostra/));

    expect(getLastOfferQuery().getAll('area')).toEqual(['Port Ghalib']);
  });

  test('a pin shows the card of its property', async () => {
    const user = await renderDestination();
    await user.press(await findButton('Vedi sulla mappa'));

    await user.press(await findButton(/Hotel 2 sulla mappa/i));

    expect(screen.getByTestId('offer-card')).toHaveTextContent(/Hotel 2/);
  });

  test('the map has pins beyond the first page', async () => {
    const user = await renderDestination({ offers: createOffers(25) });

    await user.press(await findButton('Vedi sulla mappa'));

    expect(await findButton(/Hotel 25 sulla mappa/i)).toBeOnTheScreen();
  });

  test('without a map, the addresses are listed', async () => {
    const user = await renderDestination({ MapView: null });

    await user.press(await findButton('Vedi sulla mappa'));

    expect(await screen.findAllByText(address)).toHaveLength(3);
  });

  test('the addresses replace a map whose tiles time out', async () => {
    const user = await renderDestination({ MapView: LoadingMap });
    await user.press(await findButton('Vedi sulla mappa'));

    await advanceTime(TILE_TIMEOUT_MS);

    expect(screen.getAllByText(address)).toHaveLength(3);
  });

  test('a map that timed out is tried again when the connection returns', async () => {
    const services = createTestServices();
    const user = await renderDestination({ MapView: LoadingMap, services });
    await user.press(await findButton('Vedi sulla mappa'));
    await services.connectivity.setIsOnline(false);
    await advanceTime(TILE_TIMEOUT_MS);

    await services.connectivity.setIsOnline(true);

    expect(await findButton(/Hotel 1 sulla mappa/i)).toBeOnTheScreen();
  });

  test('the tiles do not time out below another screen', async () => {
    const user = await renderDestination({ MapView: LoadingMap });
    await user.press(await findButton('Vedi sulla mappa'));
    await user.press(await screen.findByTestId('offer-card'));
    await advanceTime(TILE_TIMEOUT_MS);

    await user.press(await findButton('Indietro'));

    expect(await findButton(/Hotel 1 sulla mappa/i)).toBeOnTheScreen();
  });

  test('Back from the map returns to the list', async () => {
    const user = await renderDestination();
    await user.press(await findButton('Vedi sulla mappa'));

    await user.press(await findButton('Indietro'));

    expect(screen.getByText('Barriera corallina')).toBeOnTheScreen();
  });

  test('a map without offers leads to the search form', async () => {
    const user = await renderDestination({ offers: [] });
    await user.press(await findButton('Vedi sulla mappa'));

    await user.press(await findButton('Cerca un’altra vacanza'));

    expect(navigationRef.getCurrentRoute().name).toBe('Search');
  });

  test('a map whose tiles loaded stays after the timeout', async () => {
    const user = await renderDestination();
    await user.press(await findButton('Vedi sulla mappa'));

    await advanceTime(TILE_TIMEOUT_MS);

    expect(await findButton(/Hotel 1 sulla mappa/i)).toBeOnTheScreen();
  });
});

describe('Experience', () => {
  function renderExperience() {
    mockApi.onGet('/experiences/boat').reply(200, {
      ...LISTING_ITEM,
      id: 'boat',
      name: 'Gita in barca',
      durationMinutes: 480,
      priceFromCents: 4900,
      today: '2027-06-10',
      dates: [
        { date: '2027-06-10', adultPriceCents: 4900, available: true },
        { date: '2027-06-11', adultPriceCents: 4900, available: false },
        { date: '2027-06-12', adultPriceCents: 5500, available: true },
      ],
    });
    return renderApp({ routes: [{ name: 'Experience', params: { experienceId: 'boat' } }] });
  }

  test('an unavailable date is labelled and disabled', async () => {
    await renderExperience();

    expect(await screen.findByRole('radio', { name: /11 giugno, non disponibile/ })).toBeDisabled();
  });

  test('the request for information names the experience and the date', async () => {
    const user = await renderExperience();

    await user.press(await screen.findByRole('radio', { name: /12 giugno, 55,00/ }));
    await user.press(await findButton('Richiedi informazioni'));

    expect(navigationRef.getCurrentRoute().params.initialText).toBe(
      'Vorrei informazioni sull’esperienza «Gita in barca» (Egitto) per il 12 giugno 2027.',
    );
  });
});

describe('Tours', () => {
  const countries = [
    { countryCode: 'EG', name: 'Egitto' },
    { countryCode: 'OM', name: 'Oman' },
  ];
  const tour = {
    ...LISTING_ITEM,
    id: 'nile',
    name: 'Il Nilo',
    priceFromCents: 119_000,
    dayCount: 5,
  };

  function renderTours() {
    mockApi
      .onGet(/^\/tours\?countryCode=EG/)
      .reply(200, { totalCount: 1, countries, items: [tour] });
    mockApi.onGet(/^\/tours\?countryCode=OM/).reply(200, { totalCount: 0, countries, items: [] });
    return renderApp({ routes: [{ name: 'Tours', params: { countryCodes: ['EG', 'OM'] } }] });
  }

  test('a card shows the starting price', async () => {
    await renderTours();

    expect(await findButton(/Il Nilo/)).toHaveTextContent(/1\.190,00/);
  });

  test('a country without tours shows the empty state', async () => {
    const user = await renderTours();

    await user.press(await screen.findByRole('radio', { name: 'Oman' }));

    expect(await screen.findByText('Ancora nessun tour qui')).toBeOnTheScreen();
  });
});

test.each([
  ['Destination', { region: 'atlantis' }, 422, 'validation_failed'],
  ['Tour', { tourId: 'unknown' }, 404, 'not_found'],
  ['Experience', { experienceId: 'unknown' }, 404, 'not_found'],
])(
  'an invalid link to %s offers a search instead of a retry',
  async (name, params, status, code) => {
    mockApi.onGet().reply(status, { code, message: code });

    await renderApp({ routes: [{ name, params }] });

    expect(await findButton('Cerca un’altra vacanza')).toBeOnTheScreen();
  },
);
