import { fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { TravellerFormField } from '../../components/travellers/TravellerFormField';
import {
  getCurrentRouteName,
  getTravellerField,
  GIULIA,
  MARCO,
  mockCheckoutApi,
  openCheckout,
  SOFIA,
  SUBMIT_LABEL,
} from '../../testing/checkout';
import { pressButton, pressControl } from '../../testing/pressControl';
import {
  flushResponses,
  mockApi,
  navigationRef,
  renderApp,
  stopApp,
} from '../../testing/renderApp';

jest.mock('../../components/travellers/TravellerFormField', () => {
  const actual = jest.requireActual('../../components/travellers/TravellerFormField');
  return { TravellerFormField: jest.fn(actual.TravellerFormField) };
});

const FAMILY = { adultCount: 2, childAges: [5] };

let catalogue: ReturnType<typeof mockCheckoutApi>;
beforeEach(() => {
  catalogue = mockCheckoutApi();
});

async function typeInField(slotTitle: string, label: string, text: string) {
  fireEvent.changeText(getTravellerField(slotTitle, label), text);
  await flushResponses();
}

function getFocusedFieldLabel() {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return (contexts.at(-1) as TextInput).props['aria-label'];
}

describe('the form', () => {
  test('is prefilled with saved travellers, by age', async () => {
    mockApi.onGet('/me/travellers').reply(200, { items: [SOFIA, GIULIA] });
    await openCheckout('CheckoutTravellers', { party: FAMILY });

    expect(getTravellerField('Adulto 1', 'Nome')).toHaveDisplayValue('Giulia');
    expect(getTravellerField('Adulto 2', 'Nome')).toHaveDisplayValue('');
    expect(getTravellerField('Bambino 1', 'Data di nascita')).toHaveDisplayValue('01/02/2022');
  });

  test('opens empty when the saved travellers cannot be loaded', async () => {
    mockApi.onGet('/me/travellers').networkError();
    await openCheckout('CheckoutTravellers');

    expect(getTravellerField('Adulto 1', 'Nome')).toHaveDisplayValue('');
  });

  test('takes another saved traveller', async () => {
    mockApi
      .onGet('/me/travellers')
      .reply(200, { items: [GIULIA, MARCO, { ...GIULIA, firstName: 'Anna' }] });
    await openCheckout('CheckoutTravellers');

    await pressButton(/salvato per Adulto 2/);
    await pressControl('radio', /Anna Rossi/);

    expect(getTravellerField('Adulto 2', 'Nome')).toHaveDisplayValue('Anna');
  });

  test('swaps two slots when the chosen traveller already fills one', async () => {
    mockApi.onGet('/me/travellers').reply(200, { items: [GIULIA, MARCO] });
    await openCheckout('CheckoutTravellers');

    await pressButton(/salvato per Adulto 1/);
    await pressControl('radio', /Marco/);

    expect(getTravellerField('Adulto 1', 'Nome')).toHaveDisplayValue('Marco');
    expect(getTravellerField('Adulto 2', 'Nome')).toHaveDisplayValue('Giulia');
  });

  test('clears a prefilled slot for someone else', async () => {
    mockApi.onGet('/me/travellers').reply(200, { items: [GIULIA] });
    await openCheckout('CheckoutTravellers');

    await pressButton(/salvato per Adulto 1/);
    await pressButton('Un’altra persona');

    expect(getTravellerField('Adulto 1', 'Cognome')).toHaveDisplayValue('');
  });

  test('shows each error beside its field', async () => {
    await openCheckout('CheckoutTravellers', { travellers: [{ ...GIULIA, lastName: '' }, MARCO] });
    await typeInField('Adulto 2', 'Data di nascita', '31021990');

    await pressButton('Continua');

    expect(within(screen.getByLabelText('Adulto 1')).getByRole('alert')).toHaveTextContent(
      'Inserisci il cognome.',
    );
    expect(within(screen.getByLabelText('Adulto 2')).getByRole('alert')).toHaveTextContent(
      /Data non valida/,
    );
  });

  test('focuses the first field with an error', async () => {
    const travellers = [
      { ...GIULIA, lastName: '' },
      { ...MARCO, firstName: '' },
    ];
    await openCheckout('CheckoutTravellers', { travellers });

    await pressButton('Continua');

    expect(getFocusedFieldLabel()).toBe('Cognome, Adulto 1');
  });

  test('shows and focuses a field that the server refused on submission', async () => {
    const fieldErrors = [{ field: 'contactPhone', message: 'must be a phone number' }];
    mockApi.onPost('/bookings').reply(422, { code: 'validation_failed', fieldErrors });
    await openCheckout('CheckoutMethod');

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(/Controlla il numero/);
    expect(getFocusedFieldLabel()).toBe('Telefono (facoltativo)');
  });

  test('pads a birth date when its field loses the focus', async () => {
    await openCheckout('CheckoutTravellers');
    await typeInField('Adulto 1', 'Data di nascita', '1/2/1990');

    fireEvent(getTravellerField('Adulto 1', 'Data di nascita'), 'blur');
    await flushResponses();

    expect(getTravellerField('Adulto 1', 'Data di nascita')).toHaveDisplayValue('01/02/1990');
  });

  test('moves to the next field on the return key', async () => {
    await openCheckout('CheckoutTravellers');

    fireEvent(getTravellerField('Adulto 1', 'Cognome'), 'submitEditing');
    await flushResponses();

    expect(getFocusedFieldLabel()).toBe('Data di nascita, Adulto 1');
  });

  test('re-renders only the field that is typed in', async () => {
    await openCheckout('CheckoutTravellers');
    jest.mocked(TravellerFormField).mockClear();

    await typeInField('Adulto 1', 'Nome', 'G');

    const renderedPaths = jest.mocked(TravellerFormField).mock.calls.map(([{ path }]) => path);
    expect(new Set(renderedPaths)).toEqual(new Set(['travellers.0.firstName']));
  });

  test('keeps half-typed text across a restart', async () => {
    await openCheckout('CheckoutTravellers');
    await typeInField('Adulto 2', 'Data di nascita', '0211');
    await stopApp();

    await renderApp({ routes: [{ name: 'CheckoutTravellers' }], isSignedIn: true });

    expect(getTravellerField('Adulto 2', 'Data di nascita')).toHaveDisplayValue('02/11');
  });
});

describe('the quote at the start', () => {
  test.each([
    { adultCents: 85_000, title: 'Il prezzo è aumentato', newTotal: /1\.700,00/ },
    { adultCents: 75_000, title: 'Il prezzo è sceso', newTotal: /1\.500,00/ },
  ])('shows the old and the new total: $title', async ({ adultCents, title, newTotal }) => {
    catalogue.adultCents = adultCents;
    await openCheckout('CheckoutTravellers');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByTestId('old-value')).toHaveTextContent(/1\.600,00/);
    expect(screen.getByTestId('new-value')).toHaveTextContent(newTotal);
  });

  test('asks again on Continue when the change was dismissed', async () => {
    catalogue.adultCents = 85_000;
    await openCheckout('CheckoutTravellers', { travellers: [GIULIA, MARCO] });
    await pressButton('Chiudi');

    await pressButton('Continua');

    expect(screen.getByText('Il prezzo è aumentato')).toBeOnTheScreen();
  });

  test('leads from a sold-out offer to its other dates', async () => {
    mockApi.onPost('/quotes').reply(409, { code: 'flight_sold_out' });
    await openCheckout('CheckoutTravellers');

    await pressButton('Vedi altre date');

    expect(navigationRef.getRootState()?.routes).toMatchObject([
      { name: 'Property', params: { departureId: 1, shouldOpenDates: true } },
    ]);
  });
});

