"""Converts demo records to the inputs that staff would publish."""

from datetime import date, timedelta
from random import Random

from dev.demo.pictures import PictureIds
from dev.demo.schemas import DemoCatalogue
from salpa.catalogue.staff_schemas import DestinationInput, PropertyInput, ReviewInput
from salpa.discovery.staff_schemas import TourInput

MIN_REVIEW_AGE_DAYS = 5
MAX_REVIEW_AGE_DAYS = 330


def build_destination_inputs(
    catalogue: DemoCatalogue, picture_ids: PictureIds
) -> list[DestinationInput]:
    return [
        DestinationInput.model_validate(
            {**destination.staff_fields, "picture_id": picture_ids[destination.picture]}
        )
        for destination in catalogue.destinations
    ]


def build_property_inputs(catalogue: DemoCatalogue, picture_ids: PictureIds) -> list[PropertyInput]:
    room_types = {room_type.code: room_type for room_type in catalogue.room_types}
    return [
        PropertyInput.model_validate(
            {
                **hotel.staff_fields,
                "locality_id": hotel.locality_id,
                "stars": hotel.stars,
                "photo_ids": [picture_ids[name] for name in hotel.pictures],
                "included_services": [catalogue.services[key] for key in hotel.services],
                "room_types": [room_types[code] for code in hotel.room_supplement_euros],
            }
        )
        for hotel in catalogue.properties
    ]


def compute_review_date(author_name: str, today: date) -> date:
    age_days = Random(author_name).randint(MIN_REVIEW_AGE_DAYS, MAX_REVIEW_AGE_DAYS)
    return today - timedelta(days=age_days)


def build_review_inputs(catalogue: DemoCatalogue, today: date) -> list[ReviewInput]:
    return [
        ReviewInput(
            id=f"{hotel.id}-{number}",
            property_id=hotel.id,
            date=compute_review_date(review.author_name, today),
            **review.model_dump(),
        )
        for hotel in catalogue.properties
        for number, review in enumerate(hotel.reviews, start=1)
    ]


def build_tour_inputs(catalogue: DemoCatalogue, picture_ids: PictureIds) -> list[TourInput]:
    return [
        TourInput.model_validate(
            {
                **tour.staff_fields,
                "picture_id": picture_ids[tour.picture],
                "inclusions": [catalogue.services[key] for key in tour.services],
            }
        )
        for tour in catalogue.tours
    ]
