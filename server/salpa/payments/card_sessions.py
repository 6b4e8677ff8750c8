"""Card sessions at the gateway. No gateway call runs while a row lock or a connection is held."""

import logging
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from uuid import UUID

from salpa.bookings.actors import GATEWAY_ACTOR, SYSTEM_ACTOR, Actor
from salpa.bookings.cancellation import record_cancellation
from salpa.bookings.deadlines import CARD_TIMEOUT, apply_transfer_deadline, is_session_expired
from salpa.bookings.enums import (
    BookingStatus,
    CancellationReason,
    PaymentFailureReason,
    PaymentMethod,
    PaymentStatus,
)
from salpa.bookings.ledger import get_payment, has_open_card_session, is_unpaid
from salpa.bookings.models import Booking, Payment
from salpa.bookings.payment_records import (
    fail_payment,
    record_session_closed,
    record_session_opened,
    settle_payment,
)
from salpa.bookings.queries import read_payment
from salpa.bookings.transactions import BookingTransaction, lock_booking
from salpa.catalogue.departures import load_departure
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language
from salpa.integrations.payment_gateway import (
    CardSessionRequest,
    CardSessionState,
    CardSessionStatus,
    GatewayUnavailableError,
    InvalidCallbackError,
    PaymentGateway,
)

logger = logging.getLogger(__name__)


def get_gateway(context: ServerContext) -> PaymentGateway:
    if context.services.payment_gateway is None:
        raise ApiError(ErrorCode.CARD_UNAVAILABLE, "No card gateway is configured")
    return context.services.payment_gateway


def create_unavailable_error() -> ApiError:
    message = "The card gateway did not answer; the booking is kept"
    return ApiError(ErrorCode.GATEWAY_UNAVAILABLE, message)


def requires_card_session(payment: Payment) -> bool:
    is_pending = payment.status is PaymentStatus.PENDING
    return is_pending and payment.method is PaymentMethod.CARD and payment.payment_url is None


async def build_session_request(
    context: ServerContext, booking: Booking, payment: Payment, return_url: str, language: Language
) -> CardSessionRequest:
    async with context.read_session_factory() as session:
        departure = await load_departure(session, booking.departure_id)
    expires_at = context.get_now() + CARD_TIMEOUT
    if booking.status is BookingStatus.PENDING_PAYMENT:
        expires_at = min(expires_at, booking.payment_deadline)
    return CardSessionRequest(
        session_id=payment.id,
        amount_cents=payment.amount_cents,
        booking_code=booking.code,
        booking_total_cents=booking.total_cents,
        description=departure.property.name,
        language=language,
        expires_at=expires_at,
        return_url=return_url,
    )


async def open_card_session(
    context: ServerContext, booking: Booking, request: CardSessionRequest
) -> Booking:
    """Open the payment's page and return the updated booking, or raise `gateway_unavailable`."""
    try:
        if has_open_card_session(booking):
            raise GatewayUnavailableError("A replaced session is not voided and can still charge")
        payment_url = await get_gateway(context).create_session(request)
    except GatewayUnavailableError as error:
        logger.warning("Card session %s was not opened: %s", request.session_id, error)
        async with lock_booking(context, booking.id, SYSTEM_ACTOR) as transaction:
            await apply_transfer_deadline(transaction)
        raise create_unavailable_error() from error
    async with lock_booking(context, booking.id, GATEWAY_ACTOR) as transaction:
        payment = get_payment(transaction.booking, request.session_id)
        # A concurrent repeat of the request may have stored the session already.
        if payment.payment_url is None:
            await record_session_opened(transaction, payment, payment_url, request.expires_at)
    return transaction.booking


async def decline_payment(transaction: BookingTransaction, payment: Payment) -> None:
    await fail_payment(transaction, payment, PaymentFailureReason.DECLINED)
    if is_unpaid(transaction.booking):
        await record_cancellation(transaction, CancellationReason.CARD_DECLINED)


async def apply_session_state(
    context: ServerContext, booking_id: UUID, state: CardSessionState
) -> None:
    """Apply what the gateway reports. Repeated and out-of-order reports change nothing."""
    if state.status is CardSessionStatus.OPEN:
        return
    async with lock_booking(context, booking_id, GATEWAY_ACTOR) as transaction:
        payment = get_payment(transaction.booking, state.session_id)
        record_session_closed(payment)
        match state.status, payment.status:
            case CardSessionStatus.SUCCEEDED, PaymentStatus.PENDING | PaymentStatus.FAILED:
                await settle_payment(transaction, payment, state.captured_cents)
            case CardSessionStatus.DECLINED, PaymentStatus.PENDING:
                await decline_payment(transaction, payment)
            case CardSessionStatus.CLOSED, PaymentStatus.PENDING:
                await fail_payment(transaction, payment, PaymentFailureReason.EXPIRED)


async def apply_callback(context: ServerContext, body: bytes, headers: Mapping[str, str]) -> None:
    try:
        state = get_gateway(context).verify_callback(body, headers)
    except InvalidCallbackError as error:
        raise ApiError(ErrorCode.INVALID_SIGNATURE, str(error)) from error
    payment = await read_payment(context, state.session_id, PaymentMethod.CARD)
    await apply_session_state(context, payment.booking_id, state)


async def fetch_session_state(context: ServerContext, payment: Payment) -> CardSessionState:
    """Query the session of a payment that may still be paid, and void any other."""
    gateway = context.services.payment_gateway
    if gateway is None:
        raise GatewayUnavailableError("The card gateway is no longer configured")
    is_pending = payment.status is PaymentStatus.PENDING
    if is_pending and not is_session_expired(payment, context.get_now()):
        return await gateway.query_session(payment.id)
    return await gateway.void_session(payment.id)


async def sync_card_sessions(context: ServerContext, booking: Booking) -> bool:
    """Apply the gateway's state of each open session. Return whether it answered for all."""
    for payment in booking.payments:
        if not payment.is_session_open:
            continue
        try:
            state = await fetch_session_state(context, payment)
        except GatewayUnavailableError as error:
            logger.warning("Card session %s has an unknown state: %s", payment.id, error)
            return False
        await apply_session_state(context, booking.id, state)
    return True


@asynccontextmanager
async def lock_booking_then_sync(
    context: ServerContext, booking_id: UUID, actor: Actor
) -> AsyncIterator[BookingTransaction]:
    """Lock the booking; after the commit, void the session of a payment that the change ended."""
    async with lock_booking(context, booking_id, actor) as transaction:
        yield transaction
    await sync_card_sessions(context, transaction.booking)
