import { useResumeCheckout } from './useResumeCheckout';
import type { BookingDetail } from '../../../api/generated';
import { restoreDraft } from '../../store/bookingDraft';

/** Returns the function that opens the last checkout step with a cancelled booking's choices. */
export function useBookAgain(): (booking: BookingDetail) => void {
  const resumeCheckout = useResumeCheckout();

  return (booking) => {
    restoreDraft(booking);
    resumeCheckout('CheckoutMethod');
  };
}
