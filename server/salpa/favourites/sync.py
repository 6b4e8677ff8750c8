"""Applies the additions and removals of a device to an account's favourites.

The change with the latest `changed_at` wins for each departure, and a removal wins a tie, so
the result does not depend on how often or in which order requests arrive.
"""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.accounts.users import lock_user
from salpa.favourites import storage
from salpa.favourites.schemas import (
    MAX_FAVOURITE_COUNT,
    MAX_MERGED_FAVOURITE_COUNT,
    Favourite,
    FavouriteAddition,
    FavouriteChange,
    FavouriteSyncRequest,
    FavouriteSyncResult,
)
from salpa.notifications.events import FavouritesChangedEvent, publish_event


@dataclass
class SyncState:
    """The dictionaries are keyed by departure id."""

    favourites: dict[int, Favourite]
    removal_times: dict[int, datetime]
    refused_departure_ids: list[int] = field(default_factory=list)

    def apply_removal(self, removal: FavouriteChange) -> None:
        departure_id, changed_at = removal.departure_id, removal.changed_at
        previous_time = self.removal_times.get(departure_id, changed_at)
        self.removal_times[departure_id] = max(previous_time, changed_at)
        current = self.favourites.get(departure_id)
        if current and current.changed_at <= changed_at:
            del self.favourites[departure_id]

    def apply_addition(self, addition: FavouriteAddition) -> None:
        departure_id, changed_at = addition.departure_id, addition.changed_at
        removal_time = self.removal_times.get(departure_id)
        if removal_time and changed_at <= removal_time:
            return
        current = self.favourites.get(departure_id)
        if current is None:
            self.insert_within_limit(addition)
        elif current.changed_at < changed_at:
            kept = current if addition.is_guest_merge else addition
            self.favourites[departure_id] = kept.model_copy(update={"changed_at": changed_at})

    def insert_within_limit(self, addition: FavouriteAddition) -> None:
        limit = MAX_MERGED_FAVOURITE_COUNT if addition.is_guest_merge else MAX_FAVOURITE_COUNT
        if len(self.favourites) < limit:
            self.favourites[addition.departure_id] = addition
        else:
            self.refused_departure_ids.append(addition.departure_id)


async def apply_favourite_changes(
    session: AsyncSession, user_id: UUID, request: FavouriteSyncRequest
) -> FavouriteSyncResult:
    """Return the account's list after `request`. A change to an unknown departure is ignored."""
    await lock_user(session, user_id)
    departure_ids = await storage.load_existing_departure_ids(
        session, {change.departure_id for change in [*request.additions, *request.removals]}
    )
    favourites = await storage.load_favourites(session, user_id)
    previous = {favourite.departure_id: favourite for favourite in favourites}
    removal_times = await storage.load_removal_times(session, user_id, departure_ids)

    state = SyncState(dict(previous), removal_times)
    # Removals come first, so that they free capacity for the additions.
    for removal in request.removals:
        if removal.departure_id in departure_ids:
            state.apply_removal(removal)
    for addition in request.additions:
        if addition.departure_id in departure_ids:
            state.apply_addition(addition)

    await storage.save_removal_times(session, user_id, state.removal_times)
    if state.favourites != previous:
        await storage.save_favourites(session, user_id, previous, state.favourites)
        await publish_event(session, user_id, FavouritesChangedEvent())
        favourites = await storage.load_favourites(session, user_id)
    return FavouriteSyncResult(items=favourites, refused_departure_ids=state.refused_departure_ids)
