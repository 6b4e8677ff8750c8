import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** The header button and Android's Back dispatch GO_BACK. The iOS swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Ignores Back while `isLocked`. Any other action still removes the screen. */
export function useBackLock(isLocked: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isLocked, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    }
  });
}
