import { useNavigation } from '@react-navigation/native';

import type { StackNavigation } from '../../navigation/routes';
import { useIsSignedIn } from '../../store/session';
import { CHECKOUT_STEPS, getStepNumber, type CheckoutStep } from '../../utils/bookingDraft';

/** Returns the function that opens the stored draft on `step`, or sign-in for a guest. */
export function useResumeCheckout(): (step: CheckoutStep) => void {
  const navigation = useNavigation<StackNavigation>();
  const isSignedIn = useIsSignedIn();

  return (step) => {
    // The second tap of a double tap would push the steps again.
    if (!navigation.isFocused()) {
      return;
    }
    if (isSignedIn) {
      // The earlier steps go on the stack too, so that Back moves one step at a time.
      CHECKOUT_STEPS.slice(0, getStepNumber(step)).forEach((name) => navigation.push(name));
    } else {
      navigation.navigate('SignIn', { nextRoute: 'CheckoutTravellers' });
    }
  };
}
