import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common';
import { RatingOverview } from '../../components/property/RatingOverview';
import { ReviewList } from '../../components/property/ReviewList';
import { useProperty } from '../../hooks/property/useProperty';
import type { ScreenProps } from '../../navigation/routes';

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>): ReactNode {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const property = useProperty(propertyId).data;

  return (
    <Screen title={t('property.reviews.title')} subtitle={property?.name}>
      <ReviewList
        propertyId={propertyId}
        header={
          property && <RatingOverview rating={property.rating} reviewCount={property.reviewCount} />
        }
      />
    </Screen>
  );
}
