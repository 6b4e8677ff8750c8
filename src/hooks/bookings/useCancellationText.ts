import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';

export type CancellationText = { title: string; message: string };

/** Explains why the booking was cancelled. Returns undefined if it was not. */
export function useCancellationText({
  cancellationReason,
  cancelledAt,
}: BookingDetail): CancellationText | undefined {
  const { t } = useTranslation();
  const { formatDateWithArticle } = useFormatters();
  if (!cancellationReason || !cancelledAt) {
    return undefined;
  }
  const date = formatDateWithArticle(cancelledAt, 'longWithYear');
  return {
    title: t(`bookings.cancellations.${cancellationReason}.title`),
    message: t(`bookings.cancellations.${cancellationReason}.message`, { date }),
  };
}
