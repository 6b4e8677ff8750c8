import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import { BookButtons } from '../../components/favourites/comparison/BookButtons';
import { BookingPicker } from '../../components/favourites/comparison/BookingPicker';
import { ComparisonFallback } from '../../components/favourites/comparison/ComparisonFallback';
import { ComparisonTable } from '../../components/favourites/comparison/ComparisonTable';
import { useComparison } from '../../hooks/favourites/useComparison';
import type { ScreenProps } from '../../navigation/routes';

export function ComparisonScreen({ route }: ScreenProps<'Comparison'>): ReactNode {
  const { t } = useTranslation();
  const { departureIds } = route.params;
  const { entries, hasTooFewEntries, isStacked, pricesQuery } = useComparison(departureIds);

  return (
    <Screen
      title={t('favourites.comparison.title')}
      footer={
        entries &&
        (isStacked ? <BookingPicker entries={entries} /> : <BookButtons entries={entries} />)
      }
    >
      {entries ? (
        <ComparisonTable entries={entries} isStacked={isStacked} pricesQuery={pricesQuery} />
      ) : (
        <ComparisonFallback
          departureIds={departureIds}
          pendingQuery={hasTooFewEntries ? undefined : pricesQuery}
        />
      )}
    </Screen>
  );
}
