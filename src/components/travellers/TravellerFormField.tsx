import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TravellerForm } from '../../hooks/travellers/useTravellerForm';
import type {
  FieldErrorKey,
  TravellerFieldPath,
  TravellerFormValues,
} from '../../utils/travellers/travellers';
import { TextField, type TextFieldProps } from '../ui';

export type TravellerFormFieldProps = TextFieldProps & {
  form: TravellerForm;
  path: TravellerFieldPath;
  /** The field that the return key moves to. Without it, the key closes the keyboard. */
  nextPath?: TravellerFieldPath;
  findError: (formValues: TravellerFormValues) => FieldErrorKey | undefined;
  maskText?: (text: string, previousText: string) => string;
  /** Rewrites the text when the field loses the focus. */
  completeText?: (text: string) => string;
};

export function TravellerFormField({
  form,
  path,
  nextPath,
  findError,
  maskText = (text) => text,
  completeText,
  ...textFieldProps
}: TravellerFormFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: path,
    rules: { validate: (_, formValues) => findError(formValues) },
  });
  const errorKey = error?.message as FieldErrorKey | undefined;

  function handleBlur(): void {
    if (completeText) {
      onChange(completeText(form.getValues(path)));
    }
    onBlur();
  }

  return (
    <TextField
      autoCorrect={false}
      returnKeyType={nextPath ? 'next' : 'done'}
      submitBehavior={nextPath ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextPath && (() => form.setFocus(nextPath))}
      {...textFieldProps}
      ref={ref}
      value={value}
      errorMessage={errorKey && t(`travellers.errors.${errorKey}`)}
      onChangeText={(text) => onChange(maskText(text, form.getValues(path)))}
      onBlur={handleBlur}
    />
  );
}
