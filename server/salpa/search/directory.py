"""The regions, countries, localities and resorts that can be searched, in one form."""

from collections import Counter
from collections.abc import Iterable, Sequence
from typing import Any, NamedTuple

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import Region
from salpa.catalogue.models import Destination, Property
from salpa.catalogue.serializers import build_optional_picture
from salpa.core.language import Language
from salpa.search.regions import TEXT_BY_REGION
from salpa.search.schemas import DestinationSummary, SearchLevel

PROPERTY_COUNTS = (
    select(Property.locality_id, func.count().label("property_count"))
    .group_by(Property.locality_id)
    .subquery()
)
SELECT_DESTINATIONS = (
    select(
        Destination.id,
        Destination.parent_id,
        Destination.region,
        Destination.country_code,
        Destination.name,
        Destination.aliases,
        Destination.picture_id,
        func.coalesce(PROPERTY_COUNTS.c.property_count, 0).label("property_count"),
    )
    .outerjoin(PROPERTY_COUNTS, PROPERTY_COUNTS.c.locality_id == Destination.id)
    .order_by(Destination.parent_id.nulls_first(), Destination.id)
)


class DirectoryEntry(NamedTuple):
    destination_id: str | None
    region: Region
    level: SearchLevel
    name: dict[str, str]
    picture_id: str | None
    property_count: int
    parent: "DirectoryEntry | None" = None
    country_code: str | None = None
    aliases: Sequence[str] = ()


Directory = dict[str, DirectoryEntry]
"""The countries and localities, by id."""


async def load_directory(session: AsyncSession) -> Directory:
    rows = (await session.execute(SELECT_DESTINATIONS)).all()
    property_count_by_country: Counter[str | None] = Counter()
    for row in rows:
        property_count_by_country[row.parent_id] += row.property_count
    directory: Directory = {}
    for row in rows:
        directory[row.id] = DirectoryEntry(
            destination_id=row.id,
            region=row.region,
            level=SearchLevel.LOCALITY if row.parent_id else SearchLevel.COUNTRY,
            name=row.name,
            picture_id=row.picture_id,
            property_count=row.property_count + property_count_by_country[row.id],
            parent=directory.get(row.parent_id),
            country_code=row.country_code,
            aliases=row.aliases,
        )
    return directory


def sort_by_property_count(entries: Iterable[DirectoryEntry]) -> list[DirectoryEntry]:
    """Return the entries that have properties, the largest first."""
    populated_entries = [entry for entry in entries if entry.property_count]
    return sorted(populated_entries, key=lambda entry: -entry.property_count)


def list_localities(directory: Directory) -> list[DirectoryEntry]:
    return sort_by_property_count(entry for entry in directory.values() if entry.parent)


def build_region_entry(region: Region, localities: list[DirectoryEntry]) -> DirectoryEntry:
    return DirectoryEntry(
        destination_id=None,
        region=region,
        level=SearchLevel.REGION,
        name=TEXT_BY_REGION[region].name,
        picture_id=next((entry.picture_id for entry in localities if entry.picture_id), None),
        property_count=sum(entry.property_count for entry in localities),
    )


def list_regions(directory: Directory) -> list[DirectoryEntry]:
    """Return the regions that have properties."""
    localities = list_localities(directory)
    regions = [
        build_region_entry(region, [entry for entry in localities if entry.region is region])
        for region in Region
    ]
    return [region for region in regions if region.property_count]


RESORT_COLUMNS = (
    Property.id,
    Property.name,
    Property.locality_id,
    Property.photo_ids[1].label("picture_id"),
)


def build_resort_entry(row: Row[*tuple[Any, ...]], directory: Directory) -> DirectoryEntry:
    """`row` has the RESORT_COLUMNS."""
    locality = directory[row.locality_id]
    return DirectoryEntry(
        destination_id=row.id,
        region=locality.region,
        level=SearchLevel.RESORT,
        name=dict.fromkeys(Language, row.name),
        picture_id=row.picture_id,
        property_count=1,
        parent=locality,
    )


def build_destination_summary(entry: DirectoryEntry, language: Language) -> DestinationSummary:
    return DestinationSummary(
        destination_id=entry.destination_id,
        region=entry.region,
        level=entry.level,
        name=entry.name[language],
        parent_name=entry.parent.name[language] if entry.parent else None,
        picture=build_optional_picture(entry.picture_id),
        property_count=entry.property_count,
    )
