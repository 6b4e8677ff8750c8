import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { typography, useTheme, type TextVariant } from '../../theme';
import { Column, Icon, Row, Skeleton, SkeletonBlock, SplitRow, Text } from '../ui';

type Props = {
  label: string;
  totalCents: number | undefined;
  hasBreakdown: boolean;
  isFullWidth: boolean;
};
type AmountProps = Pick<Props, 'totalCents'> & { variant: TextVariant };

/** The total in a bottom bar. With large text it is one line, to leave room for the content. */
export function TotalSummary({ label, totalCents, hasBreakdown, isFullWidth }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const linkColor = hasBreakdown ? 'primary' : 'textSecondary';

  if (isLargeText) {
    return (
      <Row wrap gap="none" justify="space-between">
        <Row gap="xs">
          <Text variant="caption" weight="bold" color={linkColor}>
            {t('property.price.total')}
          </Text>
          <Icon name="chevron-up" size={22} color={linkColor} />
        </Row>
        <TotalAmount totalCents={totalCents} variant="heading" />
      </Row>
    );
  }

  const amount = <TotalAmount totalCents={totalCents} variant="headline" />;
  const caption = (
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
  );
  const link = (
    <Row gap="xs">
      <Text variant="caption" weight="bold" color={linkColor}>
        {t('property.price.breakdown')}
      </Text>
      <Icon name="chevron-up" size={14} color={linkColor} />
    </Row>
  );
  return isFullWidth ? (
    <SplitRow trailing={amount}>
      {caption}
      {link}
    </SplitRow>
  ) : (
    <Column>
      {caption}
      {amount}
      {link}
    </Column>
  );
}

function TotalAmount({ totalCents, variant }: AmountProps): ReactNode {
  const { formatPrice } = useFormatters();
  const { fontScale } = useTheme();

  if (totalCents === undefined) {
    return (
      <Skeleton>
        <SkeletonBlock height={typography[variant].lineHeight * fontScale} width={130} />
      </Skeleton>
    );
  }
  return (
    <Text variant={variant} weight="extrabold" testID="live-total">
      {formatPrice(totalCents)}
    </Text>
  );
}
