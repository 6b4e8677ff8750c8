"""Adds a booking's emails to the outbox."""

from collections.abc import Callable
from typing import TypeVarTuple

from salpa.accounts.models import User
from salpa.bookings.emails.data import EmailData
from salpa.bookings.emails.messages import build_confirmation
from salpa.bookings.serializers import build_booking_detail
from salpa.bookings.transactions import BookingTransaction
from salpa.catalogue.itineraries import load_itinerary
from salpa.catalogue.terms import load_terms
from salpa.notifications.content import EmailContent
from salpa.notifications.outbox import enqueue_email

Arguments = TypeVarTuple("Arguments")


async def load_recipient_and_data(transaction: BookingTransaction) -> tuple[User, EmailData]:
    session, booking = transaction.session, transaction.booking
    user = await session.get_one(User, booking.user_id)
    itinerary = await load_itinerary(session, booking.departure_id, user.language)
    detail = build_booking_detail(transaction.context, booking, itinerary, user.language)
    return user, EmailData(detail, user.language)


async def send_booking_email(
    transaction: BookingTransaction,
    build_content: Callable[[EmailData, *Arguments], EmailContent],
    *arguments: *Arguments,
) -> None:
    """Enqueue `build_content(data, *arguments)` for the booking's account."""
    recipient, data = await load_recipient_and_data(transaction)
    enqueue_email(transaction.session, recipient, build_content(data, *arguments))


async def send_confirmation_email(transaction: BookingTransaction) -> None:
    recipient, data = await load_recipient_and_data(transaction)
    terms_version, country_code = data.booking.terms_version, data.booking.property.country_code
    terms = await load_terms(transaction.session, data.language, terms_version, country_code)
    enqueue_email(transaction.session, recipient, build_confirmation(data, terms))
