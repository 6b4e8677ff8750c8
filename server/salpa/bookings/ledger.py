"""Derives a booking's amounts, schedule and status from its payments. It changes nothing."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from salpa.bookings.enums import (
    BookingStatus,
    DocumentKind,
    PaymentStatus,
    ScheduleEntryKind,
    ScheduleEntryState,
)
from salpa.bookings.models import Booking, Payment, Refund
from salpa.bookings.schemas import BookingBalance, BookingScheduleEntry
from salpa.pricing.plans import INSTALMENT_COUNT, PaymentPlan

ENTRY_KINDS_BY_PLAN = {
    PaymentPlan.FULL: [ScheduleEntryKind.FULL],
    PaymentPlan.DEPOSIT: [ScheduleEntryKind.DEPOSIT, ScheduleEntryKind.BALANCE],
    PaymentPlan.INSTALMENTS: [ScheduleEntryKind.INSTALMENT] * INSTALMENT_COUNT,
}
PAYABLE_STATES = {ScheduleEntryState.DUE, ScheduleEntryState.OVERDUE}


def get_payment(booking: Booking, payment_id: UUID) -> Payment:
    return next(payment for payment in booking.payments if payment.id == payment_id)


def find_pending_payment(booking: Booking) -> Payment | None:
    return next((item for item in booking.payments if item.status is PaymentStatus.PENDING), None)


def has_open_card_session(booking: Booking) -> bool:
    return any(payment.is_session_open for payment in booking.payments)


def list_succeeded_payments(booking: Booking) -> list[Payment]:
    """Return the succeeded payments in the order in which their money arrived."""
    payments = [item for item in booking.payments if item.status is PaymentStatus.SUCCEEDED]
    return sorted(payments, key=lambda payment: payment.paid_at or payment.created_at)


def sum_amount_cents(items: Sequence[Payment | Refund]) -> int:
    return sum(item.amount_cents for item in items)


def compute_balance(booking: Booking) -> BookingBalance:
    paid_cents = sum_amount_cents(list_succeeded_payments(booking))
    refunded_cents = sum_amount_cents(booking.refunds)
    owed_cents = booking.cancellation_fee_cents if booking.cancelled_at else booking.total_cents
    surplus_cents = paid_cents - refunded_cents - owed_cents
    return BookingBalance(
        paid_cents=paid_cents,
        refunded_cents=refunded_cents,
        remaining_cents=max(0, -surplus_cents),
        refund_due_cents=max(0, surplus_cents),
    )


def derive_status(booking: Booking) -> BookingStatus:
    if booking.cancelled_at:
        return BookingStatus.CANCELLED
    remaining_cents = compute_balance(booking).remaining_cents
    if booking.total_cents - remaining_cents < booking.schedule[0].amount_cents:
        return BookingStatus.PENDING_PAYMENT
    if remaining_cents > 0:
        return BookingStatus.CONFIRMED
    if any(document.kind is DocumentKind.TRAVEL for document in booking.documents):
        return BookingStatus.DOCUMENTS_READY
    return BookingStatus.PAID


def is_unpaid(booking: Booking) -> bool:
    """Whether `booking` awaits its first payment and has received no part of it."""
    return booking.status is BookingStatus.PENDING_PAYMENT and not list_succeeded_payments(booking)


def find_covering_payment(payments: Sequence[Payment], threshold_cents: int) -> Payment | None:
    """Return the payment with which the running sum of `payments` reaches `threshold_cents`."""
    running_sum_cents = 0
    for payment in payments:
        running_sum_cents += payment.amount_cents
        if running_sum_cents >= threshold_cents:
            return payment
    return None


def derive_uncovered_state(booking: Booking, due_date: date, today: date) -> ScheduleEntryState:
    if booking.cancelled_at:
        return ScheduleEntryState.CANCELLED
    # Before confirmation the payment deadline applies, and it may fall after the due date.
    if due_date < today and booking.status is BookingStatus.CONFIRMED:
        return ScheduleEntryState.OVERDUE
    return ScheduleEntryState.DUE


def allocate_payments(booking: Booking, today: date) -> list[BookingScheduleEntry]:
    """Apply the money received, less refunds, to the schedule, oldest entry first."""
    payments = list_succeeded_payments(booking)
    paid_cents = sum_amount_cents(payments)
    threshold_cents = sum_amount_cents(booking.refunds)
    entries = []
    for kind, entry in zip(ENTRY_KINDS_BY_PLAN[booking.plan], booking.schedule, strict=True):
        threshold_cents += entry.amount_cents
        remaining_cents = min(entry.amount_cents, max(0, threshold_cents - paid_cents))
        payment = find_covering_payment(payments, threshold_cents)
        uncovered_state = derive_uncovered_state(booking, entry.due_date, today)
        entries.append(
            BookingScheduleEntry(
                kind=kind,
                amount_cents=entry.amount_cents,
                due_date=entry.due_date,
                state=uncovered_state if remaining_cents else ScheduleEntryState.PAID,
                paid_cents=entry.amount_cents - remaining_cents,
                remaining_cents=remaining_cents,
                paid_at=payment.paid_at if payment else None,
                payment_method=payment.method if payment else None,
            )
        )
    return entries


def find_next_due_entry(entries: Sequence[BookingScheduleEntry]) -> BookingScheduleEntry | None:
    return next((entry for entry in entries if entry.state in PAYABLE_STATES), None)
