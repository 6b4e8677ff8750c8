import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../ui';

type Props = { booking: BookingDetail };

export function RefundNotice({ booking: { refundDueCents, refundedCents } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  if (refundDueCents > 0) {
    return (
      <Notice
        tone="info"
        title={t('payments.refundDue', { amount: formatPrice(refundDueCents) })}
        message={t('payments.settlement.refundDueMessage')}
      />
    );
  }
  if (refundedCents > 0) {
    const amount = formatPrice(refundedCents);
    return <Notice tone="success" title={t('payments.settlement.refundedTitle', { amount })} />;
  }
  return null;
}
