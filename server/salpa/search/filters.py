"""Converts search criteria into a statement key and its bind parameters."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

from salpa.catalogue.enums import Board
from salpa.core.errors import FieldError, create_validation_error
from salpa.pricing.party import Party, create_party
from salpa.search.conditions import DEPARTURE_CONDITIONS, PROPERTY_CONDITIONS, StatementKey
from salpa.search.criteria import SearchCriteria

# A search with a destination, or with one of these filters, applies them all, which leaves far
# fewer statements to build and keep. Other searches do not: PostgreSQL would underestimate the
# matches of a Home section, and price every property instead of stopping at a full page.
NEUTRAL_PROPERTY_PARAMETERS: Mapping[str, object] = {
    "amenities": [],
    "min_rating": 0,
    "min_stars": 0,
}


@dataclass(frozen=True)
class SearchFilter:
    key: StatementKey
    parameters: Mapping[str, object]
    party: Party
    boards: list[Board]


def build_party_parameters(party: Party) -> dict[str, int]:
    rate_counts = party.rate_counts
    return {
        "adult_rate_count": rate_counts.adult,
        "child_rate_count": rate_counts.child,
        "infant_rate_count": rate_counts.infant,
        "seat_count": party.seat_count,
        "traveller_count": party.traveller_count,
    }


def build_price_parameters(criteria: SearchCriteria, seat_count: int) -> dict[str, int]:
    """Return the range of totals whose price per person, rounded up, is within the limits."""
    parameters = {}
    if criteria.min_price_per_person_cents is not None:
        parameters["min_total_cents"] = (criteria.min_price_per_person_cents - 1) * seat_count + 1
    if criteria.max_price_per_person_cents is not None:
        parameters["max_total_cents"] = criteria.max_price_per_person_cents * seat_count
    return parameters


def build_property_parameters(criteria: SearchCriteria) -> dict[str, object]:
    parameters = criteria.model_dump(include=set(PROPERTY_CONDITIONS), exclude_defaults=True)
    if parameters.keys() & {"destination_id", "region", *NEUTRAL_PROPERTY_PARAMETERS}:
        return {**NEUTRAL_PROPERTY_PARAMETERS, **parameters}
    return parameters


def build_board_parameters(boards: list[Board]) -> dict[str, int]:
    indexes = [index for index, board in enumerate(Board, start=1) if board in boards]
    return {f"board_index_{number}": index for number, index in enumerate(indexes)}


def validate_date_range(criteria: SearchCriteria) -> None:
    if criteria.date_from and criteria.date_to and criteria.date_to < criteria.date_from:
        message = f"{criteria.date_to} is before dateFrom {criteria.date_from}"
        raise create_validation_error([FieldError(field="dateTo", message=message)])


def create_search_filter(criteria: SearchCriteria, today: date) -> SearchFilter:
    """Return the filter for `criteria`, or raise `invalid_party` or `validation_failed`."""
    validate_date_range(criteria)
    party = create_party(criteria.adult_count, criteria.child_ages)
    board_parameters = build_board_parameters(criteria.boards)
    parameters = {
        **criteria.model_dump(include=set(DEPARTURE_CONDITIONS), exclude_defaults=True),
        **build_property_parameters(criteria),
        **build_party_parameters(party),
        **build_price_parameters(criteria, party.seat_count),
        **board_parameters,
        "today": today,
    }
    if criteria.nights:
        parameters["min_nights"] = min(criteria.nights)
    key = StatementKey(frozenset(parameters), len(board_parameters))
    return SearchFilter(key, parameters, party, criteria.boards)
