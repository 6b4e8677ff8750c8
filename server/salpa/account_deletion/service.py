"""Deletes an account's personal data from every domain."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.users import erase_personal_data, lock_user
from salpa.bookings.erasure import anonymize_bookings, lock_account_bookings
from salpa.bookings.ledger import has_open_card_session
from salpa.bookings.models import Booking
from salpa.catalogue.itineraries import find_current_departure_ids
from salpa.context import ServerContext
from salpa.core.errors import ApiError, ErrorCode
from salpa.documents.service import delete_document_file
from salpa.favourites.storage import delete_account_favourites
from salpa.support.erasure import delete_support_messages


async def check_bookings_closed(
    session: AsyncSession, bookings: Sequence[Booking], today: date
) -> None:
    departure_ids = {booking.departure_id for booking in bookings}
    current_ids = await find_current_departure_ids(session, departure_ids, today)
    for booking in bookings:
        is_current_trip = booking.cancelled_at is None and booking.departure_id in current_ids
        # An open card session may still be charged.
        if is_current_trip or has_open_card_session(booking):
            raise ApiError(ErrorCode.ACCOUNT_HAS_OPEN_BOOKING, f"Booking {booking.code} is open")
        if booking.has_refund_due:
            message = f"Booking {booking.code} has a refund due"
            raise ApiError(ErrorCode.ACCOUNT_HAS_REFUND_DUE, message)


async def erase_account(context: ServerContext, user_id: UUID) -> None:
    async with context.session_factory.begin() as session:
        # The account's lock keeps a new booking from appearing after the check.
        await lock_user(session, user_id)
        bookings = await lock_account_bookings(session, user_id)
        await check_bookings_closed(session, bookings, context.get_today())
        document_ids = [document.id for booking in bookings for document in booking.documents]
        await anonymize_bookings(context, session, user_id, bookings)
        await delete_account_favourites(session, user_id)
        await delete_support_messages(session, user_id)
        await erase_personal_data(session, user_id)
    for document_id in document_ids:
        await delete_document_file(context, document_id)
