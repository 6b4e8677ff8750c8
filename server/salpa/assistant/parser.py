"""Turns a holiday description into search criteria."""

from dataclasses import dataclass
from datetime import date

from salpa.assistant.extractors.budget import extract_budget, get_price_limits
from salpa.assistant.extractors.dates import extract_travel_dates
from salpa.assistant.extractors.filters import extract_filters
from salpa.assistant.extractors.party import extract_party
from salpa.assistant.extractors.places import extract_places
from salpa.assistant.gazetteer import Gazetteer
from salpa.assistant.normalization import normalize_description
from salpa.assistant.scanner import Scanner
from salpa.assistant.schemas import AssumedField
from salpa.core.errors import ApiError, ErrorCode
from salpa.pricing.party import create_party
from salpa.search.criteria import DEFAULT_ADULT_COUNT, OfferSort, SearchCriteria


@dataclass(frozen=True)
class ParsedDescription:
    criteria: SearchCriteria
    assumed_fields: list[AssumedField]


def parse_description(text: str, gazetteer: Gazetteer, today: date) -> ParsedDescription:
    """Return the criteria of `text`, or raise `text_not_understood` or `invalid_party`."""
    scanner = Scanner(normalize_description(text))
    # Each extractor consumes tokens that a later one would misread: "Mar Rosso" is not March,
    # "kids club" is not a child, and "bimbi di 3 e 9" is not a date.
    places = extract_places(scanner, gazetteer)
    filters = extract_filters(scanner)
    budget = extract_budget(scanner)
    travellers = extract_party(scanner)
    dates = extract_travel_dates(scanner, today)

    party = create_party(travellers.adult_count or DEFAULT_ADULT_COUNT, travellers.child_ages)
    min_price_cents, max_price_cents = get_price_limits(budget, party, travellers.is_stated)
    criteria = SearchCriteria(
        destination_id=places.destination.destination_id,
        region=places.destination.region,
        excluded_destination_ids=places.excluded_destination_ids,
        airports=places.airport_codes,
        date_from=dates.date_from,
        date_to=dates.date_to,
        nights=dates.nights,
        adult_count=party.adult_count,
        child_ages=list(party.child_ages),
        min_price_per_person_cents=min_price_cents,
        max_price_per_person_cents=max_price_cents,
        boards=filters.boards,
        amenities=filters.amenities,
        tags=filters.tags,
        min_rating=filters.min_rating.value,
        min_stars=filters.min_stars.value,
        is_seaside=filters.is_seaside.value,
        italian_resort=filters.italian_resort,
        sort=filters.sort or OfferSort.PRICE,
    )
    if criteria == SearchCriteria() and not (travellers.is_stated or filters.sort):
        raise ApiError(ErrorCode.TEXT_NOT_UNDERSTOOD, "text states no search criterion")

    is_assumed_by_field = {
        AssumedField.DESTINATION_ID: criteria.destination_id and places.has_alternatives,
        AssumedField.REGION: criteria.region and places.has_alternatives,
        AssumedField.NIGHTS: dates.has_default_nights,
        AssumedField.ADULT_COUNT: travellers.adult_count is None,
        AssumedField.CHILD_AGES: travellers.has_default_ages,
        AssumedField.MIN_PRICE: min_price_cents and budget.scope is None,
        AssumedField.MAX_PRICE: max_price_cents and budget.scope is None,
        AssumedField.MIN_RATING: filters.min_rating.is_assumed,
        AssumedField.MIN_STARS: filters.min_stars.is_assumed,
        AssumedField.IS_SEASIDE: filters.is_seaside.is_assumed,
    }
    return ParsedDescription(
        criteria, [field for field, is_assumed in is_assumed_by_field.items() if is_assumed]
    )
