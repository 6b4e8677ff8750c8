import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { addDays } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import type { Trip } from '../../utils/offers/departureOffers';
import { appendDistantYear } from '../../utils/search/distantDates';

/** "12 – 19 giugno · 7 notti". */
export function useStayLabel({ date, nights }: Trip): string {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const returnDate = addDays(date, nights);
  return joinDetails(
    appendDistantYear(formatDateRange(date, returnDate), returnDate),
    t('common.nightCount', { count: nights }),
  );
}
