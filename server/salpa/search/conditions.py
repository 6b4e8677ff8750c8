"""The SQL conditions of a search, with a bind parameter for every value.

A statement depends only on the `StatementKey`, so it is built once for each combination of
filters and reused with other values.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Integer,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    func,
    literal_column,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from salpa.catalogue.models import IS_TAGGED, Departure, Destination, Property
from salpa.catalogue.sql import AnySelect
from salpa.pricing.totals import RateCounts, UnitPrices, compute_total_cents

# A page statement and its compiled form take about 200 kB.
STATEMENT_CACHE_SIZE = 128

# A generic plan cannot read a bind parameter, so it would not favour an early exit.
ONE = literal_column("1", Integer)

Condition = SQLColumnExpression[bool]


def bind_integer(name: str) -> BindParameter[int]:
    return bindparam(name, type_=Integer)


def bind_text_array(name: str) -> BindParameter[Sequence[str]]:
    return bindparam(name, type_=ARRAY(Text))


def match_precomputed(column: SQLColumnExpression[Any], values: AnySelect) -> ColumnElement[bool]:
    """Return `column IN (values)`, in the form that makes PostgreSQL use the index on `column`."""
    return column == any_(func.array(values.correlate(None).scalar_subquery()))


def match_localities(*alternatives: Condition) -> ColumnElement[bool]:
    return match_precomputed(Property.locality_id, select(Destination.id).where(or_(*alternatives)))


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
    "boards": Property.boards.overlap(bind_text_array("boards")),
    # IS TRUE keeps it a filter. As an index condition it would read nearly every property.
    "min_rating": (Property.rating >= bindparam("min_rating")).is_(True),
    "min_stars": Property.stars >= bindparam("min_stars"),
    "italian_resort": Property.italian_resort == bindparam("italian_resort"),
    "is_seaside": Property.is_seaside == bindparam("is_seaside"),
}
DEPARTURE_CONDITIONS: Mapping[str, Condition] = {
    "today": Departure.date > bindparam("today"),
    "date_from": Departure.date >= bindparam("date_from"),
    "date_to": Departure.date <= bindparam("date_to"),
    # Unlike an array, IN tells the planner how few values there are to look up in an index.
    "nights": Departure.nights.in_(bindparam("nights")),
    "airports": Departure.airport_iata.in_(bindparam("airports")),
    "tags": and_(IS_TAGGED, Departure.tags.overlap(bind_text_array("tags"))),
    "seat_count": Departure.available_seat_count >= bindparam("seat_count"),
    "traveller_count": ROOM_SUPPLEMENT.is_not(None),
}


@dataclass(frozen=True)
class StatementKey:
    """Everything that determines the text of a search statement."""

    parameter_names: frozenset[str]
    board_count: int = 0

    @property
    def has_destination(self) -> bool:
        return not self.parameter_names.isdisjoint({"destination_id", "region"})

    def omit_parameters(self, *names: str) -> "StatementKey":
        return StatementKey(self.parameter_names.difference(names), self.board_count)


def build_board_supplement(key: StatementKey) -> ColumnElement[int]:
    """Return the lowest supplement among the requested boards, or NULL if none is offered."""
    if not key.board_count:
        # Every departure has a base board.
        return literal_column("0", Integer)
    supplements = [
        Departure.supplement_cents_by_board[bind_integer(f"board_index_{number}")]
        for number in range(key.board_count)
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


def limit_total(key: StatementKey, max_total_cents: SQLColumnExpression[int]) -> Condition:
    """Return `total <= max_total_cents`, with a limit on the adult rate that an index can apply.

    No charge is negative, so the adults' charge alone cannot exceed the total.
    """
    return and_(
        Departure.adult_cents <= max_total_cents // bind_integer("adult_rate_count"),
        build_total(key) <= max_total_cents,
    )


def select_conditions(conditions: Mapping[str, Condition], key: StatementKey) -> list[Condition]:
    return [condition for name, condition in conditions.items() if name in key.parameter_names]


def list_property_conditions(key: StatementKey) -> list[Condition]:
    return select_conditions(PROPERTY_CONDITIONS, key)


def list_departure_conditions(key: StatementKey) -> list[Condition]:
    price_conditions = {
        "min_total_cents": build_total(key) >= bind_integer("min_total_cents"),
        "max_total_cents": limit_total(key, bind_integer("max_total_cents")),
    }
    conditions = select_conditions({**DEPARTURE_CONDITIONS, **price_conditions}, key)
    if key.board_count:
        conditions.append(build_board_supplement(key).is_not(None))
    return [Departure.is_bookable, *conditions]


def list_search_conditions(key: StatementKey) -> list[Condition]:
    """Return every condition of `key`, for a statement that reads only departures."""
    conditions = list_departure_conditions(key)
    if property_conditions := list_property_conditions(key):
        property_keys = select(Property.key).where(*property_conditions).correlate(None)
        if key.has_destination:
            conditions.append(match_precomputed(Departure.property_key, property_keys))
        else:
            # IS TRUE keeps it a hashed filter. As a join it could look up every property in turn.
            conditions.append(Departure.property_key.in_(property_keys).is_(True))
    return conditions
