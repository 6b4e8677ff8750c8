import { screen } from '@testing-library/react-native';

import { pressControl } from '../../testing/pressControl';
import { mockApi, renderApp } from '../../testing/renderApp';

const EGYPT = { countryCode: 'EG', name: 'Egitto' };
const OMAN = { countryCode: 'OM', name: 'Oman' };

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

/** Opens the tours of Egypt and Oman. Each of `countries` has one tour. */
function renderTours(countries) {
  mockApi.onGet(/^\/tours\?/).reply(({ url }) => {
    const items = countries
      .filter(({ countryCode }) => url.includes(`countryCode=${countryCode}`))
      .map(createTour);
    return [200, { totalCount: items.length, countries, items }];
  });
  return renderApp({ routes: [{ name: 'Tours', params: { countryCodes: ['EG', 'OM'] } }] });
}

test('a card shows the starting price', async () => {
  await renderTours([EGYPT]);

  expect(await screen.findByRole('button', { name: /Gran tour/ })).toHaveTextContent(/1\.190,00/);
});

test('a country chip lists the tours of its country', async () => {
  await renderTours([EGYPT, OMAN]);

  await pressControl('radio', 'Oman');

  expect(await screen.findByText(/Gran tour/)).toHaveTextContent('Gran tour: Oman');
});

test('the list opens on the first country that has tours', async () => {
  await renderTours([OMAN]);

  expect(await screen.findByText('Gran tour: Oman')).toBeOnTheScreen();
});

test('countries without tours show the empty state', async () => {
  await renderTours([]);

  expect(await screen.findByText('Ancora nessun tour qui')).toBeOnTheScreen();
});
