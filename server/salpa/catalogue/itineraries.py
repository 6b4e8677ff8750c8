"""Reads the hotel and the flights of departures, as travellers see them."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import lru_cache
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from salpa.catalogue.departures import HAS_REQUESTED_ID
from salpa.catalogue.flights import compute_flight_duration
from salpa.catalogue.models import Airport, Departure, Property
from salpa.catalogue.property_summaries import (
    PROPERTY_SUMMARY_COLUMNS,
    build_property_summary,
    join_locality_and_country,
)
from salpa.catalogue.schemas import AirportSummary, FlightLeg, PropertySummary
from salpa.catalogue.sql import AnyRow, fetch_rows, localize_column
from salpa.core.language import Language

ArrivalAirport = aliased(Airport, name="arrival_airports")

ONE_MINUTE = timedelta(minutes=1)


@dataclass(frozen=True)
class Itinerary:
    property: PropertySummary
    beach: str | None
    amenities: list[str]
    airport: AirportSummary
    flights: list[FlightLeg]
    """The outbound and the return leg."""

    def has_ended(self, today: date) -> bool:
        """Whether the return flight landed before `today`. It may leave after the return date."""
        return self.flights[-1].arrive.date() < today


class ZonedAirport(NamedTuple):
    summary: AirportSummary
    time_zone: str


def select_airport_record(airport: type[Airport]) -> ColumnElement[Any]:
    """Select the arguments of `build_airport` as one column."""
    names = map(localize_column, (airport.name, airport.short_name, airport.city))
    return func.row(airport.iata, *names, airport.time_zone)


# The few airports recur throughout a list. Every field is in the key, so none can be stale.
@lru_cache
def build_airport(iata: str, name: str, short_name: str, city: str, time_zone: str) -> ZonedAirport:
    summary = AirportSummary(iata=iata, name=name, short_name=short_name, city=city)
    return ZonedAirport(summary, time_zone)


SELECT_ITINERARIES = join_locality_and_country(
    select(
        Departure.id,
        Departure.flights,
        *PROPERTY_SUMMARY_COLUMNS,
        localize_column(Property.beach).label("beach"),
        Property.amenities,
        select_airport_record(Airport).label("airport"),
        select_airport_record(ArrivalAirport).label("arrival_airport"),
    )
    .join(Departure.airport)
    .join(Departure.arrival_airport.of_type(ArrivalAirport))
    .join(Departure.property)
    .where(HAS_REQUESTED_ID)
)


def build_flight_leg(flight: dict[str, Any], start: ZonedAirport, end: ZonedAirport) -> FlightLeg:
    depart = datetime.fromisoformat(flight["depart"])
    arrive = datetime.fromisoformat(flight["arrive"])
    duration = compute_flight_duration(depart, start.time_zone, arrive, end.time_zone)
    return FlightLeg(
        direction=flight["direction"],
        depart=depart,
        arrive=arrive,
        stops=flight["stops"],
        carrier=flight["carrier"],
        from_airport=start.summary,
        to_airport=end.summary,
        arrival_day_offset=(arrive.date() - depart.date()).days,
        duration_minutes=duration // ONE_MINUTE,
    )


def build_itinerary(row: AnyRow) -> Itinerary:
    origin, destination = build_airport(*row.airport), build_airport(*row.arrival_airport)
    outbound_flight, return_flight = row.flights
    return Itinerary(
        property=build_property_summary(row),
        beach=row.beach,
        amenities=row.amenities,
        airport=origin.summary,
        flights=[
            build_flight_leg(outbound_flight, origin, destination),
            build_flight_leg(return_flight, destination, origin),
        ],
    )


async def load_itineraries(
    session: AsyncSession, departure_ids: Iterable[int], language: Language
) -> dict[int, Itinerary]:
    """Return the itinerary of each departure that exists, by id, in one statement."""
    parameters = {"departure_ids": list(departure_ids), "language": language}
    rows = await fetch_rows(session, SELECT_ITINERARIES, parameters)
    return {row.id: build_itinerary(row) for row in rows}


async def load_itinerary(session: AsyncSession, departure_id: int, language: Language) -> Itinerary:
    """Return the itinerary of `departure_id`, which must exist."""
    return (await load_itineraries(session, [departure_id], language))[departure_id]


async def find_current_departure_ids(
    session: AsyncSession, departure_ids: Iterable[int], today: date
) -> set[int]:
    """Return those of `departure_ids` whose trip has not ended."""
    itineraries = await load_itineraries(session, departure_ids, Language.IT)
    return {key for key, itinerary in itineraries.items() if not itinerary.has_ended(today)}
