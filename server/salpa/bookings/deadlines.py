"""The deadline of a booking's first payment, and the expiry of card sessions."""

from datetime import UTC, date, datetime, time, timedelta

from salpa.bookings.enums import BookingAction, BookingStatus, PaymentMethod
from salpa.bookings.ledger import find_pending_payment, is_unpaid
from salpa.bookings.models import Booking, Payment
from salpa.bookings.transactions import BookingTransaction, record_change
from salpa.core.clock import BUSINESS_TIME_ZONE, get_business_date

CARD_TIMEOUT = timedelta(minutes=30)
TRANSFER_TIMEOUT = timedelta(hours=48)


def get_end_of_day(day: date) -> datetime:
    return datetime.combine(day, time(23, 59, 59), BUSINESS_TIME_ZONE).astimezone(UTC)


def compute_deadline(start: datetime, timeout: timedelta, departure_date: date) -> datetime:
    """Return `start` + `timeout`, or the close of sales if it falls between the two."""
    # Only a reversal by staff starts a deadline this late, and it must not cancel the trip at once.
    if get_business_date(start) >= departure_date:
        return start + timeout
    return min(start + timeout, get_end_of_day(departure_date - timedelta(days=1)))


def is_past_deadline(booking: Booking, now: datetime) -> bool:
    return booking.status is BookingStatus.PENDING_PAYMENT and booking.payment_deadline <= now


def is_session_expired(payment: Payment, now: datetime) -> bool:
    expires_at = payment.session_expires_at or payment.created_at + CARD_TIMEOUT
    return payment.method is PaymentMethod.CARD and expires_at <= now


def requires_expiry(booking: Booking, now: datetime) -> bool:
    """Whether `booking` is past its deadline, or its pending card payment has expired."""
    payment = find_pending_payment(booking)
    return is_past_deadline(booking, now) or bool(payment and is_session_expired(payment, now))


async def set_deadline(transaction: BookingTransaction, deadline: datetime) -> None:
    if deadline != transaction.booking.payment_deadline:
        transaction.booking.payment_deadline = deadline
        details = f"paymentDeadline={deadline.isoformat(timespec='seconds')}"
        await record_change(transaction, BookingAction.DEADLINE_CHANGED, details)


def compute_transfer_deadline(booking: Booking) -> datetime:
    return compute_deadline(booking.reserved_at, TRANSFER_TIMEOUT, booking.departure_date)


async def apply_transfer_deadline(transaction: BookingTransaction) -> None:
    """Set an unpaid booking's deadline to TRANSFER_TIMEOUT after `reserved_at`."""
    if is_unpaid(transaction.booking):
        await set_deadline(transaction, compute_transfer_deadline(transaction.booking))


async def restart_deadline(transaction: BookingTransaction) -> None:
    """Set the deadline to TRANSFER_TIMEOUT from now, if the booking is `pending_payment` again."""
    if transaction.booking.status is BookingStatus.PENDING_PAYMENT:
        transaction.booking.reserved_at = transaction.context.get_now()
        await set_deadline(transaction, compute_transfer_deadline(transaction.booking))
