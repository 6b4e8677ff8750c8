"""The current price and availability of favourites."""

from datetime import date, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.enums import UnbookableReason
from salpa.catalogue.itineraries import Itinerary, load_itineraries
from salpa.core.clock import get_business_date
from salpa.core.language import Language
from salpa.favourites.schemas import FavouritePrices, FavouriteSelection, PricedFavourite
from salpa.pricing.plans import PaymentPlan, build_schedule, list_unavailable_plans
from salpa.quotes.availability import find_departure_reason
from salpa.quotes.selections import PricedSelection, Selection, price_selections


def compute_deposit_cents(priced: PricedSelection, today: date) -> int | None:
    if priced.total_cents is None:
        return None
    plan_arguments = (priced.total_cents, today, priced.departure.date)
    if any(entry.plan is PaymentPlan.DEPOSIT for entry in list_unavailable_plans(*plan_arguments)):
        return None
    return build_schedule(PaymentPlan.DEPOSIT, *plan_arguments)[0].amount_cents


def find_favourite_reason(
    item: FavouriteSelection, priced: PricedSelection, today: date
) -> UnbookableReason | None:
    """Return `option_unavailable` if the party can still book another room or board."""
    if priced.unbookable_reason is None:
        return None
    departure_reason = find_departure_reason(priced.departure, item.party, today)
    return departure_reason or UnbookableReason.OPTION_UNAVAILABLE


def build_priced_favourite(
    item: FavouriteSelection,
    priced: PricedSelection,
    itinerary: Itinerary,
    today: date,
    language: Language,
) -> PricedFavourite:
    departure, room = priced.departure, priced.room
    return PricedFavourite(
        departure_id=departure.id,
        property=itinerary.property,
        date=departure.date,
        return_date=departure.return_date,
        nights=departure.nights,
        airport_iata=itinerary.airport.iata,
        airport_short_name=itinerary.airport.short_name,
        flights=itinerary.flights,
        room_code=item.room_code,
        room_name=room.name[language] if room else None,
        available_room_count=room.available_count if room else 0,
        board=item.board,
        tags=departure.tags,
        price_per_person_cents=priced.price_per_person_cents,
        total_cents=priced.total_cents,
        deposit_cents=compute_deposit_cents(priced, today),
        unbookable_reason=find_favourite_reason(item, priced, today),
        beach=itinerary.beach,
        amenities=itinerary.amenities,
    )


async def load_favourite_prices(
    session: AsyncSession, items: list[FavouriteSelection], now: datetime, language: Language
) -> FavouritePrices:
    today = get_business_date(now)
    selections = [
        Selection(item.departure_id, item.party, item.room_code, item.board) for item in items
    ]
    results = list(zip(items, await price_selections(session, selections, today), strict=True))
    departure_ids = [item.departure_id for item in items]
    itineraries = await load_itineraries(session, departure_ids, language)
    return FavouritePrices(
        checked_at=now,
        items=[
            build_priced_favourite(item, priced, itineraries[item.departure_id], today, language)
            for item, priced in results
            if priced
        ],
        unknown_departure_ids=[item.departure_id for item, priced in results if not priced],
    )
