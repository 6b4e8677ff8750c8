import { fireEvent, screen } from '@testing-library/react-native';

import type { UnbookableReason } from '../../../api/generated';
import { createBoards, createDeparture } from '../../testing/fixtures/departures';
import { createOffer } from '../../testing/fixtures/offers';
import { storeSearch } from '../../testing/fixtures/search';
import {
  getBookButton,
  getLiveTotal,
  mockDeparture,
  mockPropertyApi,
  renderProperty,
} from '../../testing/propertyScreen';
import { advanceTime, mockApi } from '../../testing/renderApp';

type User = Awaited<ReturnType<typeof renderProperty>>;

const OTHER_DATE = '2027-06-19';
const OTHER_DATE_OFFERS = [
  createOffer({
    departureId: 3,
    date: OTHER_DATE,
    airportIata: 'BGY',
    airportShortName: 'Bergamo',
  }),
  createOffer({ departureId: 2, date: OTHER_DATE }),
];

beforeEach(() => {
  mockPropertyApi();
  mockApi.onGet(/^\/departures\/calendar/).reply(200, {
    today: '2027-01-08',
    items: ['2027-06-12', OTHER_DATE].map((date) => ({ date, pricePerPersonCents: 80_000 })),
    emptyReason: null,
  });
  mockApi.onGet(/departures\?.*date=2027-06-12/).reply(200, { items: [createOffer()] });
  mockApi.onGet(/departures\?.*date=2027-06-19/).reply(200, { items: OTHER_DATE_OFFERS });
  mockDeparture(2).reply(200, createDeparture({ id: 2, date: OTHER_DATE }));
});

function getLastRequestUrl(pathPrefix: string) {
  return mockApi.history.findLast(({ url }) => url?.startsWith(pathPrefix))?.url;
}

describe('dates', () => {
  async function selectOtherDate(user: User) {
    await user.press(screen.getByText('Partenza da Malpensa'));
    await user.press(await screen.findByLabelText(/^sabato 19 giugno, /));
    await screen.findByText(/^Conferma · /);
  }

  test('another date keeps the airport, the room and the extras', async () => {
    const user = await renderProperty();
    await user.press(screen.getByText('Superior vista mare'));
    await user.press(screen.getByText('Assicurazione annullamento'));
    await selectOtherDate(user);

    await user.press(screen.getByText('Conferma · 1.820,00 €'));

    expect(screen.getByRole('button', { name: /Malpensa/ })).toHaveTextContent(/19 – 26 giugno/);
    expect(getLiveTotal()).toHaveTextContent('1.820,00 €');
  });

  test('says so when another date lacks the board', async () => {
    mockDeparture(1).reply(200, createDeparture({ boards: createBoards(), defaultBoard: 'HB' }));
    const user = await renderProperty({ departureId: 1 });
    await selectOtherDate(user);

    await user.press(screen.getByText(/^Conferma · /));

    expect(screen.getByText(/Il trattamento .* selezionato All inclusive/)).toBeOnTheScreen();
  });

  test('closing the sheet keeps the departure', async () => {
    const user = await renderProperty();
    await selectOtherDate(user);

    await user.press(screen.getByLabelText('Chiudi'));

    expect(screen.getByText('12 – 19 giugno · 7 notti')).toBeOnTheScreen();
  });

  test('the calendar starts with the airport and the night count of the trip', async () => {
    await selectOtherDate(await renderProperty());

    expect(getLastRequestUrl('/departures/calendar')).toContain('airports=MXP&nights=7');
  });

  describe('without the airport filter', () => {
    let user: User;
    beforeEach(async () => {
      user = await renderProperty();
      await selectOtherDate(user);
      await user.press(screen.getByText('Solo da Malpensa'));
    });

    test('a day selects its cheapest departure, whose price the calendar shows', () => {
      expect(screen.getByRole('radio', { name: /Bergamo/ })).toBeChecked();
    });

    test('another airport of the day can be selected', async () => {
      await user.press(screen.getByText('Malpensa · 7 notti'));

      expect(screen.getByText('19 – 26 giugno · 7 notti · Malpensa')).toBeOnTheScreen();
    });
  });

  test('a calendar that fails while another sheet is closing shows its error', async () => {
    mockApi.onGet(/^\/departures\/calendar/).networkError();
    const user = await renderProperty();
    await user.press(screen.getByText('Viaggiatori'));
    fireEvent(screen.getByText('Chi viaggia?'), 'show');
    await user.press(screen.getByLabelText('Chiudi'));

    await user.press(screen.getByText('Partenza da Malpensa'));

    expect(await screen.findByText('Riprova')).toBeOnTheScreen();
  });

  test('shouldOpenDates opens the sheet after the screen transition', async () => {
    await renderProperty({ departureId: 1, shouldOpenDates: true });
    expect(screen.queryByText('Date e aeroporti')).not.toBeOnTheScreen();

    expect(await screen.findByText('Partenze di sabato 12 giugno')).toBeOnTheScreen();
  });
});

