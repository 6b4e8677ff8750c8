import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineNotice } from './DeadlineNotice';
import type { BookingDetail } from '../../../api/generated';
import { useCardStatus } from '../../hooks/payments/useCardStatus';
import { useNextDueDate } from '../../hooks/payments/useNextDueDate';
import { useFormatters } from '../../i18n/useFormatters';
import { hasShortfall } from '../../utils/bookings/payments';
import { Notice } from '../ui';

const PROBLEM_TONES = {
  overdue: 'error',
  declined: 'error',
  reversed: 'warning',
  shortfall: 'warning',
} as const;

type Props = { booking: BookingDetail };
type ProblemProps = Props & { problem: keyof typeof PROBLEM_TONES };

/** Whatever needs the traveller's attention in the payments of a booking that is not cancelled. */
export function PaymentNotices({ booking }: Props): ReactNode {
  const failureReason = booking.payments.at(-1)?.failureReason;
  const hasTransferInstructions = booking.pendingPayment?.method === 'transfer';
  return (
    <>
      {(failureReason === 'declined' || failureReason === 'reversed') && (
        <ProblemNotice booking={booking} problem={failureReason} />
      )}
      <OpenCardNotice booking={booking} />
      {booking.isOverdue && <ProblemNotice booking={booking} problem="overdue" />}
      {hasShortfall(booking) ? (
        <ProblemNotice booking={booking} problem="shortfall" />
      ) : (
        !hasTransferInstructions && <DeadlineNotice booking={booking} />
      )}
    </>
  );
}

function ProblemNotice({ booking, problem }: ProblemProps): ReactNode {
  const { t } = useTranslation();
  const amount = useFormatters().formatPrice(booking.nextDueCents);
  const date = useNextDueDate(booking);
  return (
    <Notice
      tone={PROBLEM_TONES[problem]}
      title={t(`payments.notices.${problem}.title`, { amount })}
      message={t(`payments.notices.${problem}.message`, { date })}
    />
  );
}

function OpenCardNotice({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const { outcome, isChecking, checkStatus } = useCardStatus(booking);
  if (!outcome) {
    return null;
  }
  return (
    <Notice
      tone="info"
      title={t(`payments.states.${outcome}.title`)}
      message={t(`payments.states.${outcome}.message`)}
      action={{
        label: t(isChecking ? 'payments.checking' : 'payments.checkAgain'),
        onPress: checkStatus,
      }}
    />
  );
}
