"""The lowest price of each departure date, and the cause of an empty result."""

from datetime import date
from functools import lru_cache

from sqlalchemy import Executable, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import Departure
from salpa.pricing.totals import compute_price_per_person_cents
from salpa.search.criteria import SearchCriteria
from salpa.search.filters import (
    StatementKey,
    build_total,
    create_search_filter,
    list_departure_conditions,
    list_property_conditions,
)
from salpa.search.offer_statements import STATEMENT_CACHE_SIZE, AnySelect
from salpa.search.schemas import DatePrice, EmptyReason, PriceCalendar

PARAMETER_NAMES_BY_REASON = {
    EmptyReason.NO_DEPARTURES: {"today", "destination_id", "region"},
    EmptyReason.PARTY: {"seat_count", "traveller_count"},
    EmptyReason.AIRPORTS: {"airports"},
    EmptyReason.NIGHTS: {"nights"},
}


def filter_departures(statement: AnySelect, key: StatementKey) -> AnySelect:
    if property_conditions := list_property_conditions(key):
        statement = statement.join(Departure.property).where(*property_conditions)
    return statement.where(*list_departure_conditions(key))


@lru_cache(STATEMENT_CACHE_SIZE)
def build_calendar_statement(key: StatementKey) -> Executable:
    lowest_totals = select(Departure.date, func.min(build_total(key)))
    return filter_departures(lowest_totals, key).group_by(Departure.date).order_by(Departure.date)


def build_cumulative_keys(key: StatementKey) -> dict[EmptyReason, StatementKey]:
    """Return, for each reason, the part of `key` that has its criteria and all earlier ones."""
    keys = {}
    names: set[str] = set()
    for reason, added_names in PARAMETER_NAMES_BY_REASON.items():
        names |= added_names
        keys[reason] = StatementKey(key.parameter_names & names)
    undated_names = key.parameter_names - {"date_from", "date_to"}
    return {**keys, EmptyReason.FILTERS: StatementKey(undated_names, key.boards)}


@lru_cache(STATEMENT_CACHE_SIZE)
def build_empty_reason_statement(key: StatementKey) -> Executable:
    branches = [
        (~filter_departures(select(Departure.id), partial_key).exists(), reason.value)
        for reason, partial_key in build_cumulative_keys(key).items()
    ]
    return select(case(*branches, else_=EmptyReason.DATES.value))


async def load_price_calendar(
    session: AsyncSession, criteria: SearchCriteria, today: date
) -> PriceCalendar:
    search_filter = create_search_filter(criteria, today)
    key, parameters = search_filter.key, search_filter.parameters
    seat_count = search_filter.party.seat_count
    rows = await session.execute(build_calendar_statement(key), parameters)
    items = [
        DatePrice(
            date=departure_date,
            price_per_person_cents=compute_price_per_person_cents(total_cents, seat_count),
        )
        for departure_date, total_cents in rows
    ]
    empty_reason = (
        None if items else await session.scalar(build_empty_reason_statement(key), parameters)
    )
    return PriceCalendar(today=today, items=items, empty_reason=empty_reason)
