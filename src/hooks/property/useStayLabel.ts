import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { addDays } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import type { Trip } from '../../utils/offers/departureOffers';

/** "12 – 19 giugno · 7 notti". */
export function useStayLabel({ date, nights }: Trip): string {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  return joinDetails(
    formatDateRange(date, addDays(date, nights)),
    t('common.nightCount', { count: nights }),
  );
}
