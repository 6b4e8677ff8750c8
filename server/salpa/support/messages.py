"""Adds messages to a support thread."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.users import lock_user
from salpa.bookings.models import Booking
from salpa.core.errors import ApiError, ErrorCode
from salpa.notifications.events import SupportMessageEvent, publish_event
from salpa.notifications.outbox import enqueue_email
from salpa.support.emails import build_reply_content
from salpa.support.models import SupportMessage, SupportSender
from salpa.support.schemas import SupportMessageInput
from salpa.support.threads import close_messages


async def check_booking_owner(session: AsyncSession, user_id: UUID, booking_id: UUID) -> None:
    is_owner = exists().where(Booking.id == booking_id, Booking.user_id == user_id)
    if not await session.scalar(select(is_owner)):
        raise ApiError(ErrorCode.NOT_FOUND, f"The account has no booking {booking_id}")


def check_resend(message: SupportMessage, sender: SupportSender, body: SupportMessageInput) -> None:
    if (message.sender, message.booking_id, message.text) != (sender, body.booking_id, body.text):
        raise ApiError(ErrorCode.IDEMPOTENCY_CONFLICT, f"id {body.id} belongs to another message")


async def add_message(
    session: AsyncSession,
    user_id: UUID,
    sender: SupportSender,
    body: SupportMessageInput,
    now: datetime,
) -> SupportMessage:
    """Append a message to the thread of `user_id`. A resend returns the stored message."""
    # The lock serializes resends, and keeps sequence numbers in commit order.
    user = await lock_user(session, user_id)
    if stored_message := await session.get(SupportMessage, {"user_id": user_id, "id": body.id}):
        check_resend(stored_message, sender, body)
        return stored_message
    if body.booking_id:
        await check_booking_owner(session, user_id, body.booking_id)
    is_reply = sender is SupportSender.STAFF
    message = SupportMessage(
        **body.model_dump(),
        user_id=user_id,
        sender=sender,
        sent_at=now,
        is_open=not is_reply,
        is_unread=is_reply,
    )
    session.add(message)
    if is_reply:
        await close_messages(session, user_id, message.id)
        enqueue_email(session, user, build_reply_content(message.text, user.language))
    await publish_event(session, user_id, SupportMessageEvent())
    return message
