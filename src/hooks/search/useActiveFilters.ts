import { useTranslation } from 'react-i18next';

import type { SearchCriteria } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { EMPTY_FILTERS, type FilterField, type Filters } from '../../utils/search/searchCriteria';

export type ActiveFilter = {
  key: string;
  field: FilterField;
  label: string;
  /** The change of the criteria that removes this filter. */
  removal: SearchCriteria;
};

function describeField(field: FilterField, label: string): ActiveFilter {
  return { key: field, field, label, removal: { [field]: EMPTY_FILTERS[field] } };
}

export function useActiveFilters(filters: Filters): ActiveFilter[] {
  const { t } = useTranslation();
  const { formatPrice, formatNumber } = useFormatters();
  const exclusionCount = filters.excludedDestinationIds?.length ?? 0;

  function describeList<Field extends 'tags' | 'boards' | 'amenities' | 'area'>(
    field: Field,
    getLabel: (value: NonNullable<Filters[Field]>[number]) => string,
  ): ActiveFilter[] {
    const values: NonNullable<Filters[Field]>[number][] = filters[field] ?? [];
    return values.map((value) => ({
      key: `${field}.${value}`,
      field,
      label: getLabel(value),
      removal: { [field]: values.filter((other) => other !== value) },
    }));
  }

  function describeLimit(field: FilterField, getLabel: (limit: number) => string): ActiveFilter[] {
    const limit = filters[field];
    return typeof limit === 'number' ? [describeField(field, getLabel(limit))] : [];
  }

  function describeFlag(field: 'italianResort' | 'isSeaside'): ActiveFilter[] {
    const flag = filters[field];
    return typeof flag === 'boolean'
      ? [describeField(field, t(`results.filters.${field}.${flag ? 'required' : 'excluded'}`))]
      : [];
  }

  const exclusionLabel = t('results.filters.exclusions', { count: exclusionCount });
  return [
    describeList('tags', (tag) => t(`catalogue.tags.${tag}`)),
    describeFlag('isSeaside'),
    exclusionCount > 0 ? [describeField('excludedDestinationIds', exclusionLabel)] : [],
    describeLimit('minPricePerPersonCents', (cents) =>
      t('results.filters.priceFrom', { price: formatPrice(cents) }),
    ),
    describeLimit('maxPricePerPersonCents', (cents) =>
      t('results.filters.priceUpTo', { price: formatPrice(cents) }),
    ),
    describeList('boards', (board) => t(`catalogue.boards.${board}`)),
    describeLimit('minRating', (rating) =>
      t('results.filters.ratingFrom', { rating: formatNumber(rating, 1) }),
    ),
    describeLimit('minStars', (count) => t('results.filters.starsFrom', { count })),
    describeFlag('italianResort'),
    describeList('amenities', (amenity) => t(`catalogue.amenities.${amenity}`)),
    describeList('area', (area) => area),
  ].flat();
}
