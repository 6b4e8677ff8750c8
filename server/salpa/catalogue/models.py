"""Tables of the catalogue domain."""

import datetime
from operator import attrgetter
from typing import Annotated, Any

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    Integer,
    SmallInteger,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from salpa.catalogue.enums import Board, DestinationLevel, Region
from salpa.core.database import Base
from salpa.pricing.totals import ExtraUnit

Translations = Annotated[dict[str, str], mapped_column(JSONB(none_as_null=True))]
"""One text in every language, keyed by language code."""
TextArray = Annotated[list[str], mapped_column(ARRAY(Text))]


class StoredPicture(Base):
    """A picture whose sizes are in the file storage."""

    __tablename__ = "pictures"

    id: Mapped[str] = mapped_column(primary_key=True)


class Destination(Base):
    """A country or a locality. A resort is a Property, whose id is in the same namespace."""

    __tablename__ = "destinations"

    id: Mapped[str] = mapped_column(primary_key=True)
    level: Mapped[DestinationLevel]
    parent_id: Mapped[str | None] = mapped_column(ForeignKey("destinations.id"), index=True)
    region: Mapped[Region]
    country_code: Mapped[str]
    name: Mapped[Translations]
    aliases: Mapped[TextArray]
    introduction: Mapped[Translations]
    entry_requirements: Mapped[Translations | None]
    picture_id: Mapped[str | None] = mapped_column(ForeignKey("pictures.id"))
    latitude: Mapped[float]
    longitude: Mapped[float]

    parent: Mapped["Destination"] = relationship(remote_side=id, lazy="raise")
    """The country of a locality."""


class Airport(Base):
    __tablename__ = "airports"

    iata: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[Translations]
    short_name: Mapped[Translations]
    city: Mapped[Translations]
    aliases: Mapped[TextArray]
    time_zone: Mapped[str]
    is_origin: Mapped[bool]


class Property(Base):
    __tablename__ = "properties"
    # Covers the search filters, which would otherwise read every property's long texts.
    __table_args__ = (
        Index(
            None,
            "rating",
            postgresql_include=[
                "key",
                "stars",
                "amenities",
                "italian_resort",
                "is_seaside",
                "boards",
            ],
        ),
    )

    key: Mapped[int] = mapped_column(Identity(), primary_key=True)
    """Internal. It keeps the departure indexes smaller than the slug would."""
    id: Mapped[str] = mapped_column(unique=True)
    locality_id: Mapped[str] = mapped_column(ForeignKey("destinations.id"), index=True)
    name: Mapped[str]
    stars: Mapped[int]
    rating: Mapped[float]
    review_count: Mapped[int]
    area: Mapped[str]
    address: Mapped[str]
    latitude: Mapped[float]
    longitude: Mapped[float]
    italian_resort: Mapped[bool]
    is_seaside: Mapped[bool]
    amenities: Mapped[TextArray]
    boards: Mapped[TextArray] = mapped_column(server_default="{}")
    """Each board that a departure has ever offered. A search for another skips the property."""
    photo_ids: Mapped[TextArray]
    description: Mapped[Translations] = mapped_column(deferred_group="details")
    beach: Mapped[Translations | None] = mapped_column(deferred_group="details")
    pools: Mapped[Translations | None] = mapped_column(deferred_group="details")
    restaurants: Mapped[Translations | None] = mapped_column(deferred_group="details")
    included_services: Mapped[list[dict[str, str]]] = mapped_column(JSONB, deferred_group="details")

    locality: Mapped[Destination] = relationship(lazy="raise")
    room_types: Mapped[list["RoomType"]] = relationship(
        lazy="raise", order_by="(RoomType.max_occupancy, RoomType.code)"
    )


