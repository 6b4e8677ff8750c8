import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TravellerFormField, type TravellerFormFieldProps } from './TravellerFormField';
import type { TravellerForm } from '../../hooks/travellers/useTravellerForm';
import { useFormatters } from '../../i18n/useFormatters';
import { maskBirthDate, padBirthDate } from '../../utils/travellers/birthDates';
import {
  findTravellerError,
  type TravellerFieldPath,
  type TravellerValues,
} from '../../utils/travellers/travellers';
import { Column } from '../ui';

type Props = {
  form: TravellerForm;
  travellerIndex?: number;
  /** Added to each label for screen readers, where the form has several travellers. */
  slotTitle?: string;
  /** The field that follows this traveller's last one. */
  nextPath?: TravellerFieldPath;
};

export function TravellerFields({
  form,
  travellerIndex = 0,
  slotTitle,
  nextPath,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  // Autofill knows only the phone's owner, and Android would fill every traveller with them.
  const canAutofill = travellerIndex === 0;

  function getFieldProps(fieldName: keyof TravellerValues): TravellerFormFieldProps {
    const label = t(`travellers.${fieldName}`);
    return {
      form,
      path: `travellers.${travellerIndex}.${fieldName}`,
      label,
      'aria-label': slotTitle ? `${label}, ${slotTitle}` : label,
      findError: ({ travellers }) => findTravellerError(travellers, travellerIndex, fieldName),
    };
  }

  return (
    <Column gap="md">
      <TravellerFormField
        {...getFieldProps('firstName')}
        nextPath={`travellers.${travellerIndex}.lastName`}
        autoCapitalize="words"
        autoComplete={canAutofill ? 'given-name' : 'off'}
      />
      <TravellerFormField
        {...getFieldProps('lastName')}
        nextPath={`travellers.${travellerIndex}.birthDate`}
        autoCapitalize="words"
        autoComplete={canAutofill ? 'family-name' : 'off'}
      />
      <TravellerFormField
        {...getFieldProps('birthDate')}
        nextPath={`travellers.${travellerIndex}.documentNo`}
        placeholder={t('travellers.birthDatePlaceholder')}
        inputMode="numeric"
        // Autofill uses the phone's date order, which can put the month first.
        autoComplete="off"
        maskText={(text, previousText) => maskBirthDate(text, previousText, language)}
        completeText={padBirthDate}
      />
      <TravellerFormField
        {...getFieldProps('documentNo')}
        nextPath={nextPath}
        autoCapitalize="characters"
        autoComplete="off"
      />
    </Column>
  );
}
