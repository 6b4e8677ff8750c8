"""Requests and responses of the staff payment endpoints."""

from typing import Annotated

from pydantic import AfterValidator, Field

from salpa.bookings.enums import PaymentStatus
from salpa.bookings.schemas import PaymentSummary
from salpa.catalogue.field_types import StaffCents, StaffFilter, StaffInput
from salpa.core.schemas import ResponseSchema, ShortText


def normalize_transaction_id(value: str) -> str:
    """Remove case, spacing and the invisible characters that a pasted id may contain."""
    transaction_id = "".join(filter(str.isprintable, value)).replace(" ", "").upper()
    if not transaction_id:
        raise ValueError("must contain a visible character")
    return transaction_id


PositiveCents = Annotated[StaffCents, Field(gt=0)]
TransactionId = Annotated[ShortText, AfterValidator(normalize_transaction_id)]


class TransferFilter(StaffFilter):
    status: PaymentStatus | None = None
    reference: ShortText | None = None
    """Text that contains a transfer reference or a booking code, in any case or spacing."""


class StaffTransfer(PaymentSummary):
    booking_code: str
    reference: str
    bank_transaction_id: str | None


class StaffTransferPage(ResponseSchema):
    total_count: int
    items: list[StaffTransfer]
    """Newest first."""


class TransferConfirmationInput(StaffInput):
    reference: ShortText
    """Text that contains a transfer reference or a booking code, in any case or spacing."""
    amount_cents: PositiveCents
    """The amount that reached the account."""
    bank_transaction_id: TransactionId


class CancellationInput(StaffInput):
    fee_cents: StaffCents


class RefundInput(StaffInput):
    amount_cents: PositiveCents
    transaction_id: TransactionId
    """The bank's or the card provider's id of the refund."""
