import { useNavigation } from '@react-navigation/native';

import type { RootStackParamList, StackNavigation } from '../../navigation/routes';
import { CHECKOUT_STEPS } from '../../utils/checkout/bookingDraft';

type StackRoute = { key?: string; name: keyof RootStackParamList; params?: object };
type StackBuilder = (otherRoutes: StackRoute[]) => StackRoute[];

/**
 * Returns the function that rebuilds the stack from its routes other than checkout steps. There
 * is one draft, so steps left lower in the stack would show and edit another checkout's.
 */
export function useCheckoutStack(): (buildStack: StackBuilder) => void {
  const navigation = useNavigation<StackNavigation>();

  return (buildStack) => {
    // The second tap of a double tap arrives after the screen has lost the focus.
    if (!navigation.isFocused()) {
      return;
    }
    const otherRoutes = navigation
      .getState()
      .routes.filter(({ name }) => !CHECKOUT_STEPS.some((step) => step === name))
      .map(({ key, name, params }) => ({ key, name, params }));
    navigation.reset({ routes: buildStack(otherRoutes) });
  };
}
