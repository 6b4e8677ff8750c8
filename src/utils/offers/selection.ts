import { computeSelectionPrice, type Selection, type SelectionPrice } from './selectionPrice';
import type { DepartureDetail, RoomOption } from '../../../api/generated';

/** What the traveller chose. It outlives a departure that lacks part of it. */
export type PreferredSelection = Partial<Selection> & Pick<Selection, 'extraIds'>;

/** A part of the preferred selection that a departure cannot provide. */
export type Substitution = 'roomTooSmall' | 'roomUnavailable' | 'board' | 'extras';

export type PricedSelection = SelectionPrice & {
  selection: Selection;
  room: RoomOption;
  substitutions: Substitution[];
};

/**
 * Keeps each part of `preferred` that `departure` offers, and takes its default for the others.
 * Returns undefined when no room is available for the party.
 */
export function resolveSelection(
  departure: DepartureDetail,
  preferred: PreferredSelection,
): PricedSelection | undefined {
  const room =
    findAvailableRoom(departure, preferred.roomCode) ??
    findAvailableRoom(departure, departure.defaultRoomCode);
  if (!room) {
    return undefined;
  }

  const boardOption = departure.boards.find(({ board }) => board === preferred.board);
  const selection = {
    roomCode: room.code,
    board: boardOption?.board ?? departure.defaultBoard,
    extraIds: departure.extras.map(({ id }) => id).filter((id) => preferred.extraIds.includes(id)),
  };
  const price = computeSelectionPrice(departure, selection);
  const substitutions = listSubstitutions(departure, preferred, selection);
  return price && { ...price, selection, room, substitutions };
}

function findAvailableRoom(
  { rooms }: DepartureDetail,
  roomCode: string | null | undefined,
): RoomOption | undefined {
  return rooms.find((room) => room.code === roomCode && !room.unbookableReason);
}

function listSubstitutions(
  { rooms }: DepartureDetail,
  preferred: PreferredSelection,
  selection: Selection,
): Substitution[] {
  const substitutions: Substitution[] = [];
  if (preferred.roomCode && preferred.roomCode !== selection.roomCode) {
    const reason = rooms.find(({ code }) => code === preferred.roomCode)?.unbookableReason;
    substitutions.push(reason === 'party_too_large' ? 'roomTooSmall' : 'roomUnavailable');
  }
  if (preferred.board && preferred.board !== selection.board) {
    substitutions.push('board');
  }
  if (selection.extraIds.length < preferred.extraIds.length) {
    substitutions.push('extras');
  }
  return substitutions;
}
