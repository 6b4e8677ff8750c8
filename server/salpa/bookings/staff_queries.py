"""Finds bookings for staff."""

from collections.abc import Iterator
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.models import User
from salpa.accounts.users import normalize_email
from salpa.bookings.actors import SYSTEM_ACTOR
from salpa.bookings.codes import get_transfer_reference, normalize_booking_code
from salpa.bookings.enums import BookingStatus
from salpa.bookings.models import Booking, BookingEvent
from salpa.bookings.name_search import build_name_condition
from salpa.bookings.queries import load_booking_details
from salpa.bookings.staff_schemas import (
    StaffBooking,
    StaffBookingDetail,
    StaffBookingFilter,
    StaffBookingPage,
)
from salpa.bookings.transactions import load_booking
from salpa.catalogue.sql import match_any
from salpa.context import ServerContext
from salpa.core.language import Language

NEWEST_FIRST = (Booking.created_at.desc(), Booking.id.desc())


def build_conditions(filters: StaffBookingFilter, today: date) -> Iterator[ColumnElement[bool]]:
    if filters.code:
        yield Booking.code == normalize_booking_code(filters.code)
    if filters.email:
        user_id = select(User.id).where(User.email == normalize_email(filters.email))
        yield Booking.user_id == user_id.scalar_subquery()
    if filters.name:
        yield build_name_condition(filters.name)
    if filters.departure_id:
        yield Booking.departure_id == filters.departure_id
    if filters.status:
        yield Booking.status == filters.status
    if filters.is_overdue is not None:
        is_overdue = (Booking.status == BookingStatus.CONFIRMED) & (Booking.next_due_date < today)
        yield is_overdue if filters.is_overdue else ~is_overdue
    if filters.has_refund_due is not None:
        yield Booking.has_refund_due == filters.has_refund_due


def select_bookings(*conditions: ColumnElement[bool]) -> Select[Booking, str | None]:
    statement = select(Booking, User.email).join(User, User.id == Booking.user_id)
    return statement.where(*conditions).order_by(*NEWEST_FIRST)


async def load_staff_bookings(
    context: ServerContext,
    session: AsyncSession,
    statement: Select[Booking, str | None],
    language: Language,
) -> list[StaffBooking]:
    rows = (await session.execute(statement)).all()
    details = await load_booking_details(context, session, [row[0] for row in rows], language)
    return [
        StaffBooking(
            **dict(detail),
            user_id=booking.user_id,
            email=email,
            transfer_reference=get_transfer_reference(booking.code),
        )
        for (booking, email), detail in zip(rows, details, strict=True)
    ]


async def load_staff_booking_page(
    context: ServerContext, session: AsyncSession, filters: StaffBookingFilter, language: Language
) -> StaffBookingPage:
    matches = select(Booking.id).where(*build_conditions(filters, context.get_today()))
    page_ids = matches.order_by(*NEWEST_FIRST).limit(filters.limit).offset(filters.offset)
    page = select_bookings(match_any(Booking.id, list(await session.scalars(page_ids))))
    return StaffBookingPage(
        total_count=await session.scalar(select(func.count()).select_from(matches.subquery())),
        items=await load_staff_bookings(context, session, page, language),
    )


async def read_staff_booking_detail(
    context: ServerContext, booking_id: UUID, language: Language
) -> StaffBookingDetail:
    history_statement = (
        select(BookingEvent.__table__, User.email.label("actor_email"))
        .outerjoin(User, User.id == BookingEvent.actor_id)
        .where(BookingEvent.booking_id == booking_id)
        .order_by(BookingEvent.id)
    )
    async with context.read_session_factory() as session:
        booking = await load_booking(session, booking_id, SYSTEM_ACTOR)
        statement = select_bookings(Booking.id == booking_id)
        [staff_booking] = await load_staff_bookings(context, session, statement, language)
        history = (await session.execute(history_statement)).all()
    return StaffBookingDetail(**dict(staff_booking), refunds=booking.refunds, history=history)
