import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import moment from 'moment';

import { getResponseData } from '../../../api/client';
import { cancelBooking, listBookings, type BookingDetail } from '../../../api/generated';
import { ACCOUNT_QUERY_KEY, OFFLINE_QUERY_OPTIONS, queryClient } from '../../store/queryCache';
import { useIsSignedIn } from '../../store/session';

const BOOKINGS_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'bookings'];

/** Every booking of the account with its details, newest first. */
export function useBookings(): UseQueryResult<BookingDetail[]> {
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: BOOKINGS_QUERY_KEY,
    queryFn: async ({ signal }) => (await getResponseData(listBookings({ signal }))).items,
    enabled: useIsSignedIn(),
  });
}

export function useBooking(bookingId: string): BookingDetail | undefined {
  return useBookings().data?.find(({ id }) => id === bookingId);
}

/** Returns the number of calendar days since the server last sent the bookings. */
export function getBookingsAgeDays(): number {
  const updatedAt = queryClient.getQueryState(BOOKINGS_QUERY_KEY)?.dataUpdatedAt;
  return updatedAt ? moment().diff(moment(updatedAt).startOf('day'), 'days') : 0;
}

export function invalidateBookings(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY });
}

/** Shows `booking` at once, then reloads the list, which discards any older response in flight. */
export function storeBooking(booking: BookingDetail): void {
  queryClient.setQueryData<BookingDetail[]>(BOOKINGS_QUERY_KEY, (bookings = []) =>
    bookings.some(({ id }) => id === booking.id)
      ? bookings.map((other) => (other.id === booking.id ? booking : other))
      : [booking, ...bookings],
  );
  void invalidateBookings();
}

export function useCancelBooking(bookingId: string): UseMutationResult<BookingDetail, Error, void> {
  return useMutation({
    mutationFn: () => getResponseData(cancelBooking({ path: { id: bookingId } })),
    onSuccess: storeBooking,
    onError: () => void invalidateBookings(),
  });
}
