"""Reads tours and their itineraries."""

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.core.language import Language
from salpa.discovery.listings import build_listing_summary, load_listing, load_listing_page
from salpa.discovery.models import Tour
from salpa.discovery.schemas import ListingFilter, TourDay, TourDetail, TourPage, TourSummary


def build_tour_summary(tour: Tour, language: Language) -> TourSummary:
    return TourSummary(
        **dict(build_listing_summary(tour, language)),
        price_from_cents=tour.price_from_cents,
        day_count=len(tour.itinerary),
    )


async def load_tour_page(
    session: AsyncSession, filters: ListingFilter, language: Language
) -> TourPage:
    page, tours = await load_listing_page(session, Tour, filters, language)
    items = [build_tour_summary(tour, language) for tour in tours]
    return TourPage(**dict(page), items=items)


async def load_tour_detail(session: AsyncSession, tour_id: str, language: Language) -> TourDetail:
    tour = await load_listing(session, Tour, tour_id)
    return TourDetail(
        **dict(build_tour_summary(tour, language)),
        itinerary=[
            TourDay(
                day_number=day_number,
                title=day["title"][language],
                description=day["description"][language],
            )
            for day_number, day in enumerate(tour.itinerary, start=1)
        ],
        inclusions=[inclusion[language] for inclusion in tour.inclusions],
    )
