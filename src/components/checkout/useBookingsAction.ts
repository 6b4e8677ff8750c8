import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../ui';

export function useBookingsAction(): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('checkout.seeBookings'), onPress: () => navigation.navigate('PersonalArea') };
}
