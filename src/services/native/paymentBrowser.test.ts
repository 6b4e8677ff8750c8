import { openAuthSessionAsync } from 'expo-web-browser';

import { paymentBrowser } from './paymentBrowser';

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `exp://127.0.0.1:8081/--/${path}`,
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const PAYMENT_URL = 'https://cards.example.com/session-1';

test('the page opens in an ephemeral session that ends at the running app’s URL', async () => {
  await paymentBrowser.openPaymentPage(PAYMENT_URL);

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    PAYMENT_URL,
    'exp://127.0.0.1:8081/--/payment-return',
    { preferEphemeralSession: true },
  );
});

test.each(['success', 'cancel', 'dismiss'])(
  'the browser result %s is not reported',
  async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

    await expect(paymentBrowser.openPaymentPage(PAYMENT_URL)).resolves.toBeUndefined();
  },
);
