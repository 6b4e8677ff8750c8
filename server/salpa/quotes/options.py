"""Prices every option of a departure for a party, so that the app only adds amounts."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import Board, Tag
from salpa.catalogue.itineraries import load_itinerary
from salpa.catalogue.models import ROOM_SORT_KEY, Extra
from salpa.catalogue.serializers import localize_optional_text
from salpa.core.language import Language
from salpa.pricing.party import Party
from salpa.pricing.price_lines import localize_price_line
from salpa.pricing.totals import PriceLineKind, compute_package_charges
from salpa.quotes.availability import find_departure_reason, find_room_reason
from salpa.quotes.charges import (
    build_traveller_lines,
    get_unit_prices,
    load_offered_extras,
    price_extra,
)
from salpa.quotes.offerings import DepartureOffering, RoomOffering, load_offering
from salpa.quotes.schemas import BoardOption, DepartureDetail, ExtraOption, RoomOption


def build_board_option(departure: DepartureOffering, board: Board, party: Party) -> BoardOption:
    prices = get_unit_prices(departure, departure.board_supplements[board])
    charge = compute_package_charges(party.rate_counts, prices)[PriceLineKind.BOARD]
    return BoardOption(
        board=board, supplement_cents=charge.unit_cents, amount_cents=charge.amount_cents
    )


def build_room_option(room: RoomOffering, party: Party, language: Language) -> RoomOption:
    return RoomOption(
        code=room.code,
        name=room.name[language],
        description=localize_optional_text(room.description, language),
        max_occupancy=room.max_occupancy,
        amount_cents=room.supplement_cents,
        available_count=room.available_count,
        unbookable_reason=find_room_reason(room, party),
    )


def build_extra_option(extra: Extra, party: Party, language: Language) -> ExtraOption:
    charge = price_extra(extra, party)
    return ExtraOption(
        id=extra.id,
        name=extra.name[language],
        description=extra.description[language],
        per=extra.per,
        price_cents=charge.unit_cents,
        quantity=charge.quantity,
        amount_cents=charge.amount_cents,
    )


async def load_departure_detail(
    session: AsyncSession, departure_id: int, party: Party, today: date, language: Language
) -> DepartureDetail:
    departure = await load_offering(session, departure_id)
    itinerary = await load_itinerary(session, departure_id, language)
    extras = await load_offered_extras(session, departure)
    charges = compute_package_charges(party.rate_counts, get_unit_prices(departure))
    traveller_lines = build_traveller_lines(charges)
    boards = [build_board_option(departure, board, party) for board in departure.board_supplements]
    sorted_rooms = sorted(departure.rooms_by_code.values(), key=ROOM_SORT_KEY)
    rooms = [build_room_option(room, party, language) for room in sorted_rooms]
    return DepartureDetail(
        id=departure.id,
        property=itinerary.property,
        date=departure.date,
        return_date=departure.return_date,
        nights=departure.nights,
        airport=itinerary.airport,
        flights=itinerary.flights,
        tags=[Tag(tag) for tag in departure.tags],
        unbookable_reason=find_departure_reason(departure, party, today),
        available_seat_count=departure.available_seat_count,
        traveller_lines=[localize_price_line(line, language) for line in traveller_lines],
        paying_traveller_count=party.seat_count,
        boards=boards,
        rooms=rooms,
        extras=[build_extra_option(extra, party, language) for extra in extras],
        default_board=min(boards, key=lambda option: option.amount_cents).board,
        default_room_code=next((room.code for room in rooms if not room.unbookable_reason), None),
    )
