import { useRef, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useUpdateProfile } from '../../hooks/account/useProfile';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { findNameError, normalizeName } from '../../utils/travellers/travellers';
import { Button, Sheet, TextField } from '../ui';

type Props = { isOpen: boolean; onClose: () => void; savedName: string };

/** The form outlives the sheet's content, so dismissing the sheet keeps what was typed. */
export function NameSheet({ isOpen, onClose, savedName }: Props): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const update = useUpdateProfile();
  const updateError = useErrorMessage(update.error);
  const { control, handleSubmit } = useForm({ values: { name: savedName } });
  const { field, fieldState } = useController({
    control,
    name: 'name',
    rules: { validate: validateName },
  });

  function validateName(text: string): string | undefined {
    const errorKey = text.trim() ? findNameError(text) : undefined;
    return errorKey && t(`travellers.errors.${errorKey}`);
  }

  const saveName = handleSubmit(({ name }) =>
    update.mutate({ name: normalizeName(name) || null }, { onSuccess: onClose }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      initialFocusRef={inputRef}
      title={t('account.profile.nameTitle')}
      footer={<Button label={t('common.save')} isPending={update.isPending} onPress={saveName} />}
    >
      <TextField
        ref={inputRef}
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => saveName()}
        errorMessage={fieldState.error?.message ?? updateError}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
