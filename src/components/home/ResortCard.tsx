import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CompactOfferSummary } from './CompactOfferSummary';
import { RemotePicture } from '../common';
import { OfferBadgeRow, OfferLink, RatingSummary, ScarcityBadge, type OfferProps } from '../offer';

export function ResortCard({ offer, party }: OfferProps): ReactNode {
  const { picture, rating, reviewCount } = offer.property;

  return (
    <OfferLink offer={offer} party={party}>
      <RemotePicture picture={picture} style={styles.picture}>
        <OfferBadgeRow>
          <ScarcityBadge availableRoomCount={offer.availableRoomCount} />
        </OfferBadgeRow>
      </RemotePicture>
      <CompactOfferSummary
        offer={offer}
        header={<RatingSummary rating={rating} reviewCount={reviewCount} />}
      />
    </OfferLink>
  );
}

const styles = StyleSheet.create({
  picture: { minHeight: 184 },
});
