"""Requests and responses of the assistant."""

from enum import StrEnum
from typing import Annotated

from pydantic import StringConstraints

from salpa.catalogue.schemas import AirportSummary
from salpa.core.schemas import ResponseSchema, Schema
from salpa.search.criteria import SearchCriteria
from salpa.search.schemas import DestinationSummary

MAX_TEXT_LENGTH = 1_000


class AssumedField(StrEnum):
    """A criterion whose value the text does not determine."""

    DESTINATION_ID = "destinationId"
    REGION = "region"
    EXCLUDED_DESTINATION_IDS = "excludedDestinationIds"
    NIGHTS = "nights"
    ADULT_COUNT = "adultCount"
    CHILD_AGES = "childAges"
    MIN_PRICE = "minPricePerPersonCents"
    MAX_PRICE = "maxPricePerPersonCents"
    MIN_RATING = "minRating"
    MIN_STARS = "minStars"
    IS_SEASIDE = "isSeaside"


class ChangedField(StrEnum):
    """A criterion that a suggestion can change. `dates` and `destination` span two fields each."""

    DATES = "dates"
    DESTINATION = "destination"
    EXCLUDED_DESTINATION_IDS = "excludedDestinationIds"
    AREA = "area"
    AIRPORTS = "airports"
    NIGHTS = "nights"
    MIN_PRICE = "minPricePerPersonCents"
    MAX_PRICE = "maxPricePerPersonCents"
    BOARDS = "boards"
    AMENITIES = "amenities"
    MIN_RATING = "minRating"
    MIN_STARS = "minStars"
    ITALIAN_RESORT = "italianResort"
    IS_SEASIDE = "isSeaside"
    TAGS = "tags"


class HolidayDescription(Schema):
    text: Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH)]


class LabelledCriteria(ResponseSchema):
    """Criteria with the display names of the places that they refer to."""

    criteria: SearchCriteria
    destination: DestinationSummary | None
    """The place of `destinationId` or `region`."""
    excluded_destinations: list[DestinationSummary]
    airports: list[AirportSummary]


class Interpretation(LabelledCriteria):
    assumed_fields: list[AssumedField]
    unoffered_countries: list[str]
    """The names of the requested countries that the catalogue lacks. `criteria` omits them."""


class CriteriaSuggestion(LabelledCriteria):
    changed_fields: list[ChangedField]
    """Has several items only when no single change gives a match."""
    match_count: int


class SuggestionResponse(ResponseSchema):
    suggestion: CriteriaSuggestion | None
    """None when the criteria already have a match, or no departure fits the party."""
