import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';

/** Returns the function that formats an instant as "l’8 gennaio alle 21:30". */
export function useDeadlineFormatter(): (instant: string) => string {
  const { t } = useTranslation();
  const { formatDate, formatDateWithArticle } = useFormatters();
  return (instant) =>
    t('payments.dateWithTime', {
      date: formatDateWithArticle(instant, 'long'),
      time: formatDate(instant, 'time'),
    });
}
