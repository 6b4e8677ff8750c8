import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Skeleton, SkeletonBlock } from '../ui';

export function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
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

const styles = StyleSheet.create({ skeleton: { marginTop: 'auto' } });
