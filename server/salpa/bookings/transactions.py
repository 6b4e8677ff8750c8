"""The transaction in which a booking changes: lock, re-read, change, record."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from salpa.bookings.actors import Actor
from salpa.bookings.enums import ActorRole, BookingAction
from salpa.bookings.ledger import (
    allocate_payments,
    compute_balance,
    derive_status,
    find_next_due_entry,
)
from salpa.bookings.models import Booking, BookingEvent
from salpa.bookings.name_search import fold_traveller_names
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode
from salpa.notifications.events import BookingChangedEvent, publish_event

# One statement reads one snapshot, so a booking's status agrees with its payments without a lock.
SELECT_BOOKINGS = select(Booking).options(
    joinedload(Booking.payments), joinedload(Booking.refunds), joinedload(Booking.documents)
)
# Without joins: the child rows must be read by later statements, once the lock is held.
# FOR NO KEY UPDATE does not block inserts of rows that reference the booking.
LOCK_BOOKINGS = select(Booking).with_for_update(key_share=True)


@dataclass(frozen=True)
class BookingTransaction:
    context: ServerContext
    session: AsyncSession
    booking: Booking
    actor: Actor


def build_access_condition(actor: Actor) -> ColumnElement[bool]:
    return Booking.user_id == actor.user_id if actor.role is ActorRole.TRAVELLER else true()


async def load_booking(
    session: AsyncSession, booking_id: UUID, actor: Actor, *, for_update: bool = False
) -> Booking:
    """Return the booking, or raise `not_found`, as for the booking of another traveller."""
    statement = LOCK_BOOKINGS if for_update else SELECT_BOOKINGS
    statement = statement.where(Booking.id == booking_id, build_access_condition(actor))
    booking = (await session.scalars(statement)).unique().one_or_none()
    if booking is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Booking {booking_id} does not exist")
    return booking


async def read_booking(context: ServerContext, booking_id: UUID, actor: Actor) -> Booking:
    """Return a detached copy, so that the caller holds no connection during a gateway call."""
    async with context.read_session_factory() as session:
        return await load_booking(session, booking_id, actor)


@asynccontextmanager
async def lock_booking(
    context: ServerContext, booking_id: UUID, actor: Actor
) -> AsyncIterator[BookingTransaction]:
    """Hold the booking's row lock, which also guards its child rows, and commit on exit."""
    async with context.session_factory.begin() as session:
        booking = await load_booking(session, booking_id, actor, for_update=True)
        yield BookingTransaction(context, session, booking, actor)


async def record_event(
    transaction: BookingTransaction, action: BookingAction, details: str
) -> None:
    """Add `action` to the history and notify the traveller's devices."""
    booking = transaction.booking
    booking.events.add(
        BookingEvent(
            action=action,
            status=booking.status,
            actor_role=transaction.actor.role,
            actor_id=transaction.actor.user_id,
            details=details,
            created_at=transaction.context.get_now(),
        )
    )
    event = BookingChangedEvent(booking_id=booking.id)
    await publish_event(transaction.session, booking.user_id, event)


async def record_change(
    transaction: BookingTransaction, action: BookingAction, details: str
) -> None:
    """Refresh the booking's derived columns, then record `action`. Every change ends with it."""
    booking = transaction.booking
    booking.status = derive_status(booking)
    next_entry = find_next_due_entry(allocate_payments(booking, transaction.context.get_today()))
    booking.next_due_date = next_entry.due_date if next_entry else None
    booking.has_refund_due = compute_balance(booking).refund_due_cents > 0
    booking.folded_names = fold_traveller_names(booking)
    await record_event(transaction, action, details)
