"""Reads support threads, and clears their messages' `is_unread` and `is_open` flags."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, distinct, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.models import User
from salpa.accounts.schemas import UserProfile
from salpa.core.errors import ApiError, ErrorCode
from salpa.support.models import SupportMessage
from salpa.support.schemas import (
    OpenSupportThread,
    OpenSupportThreadPage,
    SupportThread,
    SupportThreadMessage,
)


async def load_thread_owner(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None or user.email is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Account {user_id} does not exist")
    return user


async def load_thread(session: AsyncSession, user_id: UUID) -> SupportThread:
    result = await session.scalars(
        select(SupportMessage)
        .where(SupportMessage.user_id == user_id)
        .order_by(SupportMessage.sequence_number)
    )
    messages = result.all()
    return SupportThread(
        items=[SupportThreadMessage.model_validate(message) for message in messages],
        unread_count=sum(message.is_unread for message in messages),
    )


async def load_open_threads(
    session: AsyncSession, limit: int, offset: int
) -> OpenSupportThreadPage:
    total_count = await session.execute(
        select(func.count(distinct(SupportMessage.user_id))).where(SupportMessage.is_open)
    )
    first_sent_at = func.min(SupportMessage.sent_at)
    rows = await session.execute(
        select(User, func.count(), first_sent_at)
        .join(SupportMessage)
        .where(SupportMessage.is_open)
        .group_by(User.id)
        .order_by(first_sent_at, User.id)
        .limit(limit)
        .offset(offset)
    )
    items = [
        OpenSupportThread(
            user=UserProfile.model_validate(user),
            open_message_count=message_count,
            waiting_since=waiting_since,
        )
        for user, message_count, waiting_since in rows
    ]
    return OpenSupportThreadPage(total_count=total_count.scalar_one(), items=items)


async def build_cursor_condition(
    session: AsyncSession, user_id: UUID, last_message_id: UUID
) -> ColumnElement[bool]:
    """Match the thread's messages up to and including `last_message_id`."""
    last_message = await session.get(SupportMessage, {"user_id": user_id, "id": last_message_id})
    if last_message is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The thread has no message {last_message_id}")
    return and_(
        SupportMessage.user_id == user_id,
        SupportMessage.sequence_number <= last_message.sequence_number,
    )


async def mark_messages_read(session: AsyncSession, user_id: UUID, last_message_id: UUID) -> None:
    is_seen = await build_cursor_condition(session, user_id, last_message_id)
    await session.execute(
        update(SupportMessage).where(is_seen, SupportMessage.is_unread).values(is_unread=False)
    )


async def close_messages(session: AsyncSession, user_id: UUID, last_message_id: UUID) -> None:
    is_seen = await build_cursor_condition(session, user_id, last_message_id)
    await session.execute(
        update(SupportMessage).where(is_seen, SupportMessage.is_open).values(is_open=False)
    )
