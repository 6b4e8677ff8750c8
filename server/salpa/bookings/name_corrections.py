"""Corrects the name of a traveller of a locked booking."""

from salpa.bookings.enums import BookingAction
from salpa.bookings.staff_schemas import NameCorrectionInput
from salpa.bookings.transactions import BookingTransaction, record_change
from salpa.core.errors import ApiError, ErrorCode


async def rename_traveller(
    transaction: BookingTransaction, index: int, correction: NameCorrectionInput
) -> None:
    booking = transaction.booking
    travellers = list(booking.travellers)
    if not 0 <= index < len(travellers):
        message = f"Booking {booking.code} has no traveller at index {index}"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    travellers[index] = travellers[index].model_copy(update=dict(correction))
    booking.travellers = travellers
    await record_change(transaction, BookingAction.NAME_CORRECTED, f"travellerIndex={index}")
