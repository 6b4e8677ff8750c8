import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback } from '../common';
import { Skeleton, SkeletonBlock } from '../ui';

type Props = { query: UseQueryResult };

/** The loading, error and offline states of one card. */
export function CardFallback({ query }: Props): ReactNode {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={138} radius="card" />
    </Skeleton>
  );
  return <QueryFallback isCompact query={query} skeleton={skeleton} />;
}
