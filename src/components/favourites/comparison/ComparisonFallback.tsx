import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, ScrollContent } from '../../common';
import { Column, EmptyState, Row, Skeleton, SkeletonBlock } from '../../ui';

const SKELETON_ROW_COUNT = 6;

type Props = {
  departureIds: number[];
  /** The query that the table waits for. Without one, there is nothing to compare. */
  pendingQuery: UseQueryResult | undefined;
};

export function ComparisonFallback({ departureIds, pendingQuery }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      {pendingQuery ? (
        <QueryFallback
          query={pendingQuery}
          skeleton={<TableSkeleton departureIds={departureIds} />}
        />
      ) : (
        <EmptyState
          icon="git-compare-outline"
          title={t('favourites.comparison.unavailableTitle')}
          message={t('favourites.comparison.unavailableMessage')}
          action={{ label: t('favourites.comparison.backToList'), onPress: navigation.goBack }}
        />
      )}
    </ScrollContent>
  );
}

function TableSkeleton({ departureIds }: Pick<Props, 'departureIds'>): ReactNode {
  return (
    <Skeleton>
      <Row>
        {departureIds.map((departureId) => (
          <Column key={departureId} flex={1} gap="xl">
            <SkeletonBlock height={100} radius="button" />
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
              <SkeletonBlock key={rowIndex} height={36} width="80%" />
            ))}
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}
