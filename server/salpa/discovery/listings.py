"""The queries that experiences and tours share."""

from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from salpa.catalogue.enums import DestinationLevel
from salpa.catalogue.models import Destination
from salpa.catalogue.serializers import build_optional_picture
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language
from salpa.discovery.models import Listing
from salpa.discovery.schemas import ListingCountry, ListingFilter, ListingPage, ListingSummary

ListingModel = TypeVar("ListingModel", bound=Listing)

IS_COUNTRY = Destination.level == DestinationLevel.COUNTRY


def select_listings(model: type[ListingModel], language: Language) -> Select[ListingModel, str]:
    """Select each listing with the name of its country."""
    return select(model, Destination.name[language.value].as_string()).join_from(
        model, Destination, (Destination.country_code == model.country_code) & IS_COUNTRY
    )


async def load_listing(
    session: AsyncSession, model: type[ListingModel], listing_id: str, language: Language
) -> Row[ListingModel, str]:
    rows = await session.execute(select_listings(model, language).where(model.id == listing_id))
    if row := rows.one_or_none():
        return row
    raise ApiError(ErrorCode.NOT_FOUND, f"{model.__name__} {listing_id!r} does not exist")


async def load_countries(
    session: AsyncSession, model: type[Listing], language: Language
) -> list[ListingCountry]:
    name = Destination.name[language.value].as_string().label("country_name")
    rows = await session.execute(
        select(Destination.country_code, name)
        .where(IS_COUNTRY, Destination.country_code.in_(select(model.country_code)))
        .order_by(name)
    )
    return [ListingCountry(country_code=row.country_code, name=row.country_name) for row in rows]


async def load_listing_page(
    session: AsyncSession, model: type[ListingModel], filters: ListingFilter, language: Language
) -> tuple[ListingPage, Sequence[Row[ListingModel, str]]]:
    matches = select_listings(model, language)
    if filters.country_code:
        matches = matches.where(model.country_code == filters.country_code)
    if filters.region:
        member = aliased(Destination)
        country_codes = select(member.country_code).where(member.region == filters.region)
        matches = matches.where(model.country_code.in_(country_codes))
    page = ListingPage(
        total_count=await session.scalar(select(func.count()).select_from(matches.subquery())),
        countries=await load_countries(session, model, language),
    )
    ordered = matches.order_by(Destination.name[language.value], model.id)
    rows = await session.execute(ordered.limit(filters.limit).offset(filters.offset))
    return page, rows.all()


def build_listing_summary(
    listing: Listing, country_name: str, language: Language
) -> ListingSummary:
    return ListingSummary(
        id=listing.id,
        country_code=listing.country_code,
        country_name=country_name,
        name=listing.name[language],
        description=listing.description[language],
        picture=build_optional_picture(listing.picture_id),
    )
