"""Enumerates values of the departure indexes' leading columns.

One lookup for each value reads far fewer rows than a scan of the departures that share it.
"""

from sqlalchemy import Date, Integer, Subquery, bindparam, func, select, true

from salpa.catalogue.field_types import MAX_NIGHT_COUNT
from salpa.catalogue.models import Airport, Departure
from salpa.catalogue.sql import AnySelect
from salpa.search.conditions import Condition, StatementKey, select_conditions


def select_dates(key: StatementKey) -> AnySelect:
    """Select each requested date from tomorrow to the last departure."""
    today = bindparam("today", type_=Date)
    last_date = select(func.max(Departure.date)).where(Departure.is_bookable).scalar_subquery()
    day = today + func.generate_series(1, last_date - today, type_=Integer).column_valued()
    limits = {"date_from": day >= bindparam("date_from"), "date_to": day <= bindparam("date_to")}
    return select(day.label("date")).where(*select_conditions(limits, key))


def select_nights_and_airports(key: StatementKey) -> AnySelect:
    """Select each pair of a requested night count and a requested airport."""
    series = func.generate_series(1, MAX_NIGHT_COUNT).table_valued("nights").render_derived()
    requested = {
        "nights": series.c.nights.in_(bindparam("nights")),
        "airports": Airport.iata.in_(bindparam("airports")),
    }
    return (
        select(series.c.nights, Airport.iata.label("airport_iata"))
        .join_from(series, Airport, true())
        .where(*select_conditions(requested, key))
    )


def match_columns(values: Subquery) -> list[Condition]:
    """Compare each column of `values` with the departure column of the same name."""
    return [Departure.__table__.c[column.name] == column for column in values.c]
