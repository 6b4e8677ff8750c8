"""Settles card sessions whose callback was lost, and expires unpaid bookings."""

import asyncio
import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from salpa.bookings.actors import SYSTEM_ACTOR
from salpa.bookings.cancellation import record_cancellation
from salpa.bookings.deadlines import (
    apply_transfer_deadline,
    is_past_deadline,
    is_session_expired,
    requires_expiry,
)
from salpa.bookings.enums import (
    BookingStatus,
    CancellationReason,
    PaymentFailureReason,
    PaymentMethod,
    PaymentStatus,
)
from salpa.bookings.ledger import find_pending_payment
from salpa.bookings.models import Booking, Payment
from salpa.bookings.payment_records import fail_payment
from salpa.bookings.transactions import BookingTransaction, lock_booking, read_booking
from salpa.context import ServerContext
from salpa.payments.card_sessions import requires_card_session, sync_card_sessions

logger = logging.getLogger(__name__)

MAX_CONCURRENT_BOOKING_COUNT = 20


async def expire_unopened_card_payment(transaction: BookingTransaction, now: datetime) -> None:
    """End a card payment that never got its page, and so has no session to report on it."""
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


async def read_unsettled_booking_ids(context: ServerContext) -> list[UUID]:
    """Return the bookings that need no gateway call first, then the others past their deadline."""
    past_deadline_statement = select(Booking.id).where(
        Booking.status == BookingStatus.PENDING_PAYMENT,
        Booking.payment_deadline <= context.get_now(),
    )
    is_pending_card = (Payment.status == PaymentStatus.PENDING) & (
        Payment.method == PaymentMethod.CARD
    )
    card_statement = select(Payment.booking_id).where(Payment.is_session_open | is_pending_card)
    async with context.read_session_factory() as session:
        past_deadline_ids = set(await session.scalars(past_deadline_statement))
        card_booking_ids = set(await session.scalars(card_statement))
    return [
        *(past_deadline_ids - card_booking_ids),
        *(past_deadline_ids & card_booking_ids),
        *(card_booking_ids - past_deadline_ids),
    ]


async def settle_booking(
    context: ServerContext, booking_id: UUID, semaphore: asyncio.Semaphore
) -> None:
    try:
        async with semaphore:
            await reconcile_booking(context, await read_booking(context, booking_id, SYSTEM_ACTOR))
    except Exception:
        # One failing booking must not keep the inventory of the others reserved.
        logger.exception("Booking %s was not reconciled", booking_id)


async def settle_payments(context: ServerContext) -> None:
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_BOOKING_COUNT)
    booking_ids = await read_unsettled_booking_ids(context)
    async with asyncio.TaskGroup() as task_group:
        for booking_id in booking_ids:
            task_group.create_task(settle_booking(context, booking_id, semaphore))
