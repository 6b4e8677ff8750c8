import type {
  Board,
  BoardOption,
  DepartureDetail,
  ExtraOption,
  PriceLine,
  RoomOption,
} from '../../../api/generated';

export type Selection = { roomCode: string; board: Board; extraIds: string[] };

export type SelectionPrice = {
  priceLines: PriceLine[];
  totalCents: number;
  /** The total without extras, as on an offer card. */
  packageCents: number;
  pricePerPersonCents: number;
};

/**
 * Adds the amounts that the server priced for the party, giving the same lines as its quote.
 * Returns undefined if `departure` lacks the room or the board. Unknown `extraIds` are ignored.
 */
export function computeSelectionPrice(
  departure: DepartureDetail,
  { roomCode, board, extraIds }: Selection,
): SelectionPrice | undefined {
  const roomOption = departure.rooms.find((option) => option.code === roomCode);
  const boardOption = departure.boards.find((option) => option.board === board);
  if (!roomOption || !boardOption) {
    return undefined;
  }

  const supplementLines = [
    createBoardLine(boardOption, departure.payingTravellerCount),
    createRoomLine(roomOption),
  ].filter((line) => line.amountCents > 0);
  const packageLines = [...departure.travellerLines, ...supplementLines];
  const extraLines = departure.extras
    .filter(({ id }) => extraIds.includes(id))
    .map(createExtraLine);
  const packageCents = sumAmounts(packageLines);

  return {
    priceLines: [...packageLines, ...extraLines],
    totalCents: packageCents + sumAmounts(extraLines),
    packageCents,
    pricePerPersonCents: Math.ceil(packageCents / departure.payingTravellerCount),
  };
}

function sumAmounts(lines: PriceLine[]): number {
  return lines.reduce((sum, line) => sum + line.amountCents, 0);
}

function createBoardLine(option: BoardOption, quantity: number): PriceLine {
  const { board: code, supplementCents: unitCents, amountCents } = option;
  return { kind: 'board', code, name: null, quantity, unitCents, amountCents };
}

function createRoomLine({ code, name, amountCents }: RoomOption): PriceLine {
  return { kind: 'room', code, name, quantity: 1, unitCents: amountCents, amountCents };
}

function createExtraLine({ id, name, quantity, priceCents, amountCents }: ExtraOption): PriceLine {
  return { kind: 'extra', code: id, name, quantity, unitCents: priceCents, amountCents };
}
