import { fireEvent, screen } from '@testing-library/react-native';

import { getTravellerField, GIULIA, MARCO, mockCheckoutApi, SOFIA } from '../../testing/checkout';
import { pressButton, pressControl } from '../../testing/pressControl';
import { getLiveTotal, renderProperty } from '../../testing/propertyScreen';
import { mockApi } from '../../testing/renderApp';

beforeEach(() => {
  mockCheckoutApi();
  mockApi.onGet('/me/travellers').reply(200, { items: [GIULIA, MARCO, SOFIA] });
});

async function startCheckout(childAges: number[] = []) {
  await renderProperty(
    { departureId: 1, party: { adultCount: 2, childAges } },
    { isSignedIn: true },
  );
  await pressButton('Prenota');
}

async function returnFromExtras() {
  await pressButton('Indietro');
  await pressButton('Indietro');
}

describe('Back from checkout to Property', () => {
  test('keeps typed text', async () => {
    await startCheckout();
    fireEvent.changeText(getTravellerField('Adulto 1', 'Nome'), 'An');

    await pressButton('Indietro');
    await pressButton('Prenota');

    expect(getTravellerField('Adulto 1', 'Nome')).toHaveDisplayValue('An');
  });

  test('keeps an extra that was chosen in checkout', async () => {
    await startCheckout();
    await pressButton('Continua');
    await pressControl('checkbox', /Assicurazione/);

    await returnFromExtras();

    expect(screen.getByRole('checkbox', { name: /Assicurazione/ })).toBeChecked();
  });

  test('keeps the total that a birth date changed', async () => {
    await startCheckout([1]);
    await pressButton(/salvato per Bambino 1/);
    await pressControl('radio', /Sofia/);
    await pressButton('Continua');
    await pressButton('Accetta il nuovo totale');

    await returnFromExtras();

    expect(getLiveTotal()).toHaveTextContent('2.000,00 €');
  });
});

test('a sold-out checkout passes its extras to the page of the other dates', async () => {
  await startCheckout();
  await pressButton('Continua');
  await pressControl('checkbox', /Assicurazione/);
  mockApi.onPost('/quotes').reply(409, { code: 'flight_sold_out' });
  await pressButton('Continua');

  await pressButton('Vedi altre date');

  expect(screen.getByRole('checkbox', { name: /Assicurazione/ })).toBeChecked();
});
