import { resolveSelection, type PricedSelection } from './selection';
import type { DepartureDetail, Offer } from '../../../api/generated';

/** The part of an offer that does not depend on the party or the selection. */
export type Trip = Pick<
  Offer,
  'departureId' | 'property' | 'date' | 'nights' | 'airportIata' | 'airportShortName' | 'tags'
>;

export function getTrip({ id, property, date, nights, airport, tags }: DepartureDetail): Trip {
  const { iata: airportIata, shortName: airportShortName } = airport;
  return { departureId: id, property, date, nights, airportIata, airportShortName, tags };
}

/** Returns the selection as search would list it: its total has no extras. */
export function buildOffer(departure: DepartureDetail, priced: PricedSelection): Offer {
  return {
    ...getTrip(departure),
    roomCode: priced.room.code,
    roomName: priced.room.name,
    availableRoomCount: priced.room.availableCount,
    board: priced.selection.board,
    pricePerPersonCents: priced.pricePerPersonCents,
    totalCents: priced.packageCents,
  };
}

export type PriceChange = { oldTotalCents: number; newTotalCents: number };

/** Compares the totals of two offers of one departure, if their room and board are the same. */
export function findPriceChange(oldOffer: Offer, newOffer: Offer): PriceChange | undefined {
  const isComparable = oldOffer.roomCode === newOffer.roomCode && oldOffer.board === newOffer.board;
  return isComparable && oldOffer.totalCents !== newOffer.totalCents
    ? { oldTotalCents: oldOffer.totalCents, newTotalCents: newOffer.totalCents }
    : undefined;
}

/** True when `departure` no longer sells the room and board of `offer` at its total. */
export function isOfferOutdated(
  { roomCode, board, totalCents }: Offer,
  departure: DepartureDetail,
): boolean {
  const pricedSelection = resolveSelection(departure, { roomCode, board, extraIds: [] });
  return departure.unbookableReason !== null || pricedSelection?.totalCents !== totalCents;
}
