import { derivePaymentKey, hasShortfall } from './payments';
import {
  createBooking,
  createCardPayment,
  createDepositEntry,
  createScheduleEntry,
} from '../../testing/fixtures/bookings';

function deriveKey(payments, overrides = {}) {
  const request = { method: 'card', amountCents: 40_000, ...overrides } as const;
  return derivePaymentKey(createBooking({ payments }), request);
}

test('the payment key stays the same while the payment is pending', () => {
  expect(deriveKey([createCardPayment()])).toBe(deriveKey([]));
});

test.each(['succeeded', 'failed'] as const)('the payment key changes once it has %s', (status) => {
  expect(deriveKey([createCardPayment({ status })])).not.toBe(deriveKey([]));
});

test.each([{ method: 'transfer' }, { amountCents: 160_000 }])(
  'the payment key changes with %o',
  (overrides) => {
    expect(deriveKey([], overrides)).not.toBe(deriveKey([]));
  },
);

test('an excess carried over to the next entry is not a shortfall', () => {
  const booking = createBooking({
    payments: [createCardPayment({ status: 'succeeded', amountCents: 50_000 })],
    schedule: [
      createDepositEntry({ state: 'paid' }),
      createScheduleEntry({ paidCents: 10_000, remainingCents: 110_000 }),
    ],
  });

  expect(hasShortfall(booking)).toBe(false);
});
