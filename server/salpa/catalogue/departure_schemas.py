"""How staff find departures and change their prices."""

import datetime

from pydantic import Field

from salpa.catalogue.enums import Tag
from salpa.catalogue.field_types import (
    AdultRateCents,
    IataCode,
    RoomCode,
    ShortList,
    StaffFilter,
    StaffInput,
    UnitCents,
)
from salpa.catalogue.staff_schemas import BoardInput, FlightInput, RoomInput
from salpa.core.schemas import BoundedDate, ResponseSchema, Slug


class RoomPriceInput(StaffInput):
    code: RoomCode
    supplement_cents: UnitCents


class PriceChangeInput(StaffInput):
    """The prices to change. Whatever is omitted stays."""

    adult_cents: AdultRateCents | None = None
    child_cents: UnitCents | None = None
    infant_cents: UnitCents | None = None
    boards: ShortList[BoardInput] = Field(default_factory=list)
    rooms: ShortList[RoomPriceInput] = Field(default_factory=list)


class StaffDepartureFilter(StaffFilter):
    property_id: Slug | None = None
    airport_iata: IataCode | None = None
    date_from: BoundedDate | None = None
    date_to: BoundedDate | None = None
    is_withdrawn: bool | None = None


class StaffDepartureRoom(RoomInput):
    sold_count: int


class StaffDeparture(ResponseSchema):
    id: int
    property_id: str
    airport_iata: str
    arrival_airport_iata: str
    date: datetime.date
    nights: int
    adult_cents: int
    child_cents: int
    infant_cents: int
    seat_allotment: int
    sold_seat_count: int
    boards: list[BoardInput]
    rooms: list[StaffDepartureRoom]
    flights: list[FlightInput]
    tags: list[Tag]
    withdrawal_reason: str | None


class StaffDeparturePage(ResponseSchema):
    total_count: int
    items: list[StaffDeparture]
