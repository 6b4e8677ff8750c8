"""Stores and deletes documents. A committed row always has its file."""

from uuid import UUID, uuid4

from sqlalchemy import select

from salpa.bookings.actors import Actor
from salpa.bookings.document_records import (
    add_document,
    create_missing_document_error,
    remove_document,
)
from salpa.bookings.enums import DocumentKind
from salpa.bookings.models import Booking, Document
from salpa.bookings.transactions import build_access_condition, lock_booking
from salpa.context import ServerContext
from salpa.documents.files import get_document_key, validate_document_file


def build_document(
    context: ServerContext, booking_id: UUID, name: str, kind: DocumentKind, content: bytes
) -> Document:
    return Document(
        id=uuid4(),
        booking_id=booking_id,
        name=name,
        kind=kind,
        content_type=validate_document_file(content),
        size_bytes=len(content),
        issued_at=context.get_now(),
    )


async def read_document(context: ServerContext, document_id: UUID, actor: Actor) -> Document:
    statement = select(Document).join(Booking).where(Document.id == document_id)
    async with context.read_session_factory() as session:
        document = await session.scalar(statement.where(build_access_condition(actor)))
    if document is None:
        raise create_missing_document_error(document_id)
    return document


async def delete_document_file(context: ServerContext, document_id: UUID) -> None:
    await context.services.file_storage.delete_file(get_document_key(document_id))


async def store_document(
    context: ServerContext,
    document: Document,
    content: bytes,
    actor: Actor,
    replaced_id: UUID | None = None,
) -> None:
    async with lock_booking(context, document.booking_id, actor) as transaction:
        await add_document(transaction, document)
        if replaced_id:
            await remove_document(transaction, replaced_id)
        await context.services.file_storage.write_file(get_document_key(document.id), content)
    if replaced_id:
        await delete_document_file(context, replaced_id)


async def delete_document(context: ServerContext, document_id: UUID, actor: Actor) -> None:
    document = await read_document(context, document_id, actor)
    async with lock_booking(context, document.booking_id, actor) as transaction:
        await remove_document(transaction, document_id)
    await delete_document_file(context, document_id)
