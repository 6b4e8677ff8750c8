"""The queries that experiences and tours share."""

from collections.abc import Sequence
from typing import TypeVar

from babel import Locale
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import Destination
from salpa.catalogue.serializers import build_optional_picture
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language
from salpa.discovery.models import Listing
from salpa.discovery.schemas import ListingCountry, ListingFilter, ListingPage, ListingSummary

ListingModel = TypeVar("ListingModel", bound=Listing)


def get_country_name(country_code: str, language: Language) -> str:
    """Return the CLDR name: a destination's would be ambiguous where several share the code."""
    return str(Locale(language).territories.get(country_code, country_code))


async def load_listing(
    session: AsyncSession, model: type[ListingModel], listing_id: str
) -> ListingModel:
    if listing := await session.get(model, listing_id):
        return listing
    raise ApiError(ErrorCode.NOT_FOUND, f"{model.__name__} {listing_id!r} does not exist")


async def load_countries(
    session: AsyncSession, model: type[Listing], language: Language
) -> list[ListingCountry]:
    countries = [
        ListingCountry(country_code=code, name=get_country_name(code, language))
        for code in await session.scalars(select(model.country_code).distinct())
    ]
    return sorted(countries, key=lambda country: country.name)


async def load_listing_page(
    session: AsyncSession, model: type[ListingModel], filters: ListingFilter, language: Language
) -> tuple[ListingPage, Sequence[ListingModel]]:
    matches = select(model)
    if filters.country_code:
        matches = matches.where(model.country_code == filters.country_code)
    if filters.region:
        country_codes = select(Destination.country_code).where(Destination.region == filters.region)
        matches = matches.where(model.country_code.in_(country_codes))
    page = ListingPage(
        total_count=await session.scalar(select(func.count()).select_from(matches.subquery())),
        countries=await load_countries(session, model, language),
    )
    ordered = matches.order_by(model.country_code, model.id)
    listings = await session.scalars(ordered.limit(filters.limit).offset(filters.offset))
    return page, listings.all()


def build_listing_summary(listing: Listing, language: Language) -> ListingSummary:
    return ListingSummary(
        id=listing.id,
        country_code=listing.country_code,
        country_name=get_country_name(listing.country_code, language),
        name=listing.name[language],
        description=listing.description[language],
        picture=build_optional_picture(listing.picture_id),
    )
