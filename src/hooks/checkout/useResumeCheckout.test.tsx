import { act, screen } from '@testing-library/react-native';

import {
  flushResponses,
  listRouteNames,
  mockCheckoutApi,
  openCheckout,
  pressControl,
  SUBMIT_LABEL,
} from '../../testing/checkout';
import { createCancelledBooking } from '../../testing/fixtures/bookings';
import { mockApi, navigationRef, renderApp, stopApp } from '../../testing/renderApp';
import { CHECKOUT_STEPS } from '../../utils/bookingDraft';

let catalogue: ReturnType<typeof mockCheckoutApi>;
beforeEach(() => {
  catalogue = mockCheckoutApi();
});

describe('booking again', () => {
  async function bookAgainAboveCheckout() {
    mockApi.onGet('/me/bookings').reply(200, { items: [createCancelledBooking()] });
    await openCheckout('CheckoutPlan');
    act(() => navigationRef.navigate('BookingDetail', { bookingId: 'booking-1' }));
    await flushResponses();
    await pressControl('Prenota di nuovo');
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
  async function restartOnHome() {
    await stopApp();
    await renderApp({ routes: [{ name: 'Home' }], isSignedIn: true });
    await flushResponses();
  }

  test('resumes the draft on the step that it reached', async () => {
    await openCheckout('CheckoutPlan');
    await restartOnHome();

    await pressControl(/Completa la prenotazione/);

    expect(listRouteNames()).toEqual([
      'Home',
      'CheckoutTravellers',
      'CheckoutExtras',
      'CheckoutPlan',
    ]);
  });

  test('does not offer a draft that was booked', async () => {
    await openCheckout('CheckoutMethod');
    await pressControl(SUBMIT_LABEL);

    await restartOnHome();

    expect(screen.queryByText('Completa la prenotazione')).not.toBeOnTheScreen();
  });

  test('deletes the draft with an undo', async () => {
    await openCheckout('CheckoutPlan');
    await restartOnHome();
    await pressControl('Elimina la bozza di prenotazione');
    expect(screen.queryByText('Completa la prenotazione')).not.toBeOnTheScreen();

    await pressControl('Ripristina');

    expect(screen.getByText('Completa la prenotazione')).toBeOnTheScreen();
  });
});
