import { mockSearchApi } from './fixtures/search';
import { flushResponses, renderApp } from './renderApp';
import type { Services } from '../services';
import { createSearch, type Search } from '../utils/search/searches';

export const EXACT_DATE = { dateFrom: '2027-06-12', dateTo: '2027-06-12' };

type Options = Partial<Search> & Parameters<typeof mockSearchApi>[0] & { services?: Services };

export async function renderResults({
  criteria = {},
  destination,
  assumedFields,
  services,
  ...handlers
}: Options = {}) {
  mockSearchApi(handlers);
  const user = await renderApp({
    services,
    routes: [
      { name: 'Results', params: { search: createSearch(criteria, destination, assumedFields) } },
    ],
  });
  await flushResponses();
  return user;
}
