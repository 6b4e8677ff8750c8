"""Responses of the search domain."""

import datetime
from enum import StrEnum, auto

from typing_extensions import TypedDict

from salpa.catalogue.enums import Board, Region, Tag
from salpa.catalogue.schemas import AirportSummary, Picture, PropertySummary
from salpa.core.schemas import ResponseSchema
from salpa.search.criteria import SearchCriteria


class OfferBase(ResponseSchema):
    departure_id: int
    property: PropertySummary
    date: datetime.date
    nights: int
    airport_iata: str
    airport_short_name: str
    room_code: str
    board: Board
    tags: list[Tag]
    available_room_count: int
    """The unsold rooms of `roomCode`."""


class Offer(OfferBase):
    """A departure with its cheapest room and board for one party."""

    room_name: str
    price_per_person_cents: int
    total_cents: int


class OfferList(ResponseSchema):
    items: list[Offer]


class OfferPage(OfferList):
    total_count: int


class EmptyReason(StrEnum):
    """The first criterion, in this order, after which no departure remains."""

    NO_DEPARTURES = auto()
    PARTY = auto()
    AIRPORTS = auto()
    NIGHTS = auto()
    FILTERS = auto()
    DATES = auto()


# A calendar has hundreds of these, and a dict is several times cheaper to build than a model.
class DatePrice(TypedDict):
    date: datetime.date
    price_per_person_cents: int


class PriceCalendar(ResponseSchema):
    today: datetime.date
    items: list[DatePrice]
    empty_reason: EmptyReason | None


class SearchOptions(ResponseSchema):
    nights: list[int]
    airports: list[AirportSummary]


class AirportList(ResponseSchema):
    items: list[AirportSummary]


class SearchLevel(StrEnum):
    REGION = auto()
    COUNTRY = auto()
    LOCALITY = auto()
    RESORT = auto()


class DestinationSummary(ResponseSchema):
    destination_id: str | None
    """None for a region, which is searched by `region`."""
    region: Region
    level: SearchLevel
    name: str
    parent_name: str | None
    picture: Picture | None
    property_count: int


class DestinationList(ResponseSchema):
    items: list[DestinationSummary]


class CountrySummary(ResponseSchema):
    id: str
    code: str
    name: str


class DestinationPage(DestinationSummary):
    introduction: str
    latitude: float
    longitude: float
    countries: list[CountrySummary]
    children: list[DestinationSummary]
    """The countries or localities inside it that have properties."""
    areas: list[str]


class HomeSectionKind(StrEnum):
    DEALS = auto()
    LAST_MINUTE = auto()
    FESTIVE = auto()
    ALL_INCLUSIVE = auto()
    ITALIAN_RESORTS = auto()


class HomeSection(OfferList):
    kind: HomeSectionKind
    criteria: SearchCriteria
    """The query of GET /departures whose first results are `items`."""


class HomePage(ResponseSchema):
    today: datetime.date
    sections: list[HomeSection]
    """Only the sections that have offers."""
    regions: list[DestinationSummary]
