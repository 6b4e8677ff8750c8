"""Tables of the favourites domain."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from salpa.catalogue.enums import Board
from salpa.core.database import Base


class FavouriteState(Base):
    """An account's latest change to one departure."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    departure_id: Mapped[int] = mapped_column(ForeignKey("departures.id"), primary_key=True)
    changed_at: Mapped[datetime]
    """By the clock of the device that made the change."""


class StoredFavourite(FavouriteState):
    __tablename__ = "favourites"

    adult_count: Mapped[int]
    child_ages: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    room_code: Mapped[str]
    board: Mapped[Board]
    saved_total_cents: Mapped[int]
    saved_at: Mapped[datetime]


class FavouriteTombstone(FavouriteState):
    """A removal, kept so that an earlier addition that arrives later has no effect."""

    __tablename__ = "favourite_tombstones"