class RoomType(Base):
    __tablename__ = "room_types"
    __table_args__ = (UniqueConstraint("property_key", "code"),)

    key: Mapped[int] = mapped_column(Identity(), primary_key=True)
    property_key: Mapped[int] = mapped_column(ForeignKey("properties.key"))
    code: Mapped[str]
    name: Mapped[Translations]
    description: Mapped[Translations | None]
    max_occupancy: Mapped[int]


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (Index(None, "property_id", "date"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    property_id: Mapped[str] = mapped_column(ForeignKey("properties.id"))
    author_name: Mapped[str]
    score: Mapped[float]
    text: Mapped[Translations]
    date: Mapped[datetime.date]


class Extra(Base):
    __tablename__ = "extras"

    id: Mapped[str] = mapped_column(primary_key=True)
    property_id: Mapped[str | None] = mapped_column(ForeignKey("properties.id"), index=True)
    """None for an extra that every property offers."""
    name: Mapped[Translations]
    description: Mapped[Translations]
    price_cents: Mapped[int]
    per: Mapped[ExtraUnit]
    is_active: Mapped[bool]


class Terms(Base):
    __tablename__ = "terms"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    payment_conditions: Mapped[Translations]
    cancellation_fees: Mapped[Translations]
    package_travel_rights: Mapped[Translations]
    organiser_contacts: Mapped[Translations]
    published_at: Mapped[datetime.datetime]


IS_TAGGED = text("tags <> '{}'")
"""The condition that lets a statement use the index of tagged departures."""


def create_search_index(name: str, *key_columns: str, predicate: str = "is_bookable") -> Index:
    """Return a partial index that lets a search run without reading the table."""
    covered_columns = (
        "id",
        "property_key",
        "date",
        "nights",
        "airport_iata",
        "adult_cents",
        "child_cents",
        "infant_cents",
        "available_seat_count",
        "room_supplement_cents_by_party_size",
        "supplement_cents_by_board",
        "tags",
    )
    return Index(
        name,
        *key_columns,
        postgresql_include=[column for column in covered_columns if column not in key_columns],
        postgresql_where=text(predicate),
    )


def decode_board_supplements(supplement_cents_by_board: list[int | None]) -> dict[Board, int]:
    """Return the supplement per person, in cents, of each board that is offered."""
    supplements = zip(Board, supplement_cents_by_board, strict=True)
    return {board: cents for board, cents in supplements if cents is not None}


ROOM_SORT_KEY = attrgetter("supplement_cents", "code")
"""Cheapest first, the order that search also uses."""


class Departure(Base):
    __tablename__ = "departures"
    __table_args__ = (
        # With property_key first, searches would prefer this index to the covering ones.
        UniqueConstraint("date", "airport_iata", "nights", "property_key"),
        CheckConstraint("sold_seat_count BETWEEN 0 AND seat_allotment", name="sold_seat_count"),
        create_search_index(
            "ix_departures_search_by_nights", "nights", "airport_iata", "date", "adult_cents"
        ),
        create_search_index(
            "ix_departures_search_by_property", "property_key", "nights", "airport_iata", "date"
        ),
        create_search_index("ix_departures_search_by_rate", "property_key", "adult_cents"),
        create_search_index(
            "ix_departures_search_by_nights_rate", "property_key", "nights", "adult_cents"
        ),
        create_search_index("ix_departures_search_by_date", "date", "adult_cents"),
        create_search_index(
            "ix_departures_search_tagged", "adult_cents", predicate=f"is_bookable AND {IS_TAGGED}"
        ),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    property_key: Mapped[int] = mapped_column(ForeignKey("properties.key"))
    date: Mapped[datetime.date]
    nights: Mapped[int] = mapped_column(SmallInteger)
    airport_iata: Mapped[str] = mapped_column(ForeignKey("airports.iata"))
    arrival_airport_iata: Mapped[str] = mapped_column(ForeignKey("airports.iata"))
    adult_cents: Mapped[int]
    child_cents: Mapped[int]
    infant_cents: Mapped[int]
    supplement_cents_by_board: Mapped[list[int | None]] = mapped_column(ARRAY(Integer))
    """One element for each Board, in order; NULL for a board that is not offered."""
    seat_allotment: Mapped[int]
    sold_seat_count: Mapped[int] = mapped_column(server_default="0")
    available_seat_count: Mapped[int] = mapped_column(
        Computed("seat_allotment - sold_seat_count", persisted=True)
    )
    # Element N (1-based) describes the cheapest available room for N travellers.
    # Only inventory.refresh_cheapest_rooms writes these two.
    room_supplement_cents_by_party_size: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    room_code_by_party_size: Mapped[TextArray | None]
    tags: Mapped[TextArray]
    withdrawal_reason: Mapped[str | None]
    is_bookable: Mapped[bool] = mapped_column(
        Computed(
            "withdrawal_reason IS NULL AND sold_seat_count < seat_allotment"
            " AND room_code_by_party_size IS NOT NULL",
            persisted=True,
        )
    )
    """Whether some party could book it, the close of sales aside."""
    flights: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    """The outbound and the return FlightInput."""

    @property
    def board_supplements(self) -> dict[Board, int]:
        return decode_board_supplements(self.supplement_cents_by_board)

    @property
    def rooms_by_code(self) -> dict[str, "DepartureRoom"]:
        return {room.code: room for room in self.rooms}

    @property
    def sorted_rooms(self) -> list["DepartureRoom"]:
        return sorted(self.rooms, key=ROOM_SORT_KEY)

    # Declared after the methods above, because this name hides the built-in decorator.
    property: Mapped[Property] = relationship(lazy="raise")
    airport: Mapped[Airport] = relationship(foreign_keys=airport_iata, lazy="raise")
    arrival_airport: Mapped[Airport] = relationship(foreign_keys=arrival_airport_iata, lazy="raise")
    rooms: Mapped[list["DepartureRoom"]] = relationship(lazy="raise")


class DepartureRoom(Base):
    __tablename__ = "departure_rooms"
    __table_args__ = (CheckConstraint("sold_count BETWEEN 0 AND allotment", name="sold_count"),)

    departure_id: Mapped[int] = mapped_column(ForeignKey("departures.id"), primary_key=True)
    room_type_key: Mapped[int] = mapped_column(ForeignKey("room_types.key"), primary_key=True)
    supplement_cents: Mapped[int]
    allotment: Mapped[int]
    sold_count: Mapped[int] = mapped_column(server_default="0")

    room_type: Mapped[RoomType] = relationship(lazy="raise")

    @property
    def code(self) -> str:
        return self.room_type.code

    @hybrid_property
    def available_count(self) -> int:
        return self.allotment - self.sold_count
