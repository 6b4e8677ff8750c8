import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/pressControl';
import { advanceTime, mockApi, navigationRef, renderApp } from '../../testing/renderApp';

const ANNA = { firstName: 'Anna', lastName: 'Rossi', birthDate: '1990-03-14', documentNo: null };
const MARCO = { ...ANNA, firstName: 'Marco', birthDate: '1988-11-02' };
const LUCA = { ...ANNA, firstName: 'Luca', birthDate: '2019-06-05' };
const SOFIA = { ...LUCA, firstName: 'Sofia' };

function openProfile() {
  return renderApp({ routes: [{ name: 'Profile' }], isSignedIn: true });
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
});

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
