import {
  useIsMutating,
  useMutation,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { getErrorCode } from '../../../api/errors';
import {
  createPayment,
  refreshBookingPayments,
  type BookingDetail,
  type PaymentDetail,
  type PaymentMethod,
} from '../../../api/generated';
import { getServices } from '../../services';
import { ACCOUNT_QUERY_KEY, queryClient } from '../../store/queryCache';
import { useIsSignedIn } from '../../store/session';
import { derivePaymentKey } from '../../utils/payments';
import { invalidateBookings, storeBooking } from '../bookings/useBookings';

const PAYMENT_MUTATION = { mutationKey: ['payment'] };

export type PaymentInput = { booking: BookingDetail; method: PaymentMethod; amountCents: number };

export type Payment = {
  /**
   * Never rejects. Resolves to false if the payment could not be started or another one is
   * running, and to true once the stored booking holds all that is known of the outcome.
   */
  startPayment: (input: PaymentInput) => Promise<boolean>;
  isPending: boolean;
  error: Error | null;
  resetError: () => void;
};

function getStatusQueryOptions(bookingId: string): UseQueryOptions<BookingDetail> {
  return {
    queryKey: [ACCOUNT_QUERY_KEY, 'paymentStatus', bookingId],
    queryFn: async ({ signal }) => {
      const path = { id: bookingId };
      const booking = await getResponseData(refreshBookingPayments({ path, signal }));
      storeBooking(booking);
      return booking;
    },
    // Offline the query must fail rather than pause, and then run again on reconnection.
    networkMode: 'always',
    refetchOnReconnect: 'always',
  };
}

function requestPayment({ booking, method, amountCents }: PaymentInput): Promise<PaymentDetail> {
  const body = { method, amountCents, returnUrl: getServices().paymentBrowser.getReturnUrl() };
  const headers = { 'Idempotency-Key': derivePaymentKey(booking, body) };
  return getResponseData(createPayment({ path: { id: booking.id }, headers, body }));
}

async function queryPaymentStatus(bookingId: string): Promise<void> {
  const options = getStatusQueryOptions(bookingId);
  // A query that started before the card page closed may predate the outcome.
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient.prefetchQuery({ ...options, staleTime: 0 });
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
  const { mutateAsync, error, reset } = useMutation({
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
    return mutateAsync(input).then(
      () => true,
      () => false,
    );
  }

  return { startPayment, isPending, error, resetError: reset };
}

/** Has the server query an open card payment. Its outcome is unknown until the query succeeds. */
export function usePaymentStatus(booking: BookingDetail): UseQueryResult<BookingDetail> {
  const enabled = useIsSignedIn() && Boolean(booking.pendingPayment?.paymentUrl);
  return useQuery({ ...getStatusQueryOptions(booking.id), enabled });
}
