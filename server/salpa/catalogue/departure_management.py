"""Staff operations on published departures."""

from collections.abc import Container, Iterator, Sequence

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.departure_schemas import (
    PriceChangeInput,
    RoomPriceInput,
    StaffDeparture,
    StaffDepartureFilter,
    StaffDeparturePage,
    StaffDepartureRoom,
)
from salpa.catalogue.departures import load_departure, load_departures
from salpa.catalogue.enums import Board
from salpa.catalogue.inventory import lock_departures, refresh_cheapest_rooms
from salpa.catalogue.models import Departure, Property
from salpa.catalogue.publishing.departure_checks import MISSING_BASE_BOARD_MESSAGE
from salpa.catalogue.publishing.validation import find_duplicates, raise_field_errors
from salpa.catalogue.staff_schemas import BoardInput
from salpa.core.errors import FieldError


def build_staff_departure(departure: Departure) -> StaffDeparture:
    return StaffDeparture(
        id=departure.id,
        property_id=departure.property.id,
        airport_iata=departure.airport_iata,
        arrival_airport_iata=departure.arrival_airport_iata,
        date=departure.date,
        nights=departure.nights,
        adult_cents=departure.adult_cents,
        child_cents=departure.child_cents,
        infant_cents=departure.infant_cents,
        seat_allotment=departure.seat_allotment,
        sold_seat_count=departure.sold_seat_count,
        boards=[
            BoardInput(board=board, supplement_cents=supplement_cents)
            for board, supplement_cents in departure.board_supplements.items()
        ],
        rooms=[StaffDepartureRoom.model_validate(room) for room in departure.sorted_rooms],
        flights=departure.flights,
        tags=departure.tags,
        withdrawal_reason=departure.withdrawal_reason,
    )


def build_conditions(filters: StaffDepartureFilter) -> Iterator[ColumnElement[bool]]:
    if filters.property_id:
        yield Departure.property.has(Property.id == filters.property_id)
    if filters.airport_iata:
        yield Departure.airport_iata == filters.airport_iata
    if filters.date_from:
        yield Departure.date >= filters.date_from
    if filters.date_to:
        yield Departure.date <= filters.date_to
    if filters.is_withdrawn is not None:
        yield Departure.withdrawal_reason.is_not(None) == filters.is_withdrawn


async def load_staff_departure_page(
    session: AsyncSession, filters: StaffDepartureFilter
) -> StaffDeparturePage:
    matches = select(Departure.id).where(*build_conditions(filters))
    total_count = await session.scalar(select(func.count()).select_from(matches.subquery()))
    page = (
        matches.order_by(Departure.date, Departure.id).limit(filters.limit).offset(filters.offset)
    )
    departure_ids = (await session.scalars(page)).all()
    departures = await load_departures(session, departure_ids)
    return StaffDeparturePage(
        total_count=total_count,
        items=[build_staff_departure(departures[departure_id]) for departure_id in departure_ids],
    )


async def load_locked_departure(session: AsyncSession, departure_id: int) -> Departure:
    await lock_departures(session, Departure.id == departure_id)
    return await load_departure(session, departure_id)


def find_option_errors(
    field_template: str, codes: Sequence[str], offered_codes: Container[str]
) -> Iterator[FieldError]:
    yield from find_duplicates(field_template, codes)
    for index, code in enumerate(codes):
        if code not in offered_codes:
            message = f"The departure does not offer '{code}'"
            yield FieldError(field=field_template.format(index), message=message)


def apply_board_prices(departure: Departure, boards: list[BoardInput]) -> None:
    supplements = departure.board_supplements
    codes = [board.board for board in boards]
    raise_field_errors(find_option_errors("boards.{}.board", codes, supplements))
    supplements |= {board.board: board.supplement_cents for board in boards}
    if all(supplements.values()):
        raise_field_errors([FieldError(field="boards", message=MISSING_BASE_BOARD_MESSAGE)])
    departure.supplement_cents_by_board = [supplements.get(board) for board in Board]


def apply_room_prices(departure: Departure, prices: list[RoomPriceInput]) -> None:
    rooms = departure.rooms_by_code
    raise_field_errors(find_option_errors("rooms.{}.code", [price.code for price in prices], rooms))
    for price in prices:
        rooms[price.code].supplement_cents = price.supplement_cents


async def change_prices(
    session: AsyncSession, departure_id: int, change: PriceChangeInput
) -> StaffDeparture:
    departure = await load_locked_departure(session, departure_id)
    for name, cents in change.model_dump(exclude={"boards", "rooms"}, exclude_none=True).items():
        setattr(departure, name, cents)
    apply_board_prices(departure, change.boards)
    apply_room_prices(departure, change.rooms)
    await session.flush()
    await refresh_cheapest_rooms(session, [departure_id])
    return build_staff_departure(departure)


async def withdraw_departure(
    session: AsyncSession, departure_id: int, reason: str
) -> StaffDeparture:
    """Stop the sales of a departure. Its bookings keep their seats and rooms."""
    departure = await load_locked_departure(session, departure_id)
    departure.withdrawal_reason = reason
    return build_staff_departure(departure)


async def restore_departure(session: AsyncSession, departure_id: int) -> StaffDeparture:
    departure = await load_locked_departure(session, departure_id)
    departure.withdrawal_reason = None
    return build_staff_departure(departure)
