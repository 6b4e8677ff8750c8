import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PropertySummary } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radii, spacing } from '../../theme';
import { findRatingLevel } from '../../utils/offers/offers';
import { Column, Row, Text } from '../ui';

type Props = Pick<PropertySummary, 'rating' | 'reviewCount'>;

/** The large score above a property's reviews. */
export function RatingOverview({ rating, reviewCount }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();

  if (reviewCount === 0) {
    return <Text color="textSecondary">{t('offer.noReviews')}</Text>;
  }

  const level = findRatingLevel(rating);
  const score = formatNumber(rating, 1);
  const formattedCount = formatNumber(reviewCount);
  return (
    <Row accessible wrap gap="md">
      <Column role="img" aria-label={t('offer.rating', { rating: score })} style={styles.score}>
        <Text variant="headline" color="onPrimary">
          {score}
        </Text>
      </Column>
      <Column>
        {level && <Text variant="heading">{t(`offer.ratingLevels.${level}`)}</Text>}
        <Text color="textSecondary">
          {t('offer.reviewCount', { count: reviewCount, formattedCount })}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  score: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.primary },
}));
