"""Loads the catalogue's places, both to recognise their names and to label criteria."""

from dataclasses import dataclass, field
from functools import lru_cache

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.assistant.gazetteer import Gazetteer, Place
from salpa.assistant.schemas import LabelledCriteria
from salpa.catalogue.models import Airport, Destination
from salpa.catalogue.serializers import build_airport_summary
from salpa.core.language import Language
from salpa.search.criteria import SearchCriteria
from salpa.search.directory import (
    Directory,
    DirectoryEntry,
    build_destination_summary,
    build_region_entry,
    list_localities,
    load_directory,
    load_resort_entries,
    parse_resort_listing,
)

SELECT_AIRPORTS = select(Airport).where(Airport.is_origin).order_by(Airport.iata)
SELECT_COUNTRY_LATITUDES = (
    select(Destination.id, Destination.latitude)
    .where(Destination.parent_id.is_(None))
    .order_by(Destination.id)
)

Names = tuple[str, ...]
CountryLatitudes = tuple[tuple[str, float], ...]


@dataclass(frozen=True)
class PlaceCatalogue:
    directory: Directory
    airports: list[Airport]
    resort_by_id: dict[str, DirectoryEntry] = field(default_factory=dict)

    async def load_resorts(self, session: AsyncSession, criteria: SearchCriteria) -> None:
        """Make the resorts that `criteria` refers to available to `find_entry`."""
        referenced_ids = {criteria.destination_id, *criteria.excluded_destination_ids}
        if resort_ids := referenced_ids - {None, *self.directory}:
            self.resort_by_id.update(await load_resort_entries(session, resort_ids, self.directory))

    def find_entry(self, destination_id: str) -> DirectoryEntry | None:
        return self.directory.get(destination_id) or self.resort_by_id.get(destination_id)

    def find_destination(self, criteria: SearchCriteria) -> DirectoryEntry | None:
        if criteria.destination_id:
            return self.find_entry(criteria.destination_id)
        if not criteria.region:
            return None
        localities = list_localities(self.directory)
        return build_region_entry(
            criteria.region, [entry for entry in localities if entry.region is criteria.region]
        )


async def load_place_catalogue(session: AsyncSession) -> PlaceCatalogue:
    return PlaceCatalogue(
        directory=await load_directory(session),
        airports=list(await session.scalars(SELECT_AIRPORTS)),
    )


async def load_country_latitudes(session: AsyncSession) -> CountryLatitudes:
    return tuple((row.id, row.latitude) for row in await session.execute(SELECT_COUNTRY_LATITUDES))


def get_path(entry: DirectoryEntry | None) -> Names:
    return (*get_path(entry.parent), entry.destination_id) if entry and entry.destination_id else ()


def create_place(entry: DirectoryEntry) -> Place:
    return Place(entry.region, get_path(entry))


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
    return gazetteer


def get_gazetteer(
    catalogue: PlaceCatalogue, resort_listing: str, country_latitudes: CountryLatitudes
) -> Gazetteer:
    destinations = tuple(
        (create_place(entry), (*entry.name.values(), *entry.aliases))
        for entry in catalogue.directory.values()
    )
    airports = tuple((airport.iata, list_airport_names(airport)) for airport in catalogue.airports)
    return build_gazetteer(destinations, airports, resort_listing, country_latitudes)


def label_criteria(
    criteria: SearchCriteria, catalogue: PlaceCatalogue, language: Language
) -> LabelledCriteria:
    destination = catalogue.find_destination(criteria)
    excluded_entries = map(catalogue.find_entry, criteria.excluded_destination_ids)
    return LabelledCriteria(
        criteria=criteria,
        destination=build_destination_summary(destination, language) if destination else None,
        excluded_destinations=[
            build_destination_summary(entry, language) for entry in excluded_entries if entry
        ],
        airports=[
            build_airport_summary(airport, language)
            for airport in catalogue.airports
            if airport.iata in criteria.airports
        ],
    )
