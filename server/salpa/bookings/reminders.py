"""The job that emails payment reminders and overdue notices, once for each due date."""

from datetime import date, timedelta

from sqlalchemy import select

from salpa.bookings.actors import SYSTEM_ACTOR
from salpa.bookings.emails import messages
from salpa.bookings.emails.delivery import send_booking_email
from salpa.bookings.enums import BookingStatus, ScheduleEntryState
from salpa.bookings.ledger import allocate_payments
from salpa.bookings.models import Booking
from salpa.bookings.schemas import BookingScheduleEntry
from salpa.bookings.transactions import BookingTransaction, lock_booking
from salpa.context import ServerContext

REMINDER_LEAD_TIME = timedelta(days=7)


def requires_notice(booking: Booking, entry: BookingScheduleEntry, today: date) -> bool:
    if entry.state is ScheduleEntryState.OVERDUE:
        return entry.due_date > (booking.overdue_notified_due_date or date.min)
    if entry.state is ScheduleEntryState.DUE and entry.due_date <= today + REMINDER_LEAD_TIME:
        return entry.due_date > (booking.reminded_due_date or date.min)
    return False


def list_entries_to_notify(booking: Booking, today: date) -> list[BookingScheduleEntry]:
    entries = allocate_payments(booking, today)
    return [entry for entry in entries if requires_notice(booking, entry, today)]


async def send_notices(transaction: BookingTransaction, today: date) -> None:
    booking = transaction.booking
    for entry in list_entries_to_notify(booking, today):
        if entry.state is ScheduleEntryState.OVERDUE:
            booking.overdue_notified_due_date = entry.due_date
        else:
            booking.reminded_due_date = entry.due_date
        await send_booking_email(transaction, messages.build_due_notice, entry)


async def send_payment_reminders(context: ServerContext) -> None:
    today = context.get_today()
    statement = select(Booking).where(
        Booking.status == BookingStatus.CONFIRMED,
        Booking.next_due_date <= today + REMINDER_LEAD_TIME,
    )
    async with context.read_session_factory() as session:
        bookings = (await session.scalars(statement)).all()
    for booking in bookings:
        if list_entries_to_notify(booking, today):
            async with lock_booking(context, booking.id, SYSTEM_ACTOR) as transaction:
                await send_notices(transaction, today)
