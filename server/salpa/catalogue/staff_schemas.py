"""What staff publish."""

from typing import Annotated, Literal

from pydantic import Field

from salpa.catalogue.enums import Amenity, Board, DestinationLevel, FlightDirection, Region, Tag
from salpa.catalogue.field_types import (
    AdultRateCents,
    Allotment,
    BatchItems,
    CountryCode,
    IataCode,
    Latitude,
    LocalDateTime,
    LocalizedName,
    LocalizedText,
    Longitude,
    NightCount,
    PictureId,
    RequiredShortList,
    ReviewCount,
    RoomCode,
    Score,
    ShortList,
    StaffInput,
    TimeZoneName,
    UnitCents,
)
from salpa.catalogue.schemas import Picture
from salpa.core.schemas import BoundedDate, ResponseSchema, ShortText, Slug
from salpa.pricing.party import MAX_PARTY_SIZE
from salpa.pricing.totals import ExtraUnit


class DestinationInput(StaffInput):
    id: Slug
    level: Literal[DestinationLevel.COUNTRY, DestinationLevel.LOCALITY]
    parent_id: Slug | None = None
    """The country of a locality."""
    region: Region
    country_code: CountryCode
    name: LocalizedName
    aliases: ShortList[ShortText] = Field(default_factory=list)
    introduction: LocalizedText
    entry_requirements: LocalizedText | None = None
    """Required for a country."""
    picture_id: PictureId | None = None
    latitude: Latitude
    longitude: Longitude


class AirportInput(StaffInput):
    iata: IataCode
    name: LocalizedName
    short_name: LocalizedName
    city: LocalizedName
    aliases: ShortList[ShortText] = Field(default_factory=list)
    time_zone: TimeZoneName
    is_origin: bool
    """Whether trips start here, so that the search form lists it."""


class RoomTypeInput(StaffInput):
    code: RoomCode
    name: LocalizedName
    description: LocalizedText | None = None
    max_occupancy: Annotated[int, Field(ge=1, le=MAX_PARTY_SIZE)]


class PropertyInput(StaffInput):
    id: Slug
    locality_id: Slug
    name: ShortText
    stars: Annotated[int, Field(ge=1, le=5)]
    rating: Score
    review_count: ReviewCount
    area: ShortText
    address: ShortText
    latitude: Latitude
    longitude: Longitude
    description: LocalizedText
    beach: LocalizedText | None = None
    pools: LocalizedText | None = None
    restaurants: LocalizedText | None = None
    included_services: ShortList[LocalizedName] = Field(default_factory=list)
    amenities: ShortList[Amenity] = Field(default_factory=list)
    italian_resort: bool = False
    is_seaside: bool
    room_types: RequiredShortList[RoomTypeInput]
    photo_ids: ShortList[PictureId] | None = None
    """The gallery in order, cover first. When omitted, the current photos stay."""


class ReviewInput(StaffInput):
    id: Slug
    property_id: Slug
    author_name: ShortText
    score: Score
    text: LocalizedText
    date: BoundedDate


class ExtraInput(StaffInput):
    id: Slug
    property_id: Slug | None = None
    """When omitted, every property offers the extra."""
    name: LocalizedName
    description: LocalizedText
    price_cents: UnitCents
    per: ExtraUnit
    is_active: bool = True


class TermsInput(StaffInput):
    payment_conditions: LocalizedText
    cancellation_fees: LocalizedText
    package_travel_rights: LocalizedText
    organiser_contacts: LocalizedText


class FlightInput(StaffInput):
    direction: FlightDirection
    depart: LocalDateTime
    """Local time at the airport, without an offset."""
    arrive: LocalDateTime
    """Local time at the airport, without an offset."""
    stops: Annotated[int, Field(ge=0, le=3)] = 0
    carrier: ShortText


class BoardInput(StaffInput):
    board: Board
    supplement_cents: UnitCents
    """Per traveller aged 2 or more; 0 for the base board."""


class RoomInput(StaffInput):
    code: RoomCode
    supplement_cents: UnitCents
    """Per booking."""
    allotment: Allotment
    """The total number of rooms, including those already sold."""


class DepartureInput(StaffInput):
    """A departure. Its propertyId, airportIata, date and nights identify it."""

    property_id: Slug
    airport_iata: IataCode
    arrival_airport_iata: IataCode
    date: BoundedDate
    nights: NightCount
    adult_cents: AdultRateCents
    child_cents: UnitCents
    infant_cents: UnitCents
    seat_allotment: Allotment
    """The total number of seats, including those already sold."""
    boards: RequiredShortList[BoardInput]
    rooms: RequiredShortList[RoomInput]
    flights: Annotated[list[FlightInput], Field(min_length=2, max_length=2)]
    """The `out` flight, then the `back` flight."""
    tags: ShortList[Tag] = Field(default_factory=list)


class WithdrawalInput(StaffInput):
    reason: ShortText
    """For staff. Travellers see only that the departure is withdrawn."""


class DestinationBatch(StaffInput):
    items: BatchItems[DestinationInput]


class AirportBatch(StaffInput):
    items: BatchItems[AirportInput]


class PropertyBatch(StaffInput):
    items: BatchItems[PropertyInput]


class ReviewBatch(StaffInput):
    items: BatchItems[ReviewInput]


class ExtraBatch(StaffInput):
    items: BatchItems[ExtraInput]


class DepartureBatch(StaffInput):
    items: BatchItems[DepartureInput]


class PublicationResult(ResponseSchema):
    published_count: int


class DeparturePublication(ResponseSchema):
    departure_ids: list[int]
    """In the order of the batch's items."""
    created_count: int
    updated_count: int
    flight_changed_departure_ids: list[int]


class TermsPublication(ResponseSchema):
    version: int


class GalleryInput(StaffInput):
    photo_ids: ShortList[PictureId]
    """The gallery in order, cover first."""


class UploadedPicture(Picture):
    id: str


class Gallery(ResponseSchema):
    photo_ids: list[str]
