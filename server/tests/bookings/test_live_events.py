import pytest

from salpa.notifications.events import BookingChangedEvent, Notification
from tests.fixtures.database_activity import listen_for_notifications


@pytest.mark.parametrize("method_name", ["confirm_transfer", "upload_document"])
async def test_change_by_staff_is_published_to_the_traveller(booking, database_url, method_name):
    async with listen_for_notifications(database_url) as receive_notification:
        await getattr(booking, method_name)()
        notification = await receive_notification()

    assert notification == Notification(
        user_id=booking.client.user.id, event=BookingChangedEvent(booking_id=booking.id)
    )
