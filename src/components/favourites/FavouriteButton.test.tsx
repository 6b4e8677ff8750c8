import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Profiler } from 'react';

import { getFavourites } from '../../store/favourites';
import { useToastStore } from '../../store/toast';
import { getRemoveButton, getSaveButton, saveOffers } from '../../testing/favourites';
import { createNumberedOffer } from '../../testing/fixtures/favourites';
import { renderApp, stopApp } from '../../testing/renderApp';
import { OfferCard } from '../offer';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const PARTY = { adultCount: 2, childAges: [5] };
const onRender = jest.fn();

function renderCards(departureIds: number[], prepareState?: () => void) {
  const cards = departureIds.map((departureId, index) => (
    <Profiler key={index} id={`card-${departureId}`} onRender={onRender}>
      <OfferCard offer={createNumberedOffer(departureId)} party={PARTY} />
    </Profiler>
  ));
  return renderApp({ element: <NavigationContainer>{cards}</NavigationContainer>, prepareState });
}

test('a heart saves the party, room, board and total', async () => {
  const user = await renderCards([1]);

  await user.press(getSaveButton(1));

  expect(getFavourites()).toMatchObject([
    { departureId: 1, ...PARTY, roomCode: 'classic-garden', board: 'AI', savedTotalCents: 160_000 },
  ]);
});

test('a heart gives haptic feedback', async () => {
  const user = await renderCards([1]);

  await user.press(getSaveButton(1));

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a heart renders only its own card again', async () => {
  const user = await renderCards([1, 2, 3]);
  onRender.mockClear();

  await user.press(getSaveButton(2));

  expect(new Set(onRender.mock.calls.map(([id]) => id))).toEqual(new Set(['card-2']));
});

test('every heart of a departure shows the same state', async () => {
  const user = await renderCards([1, 1]);

  await user.press(screen.getAllByLabelText(/^Salva nei preferiti/)[0]!);

  expect(screen.getAllByLabelText(/^Rimuovi dai preferiti/)).toHaveLength(2);
});

test('a favourite survives a restart', async () => {
  const user = await renderCards([1]);
  await user.press(getSaveButton(1));
  await stopApp();

  await renderCards([1]);

  expect(getRemoveButton(1)).toBeOnTheScreen();
});

test('the 200th favourite is saved', async () => {
  const user = await renderCards([200], () => saveOffers(199));

  await user.press(getSaveButton(200));

  expect(getFavourites()).toHaveLength(200);
});

test('the 201st favourite is refused, with the limit and a link to the list', async () => {
  const user = await renderCards([201], () => saveOffers(200));

  await user.press(getSaveButton(201));

  expect(getFavourites()).toHaveLength(200);
  expect(useToastStore.getState().toast).toMatchObject({
    message: expect.stringContaining('limite di 200'),
    action: { label: 'Vedi la lista' },
  });
});
