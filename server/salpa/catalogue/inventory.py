"""Seats and rooms sold, and the search columns that derive from them.

Every writer locks a departure's row before it touches that departure's rooms. The order
prevents deadlocks, and it lets `refresh_cheapest_rooms` read rooms that nobody is changing.
"""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, bindparam, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import UnbookableReason
from salpa.catalogue.models import Departure, DepartureRoom, RoomType
from salpa.core.errors import ApiError, ErrorCode
from salpa.pricing.party import MAX_PARTY_SIZE

ADD_SOLD_SEATS = (
    update(Departure)
    .where(Departure.id == bindparam("target_id"))
    .values(sold_seat_count=Departure.sold_seat_count + bindparam("delta"))
    .execution_options(synchronize_session=False)
)
RESERVE_SEATS = ADD_SOLD_SEATS.where(
    Departure.available_seat_count >= bindparam("delta"), Departure.withdrawal_reason.is_(None)
).returning(Departure.id)
ADD_SOLD_ROOMS = (
    update(DepartureRoom)
    .where(
        DepartureRoom.departure_id == bindparam("target_id"),
        DepartureRoom.room_type_key == RoomType.key,
        RoomType.code == bindparam("room_code"),
        DepartureRoom.sold_count + bindparam("delta") <= DepartureRoom.allotment,
    )
    .values(sold_count=DepartureRoom.sold_count + bindparam("delta"))
    .returning(DepartureRoom.allotment - DepartureRoom.sold_count)
    .execution_options(synchronize_session=False)
)
# The outer join keeps a departure whose rooms are all sold, so that its arrays become NULL.
# The "C" collation breaks ties between equal supplements alike in every database locale.
REFRESH_CHEAPEST_ROOMS = text("""
    WITH cheapest_rooms AS (
        SELECT DISTINCT ON (departure_id, party_size)
               departure_id, party_size, supplement_cents, code
        FROM departure_rooms
        JOIN room_types ON room_types.key = departure_rooms.room_type_key
        LEFT JOIN generate_series(1, :max_party_size) AS party_size
            ON party_size <= max_occupancy AND sold_count < allotment
        WHERE departure_id = ANY(CAST(:departure_ids AS integer[]))
        ORDER BY departure_id, party_size, supplement_cents, code COLLATE "C"
    ), derived (departure_id, supplements, codes) AS MATERIALIZED (
        SELECT departure_id,
               array_agg(supplement_cents ORDER BY party_size) FILTER (WHERE party_size > 0),
               array_agg(code ORDER BY party_size) FILTER (WHERE party_size > 0)
        FROM cheapest_rooms
        GROUP BY departure_id
    )
    UPDATE departures
    SET room_supplement_cents_by_party_size = supplements, room_code_by_party_size = codes
    FROM derived
    WHERE id = departure_id
      AND (room_supplement_cents_by_party_size, room_code_by_party_size)
          IS DISTINCT FROM (supplements, codes)
""").bindparams(max_party_size=MAX_PARTY_SIZE)


def create_unbookable_error(departure_id: int, reason: UnbookableReason) -> ApiError:
    return ApiError(ErrorCode(reason), f"Departure {departure_id} cannot be booked: {reason}")


async def lock_departures(session: AsyncSession, condition: ColumnElement[bool]) -> Sequence[int]:
    """Lock the departures that match `condition` until commit, and return their ids."""
    statement = select(Departure.id).where(condition).order_by(Departure.id)
    # FOR NO KEY UPDATE does not block inserts that reference the departure.
    return (await session.scalars(statement.with_for_update(key_share=True))).all()


async def refresh_cheapest_rooms(session: AsyncSession, departure_ids: Sequence[int]) -> None:
    """Recompute the cheapest available room by party size. The departures must be locked."""
    await session.execute(REFRESH_CHEAPEST_ROOMS, {"departure_ids": list(departure_ids)})


async def add_sold_rooms(
    session: AsyncSession, departure_id: int, room_code: str, delta: int
) -> int | None:
    """Return the number of rooms left, or None if the allotment cannot cover `delta`."""
    parameters = {"target_id": departure_id, "room_code": room_code, "delta": delta}
    return await session.scalar(ADD_SOLD_ROOMS, parameters)


async def reserve_inventory(
    session: AsyncSession, departure_id: int, room_code: str, seat_count: int
) -> None:
    """Reserve `seat_count` seats and one room. The departure stays locked until commit.

    Raises `withdrawn`, `flight_sold_out` or `hotel_sold_out`; the caller must then roll back.
    """
    if not await session.scalar(RESERVE_SEATS, {"target_id": departure_id, "delta": seat_count}):
        withdrawal_reason = select(Departure.withdrawal_reason).where(Departure.id == departure_id)
        if await session.scalar(withdrawal_reason):
            raise create_unbookable_error(departure_id, UnbookableReason.WITHDRAWN)
        raise create_unbookable_error(departure_id, UnbookableReason.FLIGHT_SOLD_OUT)
    available_count = await add_sold_rooms(session, departure_id, room_code, 1)
    if available_count is None:
        raise create_unbookable_error(departure_id, UnbookableReason.HOTEL_SOLD_OUT)
    if available_count == 0:
        await refresh_cheapest_rooms(session, [departure_id])


async def release_inventory(
    session: AsyncSession, departure_id: int, room_code: str, seat_count: int
) -> None:
    """Return the seats and the room of one reservation."""
    await session.execute(ADD_SOLD_SEATS, {"target_id": departure_id, "delta": -seat_count})
    available_count = await add_sold_rooms(session, departure_id, room_code, -1)
    if available_count == 1:
        await refresh_cheapest_rooms(session, [departure_id])
