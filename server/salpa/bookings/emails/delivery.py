"""Loads what a booking's emails show, and puts them in the outbox."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from typing import TypeVarTuple

from salpa.accounts.models import User
from salpa.bookings.emails import english, italian
from salpa.bookings.schemas import BookingDetail
from salpa.bookings.serializers import build_booking_detail
from salpa.bookings.transactions import BookingTransaction
from salpa.catalogue.departures import load_departure
from salpa.catalogue.schemas import TermsDetail
from salpa.catalogue.terms import load_terms
from salpa.core.language import Language
from salpa.notifications import formatting
from salpa.notifications.content import EmailContent
from salpa.notifications.outbox import enqueue_email

TEXTS_BY_LANGUAGE = {Language.IT: italian.TEXTS, Language.EN: english.TEXTS}

Arguments = TypeVarTuple("Arguments")


@dataclass(frozen=True)
class EmailData:
    """A booking and its accepted terms, in the recipient's language."""

    booking: BookingDetail
    terms: TermsDetail
    language: Language

    def get_text(self, key: str, **values: object) -> str:
        return TEXTS_BY_LANGUAGE[self.language][key].format(**values)

    def format_money(self, amount_cents: int) -> str:
        return formatting.format_money(amount_cents, self.language)

    def format_date(self, value: date) -> str:
        return formatting.format_date(value, self.language)


async def send_booking_email(
    transaction: BookingTransaction,
    build_content: Callable[[EmailData, *Arguments], EmailContent],
    *arguments: *Arguments,
) -> None:
    """Enqueue `build_content(data, *arguments)` for the booking's account."""
    session, booking = transaction.session, transaction.booking
    user = await session.get_one(User, booking.user_id)
    departure = await load_departure(session, booking.departure_id)
    detail = build_booking_detail(transaction.context, booking, departure, user.language)
    terms = await load_terms(
        session, user.language, booking.terms_version, detail.property.country_code
    )
    enqueue_email(session, user, build_content(EmailData(detail, terms, user.language), *arguments))
