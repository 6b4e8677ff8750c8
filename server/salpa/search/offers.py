"""Finds the bookable offers that match search criteria."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import Board
from salpa.catalogue.models import decode_board_supplements
from salpa.catalogue.property_summaries import build_property_summary
from salpa.catalogue.sql import AnyRow, fetch_rows
from salpa.core.language import Language
from salpa.pricing.totals import compute_price_per_person_cents
from salpa.search.criteria import DEFAULT_PAGE_SIZE, PropertyDeparturesQuery, SearchCriteria
from salpa.search.filters import SearchFilter, create_search_filter
from salpa.search.offer_statements import (
    build_all_offers_statement,
    build_first_page_statement,
    build_page_statement,
)
from salpa.search.schemas import Offer, OfferPage


def find_cheapest_board(
    supplement_cents_by_board: list[int | None], requested_boards: list[Board]
) -> Board:
    supplements = decode_board_supplements(supplement_cents_by_board)
    boards = [board for board in supplements if board in requested_boards or not requested_boards]
    return min(boards, key=lambda board: supplements[board])


def build_offer(row: AnyRow, search_filter: SearchFilter) -> Offer:
    return Offer(
        departure_id=row.departure_id,
        property=build_property_summary(row),
        date=row.date,
        nights=row.nights,
        airport_iata=row.airport_iata,
        airport_short_name=row.airport_short_name,
        room_code=row.room_code,
        room_name=row.room_name,
        board=find_cheapest_board(row.supplement_cents_by_board, search_filter.boards),
        tags=row.tags,
        available_room_count=row.available_room_count,
        price_per_person_cents=compute_price_per_person_cents(
            row.total_cents, search_filter.party.seat_count
        ),
        total_cents=row.total_cents,
    )


async def search_offers(
    session: AsyncSession,
    criteria: SearchCriteria,
    today: date,
    language: Language,
    limit: int = DEFAULT_PAGE_SIZE,
    offset: int = 0,
) -> OfferPage:
    """Return one page of properties, each with its cheapest offer."""
    search_filter = create_search_filter(criteria, today)
    statement = build_page_statement(search_filter.key, criteria.sort)
    parameters = {
        **search_filter.parameters,
        "language": language,
        "limit": limit,
        "offset": offset,
    }
    rows = await fetch_rows(session, statement, parameters)
    if offset and not rows:
        # A page past the end has no row to carry the count.
        first_page = await search_offers(session, criteria, today, language, limit=1)
        return OfferPage(total_count=first_page.total_count, items=[])
    return OfferPage(
        total_count=rows[0].total_count if rows else 0,
        items=[build_offer(row, search_filter) for row in rows],
    )


async def list_first_offers(
    session: AsyncSession, criteria: SearchCriteria, today: date, language: Language, limit: int
) -> list[Offer]:
    """Return the first items of `search_offers`, without the cost of counting the rest."""
    search_filter = create_search_filter(criteria, today)
    statement = build_first_page_statement(search_filter.key, criteria.sort)
    parameters = {**search_filter.parameters, "language": language, "limit": limit, "offset": 0}
    rows = await fetch_rows(session, statement, parameters)
    return [build_offer(row, search_filter) for row in rows]


async def list_property_offers(
    session: AsyncSession,
    property_id: str,
    query: PropertyDeparturesQuery,
    today: date,
    language: Language,
) -> list[Offer]:
    """Return an offer for each airport and night count of one property on one date."""
    criteria = SearchCriteria(
        **query.model_dump(exclude={"date"}),
        destination_id=property_id,
        date_from=query.date,
        date_to=query.date,
    )
    search_filter = create_search_filter(criteria, today)
    statement = build_all_offers_statement(search_filter.key)
    rows = await fetch_rows(session, statement, {**search_filter.parameters, "language": language})
    return [build_offer(row, search_filter) for row in rows]
