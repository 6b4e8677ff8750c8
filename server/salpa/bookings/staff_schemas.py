"""Requests and responses of the staff booking endpoints."""

import datetime
from uuid import UUID

from salpa.accounts.names import PersonName
from salpa.bookings.enums import ActorRole, BookingAction, BookingStatus
from salpa.bookings.schemas import BookingDetail
from salpa.catalogue.departure_schemas import StaffDeparture
from salpa.catalogue.field_types import StaffFilter, StaffInput
from salpa.catalogue.staff_schemas import DeparturePublication
from salpa.core.schemas import IntegerId, ResponseSchema, ShortText


class StaffBookingFilter(StaffFilter):
    code: ShortText | None = None
    """A booking code or a transfer reference, in any case or spacing."""
    email: ShortText | None = None
    name: PersonName | None = None
    """Words of the travellers' names, in any order, case, spacing or accents."""
    departure_id: IntegerId | None = None
    status: BookingStatus | None = None
    """`paid` finds the bookings that are paid in full and have no travel document."""
    is_overdue: bool | None = None
    has_refund_due: bool | None = None


class StaffBooking(BookingDetail):
    user_id: UUID
    email: str | None
    """Null once the account is deleted."""
    transfer_reference: str


class StaffBookingPage(ResponseSchema):
    total_count: int
    items: list[StaffBooking]
    """Newest first."""


class BookingHistoryEntry(ResponseSchema):
    action: BookingAction
    status: BookingStatus
    actor_role: ActorRole
    actor_email: str | None
    details: str
    created_at: datetime.datetime


class RecordedRefund(ResponseSchema):
    amount_cents: int
    transaction_id: str
    created_at: datetime.datetime


class StaffBookingDetail(StaffBooking):
    refunds: list[RecordedRefund]
    history: list[BookingHistoryEntry]


class NameCorrectionInput(StaffInput):
    first_name: PersonName
    last_name: PersonName


class DeparturePublicationReport(DeparturePublication):
    notified_booking_count: int
    """The bookings that were emailed about changed flights."""


class DepartureWithdrawalReport(ResponseSchema):
    departure: StaffDeparture
    bookings: list[StaffBooking]
    """The bookings that still hold seats on the departure."""
