"""Removes an account's support data."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.support.models import SupportMessage


async def delete_support_messages(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(SupportMessage).where(SupportMessage.user_id == user_id))
