import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DestinationFilters } from './DestinationFilters';
import { EmptyDestination } from './EmptyDestination';
import { loadNextPage } from '../../hooks/common/paging';
import { useBackOverride } from '../../hooks/common/useBackOverride';
import type { DestinationOffers } from '../../hooks/discovery/useDestinationOffers';
import { getVisibleResults } from '../../hooks/search/useOffers';
import { spacing } from '../../theme';
import { QueryFallback, Screen, ScrollContent } from '../common';
import { OfferMap } from '../map';
import { IconButton, Skeleton, SkeletonBlock } from '../ui';

const MAX_PIN_COUNT = 100;

type Props = { offers: DestinationOffers; onShowList: () => void };

export function DestinationMap({ offers, onShowList }: Props): ReactNode {
  const { t } = useTranslation();
  const { page, query } = offers;
  const results = getVisibleResults(query);
  const pinCount = results?.offers.length ?? 0;
  useBackOverride(onShowList);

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
    <Screen
      title={page.name}
      subtitle={t(query.hasNextPage ? 'discovery.map.partialNote' : 'discovery.map.priceNote', {
        pinCount,
      })}
      headerAction={
        <IconButton
          icon="list-outline"
          label={t('discovery.destination.showList')}
          onPress={onShowList}
        />
      }
    >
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
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.gutter } });
