import { screen } from '@testing-library/react-native';
import moment from 'moment';

import {
  createBookingRoutes,
  mockBooking,
  pushBookingUpdate,
  renderBookingDetail,
} from '../../testing/bookings';
import {
  createBooking,
  createCancelledBooking,
  createCardPayment,
  createDepositEntry,
  createScheduleEntry,
  createUnderpaidBooking,
  createUnpaidBooking,
} from '../../testing/fixtures/bookings';
import { mockApi, navigationRef, renderApp, stopApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

test('a trip in another year shows that year', async () => {
  await renderBookingDetail(createBooking({ daysUntilDeparture: 300 }));

  expect(
    await screen.findByText('12 – 19 giugno 2027 · si parte tra 300 giorni'),
  ).toBeOnTheScreen();
});

describe('amounts', () => {
  test('a confirmed booking shows paid, remaining and the due date', async () => {
    await renderBookingDetail(createBooking());

    expect(await screen.findByLabelText('Pagato: 400,00 €')).toBeOnTheScreen();
    expect(screen.getByLabelText('Da pagare: 1.200,00 €')).toBeOnTheScreen();
    expect(screen.getByText('Entro il 13 maggio 2027')).toBeOnTheScreen();
  });

  test('an unpaid booking shows its deadline', async () => {
    await renderBookingDetail(createUnpaidBooking({ paymentDeadline: '2027-01-08T13:30:00' }));

    expect(await screen.findByText('Scade l’8 gennaio alle 13:30')).toBeOnTheScreen();
  });

  test('an overdue amount is reported with its date', async () => {
    const schedule = [
      createDepositEntry({ state: 'paid' }),
      createScheduleEntry({ state: 'overdue' }),
    ];
    await renderBookingDetail(createBooking({ schedule, isOverdue: true }));

    expect(await screen.findByText('Pagamento di 1.200,00 € in ritardo')).toBeOnTheScreen();
    expect(screen.getByText('Scadeva il 13 maggio 2027')).toBeOnTheScreen();
  });

  test.each([
    ['declined', 'L’ultimo pagamento è stato rifiutato'],
    ['reversed', 'Un bonifico è stato stornato'],
  ] as const)('a later payment that was %s is reported', async (failureReason, expectedTitle) => {
    const payments = [createCardPayment({ status: 'failed', failureReason })];
    await renderBookingDetail(createBooking({ payments }));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a short transfer shows the missing amount', async () => {
    await renderBookingDetail(createUnderpaidBooking());

    expect(await screen.findByText('Mancano ancora 50,00 €')).toBeOnTheScreen();
  });

  test('money that arrives while the screen is open is acknowledged', async () => {
    await renderBookingDetail(createUnpaidBooking());
    await screen.findByText('In attesa di pagamento');

    await pushBookingUpdate(createBooking());

    expect(await screen.findByText('Abbiamo ricevuto 400,00 €. Grazie!')).toBeOnTheScreen();
  });
});

describe('cancellation', () => {
  test.each([
    ['card_declined', 'Carta rifiutata'],
    ['expired', 'Prenotazione scaduta'],
    ['by_traveller', 'Hai annullato la prenotazione'],
    ['by_staff', 'Annullata dall’assistenza'],
  ] as const)('the reason %s is explained', async (cancellationReason, expectedTitle) => {
    await renderBookingDetail(createCancelledBooking({ cancellationReason }));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test.each([
    ['cancellationFeeCents', 'Penale di annullamento: 160,00 €'],
    ['remainingCents', 'Penale ancora da versare: 160,00 €'],
    ['refundDueCents', 'Da rimborsare: 160,00 €'],
    ['refundedCents', 'Rimborsato: 160,00 €'],
  ])('a cancelled booking lists its %s', async (field, expectedLine) => {
    await renderBookingDetail(createCancelledBooking({ [field]: 16_000 }));

    expect(await screen.findByLabelText(expectedLine)).toBeOnTheScreen();
  });

  test('a refunded booking still lists the payment that was received', async () => {
    const { payments } = createBooking();
    await renderBookingDetail(createCancelledBooking({ payments, refundedCents: 40_000 }));

    expect(await screen.findByText('Pagato con carta l’8 gennaio')).toBeOnTheScreen();
  });

  test('a refused cancellation says why', async () => {
    mockApi
      .onPost('/bookings/booking-1/cancellation')
      .reply(409, { code: 'cancellation_requires_support' });
    const user = await renderBookingDetail(createUnpaidBooking());

    await user.press(await screen.findByText('Annulla la prenotazione'));
    await user.press(await screen.findByText('Sì, annulla'));

    expect(await screen.findByText(/con dei pagamenti, scrivi all’assistenza/)).toBeOnTheScreen();
  });

  test('cancelling a booking with payments opens Support with a draft', async () => {
    const user = await renderBookingDetail(createBooking());

    await user.press(await screen.findByText('Chiedi l’annullamento'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Support',
      params: { bookingId: 'booking-1', initialText: expect.stringContaining('SLP-7K4M2Q') },
    });
  });
});

describe('access', () => {
  test('the terms open at the accepted version', async () => {
    const user = await renderBookingDetail(createBooking({ termsVersion: 3 }));

    await user.press(await screen.findByText('Condizioni di viaggio'));

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ version: 3, countryCode: 'EG' });
  });

  test('an offline cold start days later shows the current countdown', async () => {
    const services = createTestServices();
    await renderBookingDetail(createBooking({ daysUntilDeparture: 4 }), services);
    await screen.findByText(/si parte tra 4 giorni/);
    await stopApp();

    jest.setSystemTime(moment().add(3, 'days').toDate());
    await services.connectivity.setIsOnline(false);
    await renderApp({ routes: createBookingRoutes(), services });

    expect(await screen.findByText(/si parte domani/)).toBeOnTheScreen();
  });

  test('an expired token keeps the booking readable', async () => {
    const services = createTestServices();
    await renderBookingDetail(createBooking(), services);
    await screen.findByText('Confermata');
    await stopApp();

    mockApi.onGet('/me/bookings').reply(401, { code: 'unauthorized' });
    await renderApp({ routes: createBookingRoutes(), services });

    expect(await screen.findByText('Accedi per pagare')).toBeOnTheScreen();
    expect(screen.getByText('Giulia Rossi')).toBeOnTheScreen();
  });

  test('a guest is offered sign-in', async () => {
    const user = await renderApp({ routes: createBookingRoutes() });

    await user.press(screen.getByRole('button', { name: 'Accedi' }));

    expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
  });

  test('a booking of another account is reported as not found', async () => {
    await renderBookingDetail(createBooking({ id: 'booking-2' }));

    expect(await screen.findByText('Prenotazione non trovata')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    mockApi.onGet('/me/bookings').networkError();
    const user = await renderApp({ routes: createBookingRoutes(), isSignedIn: true });
    const retryButton = await screen.findByRole('button', { name: 'Riprova' });

    mockBooking(createBooking());
    await user.press(retryButton);

    expect(await screen.findByText('Confermata')).toBeOnTheScreen();
  });
});
