import { useTranslation } from 'react-i18next';

import type { Interpretation, SearchCriteria } from '../../../api/generated';
import { OPEN_DATES } from '../../utils/search/dateWindows';
import {
  formatAirports,
  getDestinationCriteria,
  getParty,
  type FilterField,
} from '../../utils/search/searchCriteria';
import { useActiveFilters } from '../search/useActiveFilters';
import { useCriteriaFormatters } from '../search/useCriteriaFormatters';
import { useAirports } from '../search/useSearchOptions';

/** Filters that restrict the destination. The filter sheet has no control for them. */
const DESTINATION_FIELDS: FilterField[] = ['isSeaside', 'excludedDestinationIds'];

export type EditorName = 'destination' | 'dates' | 'nights' | 'airports' | 'party' | 'filters';

export type Criterion = {
  key: string;
  label: string;
  editor: EditorName;
  isAssumed: boolean;
  /** The change that removes the criterion. "Anywhere" and the adult count have none. */
  removal?: SearchCriteria;
};

/** Returns one labelled item for each criterion that `interpretation` sets. */
export function useLabelledCriteria(interpretation: Interpretation): Criterion[] {
  return [
    ...useTripCriteria(interpretation),
    ...usePartyCriteria(interpretation),
    ...useFilterCriteria(interpretation),
  ];
}

function useTripCriteria({
  criteria,
  destination,
  airports,
  assumedFields,
}: Interpretation): Criterion[] {
  const { t } = useTranslation();
  const { formatDates, formatNights } = useCriteriaFormatters();
  const knownAirports = useAirports().data ?? airports;
  const { dateFrom, nights = [], airports: iataCodes = [] } = criteria;
  const airportNames = formatAirports(iataCodes, knownAirports);

  function createCriterion(editor: EditorName, label: string, removal?: SearchCriteria): Criterion {
    const isAssumed = assumedFields.some((field) => removal && field in removal);
    return { key: editor, editor, label, removal, isAssumed };
  }

  return [
    destination
      ? createCriterion('destination', destination.name, getDestinationCriteria(null))
      : createCriterion('destination', t('search.destination.anywhere')),
    dateFrom && createCriterion('dates', formatDates(criteria), OPEN_DATES),
    nights.length > 0 && createCriterion('nights', formatNights(nights), { nights: [] }),
    iataCodes.length > 0 && createCriterion('airports', airportNames, { airports: [] }),
  ].filter((criterion) => !!criterion);
}

function usePartyCriteria({ criteria, assumedFields }: Interpretation): Criterion[] {
  const { t } = useTranslation();
  const { formatChildren } = useCriteriaFormatters();
  const { adultCount, childAges } = getParty(criteria);
  const adults: Criterion = {
    key: 'adults',
    editor: 'party',
    label: t('common.adultCount', { count: adultCount }),
    isAssumed: assumedFields.includes('adultCount'),
  };
  if (childAges.length === 0) {
    return [adults];
  }
  const children: Criterion = {
    key: 'children',
    editor: 'party',
    label: formatChildren(childAges),
    isAssumed: assumedFields.includes('childAges'),
    removal: { childAges: [] },
  };
  return [adults, children];
}

function useFilterCriteria({
  criteria,
  excludedDestinations,
  assumedFields,
}: Interpretation): Criterion[] {
  const { t } = useTranslation();
  const names = excludedDestinations.map(({ name }) => name).join(', ');

  return useActiveFilters(criteria).map(({ key, field, label, removal }) => ({
    key,
    editor: DESTINATION_FIELDS.includes(field) ? 'destination' : 'filters',
    label: field === 'excludedDestinationIds' ? t('assistant.exclusions', { names }) : label,
    isAssumed: assumedFields.some((assumedField) => assumedField === field),
    removal,
  }));
}
