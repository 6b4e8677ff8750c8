import { act, fireEvent, screen } from '@testing-library/react-native';

import { startSession } from '../../store/session';
import { setAppState } from '../../testing/appState';
import { PAYMENTS_PATH } from '../../testing/bookings';
import {
  getCurrentRouteName,
  GIULIA,
  listRouteNames,
  MARCO,
  mockCheckoutApi,
  openCheckout,
  SUBMIT_LABEL,
} from '../../testing/checkout';
import { createUnpaidBooking } from '../../testing/fixtures/bookings';
import { createDeparture } from '../../testing/fixtures/departures';
import { pressButton, pressControl } from '../../testing/pressControl';
import { flushResponses, mockApi, navigationRef, TEST_USER } from '../../testing/renderApp';
import { listPostRequests } from '../../testing/requests';
import { createTestServices } from '../../testing/services';

let catalogue: ReturnType<typeof mockCheckoutApi>;
beforeEach(() => {
  catalogue = mockCheckoutApi();
});

async function submitWithRefusal(code: string, details = {}) {
  mockApi.onPost('/bookings').reply(code === 'unauthorized' ? 401 : 409, { code, ...details });
  await pressButton(SUBMIT_LABEL);
}

async function completeSignIn(user = TEST_USER) {
  await act(() => startSession('new-token', user));
  act(() => navigationRef.goBack());
  await flushResponses();
}

test('reviews the itinerary, the travellers, the schedule and the amount due now', async () => {
  await openCheckout('CheckoutMethod');

  for (const text of ['07:10', 'Classic vista giardino', 'Marco D’Angelo', '13 maggio 2027']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByTestId('amount-due')).toHaveTextContent(/Acconto400,00/);
});

test('returns from the review to the step that is to be edited', async () => {
  await openCheckout('CheckoutMethod');

  await pressButton('Modifica gli extra');

  expect(listRouteNames()).toEqual(['CheckoutTravellers', 'CheckoutExtras']);
});

describe('submitting', () => {
  test('sends the total, schedule and terms that were accepted', async () => {
    await openCheckout('CheckoutMethod');

    await pressButton(SUBMIT_LABEL);

    expect(listPostRequests('/bookings')[0]?.body).toMatchObject({
      travellers: [GIULIA, MARCO],
      plan: 'deposit',
      expectedTotalCents: 160_000,
      expectedSchedule: [{ amountCents: 40_000 }, { amountCents: 120_000, dueDate: '2027-05-13' }],
      termsVersion: 1,
    });
  });

  test('pays the first amount by the selected method', async () => {
    await openCheckout('CheckoutMethod');
    await pressControl('radio', /Bonifico/);

    await pressButton(SUBMIT_LABEL);

    expect(listPostRequests(PAYMENTS_PATH)).toMatchObject([
      { body: { method: 'transfer', amountCents: 40_000 } },
    ]);
  });

  test('leaves Home and Confirmation on the stack even if the payment fails', async () => {
    mockApi.onPost(PAYMENTS_PATH).reply(503, { code: 'gateway_unavailable' });
    await openCheckout('CheckoutMethod');

    await pressButton(SUBMIT_LABEL);

    expect(listRouteNames()).toEqual(['Home', 'Confirmation']);
  });

  test('sends one request for a double tap', async () => {
    await openCheckout('CheckoutMethod');
    const button = screen.getByRole('button', { name: SUBMIT_LABEL });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushResponses();

    expect(listPostRequests('/bookings')).toHaveLength(1);
  });

  test.each(['Indietro', 'Modifica gli extra'])('ignores %s until the answer', async (label) => {
    mockApi.onPost('/bookings').reply(() => new Promise(() => {}));
    await openCheckout('CheckoutMethod');
    await pressButton(SUBMIT_LABEL);

    await pressButton(label);

    expect(getCurrentRouteName()).toBe('CheckoutMethod');
  });

  test('is disabled offline', async () => {
    const services = createTestServices();
    await openCheckout('CheckoutMethod', { services });

    await services.connectivity.setIsOnline(false);

    expect(screen.getByRole('button', { name: SUBMIT_LABEL })).toBeDisabled();
  });

  test('says that a retry is safe after a timeout', async () => {
    mockApi.onPost('/bookings').timeout();
    await openCheckout('CheckoutMethod');

    await pressButton(SUBMIT_LABEL);

    expect(
      screen.getByText(/non ha risposto in tempo.*Non creeremo una seconda prenotazione/),
    ).toBeOnTheScreen();
  });

  test('starts no payment for a booking that an earlier, different request made', async () => {
    mockApi.onPost('/bookings').timeout();
    await openCheckout('CheckoutMethod');
    await pressButton(SUBMIT_LABEL);
    const replies: [number, object][] = [
      [409, { code: 'idempotency_conflict' }],
      [201, createUnpaidBooking()],
    ];
    mockApi.onPost('/bookings').reply(() => replies.shift()!);

    await pressButton(SUBMIT_LABEL);

    expect(screen.getByText(/La richiesta precedente era già arrivata/)).toBeOnTheScreen();
    expect(listPostRequests(PAYMENTS_PATH)).toEqual([]);
  });
});

