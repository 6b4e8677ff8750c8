"""Flight legs, whose times are local to their airports."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from salpa.catalogue.models import Airport, Departure
from salpa.catalogue.schemas import AirportSummary, FlightLeg
from salpa.catalogue.serializers import build_airport_summary
from salpa.catalogue.staff_schemas import FlightInput
from salpa.core.language import Language


def convert_to_utc(local_time: datetime, airport: Airport) -> datetime:
    return local_time.replace(tzinfo=ZoneInfo(airport.time_zone)).astimezone(UTC)


def compute_flight_duration(
    flight: FlightInput, from_airport: Airport, to_airport: Airport
) -> timedelta:
    return convert_to_utc(flight.arrive, to_airport) - convert_to_utc(flight.depart, from_airport)


def build_flight_leg(
    flight: FlightInput,
    duration: timedelta,
    from_airport: AirportSummary,
    to_airport: AirportSummary,
) -> FlightLeg:
    return FlightLeg(
        direction=flight.direction,
        depart=flight.depart,
        arrive=flight.arrive,
        stops=flight.stops,
        carrier=flight.carrier,
        from_airport=from_airport,
        to_airport=to_airport,
        arrival_day_offset=(flight.arrive.date() - flight.depart.date()).days,
        duration_minutes=duration // timedelta(minutes=1),
    )


def build_flight_legs(departure: Departure, language: Language) -> list[FlightLeg]:
    """Return the outbound and the return leg. Both airports of `departure` must be loaded."""
    outbound_flight, return_flight = map(FlightInput.model_validate, departure.flights)
    origin, destination = departure.airport, departure.arrival_airport
    outbound_duration = compute_flight_duration(outbound_flight, origin, destination)
    return_duration = compute_flight_duration(return_flight, destination, origin)
    origin_summary = build_airport_summary(origin, language)
    destination_summary = build_airport_summary(destination, language)
    return [
        build_flight_leg(outbound_flight, outbound_duration, origin_summary, destination_summary),
        build_flight_leg(return_flight, return_duration, destination_summary, origin_summary),
    ]


def has_trip_ended(departure: Departure, today: date) -> bool:
    """Whether the return flight landed before `today`. It may leave after the return date."""
    return FlightInput.model_validate(departure.flights[-1]).arrive.date() < today
