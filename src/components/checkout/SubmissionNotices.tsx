import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnansweredRequestNotice } from './UnansweredRequestNotice';
import { getErrorCode, isRefusal, type ApiErrorCode } from '../../../api/errors';
import { useBookingsAction } from '../../hooks/checkout/useBookingsAction';
import { ExpiredSessionNotice } from '../account';
import { Notice } from '../ui';

const CODES_LEADING_TO_BOOKINGS: ApiErrorCode[] = [
  'unpaid_booking_limit_reached',
  'idempotency_conflict',
];

type Props = { error: Error | null };

/** Says why the last booking request made no booking, or may have made one. */
export function SubmissionNotices({ error }: Props): ReactNode {
  const { t } = useTranslation();
  const bookingsAction = useBookingsAction();
  const errorCode = getErrorCode(error);
  const errorMessage = t(`errors.${errorCode}`);
  const advice = error && !isRefusal(error) ? errorMessage : t('checkout.unanswered.retry');
  return (
    <>
      <ExpiredSessionNotice message={t('checkout.method.signInToBook')} />
      {isRefusal(error) && errorCode !== 'unauthorized' && (
        <Notice
          tone="error"
          message={errorMessage}
          action={CODES_LEADING_TO_BOOKINGS.includes(errorCode) ? bookingsAction : undefined}
        />
      )}
      <UnansweredRequestNotice message={`${advice} ${t('checkout.unanswered.noSecondBooking')}`} />
    </>
  );
}
