import { useCheckoutStack } from './useCheckoutStack';
import { useIsSignedIn } from '../../store/session';
import { hideToast } from '../../store/toast';
import {
  CHECKOUT_STEPS,
  getStepNumber,
  type CheckoutStep,
} from '../../utils/checkout/bookingDraft';

const SIGN_IN_ROUTE = { name: 'SignIn', params: { nextRoute: 'CheckoutTravellers' } } as const;

/** Returns the function that opens the stored draft on `step`, or sign-in for a guest. */
export function useResumeCheckout(): (step: CheckoutStep) => void {
  const rebuildStack = useCheckoutStack();
  const isSignedIn = useIsSignedIn();

  return (step) => {
    // The undo of a deleted draft would replace the draft that the steps show.
    hideToast();
    // The earlier steps go on the stack too, so that Back moves one step at a time.
    const stepRoutes = CHECKOUT_STEPS.slice(0, getStepNumber(step)).map((name) => ({ name }));
    rebuildStack((otherRoutes) => [...otherRoutes, ...(isSignedIn ? stepRoutes : [SIGN_IN_ROUTE])]);
  };
}
