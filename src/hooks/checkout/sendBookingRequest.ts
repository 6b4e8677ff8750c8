import { randomUUID } from 'expo-crypto';

import { getResponseData } from '../../../api/client';
import { getErrorCode, isRefusal } from '../../../api/errors';
import { createBooking, type BookingDetail, type BookingRequest } from '../../../api/generated';
import {
  completeSubmission,
  saveSubmission,
  useBookingDraftStore,
  type Submission,
} from '../../store/bookingDraft';
import { isConfirmedBookingOf } from '../../utils/checkout/bookingRequest';

type BookingResult = {
  booking: BookingDetail;
  /** True if an earlier, unanswered request with other content made `booking`. */
  isFromEarlierRequest: boolean;
};

/** A conflict means that an earlier request used the key. Repeating that one returns its booking. */
async function sendSubmission({ idempotencyKey, requests }: Submission): Promise<BookingResult> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  let conflictError: unknown;
  for (const [requestIndex, body] of requests.entries()) {
    try {
      const booking = await getResponseData(createBooking({ headers, body }));
      return { booking, isFromEarlierRequest: requestIndex > 0 };
    } catch (error) {
      if (getErrorCode(error) !== 'idempotency_conflict') {
        throw error;
      }
      conflictError = error;
    }
  }
  throw conflictError;
}

/** False for a booking that has since been cancelled, or paid for another trip or other people. */
function isBookingRelevant(booking: BookingDetail, request: BookingRequest): boolean {
  return booking.status === 'pending_payment' || isConfirmedBookingOf(booking, request);
}

/**
 * Books `request` at most once. Every request shares one idempotency key until all of them have
 * a definite answer, even if the draft was edited in between.
 */
export async function sendBookingRequest(request: BookingRequest): Promise<BookingResult> {
  const unansweredSubmission = useBookingDraftStore.getState().submission;
  const submission = {
    idempotencyKey: unansweredSubmission?.idempotencyKey ?? randomUUID(),
    requests: [request, ...(unansweredSubmission?.requests ?? [])],
  };
  await saveSubmission(submission);

  const result = await sendSubmission(submission).catch(async (error: unknown) => {
    if (isRefusal(error)) {
      const isKeyUsable = error.code !== 'idempotency_conflict';
      await saveSubmission(isKeyUsable ? unansweredSubmission : null);
    }
    throw error;
  });

  if (unansweredSubmission && !isBookingRelevant(result.booking, request)) {
    await saveSubmission(null);
    return sendBookingRequest(request);
  }
  await completeSubmission(result.booking);
  return result;
}
