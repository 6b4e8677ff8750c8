"""Quotes a selection: its price lines, its total and its payment plans."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import Board
from salpa.catalogue.inventory import create_unbookable_error
from salpa.catalogue.models import Extra
from salpa.catalogue.terms import load_current_terms_version
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language
from salpa.pricing.party import Party, create_party, create_party_from_birth_dates
from salpa.pricing.plans import PlanOffer, list_plan_offers, list_unavailable_plans
from salpa.pricing.price_lines import StoredPriceLine, create_price_line, localize_price_line
from salpa.pricing.totals import (
    PriceLineKind,
    UnitPrices,
    compute_package_charges,
    compute_price_per_person_cents,
    compute_total_cents,
)
from salpa.quotes.availability import find_selection_reason
from salpa.quotes.charges import (
    build_traveller_lines,
    get_unit_prices,
    load_offered_extras,
    price_extra,
)
from salpa.quotes.offerings import DepartureOffering, RoomOffering, load_offering
from salpa.quotes.schemas import Quote, QuoteRequest


@dataclass(frozen=True)
class CalculatedQuote:
    departure: DepartureOffering
    party: Party
    room: RoomOffering
    price_lines: list[StoredPriceLine]
    total_cents: int
    price_per_person_cents: int
    terms_version: int
    plans: list[PlanOffer]


def resolve_party(request: QuoteRequest, return_date: date) -> Party:
    if request.birth_dates:
        return create_party_from_birth_dates(request.birth_dates, return_date)
    return create_party(request.adult_count or 0, request.child_ages)


async def load_selected_extras(
    session: AsyncSession, departure: DepartureOffering, extra_ids: list[str]
) -> list[Extra]:
    if not extra_ids:
        return []
    offered_extras = await load_offered_extras(session, departure)
    if unknown_ids := set(extra_ids) - {extra.id for extra in offered_extras}:
        raise ApiError(
            ErrorCode.OPTION_UNAVAILABLE,
            f"Departure {departure.id} does not offer the extras {sorted(unknown_ids)}",
        )
    return [extra for extra in offered_extras if extra.id in extra_ids]


def build_price_lines(
    party: Party, prices: UnitPrices[int], board: Board, room: RoomOffering, extras: list[Extra]
) -> list[StoredPriceLine]:
    """Return the breakdown. A board or a room without a supplement has no line."""
    charges = compute_package_charges(party.rate_counts, prices)
    supplement_lines = [
        create_price_line(PriceLineKind.BOARD, charges[PriceLineKind.BOARD], board),
        create_price_line(PriceLineKind.ROOM, charges[PriceLineKind.ROOM], room.code, room.name),
    ]
    return [
        *build_traveller_lines(charges),
        *(line for line in supplement_lines if line.amount_cents),
        *(
            create_price_line(PriceLineKind.EXTRA, price_extra(extra, party), extra.id, extra.name)
            for extra in extras
        ),
    ]


async def calculate_quote(
    session: AsyncSession, request: QuoteRequest, today: date
) -> CalculatedQuote:
    """Price `request` from the current catalogue, or raise the reason that prevents it."""
    departure = await load_offering(session, request.departure_id)
    party = resolve_party(request, departure.return_date)
    if reason := find_selection_reason(departure, party, request.room_code, request.board, today):
        raise create_unbookable_error(departure.id, reason)

    room = departure.rooms_by_code[request.room_code]
    extras = await load_selected_extras(session, departure, request.extra_ids)
    prices = get_unit_prices(
        departure, departure.board_supplements[request.board], room.supplement_cents
    )
    extra_charges = [price_extra(extra, party) for extra in extras]
    package_cents = compute_total_cents(party.rate_counts, prices)
    total_cents = compute_total_cents(party.rate_counts, prices, extra_charges)
    return CalculatedQuote(
        departure=departure,
        party=party,
        room=room,
        price_lines=build_price_lines(party, prices, request.board, room, extras),
        total_cents=total_cents,
        price_per_person_cents=compute_price_per_person_cents(package_cents, party.seat_count),
        terms_version=await load_current_terms_version(session),
        plans=list_plan_offers(total_cents, today, departure.date),
    )


def build_quote(quote: CalculatedQuote, today: date, language: Language) -> Quote:
    return Quote(
        today=today,
        adult_count=quote.party.adult_count,
        child_ages=list(quote.party.child_ages),
        price_lines=[localize_price_line(line, language) for line in quote.price_lines],
        total_cents=quote.total_cents,
        price_per_person_cents=quote.price_per_person_cents,
        terms_version=quote.terms_version,
        plans=quote.plans,
        unavailable_plans=list_unavailable_plans(quote.total_cents, today, quote.departure.date),
    )
