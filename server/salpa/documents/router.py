"""The traveller's document download."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from salpa.bookings.actors import TravellerActor
from salpa.context import Context
from salpa.documents.files import EXTENSION_BY_CONTENT_TYPE, get_document_key
from salpa.documents.service import read_document

FILE_CONTENT = {
    content_type: {"schema": {"type": "string", "format": "binary"}}
    for content_type in EXTENSION_BY_CONTENT_TYPE
}

router = APIRouter(tags=["documents"])


@router.get(
    "/documents/{id}",
    response_class=Response,
    responses={HTTPStatus.OK.value: {"content": FILE_CONTENT}},
)
async def download_document(id: UUID, actor: TravellerActor, context: Context) -> Response:
    document = await read_document(context, id, actor)
    content = await context.services.file_storage.read_file(get_document_key(document.id))
    file_name = f"{document.id}.{EXTENSION_BY_CONTENT_TYPE[document.content_type]}"
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "X-Content-Type-Options": "nosniff",
    }
    return Response(content, media_type=document.content_type, headers=headers)
