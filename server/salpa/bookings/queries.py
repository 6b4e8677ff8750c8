"""Reads bookings as travellers see them, in a constant number of statements."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.bookings.actors import Actor
from salpa.bookings.enums import PaymentMethod
from salpa.bookings.models import Booking, Payment
from salpa.bookings.schemas import BookingDetail
from salpa.bookings.serializers import build_booking_detail
from salpa.bookings.transactions import SELECT_BOOKINGS, load_booking
from salpa.catalogue.itineraries import load_itineraries
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language

SELECT_ACCOUNT_BOOKINGS = SELECT_BOOKINGS.where(Booking.user_id == bindparam("user_id")).order_by(
    Booking.created_at.desc()
)


async def load_booking_details(
    context: ServerContext, session: AsyncSession, bookings: Sequence[Booking], language: Language
) -> list[BookingDetail]:
    departure_ids = {booking.departure_id for booking in bookings}
    itineraries = await load_itineraries(session, departure_ids, language)
    return [
        build_booking_detail(context, booking, itineraries[booking.departure_id], language)
        for booking in bookings
    ]


async def load_account_bookings(
    context: ServerContext, session: AsyncSession, user_id: UUID, language: Language
) -> list[BookingDetail]:
    bookings = await session.scalars(SELECT_ACCOUNT_BOOKINGS, {"user_id": user_id})
    return await load_booking_details(context, session, bookings.unique().all(), language)


async def read_booking_detail(
    context: ServerContext, booking_id: UUID, actor: Actor, language: Language
) -> BookingDetail:
    async with context.read_session_factory() as session:
        booking = await load_booking(session, booking_id, actor)
        [detail] = await load_booking_details(context, session, [booking], language)
    return detail


async def read_payment(context: ServerContext, payment_id: UUID, method: PaymentMethod) -> Payment:
    async with context.read_session_factory() as session:
        payment = await session.get(Payment, payment_id)
    if payment is None or payment.method is not method:
        raise ApiError(ErrorCode.NOT_FOUND, f"Payment {payment_id} by {method} does not exist")
    return payment
