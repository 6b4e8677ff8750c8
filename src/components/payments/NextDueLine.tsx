import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useNextDueDate } from '../../hooks/payments/useNextDueDate';
import { useFormatters } from '../../i18n/useFormatters';
import { getNextEntryName } from '../../utils/bookings/payments';
import { Icon, Row, Text } from '../ui';

type Props = { booking: BookingDetail };

/** The next amount beside its own due date. Renders nothing when no amount is due. */
export function NextDueLine({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const date = useNextDueDate(booking);
  const { isOverdue } = booking;
  if (!date) {
    return null;
  }

  const color = isOverdue ? 'accent' : 'textSecondary';
  return (
    <Row>
      <Icon name={isOverdue ? 'alert-circle' : 'calendar-outline'} size={16} color={color} />
      <Text variant="caption" weight="semibold" color={color}>
        {t(isOverdue ? 'payments.nextOverdue' : 'payments.nextDue', {
          entry: t(`payments.entries.${getNextEntryName(booking)}`),
          amount: formatPrice(booking.nextDueCents),
          date,
        })}
      </Text>
    </Row>
  );
}
