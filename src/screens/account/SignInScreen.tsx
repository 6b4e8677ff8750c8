import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { CodeStep } from '../../components/account/CodeStep';
import { EmailStep } from '../../components/account/EmailStep';
import type { CodeRequest } from '../../hooks/account/useSignIn';
import type { ScreenProps } from '../../navigation/routes';

type Step = { name: 'email'; request?: CodeRequest } | { name: 'code'; request: CodeRequest };

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const nextRoute = route.params?.nextRoute;
  const [step, setStep] = useState<Step>({ name: 'email' });
  const [isComplete, setIsComplete] = useState(false);

  usePreventRemove(step.name === 'code' && !isComplete, showEmailStep);

  // An effect, so that the screen closes after the render that stops intercepting Back.
  useEffect(() => {
    if (isComplete && nextRoute) {
      navigation.replace(nextRoute);
    } else if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, nextRoute, navigation]);

  function showEmailStep(): void {
    setStep({ name: 'email', request: step.request });
  }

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
      onChangeEmail={showEmailStep}
      onSignedIn={() => setIsComplete(true)}
    />
  );
}
