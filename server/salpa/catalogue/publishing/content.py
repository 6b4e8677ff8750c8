"""Publishes the records that take one row each: airports, reviews and extras."""

from collections.abc import Sequence

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from salpa.catalogue.models import Airport, Extra, Property, Review
from salpa.catalogue.publishing.bulk import acquire_publishing_lock, upsert_rows
from salpa.catalogue.publishing.validation import (
    find_duplicates,
    find_unknown_references,
    key_by_field,
    raise_field_errors,
)
from salpa.catalogue.staff_schemas import AirportInput, ExtraInput, ReviewInput
from salpa.core.errors import ApiError, ErrorCode


async def publish_airports(session: AsyncSession, items: list[AirportInput]) -> None:
    await acquire_publishing_lock(session)
    raise_field_errors(find_duplicates("items.{}.iata", (item.iata for item in items)))
    await upsert_rows(session, Airport, [item.model_dump() for item in items], key=["iata"])


async def publish_property_records(
    session: AsyncSession, model: type[Review | Extra], items: Sequence[ReviewInput | ExtraInput]
) -> None:
    await acquire_publishing_lock(session)
    property_ids = key_by_field("items.{}.propertyId", (item.property_id for item in items))
    raise_field_errors(
        find_duplicates("items.{}.id", (item.id for item in items)),
        await find_unknown_references(session, Property.id, property_ids),
    )
    await upsert_rows(session, model, [item.model_dump() for item in items])


async def publish_reviews(session: AsyncSession, items: list[ReviewInput]) -> None:
    await publish_property_records(session, Review, items)


async def publish_extras(session: AsyncSession, items: list[ExtraInput]) -> None:
    await publish_property_records(session, Extra, items)


async def delete_record(
    session: AsyncSession, id_column: InstrumentedAttribute[str], record_id: str
) -> None:
    """Delete the row whose `id_column` is `record_id`, or raise `not_found`."""
    model = id_column.class_
    if not await session.scalar(delete(model).where(id_column == record_id).returning(id_column)):
        raise ApiError(ErrorCode.NOT_FOUND, f"{model.__name__} {record_id!r} does not exist")
