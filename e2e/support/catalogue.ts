import type { Backend } from './backend';
import { getPriceCalendar, searchDepartures, type Offer } from '../../api/generated';
import { addDays } from '../../src/utils/dates';

const REFERENCE_PROPERTY_ID = 'baia-dei-coralli-resort';

export async function getToday({ client }: Backend): Promise<string> {
  const { data } = await getPriceCalendar({
    client,
    query: { destinationId: REFERENCE_PROPERTY_ID },
  });
  return data.today;
}

/** Returns the demo offer at 800.00 an adult, which never sells out. */
export async function findReferenceOffer(
  backend: Backend,
  daysUntilDeparture: 20 | 90,
): Promise<Offer> {
  const date = addDays(await getToday(backend), daysUntilDeparture);
  const { data } = await searchDepartures({
    client: backend.client,
    query: {
      destinationId: REFERENCE_PROPERTY_ID,
      airports: ['MXP'],
      nights: [7],
      dateFrom: date,
      dateTo: date,
    },
  });
  return data.items[0]!;
}
