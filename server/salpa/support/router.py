from http import HTTPStatus

from fastapi import APIRouter

from salpa.accounts.dependencies import CurrentUser
from salpa.context import Context, ReadSession, WriteSession
from salpa.support.messages import add_message
from salpa.support.models import SupportSender
from salpa.support.schemas import (
    SupportContacts,
    SupportMessageInput,
    SupportThread,
    SupportThreadCursor,
    SupportThreadMessage,
)
from salpa.support.threads import load_thread, mark_messages_read

router = APIRouter(tags=["support"])


@router.get("/support/contacts")
async def get_support_contacts(context: Context) -> SupportContacts:
    settings = context.settings
    return SupportContacts(phone=settings.support_phone, email=settings.support_email)


@router.get("/me/support")
async def get_support_thread(user: CurrentUser, session: ReadSession) -> SupportThread:
    return await load_thread(session, user.id)


@router.post("/me/support/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_support_thread_read(
    body: SupportThreadCursor, user: CurrentUser, session: WriteSession
) -> None:
    await mark_messages_read(session, user.id, body.last_message_id)


@router.post("/support/messages", status_code=HTTPStatus.CREATED)
async def send_support_message(
    body: SupportMessageInput, user: CurrentUser, session: WriteSession, context: Context
) -> SupportThreadMessage:
    message = await add_message(session, user.id, SupportSender.USER, body, context.get_now())
    return SupportThreadMessage.model_validate(message)
