"""Notifies bookings of a change to their departure's flights.

Publishing and booking both lock the departure's row. Whichever gets the lock second sees what
the first committed, and sends the notice.
"""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.bookings.actors import Actor
from salpa.bookings.emails import messages
from salpa.bookings.emails.delivery import send_booking_email
from salpa.bookings.enums import BookingAction
from salpa.bookings.models import Booking
from salpa.bookings.transactions import BookingTransaction, record_event
from salpa.catalogue.itineraries import find_current_departure_ids
from salpa.context import ServerContext


async def record_flight_change(transaction: BookingTransaction) -> None:
    details = f"departureId={transaction.booking.departure_id}"
    await record_event(transaction, BookingAction.FLIGHTS_CHANGED, details)
    await send_booking_email(transaction, messages.build_flight_change_notice)


async def notify_flight_changes(
    context: ServerContext, session: AsyncSession, departure_ids: Sequence[int], actor: Actor
) -> int:
    """Email each current booking of `departure_ids`, and return their number."""
    current_ids = await find_current_departure_ids(session, departure_ids, context.get_today())
    # The caller holds departure locks, which a cancellation takes after the booking's lock.
    # Locking the bookings here could deadlock, and is not needed: their rows do not change.
    statement = select(Booking).where(
        Booking.departure_id.in_(current_ids), Booking.cancelled_at.is_(None)
    )
    bookings = (await session.scalars(statement)).all()
    for booking in bookings:
        await record_flight_change(BookingTransaction(context, session, booking, actor))
    return len(bookings)
