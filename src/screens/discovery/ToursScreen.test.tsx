import { screen } from '@testing-library/react-native';

import { pressControl } from '../../testing/pressControl';
import { mockApi, renderApp } from '../../testing/renderApp';

const GREECE = { countryCode: 'GR', name: 'Grecia' };
const MALTA = { countryCode: 'MT', name: 'Malta' };

function createTour({ countryCode, name }) {
  return {
    id: countryCode,
    name: `Gran tour: ${name}`,
    countryCode,
    countryName: name,
    description: 'Testo',
    picture: null,
    priceFromCents: 119_000,
    dayCount: 5,
  };
}

/** Opens the tours of Greece and Malta. Each of `countries` has one tour. */
function renderTours(countries) {
  mockApi.onGet(/^\/tours\?/).reply(({ url }) => {
    const items = countries
      .filter(({ countryCode }) => url.match(`countryCode=${countryCode}|region=mediterranean`))
      .map(createTour);
    return [200, { totalCount: items.length, countries, items }];
  });
  return renderApp({
    routes: [{ name: 'Tours', params: { region: 'mediterranean', countryCodes: ['GR', 'MT'] } }],
  });
}

test('a card shows the starting price', async () => {
  await renderTours([GREECE]);

  expect(await screen.findByRole('button', { name: /Gran tour/ })).toHaveTextContent(/1\.190,00/);
});

test('a country chip lists the tours of its country', async () => {
  await renderTours([GREECE, MALTA]);

  await pressControl('radio', 'Malta');

  expect(await screen.findByText(/Gran tour/)).toHaveTextContent('Gran tour: Malta');
});

test('a region opens on the tours of all its countries', async () => {
  await renderTours([GREECE, MALTA]);

  expect(await screen.findAllByText(/Gran tour/)).toHaveLength(2);
});

test('countries without tours show the empty state', async () => {
  await renderTours([]);

  expect(await screen.findByText('Ancora nessun tour qui')).toBeOnTheScreen();
});
