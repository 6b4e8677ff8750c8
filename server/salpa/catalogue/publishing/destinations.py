"""Publishes countries and localities."""

from collections.abc import Iterator, Mapping

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import DestinationLevel
from salpa.catalogue.models import Destination, Property, StoredPicture
from salpa.catalogue.publishing.bulk import acquire_publishing_lock, upsert_rows
from salpa.catalogue.publishing.validation import (
    create_item_error,
    find_duplicates,
    find_id_collisions,
    find_unknown_references,
    key_by_field,
    raise_field_errors,
)
from salpa.catalogue.staff_schemas import DestinationInput

DestinationsById = Mapping[str, Destination | DestinationInput]


def find_conflicting_requirements(
    item: DestinationInput, destinations: DestinationsById
) -> str | None:
    """Return the id of a country with the code of `item` and other entry requirements.

    Country-level destinations may share a code, as the Canaries and the Balearics do, and the
    terms find their entry requirements by that code.
    """
    for other in destinations.values():
        if (
            other.level is DestinationLevel.COUNTRY
            and other.country_code == item.country_code
            and dict(other.entry_requirements or {}) != dict(item.entry_requirements or {})
        ):
            return other.id
    return None


def check_country(
    item: DestinationInput, destinations: DestinationsById
) -> Iterator[tuple[str, str]]:
    if item.parent_id:
        yield "parentId", "A country has no parent"
    if not item.entry_requirements:
        yield "entryRequirements", "Required for a country"
    elif other_id := find_conflicting_requirements(item, destinations):
        yield "entryRequirements", f"Must equal those of {other_id!r}, which has the same code"
    for other in destinations.values():
        has_other_code = other.country_code != item.country_code
        if other.parent_id == item.id and isinstance(other, Destination) and has_other_code:
            yield "countryCode", f"Locality {other.id!r} has the code {other.country_code}"


def check_locality(
    item: DestinationInput, destinations: DestinationsById
) -> Iterator[tuple[str, str]]:
    parent = destinations.get(item.parent_id) if item.parent_id else None
    if not parent or parent.level is not DestinationLevel.COUNTRY:
        yield "parentId", "A locality requires the id of a country"
    elif parent.country_code != item.country_code:
        yield "countryCode", f"Must be {parent.country_code}, the code of {parent.id!r}"
    if item.entry_requirements:
        yield "entryRequirements", "Only a country has entry requirements"


def check_destination(
    item: DestinationInput, stored: Destination | None, destinations: DestinationsById
) -> Iterator[tuple[str, str]]:
    """Yield the field and the message of each violation."""
    if stored and stored.level is not item.level:
        yield "level", f"{item.id!r} is a {stored.level} and cannot change level"
    elif item.level is DestinationLevel.COUNTRY:
        yield from check_country(item, destinations)
    else:
        yield from check_locality(item, destinations)


async def publish_destinations(session: AsyncSession, items: list[DestinationInput]) -> None:
    await acquire_publishing_lock(session)
    stored = {row.id: row for row in await session.scalars(select(Destination))}
    destinations: DestinationsById = {**stored, **{item.id: item for item in items}}
    ids = [item.id for item in items]
    picture_ids = key_by_field("items.{}.pictureId", (item.picture_id for item in items))
    raise_field_errors(
        find_duplicates("items.{}.id", ids),
        await find_id_collisions(session, Property.id, ids),
        await find_unknown_references(session, StoredPicture.id, picture_ids),
        (
            create_item_error(index, field, message)
            for index, item in enumerate(items)
            for field, message in check_destination(item, stored.get(item.id), destinations)
        ),
    )
    await upsert_rows(session, Destination, [item.model_dump() for item in items])
