import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '../../../api/generated';
import { useTimelineEntries } from '../../hooks/payments/useTimelineEntries';
import { useFormatters } from '../../i18n/useFormatters';
import { Column, OptionCard, Text } from '../ui';

type Props = {
  booking: BookingDetail;
  isPayingAll: boolean;
  onChange: (isPayingAll: boolean) => void;
};

/** The choice between the next amount and everything left. */
export function AmountOptions({ booking, isPayingAll, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const nextEntry = useTimelineEntries(booking).find(({ state }) => state !== 'paid');
  if (!nextEntry || booking.remainingCents === booking.nextDueCents) {
    return null;
  }

  return (
    <Column role="radiogroup" aria-label={t('payments.sheet.amount')} gap="sm">
      <Text role="heading" variant="heading">
        {t('payments.sheet.amount')}
      </Text>
      <OptionCard
        role="radio"
        title={nextEntry.title}
        subtitle={nextEntry.description}
        value={formatPrice(booking.nextDueCents)}
        isSelected={!isPayingAll}
        onPress={() => onChange(false)}
      />
      <OptionCard
        role="radio"
        title={t('payments.sheet.everything')}
        subtitle={t('payments.sheet.everythingSubtitle')}
        value={formatPrice(booking.remainingCents)}
        isSelected={isPayingAll}
        onPress={() => onChange(true)}
      />
    </Column>
  );
}
