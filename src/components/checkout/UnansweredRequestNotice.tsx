import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingsAction } from '../../hooks/checkout/useBookingsAction';
import { useSettledBooking } from '../../hooks/checkout/useSettledBooking';
import { useBookingDraftStore } from '../../store/bookingDraft';
import { Notice } from '../ui';

type Props = { message: string };

/** Empty unless a booking request got no answer, and so may have made a booking. */
export function UnansweredRequestNotice({ message }: Props): ReactNode {
  const { t } = useTranslation();
  const bookingsAction = useBookingsAction();
  const hasSubmission = useBookingDraftStore((state) => state.submission !== null);
  const hasUnansweredRequest = !useSettledBooking() && hasSubmission;
  return (
    hasUnansweredRequest && (
      <Notice
        tone="warning"
        title={t('checkout.unanswered.title')}
        message={message}
        action={bookingsAction}
      />
    )
  );
}
