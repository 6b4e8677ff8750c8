import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { PaymentBrowser } from '..';

// Expo Go does not register salpa://, so the scheme comes from expo-linking.
function getReturnUrl(): string {
  return createURL('payment-return');
}

export const paymentBrowser: PaymentBrowser = {
  getReturnUrl,
  async openPaymentPage(paymentUrl) {
    // An ephemeral session skips the iOS prompt about signing in to the site.
    await openAuthSessionAsync(paymentUrl, getReturnUrl(), { preferEphemeralSession: true });
  },
};
