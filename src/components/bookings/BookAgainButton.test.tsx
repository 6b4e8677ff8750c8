import { act, fireEvent, screen } from '@testing-library/react-native';

import { mockBooking, renderBookingDetail } from '../../testing/bookings';
import {
  getCurrentRouteName,
  getTravellerField,
  listRouteNames,
  mockCheckoutApi,
  openCheckout,
} from '../../testing/checkout';
import { createCancelledBooking } from '../../testing/fixtures/bookings';
import { pressButton } from '../../testing/pressControl';
import { navigationRef } from '../../testing/renderApp';
import { CHECKOUT_STEPS } from '../../utils/checkout/bookingDraft';

const LABEL = 'Prenota di nuovo';

let catalogue: ReturnType<typeof mockCheckoutApi>;
beforeEach(() => {
  catalogue = mockCheckoutApi();
});

function openBookingDetail() {
  act(() => navigationRef.navigate('BookingDetail', { bookingId: 'booking-1' }));
}

describe('without another draft', () => {
  beforeEach(() => renderBookingDetail(createCancelledBooking()));

  test('opens the last step with the cancelled booking’s travellers and plan', async () => {
    await pressButton(LABEL);

    expect(screen.getByText('Marco Rossi')).toBeOnTheScreen();
    expect(screen.getByTestId('amount-due')).toHaveTextContent(/Acconto400,00/);
  });

  test('reports a price that has changed since the booking', async () => {
    catalogue.adultCents = 85_000;

    await pressButton(LABEL);

    expect(screen.getByText('Il prezzo è aumentato')).toBeOnTheScreen();
  });

  test('replaces its own unedited draft without confirmation', async () => {
    await pressButton(LABEL);
    openBookingDetail();

    await pressButton(LABEL);

    expect(getCurrentRouteName()).toBe('CheckoutMethod');
  });
});

describe('with another draft open', () => {
  beforeEach(async () => {
    mockBooking(createCancelledBooking());
    await openCheckout('CheckoutTravellers');
    fireEvent.changeText(getTravellerField('Adulto 1', 'Nome'), 'Anna');
    openBookingDetail();
    await pressButton(LABEL);
  });

  test('keeps the typed text when the replacement is declined', async () => {
    await pressButton('Tieni la bozza');
    await pressButton('Indietro');

    expect(getTravellerField('Adulto 1', 'Nome')).toHaveDisplayValue('Anna');
  });

  test('removes the other draft’s steps from the stack when it is confirmed', async () => {
    await pressButton('Sostituisci e continua');

    expect(listRouteNames()).toEqual(['BookingDetail', ...CHECKOUT_STEPS]);
  });
});
