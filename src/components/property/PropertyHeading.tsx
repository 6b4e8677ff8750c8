import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PropertySummary } from '../../../api/generated';
import { spacing } from '../../theme';
import { formatLocation } from '../../utils/offers/offers';
import { ItalianResortBadge, RatingSummary, StarRating } from '../offer';
import { Column, Row, Text, Touchable } from '../ui';

type Props = { property: PropertySummary };

export function PropertyHeading({ property }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <Column>
      <Row wrap style={styles.row}>
        <StarRating stars={property.stars} />
        <Text variant="caption" color="textSecondary">
          {formatLocation(property)}
        </Text>
      </Row>
      <Text role="heading" variant="headline" style={styles.name}>
        {property.name}
      </Text>
      <Row wrap justify="space-between" style={styles.row}>
        <Touchable
          role="link"
          disabled={property.reviewCount === 0}
          onPress={() => navigation.navigate('Reviews', { propertyId: property.id })}
          style={styles.rating}
        >
          <RatingSummary rating={property.rating} reviewCount={property.reviewCount} />
        </Touchable>
        {property.italianResort && (
          <Column>
            <ItalianResortBadge />
          </Column>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  name: { marginTop: spacing.xs },
  rating: { flexShrink: 1, justifyContent: 'center' },
});
