import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { Column, Divider, SplitRow, Text } from '../ui';

type Props = { booking: BookingDetail };

/** The money of a cancelled booking: what was paid, the fee, and what either side still owes. */
export function SettlementSummary({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const optionalLines = [
    { label: t('payments.settlement.fee'), cents: booking.cancellationFeeCents },
    { label: t('payments.settlement.refunded'), cents: booking.refundedCents },
    { label: t('payments.settlement.refundDue'), cents: booking.refundDueCents },
    { label: t('payments.settlement.feeOutstanding'), cents: booking.remainingCents },
  ].filter(({ cents }) => cents > 0);
  const lines = [{ label: t('payments.paid'), cents: booking.paidCents }, ...optionalLines];

  return (
    <>
      <Column gap="sm">
        {lines.map(({ label, cents }) => (
          <Column
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${formatPrice(cents)}`}
          >
            <SplitRow trailing={<Text variant="heading">{formatPrice(cents)}</Text>}>
              <Text color="textSecondary">{label}</Text>
            </SplitRow>
          </Column>
        ))}
        {booking.remainingCents > 0 && (
          <Text variant="caption" color="warning">
            {t('payments.settlement.feeOutstandingMessage')}
          </Text>
        )}
      </Column>
      {booking.paidCents > 0 && <Divider />}
    </>
  );
}
