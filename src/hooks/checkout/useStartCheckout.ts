import { useNavigation } from '@react-navigation/native';

import { startDraft } from '../../store/bookingDraft';
import { useIsSignedIn } from '../../store/session';
import type { CheckoutOffer } from '../../utils/bookingDraft';

/** Returns the function that opens checkout for an offer, after sign-in for a guest. */
export function useStartCheckout(): (offer: CheckoutOffer) => void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (offer) => {
    startDraft(offer);
    if (isSignedIn) {
      navigation.navigate('CheckoutTravellers');
    } else {
      navigation.navigate('SignIn', { nextRoute: 'CheckoutTravellers' });
    }
  };
}
