"""Applies the outcome of a card session, from the gateway's callback or from a status query."""

import logging
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from uuid import UUID

from salpa.bookings.actors import GATEWAY_ACTOR, Actor
from salpa.bookings.cancellation import record_cancellation
from salpa.bookings.deadlines import is_session_expired
from salpa.bookings.enums import (
    CancellationReason,
    PaymentFailureReason,
    PaymentMethod,
    PaymentStatus,
)
from salpa.bookings.ledger import get_payment, is_unpaid
from salpa.bookings.models import Booking, Payment
from salpa.bookings.payment_records import fail_payment, record_session_closed, settle_payment
from salpa.bookings.queries import read_payment
from salpa.bookings.transactions import BookingTransaction, lock_booking
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode
from salpa.integrations.payment_gateway import (
    CardSessionState,
    CardSessionStatus,
    GatewayUnavailableError,
    InvalidCallbackError,
)
from salpa.payments.card_sessions import get_gateway

logger = logging.getLogger(__name__)


async def decline_payment(transaction: BookingTransaction, payment: Payment) -> None:
    await fail_payment(transaction, payment, PaymentFailureReason.DECLINED)
    if is_unpaid(transaction.booking):
        await record_cancellation(transaction, CancellationReason.CARD_DECLINED)


async def apply_session_state(
    context: ServerContext, booking_id: UUID, state: CardSessionState
) -> None:
    """Apply `state` to its payment. A repeated or out-of-order state changes nothing."""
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
    """Apply the gateway's state of each open session. Return whether every call succeeded."""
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
