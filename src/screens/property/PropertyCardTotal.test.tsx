import { screen } from '@testing-library/react-native';

import { createDeparture } from '../../testing/fixtures/departures';
import { createOffer } from '../../testing/fixtures/offers';
import { mockSearchApi } from '../../testing/fixtures/search';
import { pressButton } from '../../testing/pressControl';
import { getLiveTotal, mockDeparture, mockPropertyApi } from '../../testing/propertyScreen';
import { advanceTime, renderApp } from '../../testing/renderApp';
import { createSearch } from '../../utils/search/searches';

const getOffers = jest.fn();

beforeEach(() => {
  mockPropertyApi();
  mockSearchApi({ getOffers });
});

/** Opens the card of Results, and goes back. */
async function visitProperty() {
  await renderApp({ routes: [{ name: 'Results', params: { search: createSearch({}) } }] });
  await pressButton(/^Totale/);
  await advanceTime(100);
  await pressButton('Indietro');
}

test('a card whose total Property found outdated is reloaded', async () => {
  getOffers
    .mockReturnValue([createOffer()])
    .mockReturnValueOnce([createOffer({ totalCents: 150_000 })]);

  await visitProperty();

  expect(screen.getByTestId('offer-card')).toHaveTextContent(/Totale 1\.600,00/);
});

test('a card that Property found sold out leaves the results', async () => {
  getOffers.mockReturnValue([]).mockReturnValueOnce([createOffer()]);
  mockDeparture(1).reply(200, createDeparture({ unbookableReason: 'flight_sold_out' }));

  await visitProperty();

  expect(screen.queryByTestId('offer-card')).not.toBeOnTheScreen();
});

test('Property opens on the total of the card, not on that of an earlier visit', async () => {
  getOffers.mockReturnValue([createOffer({ totalCents: 170_000 })]);
  await visitProperty();
  mockDeparture(1).reply(() => new Promise(() => {}));

  await pressButton(/^Totale/);

  expect(getLiveTotal()).toHaveTextContent('1.700,00 €');
});
