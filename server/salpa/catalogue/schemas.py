"""What travellers read from the catalogue, in one language."""

import datetime

from pydantic import NaiveDatetime

from salpa.catalogue.enums import Amenity, FlightDirection, Region
from salpa.core.schemas import ResponseSchema


class Picture(ResponseSchema):
    card_path: str
    gallery_path: str


class PropertySummary(ResponseSchema):
    id: str
    name: str
    stars: int
    rating: float
    review_count: int
    area: str
    address: str
    latitude: float
    longitude: float
    italian_resort: bool
    locality_id: str
    locality_name: str
    country_id: str
    country_name: str
    country_code: str
    region: Region
    picture: Picture | None


class RoomTypeDetail(ResponseSchema):
    code: str
    name: str
    description: str | None
    max_occupancy: int


class PropertyReview(ResponseSchema):
    id: str
    author_name: str
    score: float
    text: str
    date: datetime.date


class ReviewPage(ResponseSchema):
    total_count: int
    """The number of written reviews. A property's `reviewCount` also counts bare ratings."""
    items: list[PropertyReview]


class PropertyDetail(PropertySummary):
    description: str
    beach: str | None
    pools: str | None
    restaurants: str | None
    included_services: list[str]
    amenities: list[Amenity]
    is_seaside: bool
    photos: list[Picture]
    room_types: list[RoomTypeDetail]
    reviews: ReviewPage
    """The newest reviews."""


class AirportSummary(ResponseSchema):
    iata: str
    name: str
    short_name: str
    city: str


class FlightLeg(ResponseSchema):
    direction: FlightDirection
    from_airport: AirportSummary
    to_airport: AirportSummary
    depart: NaiveDatetime
    """Local time at `fromAirport`, without an offset."""
    arrive: NaiveDatetime
    """Local time at `toAirport`, without an offset."""
    arrival_day_offset: int
    """1 for a next-day arrival."""
    duration_minutes: int
    stops: int
    carrier: str


class TermsDetail(ResponseSchema):
    version: int
    published_at: datetime.datetime
    payment_conditions: str
    cancellation_fees: str
    package_travel_rights: str
    organiser_contacts: str
    entry_requirements: str | None
    """The current requirements of the requested country."""
