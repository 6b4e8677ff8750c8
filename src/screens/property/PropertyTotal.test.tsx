import { act, screen } from '@testing-library/react-native';

import { invalidateDeparture } from '../../hooks/property/useDeparture';
import { useBookingDraftStore } from '../../store/bookingDraft';
import { useFavouritesStore } from '../../store/favourites';
import { listAnnouncements } from '../../testing/announcements';
import { createBoards, createDeparture } from '../../testing/fixtures/departures';
import {
  createCardParams,
  getBookButton,
  getLiveTotal,
  mockDeparture,
  mockPropertyApi,
  renderProperty,
} from '../../testing/propertyScreen';
import { advanceTime, mockApi } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

const ROOM = 'Superior vista mare';
const INSURANCE = 'Assicurazione annullamento';
const SEATS = 'Posti vicini in aereo';

beforeEach(mockPropertyApi);

test.each([
  { childAges: [], rateCounts: {}, options: [], total: '1.600,00 €' },
  { childAges: [], rateCounts: {}, options: [INSURANCE], total: '1.680,00 €' },
  { childAges: [11], rateCounts: { child: 1 }, options: [ROOM], total: '2.140,00 €' },
  { childAges: [12], rateCounts: { adult: 3 }, options: [ROOM], total: '2.540,00 €' },
  {
    childAges: [1, 5],
    rateCounts: { child: 1, infant: 1 },
    options: ['All inclusive', ROOM, INSURANCE, SEATS],
    total: '2.625,00 €',
  },
])(
  'children aged $childAges with $options total $total, without a request',
  async ({ childAges, rateCounts, options, total }) => {
    const departure = createDeparture({ defaultBoard: 'HB' }, rateCounts);
    const boards = createBoards(departure.payingTravellerCount);
    mockDeparture(1).reply(200, { ...departure, boards });
    const user = await renderProperty({ departureId: 1, party: { adultCount: 2, childAges } });
    await screen.findByText('La struttura');
    mockApi.resetHistory();

    for (const option of options) {
      await user.press(screen.getByText(option));
    }

    expect(getLiveTotal()).toHaveTextContent(total);
    expect(mockApi.history).toHaveLength(0);
  },
);

test('opens on the room and the board of the card, not on the cheapest', async () => {
  mockDeparture(1).reply(200, createDeparture({ boards: createBoards(), defaultBoard: 'HB' }));

  await renderProperty(createCardParams({ roomCode: 'superior-sea', totalCents: 188_000 }));

  expect(screen.getByRole('radio', { name: /Superior/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /All inclusive/ })).toBeChecked();
  expect(getLiveTotal()).toHaveTextContent('1.880,00 €');
});

test('removing an extra restores the total', async () => {
  const user = await renderProperty();

  await user.press(screen.getByText(INSURANCE));
  await user.press(screen.getByText(INSURANCE));

  expect(getLiveTotal()).toHaveTextContent('1.600,00 €');
});

test('announces a changed total, but not the first one', async () => {
  const user = await renderProperty();

  await user.press(screen.getByText(INSURANCE));

  expect(listAnnouncements()).toEqual(['Nuovo totale: 1.680,00\u00A0€']);
});

test('the breakdown lists each amount of the total', async () => {
  const user = await renderProperty();
  await user.press(screen.getByText(ROOM));
  await user.press(screen.getByText(INSURANCE));

  await user.press(screen.getByText('Dettaglio prezzo'));

  const [adultLine, roomLine, extraLine] = screen.getAllByTestId('price-line');
  expect(adultLine).toHaveTextContent(/Quota adulto.*2 × 800,00 €1\.600,00 €/);
  expect(roomLine).toHaveTextContent(`${ROOM}140,00 €`);
  expect(extraLine).toHaveTextContent(`${INSURANCE}2 × 40,00 €80,00 €`);
});

test('says so when the total differs from that of the card', async () => {
  await renderProperty(createCardParams({ totalCents: 150_000 }));

  expect(screen.getByText(/passa da 1\.500,00 € a 1\.600,00 €/)).toBeOnTheScreen();
});

test('Book starts checkout with the selection and the total on screen', async () => {
  const user = await renderProperty();
  await user.press(screen.getByText(ROOM));
  await user.press(screen.getByText(INSURANCE));

  await user.press(getBookButton());

  expect(useBookingDraftStore.getState().draft).toMatchObject({
    departure: { id: 1 },
    party: { adultCount: 2, childAges: [] },
    roomCode: 'superior-sea',
    board: 'AI',
    extraIds: ['travel-insurance'],
    totalCents: 182_000,
  });
});

test('the heart saves the selected room, with the total before extras', async () => {
  const user = await renderProperty();
  await user.press(screen.getByText(ROOM));
  await user.press(screen.getByText(INSURANCE));

  await user.press(screen.getByLabelText(/^Salva nei preferiti/));

  expect(useFavouritesStore.getState().favourites).toMatchObject([
    { departureId: 1, adultCount: 2, roomCode: 'superior-sea', savedTotalCents: 174_000 },
  ]);
});

describe('Book is disabled', () => {
  test('when only the total of the card is known', async () => {
    mockDeparture(1).networkError();

    await renderProperty();

    expect(getBookButton()).toBeDisabled();
  });

  test('while an outdated total is reloaded', async () => {
    await renderProperty();
    mockDeparture(1).reply(() => new Promise(() => {}));

    act(() => void invalidateDeparture(1));
    await advanceTime(10);

    expect(getBookButton()).toBeDisabled();
  });

  test('offline', async () => {
    const services = createTestServices();
    await renderProperty(createCardParams(), { services });

    await services.connectivity.setIsOnline(false);

    expect(getBookButton()).toBeDisabled();
  });
});
