import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendBookingRequest } from './sendBookingRequest';
import type { ChangePrompt } from './useQuoteReview';
import { isRefusal, type ApiError } from '../../../api/errors';
import type { PaymentMethod, Quote } from '../../../api/generated';
import type { StackNavigation } from '../../navigation/routes';
import { confirmQuoteChange, useBookingDraftStore } from '../../store/bookingDraft';
import { queryClient } from '../../store/queryCache';
import { showToast } from '../../store/toast';
import type { Acceptance, BookingDraft } from '../../utils/checkout/bookingDraft';
import { buildBookingRequest } from '../../utils/checkout/bookingRequest';
import { findQuoteChange, findRefusedTotal } from '../../utils/checkout/quoteChanges';
import { isTravellerFieldPath } from '../../utils/travellers/travellers';
import { invalidateBookings, storeBooking } from '../bookings/useBookings';
import { usePayment } from '../payments/usePayment';
import { invalidateSavedTravellers } from '../travellers/useSavedTravellers';

const BOOKING_MUTATION = { mutationKey: ['booking'] };

type BookingSubmission = {
  submitBooking: () => void;
  isPending: boolean;
  error: Error | null;
  changePrompt: ChangePrompt | undefined;
};

/** Books `draft`, starts its first payment and opens Confirmation, which shows any outcome. */
export function useBookingSubmission(
  draft: BookingDraft,
  method: PaymentMethod,
  quote: UseQueryResult<Quote>,
): BookingSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { startPayment } = usePayment();
  const [changePrompt, setChangePrompt] = useState<ChangePrompt>();

  async function bookAndPay(acceptance: Acceptance): Promise<void> {
    const { formValues } = useBookingDraftStore.getState();
    const request = buildBookingRequest(draft, acceptance, formValues);
    const { booking, isFromEarlierRequest } = await sendBookingRequest(request);
    storeBooking(booking);
    void invalidateSavedTravellers();
    if (isFromEarlierRequest) {
      // The booking differs from the review on screen, so no payment starts by itself.
      showToast({ message: t('checkout.method.earlierBooking') });
    } else if (booking.status === 'pending_payment') {
      await startPayment({ booking, method, amountCents: booking.nextDueCents });
    }
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Confirmation', params: { bookingId: booking.id } }],
    });
  }

  /** A new quote explains a refusal in full. If it does not, the refusal's own totals do. */
  async function explainRefusal(error: ApiError): Promise<void> {
    const { isSuccess, data } = await quote.refetch();
    const change = { totalCents: findRefusedTotal(error) };
    if (change.totalCents && !(isSuccess && findQuoteChange(draft, data))) {
      setChangePrompt({
        change,
        onConfirm: () => confirmQuoteChange(change),
        onClose: () => setChangePrompt(undefined),
      });
    }
  }

  async function handleError(error: Error): Promise<void> {
    if (!isRefusal(error)) {
      void invalidateBookings();
      return;
    }
    const fieldErrors = error.body?.fieldErrors ?? [];
    const invalidFields = fieldErrors.map(({ field }) => field).filter(isTravellerFieldPath);
    if (invalidFields.length > 0) {
      navigation.popTo('CheckoutTravellers', { invalidFields });
    } else if (error.code === 'unauthorized') {
      navigation.navigate('SignIn');
    } else {
      await explainRefusal(error);
    }
  }

  const { mutate, error } = useMutation({
    ...BOOKING_MUTATION,
    mutationFn: bookAndPay,
    onError: handleError,
  });

  function submitBooking(): void {
    // The button is disabled only from the next render, which a double tap can precede.
    if (draft.acceptance && queryClient.isMutating(BOOKING_MUTATION) === 0) {
      mutate(draft.acceptance);
    }
  }

  return { submitBooking, isPending: useIsMutating(BOOKING_MUTATION) > 0, error, changePrompt };
}
