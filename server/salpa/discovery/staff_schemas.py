"""The experiences and tours that staff publish."""

from typing import Annotated

from pydantic import Field

from salpa.catalogue.field_types import (
    BatchItems,
    CountryCode,
    LocalizedName,
    LocalizedText,
    PictureId,
    RequiredShortList,
    ShortList,
    StaffInput,
    UnitCents,
)
from salpa.core.schemas import BoundedDate, Slug

MAX_DATE_COUNT = 800
MAX_DURATION_MINUTES = 7 * 24 * 60


class ListingInput(StaffInput):
    id: Slug
    country_code: CountryCode
    name: LocalizedName
    description: LocalizedText
    picture_id: PictureId | None = None


class ExperienceDateInput(StaffInput):
    date: BoundedDate
    adult_price_cents: UnitCents
    available: bool = True


class ExperienceInput(ListingInput):
    duration_minutes: Annotated[int, Field(ge=1, le=MAX_DURATION_MINUTES)]
    dates: Annotated[list[ExperienceDateInput], Field(max_length=MAX_DATE_COUNT)]
    """The whole calendar. A date that is not listed is unavailable."""


class TourDayInput(StaffInput):
    title: LocalizedName
    description: LocalizedText


class TourInput(ListingInput):
    price_from_cents: UnitCents
    itinerary: RequiredShortList[TourDayInput]
    """One entry for each day, in order."""
    inclusions: ShortList[LocalizedName] = Field(default_factory=list)


class ExperienceBatch(StaffInput):
    items: BatchItems[ExperienceInput]


class TourBatch(StaffInput):
    items: BatchItems[TourInput]
