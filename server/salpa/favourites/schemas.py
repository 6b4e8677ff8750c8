"""Requests and responses of the favourites domain."""

import datetime
from typing import Annotated, Self, TypeVar

from pydantic import AwareDatetime, Field, model_validator

from salpa.catalogue.enums import Amenity, Board, UnbookableReason
from salpa.catalogue.field_types import AdultCount, ChildAges, RoomCode
from salpa.catalogue.schemas import FlightLeg
from salpa.core.schemas import Cents, IntegerId, ResponseSchema, Schema
from salpa.pricing.party import Party, find_party_violation
from salpa.search.schemas import OfferBase

MAX_FAVOURITE_COUNT = 200
MAX_MERGED_FAVOURITE_COUNT = 1_000

Item = TypeVar("Item")

FavouriteItems = Annotated[list[Item], Field(max_length=MAX_MERGED_FAVOURITE_COUNT)]
DeviceTime = Annotated[
    AwareDatetime,
    Field(
        ge=datetime.datetime(1970, 1, 1, tzinfo=datetime.UTC),
        le=datetime.datetime(2200, 1, 1, tzinfo=datetime.UTC),
    ),
]


class FavouriteSelection(Schema):
    departure_id: IntegerId
    adult_count: AdultCount
    child_ages: ChildAges
    room_code: RoomCode
    board: Board

    @property
    def party(self) -> Party:
        return Party(self.adult_count, tuple(self.child_ages))

    @model_validator(mode="after")
    def validate_party(self) -> Self:
        if violation := find_party_violation(self.party):
            raise ValueError(violation)
        return self


class FavouritePricesRequest(Schema):
    items: FavouriteItems[FavouriteSelection]


class PricedFavourite(OfferBase):
    """The prices and `roomName` are null when the room or the board is no longer offered."""

    room_name: str | None
    price_per_person_cents: int | None
    total_cents: int | None
    deposit_cents: int | None
    """Null when the deposit plan is not offered."""
    unbookable_reason: UnbookableReason | None
    return_date: datetime.date
    flights: list[FlightLeg]
    beach: str | None
    amenities: list[Amenity]


class FavouritePrices(ResponseSchema):
    checked_at: datetime.datetime
    items: list[PricedFavourite]
    unknown_departure_ids: list[int]


class FavouriteChange(Schema):
    departure_id: IntegerId
    changed_at: DeviceTime
    """When the traveller made the change. The latest change to a departure wins."""


class Favourite(FavouriteSelection, FavouriteChange):
    saved_total_cents: Cents
    saved_at: DeviceTime


class FavouriteAddition(Favourite):
    is_guest_merge: bool = False
    """Saved before sign-in: it may exceed the limit, and never replaces the account's copy."""


class FavouriteSyncRequest(Schema):
    additions: FavouriteItems[FavouriteAddition] = Field(default_factory=list)
    removals: FavouriteItems[FavouriteChange] = Field(default_factory=list)


class FavouriteList(ResponseSchema):
    items: list[Favourite]
    """The account's favourites, most recently saved first."""


class FavouriteSyncResult(FavouriteList):
    refused_departure_ids: list[int]
    """The additions that would have exceeded the limit. Every other change was applied."""
