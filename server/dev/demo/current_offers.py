"""The offers that depend on the current date: last-minute and reference departures."""

from collections.abc import Iterable
from datetime import date, timedelta

from dev.demo.dates import DAYS_PER_WEEK, is_selected_week
from dev.demo.regular_offers import build_rates, build_regular_offer, list_tags
from dev.demo.schedule import DepartureKey, Trip
from dev.demo.schemas import DemoCatalogue
from salpa.catalogue.enums import Tag
from salpa.catalogue.staff_schemas import DepartureInput

# Shorter than the first reference offset, so that a reference date is never already discounted.
LAST_MINUTE_PERIOD = timedelta(days=19)
LAST_MINUTE_INTERVAL_WEEKS = 2
LAST_MINUTE_PRICE_FACTOR = 0.85

# Departures with round prices, one on each side of the payment plans' date limits.
REFERENCE_PROPERTY_ID = "baia-dei-coralli-resort"
REFERENCE_AIRPORT_IATA = "MXP"
REFERENCE_DAY_OFFSETS = (20, 90)
REFERENCE_RATES = {"adult_cents": 80_000, "child_cents": 40_000, "infant_cents": 9_000}
REFERENCE_SEAT_ALLOTMENT = 20_000
REFERENCE_ROOM_ALLOTMENT = 5_000


def is_last_minute(trip: Trip, today: date) -> bool:
    return (
        trip.departure_date <= today + LAST_MINUTE_PERIOD
        and trip.night_count == DAYS_PER_WEEK
        and is_selected_week(trip.departure_date, LAST_MINUTE_INTERVAL_WEEKS, trip.hotel.id)
        and Tag.DEAL not in list_tags(trip)
    )


def build_last_minute_offer(catalogue: DemoCatalogue, trip: Trip) -> DepartureInput:
    offer = build_regular_offer(catalogue, trip)
    rates = build_rates(offer.adult_cents * LAST_MINUTE_PRICE_FACTOR)
    return offer.model_copy(update={**rates, "tags": [Tag.LASTMINUTE, *offer.tags]})


def list_reference_trips(catalogue: DemoCatalogue, today: date) -> list[Trip]:
    hotel = next(item for item in catalogue.properties if item.id == REFERENCE_PROPERTY_ID)
    route = catalogue.routes[hotel.locality_id]
    flight = next(item for item in route.flights if item.airport_iata == REFERENCE_AIRPORT_IATA)
    return [
        Trip(hotel, route, flight, today + timedelta(days=day_offset), DAYS_PER_WEEK)
        for day_offset in REFERENCE_DAY_OFFSETS
    ]


def build_reference_offer(catalogue: DemoCatalogue, trip: Trip) -> DepartureInput:
    offer = build_regular_offer(catalogue, trip).model_copy(update=REFERENCE_RATES)
    offer.tags = []
    offer.seat_allotment = REFERENCE_SEAT_ALLOTMENT
    for room in offer.rooms:
        room.allotment = REFERENCE_ROOM_ALLOTMENT
    return offer


def build_current_offers(
    catalogue: DemoCatalogue, trips: Iterable[Trip], today: date
) -> dict[DepartureKey, DepartureInput]:
    last_minute_offers = {
        trip.key: build_last_minute_offer(catalogue, trip)
        for trip in trips
        if is_last_minute(trip, today)
    }
    reference_offers = {
        trip.key: build_reference_offer(catalogue, trip)
        for trip in list_reference_trips(catalogue, today)
    }
    return last_minute_offers | reference_offers
