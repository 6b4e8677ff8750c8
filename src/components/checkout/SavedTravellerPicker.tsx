import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '../../hooks/common/useDisclosure';
import { useSavedTravellers } from '../../hooks/travellers/useSavedTravellers';
import type { TravellerForm } from '../../hooks/travellers/useTravellerForm';
import { spacing } from '../../theme';
import {
  createTravellerValues,
  EMPTY_TRAVELLER_VALUES,
  formatFullName,
  isSameTraveller,
  type TravellerValues,
} from '../../utils/travellers/travellers';
import { Button, Column, OptionCard, Sheet, TextButton } from '../ui';

type Props = { form: TravellerForm; slotIndex: number; slotTitle: string };

/** Fills a slot with a saved traveller. Empty when the account has none. */
export function SavedTravellerPicker({ form, slotIndex, slotTitle }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const savedTravellers = useSavedTravellers().data ?? [];
  if (savedTravellers.length === 0) {
    return null;
  }
  const currentValues = { ...form.getValues(`travellers.${slotIndex}`) };

  function fillSlot(targetIndex: number, values: TravellerValues): void {
    form.setValue(`travellers.${targetIndex}`, values);
    form.clearErrors(`travellers.${targetIndex}`);
  }

  /** A traveller who already fills another slot swaps with this one. */
  function selectTraveller(values: TravellerValues): void {
    const usedIndex = form
      .getValues('travellers')
      .findIndex((other) => isSameTraveller(other, values));
    if (usedIndex >= 0) {
      const usedValues = { ...form.getValues(`travellers.${usedIndex}`) };
      fillSlot(usedIndex, currentValues);
      fillSlot(slotIndex, usedValues);
    } else {
      fillSlot(slotIndex, values);
    }
    sheet.onClose();
  }

  function clearSlot(): void {
    fillSlot(slotIndex, EMPTY_TRAVELLER_VALUES);
    sheet.onClose();
  }

  return (
    <>
      <TextButton
        icon="people-outline"
        label={t('checkout.travellers.choose')}
        accessibilityLabel={t('checkout.travellers.chooseFor', { slotTitle })}
        onPress={sheet.onOpen}
        style={styles.button}
      />
      <Sheet
        {...sheet}
        title={t('checkout.travellers.saved')}
        footer={
          <Button
            variant="secondary"
            icon="person-add-outline"
            label={t('checkout.travellers.someoneElse')}
            onPress={clearSlot}
          />
        }
      >
        <Column role="radiogroup" aria-label={t('checkout.travellers.saved')} gap="sm">
          {savedTravellers.map(createTravellerValues).map((values, savedIndex) => (
            <OptionCard
              key={savedIndex}
              role="radio"
              title={formatFullName(values)}
              subtitle={values.birthDate}
              isSelected={isSameTraveller(values, currentValues)}
              onPress={() => selectTraveller(values)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -spacing.sm } });
