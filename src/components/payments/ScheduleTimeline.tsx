import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentTimeline } from './PaymentTimeline';
import type { PlanOffer } from '../../../api/generated';
import type { TimelineEntry } from '../../hooks/payments/useTimelineEntries';
import { useFormatters } from '../../i18n/useFormatters';
import { getEntryName } from '../../utils/bookings/payments';
import type { IsoDate } from '../../utils/dates';

type Props = PlanOffer & { today: IsoDate };

/** The schedule of a quoted plan, before a booking exists. */
export function ScheduleTimeline({ plan, schedule, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const entries = schedule.map<TimelineEntry>(({ amountCents, dueDate }, entryIndex) => ({
    title: t(`payments.entries.${getEntryName(plan, entryIndex)}`),
    description: dueDate === today ? t('payments.today') : formatDate(dueDate, 'longWithYear'),
    amountCents,
    state: 'due',
  }));
  return <PaymentTimeline entries={entries} />;
}
