import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsGuest, useIsSignedIn } from '../../store/session';
import { Notice } from '../ui';

type Props = { message?: string };

/** Offers sign-in while the phone holds an account without a valid token, and is empty otherwise. */
export function ExpiredSessionNotice({ message }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useIsGuest();
  const isSignedIn = useIsSignedIn();
  if (isGuest || isSignedIn) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('signIn.expiredTitle')}
      message={message ?? t('signIn.expiredMessage')}
      action={{ label: t('signIn.signInAgain'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
