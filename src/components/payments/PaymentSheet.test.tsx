import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createBookingRoutes,
  PAYMENT_STATUS_PATH,
  PAYMENTS_PATH,
  pushBookingUpdate,
  renderBookingDetail,
} from '../../testing/bookings';
import {
  createBooking,
  createCardPayment,
  createTransferPayment,
  createUnpaidBooking,
} from '../../testing/fixtures/bookings';
import { advanceTime, mockApi, renderApp, stopApp } from '../../testing/renderApp';
import { listPostRequests, listRequestBodies } from '../../testing/requests';
import { createTestServices } from '../../testing/services';

const OPEN_LABEL = 'Paga l’acconto · 400,00 €';
const SUBMIT_LABEL = 'Paga 400,00 € con carta';

async function openSheet(services = createTestServices()) {
  const user = await renderBookingDetail(createUnpaidBooking(), services);
  await user.press(await screen.findByText(OPEN_LABEL));
  await screen.findByText(SUBMIT_LABEL);
  return user;
}

beforeEach(() => {
  mockApi.onPost(PAYMENTS_PATH).reply(201, createCardPayment());
});

test('a double tap sends one payment', async () => {
  await openSheet();
  const submitButton = screen.getByText(SUBMIT_LABEL);

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);
  await advanceTime(0);

  expect(listRequestBodies(PAYMENTS_PATH)).toMatchObject([{ method: 'card', amountCents: 40_000 }]);
});

test('a retry after a timeout and a restart repeats the idempotency key', async () => {
  mockApi.onPost(PAYMENTS_PATH).timeout();
  const services = createTestServices();
  const user = await openSheet(services);
  await user.press(screen.getByText(SUBMIT_LABEL));
  await screen.findByText(/non ha risposto in tempo/);
  await stopApp();

  await renderApp({ routes: createBookingRoutes(), services });
  await user.press(await screen.findByText(OPEN_LABEL));
  await user.press(await screen.findByText(SUBMIT_LABEL));

  const [firstRequest, secondRequest] = listPostRequests(PAYMENTS_PATH);
  expect(firstRequest.idempotencyKey).toBeDefined();
  expect(secondRequest).toEqual(firstRequest);
});

test('everything left can be paid by transfer', async () => {
  mockApi.onPost(PAYMENTS_PATH).reply(201, createTransferPayment());
  const user = await openSheet();

  await user.press(screen.getByText('Tutto il residuo'));
  await user.press(screen.getByText('Bonifico bancario'));
  await user.press(screen.getByText('Paga 1.600,00 € con bonifico'));

  expect(listRequestBodies(PAYMENTS_PATH)).toMatchObject([
    { method: 'transfer', amountCents: 160_000 },
  ]);
});

test('a closed card page counts for nothing until the server answers', async () => {
  const user = await openSheet();
  mockApi.onGet('/me/bookings').networkError();
  mockApi.onPost(PAYMENT_STATUS_PATH).networkError();

  await user.press(screen.getByText(SUBMIT_LABEL));

  expect(await screen.findByText('Pagamento da verificare')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pagato: 0,00 €')).toBeOnTheScreen();
});

test('a live update leaves the sheet unchanged under the card page', async () => {
  const services = createTestServices();
  services.paymentBrowser.openPaymentPage.mockReturnValue(new Promise(() => {}));
  const user = await openSheet(services);
  await user.press(screen.getByText(SUBMIT_LABEL));

  await pushBookingUpdate(createBooking({ status: 'paid', nextDueCents: 0, remainingCents: 0 }));

  expect(screen.getByLabelText(SUBMIT_LABEL)).toBeBusy();
});

test('the sheet cannot be dismissed while the card page is requested', async () => {
  mockApi.onPost(PAYMENTS_PATH).reply(() => new Promise(() => {}));
  const user = await openSheet();
  await user.press(screen.getByText(SUBMIT_LABEL));
  await advanceTime(100);

  await user.press(screen.getByLabelText('Chiudi'));
  await advanceTime(1000);

  expect(screen.getByLabelText(SUBMIT_LABEL)).toBeBusy();
});

test('an expired token closes the sheet and offers sign-in', async () => {
  mockApi.onPost(PAYMENTS_PATH).reply(401, { code: 'unauthorized' });
  const user = await openSheet();

  await user.press(screen.getByText(SUBMIT_LABEL));

  await waitFor(() => expect(screen.queryByText('Metodo di pagamento')).not.toBeOnTheScreen());
  expect(screen.getByText('Accedi per pagare')).toBeOnTheScreen();
});

test('money that arrives from elsewhere closes the sheet', async () => {
  await openSheet();

  await pushBookingUpdate(createBooking());

  await waitFor(() => expect(screen.queryByText('Metodo di pagamento')).not.toBeOnTheScreen());
});

test('paying is disabled offline', async () => {
  const services = createTestServices();
  await openSheet(services);

  await services.connectivity.setIsOnline(false);

  expect(screen.getByLabelText(SUBMIT_LABEL)).toBeDisabled();
  expect(screen.getByLabelText(OPEN_LABEL)).toBeDisabled();
});

test('a server without a card gateway offers only the transfer', async () => {
  mockApi.onGet('/payment-methods').reply(200, { items: ['transfer'] });
  const user = await renderBookingDetail(createUnpaidBooking());

  await user.press(await screen.findByText(OPEN_LABEL));

  expect(await screen.findByText('Paga 400,00 € con bonifico')).toBeOnTheScreen();
  expect(screen.queryByText('Carta di credito o debito')).not.toBeOnTheScreen();
});
