import { screen } from '@testing-library/react-native';

import { mockCheckoutApi, openCheckout } from '../../testing/checkout';
import { pressButton, pressControl } from '../../testing/pressControl';
import { mockApi } from '../../testing/renderApp';

test('adds an extra to the total without a request', async () => {
  mockCheckoutApi();
  await openCheckout('CheckoutExtras');
  mockApi.resetHistory();

  await pressControl('checkbox', /Assicurazione/);

  expect(screen.getByTestId('live-total')).toHaveTextContent('1.680,00 €');
  expect([...mockApi.history.get, ...mockApi.history.post]).toEqual([]);
});

test('does not report a chosen extra as a price change', async () => {
  mockCheckoutApi();
  await openCheckout('CheckoutExtras');
  await pressControl('checkbox', /Assicurazione/);

  await pressButton('Continua');

  expect(screen.getByRole('radio', { name: /Tutto subito/ })).toHaveTextContent(/1\.680,00/);
  expect(screen.queryByText(/Il prezzo è/)).not.toBeOnTheScreen();
});

test('reports a rate that changed while the extras were chosen', async () => {
  const catalogue = mockCheckoutApi();
  await openCheckout('CheckoutExtras');
  catalogue.adultCents = 85_000;
  await pressControl('checkbox', /Assicurazione/);

  await pressButton('Continua');

  expect(screen.getByTestId('old-value')).toHaveTextContent(/1\.680,00/);
  expect(screen.getByTestId('new-value')).toHaveTextContent(/1\.780,00/);
});
