import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback } from '../common';
import { CardsSkeleton } from '../ui';

type Props = { query: UseQueryResult };

/** The loading, error and offline states of one card. */
export function CardFallback({ query }: Props): ReactNode {
  return <QueryFallback isCompact query={query} skeleton={<CardsSkeleton cardHeights={[138]} />} />;
}
