import { fireEvent, screen } from '@testing-library/react-native';

import { useSearchStore } from '../../store/search';
import { createPriceCalendar, getLastOfferQuery } from '../../testing/fixtures/search';
import { pressButton, pressControl } from '../../testing/pressControl';
import { advanceTime } from '../../testing/renderApp';
import { renderSearch } from '../../testing/searchScreen';

const EMPTY_DAY = { dateFrom: '2027-06-10', dateTo: '2027-06-10' };

function getSearchedDates() {
  const query = getLastOfferQuery();
  return [query.get('dateFrom'), query.get('dateTo')];
}

function createCalendarHandler(parameterName, emptyReason) {
  return (query) => createPriceCalendar(query.has(parameterName) ? { items: [], emptyReason } : {});
}

describe('dates', () => {
  test.each([
    ['Data esatta', ['2027-06-12', '2027-06-12']],
    ['±3 giorni', ['2027-06-09', '2027-06-15']],
    ['±7 giorni', ['2027-06-05', '2027-06-19']],
  ])('"%s" around 12 June searches %j', async (flexibility, expectedDates) => {
    await renderSearch();

    await pressButton(/^Data di partenza/);
    await pressControl('radio', flexibility);
    await pressControl('radio', /^sabato 12 giugno/);
    await pressButton(/^Conferma/);

    expect(getSearchedDates()).toEqual(expectedDates);
  });

  test('"whole month" searches the month reached through its price', async () => {
    await renderSearch();

    await pressButton(/^Data di partenza/);
    await pressButton(/^agosto 2027, da 1.200,00/);
    await pressButton('Tutto il mese');
    await pressButton('Conferma agosto 2027');

    expect(getSearchedDates()).toEqual(['2027-08-01', '2027-08-31']);
  });

  test.each([
    ['2027-05-20', [null, null]],
    ['2027-05-21', ['2027-05-15', '2027-05-21']],
  ])('on 20 May, stored dates that end on %s become %j', async (dateTo, expectedDates) => {
    await renderSearch({ criteria: { dateFrom: '2027-05-15', dateTo } });
    await advanceTime(100);

    const { criteria } = useSearchStore.getState();
    expect([criteria.dateFrom, criteria.dateTo]).toEqual(expectedDates);
  });

  test('a calendar that fails before its sheet appears offers a retry', async () => {
    await renderSearch({ getCalendar: () => Promise.reject(new Error('Service unavailable')) });
    // The date sheet waits for this one to fade out.
    await pressButton(/^Partenza da/);
    fireEvent(screen.getByLabelText('Da dove parti?'), 'show');
    await pressButton('Chiudi');

    await pressButton(/^Data di partenza/);

    expect(await screen.findByRole('button', { name: 'Riprova' })).toBeOnTheScreen();
  });

  test('chosen dates can be made open again', async () => {
    await renderSearch({ criteria: EMPTY_DAY });

    await pressButton(/^Data di partenza/);
    await pressButton('Non ho ancora una data');

    expect(getSearchedDates()).toEqual([null, null]);
  });

  test('an arbitrary window passes through the calendar unchanged', async () => {
    await renderSearch({ criteria: { dateFrom: '2027-06-18', dateTo: '2027-07-04' } });

    await pressButton(/^Data di partenza/);
    await pressButton('Conferma 18 giu – 4 lug');

    expect(getSearchedDates()).toEqual(['2027-06-18', '2027-07-04']);
  });
});

describe('a search without departures', () => {
  test('a nearest date replaces the empty day in one tap', async () => {
    await renderSearch({ criteria: EMPTY_DAY });
    expect(await screen.findByText('Nessuna partenza il 10 giugno')).toBeOnTheScreen();

    await pressButton(/^sabato 12 giugno, da 800,00/);

    expect(screen.queryByText(/^Nessuna partenza/)).not.toBeOnTheScreen();
    expect(getSearchedDates()).toEqual(['2027-06-12', '2027-06-12']);
  });

  test('the button searches the narrowest window that has departures', async () => {
    await renderSearch({ criteria: EMPTY_DAY });

    await pressButton('Cerca con ±3 giorni · 3 strutture');

    expect(screen.getByText('7 – 13 giugno · 2 adulti')).toBeOnTheScreen();
  });

  test.each([
    ['airports', { airports: ['BRI'] }, 'Includi tutti gli aeroporti'],
    ['nights', { nights: [10] }, 'Includi tutte le durate'],
    ['filters', { minStars: 5 }, 'Rimuovi i filtri'],
  ])('the cause "%s" is removed in one tap', async (reason, criteria, actionLabel) => {
    const [parameterName] = Object.keys(criteria);
    await renderSearch({ criteria, getCalendar: createCalendarHandler(parameterName, reason) });

    await pressButton(actionLabel);

    expect(await screen.findByRole('button', { name: 'Cerca · 3 strutture' })).toBeEnabled();
    expect(getLastOfferQuery().has(parameterName)).toBe(false);
  });

  test('a party that fits no room is told to split, and cannot search', async () => {
    await renderSearch({
      criteria: { adultCount: 8 },
      getCalendar: createCalendarHandler('adultCount', 'party'),
      getOffers: () => [],
    });

    expect(await screen.findByText(/due prenotazioni/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Nessuna struttura' })).toBeDisabled();
  });
});
