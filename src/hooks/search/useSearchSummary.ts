import { useTranslation } from 'react-i18next';

import { useTranslatedDestination } from './useDestinationPage';
import { useFormatters } from '../../i18n/useFormatters';
import { getDateWindow, isMonthWindow, type DateCriteria } from '../../utils/dateWindows';
import { joinDetails } from '../../utils/lists';
import { getParty, type Search } from '../../utils/searchCriteria';

type CriteriaFormatters = {
  formatDates: (criteria: DateCriteria) => string;
  formatNights: (nights: number[]) => string;
  formatAge: (age: number) => string;
};

export function useCriteriaFormatters(): CriteriaFormatters {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();

  function formatDates(criteria: DateCriteria): string {
    const dateWindow = getDateWindow(criteria);
    if (!dateWindow) {
      return t('search.dates.open');
    }
    return isMonthWindow(dateWindow)
      ? formatDate(dateWindow.dateFrom, 'monthWithYear')
      : formatDateRange(dateWindow.dateFrom, dateWindow.dateTo);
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

  return { formatDates, formatNights, formatAge };
}

export function useSearchSummary({ criteria, destination }: Search): {
  title: string;
  details: string;
} {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const { formatDates, formatNights } = useCriteriaFormatters();
  const translatedDestination = useTranslatedDestination(destination);
  const { nights = [] } = criteria;

  return {
    title: translatedDestination?.name ?? t('search.destination.anywhere'),
    details: joinDetails(
      formatDates(criteria),
      nights.length > 0 && formatNights(nights),
      formatParty(getParty(criteria)),
    ),
  };
}
