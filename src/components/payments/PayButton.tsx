import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentActionButton } from './PaymentActionButton';
import type { BookingDetail } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { hasShortfall } from '../../utils/bookings/payments';

type Props = { booking: BookingDetail; onPress: () => void };

export function PayButton({ booking, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  // The transfer may be on its way, so the button does not urge a second payment.
  if (booking.pendingPayment?.method === 'transfer') {
    return (
      <PaymentActionButton
        variant="secondary"
        label={t('payments.changePayment')}
        onPress={onPress}
      />
    );
  }
  const amount = formatPrice(booking.nextDueCents);
  const kind = hasShortfall(booking) ? 'shortfall' : booking.nextDueKind;
  const label = t(`payments.pay.${kind ?? 'full'}`, { amount });
  return <PaymentActionButton label={label} onPress={onPress} />;
}
