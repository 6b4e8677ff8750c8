"""Converts booking rows into response schemas."""

from salpa.bookings.enums import BookingStatus, PaymentMethod, PaymentStatus, ScheduleEntryState
from salpa.bookings.ledger import (
    allocate_payments,
    compute_balance,
    find_next_due_entry,
    find_pending_payment,
    is_unpaid,
)
from salpa.bookings.models import Booking, Payment
from salpa.bookings.schemas import BookingDetail, PaymentDetail, PaymentSummary
from salpa.bookings.transfer_instructions import build_transfer_instructions
from salpa.catalogue.itineraries import Itinerary
from salpa.context import ServerContext
from salpa.core.language import Language
from salpa.pricing.price_lines import localize_price_line
from salpa.pricing.totals import PriceLineKind


def build_payment_detail(
    context: ServerContext, booking: Booking, payment: Payment
) -> PaymentDetail:
    is_pending = payment.status is PaymentStatus.PENDING
    instructions = None
    if is_pending and payment.method is PaymentMethod.TRANSFER:
        instructions = build_transfer_instructions(context, booking, payment.amount_cents)
    return PaymentDetail(
        **dict(PaymentSummary.model_validate(payment)),
        payment_url=payment.payment_url if is_pending else None,
        bank_transfer_instructions=instructions,
    )


def build_booking_detail(
    context: ServerContext, booking: Booking, itinerary: Itinerary, language: Language
) -> BookingDetail:
    today = context.get_today()
    travellers = booking.travellers
    price_lines = [localize_price_line(line, language) for line in booking.price_lines]
    schedule = allocate_payments(booking, today)
    next_entry = find_next_due_entry(schedule)
    payment = find_pending_payment(booking)
    can_expire = booking.status is BookingStatus.PENDING_PAYMENT
    return BookingDetail(
        **compute_balance(booking).model_dump(),
        id=booking.id,
        code=booking.code,
        status=booking.status,
        created_at=booking.created_at,
        property=itinerary.property,
        departure_id=booking.departure_id,
        date=booking.departure_date,
        return_date=booking.return_date,
        nights=(booking.return_date - booking.departure_date).days,
        days_until_departure=(booking.departure_date - today).days,
        is_past=itinerary.has_ended(today),
        airport=itinerary.airport,
        flights=itinerary.flights,
        room_code=booking.room_code,
        room_name=booking.room_name[language],
        board=booking.board,
        extra_ids=[line.code for line in price_lines if line.kind is PriceLineKind.EXTRA],
        travellers=travellers,
        adult_count=sum(not traveller.is_child for traveller in travellers),
        child_ages=[traveller.age for traveller in travellers if traveller.is_child],
        contact_phone=booking.contact_phone,
        price_lines=price_lines,
        total_cents=booking.total_cents,
        plan=booking.plan,
        terms_version=booking.terms_version,
        schedule=schedule,
        payments=booking.payments,
        pending_payment=build_payment_detail(context, booking, payment) if payment else None,
        next_due_cents=next_entry.remaining_cents if next_entry else 0,
        next_due_kind=next_entry.kind if next_entry else None,
        due_date=next_entry.due_date if next_entry else None,
        is_overdue=any(entry.state is ScheduleEntryState.OVERDUE for entry in schedule),
        payment_deadline=booking.payment_deadline if can_expire else None,
        can_cancel=is_unpaid(booking),
        cancelled_at=booking.cancelled_at,
        cancellation_reason=booking.cancellation_reason,
        cancellation_fee_cents=booking.cancellation_fee_cents,
        documents=booking.documents,
    )
