import { screen } from '@testing-library/react-native';

import {
  getCurrentRouteName,
  mockCheckoutApi,
  openCheckout,
  SUBMIT_LABEL,
} from '../../testing/checkout';
import { createTerms } from '../../testing/fixtures/quotes';
import { pressButton, pressControl } from '../../testing/pressControl';
import { mockApi } from '../../testing/renderApp';
import { listPostRequests } from '../../testing/requests';

const ACCEPTANCE_LABEL = /accetto le condizioni/;

let catalogue: ReturnType<typeof mockCheckoutApi>;
beforeEach(() => {
  catalogue = mockCheckoutApi();
});

test('shows the dated schedule of the selected plan', async () => {
  await openCheckout('CheckoutPlan');

  await pressControl('radio', /3 rate/);

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /533,34 €Oggi.*533,33 €11 marzo 2027.*533,33 €13 maggio 2027/,
  );
});

test('counts the days from the server’s date when a plan needs a later departure', async () => {
  catalogue.quoteOverrides = {
    today: '2027-05-23',
    unavailablePlans: [{ plan: 'deposit', reason: 'departure_too_soon', threshold: 30 }],
  };
  await openCheckout('CheckoutPlan');

  expect(
    screen.getByText('Acconto e saldo: servono almeno 30 giorni alla partenza, ne mancano 20.'),
  ).toBeOnTheScreen();
});

test('names the minimum when a plan needs a higher total', async () => {
  catalogue.quoteOverrides = {
    unavailablePlans: [{ plan: 'instalments', reason: 'total_too_low', threshold: 100_000 }],
  };
  await openCheckout('CheckoutPlan');

  expect(screen.getByText(/solo per un totale di almeno 1\.000,00/)).toBeOnTheScreen();
});

test('does not continue without acceptance', async () => {
  await openCheckout('CheckoutPlan');

  await pressButton('Continua');

  expect(screen.getByText('Per continuare, accetta le condizioni.')).toBeOnTheScreen();
  expect(getCurrentRouteName()).toBe('CheckoutPlan');
});

test('continues after acceptance', async () => {
  await openCheckout('CheckoutPlan');
  await pressControl('checkbox', ACCEPTANCE_LABEL);

  await pressButton('Continua');

  expect(getCurrentRouteName()).toBe('CheckoutMethod');
});

test('a double tap on Continue does not book', async () => {
  await openCheckout('CheckoutPlan');
  await pressControl('checkbox', ACCEPTANCE_LABEL);

  await pressButton('Continua');
  await pressButton(SUBMIT_LABEL);

  expect(listPostRequests('/bookings')).toEqual([]);
});

test('resets the acceptance when another plan is selected', async () => {
  await openCheckout('CheckoutPlan');
  await pressControl('checkbox', ACCEPTANCE_LABEL);

  await pressControl('radio', /Acconto e saldo/);

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('resets the acceptance when an extra changes the total', async () => {
  await openCheckout('CheckoutPlan');
  await pressControl('checkbox', ACCEPTANCE_LABEL);
  await pressButton('Indietro');

  await pressControl('checkbox', /Assicurazione/);
  await pressButton('Continua');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('offers no acceptance of conditions that failed to load', async () => {
  mockApi.onGet(/^\/terms/).networkError();
  await openCheckout('CheckoutPlan');

  expect(screen.getByRole('button', { name: 'Riprova' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

describe('the full terms', () => {
  beforeEach(async () => {
    await openCheckout('CheckoutPlan');
    await pressButton('Leggi tutte le condizioni');
  });

  test('are those of the quoted version and the destination’s country', () => {
    expect(mockApi.history.get.map(({ url }) => url)).toContain('/terms?version=1&countryCode=EG');
  });

  test('show every published section', () => {
    const { version, publishedAt, ...sections } = createTerms();

    for (const text of Object.values(sections)) {
      expect(screen.getByText(text!)).toBeOnTheScreen();
    }
  });
});
