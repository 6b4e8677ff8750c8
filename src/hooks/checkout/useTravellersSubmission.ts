import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { quoteBirthDates } from './useQuote';
import type { ChangePrompt } from './useQuoteReview';
import type { Quote, Traveller } from '../../../api/generated';
import { confirmQuoteChange, updateDraft } from '../../store/bookingDraft';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { findQuoteChange, listAgeChanges } from '../../utils/checkout/quoteChanges';
import { getTravellerSlot } from '../../utils/checkout/travellerSlots';
import { parseTravellerValues, type TravellerFormValues } from '../../utils/travellers/travellers';
import { invalidateDeparture } from '../property/useDeparture';

type TravellersSubmission = {
  submitTravellers: (formValues: TravellerFormValues) => void;
  isPending: boolean;
  error: Error | null;
  changePrompt: ChangePrompt | undefined;
};

/** Re-quotes `draft` for the typed birth dates, and continues once any change is confirmed. */
export function useTravellersSubmission(
  draft: BookingDraft,
  onError: () => void,
): TravellersSubmission {
  const navigation = useNavigation();
  const [changePrompt, setChangePrompt] = useState<ChangePrompt>();

  function completeStep({ adultCount, childAges }: Quote, travellers: Traveller[]): void {
    const slots = travellers.map((item) => getTravellerSlot(item, draft.departure.returnDate));
    updateDraft({ party: { adultCount, childAges }, slots });
    navigation.navigate('CheckoutExtras');
  }

  function reviewQuote(quote: Quote, travellers: Traveller[]): void {
    const change = findQuoteChange(draft, quote);
    if (!change) {
      completeStep(quote, travellers);
      return;
    }
    void invalidateDeparture(draft.departure.id);
    setChangePrompt({
      change: { ...change, ageChanges: listAgeChanges(draft, travellers) },
      onClose: () => setChangePrompt(undefined),
      onConfirm: () => {
        setChangePrompt(undefined);
        confirmQuoteChange(change);
        completeStep(quote, travellers);
      },
    });
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: (travellers: Traveller[]) => {
      const birthDates = travellers.map(({ birthDate }) => birthDate);
      return quoteBirthDates(draft, birthDates);
    },
  });

  function submitTravellers({ travellers }: TravellerFormValues): void {
    Keyboard.dismiss();
    mutate(travellers.map(parseTravellerValues), { onSuccess: reviewQuote, onError });
  }

  return { submitTravellers, isPending, error, changePrompt };
}
