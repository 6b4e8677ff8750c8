import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnansweredRequestNotice } from './UnansweredRequestNotice';
import { useBookingsAction } from './useBookingsAction';
import { getErrorCode, type ApiErrorCode } from '../../../api/errors';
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
  return (
    <>
      <ExpiredSessionNotice message={t('checkout.method.signInToBook')} />
      {error && errorCode !== 'unauthorized' && (
        <Notice
          tone="error"
          message={t(`errors.${errorCode}`)}
          action={CODES_LEADING_TO_BOOKINGS.includes(errorCode) ? bookingsAction : undefined}
        />
      )}
      <UnansweredRequestNotice message={t('checkout.unanswered.retryIsSafe')} />
    </>
  );
}
