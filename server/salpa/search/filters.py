"""Converts search criteria into bind parameters, and parameter names into SQL conditions.

A statement depends only on the `StatementKey`, so it is built once for each combination of
filters and reused with other values.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Integer,
    SmallInteger,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    func,
    literal_column,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from salpa.catalogue.enums import Board
from salpa.catalogue.models import Departure, Destination, Property
from salpa.core.errors import FieldError, create_validation_error
from salpa.pricing.party import Party, create_party
from salpa.pricing.totals import RateCounts, UnitPrices, compute_total_cents
from salpa.search.criteria import SearchCriteria

Condition = SQLColumnExpression[bool]


def bind_integer(name: str) -> BindParameter[int]:
    return bindparam(name, type_=Integer)


def bind_text_array(name: str) -> BindParameter[Sequence[str]]:
    return bindparam(name, type_=ARRAY(Text))


def match_localities(*alternatives: Condition) -> ColumnElement[bool]:
    # An array is evaluated once, and lets PostgreSQL use the index on locality_id.
    locality_ids = select(Destination.id).where(or_(*alternatives)).correlate(None)
    return Property.locality_id == any_(func.array(locality_ids.scalar_subquery()))


def match_destination(destination_id: SQLColumnExpression[object]) -> ColumnElement[bool]:
    return or_(
        Property.id == destination_id,
        match_localities(Destination.id == destination_id, Destination.parent_id == destination_id),
    )


ROOM_SUPPLEMENT = Departure.room_supplement_cents_by_party_size[bind_integer("traveller_count")]

# Each condition applies when the bind parameter that is its key has a value.
PROPERTY_CONDITIONS: Mapping[str, Condition] = {
    "destination_id": match_destination(bindparam("destination_id")),
    "excluded_destination_ids": ~match_destination(
        any_(bind_text_array("excluded_destination_ids"))
    ),
    "region": match_localities(Destination.region == bindparam("region")),
    "area": Property.area == any_(bind_text_array("area")),
    "amenities": Property.amenities.contains(bind_text_array("amenities")),
    "min_rating": Property.rating >= bindparam("min_rating"),
    "min_stars": Property.stars >= bindparam("min_stars"),
    "italian_resort": Property.italian_resort == bindparam("italian_resort"),
    "is_seaside": Property.is_seaside == bindparam("is_seaside"),
}
DEPARTURE_CONDITIONS: Mapping[str, Condition] = {
    "today": Departure.date > bindparam("today"),
    "date_from": Departure.date >= bindparam("date_from"),
    "date_to": Departure.date <= bindparam("date_to"),
    "nights": Departure.nights == any_(bindparam("nights", type_=ARRAY(SmallInteger))),
    "airports": Departure.airport_iata == any_(bind_text_array("airports")),
    "tags": Departure.tags.overlap(bind_text_array("tags")),
    "seat_count": Departure.available_seat_count >= bindparam("seat_count"),
    "traveller_count": ROOM_SUPPLEMENT.is_not(None),
}


@dataclass(frozen=True)
class StatementKey:
    """Everything that determines the text of a search statement."""

    parameter_names: frozenset[str]
    boards: frozenset[Board] = frozenset()


@dataclass(frozen=True)
class SearchFilter:
    key: StatementKey
    parameters: Mapping[str, object]
    party: Party


def build_board_supplement(key: StatementKey) -> ColumnElement[int]:
    """Return the lowest supplement among the requested boards, or NULL if none is offered."""
    if not key.boards:
        # Every departure has a base board.
        return literal_column("0", Integer)
    supplements = [
        Departure.supplement_cents_by_board[index]
        for index, board in enumerate(Board, start=1)
        if board in key.boards
    ]
    return func.least(*supplements, type_=Integer)


def build_total(key: StatementKey) -> SQLColumnExpression[int]:
    counts = RateCounts[SQLColumnExpression[int]](
        adult=bind_integer("adult_rate_count"),
        child=bind_integer("child_rate_count"),
        infant=bind_integer("infant_rate_count"),
    )
    prices = UnitPrices[SQLColumnExpression[int]](
        adult_cents=Departure.adult_cents,
        child_cents=Departure.child_cents,
        infant_cents=Departure.infant_cents,
        board_supplement_cents=build_board_supplement(key),
        room_supplement_cents=ROOM_SUPPLEMENT,
    )
    return compute_total_cents(counts, prices)


def select_conditions(conditions: Mapping[str, Condition], key: StatementKey) -> list[Condition]:
    return [condition for name, condition in conditions.items() if name in key.parameter_names]


def list_property_conditions(key: StatementKey) -> list[Condition]:
    return select_conditions(PROPERTY_CONDITIONS, key)


def list_departure_conditions(key: StatementKey) -> list[Condition]:
    total = build_total(key)
    price_conditions = {
        "min_total_cents": total >= bind_integer("min_total_cents"),
        "max_total_cents": total <= bind_integer("max_total_cents"),
    }
    conditions = select_conditions({**DEPARTURE_CONDITIONS, **price_conditions}, key)
    if key.boards:
        conditions.append(build_board_supplement(key).is_not(None))
    return [Departure.is_bookable, *conditions]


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


def validate_date_range(criteria: SearchCriteria) -> None:
    if criteria.date_from and criteria.date_to and criteria.date_to < criteria.date_from:
        message = f"{criteria.date_to} is before dateFrom {criteria.date_from}"
        raise create_validation_error([FieldError(field="dateTo", message=message)])


def create_search_filter(criteria: SearchCriteria, today: date) -> SearchFilter:
    """Return the filter for `criteria`, or raise `invalid_party` or `validation_failed`."""
    validate_date_range(criteria)
    party = create_party(criteria.adult_count, criteria.child_ages)
    parameters = {
        **criteria.model_dump(
            include={*PROPERTY_CONDITIONS, *DEPARTURE_CONDITIONS}, exclude_defaults=True
        ),
        **build_party_parameters(party),
        **build_price_parameters(criteria, party.seat_count),
        "today": today,
    }
    key = StatementKey(frozenset(parameters), frozenset(criteria.boards))
    return SearchFilter(key, parameters, party)
