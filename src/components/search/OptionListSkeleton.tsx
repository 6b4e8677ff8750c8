import type { ReactNode } from 'react';

import { Column, Row, Skeleton, SkeletonBlock } from '../ui';

const ROW_COUNT = 5;

export function OptionListSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Row key={rowIndex} gap="md">
          <SkeletonBlock width={48} height={48} radius="button" />
          <Column flex={1} gap="sm">
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="35%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}
