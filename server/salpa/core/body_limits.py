"""Refuses an oversized request body before it is buffered."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = MEGABYTE
MAX_STAFF_BATCH_BYTES = 10 * MEGABYTE
MAX_UPLOAD_BYTES = 20 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def get_body_limit(path: str, content_type: str) -> int:
    if not path.startswith("/staff/"):
        return MAX_JSON_BYTES
    if content_type.lower().startswith("multipart/form-data"):
        return MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_STAFF_BATCH_BYTES


def check_body_size(scope: Scope, received_byte_count: int) -> None:
    """Raise 413 if the declared length or `received_byte_count` exceeds the request's limit."""
    headers = Headers(scope=scope)
    limit = get_body_limit(scope["path"], headers.get("content-type", ""))
    if max(received_byte_count, int(headers.get("content-length", 0))) > limit:
        # FastAPI turns any other exception raised while reading a body into a parsing error.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {limit // MEGABYTE} MB"
        )


class BodyLimitMiddleware:
    """Replaces FastAPI's `max_body_size`, whose refusal is plain text, not `{code, message}`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(scope, received_byte_count)
            return message

        await self._app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
