"""Staff endpoints for bookings, and for the departure changes that affect bookings."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from salpa.bookings.actors import StaffActor
from salpa.bookings.cancellation import revert_cancellation
from salpa.bookings.flight_changes import notify_flight_changes
from salpa.bookings.models import Booking
from salpa.bookings.name_corrections import rename_traveller
from salpa.bookings.staff_queries import (
    load_staff_booking_page,
    load_staff_bookings,
    read_staff_booking_detail,
    select_bookings,
)
from salpa.bookings.staff_schemas import (
    DeparturePublicationReport,
    DepartureWithdrawalReport,
    NameCorrectionInput,
    StaffBookingDetail,
    StaffBookingFilter,
    StaffBookingPage,
)
from salpa.bookings.transactions import lock_booking
from salpa.catalogue import departure_management
from salpa.catalogue.parameters import DepartureIdPath
from salpa.catalogue.publishing import departures
from salpa.catalogue.staff_schemas import DepartureBatch, WithdrawalInput
from salpa.context import Context, ReadSession, WriteSession
from salpa.core.language import RequestLanguage

router = APIRouter(tags=["staff: bookings"])


@router.get("/bookings")
async def find_bookings(
    filters: Annotated[StaffBookingFilter, Query()],
    context: Context,
    session: ReadSession,
    language: RequestLanguage,
) -> StaffBookingPage:
    return await load_staff_booking_page(context, session, filters, language)


@router.get("/bookings/{id}")
async def get_staff_booking(
    id: UUID, context: Context, language: RequestLanguage
) -> StaffBookingDetail:
    return await read_staff_booking_detail(context, id, language)


@router.put("/bookings/{id}/travellers/{index}/name")
async def correct_traveller_name(
    id: UUID,
    index: int,
    body: NameCorrectionInput,
    actor: StaffActor,
    context: Context,
    language: RequestLanguage,
) -> StaffBookingDetail:
    """Correct the name of the traveller at `index`, counted from 0."""
    async with lock_booking(context, id, actor) as transaction:
        await rename_traveller(transaction, index, body)
    return await read_staff_booking_detail(context, id, language)


@router.post("/bookings/{id}/reinstatement")
async def reinstate_booking(
    id: UUID, actor: StaffActor, context: Context, language: RequestLanguage
) -> StaffBookingDetail:
    """Undo a cancellation, if the departure still has the seats and the room."""
    async with lock_booking(context, id, actor) as transaction:
        await revert_cancellation(transaction)
    return await read_staff_booking_detail(context, id, language)


@router.put("/departures")
async def publish_departures(
    body: DepartureBatch, actor: StaffActor, context: Context, session: WriteSession
) -> DeparturePublicationReport:
    """Create or update departures, all or nothing, and email the bookings of changed flights."""
    publication = await departures.publish_departures(session, body.items)
    notified_count = await notify_flight_changes(
        context, session, publication.flight_changed_departure_ids, actor
    )
    return DeparturePublicationReport(**dict(publication), notified_booking_count=notified_count)


@router.put("/departures/{departureId}/withdrawal")
async def withdraw_departure(
    departure_id: DepartureIdPath,
    body: WithdrawalInput,
    context: Context,
    session: WriteSession,
    language: RequestLanguage,
) -> DepartureWithdrawalReport:
    """Stop the sales of a departure and list its bookings, which stay valid."""
    departure = await departure_management.withdraw_departure(session, departure_id, body.reason)
    statement = select_bookings(
        Booking.departure_id == departure_id, Booking.cancelled_at.is_(None)
    )
    bookings = await load_staff_bookings(context, session, statement, language)
    return DepartureWithdrawalReport(departure=departure, bookings=bookings)
