import { useForm, type UseFormReturn } from 'react-hook-form';

import type { TravellerFormValues, TravellerValues } from '../../utils/travellers/travellers';

export type TravellerForm = UseFormReturn<TravellerFormValues>;

/** The form behind `TravellerFields`. The arguments are its initial values. */
export function useTravellerForm(travellers: TravellerValues[], contactPhone = ''): TravellerForm {
  return useForm({ defaultValues: { travellers, contactPhone }, mode: 'onTouched' });
}
