"""The airports and night counts that the search form offers."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import Airport, Departure
from salpa.catalogue.schemas import AirportSummary
from salpa.catalogue.serializers import build_airport_summary
from salpa.core.language import Language
from salpa.search.criteria import DestinationCriteria, SearchCriteria
from salpa.search.filters import StatementKey, create_search_filter
from salpa.search.price_calendar import filter_departures
from salpa.search.schemas import SearchOptions


async def load_origin_airports(session: AsyncSession, language: Language) -> list[AirportSummary]:
    airports = await session.scalars(select(Airport).where(Airport.is_origin))
    summaries = [build_airport_summary(airport, language) for airport in airports]
    return sorted(summaries, key=lambda airport: (airport.city, airport.name))


async def load_search_options(
    session: AsyncSession, destination: DestinationCriteria, today: date, language: Language
) -> SearchOptions:
    search_filter = create_search_filter(SearchCriteria(**destination.model_dump()), today)
    key = StatementKey(search_filter.key.parameter_names - {"seat_count", "traveller_count"})
    statement = filter_departures(select(Departure.nights, Departure.airport_iata).distinct(), key)
    rows = (await session.execute(statement, search_filter.parameters)).all()
    iata_codes = {row.airport_iata for row in rows}
    airports = await load_origin_airports(session, language)
    return SearchOptions(
        nights=sorted({row.nights for row in rows}),
        airports=[airport for airport in airports if airport.iata in iata_codes],
    )
