import { screen } from '@testing-library/react-native';

import {
  createOffers,
  createPriceCalendar,
  listOfferRequests,
} from '../../testing/fixtures/search';
import { pressButton, pressControl } from '../../testing/pressControl';
import { advanceTime } from '../../testing/renderApp';
import { EXACT_DATE, renderResults } from '../../testing/resultsScreen';
import { createTestServices } from '../../testing/services';

const SLOW_RESPONSE_MS = 10_000;
const FLEXIBLE_DATES = { dateFrom: '2027-06-09', dateTo: '2027-06-15' };

/** Answers a search for 13 June slowly, and names each offer after its date. */
async function getOffersByDate(query) {
  if (query.get('dateFrom') === '2027-06-13') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }
  return createOffers(1, query.get('dateFrom'));
}

test('the lowest nearby price is marked', async () => {
  await renderResults({ criteria: EXACT_DATE });

  expect(screen.getByRole('checkbox', { name: /prezzo più basso/ })).toHaveAccessibleName(
    /^martedì 15 giugno, da 779,00/,
  );
});

test('a date narrows the search', async () => {
  await renderResults({ criteria: FLEXIBLE_DATES });

  await pressControl('checkbox', /^martedì 15 giugno/);

  expect(screen.getByText('15 giugno · 2 adulti')).toBeOnTheScreen();
});

test('a second tap restores the searched dates', async () => {
  await renderResults({ criteria: FLEXIBLE_DATES });

  await pressControl('checkbox', /^martedì 15 giugno/);
  await pressControl('checkbox', /^martedì 15 giugno/);

  expect(screen.getByText('9 – 15 giugno · 2 adulti')).toBeOnTheScreen();
});

test('a second tap restores dates that were widened after the search', async () => {
  await renderResults({
    criteria: { dateFrom: '2027-06-20', dateTo: '2027-06-20' },
    getOffers: (query) => createOffers(query.get('dateFrom') === '2027-06-20' ? 0 : 1),
  });
  await pressButton('Allarga a ±7 giorni');

  await pressControl('checkbox', /^martedì 15 giugno/);
  await pressControl('checkbox', /^martedì 15 giugno/);

  expect(screen.getByText('13 – 27 giugno · 2 adulti')).toBeOnTheScreen();
});

test('the previous offers stay visible while new ones load', async () => {
  await renderResults({ criteria: EXACT_DATE, getOffers: getOffersByDate });

  await pressControl('checkbox', /^domenica 13 giugno/);
  expect(screen.getByText('2027-06-12 1')).toBeOnTheScreen();

  await advanceTime(SLOW_RESPONSE_MS);
  expect(await screen.findByText('2027-06-13 1')).toBeOnTheScreen();
});

test('retrying a failed search also loads the dates', async () => {
  const error = new Error('Service unavailable');
  await renderResults({
    getOffers: jest.fn(() => createOffers(1)).mockRejectedValueOnce(error),
    getCalendar: jest.fn(() => createPriceCalendar()).mockRejectedValueOnce(error),
  });

  await pressButton('Riprova');

  expect(await screen.findByLabelText('Date vicine')).toBeOnTheScreen();
});

test('offline, the count of the previous search is hidden', async () => {
  const services = createTestServices();
  await renderResults({ criteria: EXACT_DATE, services });
  await services.connectivity.setIsOnline(false);

  await pressControl('checkbox', /^domenica 13 giugno/);

  expect(screen.queryByText('3 strutture')).not.toBeOnTheScreen();
});

test('a superseded search is cancelled and never replaces the newer one', async () => {
  await renderResults({ criteria: EXACT_DATE, getOffers: getOffersByDate });

  await pressControl('checkbox', /^domenica 13 giugno/);
  await pressControl('checkbox', /^martedì 15 giugno/);
  await advanceTime(SLOW_RESPONSE_MS);

  expect(listOfferRequests().map(({ signal }) => signal.aborted)).toEqual([false, true, false]);
  expect(screen.getByText('2027-06-15 1')).toBeOnTheScreen();
});
