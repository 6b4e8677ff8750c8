"""Reads what departures offer, as plain records: ORM objects take several times longer."""

import datetime
from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.departures import HAS_REQUESTED_ID, create_unknown_departure_error
from salpa.catalogue.enums import Board
from salpa.catalogue.models import (
    Departure,
    DepartureRoom,
    Property,
    RoomType,
    decode_board_supplements,
)
from salpa.catalogue.sql import AnyRow, fetch_rows


class RoomOffering(NamedTuple):
    code: str
    name: dict[str, str]
    description: dict[str, str] | None
    max_occupancy: int
    supplement_cents: int
    available_count: int


class DepartureOffering(NamedTuple):
    """The rates, options and unsold inventory of one departure."""

    id: int
    property_id: str
    date: datetime.date
    nights: int
    tags: list[str]
    adult_cents: int
    child_cents: int
    infant_cents: int
    available_seat_count: int
    withdrawal_reason: str | None
    board_supplements: dict[Board, int]
    rooms_by_code: dict[str, RoomOffering]

    @property
    def return_date(self) -> datetime.date:
        return self.date + datetime.timedelta(days=self.nights)


# In the order of RoomOffering's fields.
ROOM_RECORD = func.row(
    RoomType.code,
    RoomType.name,
    RoomType.description,
    RoomType.max_occupancy,
    DepartureRoom.supplement_cents,
    DepartureRoom.available_count,
)
SELECT_ROOM_RECORDS = (
    select(ROOM_RECORD)
    .join_from(DepartureRoom, RoomType)
    .where(DepartureRoom.departure_id == Departure.id)
)
SELECT_OFFERINGS = (
    select(
        Departure.id,
        Property.id.label("property_id"),
        Departure.date,
        Departure.nights,
        Departure.tags,
        Departure.adult_cents,
        Departure.child_cents,
        Departure.infant_cents,
        Departure.available_seat_count,
        Departure.withdrawal_reason,
        Departure.supplement_cents_by_board,
        func.array(SELECT_ROOM_RECORDS.scalar_subquery()).label("rooms"),
    )
    .join(Departure.property)
    .where(HAS_REQUESTED_ID)
)


def build_offering(row: AnyRow) -> DepartureOffering:
    return DepartureOffering(
        id=row.id,
        property_id=row.property_id,
        date=row.date,
        nights=row.nights,
        tags=row.tags,
        adult_cents=row.adult_cents,
        child_cents=row.child_cents,
        infant_cents=row.infant_cents,
        available_seat_count=row.available_seat_count,
        withdrawal_reason=row.withdrawal_reason,
        board_supplements=decode_board_supplements(row.supplement_cents_by_board),
        rooms_by_code={room.code: room for room in map(RoomOffering._make, row.rooms)},
    )


async def load_offerings(
    session: AsyncSession, departure_ids: Iterable[int]
) -> dict[int, DepartureOffering]:
    """Return the offering of each departure that exists, by id, in one statement."""
    rows = await fetch_rows(session, SELECT_OFFERINGS, {"departure_ids": list(departure_ids)})
    return {row.id: build_offering(row) for row in rows}


async def load_offering(session: AsyncSession, departure_id: int) -> DepartureOffering:
    """Return the offering of `departure_id`, or raise `not_found`."""
    offerings = await load_offerings(session, [departure_id])
    if not offerings:
        raise create_unknown_departure_error(departure_id)
    return offerings[departure_id]
