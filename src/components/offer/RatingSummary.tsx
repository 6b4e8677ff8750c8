import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radii } from '../../theme';
import { findRatingLevel } from '../../utils/offers/offers';
import { Row, Text } from '../ui';

type ScoreProps = { rating: number };
type SummaryProps = ScoreProps & {
  reviewCount: number;
  /** Omits the rating's word, for narrow cards. */
  isCompact?: boolean;
};

export function RatingScore({ rating }: ScoreProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formattedRating = useFormatters().formatNumber(rating, 1);

  return (
    <Text
      role="img"
      aria-label={t('offer.rating', { rating: formattedRating })}
      variant="caption"
      weight="extrabold"
      color="onPrimary"
      style={styles.score}
    >
      {formattedRating}
    </Text>
  );
}

export function RatingSummary({ rating, reviewCount, isCompact = false }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const level = isCompact ? undefined : findRatingLevel(rating);

  if (reviewCount === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('offer.noReviews')}
      </Text>
    );
  }

  return (
    <Row wrap style={styles.summary}>
      <RatingScore rating={rating} />
      {level && (
        <Text variant="caption" weight="bold">
          {t(`offer.ratingLevels.${level}`)}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {t('offer.reviewCount', { count: reviewCount, formattedCount: formatNumber(reviewCount) })}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexShrink: 1, rowGap: 2 },
  score: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.small,
    backgroundColor: colors.primary,
  },
}));
