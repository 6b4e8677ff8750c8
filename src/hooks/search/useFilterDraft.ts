import { useOfferCount } from './useOffers';
import type { SearchCriteria } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import {
  formatPriceInput,
  parsePriceRange,
  type PriceRangeErrors,
  type PriceRangeText,
} from '../../utils/search/priceRange';
import { EMPTY_FILTERS, type Filters } from '../../utils/search/searchCriteria';
import { useSheetDraft } from '../common/useSheetDraft';

type FilterDraft = {
  filters: Filters;
  /** The edited fields, or null while the typed price range is invalid. */
  changes: Filters | null;
  priceText: PriceRangeText;
  priceErrors: PriceRangeErrors;
  arePriceErrorsVisible: boolean;
  offerCount: number | undefined;
  updateFilters: (changes: Filters) => void;
  updatePriceText: (priceText: PriceRangeText) => void;
  showPriceErrors: () => void;
  clearFilters: () => void;
};

export function useFilterDraft(criteria: SearchCriteria, isOpen: boolean): FilterDraft {
  const { language } = useFormatters();
  const initialPriceText = {
    min: formatPriceInput(criteria.minPricePerPersonCents, language),
    max: formatPriceInput(criteria.maxPricePerPersonCents, language),
  };
  const [changes, setChanges] = useSheetDraft<Filters>({}, isOpen);
  const [priceText, setPriceText] = useSheetDraft(initialPriceText, isOpen);
  // A half-typed maximum is usually below the minimum, so errors wait for the end of the input.
  const [areErrorsVisible, setAreErrorsVisible] = useSheetDraft(false, isOpen);
  const filters = { ...criteria, ...changes };
  const countQuery = useOfferCount(filters, isOpen);
  const { range, errors } = parsePriceRange(priceText);

  function updateFilters(newChanges: Filters): void {
    setChanges((oldChanges) => ({ ...oldChanges, ...newChanges }));
  }

  function updatePriceText(newPriceText: PriceRangeText): void {
    setPriceText(newPriceText);
    setAreErrorsVisible(false);
    updateFilters(parsePriceRange(newPriceText).range ?? {});
  }

  function clearFilters(): void {
    setPriceText({ min: '', max: '' });
    setChanges(EMPTY_FILTERS);
  }

  return {
    filters,
    changes: range ? changes : null,
    priceText,
    priceErrors: errors,
    arePriceErrorsVisible: areErrorsVisible,
    offerCount: range && !countQuery.isPaused ? countQuery.data : undefined,
    updateFilters,
    updatePriceText,
    showPriceErrors: () => setAreErrorsVisible(true),
    clearFilters,
  };
}
