"""The properties of a departure batch, as records: 1,000 ORM objects with rooms take 14 MB."""

from dataclasses import dataclass

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import Property, RoomType
from salpa.catalogue.sql import match_any
from salpa.catalogue.staff_schemas import DepartureInput

ADD_MISSING_BOARDS = text("""
    UPDATE properties SET boards = boards || missing_boards
    FROM (
        SELECT key, array_agg(DISTINCT board) AS missing_boards
        FROM unnest(CAST(:property_ids AS text[]), CAST(:boards AS text[])) AS item (id, board)
        JOIN properties USING (id)
        WHERE board <> ALL(boards)
        GROUP BY key
    ) AS additions
    WHERE properties.key = additions.key
""")


@dataclass(frozen=True)
class StoredProperty:
    id: str
    key: int
    room_type_key_by_code: dict[str, int]


async def load_stored_properties(
    session: AsyncSession, items: list[DepartureInput]
) -> dict[str, StoredProperty]:
    """Return the properties of `items` that exist, by id."""
    room_type_keys = func.jsonb_object_agg(RoomType.code, RoomType.key)
    rows = await session.execute(
        select(Property.id, Property.key, room_type_keys)
        .join(Property.room_types)
        .where(match_any(Property.id, {item.property_id for item in items}))
        .group_by(Property.key)
    )
    return {row.id: StoredProperty(*row) for row in rows}


async def add_property_boards(session: AsyncSession, items: list[DepartureInput]) -> None:
    """Add the boards of `items` to `Property.boards`, where they are missing."""
    parameters = {
        "property_ids": [item.property_id for item in items for _ in item.boards],
        "boards": [board.board for item in items for board in item.boards],
    }
    await session.execute(ADD_MISSING_BOARDS, parameters)
