"""The destinations and airports that criteria refer to, with their display names."""

from dataclasses import dataclass, field

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.assistant.gazetteer import Place
from salpa.assistant.schemas import LabelledCriteria
from salpa.catalogue.models import Airport
from salpa.catalogue.serializers import build_airport_summary
from salpa.core.language import Language
from salpa.search.criteria import SearchCriteria
from salpa.search.directory import (
    Directory,
    DirectoryEntry,
    build_destination_summary,
    build_region_entry,
    load_directory,
    load_resort_entries,
)

SELECT_AIRPORTS = select(Airport).where(Airport.is_origin).order_by(Airport.iata)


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
        return build_region_entry(criteria.region, self.directory) if criteria.region else None


async def load_place_catalogue(session: AsyncSession) -> PlaceCatalogue:
    return PlaceCatalogue(
        directory=await load_directory(session),
        airports=list(await session.scalars(SELECT_AIRPORTS)),
    )


def get_path(entry: DirectoryEntry | None) -> tuple[str, ...]:
    return (*get_path(entry.parent), entry.destination_id) if entry and entry.destination_id else ()


def create_place(entry: DirectoryEntry) -> Place:
    return Place(entry.region, get_path(entry))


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
