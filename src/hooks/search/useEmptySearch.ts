import { useTranslation } from 'react-i18next';

import { useActiveFilters } from './useActiveFilters';
import { useCriteriaFormatters } from './useCriteriaFormatters';
import { usePriceCalendar } from './usePriceCalendar';
import type { EmptyReason, SearchCriteria } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { diagnoseEmptySearch, type EmptySearch } from '../../utils/search/emptySearch';

export type DescribedEmptySearch = EmptySearch & { title: string; message: string };

/** Explains why `criteria` match nothing. Returns null if they match, or until that is known. */
export function useEmptySearch(criteria: SearchCriteria): DescribedEmptySearch | null {
  const { t } = useTranslation();
  const { formatDateWithArticle } = useFormatters();
  const { formatNights } = useCriteriaFormatters();
  const { data: calendar, isPlaceholderData } = usePriceCalendar(criteria);
  const hasFilters = useActiveFilters(criteria).length > 0;
  const { dateFrom, dateTo, nights = [] } = criteria;

  function getTitle(reason: EmptyReason): string {
    if (reason === 'dates' && hasFilters) {
      return t('search.noMatch.withFilters');
    }
    if (reason === 'dates' && dateFrom && dateFrom === dateTo) {
      return t('search.noMatch.onDate', { date: formatDateWithArticle(dateFrom, 'long') });
    }
    return t(`search.noMatch.${reason}.title`, { nights: formatNights(nights) });
  }

  const emptySearch = calendar && !isPlaceholderData && diagnoseEmptySearch(criteria, calendar);
  if (!emptySearch) {
    return null;
  }
  const { reason } = emptySearch;
  return {
    ...emptySearch,
    title: getTitle(reason),
    message: t(`search.noMatch.${reason}.message`),
  };
}
