import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useIsSignedIn } from '../../store/session';
import { Button } from '../ui';

/** A payment's primary action: disabled offline, and replaced by sign-in when the token expires. */
export function PaymentActionButton(props: ComponentProps<typeof Button>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const signInProps = {
    label: t('payments.signInToPay'),
    onPress: () => navigation.navigate('SignIn'),
  };
  return <Button {...(isSignedIn ? props : signInProps)} isDisabled={!isOnline} />;
}
