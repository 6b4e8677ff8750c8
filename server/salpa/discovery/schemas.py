"""Experiences and tours as travellers read them."""

import datetime

from salpa.catalogue.enums import Region
from salpa.catalogue.field_types import CountryCode
from salpa.catalogue.schemas import Picture
from salpa.core.schemas import MAX_PAGE_SIZE, PageOffset, PageSize, ResponseSchema, Schema


class ListingFilter(Schema):
    country_code: CountryCode | None = None
    region: Region | None = None
    """Keeps the countries that have a destination in this region."""
    limit: PageSize = MAX_PAGE_SIZE
    offset: PageOffset = 0


class ListingCountry(ResponseSchema):
    country_code: str
    name: str


class ListingPage(ResponseSchema):
    total_count: int
    countries: list[ListingCountry]
    """Every country that has an item, whatever the filter, for a country picker."""


class ListingSummary(ResponseSchema):
    id: str
    country_code: str
    country_name: str
    name: str
    description: str
    picture: Picture | None


class ExperienceSummary(ListingSummary):
    duration_minutes: int
    price_from_cents: int | None
    """The lowest adult price of the available dates in the next 12 months."""


class ExperienceDay(ResponseSchema):
    date: datetime.date
    adult_price_cents: int | None
    """None on a date when the experience does not run."""
    available: bool


class ExperienceDetail(ExperienceSummary):
    today: datetime.date
    dates: list[ExperienceDay]
    """Every date of the 12 months from today."""


class ExperiencePage(ListingPage):
    items: list[ExperienceSummary]


class TourSummary(ListingSummary):
    price_from_cents: int
    day_count: int


class TourDay(ResponseSchema):
    day_number: int
    title: str
    description: str


class TourDetail(TourSummary):
    itinerary: list[TourDay]
    inclusions: list[str]


class TourPage(ListingPage):
    items: list[TourSummary]
