import asyncio
from collections import Counter

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from salpa.catalogue.departures import load_departure
from salpa.catalogue.models import Departure, DepartureRoom
from salpa.core.errors import ApiError
from tests.fixtures.catalogue import build_room, build_room_type


async def get_outcome(operation):
    try:
        await operation
    except ApiError as error:
        return error.code
    return "succeeded"


async def count_reservation_outcomes(catalogue, departure_id, attempt_count):
    attempts = [get_outcome(catalogue.reserve_room(departure_id)) for _ in range(attempt_count)]
    return Counter(await asyncio.gather(*attempts))


async def test_derived_arrays_hold_the_cheapest_room_by_party_size(catalogue, session):
    departure = await load_departure(session, await catalogue.add_departure())

    assert departure.room_code_by_party_size == ["standard"] * 2 + ["family"] * 3
    assert departure.room_supplement_cents_by_party_size == [0, 0, 14_000, 14_000, 14_000]


async def test_selling_the_last_cheap_room_promotes_the_next_one(catalogue, session):
    rooms = [build_room(allotment=1), build_room("family", 14_000)]
    departure_id = await catalogue.add_departure(rooms=rooms)

    await catalogue.reserve_room(departure_id)

    assert (await load_departure(session, departure_id)).room_code_by_party_size == ["family"] * 5


@pytest.mark.parametrize("allotment", [{"rooms": [build_room(allotment=1)]}, {"seat_allotment": 2}])
async def test_sold_out_departure_is_bookable_again_after_a_release(catalogue, session, allotment):
    departure_id = await catalogue.add_departure(**allotment)
    await catalogue.reserve_room(departure_id)
    assert not (await load_departure(session, departure_id)).is_bookable

    await catalogue.release_room(departure_id)

    assert (await load_departure(session, departure_id)).is_bookable


async def test_changed_occupancy_reaches_published_departures(catalogue, session):
    departure_id = await catalogue.add_departure()

    await catalogue.add_property(
        room_types=[build_room_type("standard", 3), build_room_type("family", 4)]
    )

    departure = await load_departure(session, departure_id)
    assert departure.room_code_by_party_size == ["standard"] * 3 + ["family"]


async def test_concurrent_reservations_never_exceed_the_room_allotment(catalogue, session):
    departure_id = await catalogue.add_departure(rooms=[build_room(allotment=3)])

    outcomes = await count_reservation_outcomes(catalogue, departure_id, 20)

    assert outcomes == {"succeeded": 3, "hotel_sold_out": 17}
    assert (await load_departure(session, departure_id)).sold_seat_count == 6


async def test_concurrent_reservations_never_exceed_the_seat_allotment(catalogue):
    departure_id = await catalogue.add_departure(seat_allotment=5)

    outcomes = await count_reservation_outcomes(catalogue, departure_id, 20)

    assert outcomes == {"succeeded": 2, "flight_sold_out": 18}


async def test_reservation_racing_an_allotment_cut_lets_exactly_one_succeed(catalogue):
    departure_id = await catalogue.add_departure()

    outcomes = await asyncio.gather(
        get_outcome(catalogue.add_departure(rooms=[build_room(allotment=0)])),
        get_outcome(catalogue.reserve_room(departure_id)),
    )

    assert outcomes in (["succeeded", "hotel_sold_out"], ["validation_failed", "succeeded"])


async def test_withdrawn_departure_refuses_a_reservation(catalogue):
    departure_id = await catalogue.add_departure()
    await catalogue.withdraw_departure(departure_id)

    assert await get_outcome(catalogue.reserve_room(departure_id)) == "withdrawn"


@pytest.mark.parametrize(
    "statement",
    [
        update(Departure).values(sold_seat_count=41),
        update(Departure).values(sold_seat_count=-1),
        update(DepartureRoom).values(sold_count=11),
        update(DepartureRoom).values(sold_count=-1),
    ],
)
async def test_database_refuses_a_sold_count_outside_the_allotment(catalogue, session, statement):
    await catalogue.add_departure()

    with pytest.raises(IntegrityError):
        await session.execute(statement)
