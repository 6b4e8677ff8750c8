from typing import Annotated

from fastapi import APIRouter, Path, Query

from salpa.context import Context, ReadSession
from salpa.core.language import RequestLanguage
from salpa.core.schemas import Slug
from salpa.discovery.experiences import load_experience_detail, load_experience_page
from salpa.discovery.schemas import (
    ExperienceDetail,
    ExperiencePage,
    ListingFilter,
    TourDetail,
    TourPage,
)
from salpa.discovery.tours import load_tour_detail, load_tour_page

router = APIRouter(tags=["discovery"])

ExperienceIdPath = Annotated[Slug, Path(alias="experienceId")]
TourIdPath = Annotated[Slug, Path(alias="tourId")]
ListingQuery = Annotated[ListingFilter, Query()]


@router.get("/experiences")
async def list_experiences(
    filters: ListingQuery, session: ReadSession, context: Context, language: RequestLanguage
) -> ExperiencePage:
    return await load_experience_page(session, filters, context.get_today(), language)


@router.get("/experiences/{experienceId}")
async def get_experience(
    experience_id: ExperienceIdPath,
    session: ReadSession,
    context: Context,
    language: RequestLanguage,
) -> ExperienceDetail:
    return await load_experience_detail(session, experience_id, context.get_today(), language)


@router.get("/tours")
async def list_tours(
    filters: ListingQuery, session: ReadSession, language: RequestLanguage
) -> TourPage:
    return await load_tour_page(session, filters, language)


@router.get("/tours/{tourId}")
async def get_tour(
    tour_id: TourIdPath, session: ReadSession, language: RequestLanguage
) -> TourDetail:
    return await load_tour_detail(session, tour_id, language)
