import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

export function useBookingsAction(): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return { label: t('checkout.seeBookings'), onPress: () => navigation.navigate('PersonalArea') };
}
