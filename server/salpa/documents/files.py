"""The accepted document files and their keys in the file storage."""

from uuid import UUID

import filetype

from salpa.core.body_limits import MAX_UPLOAD_BYTES, MEGABYTE
from salpa.core.errors import ApiError, ErrorCode

EXTENSION_BY_CONTENT_TYPE = {
    "application/pdf": "pdf",
    "image/jpeg": "jpg",
    "image/png": "png",
    "image/webp": "webp",
}


def get_document_key(document_id: UUID) -> str:
    return f"documents/{document_id}"


def validate_document_file(content: bytes) -> str:
    """Return the content type that the magic bytes of `content` identify, or refuse it."""
    if len(content) > MAX_UPLOAD_BYTES:
        message = f"file exceeds {MAX_UPLOAD_BYTES // MEGABYTE} MB"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    content_type: str | None = filetype.guess_mime(content)
    if content_type not in EXTENSION_BY_CONTENT_TYPE:
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, "file is not a PDF, JPEG, PNG or WebP file")
    return content_type
