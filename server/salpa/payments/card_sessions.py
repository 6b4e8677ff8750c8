"""Opens card sessions. No gateway call runs while a row lock or a connection is held."""

import logging
from uuid import UUID

from salpa.bookings.actors import GATEWAY_ACTOR, SYSTEM_ACTOR
from salpa.bookings.deadlines import CARD_TIMEOUT, apply_transfer_deadline
from salpa.bookings.enums import BookingStatus, PaymentMethod, PaymentStatus
from salpa.bookings.ledger import get_payment, has_open_card_session
from salpa.bookings.models import Booking, Payment
from salpa.bookings.payment_records import record_session_opened
from salpa.bookings.transactions import lock_booking
from salpa.catalogue.itineraries import load_itinerary
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language
from salpa.integrations.payment_gateway import (
    CardSessionRequest,
    GatewayUnavailableError,
    PaymentGateway,
)

logger = logging.getLogger(__name__)


def get_gateway(context: ServerContext) -> PaymentGateway:
    if context.services.payment_gateway is None:
        raise ApiError(ErrorCode.CARD_UNAVAILABLE, "No card gateway is configured")
    return context.services.payment_gateway


def create_unavailable_error(booking_id: UUID) -> ApiError:
    message = f"The card gateway returned no valid response for booking {booking_id}; retry"
    return ApiError(ErrorCode.GATEWAY_UNAVAILABLE, message)


def requires_card_session(payment: Payment) -> bool:
    is_pending = payment.status is PaymentStatus.PENDING
    return is_pending and payment.method is PaymentMethod.CARD and payment.payment_url is None


async def build_session_request(
    context: ServerContext, booking: Booking, payment: Payment, return_url: str, language: Language
) -> CardSessionRequest:
    async with context.read_session_factory() as session:
        itinerary = await load_itinerary(session, booking.departure_id, language)
    expires_at = context.get_now() + CARD_TIMEOUT
    if booking.status is BookingStatus.PENDING_PAYMENT:
        expires_at = min(expires_at, booking.payment_deadline)
    return CardSessionRequest(
        session_id=payment.id,
        amount_cents=payment.amount_cents,
        booking_code=booking.code,
        booking_total_cents=booking.total_cents,
        description=itinerary.property.name,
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
            raise GatewayUnavailableError(f"Booking {booking.code} has another open session")
        payment_url = await get_gateway(context).create_session(request)
    except GatewayUnavailableError as error:
        logger.warning("Card session %s was not opened: %s", request.session_id, error)
        async with lock_booking(context, booking.id, SYSTEM_ACTOR) as transaction:
            await apply_transfer_deadline(transaction)
        raise create_unavailable_error(booking.id) from error
    async with lock_booking(context, booking.id, GATEWAY_ACTOR) as transaction:
        payment = get_payment(transaction.booking, request.session_id)
        # A concurrent repeat of the request may have stored the session already.
        if payment.payment_url is None:
            await record_session_opened(transaction, payment, payment_url, request.expires_at)
    return transaction.booking
