import { screen } from '@testing-library/react-native';

import { createDeparture } from './fixtures/departures';
import { createOffer } from './fixtures/offers';
import { createPropertyDetail } from './fixtures/properties';
import { advanceTime, mockApi, renderApp } from './renderApp';
import type { Offer } from '../../api/generated';
import type { PropertyParams } from '../hooks/property/usePropertyChoices';
import { DEFAULT_PARTY } from '../utils/party';

/** Serves the property, and departure 1 for two adults. A later handler for a path replaces it. */
export function mockPropertyApi() {
  mockApi.onGet('/properties/baia-dei-coralli-resort').reply(200, createPropertyDetail());
  mockDeparture(1).reply(200, createDeparture());
}

export function mockDeparture(departureId: number) {
  return mockApi.onGet(new RegExp(`^/departures/${departureId}\\b`));
}

export function createCardParams(overrides: Partial<Offer> = {}): PropertyParams {
  const offer = createOffer(overrides);
  const { departureId, roomCode, board } = offer;
  return { departureId, party: DEFAULT_PARTY, roomCode, board, offer };
}

export async function renderProperty(
  params: PropertyParams = createCardParams(),
  options: Parameters<typeof renderApp>[0] = {},
) {
  const user = await renderApp({ ...options, routes: [{ name: 'Property', params }] });
  await advanceTime(10);
  return user;
}

export function getLiveTotal() {
  return screen.getByTestId('live-total');
}

export function getBookButton() {
  return screen.getByLabelText('Prenota');
}
