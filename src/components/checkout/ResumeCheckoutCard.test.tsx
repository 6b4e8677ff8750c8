import { act, screen } from '@testing-library/react-native';

import { invalidateBookings } from '../../hooks/bookings/useBookings';
import { mockBooking } from '../../testing/bookings';
import {
  GIULIA,
  listRouteNames,
  MARCO,
  mockCheckoutApi,
  openCheckout,
  SUBMIT_LABEL,
} from '../../testing/checkout';
import {
  createBooking,
  createCardPayment,
  createTransferPayment,
  createUnpaidBooking,
} from '../../testing/fixtures/bookings';
import { pressButton } from '../../testing/pressControl';
import {
  flushResponses,
  mockApi,
  navigationRef,
  renderApp,
  stopApp,
} from '../../testing/renderApp';

beforeEach(() => {
  mockCheckoutApi();
});

async function restartOnHome() {
  await stopApp();
  await renderApp({ routes: [{ name: 'Home' }], isSignedIn: true });
  await flushResponses();
}

describe('after a restart, Home', () => {
  test('resumes the draft on the step that it reached', async () => {
    await openCheckout('CheckoutPlan');
    await restartOnHome();

    await pressButton(/Completa la prenotazione/);

    expect(listRouteNames()).toEqual([
      'Home',
      'CheckoutTravellers',
      'CheckoutExtras',
      'CheckoutPlan',
    ]);
  });

  test('does not offer a draft that was booked', async () => {
    await openCheckout('CheckoutMethod');
    await pressButton(SUBMIT_LABEL);

    await restartOnHome();

    expect(screen.queryByText('Completa la prenotazione')).not.toBeOnTheScreen();
  });

  test('leads to a card payment that was left open', async () => {
    mockBooking(createUnpaidBooking({ pendingPayment: createCardPayment() }));
    await openCheckout('CheckoutMethod');
    await pressButton(SUBMIT_LABEL);
    await restartOnHome();

    await pressButton(/Completa il pagamento/);

    expect(screen.getByText('Riprendi il pagamento')).toBeOnTheScreen();
  });

  test.each([
    ['is confirmed', createBooking()],
    ['awaits a transfer', createUnpaidBooking({ pendingPayment: createTransferPayment() })],
  ])('asks for no payment of a booking that %s', async (_name, booking) => {
    mockBooking(booking);
    await openCheckout('CheckoutMethod');
    await pressButton(SUBMIT_LABEL);

    await restartOnHome();

    expect(screen.queryByText('Completa il pagamento')).not.toBeOnTheScreen();
  });

  test('deletes the draft', async () => {
    await openCheckout('CheckoutPlan');
    await restartOnHome();

    await pressButton('Elimina la bozza di prenotazione');

    expect(screen.queryByText('Completa la prenotazione')).not.toBeOnTheScreen();
  });

  test('restores a deleted draft on undo', async () => {
    await openCheckout('CheckoutPlan');
    await restartOnHome();
    await pressButton('Elimina la bozza di prenotazione');

    await pressButton('Ripristina');

    expect(screen.getByText('Completa la prenotazione')).toBeOnTheScreen();
  });

  test('withdraws the undo when another checkout opens', async () => {
    await openCheckout('CheckoutPlan');
    await restartOnHome();
    await pressButton('Elimina la bozza di prenotazione');
    act(() => navigationRef.navigate('Property', { departureId: 1 }));
    await flushResponses();

    await pressButton('Prenota');

    expect(screen.queryByText('Ripristina')).not.toBeOnTheScreen();
  });
});

describe('once the booking of an unanswered request is paid', () => {
  beforeEach(async () => {
    await openCheckout('CheckoutMethod');
    const travellers = [GIULIA, MARCO].map((traveller) => ({
      ...traveller,
      documentNo: null,
      isChild: false,
    }));
    mockApi.onGet('/me/bookings').reply(200, { items: [createBooking({ travellers })] });
    mockApi.onPost('/bookings').timeout();
    await pressButton(SUBMIT_LABEL);
  });

  test('Home does not offer its draft', async () => {
    await restartOnHome();

    expect(screen.queryByText('Completa la prenotazione')).not.toBeOnTheScreen();
  });

  test('checkout no longer warns about the request', async () => {
    await act(invalidateBookings);
    await flushResponses();

    expect(screen.queryByText(/Non sappiamo se la richiesta/)).not.toBeOnTheScreen();
  });
});
