"""Prices every option of a departure for a party, so that the app only adds amounts."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.departures import load_departure
from salpa.catalogue.enums import Board, Tag
from salpa.catalogue.flights import build_flight_legs
from salpa.catalogue.models import Departure, DepartureRoom, Extra
from salpa.catalogue.serializers import (
    build_airport_summary,
    build_property_summary,
    build_room_type_detail,
)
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
from salpa.quotes.schemas import BoardOption, DepartureDetail, ExtraOption, RoomOption


def build_board_option(departure: Departure, board: Board, party: Party) -> BoardOption:
    prices = get_unit_prices(departure, departure.board_supplements[board])
    charge = compute_package_charges(party.rate_counts, prices)[PriceLineKind.BOARD]
    return BoardOption(
        board=board, supplement_cents=charge.unit_cents, amount_cents=charge.amount_cents
    )


def build_room_option(room: DepartureRoom, party: Party, language: Language) -> RoomOption:
    return RoomOption(
        **dict(build_room_type_detail(room.room_type, language)),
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
    departure = await load_departure(session, departure_id)
    extras = await load_offered_extras(session, departure)
    charges = compute_package_charges(party.rate_counts, get_unit_prices(departure))
    traveller_lines = build_traveller_lines(charges)
    boards = [build_board_option(departure, board, party) for board in departure.board_supplements]
    rooms = [build_room_option(room, party, language) for room in departure.sorted_rooms]
    return DepartureDetail(
        id=departure.id,
        property=build_property_summary(departure.property, language),
        date=departure.date,
        return_date=departure.return_date,
        nights=departure.nights,
        airport=build_airport_summary(departure.airport, language),
        flights=build_flight_legs(departure, language),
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
