"""Staff endpoints that change what a booking has paid or owes."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from salpa.bookings.actors import StaffActor
from salpa.bookings.cancellation import cancel_as_staff
from salpa.bookings.refunds import add_refund
from salpa.bookings.staff_queries import read_staff_booking_detail
from salpa.bookings.staff_schemas import StaffBookingDetail
from salpa.bookings.transactions import lock_booking
from salpa.context import Context, ReadSession
from salpa.core.language import RequestLanguage
from salpa.payments.card_outcomes import lock_booking_then_sync
from salpa.payments.staff_schemas import (
    CancellationInput,
    RefundInput,
    StaffTransfer,
    StaffTransferPage,
    TransferConfirmationInput,
    TransferFilter,
)
from salpa.payments.transfers import load_transfer_page, record_transfer, revert_confirmation

router = APIRouter(tags=["staff: payments"])


@router.get("/transfers")
async def list_transfers(
    filters: Annotated[TransferFilter, Query()], session: ReadSession
) -> StaffTransferPage:
    return await load_transfer_page(session, filters)


@router.post("/transfers")
async def confirm_transfer(
    body: TransferConfirmationInput, actor: StaffActor, context: Context
) -> StaffTransfer:
    """Record money that reached the account, once for each `bankTransactionId`."""
    return await record_transfer(context, body, actor)


@router.post("/transfers/{id}/reversal")
async def reverse_transfer(id: UUID, actor: StaffActor, context: Context) -> StaffTransfer:
    """Undo a mistaken confirmation. Its `bankTransactionId` can then be confirmed again."""
    return await revert_confirmation(context, id, actor)


@router.post("/bookings/{id}/cancellation")
async def cancel_booking_with_fee(
    id: UUID,
    body: CancellationInput,
    actor: StaffActor,
    context: Context,
    language: RequestLanguage,
) -> StaffBookingDetail:
    """Cancel a booking. Repeating the call with another `feeCents` corrects the fee."""
    async with lock_booking_then_sync(context, id, actor) as transaction:
        await cancel_as_staff(transaction, body.fee_cents)
    return await read_staff_booking_detail(context, id, language)


@router.post("/bookings/{id}/refunds")
async def record_refund(
    id: UUID, body: RefundInput, actor: StaffActor, context: Context, language: RequestLanguage
) -> StaffBookingDetail:
    """Record a refund that was sent, once for each `transactionId`."""
    async with lock_booking(context, id, actor) as transaction:
        await add_refund(transaction, body.amount_cents, body.transaction_id)
    return await read_staff_booking_detail(context, id, language)
