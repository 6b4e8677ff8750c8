import { useNavigation } from '@react-navigation/native';

import type { PropertyScreenState } from './usePropertyScreen';
import { useBookingDraftStore } from '../../store/bookingDraft';
import { isSameParty } from '../../utils/party';
import { useStartCheckout } from '../checkout/useStartCheckout';

/**
 * Returns the function that opens checkout with the selection on screen. After Back, the page takes
 * the extras and ages that were changed in checkout, so that its total is still the draft's.
 */
export function useBookSelection(state: PropertyScreenState): () => void {
  const navigation = useNavigation();
  const startCheckout = useStartCheckout();
  const { departure, pricedSelection, party } = state;

  function applyDraftChanges(): void {
    const { draft } = useBookingDraftStore.getState();
    if (!draft || draft.departure.id !== departure?.id) {
      return;
    }
    if (!isSameParty(draft.party, party)) {
      state.changeParty(draft.party);
    }
    state.changeSelection({ extraIds: draft.extraIds });
  }

  return () => {
    if (!departure || !pricedSelection) {
      return;
    }
    const { selection, totalCents } = pricedSelection;
    startCheckout({ ...selection, departure, party, totalCents });
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      applyDraftChanges();
    });
  };
}
