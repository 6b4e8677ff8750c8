"""Expands the weekly flights of each route into dated trips."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from itertools import product
from zoneinfo import ZoneInfo

from dev.demo.dates import SALES_PERIOD_DAYS, WEEKDAYS, get_weekday, list_following_dates
from dev.demo.schemas import DemoCatalogue, DemoProperty, Route, WeeklyFlight
from salpa.catalogue.enums import FlightDirection
from salpa.catalogue.staff_schemas import FlightInput

DepartureKey = tuple[str, str, date, int]
"""The natural key of a departure: property id, airport, date and night count."""


@dataclass(frozen=True)
class Trip:
    """A departure before it has prices and allotments."""

    hotel: DemoProperty
    route: Route
    flight: WeeklyFlight
    departure_date: date
    night_count: int

    @property
    def key(self) -> DepartureKey:
        return self.hotel.id, self.flight.airport_iata, self.departure_date, self.night_count


def get_season_percentage(catalogue: DemoCatalogue, route: Route, day: date) -> int:
    """Return the percentage of the base price on `day`, or 0 outside the route's season."""
    return catalogue.seasons[route.season][day.month - 1]


def generate_trips(catalogue: DemoCatalogue, today: date) -> Iterator[Trip]:
    """Yield each trip of the sales period that starts and ends within its route's season."""
    sales_dates = list_following_dates(today, SALES_PERIOD_DAYS)
    dates_by_weekday = {
        weekday: [day for day in sales_dates if get_weekday(day) == weekday] for weekday in WEEKDAYS
    }
    for hotel in catalogue.properties:
        route = catalogue.routes[hotel.locality_id]
        for flight in route.flights:
            for day, night_count in product(dates_by_weekday[flight.weekday], flight.night_counts):
                flight_dates = (day, day + timedelta(days=night_count))
                if all(get_season_percentage(catalogue, route, each) for each in flight_dates):
                    yield Trip(hotel, route, flight, day, night_count)


def get_time_zone(catalogue: DemoCatalogue, iata: str) -> ZoneInfo:
    return next(ZoneInfo(item.time_zone) for item in catalogue.airports if item.iata == iata)


def build_flight(
    trip: Trip, direction: FlightDirection, departure_time: datetime, arrival_zone: ZoneInfo
) -> FlightInput:
    # The sum is in UTC, because aware datetime arithmetic ignores daylight saving transitions.
    arrival_time = departure_time.astimezone(UTC) + timedelta(minutes=trip.flight.duration_minutes)
    return FlightInput(
        direction=direction,
        depart=departure_time.replace(tzinfo=None),
        arrive=arrival_time.astimezone(arrival_zone).replace(tzinfo=None),
        stops=trip.flight.stops,
        carrier=trip.route.carrier,
    )


def build_flights(catalogue: DemoCatalogue, trip: Trip) -> list[FlightInput]:
    origin_zone = get_time_zone(catalogue, trip.flight.airport_iata)
    destination_zone = get_time_zone(catalogue, trip.route.arrival_airport_iata)
    return_date = trip.departure_date + timedelta(days=trip.night_count)
    out_time = datetime.combine(trip.departure_date, trip.flight.out_time, origin_zone)
    back_time = datetime.combine(return_date, trip.flight.back_time, destination_zone)
    return [
        build_flight(trip, FlightDirection.OUT, out_time, destination_zone),
        build_flight(trip, FlightDirection.BACK, back_time, origin_zone),
    ]
