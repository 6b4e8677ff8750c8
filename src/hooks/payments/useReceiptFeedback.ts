import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { showToast } from '../../store/toast';

/** Acknowledges money that arrives for the booking while it is on screen. */
export function useReceiptFeedback({ id, paidCents }: BookingDetail): void {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const previousRef = useRef({ id, paidCents });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { id, paidCents };
    // A deep link can give the mounted screen another booking.
    if (id === previous.id && paidCents > previous.paidCents) {
      const amount = formatPrice(paidCents - previous.paidCents);
      showToast({ message: t('payments.received', { amount }) });
      void notificationAsync(NotificationFeedbackType.Success);
    }
  }, [id, paidCents, formatPrice, t]);
}
