import { memo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PropertyReview } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { RatingScore } from '../offer';
import { Card, Column, Row, Text } from '../ui';

type Props = { review: PropertyReview; maxLineCount?: number; style?: StyleProp<ViewStyle> };

export const ReviewCard = memo(function ReviewCard({
  review,
  maxLineCount,
  style,
}: Props): ReactNode {
  const { formatDate } = useFormatters();

  return (
    <Card accessible gap="sm" style={style}>
      <Row align="flex-start">
        <Column flex={1}>
          <Text variant="heading">{review.authorName}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDate(review.date, 'longWithYear')}
          </Text>
        </Column>
        <RatingScore rating={review.score} />
      </Row>
      <Text numberOfLines={maxLineCount}>{review.text}</Text>
    </Card>
  );
});
