"""Settles card sessions whose callback was lost, and expires unpaid bookings."""

import logging

from sqlalchemy import select, union

from salpa.bookings.actors import SYSTEM_ACTOR
from salpa.bookings.cancellation import record_cancellation
from salpa.bookings.deadlines import apply_transfer_deadline, is_past_deadline
from salpa.bookings.enums import BookingStatus, CancellationReason
from salpa.bookings.models import Booking, Payment
from salpa.bookings.transactions import lock_booking, read_booking
from salpa.context import ServerContext
from salpa.payments.card_sessions import sync_card_sessions

logger = logging.getLogger(__name__)


async def reconcile_booking(context: ServerContext, booking: Booking) -> bool:
    """Sync the card sessions, then expire the booking if due. Return whether the sync succeeded."""
    # Read first, so that the sync has voided the session of any booking that expires below.
    now = context.get_now()
    is_synced = await sync_card_sessions(context, booking)
    if is_past_deadline(booking, now):
        async with lock_booking(context, booking.id, SYSTEM_ACTOR) as transaction:
            if not is_synced:
                await apply_transfer_deadline(transaction)
            if is_past_deadline(transaction.booking, now):
                await record_cancellation(transaction, CancellationReason.EXPIRED)
    return is_synced


async def settle_payments(context: ServerContext) -> None:
    past_deadline_ids = select(Booking.id).where(
        Booking.status == BookingStatus.PENDING_PAYMENT,
        Booking.payment_deadline <= context.get_now(),
    )
    open_session_ids = select(Payment.booking_id).where(Payment.is_session_open)
    async with context.read_session_factory() as session:
        booking_ids = (await session.scalars(union(past_deadline_ids, open_session_ids))).all()
    for booking_id in booking_ids:
        try:
            await reconcile_booking(context, await read_booking(context, booking_id, SYSTEM_ACTOR))
        except Exception:
            # One failing booking must not keep the inventory of the following ones reserved.
            logger.exception("Booking %s was not reconciled", booking_id)
