"""Live updates between two processes of the production entry point."""

import asyncio

import pytest

from tests.fixtures.live import authenticate_socket, connect_socket, receive_event

pytestmark = pytest.mark.usefixtures("system_time")


async def test_transfer_confirmed_on_one_process_reaches_a_socket_on_another(
    start_api, booking, user_client, staff_client
):
    (_, traveller_api), (_, staff_api) = await asyncio.gather(start_api(), start_api())
    staff_api.headers["Authorization"] = staff_client.headers["Authorization"]
    booking.staff_client = staff_api

    async with connect_socket(traveller_api.base_url.netloc.decode()) as websocket:
        await authenticate_socket(websocket, user_client.token)
        await booking.confirm_transfer()
        event = await receive_event(websocket)

    assert event == {"type": "booking_changed", "bookingId": booking.id}
