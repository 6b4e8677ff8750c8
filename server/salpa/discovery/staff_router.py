from http import HTTPStatus

from fastapi import APIRouter

from salpa.catalogue.publishing.content import delete_record
from salpa.catalogue.staff_schemas import PublicationResult
from salpa.context import WriteSession
from salpa.discovery.models import Experience, Tour
from salpa.discovery.publishing import publish_experiences, publish_tours
from salpa.discovery.router import ExperienceIdPath, TourIdPath
from salpa.discovery.staff_schemas import ExperienceBatch, TourBatch

router = APIRouter(tags=["staff: discovery"])


@router.put("/experiences")
async def publish_experience_batch(
    body: ExperienceBatch, session: WriteSession
) -> PublicationResult:
    await publish_experiences(session, body.items)
    return PublicationResult(published_count=len(body.items))


@router.delete("/experiences/{experienceId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_experience(experience_id: ExperienceIdPath, session: WriteSession) -> None:
    await delete_record(session, Experience.id, experience_id)


@router.put("/tours")
async def publish_tour_batch(body: TourBatch, session: WriteSession) -> PublicationResult:
    await publish_tours(session, body.items)
    return PublicationResult(published_count=len(body.items))


@router.delete("/tours/{tourId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_tour(tour_id: TourIdPath, session: WriteSession) -> None:
    await delete_record(session, Tour.id, tour_id)
