"""Selects one page of properties, each with the id and the total of its cheapest departure.

Each statement has a shape that leaves PostgreSQL one sensible plan, because the plan is made
without the values of the parameters.
"""

from sqlalchemy import FromClause, Integer, func, literal_column, select, true

from salpa.catalogue.models import Departure, Property
from salpa.catalogue.sql import AnySelect
from salpa.core.schemas import MAX_CENTS
from salpa.search.conditions import (
    ONE,
    Condition,
    StatementKey,
    bind_integer,
    build_total,
    limit_total,
    list_departure_conditions,
    list_property_conditions,
    list_search_conditions,
)
from salpa.search.criteria import OfferSort

CUTOFF_SAMPLE_SIZE = literal_column("200", Integer)
TOTAL_COUNT = func.count().over().label("total_count")


def is_open_ended(key: StatementKey) -> bool:
    """Whether so many departures match that reading them by adult rate finds one at once."""
    names = key.parameter_names
    return names.isdisjoint({"date_to", "tags"}) and not names.issuperset({"nights", "airports"})


def select_departure_totals(key: StatementKey) -> AnySelect:
    return select(
        Departure.id.label("departure_id"),
        Departure.property_key,
        build_total(key).label("total_cents"),
    )


def select_cheapest_row(totals: AnySelect) -> FromClause:
    return totals.order_by("total_cents", Departure.date, Departure.id).limit(ONE).lateral()


def select_first_match(key: StatementKey, totals: AnySelect) -> FromClause:
    """Select the match with the lowest adult rate, for the shortest stay if any is requested."""
    if "nights" in key.parameter_names:
        # An ordered index scan cannot start from the values of IN, but it can from a minimum.
        totals = totals.where(Departure.nights >= bind_integer("min_nights"))
        totals = totals.order_by(Departure.nights)
    return totals.order_by(Departure.adult_cents).limit(ONE).lateral()


def select_cheapest_departure(key: StatementKey, *restrictions: Condition) -> FromClause:
    conditions = [*restrictions, *list_departure_conditions(key)]
    totals = select_departure_totals(key).where(*conditions).correlate_except(Departure)
    if not is_open_ended(key):
        return select_cheapest_row(totals)
    first_match = select_first_match(key, totals)
    cheapest = select_cheapest_row(totals.where(limit_total(key, first_match.c.total_cents)))
    return select(cheapest).join_from(first_match, cheapest, true()).lateral()


def sort_offers(statement: AnySelect, sort: OfferSort) -> AnySelect:
    """`statement` has `total_cents` and `property_key`; for a rating sort it joins properties."""
    if sort is OfferSort.RATING:
        statement = statement.order_by(Property.rating.desc())
    columns = statement.selected_columns
    return statement.order_by(columns.total_cents, columns.property_key)


def select_page(statement: AnySelect, sort: OfferSort) -> AnySelect:
    return sort_offers(statement, sort).limit(bind_integer("limit")).offset(bind_integer("offset"))


def rank_by_lookup(key: StatementKey, sort: OfferSort) -> AnySelect:
    """Rank with an index lookup for each property."""
    cheapest = select_cheapest_departure(key, Departure.property_key == Property.key)
    offers = select(cheapest).join_from(Property, cheapest, true())
    return select_page(offers.where(*list_property_conditions(key)), sort)


def select_lowest_totals(key: StatementKey) -> AnySelect:
    return (
        select(Departure.property_key, func.min(build_total(key)).label("total_cents"))
        .where(*list_search_conditions(key))
        .group_by(Departure.property_key)
    )


def rank_by_aggregate(key: StatementKey, sort: OfferSort, lowest_totals: AnySelect) -> AnySelect:
    """Rank `lowest_totals`, and look up the departures of that page only."""
    totals = lowest_totals.subquery()
    ranking = select(totals)
    if sort is OfferSort.RATING:
        ranking = ranking.join(Property, Property.key == totals.c.property_key)
    page = select_page(ranking, sort).subquery()
    cheapest = select_cheapest_departure(
        key,
        Departure.property_key == page.c.property_key,
        limit_total(key, page.c.total_cents),
    )
    return select(page, cheapest.c.departure_id).join_from(page, cheapest, true())


def build_price_cutoff(key: StatementKey) -> Condition:
    """Return a condition that excludes only departures too expensive for the first page.

    The departures with the lowest adult rates are a sample. If it fills a page, the real first
    page ends at the same total or a lower one.
    """
    sample = (
        select_departure_totals(key)
        .where(*list_search_conditions(key))
        .order_by(Departure.adult_cents)
        .limit(CUTOFF_SAMPLE_SIZE)
        .subquery()
    )
    lowest_total = func.min(sample.c.total_cents)
    totals = select(lowest_total).group_by(sample.c.property_key).order_by(lowest_total)
    last_total = totals.offset(bind_integer("limit") - 1).limit(ONE).scalar_subquery()
    return limit_total(key, func.coalesce(last_total, MAX_CENTS))


def select_counted_page(key: StatementKey, sort: OfferSort) -> AnySelect:
    """Select any page, with the `total_count` of all pages in each row."""
    if key.has_destination or is_open_ended(key):
        return rank_by_lookup(key, sort).add_columns(TOTAL_COUNT)
    return rank_by_aggregate(key, sort, select_lowest_totals(key).add_columns(TOTAL_COUNT))


def select_first_page(key: StatementKey, sort: OfferSort) -> AnySelect:
    """Select the first page. Without a count, most departures need not be priced."""
    if sort is OfferSort.RATING:
        # PostgreSQL reads the properties by rating, and stops when the page is full.
        return rank_by_lookup(key, sort)
    return rank_by_aggregate(key, sort, select_lowest_totals(key).where(build_price_cutoff(key)))
