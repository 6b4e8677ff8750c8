"""The traveller's endpoints that may call the card gateway, and the gateway's callback."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request

from salpa.bookings.actors import TravellerActor
from salpa.bookings.cancellation import cancel_as_traveller
from salpa.bookings.idempotency import IdempotencyKeyHeader
from salpa.bookings.queries import read_booking_detail
from salpa.bookings.schemas import BookingDetail, PaymentDetail
from salpa.bookings.transactions import read_booking
from salpa.context import Context
from salpa.core.language import RequestLanguage
from salpa.integrations.payment_gateway import CARD_CALLBACK_PATH
from salpa.payments.card_outcomes import apply_callback, lock_booking_then_sync, sync_card_sessions
from salpa.payments.card_sessions import create_unavailable_error
from salpa.payments.initiation import list_available_methods, start_payment
from salpa.payments.reconciliation import reconcile_booking
from salpa.payments.schemas import PaymentMethodList, PaymentRequest

router = APIRouter(tags=["payments"])


@router.get("/payment-methods")
async def list_payment_methods(context: Context) -> PaymentMethodList:
    return PaymentMethodList(items=list_available_methods(context))


@router.post("/bookings/{id}/payments", status_code=HTTPStatus.CREATED)
async def create_payment(
    id: UUID,
    body: PaymentRequest,
    idempotency_key: IdempotencyKeyHeader,
    actor: TravellerActor,
    context: Context,
    language: RequestLanguage,
) -> PaymentDetail:
    return await start_payment(context, id, actor, idempotency_key, body, language)


@router.post("/bookings/{id}/payments/refresh")
async def refresh_booking_payments(
    id: UUID, actor: TravellerActor, context: Context, language: RequestLanguage
) -> BookingDetail:
    """Query the gateway for the outcome of the booking's card payment."""
    if not await reconcile_booking(context, await read_booking(context, id, actor)):
        raise create_unavailable_error(id)
    return await read_booking_detail(context, id, actor, language)


@router.post("/bookings/{id}/cancellation")
async def cancel_booking(
    id: UUID, actor: TravellerActor, context: Context, language: RequestLanguage
) -> BookingDetail:
    """Cancel an unpaid booking."""
    # A card payment whose callback was lost must be recorded before the is_unpaid check.
    await sync_card_sessions(context, await read_booking(context, id, actor))
    async with lock_booking_then_sync(context, id, actor) as transaction:
        await cancel_as_traveller(transaction)
    return await read_booking_detail(context, id, actor, language)


@router.post(CARD_CALLBACK_PATH, status_code=HTTPStatus.NO_CONTENT)
async def receive_card_callback(request: Request, context: Context) -> None:
    """Receive the gateway's signed report of a session's state."""
    await apply_callback(context, await request.body(), request.headers)
