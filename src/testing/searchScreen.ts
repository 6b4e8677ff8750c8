import { mockSearchApi, storeSearch } from './fixtures/search';
import { renderApp } from './renderApp';
import type { SearchCriteria } from '../../api/generated';
import type { Services } from '../services';

type Options = Parameters<typeof mockSearchApi>[0] & {
  criteria?: SearchCriteria;
  services?: Services;
};

export function renderSearch({ criteria, services, ...handlers }: Options = {}) {
  mockSearchApi(handlers);
  return renderApp({
    routes: [{ name: 'Search' }],
    services,
    prepareState: () => criteria && storeSearch(criteria),
  });
}
