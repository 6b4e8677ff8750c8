import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ReviewCard } from './ReviewCard';
import { loadNextPage } from '../../hooks/common/paging';
import { useReviews } from '../../hooks/property/useProperty';
import { spacing } from '../../theme';
import { NextPageFallback, QueryFallback, useContentPadding, useRefreshControl } from '../common';
import { CardsSkeleton, Column, EmptyState, Text } from '../ui';

type Props = { propertyId: string; header: ReactNode };

export function ReviewList({ propertyId, header }: Props): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const query = useReviews(propertyId);
  const refreshControl = useRefreshControl(query.refetch);
  const commentCount = query.data?.totalCount ?? 0;
  const skeleton = <CardsSkeleton cardHeights={[128, 128, 128]} />;

  return (
    <FlatList
      testID="review-list"
      data={query.data?.items}
      renderItem={({ item }) => <ReviewCard review={item} />}
      ListHeaderComponent={
        <Column gap="lg">
          {header}
          {commentCount > 0 && (
            <Text role="heading" variant="heading">
              {t('property.reviews.commentCount', { count: commentCount })}
            </Text>
          )}
        </Column>
      }
      ListEmptyComponent={
        query.data ? <NoReviews /> : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={<NextPageFallback query={query} skeleton={skeleton} />}
      onEndReached={() => loadNextPage(query)}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentPadding]}
    />
  );
}

function NoReviews(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="chatbubbles"
      title={t('property.reviews.emptyTitle')}
      message={t('property.reviews.emptyMessage')}
      action={{ label: t('property.reviews.backToProperty'), onPress: navigation.goBack }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
});
