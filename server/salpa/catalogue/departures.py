"""Loads departures with their rooms, as objects that staff read and change."""

from collections.abc import Iterable

from sqlalchemy import Integer, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from salpa.catalogue.models import Departure, DepartureRoom
from salpa.core.errors import ApiError, ErrorCode

HAS_REQUESTED_ID = Departure.id == any_(bindparam("departure_ids", type_=ARRAY(Integer)))
SELECT_DEPARTURES = (
    select(Departure)
    .where(HAS_REQUESTED_ID)
    .options(
        joinedload(Departure.property),
        joinedload(Departure.rooms).joinedload(DepartureRoom.room_type),
    )
    # Publishing and inventory write with plain SQL, which bypasses the session's identity map.
    .execution_options(populate_existing=True)
)


def create_unknown_departure_error(departure_id: int) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"Departure {departure_id} does not exist")


async def load_departures(
    session: AsyncSession, departure_ids: Iterable[int]
) -> dict[int, Departure]:
    """Return the departures that exist, by id, in one statement."""
    departures = await session.scalars(SELECT_DEPARTURES, {"departure_ids": list(departure_ids)})
    return {departure.id: departure for departure in departures.unique()}


async def load_departure(session: AsyncSession, departure_id: int) -> Departure:
    """Return the departure, or raise `not_found`."""
    departures = await load_departures(session, [departure_id])
    if not departures:
        raise create_unknown_departure_error(departure_id)
    return departures[departure_id]
