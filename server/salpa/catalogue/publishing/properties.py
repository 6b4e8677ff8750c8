"""Publishes properties with their room types."""

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import DestinationLevel
from salpa.catalogue.inventory import lock_departures, refresh_cheapest_rooms
from salpa.catalogue.models import (
    Departure,
    DepartureRoom,
    Destination,
    Property,
    RoomType,
    StoredPicture,
)
from salpa.catalogue.properties import load_properties
from salpa.catalogue.publishing.bulk import Row, acquire_publishing_lock, upsert_rows
from salpa.catalogue.publishing.validation import (
    create_item_error,
    find_duplicates,
    find_id_collisions,
    find_unknown_references,
    key_by_field,
    raise_field_errors,
)
from salpa.catalogue.sql import match_any
from salpa.catalogue.staff_schemas import PropertyInput
from salpa.core.errors import FieldError


async def find_property_errors(
    session: AsyncSession, items: list[PropertyInput]
) -> list[FieldError]:
    ids = [item.id for item in items]
    errors = list(find_duplicates("items.{}.id", ids))
    errors += await find_id_collisions(session, Destination.id, ids)
    is_locality = Destination.level == DestinationLevel.LOCALITY
    locality_ids = set(await session.scalars(select(Destination.id).where(is_locality)))
    photo_ids: dict[str, str] = {}
    for index, item in enumerate(items):
        if item.locality_id not in locality_ids:
            message = f"{item.locality_id!r} is not a published locality"
            errors.append(create_item_error(index, "localityId", message))
        room_codes = [room_type.code for room_type in item.room_types]
        errors += find_duplicates(f"items.{index}.roomTypes.{{}}.code", room_codes)
        photo_field_template = f"items.{index}.photoIds.{{}}"
        errors += find_duplicates(photo_field_template, item.photo_ids or [])
        photo_ids |= key_by_field(photo_field_template, item.photo_ids or [])
    return errors + await find_unknown_references(session, StoredPicture.id, photo_ids)


def compare_room_types(
    items: list[PropertyInput], stored: dict[str, Property]
) -> tuple[list[int], set[int]]:
    """Return the keys of removed room types, and of properties with a changed occupancy."""
    occupancies = {
        (item.id, room_type.code): room_type.max_occupancy
        for item in items
        for room_type in item.room_types
    }
    removed_room_type_keys = []
    resized_property_keys = set()
    for property in stored.values():
        for room_type in property.room_types:
            occupancy = occupancies.get((property.id, room_type.code))
            if occupancy is None:
                removed_room_type_keys.append(room_type.key)
            elif occupancy != room_type.max_occupancy:
                resized_property_keys.add(property.key)
    return removed_room_type_keys, resized_property_keys


async def find_room_types_in_use(
    session: AsyncSession, items: list[PropertyInput], room_type_keys: list[int]
) -> list[FieldError]:
    is_in_use = exists().where(
        Departure.property_key == RoomType.property_key,
        DepartureRoom.departure_id == Departure.id,
        DepartureRoom.room_type_key == RoomType.key,
    )
    rows = await session.execute(
        select(Property.id, RoomType.code)
        .join(Property.room_types)
        .where(match_any(RoomType.key, room_type_keys), is_in_use)
    )
    indexes = {item.id: index for index, item in enumerate(items)}
    return [
        create_item_error(
            indexes[property_id], "roomTypes", f"{code!r} cannot be removed: departures offer it"
        )
        for property_id, code in rows
    ]


def build_property_row(item: PropertyInput, stored: Property | None) -> Row:
    row = item.model_dump(exclude={"room_types"})
    row["amenities"] = list(dict.fromkeys(item.amenities))
    if item.photo_ids is None:
        row["photo_ids"] = stored.photo_ids if stored else []
    return row


async def write_room_types(session: AsyncSession, items: list[PropertyInput]) -> None:
    properties = await load_properties(session, (item.id for item in items))
    rows = [
        {**room_type.model_dump(), "property_key": properties[item.id].key}
        for item in items
        for room_type in item.room_types
    ]
    await upsert_rows(session, RoomType, rows, key=["property_key", "code"])


async def publish_properties(session: AsyncSession, items: list[PropertyInput]) -> None:
    await acquire_publishing_lock(session)
    stored = await load_properties(session, (item.id for item in items))
    removed_room_type_keys, resized_property_keys = compare_room_types(items, stored)
    raise_field_errors(
        await find_property_errors(session, items),
        await find_room_types_in_use(session, items, removed_room_type_keys),
    )
    rows = [build_property_row(item, stored.get(item.id)) for item in items]
    await upsert_rows(session, Property, rows)
    await session.execute(delete(RoomType).where(match_any(RoomType.key, removed_room_type_keys)))
    await write_room_types(session, items)
    is_resized = match_any(Departure.property_key, resized_property_keys)
    await refresh_cheapest_rooms(session, await lock_departures(session, is_resized))
