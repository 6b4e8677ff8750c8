"""Cancels and reinstates a locked booking, together with its inventory."""

from salpa.bookings.deadlines import restart_deadline
from salpa.bookings.emails import messages
from salpa.bookings.emails.delivery import send_booking_email, send_confirmation_email
from salpa.bookings.enums import (
    BookingAction,
    BookingStatus,
    CancellationReason,
    PaymentFailureReason,
)
from salpa.bookings.erasure import check_not_anonymized
from salpa.bookings.ledger import is_unpaid
from salpa.bookings.payment_records import fail_pending_payment
from salpa.bookings.transactions import BookingTransaction, record_change
from salpa.catalogue.inventory import release_inventory, reserve_inventory
from salpa.core.errors import ApiError, ErrorCode, FieldError, create_validation_error


async def record_cancellation(
    transaction: BookingTransaction, reason: CancellationReason, fee_cents: int = 0
) -> None:
    """Cancel the booking and release its inventory. It must not be cancelled already."""
    booking = transaction.booking
    await fail_pending_payment(transaction, PaymentFailureReason.BOOKING_CANCELLED)
    booking.cancelled_at = transaction.context.get_now()
    booking.cancellation_reason = reason
    booking.cancellation_fee_cents = fee_cents
    details = f"reason={reason} feeCents={fee_cents}"
    await record_change(transaction, BookingAction.CANCELLED, details)
    await send_booking_email(transaction, messages.build_cancellation_notice, reason)
    await release_inventory(
        transaction.session, booking.departure_id, booking.room_code, booking.seat_count
    )


async def correct_cancellation_fee(transaction: BookingTransaction, fee_cents: int) -> None:
    booking = transaction.booking
    if booking.cancellation_reason is not CancellationReason.BY_STAFF:
        message = f"Booking {booking.code} is already cancelled: {booking.cancellation_reason}"
        raise ApiError(ErrorCode.BOOKING_CANCELLED, message)
    booking.cancellation_fee_cents = fee_cents
    await record_change(transaction, BookingAction.FEE_CORRECTED, f"feeCents={fee_cents}")
    await send_booking_email(transaction, messages.build_fee_correction_notice)


async def cancel_as_traveller(transaction: BookingTransaction) -> None:
    booking = transaction.booking
    if booking.cancelled_at:
        return
    if not is_unpaid(booking):
        message = f"Booking {booking.code} has received a payment; only staff can cancel it"
        raise ApiError(ErrorCode.CANCELLATION_REQUIRES_SUPPORT, message)
    await record_cancellation(transaction, CancellationReason.BY_TRAVELLER)


async def cancel_as_staff(transaction: BookingTransaction, fee_cents: int) -> None:
    """Cancel with a fee, or correct the fee of an earlier cancellation by staff."""
    booking = transaction.booking
    if fee_cents > booking.total_cents:
        message = f"must not exceed the total of {booking.total_cents}"
        raise create_validation_error([FieldError(field="feeCents", message=message)])
    if booking.cancelled_at is None:
        await record_cancellation(transaction, CancellationReason.BY_STAFF, fee_cents)
    elif fee_cents != booking.cancellation_fee_cents:
        await correct_cancellation_fee(transaction, fee_cents)


async def revert_cancellation(transaction: BookingTransaction) -> None:
    """Reinstate the booking at its own price, or raise the departure's unbookable reason."""
    booking = transaction.booking
    if booking.cancelled_at is None:
        return
    check_not_anonymized(booking)
    if booking.departure_date <= transaction.context.get_today():
        message = f"Sales are closed for the departure on {booking.departure_date}"
        raise ApiError(ErrorCode.SALES_CLOSED, message)
    # Locks the departure first, so that the email below has its current flights.
    await reserve_inventory(
        transaction.session, booking.departure_id, booking.room_code, booking.seat_count
    )
    booking.cancelled_at = None
    booking.cancellation_reason = None
    booking.cancellation_fee_cents = 0
    await record_change(transaction, BookingAction.REINSTATED, f"totalCents={booking.total_cents}")
    await restart_deadline(transaction)
    if booking.status is BookingStatus.PENDING_PAYMENT:
        await send_booking_email(transaction, messages.build_reinstatement_notice)
    else:
        await send_confirmation_email(transaction)
