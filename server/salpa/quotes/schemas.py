"""A departure's options priced for a party, and the quote of one selection."""

import datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from salpa.catalogue.enums import Board, Tag, UnbookableReason
from salpa.catalogue.field_types import AdultCount, ChildAges, RoomCode, ShortList
from salpa.catalogue.schemas import AirportSummary, FlightLeg, PropertySummary, RoomTypeDetail
from salpa.core.schemas import BoundedDate, IntegerId, ResponseSchema, Schema, Slug
from salpa.pricing.party import MAX_PARTY_SIZE
from salpa.pricing.plans import PlanOffer, UnavailablePlan
from salpa.pricing.price_lines import PriceLine
from salpa.pricing.totals import ExtraUnit

DEFAULT_ADULT_COUNT = 2


class PartyCriteria(Schema):
    adult_count: AdultCount = DEFAULT_ADULT_COUNT
    child_ages: ChildAges = Field(default_factory=list)
    """Ages on the return date."""


class BoardOption(ResponseSchema):
    board: Board
    supplement_cents: int
    """Per traveller aged 2 or more."""
    amount_cents: int
    """For the whole party."""


class RoomOption(RoomTypeDetail):
    amount_cents: int
    available_count: int
    unbookable_reason: UnbookableReason | None
    """`party_too_large` or `hotel_sold_out` when the party cannot take this room."""


class ExtraOption(ResponseSchema):
    id: str
    name: str
    description: str
    per: ExtraUnit
    price_cents: int
    quantity: int
    amount_cents: int
    """For the whole party."""


class DepartureDetail(ResponseSchema):
    """A total is the sum of `amountCents` over the traveller lines and the selected options."""

    id: int
    property: PropertySummary
    date: datetime.date
    return_date: datetime.date
    nights: int
    airport: AirportSummary
    flights: list[FlightLeg]
    tags: list[Tag]
    unbookable_reason: UnbookableReason | None
    available_seat_count: int
    traveller_lines: list[PriceLine]
    paying_traveller_count: int
    """The travellers aged 2 or more, by whom the price per person divides."""
    boards: list[BoardOption]
    rooms: list[RoomOption]
    extras: list[ExtraOption]
    default_board: Board
    default_room_code: str | None
    """The cheapest room that the party can take."""


class QuoteRequest(Schema):
    """A selection, with the party as either `adultCount` and `childAges` or `birthDates`."""

    departure_id: IntegerId
    room_code: RoomCode
    board: Board
    extra_ids: ShortList[Slug] = Field(default_factory=list)
    adult_count: AdultCount | None = None
    child_ages: ChildAges = Field(default_factory=list)
    birth_dates: (
        Annotated[list[BoundedDate], Field(min_length=1, max_length=MAX_PARTY_SIZE)] | None
    ) = None

    @model_validator(mode="after")
    def validate_party_fields(self) -> Self:
        if self.birth_dates and (self.adult_count or self.child_ages):
            raise ValueError("birthDates cannot be combined with adultCount or childAges")
        if not self.birth_dates and not self.adult_count:
            raise ValueError("Either adultCount or birthDates is required")
        return self


class Quote(ResponseSchema):
    today: datetime.date
    adult_count: int
    child_ages: list[int]
    """Ages on the return date."""
    price_lines: list[PriceLine]
    total_cents: int
    price_per_person_cents: int
    terms_version: int
    plans: list[PlanOffer]
    unavailable_plans: list[UnavailablePlan]
