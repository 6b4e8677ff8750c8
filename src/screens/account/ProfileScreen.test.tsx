import { fireEvent, screen } from '@testing-library/react-native';

import { addFavourite } from '../../store/favourites';
import { usePreferencesStore } from '../../store/preferences';
import { getToken, useAccountStore } from '../../store/session';
import { setDraftText } from '../../store/supportDraft';
import { enqueueDraft } from '../../store/supportQueue';
import { createOffer } from '../../testing/fixtures/offers';
import { pressButton, pressControl } from '../../testing/pressControl';
import { advanceTime, mockApi, navigationRef, renderApp, TEST_USER } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

const ANNA = { firstName: 'Anna', lastName: 'Rossi', birthDate: '1990-03-14', documentNo: null };
const MARCO = { ...ANNA, firstName: 'Marco', birthDate: '1988-11-02' };
const LUCA = { ...ANNA, firstName: 'Luca', birthDate: '2019-06-05' };
const SOFIA = { ...LUCA, firstName: 'Sofia' };

function openProfile(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ routes: [{ name: 'Profile' }], isSignedIn: true, ...options });
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

async function fillNewTraveller(firstName: string, birthDate: string) {
  await pressButton('Aggiungi un viaggiatore');
  await fillField('Nome', firstName);
  await fillField('Cognome', 'Rossi');
  await fillField('Data di nascita', birthDate);
}

function getSubmittedTravellers() {
  return JSON.parse(mockApi.history.put[0]?.data).items;
}

beforeEach(() => {
  mockApi.onGet('/me/travellers').reply(200, { items: [ANNA, MARCO] });
  mockApi.onPut('/me/travellers').reply(({ data }) => [200, data]);
  mockApi.onPatch('/me').reply(({ data }) => [200, { ...TEST_USER, ...JSON.parse(data) }]);
});

describe('the name', () => {
  async function submitName(name: string) {
    await openProfile();
    await pressButton('Giulia');
    await fillField('Nome', name);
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

describe('saved travellers', () => {
  test('a new traveller is added last', async () => {
    await openProfile();

    await fillNewTraveller('Luca', '05/06/2019');
    await pressButton('Salva');

    expect(getSubmittedTravellers()).toEqual([ANNA, MARCO, LUCA]);
  });

  test('an edit shows in the list', async () => {
    await openProfile();
    await pressButton('Anna Rossi');

    await fillField('Cognome', 'Bianchi');
    await pressButton('Salva');

    expect(getSubmittedTravellers()).toEqual([{ ...ANNA, lastName: 'Bianchi' }, MARCO]);
    expect(await screen.findByRole('button', { name: 'Anna Bianchi' })).toBeOnTheScreen();
  });

  test('a traveller is removed after confirmation', async () => {
    await openProfile();
    await pressButton('Anna Rossi');

    await pressButton('Rimuovi viaggiatore');
    await pressButton('Rimuovi');

    expect(getSubmittedTravellers()).toEqual([MARCO]);
  });

  test.each([
    ['is kept', SOFIA, [ANNA, SOFIA, LUCA]],
    ['is not added twice', LUCA, [ANNA, LUCA]],
  ])('a traveller saved on another phone %s', async (_description, other, expectedTravellers) => {
    await openProfile();
    await fillNewTraveller('Luca', '05/06/2019');
    mockApi.onGet('/me/travellers').reply(200, { items: [ANNA, other] });

    await pressButton('Salva');

    expect(getSubmittedTravellers()).toEqual(expectedTravellers);
  });

  test('the same person is not saved twice', async () => {
    await openProfile();

    await fillNewTraveller('marco', '02/11/1988');
    await pressButton('Salva');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(mockApi.history.put).toHaveLength(0);
  });

  test('the limit replaces the add button', async () => {
    mockApi.onGet('/me/travellers').reply(200, { items: Array(20).fill(ANNA) });

    await openProfile();

    expect(await screen.findByText(/fino a 20 viaggiatori/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Aggiungi un viaggiatore' })).toBeNull();
  });

  test('a failed save keeps the form', async () => {
    mockApi.onPut('/me/travellers').networkError();
    await openProfile();

    await fillNewTraveller('Luca', '05/06/2019');
    await pressButton('Salva');

    expect(screen.getByText(/Non riusciamo a raggiungere/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Luca');
  });

  test.each([
    ['Continua a modificare', 'SavedTraveller'],
    ['Esci senza salvare', 'Profile'],
  ])('Back with unsaved text asks first, and "%s" shows %s', async (answer, expectedRoute) => {
    await openProfile();
    await fillNewTraveller('Luca', '');

    await pressButton('Indietro');
    await pressButton(answer);

    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
  });
});

describe('a guest’s settings', () => {
  beforeEach(async () => {
    await openProfile({ isSignedIn: false });
  });

  test('the language changes at once', async () => {
    await pressButton('Lingua');
    await pressControl('radio', 'English');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('the appearance is stored', async () => {
    await pressButton('Aspetto');
    await pressControl('radio', 'Scuro');

    expect(usePreferencesStore.getState().appearance).toBe('dark');
  });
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
