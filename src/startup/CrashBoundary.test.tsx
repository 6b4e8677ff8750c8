import { useQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashBoundary } from './CrashBoundary';
import { ACCOUNT_QUERY_KEY, queryClient } from '../store/queryCache';
import { pressButton } from '../testing/pressControl';
import { renderApp } from '../testing/renderApp';

const PAGE_QUERY = { queryKey: ['page'], queryFn: async () => ({ titles: ['Contenuto'] }) };

function Page() {
  return <Text>{useQuery(PAGE_QUERY).data?.titles.join()}</Text>;
}

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({
    element: (
      <CrashBoundary>
        <Page />
      </CrashBoundary>
    ),
    prepareState: () => queryClient.setQueryData(PAGE_QUERY.queryKey, { titles: null }),
  });
});

test('retry recovers from a cached response that cannot be rendered', async () => {
  await pressButton('Riprova');

  expect(screen.getByText('Contenuto')).toBeOnTheScreen();
});

test('retry keeps the account’s data', async () => {
  queryClient.setQueryData([ACCOUNT_QUERY_KEY, 'bookings'], ['booking-1']);

  await pressButton('Riprova');

  expect(queryClient.getQueryData([ACCOUNT_QUERY_KEY, 'bookings'])).toEqual(['booking-1']);
});
