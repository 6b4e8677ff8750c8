"""Reads properties and their reviews."""

from collections.abc import Iterable

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, undefer_group

from salpa.catalogue.enums import Amenity
from salpa.catalogue.models import Property, Review
from salpa.catalogue.property_summaries import (
    PROPERTY_SUMMARY_COLUMNS,
    build_property_summary,
    join_locality_and_country,
)
from salpa.catalogue.schemas import PropertyDetail, PropertyReview, ReviewPage
from salpa.catalogue.serializers import (
    build_picture,
    build_room_type_detail,
    localize_optional_text,
)
from salpa.catalogue.sql import fetch_rows, match_any
from salpa.core.errors import ApiError, ErrorCode
from salpa.core.language import Language

FIRST_REVIEW_COUNT = 3

SELECT_PROPERTY = (
    select(Property)
    .where(Property.id == bindparam("property_id"))
    .options(undefer_group("details"), joinedload(Property.room_types))
)
SELECT_SUMMARY = join_locality_and_country(
    select(*PROPERTY_SUMMARY_COLUMNS).where(Property.id == bindparam("property_id"))
)
SELECT_REVIEW_COUNT = (
    select(func.count(Review.id))
    .outerjoin_from(Property, Review)
    .where(Property.id == bindparam("property_id"))
    .group_by(Property.id)
)
SELECT_REVIEWS = (
    select(Review)
    .where(Review.property_id == bindparam("property_id"))
    .order_by(Review.date.desc(), Review.id)
    .limit(bindparam("limit"))
    .offset(bindparam("offset"))
)


def create_not_found_error(property_id: str) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"Property {property_id!r} does not exist")


async def load_properties(
    session: AsyncSession, property_ids: Iterable[str]
) -> dict[str, Property]:
    """Return the properties that exist, by id, with their room types."""
    properties = await session.scalars(
        select(Property)
        .where(match_any(Property.id, set(property_ids)))
        .options(joinedload(Property.room_types))
        .execution_options(populate_existing=True)
    )
    return {property.id: property for property in properties.unique()}


async def load_property(session: AsyncSession, property_id: str) -> Property:
    """Return the property with all its details, or raise `not_found`."""
    properties = await session.scalars(SELECT_PROPERTY, {"property_id": property_id})
    if property := properties.unique().one_or_none():
        return property
    raise create_not_found_error(property_id)


def build_review(review: Review, language: Language) -> PropertyReview:
    return PropertyReview(
        id=review.id,
        author_name=review.author_name,
        score=review.score,
        text=review.text[language],
        date=review.date,
    )


async def load_review_page(
    session: AsyncSession, property_id: str, language: Language, limit: int, offset: int = 0
) -> ReviewPage:
    """Return reviews, newest first, or raise `not_found` for an unknown property."""
    total_count = await session.scalar(SELECT_REVIEW_COUNT, {"property_id": property_id})
    if total_count is None:
        raise create_not_found_error(property_id)
    reviews = await session.scalars(
        SELECT_REVIEWS, {"property_id": property_id, "limit": limit, "offset": offset}
    )
    return ReviewPage(
        total_count=total_count, items=[build_review(review, language) for review in reviews]
    )


async def load_property_detail(
    session: AsyncSession, property_id: str, language: Language
) -> PropertyDetail:
    property = await load_property(session, property_id)
    parameters = {"property_id": property_id, "language": language}
    [summary_row] = await fetch_rows(session, SELECT_SUMMARY, parameters)
    return PropertyDetail(
        **dict(build_property_summary(summary_row)),
        description=property.description[language],
        beach=localize_optional_text(property.beach, language),
        pools=localize_optional_text(property.pools, language),
        restaurants=localize_optional_text(property.restaurants, language),
        included_services=[service[language] for service in property.included_services],
        amenities=[Amenity(amenity) for amenity in property.amenities],
        is_seaside=property.is_seaside,
        photos=[build_picture(photo_id) for photo_id in property.photo_ids],
        room_types=[build_room_type_detail(room, language) for room in property.room_types],
        reviews=await load_review_page(session, property_id, language, FIRST_REVIEW_COUNT),
    )
