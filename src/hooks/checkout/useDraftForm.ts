import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackNavigation } from '../../navigation/routes';
import { saveFormValues, useBookingDraftStore } from '../../store/bookingDraft';
import type { FieldErrorKey, TravellerFieldPath } from '../../utils/travellers/travellers';
import { useTravellerForm, type TravellerForm } from '../travellers/useTravellerForm';

/** The traveller form, saved on each edit. It shows an error on each of `invalidFields`. */
export function useDraftForm(invalidFields: TravellerFieldPath[] | undefined): TravellerForm {
  const navigation = useNavigation<StackNavigation>();
  const { formValues } = useBookingDraftStore.getState();
  const form = useTravellerForm(formValues.travellers, formValues.contactPhone);
  const { subscribe, setError, setFocus } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The form mutates its values in place, so the store gets a copy.
        callback: ({ values }) =>
          saveFormValues({ ...values, travellers: values.travellers.map((item) => ({ ...item })) }),
      }),
    [subscribe],
  );

  useEffect(() => {
    const firstPath = invalidFields?.[0];
    if (!firstPath) {
      return;
    }
    for (const path of invalidFields) {
      const message: FieldErrorKey = path === 'contactPhone' ? 'phoneInvalid' : 'refused';
      setError(path, { message });
    }
    setFocus(firstPath);
    // A native input cannot take the focus until its screen is back in the window.
    const removeListener = navigation.addListener('transitionEnd', () => {
      removeListener();
      setFocus(firstPath);
    });
    return removeListener;
  }, [invalidFields, navigation, setError, setFocus]);

  return form;
}
