"""Loads departures together with everything that a quote or an itinerary reads."""

from collections.abc import Iterable

from sqlalchemy import Integer, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from salpa.catalogue.models import Departure, DepartureRoom, Destination, Property
from salpa.core.errors import ApiError, ErrorCode

DESTINATION_COLUMNS = (Destination.name, Destination.region, Destination.country_code)
HAS_REQUESTED_ID = Departure.id == any_(bindparam("departure_ids", type_=ARRAY(Integer)))
SELECT_DEPARTURES = (
    select(Departure)
    .where(HAS_REQUESTED_ID)
    .options(
        joinedload(Departure.property)
        .joinedload(Property.locality)
        .load_only(*DESTINATION_COLUMNS)
        .joinedload(Destination.parent)
        .load_only(*DESTINATION_COLUMNS),
        joinedload(Departure.airport),
        joinedload(Departure.arrival_airport),
        joinedload(Departure.rooms).joinedload(DepartureRoom.room_type),
    )
    # Publishing and inventory write with plain SQL, which bypasses the session's identity map.
    .execution_options(populate_existing=True)
)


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
        raise ApiError(ErrorCode.NOT_FOUND, f"Departure {departure_id} does not exist")
    return departures[departure_id]
