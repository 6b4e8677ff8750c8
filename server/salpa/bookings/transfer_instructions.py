"""Builds the instructions for a bank transfer."""

from datetime import date, datetime

from salpa.bookings.codes import get_transfer_reference
from salpa.bookings.deadlines import get_end_of_day
from salpa.bookings.enums import BookingStatus
from salpa.bookings.models import Booking
from salpa.bookings.schemas import BankTransferInstructions
from salpa.context import ServerContext

ORDINARY_TRANSFER_MIN_DAYS_TO_DEPARTURE = 4


def get_next_payment_deadline(booking: Booking, today: date) -> datetime:
    """Return when the next amount must arrive. An overdue amount must arrive `today`."""
    if booking.status is BookingStatus.CONFIRMED and booking.next_due_date:
        return get_end_of_day(max(booking.next_due_date, today))
    return booking.payment_deadline


def build_transfer_instructions(
    context: ServerContext, booking: Booking, amount_cents: int
) -> BankTransferInstructions:
    today = context.get_today()
    days_to_departure = (booking.departure_date - today).days
    return BankTransferInstructions(
        account_holder=context.settings.bank_account_holder,
        iban=context.settings.bank_iban,
        amount_cents=amount_cents,
        reference=get_transfer_reference(booking.code),
        deadline=get_next_payment_deadline(booking, today),
        requires_instant_transfer=days_to_departure < ORDINARY_TRANSFER_MIN_DAYS_TO_DEPARTURE,
    )
