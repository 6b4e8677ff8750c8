import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail, BookingStatus } from '../../../api/generated';
import { Badge, type Tone } from '../ui';

type DisplayStatus = BookingStatus | 'overdue' | 'completed';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  pending_payment: 'warning',
  confirmed: 'success',
  paid: 'success',
  documents_ready: 'success',
  cancelled: 'neutral',
  overdue: 'error',
  completed: 'neutral',
};

type Props = { booking: BookingDetail };

function getDisplayStatus({ status, isOverdue, isPast }: BookingDetail): DisplayStatus {
  if (isOverdue) {
    return 'overdue';
  }
  return isPast && status !== 'cancelled' ? 'completed' : status;
}

export function BookingStatusBadge({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(booking);
  return <Badge label={t(`bookings.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
