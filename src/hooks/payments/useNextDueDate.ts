import { useDeadlineFormatter } from './useDeadlineFormatter';
import type { BookingDetail } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';

/** Formats when the next amount is due: an instant before confirmation, and a day after it. */
export function useNextDueDate({ paymentDeadline, dueDate }: BookingDetail): string | null {
  const { formatDateWithArticle } = useFormatters();
  const formatDeadline = useDeadlineFormatter();
  if (paymentDeadline) {
    return formatDeadline(paymentDeadline);
  }
  return dueDate && formatDateWithArticle(dueDate, 'longWithYear');
}
