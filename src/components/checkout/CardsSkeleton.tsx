import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '../ui';

type Props = { cardHeights: number[] };

export function CardsSkeleton({ cardHeights }: Props): ReactNode {
  return (
    <Skeleton>
      {cardHeights.map((height, cardIndex) => (
        <SkeletonBlock key={cardIndex} height={height} radius="card" />
      ))}
    </Skeleton>
  );
}
