import { expect, type Locator, type Page } from '@playwright/test';

import type { Account, Backend } from './backend';
import { getToday } from './catalogue';
import { pressButton } from './search';
import {
  listFavourites,
  searchDepartures,
  syncFavourites,
  type Favourite,
  type Offer,
} from '../../api/generated';
import { addDays } from '../../src/utils/dates';
import { DEFAULT_PARTY } from '../../src/utils/party';

/** Returns the cheapest offer of a destination, later than the reference offers. */
export async function findOffer(backend: Backend, destinationId: string): Promise<Offer> {
  const dateFrom = addDays(await getToday(backend), 120);
  const query = { destinationId, dateFrom, limit: 1 };
  const { data } = await searchDepartures({ client: backend.client, query });
  return data.items[0]!;
}

/** Saves `offer` for two adults, as another phone of `account` would. */
export async function saveToAccount(
  { client }: Account,
  { departureId, roomCode, board, totalCents }: Offer,
  overrides: Partial<Favourite> = {},
): Promise<void> {
  const savedAt = new Date().toISOString();
  const selection = { departureId, roomCode, board, ...DEFAULT_PARTY };
  const favourite = { ...selection, savedTotalCents: totalCents, savedAt, changedAt: savedAt };
  await syncFavourites({ client, body: { additions: [{ ...favourite, ...overrides }] } });
}

export async function listAccountDepartureIds({ client }: Account): Promise<number[]> {
  const { data } = await listFavourites({ client });
  return data.items.map(({ departureId }) => departureId);
}

export async function saveFromProperty(page: Page, offer: Offer): Promise<void> {
  await page.goto(`/departures/${offer.departureId}`);
  await pressButton(page, `Salva nei preferiti: ${offer.property.name}`);
  await expect(getRemoveButton(page, offer)).toBeVisible();
}

export function getRemoveButton(page: Page, { property }: Offer): Locator {
  return page.getByRole('button', { name: `Rimuovi dai preferiti: ${property.name}` });
}

export function getFavouriteCards(page: Page): Locator {
  return page.getByTestId('favourite-card').filter({ visible: true });
}

export function getFavouriteCard(page: Page, { property }: Offer): Locator {
  return getFavouriteCards(page).filter({ hasText: property.name });
}

export async function selectForComparison(page: Page, offers: Offer[]): Promise<void> {
  await pressButton(page, 'Confronta');
  for (const offer of offers) {
    await getFavouriteCard(page, offer).check();
  }
}