describe('party', () => {
  async function addTwoAdults(user: User) {
    await user.press(screen.getByText('Viaggiatori'));
    await user.press(screen.getByLabelText('Aumenta: Adulti'));
    await user.press(screen.getByLabelText('Aumenta: Adulti'));
    await user.press(screen.getByText('Conferma'));
    await advanceTime(10);
  }

  test('a link is priced for the last searched party', async () => {
    const prepareState = () => storeSearch({ adultCount: 1, childAges: [5] });

    await renderProperty({ departureId: 1 }, { prepareState });

    expect(getLastRequestUrl('/departures/1')).toBe('/departures/1?adultCount=1&childAges=5');
  });

  test('a room that is too small for the new party is replaced, with the reason', async () => {
    const user = await renderProperty();
    mockDeparture(1).reply(200, createDeparture({}, { adult: 4 }));

    await addTwoAdults(user);

    expect(screen.getByText(/troppo piccola .* selezionato Superior/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Classic/ })).toBeDisabled();
    expect(getLiveTotal()).toHaveTextContent('3.340,00 €');
  });

  test.each([
    ['is loading', () => new Promise<never>(() => {})],
    ['has failed', () => [503]],
  ])('the previous total cannot be booked while the new one %s', async (_name, createResponse) => {
    const user = await renderProperty();
    mockDeparture(1).reply(createResponse);

    await addTwoAdults(user);

    expect(screen.queryByTestId('live-total')).not.toBeOnTheScreen();
    expect(getBookButton()).toBeDisabled();
  });
});

describe('an unbookable departure', () => {
  test.each<[UnbookableReason, string]>([
    ['flight_sold_out', 'Volo al completo'],
    ['hotel_sold_out', 'Hotel al completo'],
    ['sales_closed', 'Vendite chiuse'],
    ['withdrawn', 'Non più in vendita'],
  ])('states %s and offers other dates instead of Book', async (unbookableReason, title) => {
    mockDeparture(1).reply(200, createDeparture({ unbookableReason }));

    await renderProperty();

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText('Vedi altre date')).toBeOnTheScreen();
    expect(screen.queryByText('Prenota')).not.toBeOnTheScreen();
  });

  test('names the seats that are left when they are too few for the party', async () => {
    const changes = { unbookableReason: 'flight_sold_out', availableSeatCount: 1 } as const;
    mockDeparture(1).reply(200, createDeparture(changes));

    await renderProperty();

    expect(screen.getByText(/resta un solo posto/)).toBeOnTheScreen();
  });

  test('suggests two bookings for a party that no room holds', async () => {
    const departure = createDeparture({ unbookableReason: 'party_too_large' }, { adult: 6 });
    mockDeparture(1).reply(200, departure);

    await renderProperty({ departureId: 1, party: { adultCount: 6, childAges: [] } });

    expect(screen.getByText(/ospita 4 persone.*due prenotazioni/)).toBeOnTheScreen();
    expect(screen.getByText('Modifica i viaggiatori')).toBeOnTheScreen();
  });
});
