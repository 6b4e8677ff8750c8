import { useResumeCheckout } from './useResumeCheckout';
import { startDraft } from '../../store/bookingDraft';
import type { CheckoutOffer } from '../../utils/checkout/bookingDraft';

/** Returns the function that opens checkout for an offer, after sign-in for a guest. */
export function useStartCheckout(): (offer: CheckoutOffer) => void {
  const resumeCheckout = useResumeCheckout();

  return (offer) => {
    startDraft(offer);
    resumeCheckout('CheckoutTravellers');
  };
}
