import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getResponseData } from '../../../api/client';
import { refreshBookingPayments, type BookingDetail } from '../../../api/generated';
import { ACCOUNT_QUERY_KEY, queryClient } from '../../store/queryCache';
import { useIsSignedIn } from '../../store/session';
import { showToast } from '../../store/toast';
import { storeBooking } from '../bookings/useBookings';

type CardStatus = {
  /** Undefined without an open card payment. `incomplete` only once the server has said so. */
  outcome: 'incomplete' | 'unknown' | undefined;
  isChecking: boolean;
  checkStatus: () => Promise<void>;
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

/** Never rejects: `useCardStatus` reports a failure as an unknown outcome. */
export async function queryPaymentStatus(bookingId: string): Promise<void> {
  const options = getStatusQueryOptions(bookingId);
  // A query that started before the card page closed may predate the outcome.
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient.prefetchQuery({ ...options, staleTime: 0 });
}

/** Has the server query the booking's open card payment, and again after a reconnection. */
export function useCardStatus(booking: BookingDetail): CardStatus {
  const { t } = useTranslation();
  const isOpen = Boolean(booking.pendingPayment?.paymentUrl);
  const enabled = useIsSignedIn() && isOpen;
  const query = useQuery({ ...getStatusQueryOptions(booking.id), enabled });

  async function checkStatus(): Promise<void> {
    const { data, isError } = await query.refetch();
    // The screen does not change in these cases, so the tap needs an answer of its own.
    if (isError || data?.pendingPayment) {
      showToast({ message: t(isError ? 'payments.checkFailed' : 'payments.nothingReceived') });
    }
  }

  const outcome = query.isSuccess ? 'incomplete' : 'unknown';
  return { outcome: isOpen ? outcome : undefined, isChecking: query.isFetching, checkStatus };
}
