"""The form with which staff upload a document."""

from fastapi import UploadFile

from salpa.bookings.enums import DocumentKind
from salpa.catalogue.field_types import StaffInput
from salpa.core.schemas import ShortText


class DocumentUpload(StaffInput):
    file: UploadFile
    """A PDF, JPEG, PNG or WebP file."""
    name: ShortText
    """The name that the traveller sees."""
    kind: DocumentKind = DocumentKind.TRAVEL
