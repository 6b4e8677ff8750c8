import { useTranslation } from 'react-i18next';

import { useCriteriaFormatters } from './useCriteriaFormatters';
import { useTranslatedDestination } from './useDestinationPage';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/lists';
import { getParty } from '../../utils/search/searchCriteria';
import type { Search } from '../../utils/search/searches';

export function useSearchSummary({
  criteria,
  destination,
}: Pick<Search, 'criteria' | 'destination'>): {
  title: string;
  details: string;
} {
  const { t } = useTranslation();
  const { formatParty } = useFormatters();
  const { formatDates, formatNights } = useCriteriaFormatters();
  const translatedDestination = useTranslatedDestination(destination);
  const { nights = [] } = criteria;

  const details = joinDetails(
    formatDates(criteria),
    nights.length > 0 && formatNights(nights),
    formatParty(getParty(criteria)),
  );

  return {
    title: translatedDestination?.name ?? t('search.destination.anywhere'),
    // A line never ends between a number and its noun.
    details: details.replace(/(\d) (?=[a-z])/gi, '$1\u00A0'),
  };
}
