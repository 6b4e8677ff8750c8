import { QueryFallback } from './QueryFallback';
import { listAnnouncements } from '../../testing/announcements';
import { renderApp } from '../../testing/renderApp';

const FAILED_QUERY = { error: new Error('Request failed'), isPaused: false, refetch: jest.fn() };

test('the error of a screen is announced', async () => {
  await renderApp({ element: <QueryFallback query={FAILED_QUERY} skeleton={null} /> });

  expect(listAnnouncements()).toEqual(['Qualcosa non ha funzionato']);
});

test('the error of a region is announced with its cause', async () => {
  await renderApp({ element: <QueryFallback isCompact query={FAILED_QUERY} skeleton={null} /> });

  expect(listAnnouncements()).toEqual([expect.stringContaining('un problema da parte nostra')]);
});
