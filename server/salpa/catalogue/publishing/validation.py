"""Checks on a batch, with errors that name the item and the field."""

from collections.abc import Hashable, Iterable, Iterator
from itertools import chain, islice

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from salpa.catalogue.sql import match_any
from salpa.core.error_handlers import MAX_FIELD_ERROR_COUNT
from salpa.core.errors import FieldError, create_validation_error


def create_item_error(index: int, field: str, message: str) -> FieldError:
    return FieldError(field=f"items.{index}.{field}", message=message)


def raise_field_errors(*error_groups: Iterable[FieldError]) -> None:
    """Raise `validation_failed` unless every one of `error_groups` is empty."""
    if errors := list(islice(chain(*error_groups), MAX_FIELD_ERROR_COUNT)):
        raise create_validation_error(errors)


def find_duplicates(field_template: str, values: Iterable[Hashable]) -> Iterator[FieldError]:
    """Yield an error for each repeated value. `{}` in `field_template` receives its index."""
    first_indexes: dict[Hashable, int] = {}
    for index, value in enumerate(values):
        if (first_index := first_indexes.setdefault(value, index)) != index:
            yield FieldError(
                field=field_template.format(index),
                message=f"Duplicate of {field_template.format(first_index)}",
            )


def key_by_field(field_template: str, values: Iterable[str | None]) -> dict[str, str]:
    """Map each value that is set to its field. `{}` in `field_template` receives its index."""
    return {field_template.format(index): value for index, value in enumerate(values) if value}


async def load_existing_ids(
    session: AsyncSession, id_column: InstrumentedAttribute[str], ids: Iterable[str]
) -> set[str]:
    return set(await session.scalars(select(id_column).where(match_any(id_column, ids))))


async def find_unknown_references(
    session: AsyncSession, id_column: InstrumentedAttribute[str], id_by_field: dict[str, str]
) -> list[FieldError]:
    existing_ids = await load_existing_ids(session, id_column, id_by_field.values())
    return [
        FieldError(field=field, message=f"{value!r} has not been published")
        for field, value in id_by_field.items()
        if value not in existing_ids
    ]


async def find_id_collisions(
    session: AsyncSession, other_id_column: InstrumentedAttribute[str], ids: list[str]
) -> list[FieldError]:
    """Keep destination and property ids distinct, because `destinationId` accepts both."""
    existing_ids = await load_existing_ids(session, other_id_column, ids)
    return [
        create_item_error(index, "id", f"{value!r} cannot be both a destination and a property")
        for index, value in enumerate(ids)
        if value in existing_ids
    ]
