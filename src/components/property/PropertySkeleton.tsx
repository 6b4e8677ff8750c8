import type { ReactNode } from 'react';

import { PictureLayout } from '../common';
import { PHOTO_HEIGHT } from './PropertyPhotos';
import { Skeleton, SkeletonBlock } from '../ui';

export function PropertySkeleton(): ReactNode {
  return (
    <PictureLayout scrollEnabled={false} picture={<SkeletonBlock height={PHOTO_HEIGHT} />}>
      <Skeleton>
        <SkeletonBlock height={14} width="55%" />
        <SkeletonBlock height={28} width="80%" />
        <SkeletonBlock height={22} width="50%" />
        <SkeletonBlock height={138} radius="card" />
        <SkeletonBlock height={200} radius="card" />
      </Skeleton>
    </PictureLayout>
  );
}
