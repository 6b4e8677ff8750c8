"""Decides whether a party can book a departure."""

from datetime import date

from salpa.catalogue.enums import Board, UnbookableReason
from salpa.pricing.party import Party
from salpa.quotes.offerings import DepartureOffering, RoomOffering


def find_room_reason(room: RoomOffering, party: Party) -> UnbookableReason | None:
    """Return why `party` cannot take `room`, or None if it can."""
    if party.traveller_count > room.max_occupancy:
        return UnbookableReason.PARTY_TOO_LARGE
    if room.available_count == 0:
        return UnbookableReason.HOTEL_SOLD_OUT
    return None


def find_departure_reason(
    departure: DepartureOffering, party: Party, today: date
) -> UnbookableReason | None:
    """Return why `party` cannot book `departure` in any room, or None if it can."""
    if departure.withdrawal_reason:
        return UnbookableReason.WITHDRAWN
    if departure.date <= today:
        return UnbookableReason.SALES_CLOSED
    room_reasons = {find_room_reason(room, party) for room in departure.rooms_by_code.values()}
    # This comes before the sold-out reasons, because another date would not help this party.
    if room_reasons == {UnbookableReason.PARTY_TOO_LARGE}:
        return UnbookableReason.PARTY_TOO_LARGE
    if departure.available_seat_count < party.seat_count:
        return UnbookableReason.FLIGHT_SOLD_OUT
    if None not in room_reasons:
        return UnbookableReason.HOTEL_SOLD_OUT
    return None


def find_selection_reason(
    departure: DepartureOffering, party: Party, room_code: str, board: Board, today: date
) -> UnbookableReason | None:
    """Return why `party` cannot book this room and board, or None if it can."""
    if reason := find_departure_reason(departure, party, today):
        return reason
    room = departure.rooms_by_code.get(room_code)
    if room is None or board not in departure.board_supplements:
        return UnbookableReason.OPTION_UNAVAILABLE
    return find_room_reason(room, party)
