"""Staff endpoints that upload, replace and withdraw a booking's documents."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from salpa.bookings.actors import StaffActor
from salpa.bookings.schemas import BookingDocument
from salpa.context import Context
from salpa.documents.schemas import DocumentUpload
from salpa.documents.service import build_document, delete_document, read_document, store_document

router = APIRouter(tags=["staff: documents"])


@router.post("/bookings/{id}/documents", status_code=HTTPStatus.CREATED)
async def upload_document(
    id: UUID,
    form: Annotated[DocumentUpload, Form(media_type="multipart/form-data")],
    actor: StaffActor,
    context: Context,
) -> BookingDocument:
    content = await form.file.read()
    document = build_document(context, id, form.name, form.kind, content)
    await store_document(context, document, content, actor)
    return BookingDocument.model_validate(document)


@router.post("/documents/{id}/replacement", status_code=HTTPStatus.CREATED)
async def replace_document(
    id: UUID, file: UploadFile, actor: StaffActor, context: Context
) -> BookingDocument:
    """Replace a document with one of the same name and kind, and a new id."""
    previous = await read_document(context, id, actor)
    content = await file.read()
    document = build_document(context, previous.booking_id, previous.name, previous.kind, content)
    await store_document(context, document, content, actor, replaced_id=id)
    return BookingDocument.model_validate(document)


@router.delete("/documents/{id}", status_code=HTTPStatus.NO_CONTENT)
async def withdraw_document(id: UUID, actor: StaffActor, context: Context) -> None:
    await delete_document(context, id, actor)
