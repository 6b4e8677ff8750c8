import { Linking } from 'react-native';

import { linking } from './linking';

function parseRoutes(path) {
  return linking.getStateFromPath(path, linking.config)?.routes;
}

test('a departure link opens Property above Home', () => {
  expect(parseRoutes('departures/12')).toMatchObject([
    { name: 'Home' },
    { name: 'Property', params: { departureId: 12 } },
  ]);
});

test('query parameters do not become route parameters', () => {
  expect(parseRoutes('departures/12?party=text')[1].params).toEqual({ departureId: 12 });
});

test('the return from the payment page opens no screen', () => {
  expect(parseRoutes('payment-return')).toBeUndefined();
});

test.each(['salpa://payment-return', 'salpa://payment-return?session=1'])(
  'a cold start from %s opens the personal area',
  async (url) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

    expect(await linking.getInitialURL()).toBe('salpa://account');
  },
);
