"""The SQL statements that find offers."""

from functools import lru_cache

from sqlalchemy import Executable, Subquery, and_, select

from salpa.catalogue.models import Airport, Departure, DepartureRoom, RoomType
from salpa.catalogue.property_summaries import PROPERTY_SUMMARY_COLUMNS, join_locality_and_country
from salpa.catalogue.sql import AnySelect, localize_column
from salpa.search.conditions import (
    STATEMENT_CACHE_SIZE,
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


def select_offer_details(matches: Subquery) -> AnySelect:
    """Add the columns of an offer card to `matches`, which has `departure_id`."""
    room_code = Departure.room_code_by_party_size[bind_integer("traveller_count")]
    return join_locality_and_country(
        select(
            matches,
            *PROPERTY_SUMMARY_COLUMNS,
            Departure.date,
            Departure.nights,
            Departure.airport_iata,
            Departure.tags,
            Departure.supplement_cents_by_board,
            localize_column(Airport.short_name).label("airport_short_name"),
            RoomType.code.label("room_code"),
            localize_column(RoomType.name).label("room_name"),
            DepartureRoom.available_count.label("available_room_count"),
        )
        .join_from(matches, Departure, Departure.id == matches.c.departure_id)
        .join(Departure.airport)
        .join(
            RoomType,
            and_(RoomType.property_key == Departure.property_key, RoomType.code == room_code),
        )
        .join(Departure.rooms.and_(DepartureRoom.room_type_key == RoomType.key))
        .join(Departure.property)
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
