"""The effect of republishing or withdrawing a departure on its bookings."""

import asyncio
import json

import pytest

from salpa.bookings.actors import SYSTEM_ACTOR
from salpa.bookings.flight_changes import notify_flight_changes
from salpa.catalogue.publishing.departures import publish_departures
from tests.fixtures.catalogue import build_batch, build_departure_input, build_flight
from tests.fixtures.locks import wait_for_blocked_backend
from tests.fixtures.payments import assert_fields, get_body, post_booking

LATER_FLIGHTS = [
    build_flight("out", "2027-05-30T21:45", "2027-05-31T02:55"),
    build_flight("back", "2027-06-06T14:10", "2027-06-06T17:40"),
]


async def publish_departure(staff_client, **overrides):
    batch = build_batch(build_departure_input(**overrides))
    return get_body(await staff_client.put("/staff/departures", json=batch))


@pytest.fixture
def send_during_flight_change(context):
    """Commit LATER_FLIGHTS while `request` waits for the departure's lock."""

    async def send_request(request):
        async with context.session_factory.begin() as session:
            items = [build_departure_input(flights=LATER_FLIGHTS)]
            departure_ids = (await publish_departures(session, items)).departure_ids
            await notify_flight_changes(context, session, departure_ids, SYSTEM_ACTOR)
            request_task = asyncio.create_task(request)
            await wait_for_blocked_backend(context)
        return get_body(await request_task)

    return send_request


async def test_republishing_keeps_the_booking_and_its_inventory(
    booking, staff_client, get_sold_counts
):
    expected_detail = await booking.get_detail()

    report = await publish_departure(staff_client, adult_cents=99_000)

    assert report["notifiedBookingCount"] == 0
    assert await booking.get_detail() == expected_detail
    assert await get_sold_counts() == {"seats": 2, "rooms": 1}


async def test_booking_shows_the_changed_flights(booking, staff_client):
    await publish_departure(staff_client, flights=LATER_FLIGHTS)

    assert (await booking.get_detail())["flights"][0]["depart"] == "2027-05-30T21:45:00"


async def test_flight_change_is_emailed_once(booking, staff_client, deliver_emails):
    for _ in range(2):
        await publish_departure(staff_client, flights=LATER_FLIGHTS)

    [email] = await deliver_emails()
    assert "21:45 Milano Malpensa, 02:55 (+1) Sharm el-Sheikh" in email.text


async def test_changed_arrival_airport_is_a_flight_change(booking, staff_client, catalogue):
    await catalogue.add_airport(iata="HRG", time_zone="Africa/Cairo", is_origin=False)

    report = await publish_departure(staff_client, arrival_airport_iata="HRG")

    assert report["notifiedBookingCount"] == 1


async def test_booking_created_during_a_flight_change_is_emailed(
    user_client, booking_request, send_during_flight_change, deliver_emails
):
    await send_during_flight_change(post_booking(user_client, booking_request))

    [email] = await deliver_emails()
    assert "21:45" in email.text


async def test_booking_created_during_a_flight_change_returns_the_new_flights(
    user_client, booking_request, send_during_flight_change
):
    body = await send_during_flight_change(post_booking(user_client, booking_request))

    assert body["flights"][0]["depart"] == "2027-05-30T21:45:00"


async def test_booking_reinstated_during_a_flight_change_is_confirmed_with_the_new_flights(
    booking, send_during_flight_change, deliver_emails
):
    await booking.confirm_transfer()
    await booking.cancel_as_staff()

    await send_during_flight_change(booking.reinstate_booking())

    assert "21:45" in (await deliver_emails())[-1].text


async def test_withdrawal_lists_the_bookings_that_hold_seats(
    booking, create_booking, staff_client, departure_id
):
    await (await create_booking()).cancel_as_traveller()

    response = await staff_client.put(
        f"/staff/departures/{departure_id}/withdrawal", json={"reason": "Charter cancelled"}
    )

    [listed] = get_body(response)["bookings"]
    assert_fields(listed, code=booking.code, status="pending_payment", email="giulia@example.com")


async def test_batch_file_with_a_byte_order_mark_is_published(staff_client, catalogue):
    response = await staff_client.put(
        "/staff/departures",
        content=json.dumps(build_batch(build_departure_input())).encode("utf-8-sig"),
        headers={"Content-Type": "application/json"},
    )

    assert_fields(get_body(response), createdCount=1)
