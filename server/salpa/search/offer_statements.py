"""The SQL statements that find offers."""

from functools import lru_cache
from typing import Any

from sqlalchemy import (
    Executable,
    Subquery,
    and_,
    select,
)
from sqlalchemy.orm import Bundle, aliased

from salpa.catalogue.models import (
    Airport,
    Departure,
    DepartureRoom,
    Destination,
    Property,
    RoomType,
)
from salpa.search.conditions import (
    STATEMENT_CACHE_SIZE,
    AnySelect,
    StatementKey,
    bind_integer,
    list_search_conditions,
)
from salpa.search.criteria import OfferSort
from salpa.search.rankings import (
    select_counted_page,
    select_departure_totals,
    select_first_page,
    sort_offers,
)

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
    Property.photo_ids[1:1].label("photo_ids"),
    Bundle(
        "locality",
        Destination.id,
        Destination.name,
        Destination.region,
        Bundle("parent", Country.id, Country.name, Country.country_code),
    ),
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
def build_page_statement(key: StatementKey, sort: OfferSort) -> Executable:
    return sort_offers(select_offer_details(select_counted_page(key, sort).subquery()), sort)


@lru_cache(STATEMENT_CACHE_SIZE)
def build_first_page_statement(key: StatementKey, sort: OfferSort) -> Executable:
    return sort_offers(select_offer_details(select_first_page(key, sort).subquery()), sort)


@lru_cache(STATEMENT_CACHE_SIZE)
def build_all_offers_statement(key: StatementKey) -> Executable:
    """Return the statement for every matching departure, cheapest first."""
    matches = select_departure_totals(key).where(*list_search_conditions(key)).subquery()
    return select_offer_details(matches).order_by(matches.c.total_cents, Departure.id)
