import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/lists';
import { getDateWindow, isMonthWindow, type DateCriteria } from '../../utils/search/dateWindows';
import { appendDistantYear } from '../../utils/search/distantDates';

type CriteriaFormatters = {
  formatDates: (criteria: DateCriteria) => string;
  formatNights: (nights: number[]) => string;
  formatAge: (age: number) => string;
  /** "2 bambini · 3 anni, 9 anni". */
  formatChildren: (childAges: number[]) => string;
};

export function useCriteriaFormatters(): CriteriaFormatters {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();

  function formatDates(criteria: DateCriteria): string {
    const dateWindow = getDateWindow(criteria);
    if (!dateWindow) {
      return t('search.dates.open');
    }
    const { dateFrom, dateTo } = dateWindow;
    return isMonthWindow(dateWindow)
      ? formatDate(dateFrom, 'monthWithYear')
      : appendDistantYear(formatDateRange(dateFrom, dateTo), dateTo);
  }

  function formatNights(nights: number[]): string {
    const lowerCounts = [...nights].sort((first, second) => first - second);
    const count = lowerCounts.pop();
    if (count === undefined) {
      return t('search.nights.any');
    }
    return lowerCounts.length > 0
      ? t('search.nights.alternatives', { first: lowerCounts.join(', '), last: count })
      : t('common.nightCount', { count });
  }

  function formatAge(age: number): string {
    return age === 0 ? t('search.party.underOneYear') : t('search.party.age', { count: age });
  }

  function formatChildren(childAges: number[]): string {
    return joinDetails(
      t('common.childCount', { count: childAges.length }),
      childAges.map(formatAge).join(', '),
    );
  }

  return { formatDates, formatNights, formatAge, formatChildren };
}
