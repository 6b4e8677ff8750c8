import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Carousel } from '../common';
import { RatingOverview } from './RatingOverview';
import { ReviewCard } from './ReviewCard';
import type { PropertyDetail } from '../../../api/generated';
import { Button, Section } from '../ui';

const CARD_WIDTH = 300;
const MAX_LINE_COUNT = 5;

type Props = { property: PropertyDetail };

export const ReviewsSection = memo(function ReviewsSection({ property }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('property.reviews.title')}>
      <RatingOverview rating={property.rating} reviewCount={property.reviewCount} />
      {property.reviews.totalCount > 0 && (
        <>
          <Carousel
            items={property.reviews.items}
            itemWidth={CARD_WIDTH}
            getKey={(review) => String(review.id)}
            renderItem={(review) => (
              <ReviewCard review={review} maxLineCount={MAX_LINE_COUNT} style={styles.card} />
            )}
          />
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

const styles = StyleSheet.create({ card: { flex: 1 } });
