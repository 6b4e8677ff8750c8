import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useBookingDraftStore } from '../../store/bookingDraft';
import { addFavourite } from '../../store/favourites';
import { mockPrices, saveOffers } from '../../testing/favourites';
import { createNumberedOffer } from '../../testing/fixtures/favourites';
import { navigationRef, renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

function renderComparison(options: Parameters<typeof renderApp>[0] = {}, width = 390) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
  return renderApp({
    routes: [{ name: 'Comparison', params: { departureIds: [1, 2, 3] } }],
    prepareState: () => saveOffers(3),
    ...options,
  });
}

function getCells(criterion: string) {
  return screen.getAllByTestId(`comparison-${criterion}`);
}

beforeEach(() => mockPrices());

test('every row shows its value', async () => {
  await renderComparison();

  const expectedTexts = {
    total: /1\.600,00\s€per 2\sadulti/,
    pricePerPerson: /800,00/,
    deposit: /400,00/,
    dates: /12 giu – 19 giu7 notti/,
    airport: /Malpensa/,
    out: /07:10 – 12:35Diretto/,
    back: /13:30 – 17:10Diretto/,
    board: /All inclusive/,
    room: /Classic vista giardino/,
    rating: /8,8/,
    beach: /Sabbia fine/,
    amenities: /2 servizi/,
  };
  for (const [criterion, expectedText] of Object.entries(expectedTexts)) {
    expect(getCells(criterion)[0]).toHaveTextContent(expectedText);
  }
  expect(screen.getAllByLabelText('4 stelle')).toHaveLength(3);
});

test('only the best value is marked, in words', async () => {
  mockPrices({ 2: { totalCents: 148_000 } });

  await renderComparison();

  expect(getCells('total')[1]).toContainElement(screen.getByText('Più basso'));
});

test('different parties are named and no price is marked', async () => {
  mockPrices({ 3: { totalCents: 200_000 } });

  await renderComparison({
    prepareState() {
      saveOffers(2);
      addFavourite(createNumberedOffer(3), { adultCount: 2, childAges: [8] });
    },
  });

  expect(screen.getByText('I viaggiatori non sono gli stessi')).toBeOnTheScreen();
  expect(getCells('total')[2]).toHaveTextContent(/per 2\sadulti, 1\sbambino \(8\sanni\)/);
  expect(screen.queryByText('Più basso')).toBeNull();
});

test('booking starts checkout with the saved selection and the current total', async () => {
  mockPrices({ 2: { totalCents: 148_000 } });
  const user = await renderComparison();

  await user.press(screen.getByLabelText('Prenota: Hotel 2'));

  expect(navigationRef.getCurrentRoute()?.params).toEqual({ nextRoute: 'CheckoutTravellers' });
  expect(useBookingDraftStore.getState().draft).toMatchObject({
    departure: { id: 2 },
    roomCode: 'classic-garden',
    totalCents: 148_000,
  });
});

test('a sold-out entry shows its reason and cannot be booked', async () => {
  mockPrices({ 2: { unbookableReason: 'flight_sold_out' } });

  await renderComparison();

  expect(getCells('total')[1]).toHaveTextContent(/Volo al completo$/);
  expect(screen.queryByLabelText('Prenota: Hotel 2')).toBeNull();
});

test('two departures of one property are told apart by date and airport', async () => {
  mockPrices({ 2: { property: createNumberedOffer(1).property, date: '2027-07-03' } });

  await renderComparison();

  expect(screen.getByLabelText('Prenota: Hotel 1 · 3 lug · MXP')).toBeOnTheScreen();
});

test.each([
  [320, 1],
  [390, 2],
])(
  'at width %d and font scale %d booking goes through a sheet of names and totals',
  async (width, fontScale) => {
    mockPrices({ 3: { totalCents: 148_000 } });
    const user = await renderComparison({ services: createTestServices({ fontScale }) }, width);

    await user.press(screen.getByLabelText('Scegli e prenota'));
    await user.press(await screen.findByRole('button', { name: /1\.480,00\s€\sper 2 adulti/ }));

    expect(useBookingDraftStore.getState().draft).toMatchObject({ departure: { id: 3 } });
  },
);

test('booking is disabled offline', async () => {
  const services = createTestServices();
  await renderComparison({ services });

  await services.connectivity.setIsOnline(false);

  expect(screen.getByLabelText('Prenota: Hotel 1')).toBeDisabled();
});

test('a single remaining favourite leads back to the list', async () => {
  await renderComparison({ prepareState: () => saveOffers(1) });

  expect(screen.getByLabelText('Torna ai preferiti')).toBeOnTheScreen();
});
