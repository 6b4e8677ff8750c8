import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from './Skeleton';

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
