import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail, BookingStatus } from '../../../api/generated';
import { Badge, type Tone } from '../ui';

const STATUS_TONES: Record<BookingStatus | 'overdue', Tone> = {
  pending_payment: 'warning',
  confirmed: 'success',
  paid: 'success',
  documents_ready: 'success',
  cancelled: 'neutral',
  overdue: 'error',
};

type Props = { booking: BookingDetail };

export function BookingStatusBadge({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const status = booking.isOverdue ? 'overdue' : booking.status;
  return <Badge label={t(`bookings.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
