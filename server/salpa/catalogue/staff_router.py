"""Staff endpoints of the catalogue.

Publishing and withdrawing departures affect bookings, so the bookings domain serves those two.
"""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Query, UploadFile

from salpa.catalogue.departure_management import (
    build_staff_departure,
    change_prices,
    load_staff_departure_page,
    restore_departure,
)
from salpa.catalogue.departure_schemas import (
    PriceChangeInput,
    StaffDeparture,
    StaffDepartureFilter,
    StaffDeparturePage,
)
from salpa.catalogue.departures import load_departure
from salpa.catalogue.models import Review
from salpa.catalogue.parameters import DepartureIdPath, PropertyIdPath
from salpa.catalogue.pictures import store_picture
from salpa.catalogue.publishing.content import (
    delete_record,
    publish_airports,
    publish_extras,
    publish_reviews,
)
from salpa.catalogue.publishing.destinations import publish_destinations
from salpa.catalogue.publishing.photos import append_photo, replace_photos
from salpa.catalogue.publishing.properties import publish_properties
from salpa.catalogue.serializers import build_picture
from salpa.catalogue.staff_schemas import (
    AirportBatch,
    DestinationBatch,
    ExtraBatch,
    Gallery,
    GalleryInput,
    PropertyBatch,
    PublicationResult,
    ReviewBatch,
    TermsInput,
    TermsPublication,
    UploadedPicture,
)
from salpa.catalogue.terms import publish_terms
from salpa.context import Context, ReadSession, WriteSession
from salpa.core.schemas import Slug

router = APIRouter(tags=["staff: catalogue"])


@router.put("/destinations")
async def publish_destination_batch(
    body: DestinationBatch, session: WriteSession
) -> PublicationResult:
    await publish_destinations(session, body.items)
    return PublicationResult(published_count=len(body.items))


@router.put("/airports")
async def publish_airport_batch(body: AirportBatch, session: WriteSession) -> PublicationResult:
    await publish_airports(session, body.items)
    return PublicationResult(published_count=len(body.items))


@router.put("/properties")
async def publish_property_batch(body: PropertyBatch, session: WriteSession) -> PublicationResult:
    await publish_properties(session, body.items)
    return PublicationResult(published_count=len(body.items))


@router.put("/extras")
async def publish_extra_batch(body: ExtraBatch, session: WriteSession) -> PublicationResult:
    await publish_extras(session, body.items)
    return PublicationResult(published_count=len(body.items))


@router.put("/reviews")
async def publish_review_batch(body: ReviewBatch, session: WriteSession) -> PublicationResult:
    await publish_reviews(session, body.items)
    return PublicationResult(published_count=len(body.items))


@router.delete("/reviews/{reviewId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_review(
    review_id: Annotated[Slug, Path(alias="reviewId")], session: WriteSession
) -> None:
    await delete_record(session, Review.id, review_id)


@router.put("/terms")
async def publish_terms_version(
    body: TermsInput, session: WriteSession, context: Context
) -> TermsPublication:
    """Publish a new version, unless the text equals the current one."""
    return TermsPublication(version=await publish_terms(session, body, context.get_now()))


@router.post("/pictures")
async def upload_picture(
    file: UploadFile, session: WriteSession, context: Context
) -> UploadedPicture:
    """Store a JPEG, PNG or WebP file. Its id then serves as a `pictureId` or in `photoIds`."""
    picture_id = await store_picture(session, context.services.file_storage, file.file)
    return UploadedPicture(id=picture_id, **dict(build_picture(picture_id)))


@router.post("/properties/{propertyId}/photos")
async def upload_property_photo(
    property_id: PropertyIdPath, file: UploadFile, session: WriteSession, context: Context
) -> Gallery:
    """Store a picture and add it at the end of the property's gallery."""
    picture_id = await store_picture(session, context.services.file_storage, file.file)
    return Gallery(photo_ids=await append_photo(session, property_id, picture_id))


@router.put("/properties/{propertyId}/photos")
async def replace_property_photos(
    property_id: PropertyIdPath, body: GalleryInput, session: WriteSession
) -> Gallery:
    """Reorder or remove photos."""
    await replace_photos(session, property_id, body.photo_ids)
    return Gallery(photo_ids=body.photo_ids)


@router.get("/departures")
async def list_staff_departures(
    filters: Annotated[StaffDepartureFilter, Query()], session: ReadSession
) -> StaffDeparturePage:
    return await load_staff_departure_page(session, filters)


@router.get("/departures/{departureId}")
async def get_staff_departure(
    departure_id: DepartureIdPath, session: ReadSession
) -> StaffDeparture:
    return build_staff_departure(await load_departure(session, departure_id))


@router.patch("/departures/{departureId}/prices")
async def change_departure_prices(
    departure_id: DepartureIdPath, body: PriceChangeInput, session: WriteSession
) -> StaffDeparture:
    return await change_prices(session, departure_id, body)


@router.delete("/departures/{departureId}/withdrawal")
async def restore_withdrawn_departure(
    departure_id: DepartureIdPath, session: WriteSession
) -> StaffDeparture:
    return await restore_departure(session, departure_id)
