import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DEAL_CARD_SIZE } from './DealCard';
import { spacing } from '../../theme';
import { Column, Row, Skeleton, SkeletonBlock } from '../ui';

type CardSize = { width: number; height: number };

export function HomeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <CarouselSkeleton {...DEAL_CARD_SIZE} />
      <CarouselSkeleton width={212} height={250} />
    </Skeleton>
  );
}

function CarouselSkeleton(cardSize: CardSize): ReactNode {
  return (
    <Column gap="md" style={styles.section}>
      <SkeletonBlock height={22} width="55%" />
      <SkeletonBlock height={12} width="40%" />
      <Row gap="md">
        <SkeletonBlock {...cardSize} radius="card" />
        <SkeletonBlock {...cardSize} radius="card" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { overflow: 'hidden', marginRight: -spacing.gutter, paddingTop: spacing.lg },
});
