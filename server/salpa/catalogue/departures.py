"""Loads departures together with everything that a quote or an itinerary reads."""

from collections.abc import Iterable

from sqlalchemy import Integer, Select, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from salpa.catalogue.models import Departure, DepartureRoom, Destination, Property
from salpa.core.errors import ApiError, ErrorCode

DESTINATION_COLUMNS = (Destination.name, Destination.region, Destination.country_code)
SELECT_ITINERARIES = (
    select(Departure)
    .where(Departure.id == any_(bindparam("departure_ids", type_=ARRAY(Integer))))
    .options(
        joinedload(Departure.property)
        .joinedload(Property.locality)
        .load_only(*DESTINATION_COLUMNS)
        .joinedload(Destination.parent)
        .load_only(*DESTINATION_COLUMNS),
        joinedload(Departure.airport),
        joinedload(Departure.arrival_airport),
    )
    # Publishing and inventory write with plain SQL, which bypasses the session's identity map.
    .execution_options(populate_existing=True)
)
SELECT_ONE_DEPARTURE = SELECT_ITINERARIES.options(
    joinedload(Departure.rooms).joinedload(DepartureRoom.room_type)
)
# A join repeats every other column for each room, which for a list costs more than a round trip.
SELECT_DEPARTURES = SELECT_ITINERARIES.options(
    selectinload(Departure.rooms).joinedload(DepartureRoom.room_type)
)


async def load_by_id(
    session: AsyncSession, statement: Select[Departure], departure_ids: Iterable[int]
) -> dict[int, Departure]:
    departures = await session.scalars(statement, {"departure_ids": list(departure_ids)})
    return {departure.id: departure for departure in departures.unique()}


async def load_itineraries(
    session: AsyncSession, departure_ids: Iterable[int]
) -> dict[int, Departure]:
    """Return the departures that exist, by id, without their rooms."""
    return await load_by_id(session, SELECT_ITINERARIES, departure_ids)


async def load_departures(
    session: AsyncSession, departure_ids: Iterable[int]
) -> dict[int, Departure]:
    """Return the departures that exist, by id, with their rooms."""
    return await load_by_id(session, SELECT_DEPARTURES, departure_ids)


async def load_departure(session: AsyncSession, departure_id: int) -> Departure:
    """Return the departure, or raise `not_found`."""
    departures = await load_by_id(session, SELECT_ONE_DEPARTURE, [departure_id])
    if not departures:
        raise ApiError(ErrorCode.NOT_FOUND, f"Departure {departure_id} does not exist")
    return departures[departure_id]
