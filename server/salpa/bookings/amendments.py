"""Changes by staff that leave a booking's price as it is."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.bookings.actors import Actor
from salpa.bookings.emails import messages
from salpa.bookings.emails.delivery import send_booking_email
from salpa.bookings.enums import BookingAction
from salpa.bookings.models import Booking
from salpa.bookings.serializers import list_travellers
from salpa.bookings.staff_schemas import NameCorrectionInput
from salpa.bookings.transactions import BookingTransaction, record_change, record_event
from salpa.catalogue.flights import has_trip_ended
from salpa.catalogue.itineraries import load_itineraries
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode


async def rename_traveller(
    transaction: BookingTransaction, index: int, correction: NameCorrectionInput
) -> None:
    booking = transaction.booking
    travellers = list_travellers(booking)
    if not 0 <= index < len(travellers):
        message = f"Booking {booking.code} has no traveller at index {index}"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    travellers[index] = travellers[index].model_copy(update=dict(correction))
    booking.travellers = [traveller.model_dump(mode="json") for traveller in travellers]
    await record_change(transaction, BookingAction.NAME_CORRECTED, f"travellerIndex={index}")


async def notify_flight_changes(
    context: ServerContext, session: AsyncSession, departure_ids: Sequence[int], actor: Actor
) -> int:
    """Email each current booking of `departure_ids`, and return their number."""
    departures = (await load_itineraries(session, departure_ids)).values()
    current_ids = [item.id for item in departures if not has_trip_ended(item, context.get_today())]
    # The caller holds departure locks, which a cancellation takes after the booking's lock.
    # Locking the bookings here could deadlock, and is not needed: their rows do not change.
    statement = select(Booking).where(
        Booking.departure_id.in_(current_ids), Booking.cancelled_at.is_(None)
    )
    bookings = (await session.scalars(statement)).all()
    for booking in bookings:
        transaction = BookingTransaction(context, session, booking, actor)
        details = f"departureId={booking.departure_id}"
        await record_event(transaction, BookingAction.FLIGHTS_CHANGED, details)
        await send_booking_email(transaction, messages.build_flight_change_notice)
    return len(bookings)
