import { useIsMutating, useMutation } from '@tanstack/react-query';

import { queryPaymentStatus } from './useCardStatus';
import { getResponseData } from '../../../api/client';
import { getErrorCode } from '../../../api/errors';
import {
  createPayment,
  type BookingDetail,
  type PaymentDetail,
  type PaymentMethod,
} from '../../../api/generated';
import { getServices } from '../../services';
import { queryClient } from '../../store/queryCache';
import { derivePaymentKey } from '../../utils/bookings/payments';
import { invalidateBookings, storeBooking } from '../bookings/useBookings';

const PAYMENT_MUTATION = { mutationKey: ['payment'] };

type PaymentInput = { booking: BookingDetail; method: PaymentMethod; amountCents: number };

type Payment = {
  /**
   * Never rejects. Resolves to false if the payment could not be started or another one is
   * running, and to true once the stored booking holds all that is known of the outcome.
   */
  startPayment: (input: PaymentInput) => Promise<boolean>;
  isPending: boolean;
  /** The argument of the running `startPayment` call. */
  pendingInput: PaymentInput | undefined;
  error: Error | null;
  resetError: () => void;
};

function requestPayment({ booking, method, amountCents }: PaymentInput): Promise<PaymentDetail> {
  const body = { method, amountCents, returnUrl: getServices().paymentBrowser.getReturnUrl() };
  const headers = { 'Idempotency-Key': derivePaymentKey(booking, body) };
  return getResponseData(createPayment({ path: { id: booking.id }, headers, body }));
}

async function runPayment(input: PaymentInput): Promise<void> {
  const payment = await requestPayment(input);
  if (payment.status === 'pending') {
    storeBooking({ ...input.booking, pendingPayment: payment });
  }
  if (payment.paymentUrl) {
    await getServices().paymentBrowser.openPaymentPage(payment.paymentUrl);
  }
  await queryPaymentStatus(input.booking.id);
}

async function reloadAfterFailure(error: Error): Promise<void> {
  const reload = invalidateBookings();
  // The booking now has a new deadline to show. After other errors the server may be unreachable.
  if (getErrorCode(error) === 'gateway_unavailable') {
    await reload;
  }
}

/** Creates a payment, opens its card page if it has one, and asks the server for the outcome. */
export function usePayment(): Payment {
  const mutation = useMutation({
    ...PAYMENT_MUTATION,
    mutationFn: runPayment,
    onError: reloadAfterFailure,
  });
  const isPending = useIsMutating(PAYMENT_MUTATION) > 0;

  async function startPayment(input: PaymentInput): Promise<boolean> {
    // A second tap can arrive before the render that disables the button.
    if (queryClient.isMutating(PAYMENT_MUTATION) > 0) {
      return false;
    }
    return mutation.mutateAsync(input).then(
      () => true,
      () => false,
    );
  }

  const pendingInput = mutation.isPending ? mutation.variables : undefined;
  return {
    startPayment,
    isPending,
    pendingInput,
    error: mutation.error,
    resetError: mutation.reset,
  };
}
