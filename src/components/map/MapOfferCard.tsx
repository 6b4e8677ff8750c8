import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { RemotePicture } from '../common';
import { OfferDetails, OfferLink, OfferPrice, RatingSummary, type OfferProps } from '../offer';
import { Column, Row, Text } from '../ui';

type Props = OfferProps & { hasAddress?: boolean };

export function MapOfferCard({ offer, party, hasAddress = false }: Props): ReactNode {
  const { isLargeText } = useTheme();
  const { picture, name, address, rating, reviewCount } = offer.property;

  return (
    <OfferLink offer={offer} party={party}>
      <Column gap="sm" style={styles.body}>
        <Row gap="md" style={styles.heading}>
          {!isLargeText && <RemotePicture picture={picture} style={styles.picture} />}
          <Column flex={1} gap="xs">
            <Text variant="heading">{name}</Text>
            <RatingSummary isCompact rating={rating} reviewCount={reviewCount} />
          </Column>
        </Row>
        {hasAddress && <Text variant="caption">{address}</Text>}
        <OfferPrice offer={offer} layout="row" />
        <OfferDetails offer={offer} />
      </Column>
    </OfferLink>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.md },
  // Clear of the favourite button.
  heading: { paddingRight: sizes.touchTarget },
  picture: { width: 64, height: 64, borderRadius: radii.button },
});
