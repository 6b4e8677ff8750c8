"""Publishes experiences and tours."""

from collections.abc import Sequence

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import Destination, StoredPicture
from salpa.catalogue.publishing.bulk import acquire_publishing_lock, upsert_rows
from salpa.catalogue.publishing.validation import (
    find_duplicates,
    find_unknown_references,
    key_by_field,
    raise_field_errors,
)
from salpa.catalogue.sql import match_any
from salpa.discovery.models import Experience, ExperienceDate, Tour
from salpa.discovery.staff_schemas import ExperienceInput, ListingInput, TourInput


async def validate_listings(session: AsyncSession, items: Sequence[ListingInput]) -> None:
    country_codes = key_by_field("items.{}.countryCode", (item.country_code for item in items))
    picture_ids = key_by_field("items.{}.pictureId", (item.picture_id for item in items))
    raise_field_errors(
        find_duplicates("items.{}.id", (item.id for item in items)),
        await find_unknown_references(session, Destination.country_code, country_codes),
        await find_unknown_references(session, StoredPicture.id, picture_ids),
    )


async def publish_experiences(session: AsyncSession, items: list[ExperienceInput]) -> None:
    await acquire_publishing_lock(session)
    await validate_listings(session, items)
    for index, item in enumerate(items):
        dates = [entry.date for entry in item.dates]
        raise_field_errors(find_duplicates(f"items.{index}.dates.{{}}.date", dates))

    await upsert_rows(session, Experience, [item.model_dump(exclude={"dates"}) for item in items])
    is_republished = match_any(ExperienceDate.experience_id, (item.id for item in items))
    await session.execute(delete(ExperienceDate).where(is_republished))
    date_rows = [
        {"experience_id": item.id, **entry.model_dump()} for item in items for entry in item.dates
    ]
    await upsert_rows(session, ExperienceDate, date_rows, key=["experience_id", "date"])


async def publish_tours(session: AsyncSession, items: list[TourInput]) -> None:
    await acquire_publishing_lock(session)
    await validate_listings(session, items)
    await upsert_rows(session, Tour, [item.model_dump() for item in items])
