import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DestinationOffers } from '../../hooks/discovery/useDestinationOffers';
import { getVisibleResults } from '../../hooks/search/useOffers';
import { spacing } from '../../theme';
import { ActiveFilterChips } from '../results/ActiveFilterChips';
import { ResultsToolbar } from '../results/ResultsToolbar';
import { Column } from '../ui';

export function DestinationFilters({
  page,
  criteria,
  onChange,
  query,
}: DestinationOffers): ReactNode {
  return (
    <Column gap="md" style={styles.filters}>
      <ResultsToolbar
        criteria={criteria}
        areas={page.areas}
        totalCount={getVisibleResults(query)?.totalCount}
        onChange={onChange}
      />
      <ActiveFilterChips criteria={criteria} onChange={onChange} />
    </Column>
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: spacing.md } });
