"""The regions, countries, localities and resorts that can be searched, in one form."""

import json
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import Text, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import Region
from salpa.catalogue.models import Destination, Property
from salpa.catalogue.serializers import build_optional_picture
from salpa.catalogue.sql import AnyRow
from salpa.core.language import Language
from salpa.search.conditions import bind_text_array
from salpa.search.regions import TEXT_BY_REGION
from salpa.search.schemas import DestinationSummary, SearchLevel

PROPERTY_COUNTS = (
    select(Property.locality_id, func.count().label("property_count"))
    .group_by(Property.locality_id)
    .subquery()
)
DESTINATION_ROWS = (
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
    .subquery()
)
RESORT_COLUMNS = (
    Property.id,
    Property.name,
    Property.locality_id,
    Property.photo_ids[1].label("picture_id"),
)
SELECT_RESORTS = select(*RESORT_COLUMNS).where(Property.id == any_(bind_text_array("ids")))

# A listing is one text, which is several times faster to read than rows. It is also the cache
# key of whatever is built from it, so no cached value can be stale.
SELECT_DESTINATION_LISTING = select(func.json_agg(DESTINATION_ROWS.table_valued()).cast(Text))
# Names contain no control characters.
SELECT_RESORT_LISTING = select(
    func.string_agg(func.concat_ws("\t", Property.id, Property.locality_id, Property.name), "\n")
)


class ResortName(NamedTuple):
    id: str
    locality_id: str
    name: str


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


Directory = Mapping[str, DirectoryEntry]
"""The countries and localities, by id."""


async def load_destination_listing(session: AsyncSession) -> str:
    return await session.scalar(SELECT_DESTINATION_LISTING) or "[]"


async def load_resort_listing(session: AsyncSession) -> str:
    return await session.scalar(SELECT_RESORT_LISTING) or ""


def parse_resort_listing(listing: str) -> list[ResortName]:
    return sorted(ResortName(*line.split("\t")) for line in listing.split("\n") if line)


@lru_cache(maxsize=1)
def parse_destination_listing(listing: str) -> Directory:
    rows = json.loads(listing)
    property_count_by_country: Counter[str | None] = Counter()
    for row in rows:
        property_count_by_country[row["parent_id"]] += row["property_count"]
    directory: dict[str, DirectoryEntry] = {}
    for row in sorted(rows, key=lambda row: (bool(row["parent_id"]), row["id"])):
        directory[row["id"]] = DirectoryEntry(
            destination_id=row["id"],
            region=Region(row["region"]),
            level=SearchLevel.LOCALITY if row["parent_id"] else SearchLevel.COUNTRY,
            name=row["name"],
            picture_id=row["picture_id"],
            property_count=row["property_count"] + property_count_by_country[row["id"]],
            parent=directory.get(row["parent_id"]),
            country_code=row["country_code"],
            aliases=row["aliases"],
        )
    return directory


async def load_directory(session: AsyncSession) -> Directory:
    return parse_destination_listing(await load_destination_listing(session))


def sort_by_property_count(entries: Iterable[DirectoryEntry]) -> list[DirectoryEntry]:
    """Return the entries that have properties, the largest first."""
    populated_entries = [entry for entry in entries if entry.property_count]
    return sorted(populated_entries, key=lambda entry: -entry.property_count)


def list_localities(directory: Directory) -> list[DirectoryEntry]:
    return sort_by_property_count(entry for entry in directory.values() if entry.parent)


def list_region_localities(directory: Directory, region: Region) -> list[DirectoryEntry]:
    return sort_by_property_count(
        entry for entry in directory.values() if entry.region is region and entry.parent
    )


def select_region_picture_id(localities: list[DirectoryEntry]) -> str | None:
    """Prefer the picture of a sole country, because the region's page then lists `localities`."""
    countries = {entry.parent.destination_id: entry.parent for entry in localities if entry.parent}
    candidates = [*countries.values(), *localities] if len(countries) == 1 else localities
    return next((entry.picture_id for entry in candidates if entry.picture_id), None)


def build_region_entry(region: Region, directory: Directory) -> DirectoryEntry:
    localities = list_region_localities(directory, region)
    return DirectoryEntry(
        destination_id=None,
        region=region,
        level=SearchLevel.REGION,
        name=TEXT_BY_REGION[region].name,
        picture_id=select_region_picture_id(localities),
        property_count=sum(entry.property_count for entry in localities),
    )


def list_regions(directory: Directory) -> list[DirectoryEntry]:
    """Return the regions that have properties."""
    regions = [build_region_entry(region, directory) for region in Region]
    return [region for region in regions if region.property_count]


def build_resort_entry(row: AnyRow, directory: Directory) -> DirectoryEntry:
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


async def load_resort_entries(
    session: AsyncSession, resort_ids: Iterable[str | None], directory: Directory
) -> dict[str, DirectoryEntry]:
    rows = await session.execute(SELECT_RESORTS, {"ids": list(resort_ids)})
    return {row.id: build_resort_entry(row, directory) for row in rows}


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
