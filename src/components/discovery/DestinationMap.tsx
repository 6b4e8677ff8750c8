import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DestinationFilters } from './DestinationFilters';
import { EmptyDestination } from './EmptyDestination';
import { loadNextPage } from '../../hooks/common/paging';
import { useBackOverride } from '../../hooks/common/useBackOverride';
import type { DestinationOffers } from '../../hooks/discovery/useDestinationOffers';
import { getVisibleResults } from '../../hooks/search/useOffers';
import { createThemedStyles, spacing } from '../../theme';
import { QueryFallback, ScrollContent } from '../common';
import { OfferMap } from '../map';
import { Skeleton, SkeletonBlock } from '../ui';

const MAX_PIN_COUNT = 100;

type Props = { offers: DestinationOffers; onBack: () => void };

/** Covers its parent. */
export function DestinationMap({ offers, onBack }: Props): ReactNode {
  const styles = useStyles();
  const { query } = offers;
  const results = getVisibleResults(query);
  const pinCount = results?.offers.length ?? 0;
  useBackOverride(onBack);

  useEffect(() => {
    if (pinCount < MAX_PIN_COUNT) {
      loadNextPage(query);
    }
  }, [pinCount, query]);

  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={420} radius="card" />
    </Skeleton>
  );

  return (
    <View style={styles.overlay}>
      <View style={styles.filters}>
        <DestinationFilters {...offers} />
      </View>
      {results && pinCount > 0 ? (
        <OfferMap offers={results.offers} party={results.party} />
      ) : (
        <ScrollContent>
          {results ? (
            <EmptyDestination {...offers} />
          ) : (
            <QueryFallback query={query} skeleton={skeleton} />
          )}
        </ScrollContent>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  filters: { paddingHorizontal: spacing.gutter },
}));
