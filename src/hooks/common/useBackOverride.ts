import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';

/** The header's button and Android's Back, and the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Calls `onBack` instead of leaving the screen. Other actions still remove it. */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(useIsFocused(), ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
