import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';

import {
  createBookingRoutes,
  mockBooking,
  PAYMENT_STATUS_PATH,
  PAYMENTS_PATH,
  pushBookingUpdate,
} from '../../testing/bookings';
import {
  createBooking,
  createCancelledBooking,
  createCardPayment,
  createTransferPayment,
  createUnderpaidBooking,
  createUnpaidBooking,
} from '../../testing/fixtures/bookings';
import { mockApi, navigationRef, renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics');

const OPEN_CARD_BOOKING = createUnpaidBooking({ pendingPayment: createCardPayment() });
const TRANSFER_BOOKING = createUnpaidBooking({
  pendingPayment: createTransferPayment({ amountCents: 160_000 }),
});

function renderConfirmation(services = createTestServices()) {
  return renderApp({ routes: createBookingRoutes('Confirmation'), isSignedIn: true, services });
}

describe('a confirmed booking', () => {
  beforeEach(() => mockBooking(createBooking()));

  test('shows its code, its total, the amount paid and what is due next', async () => {
    await renderConfirmation();

    expect(await screen.findByText('SLP-7K4M2Q')).toBeOnTheScreen();
    expect(screen.getByText('1.600,00 €')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pagato: 400,00 €')).toBeOnTheScreen();
    expect(screen.getByText('Saldo: 1.200,00 € entro il 13 maggio 2027')).toBeOnTheScreen();
  });

  test('shows the year of a trip that is next year', async () => {
    const dates = { date: '2028-01-02', returnDate: '2028-01-09', daysUntilDeparture: 359 };
    mockBooking(createBooking(dates));

    await renderConfirmation();

    expect(await screen.findByText(/2 – 9 gennaio 2028/)).toBeOnTheScreen();
  });

  test('gives one success haptic', async () => {
    await renderConfirmation();
    await screen.findByText('Prenotazione confermata!');

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
  });
});

describe('a pending transfer', () => {
  beforeEach(() => mockBooking(TRANSFER_BOOKING));

  test.each([
    ['Intestatario', 'Salpa Viaggi S.r.l.'],
    ['IBAN', 'IT60X0542811101000000123456'],
    ['Importo', '1600,00'],
    ['Causale', 'RF47SLP7K4M2Q'],
  ])('copies %s as a bank form accepts it', async (label, expectedValue) => {
    const user = await renderConfirmation();

    await user.press(await screen.findByLabelText(`Copia: ${label}`));

    expect(setStringAsync).toHaveBeenCalledWith(expectedValue);
  });

  test('asks for an instant transfer close to departure', async () => {
    const pendingPayment = createTransferPayment({ requiresInstantTransfer: true });
    mockBooking(createUnpaidBooking({ pendingPayment }));
    await renderConfirmation();

    expect(await screen.findByText('Serve un bonifico istantaneo')).toBeOnTheScreen();
  });

  test('asks for the difference when less money arrives', async () => {
    await renderConfirmation();

    await pushBookingUpdate(createUnderpaidBooking());

    expect(await screen.findByText('Manca una parte dell’importo')).toBeOnTheScreen();
  });

  test('becomes the confirmation when staff record the money', async () => {
    await renderConfirmation();
    await screen.findByText('Manca solo il bonifico');

    await pushBookingUpdate(createBooking());

    expect(await screen.findByText('Prenotazione confermata!')).toBeOnTheScreen();
  });
});

describe('an open card payment', () => {
  beforeEach(() => mockBooking(OPEN_CARD_BOOKING));

  test('resumes on the same page', async () => {
    mockApi.onPost(PAYMENTS_PATH).reply(201, createCardPayment());
    const services = createTestServices();
    const user = await renderConfirmation(services);
    await screen.findByText('Pagamento non completato');

    await user.press(screen.getByText('Riprendi il pagamento'));

    expect(services.paymentBrowser.openPaymentPage).toHaveBeenCalledWith(
      createCardPayment().paymentUrl,
    );
  });

  test('can be replaced with a transfer', async () => {
    mockApi.onPost(PAYMENTS_PATH).reply(201, TRANSFER_BOOKING.pendingPayment);
    const user = await renderConfirmation();
    await screen.findByText('Pagamento non completato');

    mockBooking(TRANSFER_BOOKING);
    await user.press(screen.getByText('Paga con bonifico'));

    expect(await screen.findByText('Manca solo il bonifico')).toBeOnTheScreen();
  });

  test('answers a second check that finds no money', async () => {
    const user = await renderConfirmation();
    await screen.findByText('Pagamento non completato');

    await user.press(screen.getByText('Verifica di nuovo'));

    expect(
      await screen.findByText('Il pagamento non risulta ancora completato.'),
    ).toBeOnTheScreen();
  });

  test('has an unknown outcome while the status query fails', async () => {
    mockApi.onPost(PAYMENT_STATUS_PATH).reply(503, { code: 'gateway_unavailable' });
    const user = await renderConfirmation();

    await user.press(await screen.findByRole('button', { name: 'Verifica di nuovo', busy: false }));

    expect(await screen.findByText(/Non riusciamo ancora a verificare/)).toBeOnTheScreen();
    expect(screen.getByText('Pagamento da verificare')).toBeOnTheScreen();
  });
});

test('a gateway that is down leaves both methods available', async () => {
  mockBooking(createUnpaidBooking({ pendingPayment: createCardPayment({ paymentUrl: null }) }));
  await renderConfirmation();

  expect(await screen.findByText('Il circuito delle carte non risponde')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Paga con carta' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Paga con bonifico' })).toBeEnabled();
});

test.each(['card_declined', 'expired'] as const)(
  'one tap books again after %s',
  async (cancellationReason) => {
    mockBooking(createCancelledBooking({ cancellationReason }));
    const user = await renderConfirmation();

    await user.press(await screen.findByText('Prenota di nuovo'));

    expect(navigationRef.getCurrentRoute()?.name).toBe('CheckoutMethod');
  },
);
