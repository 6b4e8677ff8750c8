"""Creates a booking from a fresh quote."""

from dataclasses import replace
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.schemas import Traveller
from salpa.accounts.travellers import check_birth_dates, merge_saved_travellers
from salpa.accounts.users import lock_user
from salpa.bookings.actors import SYSTEM_ACTOR, Actor
from salpa.bookings.codes import generate_booking_code
from salpa.bookings.deadlines import CARD_TIMEOUT, compute_deadline
from salpa.bookings.enums import ActorRole, BookingAction, BookingStatus
from salpa.bookings.flight_changes import record_flight_change
from salpa.bookings.idempotency import create_fingerprint, find_resource_id, save_resource_id
from salpa.bookings.models import Booking
from salpa.bookings.schemas import BookedTraveller, BookingRequest
from salpa.bookings.transactions import BookingTransaction, load_booking, record_change
from salpa.catalogue.inventory import reserve_inventory
from salpa.catalogue.itineraries import Itinerary, load_itinerary
from salpa.context import ServerContext
from salpa.core.clock import get_business_date
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language
from salpa.pricing.party import MAX_CHILD_AGE, compute_age
from salpa.pricing.plans import PlanOffer
from salpa.quotes.schemas import QuoteRequest
from salpa.quotes.service import CalculatedQuote, calculate_quote

MAX_UNPAID_BOOKING_COUNT = 3


async def check_unpaid_booking_limit(session: AsyncSession, user_id: UUID) -> None:
    statement = select(func.count()).where(
        Booking.user_id == user_id, Booking.status == BookingStatus.PENDING_PAYMENT
    )
    if (await session.execute(statement)).scalar_one() >= MAX_UNPAID_BOOKING_COUNT:
        message = f"The account already has {MAX_UNPAID_BOOKING_COUNT} unpaid bookings"
        raise ApiError(ErrorCode.UNPAID_BOOKING_LIMIT_REACHED, message)


def build_quote_request(request: BookingRequest) -> QuoteRequest:
    return QuoteRequest(
        departure_id=request.departure_id,
        room_code=request.room_code,
        board=request.board,
        extra_ids=request.extra_ids,
        birth_dates=[traveller.birth_date for traveller in request.travellers],
    )


def check_accepted_quote(request: BookingRequest, quote: CalculatedQuote) -> None:
    """Refuse unless the traveller accepted the current total, schedule and terms."""
    if request.expected_total_cents != quote.total_cents:
        raise ApiError(
            ErrorCode.PRICE_CHANGED,
            f"expectedTotalCents is {request.expected_total_cents}, not {quote.total_cents}",
            old_total_cents=request.expected_total_cents,
            new_total_cents=quote.total_cents,
        )
    if PlanOffer(plan=request.plan, schedule=request.expected_schedule) not in quote.plans:
        message = f"Plan {request.plan} is not offered with expectedSchedule"
        raise ApiError(ErrorCode.PLAN_CHANGED, message)
    if request.terms_version != quote.terms_version:
        message = f"termsVersion is {request.terms_version}, not {quote.terms_version}"
        raise ApiError(ErrorCode.TERMS_CHANGED, message)


async def generate_unused_code(session: AsyncSession) -> str:
    while True:
        code = generate_booking_code()
        if not await session.scalar(select(exists().where(Booking.code == code))):
            return code


def build_booked_traveller(traveller: Traveller, return_date: date) -> BookedTraveller:
    age = compute_age(traveller.birth_date, return_date)
    return BookedTraveller(**dict(traveller), age=age, is_child=age <= MAX_CHILD_AGE)


def build_booking(
    user_id: UUID, code: str, request: BookingRequest, quote: CalculatedQuote, now: datetime
) -> Booking:
    departure = quote.departure
    return Booking(
        id=uuid4(),
        code=code,
        user_id=user_id,
        departure_id=departure.id,
        departure_date=departure.date,
        return_date=departure.return_date,
        room_code=request.room_code,
        room_name=quote.room.name,
        board=request.board,
        seat_count=quote.party.seat_count,
        travellers=[
            build_booked_traveller(traveller, departure.return_date)
            for traveller in request.travellers
        ],
        contact_phone=request.contact_phone,
        price_lines=quote.price_lines,
        total_cents=quote.total_cents,
        plan=request.plan,
        schedule=request.expected_schedule,
        terms_version=quote.terms_version,
        created_at=now,
        reserved_at=now,
        payment_deadline=compute_deadline(now, CARD_TIMEOUT, departure.date),
        cancellation_fee_cents=0,
        payments=[],
        refunds=[],
        documents=[],
    )


async def book_departure(
    context: ServerContext,
    session: AsyncSession,
    user_id: UUID,
    key: str,
    request: BookingRequest,
    language: Language,
) -> tuple[Booking, Itinerary]:
    """Create the booking, or return the one that the idempotency `key` already created."""
    actor = Actor(ActorRole.TRAVELLER, user_id)
    fingerprint = create_fingerprint(user_id, "booking", key, request)
    # The account's lock serializes repeated requests and the count of unpaid bookings.
    await lock_user(session, user_id)
    if booking_id := await find_resource_id(session, fingerprint):
        booking = await load_booking(session, booking_id, actor)
        return booking, await load_itinerary(session, booking.departure_id, language)

    # Read once, so that the quote and the deadline refer to the same day at midnight.
    now = context.get_now()
    today = get_business_date(now)
    check_birth_dates(request.travellers, today, "travellers")
    await check_unpaid_booking_limit(session, user_id)
    quote = await calculate_quote(session, build_quote_request(request), today)
    check_accepted_quote(request, quote)
    quoted_itinerary = await load_itinerary(session, request.departure_id, language)
    await merge_saved_travellers(session, user_id, request.travellers)

    code = await generate_unused_code(session)
    booking = build_booking(user_id, code, request, quote, now)
    await save_resource_id(session, fingerprint, booking.id)
    session.add(booking)
    transaction = BookingTransaction(context, session, booking, actor)
    await record_change(transaction, BookingAction.CREATED, f"totalCents={booking.total_cents}")
    await session.flush()
    # After the inserts, since every other booking of the departure waits for this lock.
    await reserve_inventory(session, booking.departure_id, booking.room_code, booking.seat_count)
    itinerary = await load_itinerary(session, request.departure_id, language)
    if itinerary.flights != quoted_itinerary.flights:
        await record_flight_change(replace(transaction, actor=SYSTEM_ACTOR))
    await session.commit()
    return booking, itinerary
