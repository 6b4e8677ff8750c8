import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { RatingOverview } from './RatingOverview';
import { ReviewCard } from './ReviewCard';
import type { PropertyDetail } from '../../../api/generated';
import { spacing } from '../../theme';
import { Button, Section } from '../ui';

const CARD_WIDTH_FRACTION = 0.78;
const MAX_LINE_COUNT = 5;

type Props = { property: PropertyDetail };

export const ReviewsSection = memo(function ReviewsSection({ property }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardWidth = Math.round(useWindowDimensions().width * CARD_WIDTH_FRACTION);

  return (
    <Section title={t('property.reviews.title')}>
      <RatingOverview rating={property.rating} reviewCount={property.reviewCount} />
      {property.reviews.totalCount > 0 && (
        <>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={cardWidth + spacing.md}
            decelerationRate="fast"
            style={styles.carousel}
            contentContainerStyle={styles.cards}
          >
            {property.reviews.items.map((review) => (
              <ReviewCard
                key={review.id}
                review={review}
                maxLineCount={MAX_LINE_COUNT}
                style={{ width: cardWidth }}
              />
            ))}
          </ScrollView>
          <Button
            variant="secondary"
            label={t('property.reviews.readAll')}
            onPress={() => navigation.navigate('Reviews', { propertyId: property.id })}
          />
        </>
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
