"""Bookings on real processes of the production entry point, which use the system clock."""

import asyncio
from collections import Counter

import pytest
from httpx import TransportError

from salpa.catalogue.inventory import lock_departures
from salpa.catalogue.models import Departure
from tests.fixtures.locks import terminate_blocked_backend, wait_for_blocked_backend
from tests.fixtures.payments import build_key_header, get_body, get_error, post_booking

pytestmark = pytest.mark.usefixtures("system_time")


async def list_booking_ids(client):
    return {item["id"] for item in get_body(await client.get("/me/bookings"))["items"]}


async def test_200_attempts_on_two_processes_sell_10_rooms_once(
    start_api, create_user_client, booking_request, get_sold_counts
):
    clients = [client for _, client in await asyncio.gather(start_api(), start_api())]
    tokens = [(await create_user_client()).token for _ in range(200)]

    responses = await asyncio.gather(
        *(
            clients[index % 2].post(
                "/bookings",
                json=booking_request,
                headers={"Authorization": f"Bearer {token}", **build_key_header()},
            )
            for index, token in enumerate(tokens)
        )
    )

    errors = Counter(get_error(response) for response in responses if response.is_error)
    assert errors == {(409, "hotel_sold_out"): 190}
    assert await get_sold_counts() == {"seats": 20, "rooms": 10}


async def test_retry_after_a_killed_server_books_once(
    start_api, user_client, context, session, departure_id, booking_request, get_sold_counts
):
    process, client = await start_api()
    acknowledged = get_body(await post_booking(client, booking_request))
    # The lock stops the next request after its inserts and before its commit.
    await lock_departures(session, Departure.id == departure_id)
    interrupted_request = asyncio.create_task(post_booking(client, booking_request, "key-1"))
    await wait_for_blocked_backend(context)

    process.kill()
    with pytest.raises(TransportError):
        await interrupted_request
    await session.rollback()
    retried = get_body(await post_booking(user_client, booking_request, "key-1"))

    assert await list_booking_ids(user_client) == {acknowledged["id"], retried["id"]}
    assert await get_sold_counts() == {"seats": 4, "rooms": 2}


async def test_retry_after_a_dropped_database_connection_books_once(
    user_client, context, session, departure_id, booking_request, get_sold_counts
):
    acknowledged = get_body(await post_booking(user_client, booking_request))
    await lock_departures(session, Departure.id == departure_id)
    interrupted_request = asyncio.create_task(post_booking(user_client, booking_request, "key-1"))

    await terminate_blocked_backend(context)
    assert get_error(await interrupted_request) == (503, "service_unavailable")
    await session.rollback()
    retried = get_body(await post_booking(user_client, booking_request, "key-1"))

    assert await list_booking_ids(user_client) == {acknowledged["id"], retried["id"]}
    assert await get_sold_counts() == {"seats": 4, "rooms": 2}
