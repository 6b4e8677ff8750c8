import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentPlan } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { getEntryName } from '../../utils/bookings/payments';
import { Card, SplitRow, Text } from '../ui';

type Props = { plan: PaymentPlan; amountCents: number };

export function AmountDueCard({ plan, amountCents }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  return (
    <Card accessible testID="amount-due">
      <SplitRow
        trailing={
          <Text variant="headline" color="primary">
            {formatPrice(amountCents)}
          </Text>
        }
      >
        <Text variant="heading">{t('checkout.method.dueToday')}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`payments.entries.${getEntryName(plan, 0)}`)}
        </Text>
      </SplitRow>
    </Card>
  );
}
