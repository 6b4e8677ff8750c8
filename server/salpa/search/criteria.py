"""What a traveller searches for."""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from salpa.catalogue.enums import Amenity, Board, Region, Tag
from salpa.catalogue.field_types import (
    IataCode,
    NightCount,
    Score,
    ShortList,
)
from salpa.core.schemas import BoundedDate, Cents, PageOffset, PageSize, Schema, ShortText, Slug
from salpa.quotes.schemas import PartyCriteria

DEFAULT_PAGE_SIZE = 20


class OfferSort(StrEnum):
    PRICE = auto()
    RATING = auto()


class DestinationCriteria(Schema):
    destination_id: Slug | None = None
    """A country, a locality or a resort."""
    region: Region | None = None


class SearchCriteria(PartyCriteria, DestinationCriteria):
    """A list matches any of its values, except `amenities`, which requires all of them."""

    excluded_destination_ids: ShortList[Slug] = Field(default_factory=list)
    area: ShortList[ShortText] = Field(default_factory=list)
    airports: ShortList[IataCode] = Field(default_factory=list)
    date_from: BoundedDate | None = None
    date_to: BoundedDate | None = None
    """The last departure date, inclusive."""
    nights: ShortList[NightCount] = Field(default_factory=list)
    min_price_per_person_cents: Cents | None = None
    max_price_per_person_cents: Cents | None = None
    boards: ShortList[Board] = Field(default_factory=list)
    amenities: ShortList[Amenity] = Field(default_factory=list)
    min_rating: Score | None = None
    min_stars: Annotated[int, Field(ge=1, le=5)] | None = None
    italian_resort: bool | None = None
    is_seaside: bool | None = None
    tags: ShortList[Tag] = Field(default_factory=list)
    sort: OfferSort = OfferSort.PRICE


class OfferPageQuery(SearchCriteria):
    limit: PageSize = DEFAULT_PAGE_SIZE
    offset: PageOffset = 0


class PropertyDeparturesQuery(PartyCriteria):
    date: BoundedDate
    boards: ShortList[Board] = Field(default_factory=list)
