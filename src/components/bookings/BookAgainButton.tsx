import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useBookAgain } from '../../hooks/checkout/useBookAgain';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { Button } from '../ui';

type Props = { booking: BookingDetail };

export function BookAgainButton({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const bookAgain = useBookAgain();
  return (
    <Button
      label={t('bookings.bookAgain')}
      isDisabled={!isOnline}
      onPress={() => bookAgain(booking)}
    />
  );
}
