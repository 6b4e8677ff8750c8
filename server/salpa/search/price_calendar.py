"""The lowest price of each departure date, and the cause of an empty result."""

from datetime import date
from functools import lru_cache

from sqlalchemy import Executable, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import Departure
from salpa.catalogue.sql import fetch_rows
from salpa.pricing.totals import compute_price_per_person_cents
from salpa.search.calendar_statements import build_calendar_statement
from salpa.search.conditions import (
    STATEMENT_CACHE_SIZE,
    StatementKey,
    list_search_conditions,
)
from salpa.search.criteria import SearchCriteria
from salpa.search.filters import create_search_filter
from salpa.search.schemas import DatePrice, EmptyReason, PriceCalendar

PARAMETER_NAMES_BY_REASON = {
    EmptyReason.NO_DEPARTURES: {"today", "destination_id", "region"},
    EmptyReason.PARTY: {"seat_count", "traveller_count"},
    EmptyReason.AIRPORTS: {"airports"},
    EmptyReason.NIGHTS: {"nights"},
}


def build_cumulative_keys(key: StatementKey) -> dict[EmptyReason, StatementKey]:
    """Return, for each reason, the part of `key` that has its criteria and all earlier ones."""
    keys = {}
    names: set[str] = set()
    for reason, added_names in PARAMETER_NAMES_BY_REASON.items():
        names |= added_names
        keys[reason] = StatementKey(key.parameter_names & names)
    return {**keys, EmptyReason.FILTERS: key.omit_parameters("date_from", "date_to")}


@lru_cache(STATEMENT_CACHE_SIZE)
def build_empty_reason_statement(key: StatementKey) -> Executable:
    branches = [
        (~select(Departure.id).where(*list_search_conditions(partial_key)).exists(), reason.value)
        for reason, partial_key in build_cumulative_keys(key).items()
    ]
    return select(case(*branches, else_=EmptyReason.DATES.value))


async def load_price_calendar(
    session: AsyncSession, criteria: SearchCriteria, today: date
) -> PriceCalendar:
    search_filter = create_search_filter(criteria, today)
    key, parameters = search_filter.key, search_filter.parameters
    seat_count = search_filter.party.seat_count
    rows = await fetch_rows(session, build_calendar_statement(key), parameters)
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
