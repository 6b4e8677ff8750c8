import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation, type DiscardConfirmation } from './useDiscardConfirmation';
import type { Traveller } from '../../../api/generated';
import { showToast } from '../../store/toast';
import {
  findTravellerIndex,
  removeTraveller,
  upsertTraveller,
} from '../../utils/travellers/savedTravellers';
import {
  createTravellerValues,
  EMPTY_TRAVELLER_VALUES,
  parseTravellerValues,
  type FieldErrorKey,
} from '../../utils/travellers/travellers';
import { useErrorMessage } from '../common/useErrorMessage';
import { useUpdateSavedTravellers } from '../travellers/useSavedTravellers';
import { useTravellerForm, type TravellerForm } from '../travellers/useTravellerForm';

type Operation = { onConfirm: () => void; isPending: boolean; errorMessage?: string };

type TravellerEditor = {
  form: TravellerForm;
  /** Undefined for a new traveller. */
  originalTraveller?: Traveller;
  discardConfirmation: DiscardConfirmation;
  saving: Operation;
  removal: Operation;
};

/** Edits the entry of `travellers` at `travellerIndex`, or a new one, and then goes back. */
export function useTravellerEditor(
  travellers: Traveller[],
  travellerIndex?: number,
): TravellerEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [originalTraveller] = useState(
    travellerIndex === undefined ? undefined : travellers[travellerIndex],
  );
  const form = useTravellerForm([
    originalTraveller ? createTravellerValues(originalTraveller) : EMPTY_TRAVELLER_VALUES,
  ]);
  const saving = useUpdateSavedTravellers();
  const removal = useUpdateSavedTravellers();
  const isDone = saving.isSuccess || removal.isSuccess;
  const discardConfirmation = useDiscardConfirmation(form.formState.isDirty && !isDone);

  // An effect, so that Back runs after the render that lifts the unsaved-changes guard.
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  function saveTraveller(): void {
    const traveller = parseTravellerValues(form.getValues('travellers.0'));
    if (findTravellerIndex(removeTraveller(travellers, originalTraveller), traveller) !== -1) {
      const message: FieldErrorKey = 'duplicateTraveller';
      form.setError('travellers.0.birthDate', { message });
      return;
    }
    saving.mutate((current) => upsertTraveller(current, originalTraveller, traveller), {
      onSuccess: () => showToast({ message: t('account.travellers.saved') }),
    });
  }

  function deleteTraveller(): void {
    removal.mutate((current) => removeTraveller(current, originalTraveller), {
      onSuccess: () => showToast({ message: t('account.travellers.removed') }),
    });
  }

  return {
    form,
    originalTraveller,
    discardConfirmation,
    saving: {
      onConfirm: form.handleSubmit(saveTraveller),
      isPending: saving.isPending,
      errorMessage: useErrorMessage(saving.error),
    },
    removal: {
      onConfirm: deleteTraveller,
      isPending: removal.isPending,
      errorMessage: useErrorMessage(removal.error),
    },
  };
}
