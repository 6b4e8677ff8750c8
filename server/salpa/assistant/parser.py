"""Turns a holiday description into search criteria."""

from dataclasses import dataclass
from datetime import date

from pydantic import ValidationError

from salpa.assistant.climate import list_cold_country_ids
from salpa.assistant.extractors.budget import Budget, extract_budget, get_price_limits
from salpa.assistant.extractors.dates import TravelDates, extract_travel_dates
from salpa.assistant.extractors.filters import OfferFilters, extract_filters
from salpa.assistant.extractors.party import ExtractedParty, extract_party
from salpa.assistant.extractors.places import ExtractedPlaces, extract_places
from salpa.assistant.gazetteer import Gazetteer
from salpa.assistant.normalization import normalize_description
from salpa.assistant.scanner import Scanner
from salpa.assistant.schemas import AssumedField
from salpa.assistant.spelling import correct_keywords
from salpa.core.errors import ApiError, ErrorCode
from salpa.pricing.party import create_party
from salpa.quotes.schemas import DEFAULT_ADULT_COUNT
from salpa.search.criteria import OfferSort, SearchCriteria


@dataclass(frozen=True)
class Extraction:
    places: ExtractedPlaces
    filters: OfferFilters
    budget: Budget
    party: ExtractedParty
    dates: TravelDates


@dataclass(frozen=True)
class ParsedDescription:
    criteria: SearchCriteria
    assumed_fields: list[AssumedField]
    unoffered_country_codes: list[str]


def run_extractors(text: str, gazetteer: Gazetteer, today: date) -> Extraction:
    scanner = Scanner(normalize_description(text))
    # Each extractor consumes tokens that a later one would misread: "Mar Rosso" is not March,
    # "kids club" is not a child, and "bimbi di 3 e 9" is not a date.
    places = extract_places(scanner, gazetteer)
    scanner.text = correct_keywords(scanner.text)
    return Extraction(
        places=places,
        filters=extract_filters(scanner),
        budget=extract_budget(scanner),
        party=extract_party(scanner),
        dates=extract_travel_dates(scanner, today),
    )


def list_implied_exclusions(extraction: Extraction, gazetteer: Gazetteer) -> list[str]:
    """Return the countries that "al caldo" rules out, besides those that the text excludes."""
    places, dates = extraction.places, extraction.dates
    if not (extraction.filters.requires_warm_weather and dates.date_from and dates.date_to):
        return []
    cold_ids = list_cold_country_ids(gazetteer, places.destination, dates.date_from, dates.date_to)
    return sorted(set(cold_ids) - set(places.excluded_destination_ids))


def build_criteria(extraction: Extraction, implied_exclusions: list[str]) -> SearchCriteria:
    places, filters, dates = extraction.places, extraction.filters, extraction.dates
    adult_count = extraction.party.adult_count or DEFAULT_ADULT_COUNT
    party = create_party(adult_count, extraction.party.child_ages)
    min_cents, max_cents = get_price_limits(
        extraction.budget, party, extraction.party.is_stated, dates.nights
    )
    return SearchCriteria(
        destination_id=places.destination.destination_id,
        region=places.destination.region,
        excluded_destination_ids=places.excluded_destination_ids + implied_exclusions,
        airports=places.airport_codes,
        date_from=dates.date_from,
        date_to=dates.date_to,
        nights=dates.nights,
        adult_count=party.adult_count,
        child_ages=list(party.child_ages),
        min_price_per_person_cents=min_cents,
        max_price_per_person_cents=max_cents,
        boards=filters.boards,
        amenities=filters.amenities,
        tags=filters.tags,
        min_rating=filters.min_rating.value,
        min_stars=filters.min_stars.value,
        is_seaside=filters.is_seaside.value,
        italian_resort=filters.italian_resort,
        sort=filters.sort or OfferSort.PRICE,
    )


def list_assumed_fields(
    extraction: Extraction, implied_exclusions: list[str]
) -> list[AssumedField]:
    places, filters, budget = extraction.places, extraction.filters, extraction.budget
    is_budget_assumed = budget.scope is None or (
        budget.is_per_night and not extraction.dates.nights
    )
    is_assumed_by_field = {
        AssumedField.DESTINATION_ID: places.destination.destination_id and places.has_alternatives,
        AssumedField.REGION: places.destination.region and places.has_alternatives,
        AssumedField.EXCLUDED_DESTINATION_IDS: implied_exclusions,
        AssumedField.NIGHTS: extraction.dates.has_default_nights,
        AssumedField.ADULT_COUNT: extraction.party.adult_count is None,
        AssumedField.CHILD_AGES: extraction.party.has_default_ages,
        AssumedField.MIN_PRICE: budget.min_euros and is_budget_assumed,
        AssumedField.MAX_PRICE: budget.max_euros and is_budget_assumed,
        AssumedField.MIN_RATING: filters.min_rating.is_assumed,
        AssumedField.MIN_STARS: filters.min_stars.is_assumed,
        AssumedField.IS_SEASIDE: filters.is_seaside.is_assumed,
    }
    return [field for field, is_assumed in is_assumed_by_field.items() if is_assumed]


def parse_description(text: str, gazetteer: Gazetteer, today: date) -> ParsedDescription:
    """Return the criteria of `text`.

    Raises `text_not_understood`, `invalid_party` or `invalid_date`.
    """
    extraction = run_extractors(text, gazetteer, today)
    implied_exclusions = list_implied_exclusions(extraction, gazetteer)
    try:
        criteria = build_criteria(extraction, implied_exclusions)
    except ValidationError as error:
        message = f"text exceeds the limit of the criterion {error.errors()[0]['loc'][0]}"
        raise ApiError(ErrorCode.TEXT_NOT_UNDERSTOOD, message) from error
    has_criterion = (
        criteria != SearchCriteria() or extraction.party.is_stated or extraction.filters.sort
    )
    unoffered_country_codes = extraction.places.unoffered_country_codes
    if not has_criterion and not unoffered_country_codes:
        raise ApiError(ErrorCode.TEXT_NOT_UNDERSTOOD, "text states no search criterion")
    assumed_fields = list_assumed_fields(extraction, implied_exclusions)
    return ParsedDescription(criteria, assumed_fields, unoffered_country_codes)
