"""Publishes the departures that are missing or outdated on the current date."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.current_offers import build_current_offers
from dev.demo.regular_offers import build_regular_offer
from dev.demo.schedule import DepartureKey, generate_trips
from dev.demo.schemas import DemoCatalogue
from salpa.catalogue.departure_management import build_staff_departure
from salpa.catalogue.departures import load_departures
from salpa.catalogue.field_types import MAX_BATCH_SIZE
from salpa.catalogue.models import Departure, Property
from salpa.catalogue.publishing.departures import publish_departures
from salpa.catalogue.staff_schemas import DepartureInput


async def load_departure_ids(session: AsyncSession, today: date) -> dict[DepartureKey, int]:
    rows = await session.execute(
        select(Departure.id, Property.id, Departure.airport_iata, Departure.date, Departure.nights)
        .join(Departure.property)
        .where(Departure.date > today)
    )
    return {
        (property_id, airport_iata, departure_date, night_count): departure_id
        for departure_id, property_id, airport_iata, departure_date, night_count in rows
    }


def build_stored_offer(departure: Departure) -> DepartureInput:
    """Return the input that would publish `departure` as it is stored."""
    fields = build_staff_departure(departure).model_dump()
    offer = DepartureInput.model_validate(fields, extra="ignore")
    offer.rooms.sort(key=lambda room: room.code)
    return offer


async def list_pending_offers(
    session: AsyncSession, catalogue: DemoCatalogue, today: date
) -> list[DepartureInput]:
    """Return the missing departures, and the current offers that replace a regular one.

    A stored departure that differs from its regular offer was changed by staff or by an earlier
    run, and is not replaced.
    """
    trips = {trip.key: trip for trip in generate_trips(catalogue, today)}
    current_offers = build_current_offers(catalogue, trips.values(), today)
    stored_ids = await load_departure_ids(session, today)
    stored = await load_departures(
        session, (stored_ids[key] for key in current_offers if key in stored_ids)
    )

    def is_regular(key: DepartureKey) -> bool:
        stored_offer = build_stored_offer(stored[stored_ids[key]])
        return key in trips and stored_offer == build_regular_offer(catalogue, trips[key])

    missing_regular_offers = [
        build_regular_offer(catalogue, trip)
        for key, trip in trips.items()
        if key not in stored_ids and key not in current_offers
    ]
    return missing_regular_offers + [
        offer for key, offer in current_offers.items() if key not in stored_ids or is_regular(key)
    ]


async def seed_departures(session: AsyncSession, catalogue: DemoCatalogue, today: date) -> None:
    offers = await list_pending_offers(session, catalogue, today)
    for start_index in range(0, len(offers), MAX_BATCH_SIZE):
        await publish_departures(session, offers[start_index : start_index + MAX_BATCH_SIZE])
