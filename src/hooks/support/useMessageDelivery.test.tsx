import { act, fireEvent, screen } from '@testing-library/react-native';

import { useMessageDelivery } from './useMessageDelivery';
import { startSession } from '../../store/session';
import { advanceTime, mockApi, renderApp, stopApp, TEST_USER } from '../../testing/renderApp';
import { listRequestBodies } from '../../testing/requests';
import { createTestServices } from '../../testing/services';

const MESSAGES_PATH = '/support/messages';

function MessageDelivery() {
  useMessageDelivery();
  return null;
}

function openSupport(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    routes: [{ name: 'Support', params: { bookingId: 'booking-1' } }],
    element: <MessageDelivery />,
    isSignedIn: true,
    ...options,
  });
}

function acceptMessages() {
  mockApi
    .onPost(MESSAGES_PATH)
    .reply(({ data }) => [201, { ...JSON.parse(data), from: 'user', sentAt: new Date() }]);
}

async function sendMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Messaggio'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Invia' }));
  await advanceTime(10);
}

test('a message written offline shows as queued', async () => {
  await openSupport({ services: createTestServices({ isOnline: false }) });

  await sendMessage('Primo');

  expect(screen.getByTestId('support-message')).toHaveTextContent(/Primo.*In coda/);
  expect(listRequestBodies(MESSAGES_PATH)).toEqual([]);
});

test('queued messages survive a restart and are sent once, in order', async () => {
  acceptMessages();
  const services = createTestServices({ isOnline: false });
  await openSupport({ services });
  await sendMessage('Primo');
  await sendMessage('Secondo');
  await stopApp();
  await openSupport({ services, isSignedIn: false });

  await services.connectivity.setIsOnline(true);
  await advanceTime(60_000);

  expect(listRequestBodies(MESSAGES_PATH)).toMatchObject([{ text: 'Primo' }, { text: 'Secondo' }]);
  expect(screen.getAllByText(/^Inviato/)).toHaveLength(2);
});

test('a message that timed out is repeated with its id before the next is sent', async () => {
  mockApi.onPost(MESSAGES_PATH).timeout();
  await openSupport();
  await sendMessage('Primo');
  await sendMessage('Secondo');
  acceptMessages();

  await advanceTime(1000);
  await advanceTime(10);

  const [firstBody] = listRequestBodies(MESSAGES_PATH);
  expect(listRequestBodies(MESSAGES_PATH)).toMatchObject([
    { text: 'Primo' },
    firstBody,
    { text: 'Secondo' },
  ]);
});

describe('after the session expires', () => {
  beforeEach(async () => {
    mockApi.onPost(MESSAGES_PATH).reply(401, { code: 'unauthorized' });
    await openSupport();
    await sendMessage('Primo');
    mockApi.resetHistory();
    acceptMessages();
  });

  test('the same account sends the message', async () => {
    await act(() => startSession('new-token', TEST_USER));
    await advanceTime(60_000);

    expect(listRequestBodies(MESSAGES_PATH)).toMatchObject([{ text: 'Primo' }]);
  });

  test('another account does not send the message', async () => {
    await act(() => startSession('other-token', { ...TEST_USER, id: 'user-2' }));
    await advanceTime(60_000);

    expect(listRequestBodies(MESSAGES_PATH)).toEqual([]);
  });
});

describe('a refused message', () => {
  beforeEach(async () => {
    mockApi.onPost(MESSAGES_PATH).reply(404, { code: 'not_found' });
    await openSupport();
    await sendMessage('Primo');
    acceptMessages();
  });

  test('says why', () => {
    expect(screen.getByText(/Non inviato. Non troviamo la prenotazione/)).toBeOnTheScreen();
  });

  test('does not block the next message', async () => {
    await sendMessage('Secondo');

    expect(listRequestBodies(MESSAGES_PATH)).toMatchObject([
      { text: 'Primo' },
      { text: 'Secondo' },
    ]);
  });

  test('can be edited and sent without the unknown booking', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Modifica' }));
    expect(screen.getByLabelText('Messaggio')).toHaveDisplayValue('Primo');

    await sendMessage('Primo, corretto');

    expect(listRequestBodies(MESSAGES_PATH)[1]).toMatchObject({
      text: 'Primo, corretto',
      bookingId: null,
    });
  });

  test('can be removed', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Rimuovi' }));
    await advanceTime(10);

    expect(screen.queryByTestId('support-message')).toBeNull();
  });
});