test('a price change stays on screen through a return to the foreground', async () => {
  catalogue.adultCents = 85_000;
  await openCheckout('CheckoutMethod');
  mockApi.onPost('/quotes').networkError();

  await setAppState('background');
  await setAppState('active');
  await flushResponses();

  expect(screen.getByText('Il prezzo è aumentato')).toBeOnTheScreen();
});

describe('a refusal', () => {
  test('for a changed price needs confirmation and a new acceptance', async () => {
    await openCheckout('CheckoutMethod');
    catalogue.adultCents = 85_000;
    await submitWithRefusal('price_changed', { oldTotalCents: 160_000, newTotalCents: 170_000 });

    await pressButton('Accetta il nuovo totale');

    expect(screen.getByTestId('live-total')).toHaveTextContent('1.700,00 €');
    expect(screen.getByRole('checkbox', { name: /accetto/ })).not.toBeChecked();
  });

  test('for a changed price shows its own totals when the new quote fails', async () => {
    await openCheckout('CheckoutMethod');
    mockApi.onPost('/quotes').networkError();

    await submitWithRefusal('price_changed', { oldTotalCents: 160_000, newTotalCents: 165_000 });

    expect(screen.getByTestId('new-value')).toHaveTextContent(/1\.650,00/);
  });

  test('for a changed schedule shows the old and the new dates', async () => {
    await openCheckout('CheckoutMethod', { plan: 'full' });
    const schedule = [{ amountCents: 160_000, dueDate: '2027-01-09' }];
    catalogue.quoteOverrides = { plans: [{ plan: 'full', schedule }] };

    await submitWithRefusal('plan_changed');

    expect(screen.getByTestId('old-value')).toHaveTextContent(/8 gen 2027/);
    expect(screen.getByTestId('new-value')).toHaveTextContent(/9 gen 2027/);
  });

  test('for a plan that is no longer offered needs a new selection', async () => {
    await openCheckout('CheckoutMethod');
    const schedule = [{ amountCents: 160_000, dueDate: '2027-05-14' }];
    catalogue.quoteOverrides = { plans: [{ plan: 'full', schedule }] };
    await submitWithRefusal('plan_changed');
    await pressButton('Rivedi piano e condizioni');

    await pressButton('Continua');

    expect(screen.getByText(/Scegli un piano di pagamento/)).toBeOnTheScreen();
  });

  test('for changed terms shows the new version', async () => {
    await openCheckout('CheckoutMethod');
    catalogue.quoteOverrides = { termsVersion: 2 };

    await submitWithRefusal('terms_changed');

    expect(screen.getByTestId('new-value')).toHaveTextContent(/Versione 2/);
  });

  test('for changed terms needs a new acceptance', async () => {
    await openCheckout('CheckoutMethod');
    catalogue.quoteOverrides = { termsVersion: 2 };
    await submitWithRefusal('terms_changed');

    await pressButton('Rivedi piano e condizioni');

    expect(screen.getByRole('checkbox', { name: /accetto/ })).not.toBeChecked();
  });

  test('for a sold-out hotel shows the reason', async () => {
    await openCheckout('CheckoutMethod');
    const departure = { ...createDeparture(), unbookableReason: 'hotel_sold_out' };
    mockApi.onGet(/^\/departures\/1(\?|$)/).reply(200, departure);
    mockApi.onPost('/quotes').reply(409, { code: 'hotel_sold_out' });

    await submitWithRefusal('hotel_sold_out');

    expect(screen.getByText('Hotel al completo')).toBeOnTheScreen();
  });

  test('for one sold-out room does not report a full hotel', async () => {
    await openCheckout('CheckoutMethod');
    mockApi.onPost('/quotes').reply(409, { code: 'hotel_sold_out' });

    await submitWithRefusal('hotel_sold_out');

    expect(await screen.findByText('Soluzione non più disponibile')).toBeOnTheScreen();
  });

  test('for too many unpaid bookings leads to the bookings', async () => {
    await openCheckout('CheckoutMethod');
    await submitWithRefusal('unpaid_booking_limit_reached');

    await pressButton('Vai alle tue prenotazioni');

    expect(getCurrentRouteName()).toBe('PersonalArea');
  });

  test('for an expired token asks for sign-in', async () => {
    await openCheckout('CheckoutMethod');

    await submitWithRefusal('unauthorized');

    expect(getCurrentRouteName()).toBe('SignIn');
  });

  test('for an expired token keeps the draft through sign-in', async () => {
    await openCheckout('CheckoutMethod');
    await submitWithRefusal('unauthorized');

    await completeSignIn();

    expect(screen.getByText('Marco D’Angelo')).toBeOnTheScreen();
  });

  test('for an expired token hides the draft from another account', async () => {
    await openCheckout('CheckoutMethod');
    await submitWithRefusal('unauthorized');

    await completeSignIn({ ...TEST_USER, id: 'user-2' });

    expect(screen.getByText('Nessuna prenotazione in corso')).toBeOnTheScreen();
  });
});
