import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { SupportThreadMessage } from '../../../api/generated';
import { invalidateSupportThread } from '../../hooks/support/useSupportThread';
import type { RootStackParamList } from '../../navigation/routes';
import { startSession } from '../../store/session';
import { useSupportQueueStore } from '../../store/supportQueue';
import { listAnnouncements } from '../../testing/announcements';
import { setAppState } from '../../testing/appState';
import { createBooking } from '../../testing/fixtures/bookings';
import { createStaffReply, SUPPORT_CONTACTS } from '../../testing/fixtures/support';
import {
  advanceTime,
  mockApi,
  navigationRef,
  renderApp,
  stopApp,
  TEST_USER,
} from '../../testing/renderApp';

async function openSupport(params?: RootStackParamList['Support'], isSignedIn = true) {
  const user = await renderApp({ routes: [{ name: 'Support', params }], isSignedIn });
  await advanceTime(10);
  return user;
}

function openSupportAsGuest() {
  return openSupport(undefined, false);
}

function mockThread(items: SupportThreadMessage[], unreadCount = 0) {
  mockApi.onGet('/me/support').reply(200, { items, unreadCount });
}

function getInput() {
  return screen.getByLabelText('Messaggio');
}

beforeEach(() => {
  mockThread([]);
  mockApi.onGet('/support/contacts').reply(200, SUPPORT_CONTACTS);
  mockApi.onGet('/me/bookings').reply(200, { items: [createBooking()] });
});

describe('the thread', () => {
  test('has one separator a day', async () => {
    jest.setSystemTime(new Date('2027-01-08T18:00'));
    const times = [
      '2026-12-30T09:00',
      '2027-01-04T09:00',
      '2027-01-07T23:59',
      '2027-01-08T00:01',
      '2027-01-08T09:00',
    ];
    mockThread(times.map((sentAt) => createStaffReply({ id: sentAt, sentAt })));

    await openSupport();

    const separators = screen.getAllByText(/^(Oggi|Ieri)$|gennaio|dicembre/);
    expect(separators.map((text) => text.props.children)).toEqual([
      'Oggi',
      'Ieri',
      'lunedì 4 gennaio',
      '30 dicembre 2026',
    ]);
  });

  test('is marked as read up to its last message', async () => {
    mockThread([createStaffReply(), createStaffReply({ id: 'reply-2' })], 2);

    await openSupport();

    expect(mockApi.history.post).toMatchObject([
      { url: '/me/support/read', data: '{"lastMessageId":"reply-2"}' },
    ]);
  });

  test('announces a reply that arrives while it is open', async () => {
    await openSupport();
    mockThread([createStaffReply()], 1);

    await act(invalidateSupportThread);
    await advanceTime(10);

    expect(listAnnouncements()).toContain('1 risposta da leggere');
  });

  test('is not marked as read in the background', async () => {
    await openSupport();
    await setAppState('background');
    mockThread([createStaffReply()], 1);

    await act(invalidateSupportThread);
    await advanceTime(10);

    expect(mockApi.history.post).toEqual([]);
  });
});

describe('the draft', () => {
  test('gets initialText after what the user wrote', async () => {
    await openSupport();
    fireEvent.changeText(getInput(), 'Buongiorno');
    await stopApp();

    await openSupport({ initialText: 'Vorrei informazioni sul tour.' });

    expect(getInput().props.value).toBe('Buongiorno\n\nVorrei informazioni sul tour.');
  });

  test('drops an earlier initialText that the user left unedited', async () => {
    await openSupport({ initialText: 'Tour del Nilo' });
    await stopApp();

    await openSupport({ initialText: 'Tour del Marocco' });

    expect(getInput()).toHaveDisplayValue('Tour del Marocco');
  });

  test('is about the booking that opened the screen', async () => {
    const user = await openSupport({ bookingId: 'booking-1', initialText: 'Vorrei annullare.' });

    await user.press(screen.getByRole('button', { name: 'Invia' }));

    expect(useSupportQueueStore.getState().messages).toMatchObject([{ bookingId: 'booking-1' }]);
  });

  test('is about the booking that the user selects', async () => {
    const user = await openSupport({ initialText: 'Buongiorno' });

    await user.press(screen.getByRole('button', { name: 'Argomento: Domanda generale' }));
    await user.press(screen.getByRole('radio', { name: 'Baia dei Coralli Resort' }));
    await user.press(screen.getByRole('button', { name: 'Invia' }));

    expect(screen.getByTestId('support-message')).toHaveTextContent(/Baia dei Coralli Resort/);
  });

  test('cannot be sent while blank', async () => {
    await openSupport();

    fireEvent.changeText(getInput(), ' \n');

    expect(screen.getByRole('button', { name: 'Invia' })).toBeDisabled();
  });

  test('says how many characters are over the limit', async () => {
    await openSupport();

    fireEvent.changeText(getInput(), 'a'.repeat(4003));

    expect(screen.getByText(/togli 3 caratteri/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invia' })).toBeDisabled();
  });
});

describe('a guest', () => {
  test.each([
    [SUPPORT_CONTACTS.phone, 'tel:+390200000000'],
    ['Scrivici un’email', 'mailto:assistenza@salpa.example'],
  ])('taps %s to open %s', async (name, expectedUrl) => {
    const user = await openSupportAsGuest();

    await user.press(screen.getByRole('button', { name }));

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('gets the address copied on a phone without a mail app', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    const user = await openSupportAsGuest();

    await user.press(screen.getByRole('button', { name: 'Scrivici un’email' }));

    expect(await screen.findByText(/Copiato negli appunti/)).toBeOnTheScreen();
  });

  test('keeps the draft through sign-in', async () => {
    const user = await openSupportAsGuest();
    fireEvent.changeText(getInput(), 'Avete camere comunicanti?');

    await user.press(screen.getByRole('button', { name: 'Accedi per inviare' }));
    await act(() => startSession('test-token', TEST_USER));
    act(() => navigationRef.goBack());

    expect(await screen.findByRole('button', { name: 'Invia' })).toBeEnabled();
    expect(getInput()).toHaveDisplayValue('Avete camere comunicanti?');
  });
});
