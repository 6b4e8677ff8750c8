"""Reads and writes an account's favourites and tombstones."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import Departure
from salpa.favourites.models import FavouriteTombstone, StoredFavourite
from salpa.favourites.schemas import Favourite


async def load_favourites(session: AsyncSession, user_id: UUID) -> list[Favourite]:
    rows = await session.execute(
        select(StoredFavourite.__table__)
        .where(StoredFavourite.user_id == user_id)
        .order_by(StoredFavourite.saved_at.desc(), StoredFavourite.departure_id)
    )
    return [Favourite(**row) for row in rows.mappings()]


async def load_existing_departure_ids(session: AsyncSession, departure_ids: set[int]) -> set[int]:
    return set(await session.scalars(select(Departure.id).where(Departure.id.in_(departure_ids))))


async def load_removal_times(
    session: AsyncSession, user_id: UUID, departure_ids: set[int]
) -> dict[int, datetime]:
    rows = await session.execute(
        select(FavouriteTombstone.departure_id, FavouriteTombstone.changed_at).where(
            FavouriteTombstone.user_id == user_id,
            FavouriteTombstone.departure_id.in_(departure_ids),
        )
    )
    return {row.departure_id: row.changed_at for row in rows}


async def save_removal_times(
    session: AsyncSession, user_id: UUID, removal_times: Mapping[int, datetime]
) -> None:
    rows = [
        {"user_id": user_id, "departure_id": departure_id, "changed_at": changed_at}
        for departure_id, changed_at in removal_times.items()
    ]
    if rows:
        statement = insert(FavouriteTombstone)
        upsert = statement.on_conflict_do_update(
            index_elements=[FavouriteTombstone.user_id, FavouriteTombstone.departure_id],
            set_={"changed_at": statement.excluded.changed_at},
        )
        await session.execute(upsert, rows)


async def save_favourites(
    session: AsyncSession,
    user_id: UUID,
    previous: Mapping[int, Favourite],
    current: Mapping[int, Favourite],
) -> None:
    """Write the difference between `previous` and `current`, both keyed by departure id."""
    changed_ids = {key for key in {*previous, *current} if previous.get(key) != current.get(key)}
    await session.execute(
        delete(StoredFavourite).where(
            StoredFavourite.user_id == user_id, StoredFavourite.departure_id.in_(changed_ids)
        )
    )
    rows = [
        {"user_id": user_id, **current[key].model_dump(include=set(Favourite.model_fields))}
        for key in changed_ids & current.keys()
    ]
    if rows:
        await session.execute(insert(StoredFavourite), rows)


async def delete_account_favourites(session: AsyncSession, user_id: UUID) -> None:
    for model in (StoredFavourite, FavouriteTombstone):
        await session.execute(delete(model).where(model.user_id == user_id))
