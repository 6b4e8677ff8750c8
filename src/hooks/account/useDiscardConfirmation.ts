import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

export type DiscardConfirmation = { isOpen: boolean; onClose: () => void; onConfirm: () => void };

/** Suspends Back while `hasUnsavedChanges`. Returns the state of the sheet that asks first. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setPendingAction(data.action));

  return {
    isOpen: pendingAction !== null,
    onClose: () => setPendingAction(null),
    onConfirm: () => {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
  };
}
