import asyncio

import asyncpg
import pytest

from salpa.notifications.events import NOTIFY_CHANNEL, BookingChangedEvent, Notification
from tests.fixtures.waiting import WAIT_TIMEOUT_SECONDS


@pytest.fixture
async def payloads(booking, database_url):
    """The notifications that are published after `booking` was created."""
    queue = asyncio.Queue()
    connection = await asyncpg.connect(database_url)
    await connection.add_listener(NOTIFY_CHANNEL, lambda *call: queue.put_nowait(call[-1]))
    yield queue
    await connection.close()


@pytest.mark.parametrize("method_name", ["confirm_transfer", "upload_document"])
async def test_change_by_staff_is_published_to_the_traveller(booking, payloads, method_name):
    await getattr(booking, method_name)()

    payload = await asyncio.wait_for(payloads.get(), WAIT_TIMEOUT_SECONDS)

    assert Notification.model_validate_json(payload) == Notification(
        user_id=booking.client.user.id, event=BookingChangedEvent(booking_id=booking.id)
    )
