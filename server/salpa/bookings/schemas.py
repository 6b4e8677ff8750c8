"""What travellers send and receive."""

import datetime
from typing import Annotated
from uuid import UUID

import phonenumbers
from pydantic import AfterValidator, BeforeValidator, Field

from salpa.accounts.schemas import Traveller, convert_blank_to_none
from salpa.bookings.enums import (
    BookingStatus,
    CancellationReason,
    DocumentKind,
    PaymentFailureReason,
    PaymentMethod,
    PaymentStatus,
    ScheduleEntryKind,
    ScheduleEntryState,
)
from salpa.catalogue.enums import Board
from salpa.catalogue.field_types import RoomCode, ShortList
from salpa.catalogue.schemas import AirportSummary, FlightLeg, PropertySummary
from salpa.core.schemas import Cents, IntegerId, ResponseSchema, Schema, ShortText, Slug
from salpa.pricing.party import MAX_PARTY_SIZE
from salpa.pricing.plans import PaymentPlan, ScheduleEntry
from salpa.pricing.price_lines import PriceLine

DEFAULT_PHONE_REGION = "IT"


def normalize_phone_number(value: str) -> str:
    if not phonenumbers.is_possible_number_string(value, DEFAULT_PHONE_REGION):
        raise ValueError("must be a phone number, with its country prefix if not Italian")
    number = phonenumbers.parse(value, DEFAULT_PHONE_REGION)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


PhoneNumber = Annotated[ShortText, AfterValidator(normalize_phone_number)]


class BookingRequest(Schema):
    departure_id: IntegerId
    room_code: RoomCode
    board: Board
    travellers: Annotated[list[Traveller], Field(min_length=1, max_length=MAX_PARTY_SIZE)]
    contact_phone: Annotated[PhoneNumber | None, BeforeValidator(convert_blank_to_none)] = None
    extra_ids: ShortList[Slug] = Field(default_factory=list)
    plan: PaymentPlan
    expected_total_cents: Cents
    expected_schedule: ShortList[ScheduleEntry]
    terms_version: IntegerId


class BookedTraveller(ResponseSchema):
    first_name: str
    last_name: str
    birth_date: datetime.date
    document_no: str | None
    age: int
    """On the return date."""
    is_child: bool


class BookingScheduleEntry(ScheduleEntry):
    kind: ScheduleEntryKind
    state: ScheduleEntryState
    paid_cents: int
    remaining_cents: int
    paid_at: datetime.datetime | None
    """When the entry was covered in full."""
    payment_method: PaymentMethod | None
    """The method of the payment that covered the entry in full."""


class BankTransferInstructions(ResponseSchema):
    account_holder: str
    iban: str
    amount_cents: int
    reference: str
    """An ISO 11649 creditor reference, the same for every transfer of a booking."""
    deadline: datetime.datetime
    requires_instant_transfer: bool


class PaymentSummary(ResponseSchema):
    id: UUID
    booking_id: UUID
    method: PaymentMethod
    status: PaymentStatus
    failure_reason: PaymentFailureReason | None
    amount_cents: int
    """The amount received if the payment succeeded, otherwise the amount requested."""
    created_at: datetime.datetime
    paid_at: datetime.datetime | None


class PaymentDetail(PaymentSummary):
    payment_url: str | None
    """The page of a pending card payment. Null until the gateway has answered."""
    bank_transfer_instructions: BankTransferInstructions | None
    """Set for a pending transfer."""


class BookingDocument(ResponseSchema):
    id: UUID
    """The content of an id never changes: a replacement has a new id."""
    name: str
    kind: DocumentKind
    url: str
    """A relative path that requires the session token."""
    content_type: str
    size_bytes: int
    issued_at: datetime.datetime


class BookingBalance(ResponseSchema):
    paid_cents: int
    remaining_cents: int
    refund_due_cents: int
    refunded_cents: int


class BookingDetail(BookingBalance):
    id: UUID
    code: str
    status: BookingStatus
    created_at: datetime.datetime
    property: PropertySummary
    departure_id: int
    date: datetime.date
    return_date: datetime.date
    nights: int
    days_until_departure: int
    """Negative after the departure date."""
    is_past: bool
    """Whether the day on which the return flight lands has passed."""
    airport: AirportSummary
    flights: list[FlightLeg]
    room_code: str
    room_name: str
    board: Board
    extra_ids: list[str]
    travellers: list[BookedTraveller]
    adult_count: int
    child_ages: list[int]
    contact_phone: str | None
    price_lines: list[PriceLine]
    total_cents: int
    plan: PaymentPlan
    terms_version: int
    schedule: list[BookingScheduleEntry]
    payments: list[PaymentSummary]
    """Every attempt, oldest first."""
    pending_payment: PaymentDetail | None
    next_due_cents: int
    """0 when nothing can be paid."""
    next_due_kind: ScheduleEntryKind | None
    due_date: datetime.date | None
    """The due date of `nextDueCents`."""
    is_overdue: bool
    payment_deadline: datetime.datetime | None
    """When a `pending_payment` booking expires."""
    can_cancel: bool
    cancelled_at: datetime.datetime | None
    cancellation_reason: CancellationReason | None
    cancellation_fee_cents: int
    documents: list[BookingDocument]


class BookingList(ResponseSchema):
    today: datetime.date
    items: list[BookingDetail]
    """Newest first."""
