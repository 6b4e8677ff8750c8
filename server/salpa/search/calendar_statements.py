"""The SQL statement that finds the lowest total of each date."""

from functools import lru_cache

from sqlalchemy import Executable, func, select, true

from salpa.catalogue.models import Departure, Property
from salpa.catalogue.sql import AnySelect
from salpa.search.conditions import (
    ONE,
    STATEMENT_CACHE_SIZE,
    StatementKey,
    build_total,
    limit_total,
    list_departure_conditions,
    list_property_conditions,
    list_search_conditions,
)
from salpa.search.index_keys import match_columns, select_dates, select_nights_and_airports


def select_date_totals(key: StatementKey) -> AnySelect:
    return select(Departure.date, build_total(key).label("total_cents"))


def select_by_adult_rate(key: StatementKey) -> AnySelect:
    """Select lowest totals through the indexes that are ordered by adult rate.

    In each group, only the departures that could be cheaper than its first match are priced.
    """
    groups = select_dates(key).subquery()
    group_key = key.omit_parameters("today", "date_from", "date_to")
    if "nights" in key.parameter_names:
        pairs = select_nights_and_airports(key).subquery()
        groups = select(groups.join(pairs, true())).subquery()
        group_key = group_key.omit_parameters("nights", "airports")
    conditions = [*match_columns(groups), *list_search_conditions(group_key)]
    first_match = (
        select_date_totals(key)
        .where(*conditions)
        .order_by(Departure.adult_cents)
        .limit(ONE)
        .lateral()
    )
    group_total = select(func.min(build_total(key))).where(
        *conditions, limit_total(key, first_match.c.total_cents)
    )
    return select(groups.c.date, group_total.label("total_cents")).join_from(
        groups, first_match, true()
    )


def select_by_property(key: StatementKey) -> AnySelect:
    """Select the total of every matching departure, with an index lookup for each property."""
    totals = (
        select_date_totals(key)
        .where(Departure.property_key == Property.key, *list_departure_conditions(key))
        # OFFSET stops PostgreSQL from rewriting the lookup as a join.
        .offset(0)
        .lateral()
    )
    return select(totals).join_from(Property, totals, true()).where(*list_property_conditions(key))


def select_candidate_totals(key: StatementKey) -> AnySelect:
    """Select pairs of `date` and `total_cents` that include the lowest total of every date."""
    if key.has_destination:
        return select_by_property(key)
    if "tags" in key.parameter_names:
        return select_date_totals(key).where(*list_search_conditions(key))
    return select_by_adult_rate(key)


@lru_cache(STATEMENT_CACHE_SIZE)
def build_calendar_statement(key: StatementKey) -> Executable:
    totals = select_candidate_totals(key).subquery()
    lowest_totals = select(totals.c.date, func.min(totals.c.total_cents))
    return lowest_totals.group_by(totals.c.date).order_by(totals.c.date)
