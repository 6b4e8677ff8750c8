"""Prices selections of a departure, a party, a room and a board, without extras."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import Board, UnbookableReason
from salpa.pricing.party import Party
from salpa.pricing.totals import compute_price_per_person_cents, compute_total_cents
from salpa.quotes.availability import find_selection_reason
from salpa.quotes.charges import get_unit_prices
from salpa.quotes.offerings import DepartureOffering, RoomOffering, load_offerings


@dataclass(frozen=True)
class Selection:
    departure_id: int
    party: Party
    room_code: str
    board: Board


@dataclass(frozen=True)
class PricedSelection:
    """The prices are None when the departure no longer lists the room or the board."""

    departure: DepartureOffering
    room: RoomOffering | None
    unbookable_reason: UnbookableReason | None
    total_cents: int | None = None
    price_per_person_cents: int | None = None


def price_selection(
    departure: DepartureOffering, selection: Selection, today: date
) -> PricedSelection:
    party = selection.party
    reason = find_selection_reason(departure, party, selection.room_code, selection.board, today)
    room = departure.rooms_by_code.get(selection.room_code)
    board_supplement_cents = departure.board_supplements.get(selection.board)
    if room is None or board_supplement_cents is None:
        return PricedSelection(departure, room, reason)
    prices = get_unit_prices(departure, board_supplement_cents, room.supplement_cents)
    total_cents = compute_total_cents(party.rate_counts, prices)
    price_per_person_cents = compute_price_per_person_cents(total_cents, party.seat_count)
    return PricedSelection(departure, room, reason, total_cents, price_per_person_cents)


async def price_selections(
    session: AsyncSession, selections: list[Selection], today: date
) -> list[PricedSelection | None]:
    """Price `selections` in one statement. An unknown departure gives None at its index."""
    departures = await load_offerings(session, (item.departure_id for item in selections))
    return [
        price_selection(departure, selection, today)
        if (departure := departures.get(selection.departure_id))
        else None
        for selection in selections
    ]
