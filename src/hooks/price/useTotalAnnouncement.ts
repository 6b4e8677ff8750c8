import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';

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
      const message = t('property.price.newTotal', { total: formatPrice(totalCents) });
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [totalCents, isFocused, formatPrice, t]);
}
