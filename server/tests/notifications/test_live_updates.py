"""Events are published on the `app` fixture and received from a second server instance."""

from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from websockets import ConnectionClosed

from salpa.accounts import live_router
from salpa.accounts.sessions import SESSION_LIFETIME
from salpa.accounts.users import erase_personal_data
from salpa.app import create_app
from salpa.notifications.events import BookingChangedEvent, FavouritesChangedEvent, publish_event
from tests.fixtures.accounts import USER_EMAIL
from tests.fixtures.application import terminate_connections
from tests.fixtures.live import authenticate_socket, connect_socket, receive_event, receive_message
from tests.fixtures.processes import serve_in_process


@pytest.fixture
async def open_socket(context):
    app = create_app(context.settings, context.services)
    async with serve_in_process(app) as address, AsyncExitStack() as exit_stack:
        yield lambda: exit_stack.enter_async_context(connect_socket(address))


@pytest.fixture
def connect_device(open_socket):
    async def open_authenticated_socket(client):
        websocket = await open_socket()
        await authenticate_socket(websocket, client.token)
        return websocket

    return open_authenticated_socket


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as exception_info:
        await receive_event(websocket)
    return exception_info.value.rcvd.code


async def commit_event(session, client, event):
    await publish_event(session, client.user.id, event)
    await session.commit()


async def test_event_reaches_every_device_of_the_account(connect_device, user_client, session):
    websockets = [await connect_device(user_client), await connect_device(user_client)]
    booking_id = uuid4()

    await commit_event(session, user_client, BookingChangedEvent(booking_id=booking_id))

    expected_event = {"type": "booking_changed", "bookingId": str(booking_id)}
    assert [await receive_event(websocket) for websocket in websockets] == [expected_event] * 2


async def test_staff_reply_reaches_a_device_on_another_server(
    connect_device, user_client, staff_client
):
    websocket = await connect_device(user_client)

    await staff_client.post(
        f"/staff/support/threads/{user_client.user.id}/messages", json={"text": "Buongiorno"}
    )

    assert await receive_event(websocket) == {"type": "support_message"}


async def test_event_of_another_account_is_not_sent(
    connect_device, user_client, create_user_client, session
):
    websocket = await connect_device(user_client)

    await commit_event(session, await create_user_client(), BookingChangedEvent(booking_id=uuid4()))
    await commit_event(session, user_client, FavouritesChangedEvent())

    assert await receive_event(websocket) == {"type": "favourites_changed"}


async def test_rolled_back_event_is_not_sent(connect_device, user_client, session):
    websocket = await connect_device(user_client)

    await publish_event(session, user_client.user.id, BookingChangedEvent(booking_id=uuid4()))
    await session.rollback()
    await commit_event(session, user_client, FavouritesChangedEvent())

    assert await receive_event(websocket) == {"type": "favourites_changed"}


async def test_events_resume_after_the_listener_connection_drops(
    connect_device, user_client, session, database_url
):
    websocket = await connect_device(user_client)

    await terminate_connections(database_url)

    assert await receive_event(websocket) == {"type": "ready"}
    await commit_event(session, user_client, FavouritesChangedEvent())
    assert await receive_event(websocket) == {"type": "favourites_changed"}


async def test_idle_socket_receives_heartbeats(connect_device, user_client, monkeypatch):
    monkeypatch.setattr(live_router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    websocket = await connect_device(user_client)

    assert [await receive_message(websocket) for _ in range(2)] == [{"type": "heartbeat"}] * 2


async def test_sign_out_closes_only_the_socket_of_that_session(
    connect_device, user_client, create_user_client, session
):
    revoked_websocket = await connect_device(user_client)
    other_websocket = await connect_device(await create_user_client(USER_EMAIL))

    await user_client.post("/auth/sign-out")

    assert await receive_close_code(revoked_websocket) == 4401
    await commit_event(session, user_client, FavouritesChangedEvent())
    assert await receive_event(other_websocket) == {"type": "favourites_changed"}


async def test_account_deletion_closes_the_socket(connect_device, user_client, session):
    websocket = await connect_device(user_client)

    await erase_personal_data(session, user_client.user.id)
    await session.commit()

    assert await receive_close_code(websocket) == 4401


async def test_expired_session_receives_no_event(connect_device, user_client, session, clock):
    websocket = await connect_device(user_client)
    clock.advance_time(SESSION_LIFETIME)

    await commit_event(session, user_client, FavouritesChangedEvent())

    assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"), [('{"token": "a.b.c"}', 4401), ("{", 1008), (b"\0", 1008)]
)
async def test_invalid_first_message_closes_the_socket(open_socket, message, expected_code):
    websocket = await open_socket()

    await websocket.send(message)

    assert await receive_close_code(websocket) == expected_code


async def test_socket_without_a_first_message_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(live_router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 1008
