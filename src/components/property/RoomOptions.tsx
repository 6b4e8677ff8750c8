import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomOption } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { isRoomCountScarce } from '../../utils/offers/offers';
import { ScarcityBadge } from '../offer';
import { OptionDetails } from '../price/OptionDetails';
import { Badge, Column, OptionCard, Section } from '../ui';

type Props = {
  rooms: RoomOption[];
  selectedCode: string | undefined;
  onSelect: (roomCode: string) => void;
};

export function RoomOptions({ rooms, selectedCode, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  function formatValue({ unbookableReason, amountCents }: RoomOption): string | undefined {
    if (unbookableReason) {
      return undefined;
    }
    return amountCents > 0 ? `+${formatPrice(amountCents)}` : t('property.rooms.included');
  }

  return (
    <Section title={t('property.rooms.title')}>
      <Column role="radiogroup" aria-label={t('property.rooms.title')} gap="sm">
        {rooms.map((room) => (
          <OptionCard
            key={room.code}
            role="radio"
            title={room.name}
            subtitle={t('property.rooms.occupancy', { count: room.maxOccupancy })}
            value={formatValue(room)}
            isSelected={room.code === selectedCode}
            isDisabled={room.unbookableReason !== null}
            onPress={() => onSelect(room.code)}
          >
            <RoomDetails {...room} />
          </OptionCard>
        ))}
      </Column>
    </Section>
  );
}

function RoomDetails({ description, availableCount, unbookableReason }: RoomOption): ReactNode {
  const { t } = useTranslation();

  if (unbookableReason) {
    const isTooSmall = unbookableReason === 'party_too_large';
    const label = t(isTooSmall ? 'property.rooms.tooSmall' : 'property.rooms.soldOut');
    return <OptionDetails description={null} badge={<Badge tone="error" label={label} />} />;
  }

  const badge = isRoomCountScarce(availableCount) && (
    <ScarcityBadge availableRoomCount={availableCount} />
  );
  return <OptionDetails description={description} badge={badge} />;
}
