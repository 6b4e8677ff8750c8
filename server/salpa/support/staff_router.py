from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from salpa.accounts.schemas import UserProfile
from salpa.context import Context, ReadSession, WriteSession
from salpa.core.schemas import MAX_PAGE_SIZE, PageOffset, PageSize
from salpa.support.messages import add_message
from salpa.support.models import SupportSender
from salpa.support.schemas import (
    OpenSupportThreadPage,
    StaffSupportThread,
    SupportReplyInput,
    SupportThreadCursor,
    SupportThreadMessage,
)
from salpa.support.threads import close_messages, load_open_threads, load_thread, load_thread_owner

router = APIRouter(prefix="/support/threads", tags=["staff: support"])

UserId = Annotated[UUID, Path(alias="userId")]


@router.get("")
async def list_open_support_threads(
    session: ReadSession, limit: PageSize = MAX_PAGE_SIZE, offset: PageOffset = 0
) -> OpenSupportThreadPage:
    """List the threads that await an answer, longest wait first."""
    return await load_open_threads(session, limit, offset)


@router.get("/{userId}")
async def get_staff_support_thread(user_id: UserId, session: ReadSession) -> StaffSupportThread:
    user = await load_thread_owner(session, user_id)
    thread = await load_thread(session, user_id)
    return StaffSupportThread(user=UserProfile.model_validate(user), **dict(thread))


@router.post("/{userId}/messages", status_code=HTTPStatus.CREATED)
async def answer_support_thread(
    user_id: UserId, body: SupportReplyInput, session: WriteSession, context: Context
) -> SupportThreadMessage:
    """Write to the traveller, in the app and by email. The thread leaves the open list."""
    user = await load_thread_owner(session, user_id)
    message = await add_message(session, user.id, SupportSender.STAFF, body, context.get_now())
    return SupportThreadMessage.model_validate(message)


@router.post("/{userId}/close", status_code=HTTPStatus.NO_CONTENT)
async def close_support_thread(
    user_id: UserId, body: SupportThreadCursor, session: WriteSession
) -> None:
    """Remove a thread that needs no answer from the open list."""
    await close_messages(session, user_id, body.last_message_id)
