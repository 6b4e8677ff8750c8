from typing import Annotated

from fastapi import APIRouter, Path, Response

from salpa.catalogue.field_types import PictureId
from salpa.catalogue.parameters import CountryCodeQuery, PropertyIdPath
from salpa.catalogue.pictures import PictureSize, read_picture
from salpa.catalogue.properties import load_property_detail, load_review_page
from salpa.catalogue.schemas import PropertyDetail, ReviewPage, TermsDetail
from salpa.catalogue.terms import load_terms
from salpa.context import Context, ReadSession
from salpa.core.language import RequestLanguage
from salpa.core.schemas import IntegerId, PageOffset, PageSize

router = APIRouter(tags=["catalogue"])


@router.get("/properties/{propertyId}")
async def get_property(
    property_id: PropertyIdPath, session: ReadSession, language: RequestLanguage
) -> PropertyDetail:
    return await load_property_detail(session, property_id, language)


@router.get("/properties/{propertyId}/reviews")
async def list_reviews(
    property_id: PropertyIdPath,
    session: ReadSession,
    language: RequestLanguage,
    limit: PageSize = 20,
    offset: PageOffset = 0,
) -> ReviewPage:
    return await load_review_page(session, property_id, language, limit, offset)


@router.get("/terms")
async def get_terms(
    session: ReadSession,
    language: RequestLanguage,
    version: IntegerId | None = None,
    country_code: CountryCodeQuery = None,
) -> TermsDetail:
    """Return the current terms or those of `version`, with a country's entry requirements."""
    return await load_terms(session, language, version, country_code)


@router.get("/media/{pictureId}/{size}.webp", response_class=Response)
async def get_picture(
    picture_id: Annotated[PictureId, Path(alias="pictureId")], size: PictureSize, context: Context
) -> Response:
    """Return a picture. Its path holds the hash of its content, so it never changes."""
    return Response(
        await read_picture(context.services.file_storage, picture_id, size),
        media_type="image/webp",
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
