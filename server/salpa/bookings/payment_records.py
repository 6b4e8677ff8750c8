"""Changes to the payments of a locked booking."""

from datetime import datetime
from uuid import uuid4

from salpa.bookings.deadlines import restart_deadline, set_deadline
from salpa.bookings.emails import messages
from salpa.bookings.emails.delivery import send_booking_email, send_confirmation_email
from salpa.bookings.enums import (
    BookingAction,
    BookingStatus,
    PaymentFailureReason,
    PaymentMethod,
    PaymentStatus,
)
from salpa.bookings.ledger import find_pending_payment, is_unpaid
from salpa.bookings.models import Payment
from salpa.bookings.transactions import BookingTransaction, record_change


def describe_payment(payment: Payment) -> str:
    return f"paymentId={payment.id} method={payment.method} amountCents={payment.amount_cents}"


async def add_payment(
    transaction: BookingTransaction, method: PaymentMethod, amount_cents: int
) -> Payment:
    """Add a pending payment, which replaces the current one."""
    await fail_pending_payment(transaction, PaymentFailureReason.REPLACED)
    payment = Payment(
        id=uuid4(),
        booking_id=transaction.booking.id,
        method=method,
        status=PaymentStatus.PENDING,
        amount_cents=amount_cents,
        created_at=transaction.context.get_now(),
        is_session_open=False,
    )
    transaction.booking.payments.append(payment)
    await record_change(transaction, BookingAction.PAYMENT_STARTED, describe_payment(payment))
    return payment


async def record_session_opened(
    transaction: BookingTransaction, payment: Payment, payment_url: str, expires_at: datetime
) -> None:
    payment.payment_url = payment_url
    payment.session_expires_at = expires_at
    payment.is_session_open = True
    if payment.status is PaymentStatus.PENDING and is_unpaid(transaction.booking):
        await set_deadline(transaction, min(expires_at, transaction.booking.payment_deadline))


def record_session_closed(payment: Payment) -> None:
    payment.is_session_open = False


async def fail_payment(
    transaction: BookingTransaction, payment: Payment, reason: PaymentFailureReason
) -> None:
    payment.status = PaymentStatus.FAILED
    payment.failure_reason = reason
    payment.paid_at = None
    details = f"{describe_payment(payment)} reason={reason}"
    await record_change(transaction, BookingAction.PAYMENT_FAILED, details)


async def fail_pending_payment(
    transaction: BookingTransaction, reason: PaymentFailureReason
) -> None:
    if payment := find_pending_payment(transaction.booking):
        await fail_payment(transaction, payment, reason)


async def settle_payment(
    transaction: BookingTransaction, payment: Payment, received_cents: int
) -> None:
    """Mark `payment` as succeeded with `received_cents`, whatever its and its booking's status."""
    booking = transaction.booking
    was_unconfirmed = booking.status is BookingStatus.PENDING_PAYMENT
    payment.status = PaymentStatus.SUCCEEDED
    payment.failure_reason = None
    payment.amount_cents = received_cents
    payment.paid_at = transaction.context.get_now()
    await record_change(transaction, BookingAction.PAYMENT_SUCCEEDED, describe_payment(payment))
    # The amount of any other pending payment was computed without `received_cents`.
    await fail_pending_payment(transaction, PaymentFailureReason.REPLACED)
    if was_unconfirmed and booking.status is not BookingStatus.PENDING_PAYMENT:
        await send_confirmation_email(transaction)
    else:
        await send_booking_email(
            transaction, messages.build_receipt, received_cents, payment.method, payment.paid_at
        )


async def settle_transfer(
    transaction: BookingTransaction, received_cents: int, bank_transaction_id: str
) -> Payment:
    """Settle the pending transfer, or a new one if the money arrived without a request."""
    payment = find_pending_payment(transaction.booking)
    if payment is None or payment.method is not PaymentMethod.TRANSFER:
        payment = await add_payment(transaction, PaymentMethod.TRANSFER, received_cents)
    payment.bank_transaction_id = bank_transaction_id
    await settle_payment(transaction, payment, received_cents)
    return payment


async def reverse_payment(transaction: BookingTransaction, payment: Payment) -> None:
    await fail_payment(transaction, payment, PaymentFailureReason.REVERSED)
    await fail_pending_payment(transaction, PaymentFailureReason.REPLACED)
    await restart_deadline(transaction)
    await send_booking_email(transaction, messages.build_reversal_notice, payment.amount_cents)
