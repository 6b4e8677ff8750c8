import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInLayout } from './SignInLayout';
import { getErrorCode } from '../../../api/errors';
import { useVerifyCode, type CodeRequest } from '../../hooks/account/useSignIn';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { SIGN_IN_CODE_LENGTH } from '../../utils/account/signIn';
import { formatEmail } from '../../utils/emails';
import { Button, Column, Text, TextButton } from '../ui';

type Props = {
  request: CodeRequest;
  onCodeSent: (request: CodeRequest) => void;
  onChangeEmail: () => void;
  onSignedIn: () => void;
};

export function CodeStep({ request, onCodeSent, onChangeEmail, onSignedIn }: Props): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useVerifyCode(request.email);
  const errorMessage = useErrorMessage(verification.error);
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  // A refused code is cleared, so an error beside a complete code is not about the code.
  const canRetry = isComplete && verification.isError;
  // A code is single-use, so the form stays locked while the screen closes.
  const isLocked = verification.isPending || verification.isSuccess;

  function submitCode(submittedCode: string): void {
    verification.mutate(submittedCode, {
      onSuccess: onSignedIn,
      onError: (error) => setCode(getErrorCode(error) === 'invalid_code' ? '' : submittedCode),
    });
  }

  function changeCode(newCode: string): void {
    if (isLocked) {
      return;
    }
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(newCode);
    } else {
      verification.reset();
    }
  }

  function restartEntry(newRequest: CodeRequest): void {
    changeCode('');
    onCodeSent(newRequest);
  }

  return (
    <SignInLayout
      heading={t('signIn.codeHeading')}
      message={
        <>
          {t('signIn.codeMessage')}
          {'\n'}
          <Text weight="bold">{formatEmail(request.email)}</Text>
        </>
      }
      errorMessage={canRetry ? errorMessage : undefined}
      action={
        <Button
          label={t(canRetry ? 'common.retry' : 'common.continue')}
          isDisabled={!isComplete}
          isPending={isLocked}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeInput
        code={code}
        onChange={changeCode}
        errorMessage={canRetry ? undefined : errorMessage}
      />
      <Column>
        <Text variant="caption" color="textSecondary">
          {t('signIn.codeHint', { minutes: request.lifetimeMinutes })}
        </Text>
        <ResendCodeButton request={request} onCodeSent={restartEntry} />
        <TextButton icon="create-outline" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </SignInLayout>
  );
}
