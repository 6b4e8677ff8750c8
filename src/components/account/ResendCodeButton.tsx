import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/account/useCountdown';
import { useRequestCode, type CodeRequest } from '../../hooks/account/useSignIn';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { showToast } from '../../store/toast';
import { Notice, TextButton } from '../ui';

type Props = { request: CodeRequest; onCodeSent: (request: CodeRequest) => void };

export function ResendCodeButton({ request, onCodeSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRequestCode();
  const errorMessage = useErrorMessage(error);
  const seconds = useCountdown(request.resendTimeMs);
  const idleLabel = seconds > 0 ? t('signIn.resendCountdown', { seconds }) : t('signIn.resend');

  function confirmResend(newRequest: CodeRequest): void {
    showToast({ message: t('signIn.resent') });
    onCodeSent(newRequest);
  }

  return (
    <>
      <TextButton
        icon="refresh"
        label={isPending ? t('signIn.resending') : idleLabel}
        isDisabled={isPending || seconds > 0}
        onPress={() => mutate(request.email, { onSuccess: confirmResend })}
      />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
    </>
  );
}
