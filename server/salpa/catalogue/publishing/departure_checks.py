"""The rules that a published departure must satisfy. Each check yields (field, message)."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from salpa.catalogue.enums import FlightDirection
from salpa.catalogue.flights import compute_flight_duration
from salpa.catalogue.models import Airport
from salpa.catalogue.publishing.stored_properties import (
    StoredProperty,
)
from salpa.catalogue.publishing.validation import find_duplicates
from salpa.catalogue.staff_schemas import DepartureInput

MAX_FLIGHT_HOURS = 48
MAX_OVERNIGHT_TRAVEL_DAYS = 2
MISSING_BASE_BOARD_MESSAGE = "One board must have supplementCents 0"

Violations = Iterator[tuple[str, str]]


@dataclass(frozen=True)
class StoredDeparture:
    """What republishing needs to know about a departure that exists."""

    id: int
    arrival_airport_iata: str
    flights: list[dict[str, Any]]
    sold_seat_count: int
    sold_count_by_room_code: dict[str, int]


def check_boards(item: DepartureInput) -> Violations:
    for error in find_duplicates("boards.{}.board", (board.board for board in item.boards)):
        yield error.field, error.message
    if all(board.supplement_cents for board in item.boards):
        yield "boards", MISSING_BASE_BOARD_MESSAGE


def check_rooms(item: DepartureInput, property: StoredProperty | None) -> Violations:
    if not property:
        yield "propertyId", f"{item.property_id!r} has not been published"
        return
    for error in find_duplicates("rooms.{}.code", (room.code for room in item.rooms)):
        yield error.field, error.message
    for index, room in enumerate(item.rooms):
        if room.code not in property.room_type_key_by_code:
            yield f"rooms.{index}.code", f"{property.id!r} has no room type {room.code!r}"


def check_flight_dates(item: DepartureInput) -> Violations:
    if [flight.direction for flight in item.flights] != list(FlightDirection):
        yield "flights", "Must be the 'out' flight followed by the 'back' flight"
        return
    outbound_flight, return_flight = item.flights
    if outbound_flight.depart.date() != item.date:
        yield "flights.0.depart", f"Must be on the departure date, {item.date}"
    earliest_date = item.date + timedelta(days=item.nights)
    latest_date = earliest_date + timedelta(days=MAX_OVERNIGHT_TRAVEL_DAYS)
    if not earliest_date <= return_flight.depart.date() <= latest_date:
        yield "flights.1.depart", f"Must be between {earliest_date} and {latest_date}"


def check_route(item: DepartureInput, airports: dict[str, Airport]) -> Violations:
    origin = airports.get(item.airport_iata)
    arrival = airports.get(item.arrival_airport_iata)
    if not origin or not origin.is_origin:
        yield "airportIata", f"{item.airport_iata!r} is not a published origin airport"
    if not arrival:
        yield "arrivalAirportIata", f"{item.arrival_airport_iata!r} has not been published"
    elif arrival is origin:
        yield "arrivalAirportIata", "Must differ from airportIata"
    elif origin:
        yield from check_flight_durations(item, origin, arrival)


def check_flight_durations(item: DepartureInput, origin: Airport, arrival: Airport) -> Violations:
    for index, (start, end) in enumerate([(origin, arrival), (arrival, origin)]):
        flight = item.flights[index]
        duration = compute_flight_duration(
            flight.depart, start.time_zone, flight.arrive, end.time_zone
        )
        if not timedelta() < duration <= timedelta(hours=MAX_FLIGHT_HOURS):
            yield (
                f"flights.{index}.arrive",
                f"Must be within {MAX_FLIGHT_HOURS} hours after depart; both are local times",
            )


def check_allotments(item: DepartureInput, stored: StoredDeparture) -> Violations:
    if item.seat_allotment < stored.sold_seat_count:
        yield "seatAllotment", f"Must be at least {stored.sold_seat_count}, the number sold"
    indexes = {room.code: index for index, room in enumerate(item.rooms)}
    for code, sold_count in stored.sold_count_by_room_code.items():
        if code not in indexes:
            yield "rooms", f"Room {code!r} cannot be removed: {sold_count} sold"
        elif item.rooms[indexes[code]].allotment < sold_count:
            message = f"Must be at least {sold_count}, the number sold"
            yield f"rooms.{indexes[code]}.allotment", message


def check_departure(
    item: DepartureInput,
    property: StoredProperty | None,
    airports: dict[str, Airport],
    stored: StoredDeparture | None,
) -> Violations:
    yield from check_rooms(item, property)
    yield from check_boards(item)
    yield from check_flight_dates(item)
    yield from check_route(item, airports)
    if stored:
        yield from check_allotments(item, stored)
