"""The header and the filter options of a region's or a destination's page."""

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import Region
from salpa.catalogue.models import Destination, Property
from salpa.catalogue.sql import AnyRow
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language
from salpa.search.conditions import PROPERTY_CONDITIONS
from salpa.search.directory import (
    RESORT_COLUMNS,
    DirectoryEntry,
    build_destination_summary,
    build_region_entry,
    build_resort_entry,
    list_localities,
    list_region_localities,
    load_directory,
    sort_by_property_count,
)
from salpa.search.name_matching import normalize_text
from salpa.search.regions import TEXT_BY_REGION
from salpa.search.schemas import CountrySummary, DestinationPage

AREAS = func.array_agg(Property.area.distinct())

SELECT_REGION_DETAILS = select(
    func.avg(Property.latitude).label("latitude"),
    func.avg(Property.longitude).label("longitude"),
    AREAS.label("areas"),
).where(PROPERTY_CONDITIONS["region"])

SELECT_DESTINATION_DETAILS = select(
    Destination.introduction,
    Destination.latitude,
    Destination.longitude,
    select(AREAS).where(PROPERTY_CONDITIONS["destination_id"]).label("areas"),
).where(Destination.id == bindparam("destination_id"))

SELECT_RESORT_DETAILS = select(
    *RESORT_COLUMNS,
    Property.description.label("introduction"),
    Property.latitude,
    Property.longitude,
    array([Property.area]).label("areas"),
).where(Property.id == bindparam("destination_id"))


def get_country(entry: DirectoryEntry) -> DirectoryEntry:
    return get_country(entry.parent) if entry.parent else entry


def build_page(
    entry: DirectoryEntry,
    details: AnyRow,
    language: Language,
    *,
    introduction: dict[str, str],
    countries: list[DirectoryEntry],
    children: list[DirectoryEntry],
) -> DestinationPage:
    return DestinationPage(
        **dict(build_destination_summary(entry, language)),
        introduction=introduction[language],
        latitude=details.latitude,
        longitude=details.longitude,
        countries=[
            CountrySummary(
                id=country.destination_id, code=country.country_code, name=country.name[language]
            )
            for country in countries
        ],
        children=[build_destination_summary(child, language) for child in children],
        areas=sorted(details.areas or [], key=normalize_text),
    )


async def load_destination_page(
    session: AsyncSession, destination_id: str, language: Language
) -> DestinationPage:
    """Return the page of a country, a locality or a resort, or raise `not_found`."""
    directory = await load_directory(session)
    statement = SELECT_DESTINATION_DETAILS if destination_id in directory else SELECT_RESORT_DETAILS
    details = (await session.execute(statement, {"destination_id": destination_id})).first()
    if details is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Destination {destination_id!r} does not exist")
    entry = directory.get(destination_id) or build_resort_entry(details, directory)
    return build_page(
        entry,
        details,
        language,
        introduction=details.introduction,
        countries=[get_country(entry)],
        children=[child for child in list_localities(directory) if child.parent is entry],
    )


async def load_region_page(
    session: AsyncSession, region: Region, language: Language
) -> DestinationPage:
    """Return the page of `region`, or raise `not_found` if it has no properties."""
    directory = await load_directory(session)
    localities = list_region_localities(directory, region)
    if not localities:
        raise ApiError(ErrorCode.NOT_FOUND, f"Region {region} has no properties")
    country_by_id = {country.destination_id: country for country in map(get_country, localities)}
    countries = sort_by_property_count(country_by_id.values())
    return build_page(
        build_region_entry(region, directory),
        (await session.execute(SELECT_REGION_DETAILS, {"region": region})).one(),
        language,
        introduction=TEXT_BY_REGION[region].introduction,
        countries=countries,
        children=countries if len(countries) > 1 else localities,
    )
