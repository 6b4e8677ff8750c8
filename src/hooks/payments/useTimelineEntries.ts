import { useTranslation } from 'react-i18next';

import { useDeadlineFormatter } from './useDeadlineFormatter';
import type {
  BookingDetail,
  BookingScheduleEntry,
  PaymentMethod,
  ScheduleEntryState,
} from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { getEntryName } from '../../utils/bookings/payments';
import { joinDetails } from '../../utils/lists';

export type TimelineEntry = {
  title: string;
  description: string;
  amountCents: number;
  state: ScheduleEntryState;
};

/** A cancelled booking's schedule is void, so its entries are the payments that were received. */
export function useTimelineEntries(booking: BookingDetail): TimelineEntry[] {
  const { t } = useTranslation();
  const { formatPrice, formatDateWithArticle } = useFormatters();
  const formatDeadline = useDeadlineFormatter();

  function describePayment(method: PaymentMethod, paidAt: string): string {
    return t(`payments.timeline.paid.${method}`, { date: formatDateWithArticle(paidAt, 'long') });
  }

  function describeEntry(entry: BookingScheduleEntry, deadline: string | null): string {
    const { state, paidAt, paymentMethod } = entry;
    if (paidAt && paymentMethod) {
      return describePayment(paymentMethod, paidAt);
    }
    const date = deadline
      ? formatDeadline(deadline)
      : formatDateWithArticle(entry.dueDate, 'longWithYear');
    const amount = formatPrice(entry.remainingCents);
    return joinDetails(
      t(state === 'overdue' ? 'payments.timeline.overdue' : 'payments.timeline.due', { date }),
      entry.paidCents > 0 && t('payments.timeline.remainder', { amount }),
    );
  }

  if (booking.status === 'cancelled') {
    return booking.payments
      .filter(({ status }) => status === 'succeeded')
      .map(({ method, paidAt, createdAt, amountCents }) => ({
        title: t('payments.timeline.payment'),
        description: describePayment(method, paidAt ?? createdAt),
        amountCents,
        state: 'paid',
      }));
  }
  return booking.schedule.map((entry, entryIndex) => ({
    title: t(`payments.entries.${getEntryName(booking.plan, entryIndex)}`),
    description: describeEntry(entry, entryIndex === 0 ? booking.paymentDeadline : null),
    amountCents: entry.amountCents,
    state: entry.state,
  }));
}
