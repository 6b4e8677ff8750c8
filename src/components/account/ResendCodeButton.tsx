import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/account/useCountdown';
import { useRequestCode, type CodeRequest } from '../../hooks/account/useSignIn';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { Notice, TextButton, useAnnouncement } from '../ui';

type Props = { request: CodeRequest; onCodeSent: (request: CodeRequest) => void };

export function ResendCodeButton({ request, onCodeSent }: Props): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess, error } = useRequestCode();
  const errorMessage = useErrorMessage(error);
  const seconds = useCountdown(request.resendTimeMs);
  const idleLabel = seconds > 0 ? t('signIn.resendCountdown', { seconds }) : t('signIn.resend');
  useAnnouncement(isSuccess ? t('signIn.resent') : undefined);

  return (
    <>
      <TextButton
        icon="refresh"
        label={isPending ? t('signIn.resending') : idleLabel}
        isDisabled={isPending || seconds > 0}
        onPress={() => mutate(request.email, { onSuccess: onCodeSent })}
      />
      {isSuccess && <Notice tone="success" message={t('signIn.resent')} />}
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
    </>
  );
}
