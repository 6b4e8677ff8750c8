import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';

/** The header's button and Android's Back, and the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, Back calls `onBack` instead of leaving. Other actions remove the screen. */
export function useBackOverride(onBack: () => void, isEnabled = true): void {
  const navigation = useNavigation();
  usePreventRemove(useIsFocused() && isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
