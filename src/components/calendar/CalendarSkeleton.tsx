import type { ReactNode } from 'react';

import { Column, Skeleton, SkeletonBlock } from '../ui';

const WEEK_COUNT = 5;

export function CalendarSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column align="center">
        <SkeletonBlock height={28} width="45%" />
      </Column>
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
        <SkeletonBlock key={weekIndex} height={48} radius="button" />
      ))}
    </Skeleton>
  );
}
