import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { announceMessage } from '../ui';

/** Announces each change of `totalCents`, but not on the screens lower in the stack. */
export function useTotalAnnouncement(totalCents: number | undefined): void {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isFocused = useIsFocused();
  const previousCentsRef = useRef(totalCents);

  useEffect(() => {
    if (totalCents === undefined) {
      return;
    }
    const hasChanged = totalCents !== (previousCentsRef.current ?? totalCents);
    previousCentsRef.current = totalCents;
    if (hasChanged && isFocused) {
      announceMessage(t('property.price.newTotal', { total: formatPrice(totalCents) }));
    }
  }, [totalCents, isFocused, formatPrice, t]);
}
