"""Removes personal data from an account's bookings. Their payment records stay."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.bookings.actors import Actor
from salpa.bookings.enums import ActorRole, BookingAction
from salpa.bookings.models import Booking, IdempotencyRecord
from salpa.bookings.transactions import LOCK_BOOKINGS, BookingTransaction, record_change
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode


async def lock_account_bookings(session: AsyncSession, user_id: UUID) -> Sequence[Booking]:
    return (await session.scalars(LOCK_BOOKINGS.where(Booking.user_id == user_id))).all()


async def anonymize_bookings(
    context: ServerContext, session: AsyncSession, user_id: UUID, bookings: Sequence[Booking]
) -> None:
    # A request hash is derived from the travellers' data.
    await session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.user_id == user_id))
    actor = Actor(ActorRole.TRAVELLER, user_id)
    for booking in bookings:
        booking.travellers = []
        booking.contact_phone = None
        booking.documents = []
        transaction = BookingTransaction(context, session, booking, actor)
        await record_change(transaction, BookingAction.ANONYMIZED, f"userId={user_id}")


def check_not_anonymized(booking: Booking) -> None:
    if not booking.travellers:
        message = f"The account of booking {booking.code} was deleted, with its travellers"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
