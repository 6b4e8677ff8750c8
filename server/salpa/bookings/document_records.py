"""Changes to the documents of a locked booking."""

from uuid import UUID

from salpa.bookings.emails import messages
from salpa.bookings.emails.delivery import send_booking_email
from salpa.bookings.enums import BookingAction
from salpa.bookings.erasure import check_not_anonymized
from salpa.bookings.models import Booking, Document
from salpa.bookings.transactions import BookingTransaction, record_change
from salpa.core.errors import ApiError, ErrorCode


def create_missing_document_error(document_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"Document {document_id} does not exist")


def get_document(booking: Booking, document_id: UUID) -> Document:
    document = next((item for item in booking.documents if item.id == document_id), None)
    if document is None:
        raise create_missing_document_error(document_id)
    return document


async def add_document(transaction: BookingTransaction, document: Document) -> None:
    check_not_anonymized(transaction.booking)
    transaction.booking.documents.append(document)
    details = f"documentId={document.id} kind={document.kind}"
    await record_change(transaction, BookingAction.DOCUMENT_ADDED, details)
    await send_booking_email(transaction, messages.build_document_notice, document.name)


async def remove_document(transaction: BookingTransaction, document_id: UUID) -> None:
    transaction.booking.documents.remove(get_document(transaction.booking, document_id))
    await record_change(transaction, BookingAction.DOCUMENT_REMOVED, f"documentId={document_id}")
