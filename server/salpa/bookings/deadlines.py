"""The time that a booking has for its first payment."""

from datetime import UTC, date, datetime, time, timedelta

from salpa.bookings.enums import BookingAction, BookingStatus
from salpa.bookings.ledger import find_pending_payment, is_unpaid
from salpa.bookings.models import Booking, Payment
from salpa.bookings.transactions import BookingTransaction, record_change
from salpa.core.clock import BUSINESS_TIME_ZONE

CARD_TIMEOUT = timedelta(minutes=30)
TRANSFER_TIMEOUT = timedelta(hours=48)


def get_end_of_day(day: date) -> datetime:
    return datetime.combine(day, time(23, 59, 59), BUSINESS_TIME_ZONE).astimezone(UTC)


def compute_deadline(start: datetime, timeout: timedelta, departure_date: date) -> datetime:
    """Return `start` + `timeout`, or the close of sales if that is earlier."""
    return min(start + timeout, get_end_of_day(departure_date - timedelta(days=1)))


def is_past_deadline(booking: Booking, now: datetime) -> bool:
    return booking.status is BookingStatus.PENDING_PAYMENT and booking.payment_deadline <= now


def is_session_expired(payment: Payment, now: datetime) -> bool:
    return payment.session_expires_at is not None and payment.session_expires_at <= now


def requires_expiry(booking: Booking, now: datetime) -> bool:
    """Whether the time of `booking`, or of its pending card payment, has elapsed."""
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
    """Give an unpaid booking TRANSFER_TIMEOUT from its reservation. Repeating it adds nothing."""
    if is_unpaid(transaction.booking):
        await set_deadline(transaction, compute_transfer_deadline(transaction.booking))


async def restart_elapsed_deadline(transaction: BookingTransaction) -> None:
    """Keep a booking that staff returned to `pending_payment` from expiring at once."""
    now = transaction.context.get_now()
    if is_past_deadline(transaction.booking, now):
        transaction.booking.reserved_at = now
        await set_deadline(transaction, compute_transfer_deadline(transaction.booking))
