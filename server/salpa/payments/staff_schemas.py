"""What staff send and receive about money."""

from typing import Annotated

from pydantic import AfterValidator, Field

from salpa.bookings.enums import PaymentStatus
from salpa.bookings.schemas import PaymentSummary
from salpa.catalogue.field_types import StaffInput
from salpa.core.schemas import MAX_PAGE_SIZE, Cents, PageOffset, PageSize, Schema, ShortText


def normalize_transaction_id(value: str) -> str:
    return "".join(value.split()).upper()


PositiveCents = Annotated[Cents, Field(gt=0)]
TransactionId = Annotated[ShortText, AfterValidator(normalize_transaction_id)]


class TransferFilter(Schema):
    status: PaymentStatus | None = None
    reference: ShortText | None = None
    """A transfer reference or a booking code, in any case or spacing."""
    limit: PageSize = MAX_PAGE_SIZE
    offset: PageOffset = 0


class StaffTransfer(PaymentSummary):
    booking_code: str
    reference: str
    bank_transaction_id: str | None


class StaffTransferPage(Schema):
    total_count: int
    items: list[StaffTransfer]
    """Newest first."""


class TransferConfirmationInput(StaffInput):
    reference: ShortText
    """A transfer reference or a booking code, in any case or spacing."""
    amount_cents: PositiveCents
    """The amount that reached the account."""
    bank_transaction_id: TransactionId


class CancellationInput(StaffInput):
    fee_cents: Cents


class RefundInput(StaffInput):
    amount_cents: PositiveCents
    transaction_id: TransactionId
    """The bank's or the card provider's id of the refund."""
