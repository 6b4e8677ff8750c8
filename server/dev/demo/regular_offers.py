"""The prices, allotments and tags of a trip. None of them depends on the current date."""

from random import Random

from dev.demo.dates import DAYS_PER_WEEK, includes_holiday, is_selected_week
from dev.demo.schedule import Trip, build_flights, get_season_percentage
from dev.demo.schemas import DemoCatalogue
from salpa.catalogue.enums import Tag
from salpa.catalogue.staff_schemas import BoardInput, DepartureInput, RoomInput

FLIGHT_PRICE_SHARE = 0.45
CHILD_PRICE_SHARE = 0.6
INFANT_PRICE_SHARE = 0.1
PRICE_VARIATION = 0.05
FESTIVE_PRICE_FACTOR = 1.14
DEAL_PRICE_FACTOR = 0.82

DEAL_MIN_STARS = 4
DEAL_INTERVAL_WEEKS = 7
LOW_ALLOTMENT_INTERVAL_WEEKS = 5
SOLD_OUT_FLIGHT_INTERVAL_WEEKS = 11
SOLD_OUT_HOTEL_INTERVAL_WEEKS = 17

HUB_AIRPORTS = frozenset({"MXP", "BGY", "FCO"})
SEAT_ALLOTMENT = 60
ROOM_ALLOTMENT = 12


def round_to_retail_cents(price_cents: float) -> int:
    """Return the nearest whole-euro price that ends in 9."""
    return round((price_cents + 100) / 1000) * 1000 - 100


def round_to_whole_euros(price_cents: float) -> int:
    return round(price_cents / 100) * 100


def build_rates(adult_price_cents: float) -> dict[str, int]:
    """Return the three rate fields of a DepartureInput."""
    adult_cents = round_to_retail_cents(adult_price_cents)
    return {
        "adult_cents": adult_cents,
        "child_cents": round_to_whole_euros(adult_cents * CHILD_PRICE_SHARE),
        "infant_cents": round_to_whole_euros(adult_cents * INFANT_PRICE_SHARE),
    }


def list_tags(trip: Trip) -> list[Tag]:
    if includes_holiday(trip.departure_date, trip.night_count):
        return [Tag.FESTIVE]
    is_eligible = trip.hotel.stars >= DEAL_MIN_STARS and trip.night_count >= DAYS_PER_WEEK
    if is_eligible and is_selected_week(trip.departure_date, DEAL_INTERVAL_WEEKS, trip.hotel.id):
        return [Tag.DEAL]
    return []


def compute_adult_price_cents(catalogue: DemoCatalogue, trip: Trip, tags: list[Tag]) -> float:
    factor = FLIGHT_PRICE_SHARE + (1 - FLIGHT_PRICE_SHARE) * trip.night_count / DAYS_PER_WEEK
    factor *= get_season_percentage(catalogue, trip.route, trip.departure_date) / 100
    generator = Random(f"{trip.hotel.id} {trip.flight.airport_iata} {trip.departure_date}")
    factor *= 1 + generator.uniform(-PRICE_VARIATION, PRICE_VARIATION)
    if Tag.FESTIVE in tags:
        factor *= FESTIVE_PRICE_FACTOR
    if Tag.DEAL in tags:
        factor *= DEAL_PRICE_FACTOR
    return trip.hotel.adult_price_euros * 100 * factor


def compute_supplement_cents(trip: Trip, weekly_euros: int) -> int:
    return round_to_whole_euros(weekly_euros * 100 * trip.night_count / DAYS_PER_WEEK)


def compute_seat_allotment(trip: Trip) -> int:
    """Return 0 for a sold-out flight. Hub flights never are, so their weekdays are predictable."""
    airport_iata = trip.flight.airport_iata
    flight_key = f"{airport_iata} {trip.route.arrival_airport_iata}"
    is_sold_out = airport_iata not in HUB_AIRPORTS and is_selected_week(
        trip.departure_date, SOLD_OUT_FLIGHT_INTERVAL_WEEKS, flight_key
    )
    return 0 if is_sold_out else SEAT_ALLOTMENT


def compute_room_allotment(trip: Trip) -> int:
    if is_selected_week(trip.departure_date, SOLD_OUT_HOTEL_INTERVAL_WEEKS, trip.hotel.id):
        return 0
    if is_selected_week(trip.departure_date, LOW_ALLOTMENT_INTERVAL_WEEKS, trip.hotel.id):
        return 1 + trip.departure_date.day % 2
    return ROOM_ALLOTMENT


def build_regular_offer(catalogue: DemoCatalogue, trip: Trip) -> DepartureInput:
    tags = list_tags(trip)
    return DepartureInput(
        property_id=trip.hotel.id,
        airport_iata=trip.flight.airport_iata,
        arrival_airport_iata=trip.route.arrival_airport_iata,
        date=trip.departure_date,
        nights=trip.night_count,
        seat_allotment=compute_seat_allotment(trip),
        boards=[
            BoardInput(board=board, supplement_cents=compute_supplement_cents(trip, euros))
            for board, euros in trip.hotel.board_supplement_euros.items()
        ],
        rooms=[
            RoomInput(
                code=code,
                supplement_cents=compute_supplement_cents(trip, euros),
                allotment=compute_room_allotment(trip),
            )
            for code, euros in sorted(trip.hotel.room_supplement_euros.items())
        ],
        flights=build_flights(catalogue, trip),
        tags=tags,
        **build_rates(compute_adult_price_cents(catalogue, trip, tags)),
    )
