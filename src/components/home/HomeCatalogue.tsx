import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeSections } from './HomeSections';
import { HomeSkeleton } from './HomeSkeleton';
import type { PricedHomePage } from '../../utils/home/homePage';
import { QueryFallback } from '../common';
import { EmptyState } from '../ui';

type Props = { query: UseQueryResult<PricedHomePage> };

export function HomeCatalogue({ query }: Props): ReactNode {
  const { t } = useTranslation();

  if (!query.data) {
    // Below a deep-linked screen, Home does not fetch, so its skeleton would animate indefinitely.
    return <QueryFallback query={query} skeleton={query.isFetching && <HomeSkeleton />} />;
  }
  if (query.data.regions.length === 0) {
    return (
      <EmptyState
        icon="sunny"
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
        action={{ label: t('home.refresh'), onPress: query.refetch, isPending: query.isFetching }}
      />
    );
  }
  return <HomeSections page={query.data} isOutdated={query.isPaused || query.isError} />;
}
