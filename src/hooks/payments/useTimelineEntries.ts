import { useTranslation } from 'react-i18next';

import { useDeadlineFormatter } from './useDeadlineFormatter';
import type {
  BookingDetail,
  BookingScheduleEntry,
  ScheduleEntryState,
} from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/lists';
import { getEntryName } from '../../utils/payments';

export type TimelineEntry = {
  title: string;
  description: string;
  amountCents: number;
  state: ScheduleEntryState;
};

export function useTimelineEntries({
  plan,
  schedule,
  paymentDeadline,
}: BookingDetail): TimelineEntry[] {
  const { t } = useTranslation();
  const { formatPrice, formatDateWithArticle } = useFormatters();
  const formatDeadline = useDeadlineFormatter();

  function describeEntry(entry: BookingScheduleEntry, deadline: string | null): string {
    const { state, paidAt, paymentMethod } = entry;
    if (paidAt && paymentMethod) {
      const date = formatDateWithArticle(paidAt, 'long');
      return t(`payments.timeline.paid.${paymentMethod}`, { date });
    }
    if (state === 'cancelled') {
      return t('payments.timeline.cancelled');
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

  return schedule.map((entry, entryIndex) => ({
    title: t(`payments.entries.${getEntryName(plan, entryIndex)}`),
    description: describeEntry(entry, entryIndex === 0 ? paymentDeadline : null),
    amountCents: entry.amountCents,
    state: entry.state,
  }));
}
