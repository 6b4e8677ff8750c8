"""The SQL statements that find offers."""

from functools import lru_cache
from typing import Any

from sqlalchemy import Executable, Select, Subquery, and_, func, select, true
from sqlalchemy.orm import Bundle, aliased

from salpa.catalogue.models import (
    Airport,
    Departure,
    DepartureRoom,
    Destination,
    Property,
    RoomType,
)
from salpa.search.criteria import OfferSort
from salpa.search.filters import (
    StatementKey,
    bind_integer,
    build_total,
    list_departure_conditions,
    list_property_conditions,
)

STATEMENT_CACHE_SIZE = 256

AnySelect = Select[*tuple[Any, ...]]

Country = aliased(Destination, name="countries")

# The attributes that build_property_summary reads, as rows: ORM objects cost several times more.
PROPERTY_SUMMARY: Bundle[Any] = Bundle(
    "property",
    Property.id,
    Property.name,
    Property.stars,
    Property.rating,
    Property.review_count,
    Property.area,
    Property.address,
    Property.latitude,
    Property.longitude,
    Property.italian_resort,
    Property.photo_ids,
    Bundle(
        "locality",
        Destination.id,
        Destination.name,
        Destination.region,
        Bundle("parent", Country.id, Country.name, Country.country_code),
    ),
)


def select_property_departures(key: StatementKey) -> AnySelect:
    """Select the matching departures of a property, cheapest first."""
    total = build_total(key).label("total_cents")
    return (
        select(Departure.id.label("departure_id"), total)
        .where(Departure.property_key == Property.key, *list_departure_conditions(key))
        .order_by(total, Departure.date, Departure.id)
    )


def select_offer_details(matches: Subquery) -> AnySelect:
    """Add the columns of an offer card to `matches`, which has `departure_id`."""
    room_code = Departure.room_code_by_party_size[bind_integer("traveller_count")]
    return (
        select(
            matches,
            PROPERTY_SUMMARY,
            Departure.date,
            Departure.nights,
            Departure.airport_iata,
            Departure.tags,
            Departure.supplement_cents_by_board,
            Airport.short_name.label("airport_short_name"),
            RoomType.code.label("room_code"),
            RoomType.name.label("room_name"),
            (DepartureRoom.allotment - DepartureRoom.sold_count).label("available_room_count"),
        )
        .join_from(matches, Departure, Departure.id == matches.c.departure_id)
        .join(Departure.airport)
        .join(Departure.property)
        .join(Property.locality)
        .join(Destination.parent.of_type(Country))
        .join(Departure.rooms)
        .join(
            RoomType, and_(RoomType.key == DepartureRoom.room_type_key, RoomType.code == room_code)
        )
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def build_page_statement(key: StatementKey, sort: OfferSort, *, is_counted: bool) -> Executable:
    """Return the statement for one page of properties, each with its cheapest offer."""
    cheapest = select_property_departures(key).limit(1).lateral()
    ranking = (
        select(cheapest)
        .join_from(Property, cheapest, true())
        .where(*list_property_conditions(key))
        .limit(bind_integer("limit"))
        .offset(bind_integer("offset"))
    )
    if is_counted:
        ranking = ranking.add_columns(func.count().over().label("total_count"))
    rating_order = [Property.rating.desc()] if sort is OfferSort.RATING else []
    page = ranking.order_by(*rating_order, cheapest.c.total_cents, Property.key).subquery()
    return select_offer_details(page).order_by(*rating_order, page.c.total_cents, Property.key)


@lru_cache(STATEMENT_CACHE_SIZE)
def build_all_offers_statement(key: StatementKey) -> Executable:
    """Return the statement for every matching departure, cheapest first."""
    matches = select_property_departures(key).where(*list_property_conditions(key)).subquery()
    return select_offer_details(matches).order_by(matches.c.total_cents, Departure.id)
