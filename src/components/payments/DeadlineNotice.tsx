import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useDeadlineFormatter } from '../../hooks/payments/useDeadlineFormatter';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../ui';

type Props = { booking: BookingDetail };

/** Says when an unconfirmed booking expires. */
export function DeadlineNotice({ booking: { paymentDeadline, nextDueCents } }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDeadline = useDeadlineFormatter();
  const amount = useFormatters().formatPrice(nextDueCents);
  if (!paymentDeadline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('payments.heldUntil', { date: formatDeadline(paymentDeadline) })}
      message={t('payments.heldUntilMessage', { amount })}
    />
  );
}
