"""Settles card sessions whose callback was lost, and expires unpaid bookings."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import select

from salpa.bookings.actors import SYSTEM_ACTOR
from salpa.bookings.enums import BookingStatus, PaymentMethod, PaymentStatus
from salpa.bookings.models import Booking, Payment
from salpa.bookings.transactions import read_booking
from salpa.context import ServerContext
from salpa.payments.reconciliation import reconcile_booking

logger = logging.getLogger(__name__)

MAX_CONCURRENT_BOOKING_COUNT = 20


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
