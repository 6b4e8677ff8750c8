"""The airports and night counts that the search form offers."""

from datetime import date
from functools import cache

from sqlalchemy import Executable, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import Airport, Departure
from salpa.catalogue.schemas import AirportSummary
from salpa.catalogue.serializers import build_airport_summary
from salpa.core.language import Language
from salpa.search.conditions import ONE, StatementKey, list_search_conditions
from salpa.search.criteria import DestinationCriteria, SearchCriteria
from salpa.search.filters import create_search_filter
from salpa.search.index_keys import match_columns, select_nights_and_airports
from salpa.search.schemas import SearchOptions


async def load_origin_airports(session: AsyncSession, language: Language) -> list[AirportSummary]:
    airports = await session.scalars(select(Airport).where(Airport.is_origin))
    summaries = [build_airport_summary(airport, language) for airport in airports]
    return sorted(summaries, key=lambda airport: (airport.city, airport.name))


@cache
def build_options_statement(key: StatementKey) -> Executable:
    """Return the statement that probes an index for each pair of night count and airport."""
    statement = select_nights_and_airports(key).where(Airport.is_origin)
    # The first probe discards the pairs that no destination has, at one index lookup each.
    for probe_key in dict.fromkeys([key.omit_parameters("destination_id", "region"), key]):
        pairs = statement.subquery()
        conditions = [*match_columns(pairs), *list_search_conditions(probe_key)]
        probe = (
            select(Departure.nights, Departure.airport_iata).where(*conditions).limit(ONE).lateral()
        )
        statement = select(probe).join_from(pairs, probe, true())
    return statement


async def load_search_options(
    session: AsyncSession, destination: DestinationCriteria, today: date, language: Language
) -> SearchOptions:
    search_filter = create_search_filter(SearchCriteria(**destination.model_dump()), today)
    statement = build_options_statement(
        search_filter.key.omit_parameters("seat_count", "traveller_count")
    )
    rows = (await session.execute(statement, search_filter.parameters)).all()
    iata_codes = {row.airport_iata for row in rows}
    airports = await load_origin_airports(session, language)
    return SearchOptions(
        nights=sorted({row.nights for row in rows}),
        airports=[airport for airport in airports if airport.iata in iata_codes],
    )
