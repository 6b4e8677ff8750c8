import { act, screen, waitFor } from '@testing-library/react-native';

import { DOWNLOAD_RETRY_INTERVAL_MS } from '../../hooks/documents/useDocumentFile';
import { useDocumentSync } from '../../hooks/documents/useDocumentSync';
import { endSession, expireSession } from '../../store/session';
import { createBookingRoutes, mockBooking, pushBookingUpdate } from '../../testing/bookings';
import { createBooking, createDocument } from '../../testing/fixtures/bookings';
import { advanceTime, renderApp, stopApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

const FILE_URI = 'memory://document-1';

let services;

function DocumentSync() {
  useDocumentSync();
  return null;
}

function renderWithSync(options = {}) {
  const routes = createBookingRoutes();
  return renderApp({ element: <DocumentSync />, routes, services, isSignedIn: true, ...options });
}

async function openDownloadedDocument(options = {}) {
  const user = await renderWithSync(options);
  await user.press(await screen.findByText('Disponibile offline'));
  return user;
}

beforeEach(() => {
  services = createTestServices();
  mockBooking(createBooking({ documents: [createDocument()] }));
});

describe('downloading', () => {
  test('starts with the session token, without any screen open', async () => {
    await renderWithSync({ routes: undefined });

    await waitFor(() =>
      expect(services.documentFiles.downloadFile).toHaveBeenCalledWith(
        createDocument(),
        expect.objectContaining({ headers: { Authorization: 'Bearer test-token' } }),
      ),
    );
  });

  test.each([
    ['after the retry interval', () => advanceTime(DOWNLOAD_RETRY_INTERVAL_MS)],
    [
      'on reconnection',
      async () => {
        await services.connectivity.setIsOnline(false);
        await services.connectivity.setIsOnline(true);
      },
    ],
  ])('a failed download is repeated %s', async (_description, triggerRetry) => {
    services.documentFiles.downloadFile.mockRejectedValueOnce(new Error('Connection reset'));
    await renderWithSync();
    await screen.findByText('Da scaricare · PDF · 240 kB');

    await triggerRetry();

    expect(await screen.findByText('Disponibile offline')).toBeOnTheScreen();
  });

  test('a replaced document leaves only its replacement', async () => {
    await renderWithSync();
    await screen.findByText('Disponibile offline');

    await pushBookingUpdate(createBooking({ documents: [createDocument('document-2')] }));

    await waitFor(() => expect(services.documentFiles.listDocumentIds()).toEqual(['document-2']));
  });

  test('sign-out aborts the download in flight and starts no other', async () => {
    const { downloadFile } = services.documentFiles;
    downloadFile.mockReturnValue(new Promise(() => {}));
    await renderWithSync();
    await screen.findByText(/Download in corso/);

    await act(endSession);

    expect(downloadFile.mock.calls.map(([, request]) => request.signal.aborted)).toEqual([true]);
  });
});

describe('opening', () => {
  test('works after an offline cold start with an expired token', async () => {
    await renderWithSync();
    await screen.findByText('Disponibile offline');
    await stopApp();
    await expireSession();
    await services.connectivity.setIsOnline(false);

    await openDownloadedDocument({ isSignedIn: false });

    expect(await screen.findByText(FILE_URI)).toBeOnTheScreen();
  });

  test('a missing file says why it cannot be opened offline', async () => {
    services.documentFiles.downloadFile.mockRejectedValue(new Error('Network unreachable'));
    const user = await renderWithSync();
    const documentRow = await screen.findByText(/Da scaricare/);
    await services.connectivity.setIsOnline(false);

    await user.press(documentRow);

    expect(await screen.findByText(/appena torna la connessione/)).toBeOnTheScreen();
  });

  test('a missing file asks for sign-in after the token expires', async () => {
    services.documentFiles.downloadFile.mockRejectedValue(new Error('Status 401'));
    const user = await renderWithSync();
    const documentRow = await screen.findByText(/Da scaricare/);
    await act(expireSession);

    await user.press(documentRow);

    expect(await screen.findByText(/Accedi di nuovo per scaricarlo/)).toBeOnTheScreen();
  });

  test('an open document can be shared', async () => {
    const user = await openDownloadedDocument();

    await user.press(await screen.findByLabelText('Condividi'));

    expect(services.documentFiles.shareFile.mock.calls).toMatchObject([[{ uri: FILE_URI }]]);
  });

  test('an open document that staff withdraw is replaced by an explanation', async () => {
    await openDownloadedDocument();

    await pushBookingUpdate(createBooking());

    expect(await screen.findByText('Documento non più disponibile')).toBeOnTheScreen();
  });

  test('an external viewer is started once for a double tap', async () => {
    const openFile = jest.fn(() => new Promise(() => {}));
    services.documentFiles.viewer = { kind: 'external', openFile };

    const user = await openDownloadedDocument();
    await user.press(screen.getByText('Disponibile offline'));

    expect(openFile.mock.calls).toMatchObject([[{ uri: FILE_URI }]]);
  });

  test('a phone without a viewer offers to share the file', async () => {
    const openFile = jest.fn().mockRejectedValue(new Error('No Activity found to handle Intent'));
    services.documentFiles.viewer = { kind: 'external', openFile };

    await openDownloadedDocument();

    expect(await screen.findByText('Invia a un’altra app')).toBeOnTheScreen();
  });
});
