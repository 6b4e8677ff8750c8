"""Edits the gallery of a property."""

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.field_types import MAX_LIST_LENGTH
from salpa.catalogue.models import StoredPicture
from salpa.catalogue.properties import load_property
from salpa.catalogue.publishing.bulk import acquire_publishing_lock
from salpa.catalogue.publishing.validation import (
    find_duplicates,
    find_unknown_references,
    key_by_field,
    raise_field_errors,
)
from salpa.core.errors import ApiError, ErrorCode


async def replace_photos(session: AsyncSession, property_id: str, photo_ids: list[str]) -> None:
    await acquire_publishing_lock(session)
    property = await load_property(session, property_id)
    id_by_field = key_by_field("photoIds.{}", photo_ids)
    raise_field_errors(
        find_duplicates("photoIds.{}", photo_ids),
        await find_unknown_references(session, StoredPicture.id, id_by_field),
    )
    property.photo_ids = photo_ids


async def append_photo(session: AsyncSession, property_id: str, picture_id: str) -> list[str]:
    """Add the picture unless the gallery has it, and return the gallery's ids."""
    await acquire_publishing_lock(session)
    property = await load_property(session, property_id)
    photo_ids = list(dict.fromkeys([*property.photo_ids, picture_id]))
    if len(photo_ids) > MAX_LIST_LENGTH:
        raise ApiError(
            ErrorCode.STATE_CONFLICT, f"{property_id!r} already has {MAX_LIST_LENGTH} photos"
        )
    property.photo_ids = photo_ids
    return photo_ids
