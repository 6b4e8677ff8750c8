"""Builds the gazetteer from the catalogue's names, and keeps it until one of them changes."""

from functools import lru_cache

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.assistant.gazetteer import Gazetteer, Place
from salpa.assistant.place_catalogue import PlaceCatalogue, create_place
from salpa.catalogue.models import Airport, Destination
from salpa.search.directory import parse_resort_listing

SELECT_COUNTRY_LATITUDES = (
    select(Destination.id, Destination.latitude)
    .where(Destination.parent_id.is_(None))
    .order_by(Destination.id)
)

Names = tuple[str, ...]
CountryLatitudes = tuple[tuple[str, float], ...]


async def load_country_latitudes(session: AsyncSession) -> CountryLatitudes:
    return tuple((row.id, row.latitude) for row in await session.execute(SELECT_COUNTRY_LATITUDES))


def list_airport_names(airport: Airport) -> Names:
    translations = (airport.name, airport.short_name, airport.city)
    return (*(name for names in translations for name in names.values()), *airport.aliases)


# The names themselves are the cache key, so the index is rebuilt exactly when one changes.
@lru_cache(maxsize=1)
def build_gazetteer(
    destinations: tuple[tuple[Place, Names], ...],
    airports: tuple[tuple[str, Names], ...],
    resort_listing: str,
    country_latitudes: CountryLatitudes,
    country_codes: frozenset[str],
) -> Gazetteer:
    gazetteer = Gazetteer(dict(country_latitudes))
    for place, names in destinations:
        gazetteer.add_destination(place, names)
    gazetteer.add_regions()
    for iata, names in airports:
        gazetteer.add_airport(iata, names)
    place_by_id = {place.path[-1]: place for place, _ in destinations}
    for resort_id, locality_id, name in parse_resort_listing(resort_listing):
        locality = place_by_id[locality_id]
        gazetteer.add_resort(Place(locality.region, (*locality.path, resort_id)), name)
    gazetteer.add_unoffered_countries(country_codes)
    return gazetteer


def get_gazetteer(
    catalogue: PlaceCatalogue, resort_listing: str, country_latitudes: CountryLatitudes
) -> Gazetteer:
    destinations = tuple(
        (create_place(entry), (*entry.name.values(), *entry.aliases))
        for entry in catalogue.directory.values()
    )
    airports = tuple((airport.iata, list_airport_names(airport)) for airport in catalogue.airports)
    country_codes = frozenset(
        entry.country_code for entry in catalogue.directory.values() if entry.country_code
    )
    return build_gazetteer(destinations, airports, resort_listing, country_latitudes, country_codes)
