"""After an overnight outbound flight, the return flight leaves later than the return date."""

from datetime import timedelta

import pytest

from tests.fixtures.catalogue import build_batch, build_departure_input, build_flight
from tests.fixtures.payments import assert_fields, get_body

OUTBOUND_FLIGHT = build_flight("out", "2027-05-30T23:00", "2027-05-31T04:10")
RETURN_FLIGHT = build_flight("back", "2027-06-07T14:10", "2027-06-07T17:40")
DELAYED_RETURN_FLIGHT = build_flight("back", "2027-06-07T18:10", "2027-06-07T21:40")


@pytest.fixture
async def departure_id(catalogue):
    return await catalogue.add_departure(flights=[OUTBOUND_FLIGHT, RETURN_FLIGHT])


@pytest.fixture
async def booking(booking, clock):
    """A paid booking, on the morning of its return flight."""
    await booking.confirm_transfer(160_000)
    clock.advance_time(timedelta(days=98))
    return booking


@pytest.mark.parametrize(("day_count", "expected"), [(0, False), (1, True)])
async def test_trip_is_past_from_the_day_after_the_return_flight(
    booking, clock, day_count, expected
):
    clock.advance_time(timedelta(days=day_count))

    assert_fields(await booking.get_detail(), isPast=expected)


async def test_change_of_the_return_flight_is_emailed_on_its_day(booking, staff_client):
    departure = build_departure_input(flights=[OUTBOUND_FLIGHT, DELAYED_RETURN_FLIGHT])

    response = await staff_client.put("/staff/departures", json=build_batch(departure))

    assert_fields(get_body(response), notifiedBookingCount=1)


async def test_account_cannot_be_deleted_before_the_return_flight(booking, user_client):
    assert (await user_client.delete("/me")).status_code == 409
