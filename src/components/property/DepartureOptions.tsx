import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardOptions } from './BoardOptions';
import { RoomOptions } from './RoomOptions';
import type { PropertyScreenState } from '../../hooks/property/usePropertyScreen';
import { QueryFallback } from '../common';
import { FlightsCard } from '../flights';
import { CardsSkeleton, Column, Text } from '../ui';

type Props = { state: PropertyScreenState };

/** The flights, rooms and boards of the departure. */
export function DepartureOptions({ state }: Props): ReactNode {
  const { t } = useTranslation();
  const { departureQuery, departure, pricedSelection, changeSelection } = state;

  if (!departure) {
    const skeleton = <CardsSkeleton cardHeights={[200, 96, 96, 96]} />;
    return <QueryFallback isCompact query={departureQuery} skeleton={skeleton} />;
  }

  const selection = departure.unbookableReason ? undefined : pricedSelection?.selection;
  // When no room is available, each one says why.
  const shouldShowRooms = selection !== undefined || departure.defaultRoomCode === null;
  return (
    <>
      <Column gap="sm">
        <FlightsCard flights={departure.flights} />
        <Text variant="caption" color="textSecondary">
          {t('property.flights.localTimes')}
        </Text>
      </Column>
      {shouldShowRooms && (
        <RoomOptions
          rooms={departure.rooms}
          selectedCode={selection?.roomCode}
          onSelect={(roomCode) => changeSelection({ roomCode })}
        />
      )}
      {selection && (
        <BoardOptions
          boards={departure.boards}
          selectedBoard={selection.board}
          onSelect={(board) => changeSelection({ board })}
        />
      )}
    </>
  );
}
