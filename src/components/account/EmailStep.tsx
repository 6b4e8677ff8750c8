import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountBenefits } from './AccountBenefits';
import { SignInLayout } from './SignInLayout';
import { getErrorCode } from '../../../api/errors';
import {
  isWithinResendDelay,
  useRequestCode,
  type CodeRequest,
} from '../../hooks/account/useSignIn';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useAccountStore } from '../../store/session';
import { isEmailAddress, normalizeEmail } from '../../utils/account/signIn';
import { Button, Card, TextField } from '../ui';

type Props = {
  purpose: 'booking' | 'account';
  previousRequest?: CodeRequest;
  onCodeSent: (request: CodeRequest) => void;
};

export function EmailStep({ purpose, previousRequest, onCodeSent }: Props): ReactNode {
  const { t } = useTranslation();
  const expiredEmail = useAccountStore((state) => state.user?.email);
  const codeRequest = useRequestCode();
  const requestError = useErrorMessage(codeRequest.error);
  const isEmailRefused = getErrorCode(codeRequest.error) === 'invalid_email';
  const canRetry = codeRequest.isError && !isEmailRefused;
  const { control, handleSubmit } = useForm({
    defaultValues: { email: previousRequest?.email ?? expiredEmail ?? '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: isEmailAddress },
  });
  const fieldError = t(field.value.trim() ? 'errors.invalid_email' : 'signIn.emailMissing');

  const submitEmail = handleSubmit((values) => {
    const email = normalizeEmail(values.email);
    if (previousRequest?.email === email && isWithinResendDelay(previousRequest)) {
      onCodeSent(previousRequest);
    } else if (!codeRequest.isPending) {
      codeRequest.mutate(email, { onSuccess: onCodeSent });
    }
  });

  function changeEmail(text: string): void {
    field.onChange(text);
    if (codeRequest.isError) {
      codeRequest.reset();
    }
  }

  return (
    <SignInLayout
      heading={t(`signIn.purposes.${purpose}.heading`)}
      message={t(`signIn.purposes.${purpose}.message`)}
      errorMessage={canRetry ? requestError : undefined}
      action={
        <Button
          label={t(canRetry ? 'common.retry' : 'signIn.sendCode')}
          isPending={codeRequest.isPending}
          onPress={submitEmail}
        />
      }
    >
      <TextField
        autoFocus
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        hint={t('signIn.emailHint')}
        icon="mail-outline"
        value={field.value}
        onChangeText={changeEmail}
        onSubmitEditing={() => submitEmail()}
        errorMessage={fieldState.invalid || isEmailRefused ? fieldError : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
      />
      <Card>
        <AccountBenefits />
      </Card>
    </SignInLayout>
  );
}
