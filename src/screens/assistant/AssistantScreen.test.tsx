import { fireEvent, screen } from '@testing-library/react-native';

import type { CriteriaSuggestion, Interpretation, SearchCriteria } from '../../../api/generated';
import { useSearchStore } from '../../store/search';
import {
  createDestination,
  createOffers,
  getLastOfferQuery,
  mockSearchApi,
} from '../../testing/fixtures/search';
import { pressButton, pressControl } from '../../testing/pressControl';
import { advanceTime, mockApi, navigationRef, renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

const DESCRIPTION = 'A settembre per una settimana con i bimbi';
const SAMPLE_PROMPT = 'Mare a settembre, una settimana, con bambini';
const CRITERIA: SearchCriteria = {
  dateFrom: '2027-09-01',
  dateTo: '2027-09-30',
  nights: [7],
  adultCount: 2,
  childAges: [8],
};
const EMPTY_LABELS = { destination: null, excludedDestinations: [], airports: [] };

function mockInterpretation(overrides: Partial<Interpretation> = {}) {
  mockApi.onPost('/assistant').reply(200, {
    ...EMPTY_LABELS,
    criteria: CRITERIA,
    assumedFields: ['childAges'],
    unofferedCountries: [],
    ...overrides,
  });
}

function mockExclusion() {
  mockInterpretation({
    criteria: { ...CRITERIA, excludedDestinationIds: ['egypt'] },
    excludedDestinations: [createDestination({ destinationId: 'egypt', name: 'Egitto' })],
  });
}

/** Only a search for 10 nights has offers. */
function mockNoMatch(suggestion: CriteriaSuggestion | null) {
  mockSearchApi({ getOffers: (query) => createOffers(query.get('nights') === '10' ? 2 : 0) });
  mockApi.onPost('/assistant/suggestion').reply(200, { suggestion });
}

function getField() {
  return screen.getByLabelText('Descrivi la tua vacanza');
}

function renderAssistant(services = createTestServices()) {
  return renderApp({ routes: [{ name: 'Assistant' }], services });
}

async function submitDescription(services = createTestServices()) {
  const user = await renderAssistant(services);
  fireEvent.changeText(getField(), DESCRIPTION);
  await user.press(screen.getByLabelText('Trova la mia vacanza'));
  return user;
}

beforeEach(() => {
  mockInterpretation();
});

describe('with matches', () => {
  beforeEach(() => {
    mockSearchApi({ getOffers: () => createOffers(5) });
  });

  test('a sample prompt is submitted in one tap', async () => {
    const user = await renderAssistant();

    await user.press(screen.getByText(SAMPLE_PROMPT));

    await screen.findByText('Ecco cosa ho capito');
    expect(JSON.parse(mockApi.history.post[0].data)).toEqual({ text: SAMPLE_PROMPT });
  });

  test('text that a sample prompt replaced can be restored', async () => {
    const user = await renderAssistant();
    fireEvent.changeText(getField(), DESCRIPTION);
    await user.press(screen.getByText(SAMPLE_PROMPT));

    await user.press(await screen.findByLabelText('Ripristina'));

    expect(getField()).toHaveDisplayValue(DESCRIPTION);
  });

  test('only assumed values are marked', async () => {
    await submitDescription();

    expect(
      await screen.findByLabelText('Modifica: 1 bambino · 8 anni (ipotizzato)'),
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/ipotizzato/)).toHaveLength(1);
  });

  test('the first three offers are shown with the total count', async () => {
    await submitDescription();

    expect(await screen.findAllByTestId('offer-card')).toHaveLength(3);
    expect(screen.getByText('5 strutture per 2 adulti, 1 bambino')).toBeOnTheScreen();
  });

  test('removing a chip searches without its criterion', async () => {
    const user = await submitDescription();

    await user.press(await screen.findByLabelText('Rimuovi: 7 notti'));

    await screen.findByText('Hotel 1');
    expect(getLastOfferQuery().has('nights')).toBe(false);
    expect(getLastOfferQuery().get('dateFrom')).toBe('2027-09-01');
  });

  test('a value confirmed in its sheet is no longer assumed', async () => {
    const user = await submitDescription();

    await user.press(await screen.findByLabelText(/ipotizzato/));
    await user.press(await screen.findByLabelText('Conferma'));

    expect(await screen.findByLabelText('Modifica: 1 bambino · 8 anni')).toBeOnTheScreen();
  });

  test('closing the nights sheet discards its draft', async () => {
    await submitDescription();
    await pressButton('Modifica: 7 notti');
    await pressControl('checkbox', '14 notti');

    await pressButton('Chiudi');

    expect(screen.getByLabelText('Modifica: 7 notti')).toBeOnTheScreen();
  });

  test('a description without a known destination shows that it searches anywhere', async () => {
    await submitDescription();

    expect(await screen.findByLabelText('Modifica: Ovunque')).toBeOnTheScreen();
  });

  test('a country that is not on sale is named', async () => {
    mockInterpretation({ unofferedCountries: ['Thailandia'] });
    await submitDescription();

    expect(await screen.findByText('Thailandia: per ora non ci andiamo')).toBeOnTheScreen();
  });

  test('an exclusion names its destinations', async () => {
    mockExclusion();
    await submitDescription();

    expect(await screen.findByText('Tranne Egitto')).toBeOnTheScreen();
  });

  test('a selected destination replaces the exclusions', async () => {
    mockExclusion();
    const user = await submitDescription();

    await user.press(await screen.findByLabelText('Modifica: Tranne Egitto'));
    await user.press(await screen.findByText('Marsa Alam'));

    await screen.findByLabelText('Modifica: Marsa Alam');
    await screen.findByText('Hotel 1');
    expect(getLastOfferQuery().get('destinationId')).toBe('marsa-alam');
    expect(getLastOfferQuery().has('excludedDestinationIds')).toBe(false);
  });

  test('"see results" opens Results with the edited criteria', async () => {
    const user = await submitDescription();
    await user.press(await screen.findByLabelText('Rimuovi: 7 notti'));

    await user.press(screen.getByLabelText('Vedi i risultati'));

    await advanceTime(100);
    expect(navigationRef.getCurrentRoute()?.name).toBe('Results');
    expect(useSearchStore.getState().criteria).toEqual({ ...CRITERIA, nights: [] });
  });

  test('edited text must be submitted before Results opens', async () => {
    await submitDescription();
    await screen.findByText('Hotel 1');

    fireEvent.changeText(getField(), 'A ottobre');

    expect(screen.queryByLabelText('Vedi i risultati')).toBeNull();
    expect(screen.getByLabelText('Trova la mia vacanza')).toBeEnabled();
  });

  test('clearing the text shows the sample prompts again', async () => {
    const user = await submitDescription();
    await screen.findByText('Hotel 1');

    await user.press(screen.getByLabelText('Cancella il testo'));

    expect(getField()).toHaveDisplayValue('');
    expect(await screen.findByText(SAMPLE_PROMPT)).toBeOnTheScreen();
  });
});

