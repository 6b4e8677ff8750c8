import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme';
import { Column, ProgressBar, SplitRow, Text } from '../ui';

type Props = { booking: BookingDetail; variant: 'title' | 'heading' };
type AmountProps = Pick<Props, 'variant'> & { label: string; cents: number; isTrailing?: boolean };

/** What has been paid and what remains, with the progress between them. */
export function BalanceSummary({ booking, variant }: Props): ReactNode {
  const { t } = useTranslation();
  const { paidCents, remainingCents, totalCents } = booking;
  const remainingAmount = (
    <Amount isTrailing variant={variant} label={t('payments.remaining')} cents={remainingCents} />
  );
  return (
    <Column gap="sm">
      <SplitRow trailing={remainingAmount}>
        <Amount variant={variant} label={t('payments.paid')} cents={paidCents} />
      </SplitRow>
      <ProgressBar label={t('payments.progress')} fraction={1 - remainingCents / totalCents} />
    </Column>
  );
}

function Amount({ label, cents, variant, isTrailing = false }: AmountProps): ReactNode {
  const { formatPrice } = useFormatters();
  const { isLargeText } = useTheme();
  const price = formatPrice(cents);
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${price}`}
      align={isTrailing && !isLargeText ? 'flex-end' : 'flex-start'}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant={variant}>{price}</Text>
    </Column>
  );
}
