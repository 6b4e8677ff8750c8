import { useState, type ReactNode } from 'react';

import { CodeStep } from '../../components/account/CodeStep';
import { EmailStep } from '../../components/account/EmailStep';
import type { CodeRequest } from '../../hooks/account/useSignIn';
import type { ScreenProps } from '../../navigation/routes';

type Step = { name: 'email'; request?: CodeRequest } | { name: 'code'; request: CodeRequest };

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const nextRoute = route.params?.nextRoute;
  const [step, setStep] = useState<Step>({ name: 'email' });

  function showCodeStep(request: CodeRequest): void {
    setStep({ name: 'code', request });
  }

  if (step.name === 'email') {
    return (
      <EmailStep
        purpose={nextRoute ? 'booking' : 'account'}
        previousRequest={step.request}
        onCodeSent={showCodeStep}
      />
    );
  }
  return (
    <CodeStep
      request={step.request}
      onCodeSent={showCodeStep}
      onChangeEmail={() => setStep({ name: 'email', request: step.request })}
      onSignedIn={() => (nextRoute ? navigation.replace(nextRoute) : navigation.goBack())}
    />
  );
}
