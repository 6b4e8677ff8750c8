import { act, screen } from '@testing-library/react-native';

import type { BookingDetail } from '../../../api/generated';
import { invalidateBookings } from '../../hooks/bookings/useBookings';
import { createBooking } from '../../testing/fixtures/bookings';
import { pressButton, pressControl } from '../../testing/pressControl';
import { mockApi, navigationRef, renderApp } from '../../testing/renderApp';

function createNamedBooking(name: string, overrides: Partial<BookingDetail>) {
  return createBooking({ id: name, property: { ...createBooking().property, name }, ...overrides });
}

function openPersonalArea({ isSignedIn = true } = {}) {
  return renderApp({ routes: [{ name: 'PersonalArea' }], isSignedIn });
}

beforeEach(() => {
  mockApi.onGet('/me/bookings').reply(200, { items: [createBooking()] });
});

test.each([
  ['Accedi o registrati', 'SignIn'],
  ['Preferiti', 'Favourites'],
  ['Assistenza', 'Support'],
])('a guest’s "%s" opens %s', async (name, expectedRoute) => {
  const user = await openPersonalArea({ isSignedIn: false });

  await user.press(screen.getByRole('button', { name }));

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
});

test('a guest changes the language at once', async () => {
  await openPersonalArea({ isSignedIn: false });

  await pressButton('Lingua');
  await pressControl('radio', 'English');

  expect(await screen.findByRole('heading', { name: 'Personal area' })).toBeOnTheScreen();
});

test('the soonest trip comes first, then later trips, then past ones', async () => {
  const items = [
    createNamedBooking('Hotel Estate', { daysUntilDeparture: 200 }),
    createNamedBooking('Hotel Ricordo', { daysUntilDeparture: -60, isPast: true }),
    createNamedBooking('Hotel Pasqua', { daysUntilDeparture: 80 }),
  ];
  mockApi.onGet('/me/bookings').reply(200, { items });

  await openPersonalArea();

  const texts = await screen.findAllByText(/^Hotel |prossimo viaggio|^In programma|^Passati/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Il tuo prossimo viaggio',
    'Hotel Pasqua',
    'In programma',
    'Hotel Estate',
    'Passati e annullati',
    'Hotel Ricordo',
  ]);
});

test.each([
  ['in progress', 'Sei in viaggio', { daysUntilDeparture: -2 }],
  ['over', 'Viaggio concluso', { isPast: true }],
])('a trip that is %s reads "%s"', async (_description, expectedText, overrides) => {
  const items = [createBooking({ status: 'documents_ready', ...overrides })];
  mockApi.onGet('/me/bookings').reply(200, { items });

  await openPersonalArea();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['no bookings', []],
  ['only past trips', [createBooking({ isPast: true })]],
])('an account with %s is offered the search', async (_description, items) => {
  mockApi.onGet('/me/bookings').reply(200, { items });
  const user = await openPersonalArea();

  await user.press(await screen.findByRole('button', { name: 'Cerca una vacanza' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Search');
});

test('the Support link counts unread replies', async () => {
  mockApi.onGet('/me/support').reply(200, { items: [], unreadCount: 2 });

  await openPersonalArea();

  expect(await screen.findByRole('button', { name: /2 risposte da leggere/ })).toBeOnTheScreen();
});

test('an expired session keeps the bookings readable and asks for sign-in', async () => {
  await openPersonalArea();
  await screen.findByText('Baia dei Coralli Resort');
  mockApi.onGet('/me/bookings').reply(401, { code: 'unauthorized' });

  await act(invalidateBookings);

  expect(await screen.findByRole('button', { name: 'Accedi di nuovo' })).toBeOnTheScreen();
  expect(screen.getByText('Baia dei Coralli Resort')).toBeOnTheScreen();
});
