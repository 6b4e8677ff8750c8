import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackNavigation } from '../../../navigation/routes';
import { Button } from '../../ui';

type Props = { bookingId: string };

export function OpenBookingButton({ bookingId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <Button
      label={t('bookings.confirmation.openBooking')}
      onPress={() => navigation.replace('BookingDetail', { bookingId })}
    />
  );
}
