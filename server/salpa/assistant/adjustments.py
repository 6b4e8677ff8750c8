"""Finds, for one criterion, the value nearest to the requested one that has a match.

Each function takes the requested `criteria` and `others`, which is `criteria` without that
criterion. It runs one statement, and returns None if `others` has no match either.
"""

from dataclasses import dataclass
from datetime import date
from math import ceil

from salpa.assistant.gazetteer import find_common_ancestor
from salpa.assistant.match_probe import MatchProbe
from salpa.assistant.place_catalogue import create_place
from salpa.catalogue.models import Departure, Property
from salpa.search.criteria import SearchCriteria

MAX_MINOR_DATE_SHIFT_DAYS = 7
MAX_MINOR_NIGHT_DIFFERENCE = 2
MAX_MINOR_PRICE_RATIO = 1.2
PRICE_STEP_CENTS = 1_000


@dataclass(frozen=True)
class Adjustment:
    values: dict[str, object]
    """The fields to set on `others`. Empty when the criterion is removed."""
    is_minor: bool = True


async def remove_criterion(
    probe: MatchProbe, _criteria: SearchCriteria, others: SearchCriteria
) -> Adjustment | None:
    return Adjustment({}) if await probe.has_match(others) else None


async def remove_exclusions(
    probe: MatchProbe, _criteria: SearchCriteria, others: SearchCriteria
) -> Adjustment | None:
    return Adjustment({}, is_minor=False) if await probe.has_match(others) else None


async def shift_dates(
    probe: MatchProbe, criteria: SearchCriteria, others: SearchCriteria
) -> Adjustment | None:
    dates = await probe.list_departure_values(Departure.date, others)
    if not dates:
        return None
    start, end = criteria.date_from or date.min, criteria.date_to or date.max
    shift_days, nearest = min((max(start - day, day - end).days, day) for day in dates)
    return Adjustment(
        {"date_from": nearest, "date_to": nearest}, shift_days <= MAX_MINOR_DATE_SHIFT_DAYS
    )


async def adjust_nights(
    probe: MatchProbe, criteria: SearchCriteria, others: SearchCriteria
) -> Adjustment | None:
    night_counts = await probe.list_departure_values(Departure.nights, others)
    if not night_counts:
        return None
    difference, nearest = min(
        (abs(count - requested), count) for count in night_counts for requested in criteria.nights
    )
    return Adjustment({"nights": [nearest]}, difference <= MAX_MINOR_NIGHT_DIFFERENCE)


async def replace_airports(
    probe: MatchProbe, _criteria: SearchCriteria, others: SearchCriteria
) -> Adjustment | None:
    airport_codes = await probe.list_departure_values(Departure.airport_iata, others)
    return Adjustment({"airports": list(airport_codes)}) if airport_codes else None


async def raise_max_price(
    probe: MatchProbe, criteria: SearchCriteria, others: SearchCriteria
) -> Adjustment | None:
    lowest_cents = await probe.find_lowest_price_cents(others)
    if lowest_cents is None:
        return None
    return Adjustment(
        {"max_price_per_person_cents": ceil(lowest_cents / PRICE_STEP_CENTS) * PRICE_STEP_CENTS},
        lowest_cents <= (criteria.max_price_per_person_cents or 0) * MAX_MINOR_PRICE_RATIO,
    )


async def lower_min_stars(
    probe: MatchProbe, _criteria: SearchCriteria, others: SearchCriteria
) -> Adjustment | None:
    stars = await probe.list_property_values(Property.stars, others)
    return Adjustment({"min_stars": max(stars)}) if stars else None


async def lower_min_rating(
    probe: MatchProbe, _criteria: SearchCriteria, others: SearchCriteria
) -> Adjustment | None:
    ratings = await probe.list_property_values(Property.rating, others)
    return Adjustment({"min_rating": max(ratings)}) if ratings else None


async def reduce_amenities(
    probe: MatchProbe, criteria: SearchCriteria, others: SearchCriteria
) -> Adjustment | None:
    subsets = [
        [amenity for amenity in criteria.amenities if amenity in offered_amenities]
        for offered_amenities in await probe.list_property_values(Property.amenities, others)
    ]
    return Adjustment({"amenities": max(subsets, key=len)}) if subsets else None


async def widen_destination(
    probe: MatchProbe, criteria: SearchCriteria, others: SearchCriteria
) -> Adjustment | None:
    """Widen to the locality, the country, the region or anywhere, whichever first has a match."""
    locality_ids = set(await probe.list_property_values(Property.locality_id, others))
    if not locality_ids:
        return None
    destination = probe.catalogue.find_destination(criteria)
    ancestors = [
        find_common_ancestor([create_place(destination), create_place(locality)])
        for locality_id, locality in probe.catalogue.directory.items()
        if destination and locality_id in locality_ids
    ]
    nearest = max(filter(None, ancestors), key=lambda place: len(place.path), default=None)
    return Adjustment(dict(nearest.get_criteria()) if nearest else {}, is_minor=False)
