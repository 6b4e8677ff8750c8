"""Starts a payment, or returns the one that already matches the request."""

from uuid import UUID

from salpa.bookings.actors import Actor
from salpa.bookings.deadlines import apply_transfer_deadline, requires_expiry
from salpa.bookings.emails import messages
from salpa.bookings.emails.delivery import send_booking_email
from salpa.bookings.enums import PaymentFailureReason, PaymentMethod
from salpa.bookings.idempotency import (
    RequestFingerprint,
    create_fingerprint,
    find_resource_id,
    save_resource_id,
)
from salpa.bookings.ledger import (
    allocate_payments,
    compute_balance,
    find_next_due_entry,
    find_pending_payment,
    get_payment,
    has_open_card_session,
)
from salpa.bookings.models import Booking, Payment
from salpa.bookings.payment_records import add_payment, fail_pending_payment
from salpa.bookings.schemas import PaymentDetail
from salpa.bookings.serializers import build_payment_detail
from salpa.bookings.transactions import BookingTransaction, lock_booking, read_booking
from salpa.bookings.transfer_instructions import build_transfer_instructions
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode, FieldError, create_validation_error
from salpa.core.language import Language
from salpa.payments.card_outcomes import sync_card_sessions
from salpa.payments.card_sessions import (
    build_session_request,
    open_card_session,
    requires_card_session,
)
from salpa.payments.reconciliation import reconcile_booking
from salpa.payments.schemas import PaymentRequest

DEFAULT_RETURN_URL = "salpa://payment-return"


def list_available_methods(context: ServerContext) -> list[PaymentMethod]:
    return list(PaymentMethod) if context.services.payment_gateway else [PaymentMethod.TRANSFER]


def check_request(context: ServerContext, request: PaymentRequest) -> None:
    if request.method not in list_available_methods(context):
        raise ApiError(ErrorCode.CARD_UNAVAILABLE, f"method {request.method} is not configured")
    prefixes = tuple(context.settings.payment_return_url_prefixes)
    if request.return_url and not request.return_url.startswith(prefixes):
        message = f"must start with one of: {', '.join(prefixes)}"
        raise create_validation_error([FieldError(field="returnUrl", message=message)])


def check_amount(transaction: BookingTransaction, amount_cents: int) -> None:
    booking = transaction.booking
    if booking.cancelled_at:
        raise ApiError(ErrorCode.BOOKING_CANCELLED, f"Booking {booking.code} is cancelled")
    next_entry = find_next_due_entry(allocate_payments(booking, transaction.context.get_today()))
    if next_entry is None:
        raise ApiError(ErrorCode.BOOKING_ALREADY_PAID, f"Booking {booking.code} is paid in full")
    allowed_amounts = {next_entry.remaining_cents, compute_balance(booking).remaining_cents}
    if amount_cents not in allowed_amounts:
        message = f"amountCents is {amount_cents}; it must be one of {sorted(allowed_amounts)}"
        raise ApiError(ErrorCode.INVALID_PAYMENT_AMOUNT, message)


async def reuse_payment(
    transaction: BookingTransaction, fingerprint: RequestFingerprint, request: PaymentRequest
) -> Payment | None:
    """Return the payment of a repeated key, or an equal pending one. Refuse a wrong amount."""
    if payment_id := await find_resource_id(transaction.session, fingerprint):
        return get_payment(transaction.booking, payment_id)
    check_amount(transaction, request.amount_cents)
    payment = find_pending_payment(transaction.booking)
    if payment and (payment.method, payment.amount_cents) == (request.method, request.amount_cents):
        await save_resource_id(transaction.session, fingerprint, payment.id)
        return payment
    return None


async def void_replaced_session(
    context: ServerContext,
    booking_id: UUID,
    actor: Actor,
    fingerprint: RequestFingerprint,
    request: PaymentRequest,
) -> None:
    """Void the open card session unless `request` reuses it. The gateway may report it as paid."""
    async with lock_booking(context, booking_id, actor) as transaction:
        if await reuse_payment(transaction, fingerprint, request):
            return
        await fail_pending_payment(transaction, PaymentFailureReason.REPLACED)
    await sync_card_sessions(context, transaction.booking)


def check_paid_amount_unchanged(booking: Booking, snapshot: Booking) -> None:
    # Instalments can be equal, so check_amount does not detect that the requested one is now paid.
    old_cents, new_cents = compute_balance(snapshot).paid_cents, compute_balance(booking).paid_cents
    if new_cents != old_cents:
        message = f"paidCents of booking {booking.code} changed from {old_cents} to {new_cents}"
        raise ApiError(ErrorCode.INVALID_PAYMENT_AMOUNT, message)


async def add_requested_payment(
    transaction: BookingTransaction, request: PaymentRequest
) -> Payment:
    context, booking = transaction.context, transaction.booking
    payment = await add_payment(transaction, request.method, request.amount_cents)
    if request.method is PaymentMethod.TRANSFER:
        await apply_transfer_deadline(transaction)
        instructions = build_transfer_instructions(context, booking, payment.amount_cents)
        await send_booking_email(transaction, messages.build_transfer_request, instructions)
    return payment


async def get_or_create_payment(
    context: ServerContext, snapshot: Booking, actor: Actor, key: str, request: PaymentRequest
) -> tuple[Booking, Payment]:
    """Return the current booking and the payment. `snapshot` was read as the request arrived."""
    fingerprint = create_fingerprint(snapshot.user_id, "payment", key, snapshot.id, request)
    if has_open_card_session(snapshot):
        await void_replaced_session(context, snapshot.id, actor, fingerprint, request)
    async with lock_booking(context, snapshot.id, actor) as transaction:
        payment = await reuse_payment(transaction, fingerprint, request)
        if payment is None:
            check_paid_amount_unchanged(transaction.booking, snapshot)
            payment = await add_requested_payment(transaction, request)
            await save_resource_id(transaction.session, fingerprint, payment.id)
    return transaction.booking, payment


async def start_payment(
    context: ServerContext,
    booking_id: UUID,
    actor: Actor,
    key: str,
    request: PaymentRequest,
    language: Language,
) -> PaymentDetail:
    snapshot = await read_booking(context, booking_id, actor)
    check_request(context, request)
    # The job may be late, and the result must not depend on when it last ran.
    if requires_expiry(snapshot, context.get_now()):
        await reconcile_booking(context, snapshot)
    booking, payment = await get_or_create_payment(context, snapshot, actor, key, request)
    if requires_card_session(payment):
        return_url = request.return_url or DEFAULT_RETURN_URL
        session_request = await build_session_request(
            context, booking, payment, return_url, language
        )
        booking = await open_card_session(context, booking, session_request)
    return build_payment_detail(context, booking, get_payment(booking, payment.id))
