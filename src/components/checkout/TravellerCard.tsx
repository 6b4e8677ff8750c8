import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedTravellerPicker } from './SavedTravellerPicker';
import { useAgeFormatter } from '../../hooks/checkout/useAgeFormatter';
import type { TravellerForm } from '../../hooks/travellers/useTravellerForm';
import { getSlotNumber, type TravellerSlot } from '../../utils/checkout/travellerSlots';
import { TravellerFields } from '../travellers/TravellerFields';
import { Card, SplitRow, Text } from '../ui';

type Props = { form: TravellerForm; slots: TravellerSlot[]; slotIndex: number };

export const TravellerCard = memo(function TravellerCard({
  form,
  slots,
  slotIndex,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatAge = useAgeFormatter();
  const childAge = slots[slotIndex]?.childAge ?? null;
  const title = t(childAge === null ? 'checkout.travellers.adult' : 'checkout.travellers.child', {
    slotNumber: getSlotNumber(slots, slotIndex),
  });
  const isLastSlot = slotIndex === slots.length - 1;

  return (
    <Card role="group" aria-label={title}>
      <SplitRow
        trailing={<SavedTravellerPicker form={form} slotIndex={slotIndex} slotTitle={title} />}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {childAge !== null && (
          <Text variant="caption" color="textSecondary">
            {t('checkout.travellers.ageOnReturn', { age: formatAge(childAge) })}
          </Text>
        )}
      </SplitRow>
      <TravellerFields
        form={form}
        travellerIndex={slotIndex}
        slotTitle={title}
        nextPath={isLastSlot ? 'contactPhone' : `travellers.${slotIndex + 1}.firstName`}
      />
    </Card>
  );
});
