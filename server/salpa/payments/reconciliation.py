"""Updates one booking from the gateway's state and the clock."""

from datetime import datetime

from salpa.bookings.actors import SYSTEM_ACTOR
from salpa.bookings.cancellation import record_cancellation
from salpa.bookings.deadlines import (
    apply_transfer_deadline,
    is_past_deadline,
    is_session_expired,
    requires_expiry,
)
from salpa.bookings.enums import CancellationReason, PaymentFailureReason
from salpa.bookings.ledger import find_pending_payment
from salpa.bookings.models import Booking
from salpa.bookings.payment_records import fail_payment
from salpa.bookings.transactions import BookingTransaction, lock_booking
from salpa.context import ServerContext
from salpa.payments.card_outcomes import sync_card_sessions
from salpa.payments.card_sessions import requires_card_session


async def expire_unopened_card_payment(transaction: BookingTransaction, now: datetime) -> None:
    """Fail an expired card payment without a session, for which the gateway reports nothing."""
    payment = find_pending_payment(transaction.booking)
    if payment and requires_card_session(payment) and is_session_expired(payment, now):
        await fail_payment(transaction, payment, PaymentFailureReason.EXPIRED)


async def reconcile_booking(context: ServerContext, booking: Booking) -> bool:
    """Sync the card sessions, then expire the booking if due. Return whether the sync succeeded."""
    # Read first, so that the sync has voided the session of any booking that expires below.
    now = context.get_now()
    is_synced = await sync_card_sessions(context, booking)
    if requires_expiry(booking, now):
        async with lock_booking(context, booking.id, SYSTEM_ACTOR) as transaction:
            await expire_unopened_card_payment(transaction, now)
            if not is_synced:
                await apply_transfer_deadline(transaction)
            if is_past_deadline(transaction.booking, now):
                await record_cancellation(transaction, CancellationReason.EXPIRED)
    return is_synced
