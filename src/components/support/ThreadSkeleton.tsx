import type { ReactNode } from 'react';

import { Column, Skeleton, SkeletonBlock } from '../ui';

export function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column align="flex-end">
        <SkeletonBlock height={66} width="70%" radius="card" />
      </Column>
      <SkeletonBlock height={108} width="80%" radius="card" />
      <Column align="flex-end">
        <SkeletonBlock height={44} width="45%" radius="card" />
      </Column>
    </Skeleton>
  );
}
