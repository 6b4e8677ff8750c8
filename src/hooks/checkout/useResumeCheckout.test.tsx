import { act, screen } from '@testing-library/react-native';

import {
  GIULIA,
  listRouteNames,
  MARCO,
  mockCheckoutApi,
  openCheckout,
  SUBMIT_LABEL,
} from '../../testing/checkout';
import { createBooking, createCancelledBooking } from '../../testing/fixtures/bookings';
import { pressButton } from '../../testing/pressControl';
import {
  flushResponses,
  mockApi,
  navigationRef,
  renderApp,
  stopApp,
} from '../../testing/renderApp';
import { CHECKOUT_STEPS } from '../../utils/checkout/bookingDraft';
import { invalidateBookings } from '../bookings/useBookings';

let catalogue: ReturnType<typeof mockCheckoutApi>;
beforeEach(() => {
  catalogue = mockCheckoutApi();
});

async function restartOnHome() {
  await stopApp();
  await renderApp({ routes: [{ name: 'Home' }], isSignedIn: true });
  await flushResponses();
}

describe('booking again', () => {
  async function bookAgainAboveCheckout() {
    mockApi.onGet('/me/bookings').reply(200, { items: [createCancelledBooking()] });
    await openCheckout('CheckoutPlan');
    act(() => navigationRef.navigate('BookingDetail', { bookingId: 'booking-1' }));
    await flushResponses();
    await pressButton('Prenota di nuovo');
  }

  test('opens the last step with the cancelled booking’s travellers and plan', async () => {
    await bookAgainAboveCheckout();

    expect(screen.getByText('Marco Rossi')).toBeOnTheScreen();
    expect(screen.getByTestId('amount-due')).toHaveTextContent(/Acconto400,00/);
  });

  test('removes the steps of another checkout from the stack', async () => {
    await bookAgainAboveCheckout();

    expect(listRouteNames()).toEqual(['BookingDetail', ...CHECKOUT_STEPS]);
  });

  test('reports a price that has changed since the booking', async () => {
    catalogue.adultCents = 85_000;

    await bookAgainAboveCheckout();

    expect(screen.getByText('Il prezzo è aumentato')).toBeOnTheScreen();
  });
});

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

  test('deletes the draft with an undo', async () => {
    await openCheckout('CheckoutPlan');
    await restartOnHome();
    await pressButton('Elimina la bozza di prenotazione');
    expect(screen.queryByText('Completa la prenotazione')).not.toBeOnTheScreen();

    await pressButton('Ripristina');

    expect(screen.getByText('Completa la prenotazione')).toBeOnTheScreen();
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
