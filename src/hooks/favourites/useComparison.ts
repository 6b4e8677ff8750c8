import type { UseQueryResult } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';

import { useFavouriteEntries } from './useFavouriteEntries';
import { useFavouritePrices } from './useFavouritePrices';
import { spacing, useTheme } from '../../theme';
import { MIN_COMPARED_COUNT } from '../../utils/favourites/comparison';
import { isPricedEntry, type PricedEntry } from '../../utils/favourites/favouriteEntries';

/** Fits a five-figure total or "pernottamento" at the default text size, with the column gap. */
const MIN_COLUMN_WIDTH = 106;

type Comparison = {
  /** Undefined until the server has priced every entry once. */
  entries: PricedEntry[] | undefined;
  /** True when removals have left nothing to compare. */
  hasTooFewEntries: boolean;
  /** True when the columns do not fit, so each row lists the entries one below the other. */
  isStacked: boolean;
  pricesQuery: UseQueryResult;
};

export function useComparison(departureIds: number[]): Comparison {
  const { width } = useWindowDimensions();
  const { fontScale } = useTheme();
  const pricesQuery = useFavouritePrices();
  const allEntries = useFavouriteEntries();
  const entries = departureIds.flatMap((departureId) =>
    allEntries.filter(({ offer }) => offer.departureId === departureId),
  );
  const hasTooFewEntries = entries.length < MIN_COMPARED_COUNT;

  return {
    entries: !hasTooFewEntries && entries.every(isPricedEntry) ? entries : undefined,
    hasTooFewEntries,
    isStacked: entries.length * MIN_COLUMN_WIDTH * fontScale > width - 2 * spacing.gutter,
    pricesQuery,
  };
}
