import { useEffect } from 'react';

import { updateDraft } from '../../store/bookingDraft';
import type { BookingDraft } from '../../utils/checkout/bookingDraft';
import { prefillTravellers } from '../../utils/checkout/travellerSlots';
import { useSavedTravellers } from '../travellers/useSavedTravellers';
import type { TravellerForm } from '../travellers/useTravellerForm';

/** Fills the form's empty travellers once a draft. If the saved ones cannot load, they stay empty. */
export function usePrefill(
  { isPrefilled, slots, departure }: BookingDraft,
  { getValues, setValue }: TravellerForm,
): void {
  const { data: savedTravellers, isFetching } = useSavedTravellers();

  useEffect(() => {
    if (isPrefilled || isFetching) {
      return;
    }
    const travellers = prefillTravellers(
      getValues('travellers'),
      slots,
      savedTravellers ?? [],
      departure.returnDate,
    );
    setValue('travellers', travellers);
    updateDraft({ isPrefilled: true });
  }, [isPrefilled, isFetching, savedTravellers, slots, departure, getValues, setValue]);
}
