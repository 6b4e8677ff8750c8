import { act, screen, userEvent } from '@testing-library/react-native';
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
import { pressButton, pressControl } from '../../testing/pressControl';
import { advanceTime, mockApi, navigationRef, renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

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
  await renderDestination();

  await pressButton('Filtri');
  await pressControl('checkbox', 'Port Ghalib');
  await pressButton(/^Mostra/);

  expect(getLastOfferQuery().getAll('area')).toEqual(['Port Ghalib']);
});

test('a pin shows the card of its property', async () => {
  await renderDestination();
  await pressButton('Vedi sulla mappa');

  await pressButton(/Hotel 2 sulla mappa/i);

  expect(screen.getByTestId('offer-card')).toHaveTextContent(/Hotel 2/);
});

test('the map has pins beyond the first page', async () => {
  await renderDestination({ offers: createOffers(25) });

  await pressButton('Vedi sulla mappa');

  expect(await screen.findByRole('button', { name: /Hotel 25 sulla mappa/i })).toBeOnTheScreen();
});

test('without a map, the addresses are listed', async () => {
  await renderDestination({ MapView: null });

  await pressButton('Vedi sulla mappa');

  expect(await screen.findAllByText(address)).toHaveLength(3);
});

test('the addresses replace a map whose tiles time out', async () => {
  await renderDestination({ MapView: LoadingMap });
  await pressButton('Vedi sulla mappa');

  await advanceTime(TILE_TIMEOUT_MS);

  expect(screen.getAllByText(address)).toHaveLength(3);
});

test('a map that timed out is tried again when the connection returns', async () => {
  const services = createTestServices();
  await renderDestination({ MapView: LoadingMap, services });
  await pressButton('Vedi sulla mappa');
  await services.connectivity.setIsOnline(false);
  await advanceTime(TILE_TIMEOUT_MS);

  await services.connectivity.setIsOnline(true);

  expect(await screen.findByRole('button', { name: /Hotel 1 sulla mappa/i })).toBeOnTheScreen();
});

test('the tiles do not time out below another screen', async () => {
  await renderDestination({ MapView: LoadingMap });
  await pressButton('Vedi sulla mappa');
  await userEvent.press(screen.getByTestId('offer-card'));
  await advanceTime(TILE_TIMEOUT_MS);

  await pressButton('Indietro');

  expect(await screen.findByRole('button', { name: /Hotel 1 sulla mappa/i })).toBeOnTheScreen();
});

test('Back from the map returns to the list', async () => {
  await renderDestination();
  await pressButton('Vedi sulla mappa');

  await pressButton('Indietro');

  expect(screen.getByText('Barriera corallina')).toBeOnTheScreen();
});

test('navigating to an earlier screen leaves the map', async () => {
  await renderDestination();
  await pressButton('Vedi sulla mappa');

  await act(async () => navigationRef.navigate('Search', undefined, { pop: true }));

  expect(navigationRef.getCurrentRoute().name).toBe('Search');
});

test('a destination without offers leads to the search form', async () => {
  await renderDestination({ offers: [] });

  await pressButton('Cerca un’altra vacanza');

  expect(navigationRef.getCurrentRoute().name).toBe('Search');
});

test('a destination without offers has no map button', async () => {
  await renderDestination({ offers: [] });

  await screen.findByText('Nessuna partenza in vendita');

  expect(screen.queryByText('Vedi sulla mappa')).not.toBeOnTheScreen();
});

test('a map whose tiles loaded stays after the timeout', async () => {
  await renderDestination();
  await pressButton('Vedi sulla mappa');

  await advanceTime(TILE_TIMEOUT_MS);

  expect(await screen.findByRole('button', { name: /Hotel 1 sulla mappa/i })).toBeOnTheScreen();
});
