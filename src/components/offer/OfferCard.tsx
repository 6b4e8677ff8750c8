import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ItalianResortBadge, ScarcityBadge, TagBadge } from './OfferBadges';
import { OfferDetails } from './OfferDetails';
import { OfferBadgeRow, OfferLink, type OfferProps } from './OfferLink';
import { OfferPrice } from './OfferPrice';
import { RatingSummary } from './RatingSummary';
import { StarRating } from './StarRating';
import { spacing } from '../../theme';
import { formatLocation } from '../../utils/offers/offers';
import { RemotePicture } from '../common';
import { Card, Column, Divider, Row, SkeletonBlock, SplitRow, Text } from '../ui';

const PICTURE_HEIGHT = 176;

export const OfferCard = memo(function OfferCard({ offer, party }: OfferProps): ReactNode {
  const { property } = offer;

  return (
    <OfferLink offer={offer} party={party}>
      <RemotePicture picture={property.picture} style={styles.picture}>
        <OfferBadgeRow>
          <TagBadge tags={offer.tags} />
          {property.italianResort && <ItalianResortBadge />}
        </OfferBadgeRow>
      </RemotePicture>
      <Column gap="sm" style={styles.body}>
        <Column>
          <SplitRow trailing={<StarRating stars={property.stars} />}>
            <Text variant="heading">{property.name}</Text>
          </SplitRow>
          <Text variant="caption" color="textSecondary">
            {formatLocation(property)}
          </Text>
        </Column>
        <Row wrap justify="space-between">
          <RatingSummary rating={property.rating} reviewCount={property.reviewCount} />
          <ScarcityBadge availableRoomCount={offer.availableRoomCount} />
        </Row>
        <OfferDetails offer={offer} />
        <Divider />
        <OfferPrice offer={offer} layout="row" />
      </Column>
    </OfferLink>
  );
});

/** The layout of `OfferCard`, to be rendered inside a `Skeleton`. */
export function OfferCardSkeleton(): ReactNode {
  return (
    <Card gap="none" padding="none">
      <SkeletonBlock height={PICTURE_HEIGHT} />
      <Column gap="md" style={styles.body}>
        <SkeletonBlock height={18} width="65%" />
        <SkeletonBlock height={12} width="45%" />
        <SkeletonBlock height={22} width="55%" />
        <SkeletonBlock height={14} width="85%" />
        <Row justify="space-between">
          <SkeletonBlock height={26} width="45%" />
          <SkeletonBlock height={14} width="35%" />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: PICTURE_HEIGHT },
  body: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
