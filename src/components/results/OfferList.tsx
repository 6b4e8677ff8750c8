import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import type { Offer } from '../../../api/generated';
import { loadNextPage } from '../../hooks/common/paging';
import { getVisibleResults, type OffersQuery } from '../../hooks/search/useOffers';
import { invalidatePriceCalendars } from '../../hooks/search/usePriceCalendar';
import { spacing } from '../../theme';
import { DEFAULT_PARTY } from '../../utils/party';
import { NextPageFallback, QueryFallback, useContentPadding, useRefreshControl } from '../common';
import { OfferCard, OfferCardSkeleton } from '../offer';
import { Skeleton, Text } from '../ui';

type Props = Pick<ScrollViewProps, 'onScroll'> & {
  query: OffersQuery;
  header?: ReactElement;
  emptyState: ReactElement;
  /** For filters inside a tall `header`: new results then do not scroll to the top. */
  shouldKeepScrollOffset?: boolean;
  /** The height of the status bar, when the list starts under it. */
  topInset?: number;
};

export function OfferList({
  query,
  header,
  emptyState,
  shouldKeepScrollOffset = false,
  topInset,
  onScroll,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<Offer>>(null);
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(refetchPrices, topInset);
  const { error, isPaused, isPlaceholderData: isSuperseded } = query;
  const results = getVisibleResults(query);
  const { offers = [], party = DEFAULT_PARTY, criteria } = results ?? {};

  function refetchPrices(): Promise<{ error: unknown }> {
    // The prices by date must keep agreeing with the cards.
    void invalidatePriceCalendars();
    return query.refetch();
  }

  useEffect(() => {
    if (!shouldKeepScrollOffset) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [criteria, shouldKeepScrollOffset]);

  const renderOffer = useCallback(
    ({ item }: ListRenderItemInfo<Offer>) => (
      <View aria-busy={isSuperseded} style={[styles.item, isSuperseded && styles.superseded]}>
        <OfferCard offer={item} party={party} />
      </View>
    ),
    [isSuperseded, party],
  );

  return (
    <FlashList
      ref={listRef}
      testID="offer-list"
      data={offers}
      renderItem={renderOffer}
      keyExtractor={(offer) => offer.property.id}
      ListHeaderComponent={header}
      ListEmptyComponent={
        results && !isSuperseded ? (
          emptyState
        ) : (
          <QueryFallback
            query={{ error, isPaused, refetch: refetchPrices }}
            skeleton={<OfferListSkeleton />}
          />
        )
      }
      ListFooterComponent={offers.length > 0 ? <OfferListFooter query={query} /> : null}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={2}
      // The default would follow the first visible card to its position in a new sort order.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={onScroll}
      contentContainerStyle={contentPadding}
    />
  );
}

export function OfferListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <OfferCardSkeleton />
      <OfferCardSkeleton />
    </Skeleton>
  );
}

function OfferListFooter({ query }: Pick<Props, 'query'>): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t('results.priceNote')}
      </Text>
    );
  }
  return <NextPageFallback query={query} skeleton={<OfferListSkeleton />} />;
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.lg },
  superseded: { opacity: 0.5 },
});
