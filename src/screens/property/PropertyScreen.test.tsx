import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createDeparture, createFlights } from '../../testing/fixtures/departures';
import { createPropertyDetail, createReview } from '../../testing/fixtures/properties';
import {
  getBookButton,
  getLiveTotal,
  mockDeparture,
  mockPropertyApi,
  renderProperty,
} from '../../testing/propertyScreen';
import { advanceTime, mockApi, navigationRef } from '../../testing/renderApp';

const PROPERTY_PATH = '/properties/baia-dei-coralli-resort';

beforeEach(mockPropertyApi);

describe('loading', () => {
  test('shows the name and the total of the card before any response', async () => {
    mockApi.reset();
    mockApi.onGet().reply(() => new Promise(() => {}));

    await renderProperty();

    expect(screen.getByText('Baia dei Coralli Resort')).toBeOnTheScreen();
    expect(getLiveTotal()).toHaveTextContent('1.600,00 €');
  });

  test('a link shows a skeleton until the departure loads', async () => {
    mockDeparture(1).reply(() => new Promise(() => {}));

    await renderProperty({ departureId: 1 });

    expect(screen.getByLabelText('Caricamento in corso')).toBeOnTheScreen();
  });

  test('a second link replaces the departure on screen', async () => {
    mockDeparture(2).reply(200, createDeparture({ id: 2, date: '2027-07-03' }));
    await renderProperty();

    act(() => navigationRef.navigate('Property', { departureId: 2 }));

    expect(await screen.findByText('3 – 10 luglio · 7 notti')).toBeOnTheScreen();
  });

  test('a link to an unknown departure leads to Search', async () => {
    mockDeparture(9).reply(404, { code: 'not_found', message: 'departure 9 does not exist' });
    const user = await renderProperty({ departureId: 9 });

    await user.press(screen.getByText('Cerca un’altra vacanza'));

    expect(navigationRef.getCurrentRoute()?.name).toBe('Search');
  });

  test('a departure that failed to load can be retried', async () => {
    mockDeparture(1).networkError();
    const user = await renderProperty();
    mockPropertyApi();

    await user.press(screen.getByText('Riprova'));

    expect(await screen.findByText('Classic vista giardino')).toBeOnTheScreen();
  });

  test('the departure can be booked when only the description fails to load', async () => {
    mockApi.onGet(PROPERTY_PATH).networkError();

    await renderProperty();

    expect(screen.getByText('Riprova')).toBeOnTheScreen();
    expect(getBookButton()).toBeEnabled();
  });
});

describe('content', () => {
  test('omits a facility that the property lacks', async () => {
    mockApi.onGet(PROPERTY_PATH).reply(200, createPropertyDetail({ beach: null }));

    await renderProperty();

    expect(screen.getByText('Due piscine, una riscaldata.')).toBeOnTheScreen();
    expect(screen.queryByText('Spiaggia')).not.toBeOnTheScreen();
  });

  test('an overnight flight shows its local times, its stop and +1', async () => {
    const [outbound, inbound] = createFlights();
    const overnightLeg = {
      ...outbound,
      depart: '2027-06-12T21:40:00',
      arrive: '2027-06-13T06:45:00',
      arrivalDayOffset: 1,
      durationMinutes: 485,
      stops: 1,
    };
    mockDeparture(1).reply(200, createDeparture({ flights: [overnightLeg, inbound] }));

    await renderProperty();

    expect(screen.getByLabelText(/^Andata/)).toHaveTextContent(/21:40.*1 scalo · 8 h 05.*06:45\+1/);
  });

  test('a trip a year away shows its year', async () => {
    mockDeparture(1).reply(200, createDeparture({ date: '2028-01-05' }));

    await renderProperty();

    expect(screen.getByText(/^5 – 12 gennaio\s2028/)).toBeOnTheScreen();
  });

  test('marks only a room that is really scarce', async () => {
    const departure = createDeparture();
    departure.rooms[1]!.availableCount = 2;
    mockDeparture(1).reply(200, departure);

    await renderProperty();

    expect(screen.getByRole('radio', { name: /Ultim/ })).toHaveTextContent(/Superior.*Ultime 2/);
  });

  test('links to the page of its locality', async () => {
    const user = await renderProperty();

    await user.press(screen.getByText('Scopri Marsa Alam'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Destination',
      params: { region: 'red_sea_egypt', destinationId: 'marsa-alam' },
    });
  });
});

describe('gallery', () => {
  test('the counter follows a swipe', async () => {
    const user = await renderProperty();

    await user.scrollTo(screen.getByTestId('photo-pager'), { x: Dimensions.get('window').width });

    expect(screen.getByText('2 / 3', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a thumbnail selects its photo in the full-screen gallery', async () => {
    const user = await renderProperty();
    await user.press(screen.getByLabelText('Ingrandisci la foto 1 di 3'));

    await user.press(screen.getByRole('radio', { name: 'Foto 3 di 3' }));

    expect(screen.getByText('Foto 3 di 3')).toBeOnTheScreen();
  });
});

describe('reviews', () => {
  const firstPage = {
    totalCount: 21,
    items: Array.from({ length: 20 }, (_, reviewIndex) => createReview(reviewIndex + 1)),
  };
  const lastPage = { totalCount: 21, items: [createReview(21)] };

  async function openReviewsAndReachEnd() {
    mockApi.onGet(/reviews.*offset=0/).reply(200, firstPage);
    const user = await renderProperty();
    await user.press(screen.getByText('Leggi tutti i commenti'));
    await screen.findByText('21 commenti, dal più recente');
    fireEvent(screen.getByTestId('review-list'), 'endReached');
    await advanceTime(10);
  }

  test('the end of the list loads the next page', async () => {
    mockApi.onGet(/reviews.*offset=20/).reply(200, lastPage);

    await openReviewsAndReachEnd();

    expect(screen.getByTestId('review-list').props.data).toHaveLength(21);
  });

  test('a page that fails keeps the loaded reviews and offers a retry', async () => {
    mockApi.onGet(/reviews.*offset=20/).networkError();

    await openReviewsAndReachEnd();

    expect(screen.getByText('Commento numero 2')).toBeOnTheScreen();
    expect(screen.getByText('Riprova')).toBeOnTheScreen();
  });
});
