import { expect, type Locator, type Page } from '@playwright/test';

import type { Backend } from './backend';
import { getToday } from './catalogue';
import { listStaffDepartures, type StaffDeparture } from '../../api/generated';
import { addDays } from '../../src/utils/dates';

/** Returns the first match among the demo departures that include every kind of scarcity. */
export async function findDeparture(
  backend: Backend,
  isMatch: (departure: StaffDeparture) => boolean,
): Promise<StaffDeparture> {
  const { data } = await listStaffDepartures({
    client: await backend.getStaffClient(),
    query: {
      propertyId: 'oasi-blu-beach-club',
      airportIata: 'BLQ',
      dateFrom: addDays(await getToday(backend), 1),
      limit: 50,
    },
  });
  return data.items.find(isMatch)!;
}

export function isFlightSoldOut({ seatAllotment }: StaffDeparture): boolean {
  return seatAllotment === 0;
}

/** Opens Property from a link, and waits until the departure and the property have loaded. */
export async function openProperty(page: Page, departureId: number): Promise<void> {
  await page.goto(`/departures/${departureId}`);
  await expect(page.getByRole('heading', { name: 'La struttura' })).toBeVisible();
}

export function getLiveTotal(page: Page): Locator {
  return page.getByTestId('live-total').filter({ visible: true });
}
