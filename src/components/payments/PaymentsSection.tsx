import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceSummary } from './BalanceSummary';
import { PaymentNotices } from './PaymentNotices';
import { PaymentTimeline } from './PaymentTimeline';
import { RefundNotice } from './RefundNotice';
import { SettlementSummary } from './SettlementSummary';
import { TransferInstructions } from './TransferInstructions';
import type { BookingDetail } from '../../../api/generated';
import { useCancellationText } from '../../hooks/bookings/useCancellationText';
import { useReceiptFeedback } from '../../hooks/payments/useReceiptFeedback';
import { useTimelineEntries } from '../../hooks/payments/useTimelineEntries';
import { hasAmounts } from '../../utils/bookings/payments';
import { Card, Notice, Section } from '../ui';

type Props = { booking: BookingDetail };

export function PaymentsSection({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const entries = useTimelineEntries(booking);
  const cancellationText = useCancellationText(booking);
  const instructions = booking.pendingPayment?.bankTransferInstructions;
  useReceiptFeedback(booking);

  return (
    <>
      {cancellationText ? (
        <Notice tone="warning" {...cancellationText} />
      ) : (
        <PaymentNotices booking={booking} />
      )}
      <RefundNotice booking={booking} />
      {instructions && (
        <Section title={t('payments.transfer.title')} subtitle={t('payments.transfer.subtitle')}>
          <TransferInstructions
            instructions={instructions}
            canBookingExpire={booking.status === 'pending_payment'}
          />
        </Section>
      )}
      {hasAmounts(booking) && (
        <Card gap="lg">
          {cancellationText ? (
            <SettlementSummary booking={booking} />
          ) : (
            <BalanceSummary booking={booking} variant="title" />
          )}
          {entries.length > 0 && <PaymentTimeline entries={entries} />}
        </Card>
      )}
    </>
  );
}
