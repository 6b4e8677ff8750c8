import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../testing/pressControl';
import { mockApi, navigationRef, renderApp } from '../../testing/renderApp';

function renderExperience() {
  mockApi.onGet('/experiences/boat').reply(200, {
    countryCode: 'EG',
    countryName: 'Egitto',
    description: 'Testo',
    picture: null,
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
  await renderExperience();

  await pressControl('radio', /12 giugno, 55,00/);
  await pressButton('Richiedi informazioni');

  expect(navigationRef.getCurrentRoute().params.initialText).toBe(
    'Vorrei informazioni sull’esperienza «Gita in barca» (Egitto) per il 12 giugno 2027.',
  );
});