describe('without a match', () => {
  const suggestion: CriteriaSuggestion = {
    ...EMPTY_LABELS,
    criteria: { ...CRITERIA, nights: [10], dateFrom: '2027-10-08', dateTo: '2027-10-08' },
    changedFields: ['dates', 'nights'],
    matchCount: 2,
  };

  test('each suggested change is described', async () => {
    mockNoMatch(suggestion);
    await submitDescription();

    expect(await screen.findByText('Partire l’8 ottobre')).toBeOnTheScreen();
    expect(screen.getByText('Restare 10 notti')).toBeOnTheScreen();
  });

  test('one tap applies the suggestion', async () => {
    mockNoMatch(suggestion);
    const user = await submitDescription();

    await user.press(await screen.findByLabelText('Applica le modifiche'));

    expect(await screen.findAllByTestId('offer-card')).toHaveLength(2);
    expect(screen.getByLabelText('Modifica: 10 notti')).toBeOnTheScreen();
  });

  test('a party that fits no room is advised to make two bookings', async () => {
    mockNoMatch(null);
    await submitDescription();

    expect(await screen.findByText(/due prenotazioni/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('text that is not understood is kept, beside the sample prompts', async () => {
    mockApi.onPost('/assistant').reply(422, { code: 'text_not_understood', message: '' });
    await submitDescription();

    expect(await screen.findByText(/Non ho capito/)).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue(DESCRIPTION);
    expect(screen.getByText(SAMPLE_PROMPT)).toBeOnTheScreen();
  });

  test('a retry after a network error sends the same text', async () => {
    mockApi.onPost('/assistant').networkError();
    const user = await submitDescription();
    const retryButton = await screen.findByLabelText('Riprova');
    mockInterpretation();

    await user.press(retryButton);

    await screen.findByText('Ecco cosa ho capito');
    expect(JSON.parse(mockApi.history.post[1].data)).toEqual({ text: DESCRIPTION });
  });

  test('the return key sends no request for an empty field', async () => {
    await renderApp({ routes: [{ name: 'Assistant' }] });

    fireEvent(getField(), 'submitEditing');
    await advanceTime(0);

    expect(mockApi.history.post).toHaveLength(0);
  });

  test('text written offline can be submitted once the connection returns', async () => {
    const services = createTestServices({ isOnline: false });
    await submitDescription(services);
    expect(mockApi.history.post).toHaveLength(0);

    await services.connectivity.setIsOnline(true);

    expect(getField()).toHaveDisplayValue(DESCRIPTION);
    expect(screen.getByLabelText('Trova la mia vacanza')).toBeEnabled();
  });
});
