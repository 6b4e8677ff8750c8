import { RangeSlider } from '@react-native-assets/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOffers, getLastOfferQuery } from '../../testing/fixtures/search';
import { pressButton, pressControl } from '../../testing/pressControl';
import { renderResults } from '../../testing/resultsScreen';

test('the sheet counts its draft before it is applied', async () => {
  await renderResults({ getOffers: (query) => createOffers(query.has('boards') ? 1 : 3) });

  await pressButton('Filtri');
  await pressControl('checkbox', 'Mezza pensione');

  expect(await screen.findByRole('button', { name: 'Mostra 1 struttura' })).toBeOnTheScreen();
  expect(screen.getByText('3 strutture')).toBeOnTheScreen();
});

test('every field of the sheet reaches the search', async () => {
  const user = await renderResults();

  await pressButton('Filtri');
  await user.paste(screen.getByLabelText('Prezzo minimo'), '900 €');
  await user.paste(screen.getByLabelText('Prezzo massimo'), '1.200');
  for (const name of [
    'All inclusive',
    '8,5+',
    '4 stelle',
    'Spa',
    'Last minute',
    /^Gestione italiana/,
  ]) {
    await pressControl('checkbox', name);
  }
  await pressButton(/^Mostra/);

  expect(Object.fromEntries(getLastOfferQuery())).toMatchObject({
    minPricePerPersonCents: '90000',
    maxPricePerPersonCents: '120000',
    boards: 'AI',
    minRating: '8.5',
    minStars: '4',
    amenities: 'spa',
    tags: 'lastminute',
    italianResort: 'true',
    offset: '0',
  });
});

test('the slider changes one bound and keeps the typed one', async () => {
  await renderResults({ criteria: { maxPricePerPersonCents: 512_300 } });
  await pressButton(/^Filtri/);

  const minThumb = screen.getByLabelText('min', { includeHiddenElements: true });
  fireEvent(minThumb, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(await screen.findByLabelText('Prezzo minimo')).toHaveDisplayValue('50');
  expect(screen.getByLabelText('Prezzo massimo')).toHaveDisplayValue('5.123');
});

test('the sheet does not scroll while the slider is held', async () => {
  await renderResults();
  await pressButton(/^Filtri/);

  act(() => screen.UNSAFE_getByType(RangeSlider.type).props.onSlidingStart());

  expect(screen.UNSAFE_queryAllByProps({ scrollEnabled: false })).not.toHaveLength(0);
});

test('a maximum below the minimum is explained and keeps the typed text', async () => {
  const user = await renderResults({ criteria: { minPricePerPersonCents: 90_000 } });

  await pressButton(/^Filtri/);
  await user.paste(screen.getByLabelText('Prezzo massimo'), '500');
  await pressButton('Controlla il prezzo');

  expect(screen.getByText('Non può essere più basso del minimo.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Prezzo massimo')).toHaveDisplayValue('500');
});

test.each([
  ['Last minute', { tags: ['lastminute'] }],
  ['Al mare', { isSeaside: true }],
  ['1 meta esclusa', { excludedDestinationIds: ['egypt'] }],
])('the chip "%s" removes its filter', async (label, criteria) => {
  await renderResults({ criteria });

  await pressButton(`Rimuovi il filtro: ${label}`);

  expect(getLastOfferQuery().toString()).toBe('limit=20&offset=0');
});

test('the chosen sort order is requested', async () => {
  await renderResults();

  await pressButton('Ordina per: Prezzo');
  await pressControl('radio', /^Voto/);

  expect(getLastOfferQuery().get('sort')).toBe('rating');
});