describe('the quote after the birth dates', () => {
  const olderChildOptions = {
    party: FAMILY,
    travellers: [GIULIA, MARCO, { ...SOFIA, birthDate: '2015-06-19' }],
  };

  test('continues when the total is unchanged', async () => {
    await openCheckout('CheckoutTravellers', { party: FAMILY, travellers: [GIULIA, MARCO, SOFIA] });

    await pressButton('Continua');

    expect(getCurrentRouteName()).toBe('CheckoutExtras');
  });

  test('names the child whose age changes the total', async () => {
    await openCheckout('CheckoutTravellers', olderChildOptions);

    await pressButton('Continua');

    expect(screen.getByText(/Sofia avrà 12 anni.*calcolato per 5 anni/)).toBeOnTheScreen();
  });

  test('continues with the new total once it is confirmed', async () => {
    await openCheckout('CheckoutTravellers', olderChildOptions);
    await pressButton('Continua');

    await pressButton('Accetta il nuovo totale');

    expect(getCurrentRouteName()).toBe('CheckoutExtras');
    expect(screen.getByTestId('live-total')).toHaveTextContent('2.400,00 €');
  });

  test('explains birth dates that make an invalid party', async () => {
    await openCheckout('CheckoutTravellers', { travellers: [GIULIA, MARCO] });
    mockApi.onPost('/quotes').reply(422, { code: 'invalid_party' });

    await pressButton('Continua');

    expect(screen.getByText('Controlla le date di nascita')).toBeOnTheScreen();
    expect(screen.getByText(/con almeno un adulto/)).toBeOnTheScreen();
  });
});
