import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomOption } from '../../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { isRoomCountScarce } from '../../utils/offers';
import { ScarcityBadge } from '../offer';
import { OptionDetails } from '../price/OptionDetails';
import { Column, OptionCard, Section } from '../ui';

type Props = {
  rooms: RoomOption[];
  selectedCode: string | undefined;
  onSelect: (roomCode: string) => void;
};

export function RoomOptions({ rooms, selectedCode, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  function formatValue({ unbookableReason, amountCents }: RoomOption): string {
    if (unbookableReason) {
      const isTooSmall = unbookableReason === 'party_too_large';
      return t(isTooSmall ? 'property.rooms.tooSmall' : 'property.rooms.soldOut');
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
            {!room.unbookableReason && <RoomDetails {...room} />}
          </OptionCard>
        ))}
      </Column>
    </Section>
  );
}

function RoomDetails({ description, availableCount }: RoomOption): ReactNode {
  const badge = isRoomCountScarce(availableCount) && (
    <ScarcityBadge availableRoomCount={availableCount} />
  );
  return <OptionDetails description={description} badge={badge} />;
}
