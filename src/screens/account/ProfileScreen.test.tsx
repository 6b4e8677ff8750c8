import { fireEvent, screen } from '@testing-library/react-native';

import { addFavourite } from '../../store/favourites';
import { usePreferencesStore } from '../../store/preferences';
import { getToken, useAccountStore } from '../../store/session';
import { setDraftText } from '../../store/supportDraft';
import { enqueueDraft } from '../../store/supportQueue';
import { createOffer } from '../../testing/fixtures/offers';
import { pressButton, pressControl } from '../../testing/pressControl';
import { mockApi, renderApp, TEST_USER } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

function openProfile(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ routes: [{ name: 'Profile' }], isSignedIn: true, ...options });
}

beforeEach(() => {
  mockApi.onGet('/me/travellers').reply(200, { items: [] });
  mockApi.onPatch('/me').reply(({ data }) => [200, { ...TEST_USER, ...JSON.parse(data) }]);
});

describe('the name', () => {
  async function submitName(name: string) {
    await openProfile();
    await pressButton('Giulia');
    fireEvent.changeText(screen.getByLabelText('Nome'), name);
    await pressButton('Salva');
  }

  test('is saved without extra spaces', async () => {
    await submitName(' Giulia  D’Angelo ');

    expect(useAccountStore.getState().user?.name).toBe('Giulia D’Angelo');
  });

  test('is not sent when it holds digits', async () => {
    await submitName('Giulia 90');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(mockApi.history.patch).toHaveLength(0);
  });

  test('stays in the field after a failed save', async () => {
    mockApi.onPatch('/me').networkError();

    await submitName('Giulia Rossi');

    expect(screen.getByHintText(/Non riusciamo a raggiungere/)).toHaveDisplayValue('Giulia Rossi');
  });
});

test('the appearance is stored', async () => {
  await openProfile();

  await pressButton('Aspetto');
  await pressControl('radio', 'Scuro');

  expect(usePreferencesStore.getState().appearance).toBe('dark');
});

describe('sign-out', () => {
  test('clears the phone while offline', async () => {
    await openProfile({ services: createTestServices({ isOnline: false }) });

    await pressButton('Esci dall’account');
    await pressButton('Esci');

    expect(getToken()).toBeNull();
    expect(useAccountStore.getState().user).toBeNull();
  });

  test('warns about an unsent message', async () => {
    await openProfile({
      prepareState: () => {
        setDraftText('Buongiorno');
        enqueueDraft();
      },
    });

    await pressButton('Esci dall’account');

    expect(screen.getByText(/Un messaggio all’assistenza non è stato inviato/)).toBeOnTheScreen();
  });

  test('warns about unsent changes to favourites', async () => {
    await openProfile({
      prepareState: () => addFavourite(createOffer(), { adultCount: 2, childAges: [] }),
    });

    await pressButton('Esci dall’account');

    expect(screen.getByText(/Le ultime modifiche ai preferiti/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await openProfile();
    await pressButton('Elimina l’account');
    await pressButton('Elimina per sempre');
  }

  test('clears the phone', async () => {
    mockApi.onDelete('/me').reply(204);

    await confirmDeletion();

    expect(useAccountStore.getState().user).toBeNull();
  });

  test.each([
    ['account_has_open_booking', /Hai una prenotazione in corso/],
    ['account_has_refund_due', /Ti dobbiamo ancora un rimborso/],
  ])('explains %s and keeps the session', async (code, expectedText) => {
    mockApi.onDelete('/me').reply(409, { code });

    await confirmDeletion();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getToken()).toBe('test-token');
  });
});
