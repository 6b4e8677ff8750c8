"""The traveller's booking endpoints."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from salpa.accounts.dependencies import CurrentUser
from salpa.bookings.actors import TravellerActor
from salpa.bookings.creation import book_departure
from salpa.bookings.idempotency import IdempotencyKeyHeader
from salpa.bookings.queries import load_account_bookings, read_booking_detail
from salpa.bookings.schemas import BookingDetail, BookingList, BookingRequest
from salpa.bookings.serializers import build_booking_detail
from salpa.context import Context, ReadSession, WriteSession
from salpa.core.language import RequestLanguage

router = APIRouter(tags=["bookings"])


@router.post("/bookings", status_code=HTTPStatus.CREATED)
async def create_booking(
    body: BookingRequest,
    idempotency_key: IdempotencyKeyHeader,
    user: CurrentUser,
    context: Context,
    session: WriteSession,
    language: RequestLanguage,
) -> BookingDetail:
    booking, itinerary = await book_departure(
        context, session, user.id, idempotency_key, body, language
    )
    return build_booking_detail(context, booking, itinerary, language)


@router.get("/me/bookings")
async def list_bookings(
    user: CurrentUser, context: Context, session: ReadSession, language: RequestLanguage
) -> BookingList:
    items = await load_account_bookings(context, session, user.id, language)
    return BookingList(today=context.get_today(), items=items)


@router.get("/bookings/{id}")
async def get_booking(
    id: UUID, actor: TravellerActor, context: Context, language: RequestLanguage
) -> BookingDetail:
    return await read_booking_detail(context, id, actor, language)
