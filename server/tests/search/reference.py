"""A seeded random catalogue, and a brute-force search over it that shares no code with salpa."""

from datetime import timedelta
from itertools import product
from math import ceil

from tests.fixtures.application import TODAY
from tests.fixtures.catalogue import (
    build_departure_input,
    build_property_input,
    build_room,
    build_room_type,
)

ANCESTORS_BY_LOCALITY = {
    "sharm-el-sheikh": ("egypt", "red_sea_egypt"),
    "marsa-matrouh": ("egypt", "mediterranean"),
    "crete": ("greece", "mediterranean"),
}
OCCUPANCY_BY_ROOM = {"double": 2, "triple": 3, "family": 6}
PROPERTY_IDS = [f"hotel-{index}" for index in range(12)]
DATES = [TODAY + timedelta(days=days) for days in (-1, 0, 1, 20, 21, 90)]
AIRPORTS = ["MXP", "FCO"]
NIGHTS = [3, 7, 14]
AREAS = ["Centro", "Porto"]
AMENITIES = ["pool", "spa", "wifi"]
BOARDS = ["RO", "BB", "HB", "FB", "AI"]
TAGS = ["deal", "lastminute", "festive"]


def generate_property(random, property_id):
    return build_property_input(
        id=property_id,
        locality_id=random.choice(list(ANCESTORS_BY_LOCALITY)),
        stars=random.randint(3, 5),
        rating=random.choice([7.5, 8.1, 9]),
        area=random.choice(AREAS),
        amenities=random.sample(AMENITIES, random.randint(1, 3)),
        italian_resort=random.random() < 0.5,
        is_seaside=random.random() < 0.5,
        room_types=[build_room_type(*room) for room in OCCUPANCY_BY_ROOM.items()],
    )


def generate_departure(random, property_id, date, airport_iata, nights):
    """The prices come from few values, so that ties are common."""
    base_board, *other_boards = random.sample(BOARDS, random.randint(1, 3))
    supplements = {base_board: 0} | {board: random.choice([0, 7_001]) for board in other_boards}
    return build_departure_input(
        date,
        nights,
        property_id=property_id,
        airport_iata=airport_iata,
        adult_cents=random.choice([50_000, 64_999, 80_000]),
        child_cents=random.choice([0, 40_001]),
        infant_cents=random.choice([0, 9_000]),
        seat_allotment=random.choice([0, 2, 3, 40, 40]),
        boards=[{"board": key, "supplement_cents": cents} for key, cents in supplements.items()],
        rooms=[
            build_room(code, random.choice([0, 5_000, 14_000]), random.choice([0, 1, 5]))
            for code in random.sample(list(OCCUPANCY_BY_ROOM), random.randint(1, 3))
        ],
        tags=random.sample(TAGS, random.randint(0, 2)),
    )


def generate_catalogue(random):
    keys = product(PROPERTY_IDS, DATES, AIRPORTS, NIGHTS)
    return (
        [generate_property(random, property_id) for property_id in PROPERTY_IDS],
        [generate_departure(random, *key) for key in keys if random.random() < 0.7],
    )


def is_any_requested(criteria, name, *values):
    return not criteria.get(name) or any(value in criteria[name] for value in values)


def is_matching_property(property, criteria):
    country_id, region = ANCESTORS_BY_LOCALITY[property.locality_id]
    destination_ids = {property.id, property.locality_id, country_id}
    return (
        criteria.get("destinationId", property.id) in destination_ids
        and destination_ids.isdisjoint(criteria.get("excludedDestinationIds", []))
        and criteria.get("region", region) == region
        and is_any_requested(criteria, "area", property.area)
        and set(criteria.get("amenities", [])) <= set(property.amenities)
        and property.rating >= criteria.get("minRating", 0)
        and property.stars >= criteria.get("minStars", 0)
        and criteria.get("italianResort") in (None, property.italian_resort)
        and criteria.get("isSeaside") in (None, property.is_seaside)
    )


def is_matching_departure(departure, criteria):
    return (
        departure.date > TODAY
        and criteria.get("dateFrom", DATES[0])
        <= departure.date
        <= criteria.get("dateTo", DATES[-1])
        and is_any_requested(criteria, "airports", departure.airport_iata)
        and is_any_requested(criteria, "nights", departure.nights)
        and is_any_requested(criteria, "tags", *departure.tags)
    )


def price_departure(departure, criteria):
    """Return the lowest total and its price per person, or None if the party cannot book."""
    ages = [30] * criteria["adultCount"] + criteria["childAges"]
    seat_count = sum(age >= 2 for age in ages)
    rates = [departure.infant_cents] * 2 + [departure.child_cents] * 10
    fare_cents = sum(rates[age] if age < 12 else departure.adult_cents for age in ages)
    totals = [
        fare_cents + board.supplement_cents * seat_count + room.supplement_cents
        for room, board in product(departure.rooms, departure.boards)
        if room.allotment > 0
        and OCCUPANCY_BY_ROOM[room.code] >= len(ages)
        and is_any_requested(criteria, "boards", board.board)
    ]
    if not totals or departure.seat_allotment < seat_count:
        return None
    return {"totalCents": min(totals), "pricePerPersonCents": ceil(min(totals) / seat_count)}


def list_matching_offers(properties, departure_by_id, criteria):
    """Return an offer for every matching departure, in the order of preference."""
    property_ids = {item.id for item in properties if is_matching_property(item, criteria)}
    offers = [
        {"departureId": key, "propertyId": departure.property_id, "date": str(departure.date)}
        | prices
        for key, departure in departure_by_id.items()
        if departure.property_id in property_ids
        and is_matching_departure(departure, criteria)
        and (prices := price_departure(departure, criteria))
        and prices["pricePerPersonCents"] >= criteria.get("minPricePerPersonCents", 0)
        and prices["pricePerPersonCents"] <= criteria.get("maxPricePerPersonCents", 10**9)
    ]
    return sorted(offers, key=lambda item: (item["totalCents"], item["date"], item["departureId"]))
