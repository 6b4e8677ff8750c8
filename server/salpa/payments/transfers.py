"""Bank transfers, which staff confirm from the account's statement."""

from uuid import UUID

from sqlalchemy import func, literal, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.bookings.actors import Actor
from salpa.bookings.codes import get_transfer_reference, normalize_booking_code
from salpa.bookings.enums import PaymentFailureReason, PaymentMethod, PaymentStatus
from salpa.bookings.ledger import get_payment, list_succeeded_payments
from salpa.bookings.models import Booking, Payment
from salpa.bookings.payment_records import reverse_payment, settle_transfer
from salpa.bookings.queries import read_payment
from salpa.bookings.schemas import PaymentSummary
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode
from salpa.payments.card_outcomes import lock_booking_then_sync
from salpa.payments.staff_schemas import (
    StaffTransfer,
    StaffTransferPage,
    TransferConfirmationInput,
    TransferFilter,
)


def build_staff_transfer(payment: Payment, booking_code: str) -> StaffTransfer:
    return StaffTransfer(
        **dict(PaymentSummary.model_validate(payment)),
        booking_code=booking_code,
        reference=get_transfer_reference(booking_code),
        bank_transaction_id=payment.bank_transaction_id,
    )


async def load_transfer_page(session: AsyncSession, filters: TransferFilter) -> StaffTransferPage:
    # PostgreSQL omits an outer join whose columns are unused, as they are in the count.
    matches = select(Payment, Booking.code).outerjoin_from(Payment, Booking)
    matches = matches.where(Payment.method == PaymentMethod.TRANSFER)
    if filters.status:
        # With a bound parameter, a generic plan cannot use the partial index of pending payments.
        status = literal(filters.status, Payment.status.type, literal_execute=True)
        matches = matches.where(Payment.status == status)
    if filters.reference:
        matches = matches.where(Booking.code == normalize_booking_code(filters.reference))
    ordered_matches = matches.order_by(Payment.created_at.desc(), Payment.id.desc())
    rows = await session.execute(ordered_matches.limit(filters.limit).offset(filters.offset))
    return StaffTransferPage(
        total_count=await session.scalar(matches.with_only_columns(func.count())),
        items=[build_staff_transfer(payment, code) for payment, code in rows],
    )


async def read_booking_id(context: ServerContext, reference: str) -> UUID:
    statement = select(Booking.id).where(Booking.code == normalize_booking_code(reference))
    async with context.read_session_factory() as session:
        booking_id = await session.scalar(statement)
    if booking_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No booking has the reference {reference}")
    return booking_id


def find_confirmed_transfer(
    booking: Booking, confirmation: TransferConfirmationInput
) -> Payment | None:
    for payment in list_succeeded_payments(booking):
        has_same_id = payment.bank_transaction_id == confirmation.bank_transaction_id
        if has_same_id and payment.amount_cents == confirmation.amount_cents:
            return payment
    return None


async def record_transfer(
    context: ServerContext, confirmation: TransferConfirmationInput, actor: Actor
) -> StaffTransfer:
    """Record one bank transaction. Repeating `confirmation` returns the same transfer."""
    booking_id = await read_booking_id(context, confirmation.reference)
    transaction_id = confirmation.bank_transaction_id
    try:
        async with lock_booking_then_sync(context, booking_id, actor) as transaction:
            payment = find_confirmed_transfer(transaction.booking, confirmation)
            if payment is None:
                amount_cents = confirmation.amount_cents
                payment = await settle_transfer(transaction, amount_cents, transaction_id)
    except IntegrityError as error:
        message = f"bankTransactionId {transaction_id} is confirmed for another amount or booking"
        raise ApiError(ErrorCode.STATE_CONFLICT, message) from error
    return build_staff_transfer(payment, transaction.booking.code)


async def revert_confirmation(
    context: ServerContext, payment_id: UUID, actor: Actor
) -> StaffTransfer:
    booking_id = (await read_payment(context, payment_id, PaymentMethod.TRANSFER)).booking_id
    async with lock_booking_then_sync(context, booking_id, actor) as transaction:
        payment = get_payment(transaction.booking, payment_id)
        if payment.status is PaymentStatus.SUCCEEDED:
            await reverse_payment(transaction, payment)
        elif payment.failure_reason is not PaymentFailureReason.REVERSED:
            raise ApiError(ErrorCode.STATE_CONFLICT, f"Transfer {payment_id} was never confirmed")
    return build_staff_transfer(payment, transaction.booking.code)
