import { useTranslation } from 'react-i18next';

import { useCriteriaFormatters } from './useCriteriaFormatters';
import { useTranslatedDestination } from './useDestinationPage';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/lists';
import { getParty, type Search } from '../../utils/searchCriteria';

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
