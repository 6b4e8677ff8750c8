"""Records the refunds that staff send."""

from uuid import uuid4

from salpa.bookings.emails import messages
from salpa.bookings.emails.delivery import send_booking_email
from salpa.bookings.enums import BookingAction
from salpa.bookings.ledger import compute_balance
from salpa.bookings.models import Refund
from salpa.bookings.transactions import BookingTransaction, record_change
from salpa.core.errors import ApiError, ErrorCode


async def add_refund(
    transaction: BookingTransaction, amount_cents: int, transaction_id: str
) -> None:
    """Record a refund, once for each `transaction_id`."""
    booking = transaction.booking
    recorded_cents = {refund.transaction_id: refund.amount_cents for refund in booking.refunds}
    if recorded_cents.get(transaction_id) == amount_cents:
        return
    if transaction_id in recorded_cents:
        message = f"transactionId {transaction_id} is recorded with another amount"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
    refund_due_cents = compute_balance(booking).refund_due_cents
    if amount_cents > refund_due_cents:
        message = f"amountCents is {amount_cents}; the refund due is {refund_due_cents}"
        raise ApiError(ErrorCode.INVALID_PAYMENT_AMOUNT, message)
    now = transaction.context.get_now()
    booking.refunds.append(
        Refund(id=uuid4(), amount_cents=amount_cents, transaction_id=transaction_id, created_at=now)
    )
    details = f"transactionId={transaction_id} amountCents={amount_cents}"
    await record_change(transaction, BookingAction.REFUND_RECORDED, details)
    await send_booking_email(transaction, messages.build_refund_notice, amount_cents)
