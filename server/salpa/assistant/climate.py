"""Estimates from its latitude whether a country is warm in a given month."""

from datetime import date

from dateutil.rrule import MONTHLY, rrule

from salpa.assistant.gazetteer import Gazetteer
from salpa.search.criteria import DestinationCriteria

# From January to December. Every region of the catalogue is tropical or north of the tropics.
MAX_WARM_LATITUDES = (30, 30, 32, 34, 46, 46, 46, 46, 46, 42, 32, 30)


def get_max_warm_latitude(date_from: date, date_to: date) -> int:
    """Return the limit of the warmest month from `date_from` to `date_to`."""
    month_starts = rrule(MONTHLY, dtstart=date_from.replace(day=1), until=date_to)
    return max(MAX_WARM_LATITUDES[month_start.month - 1] for month_start in month_starts)


def list_cold_country_ids(
    gazetteer: Gazetteer, destination: DestinationCriteria, date_from: date, date_to: date
) -> list[str]:
    """Return the countries to exclude from `destination`, unless that would leave none."""
    if destination.destination_id:
        return []
    max_latitude = get_max_warm_latitude(date_from, date_to)
    country_ids = gazetteer.list_country_ids(destination.region)
    cold_ids = [
        country_id
        for country_id in country_ids
        if gazetteer.latitude_by_country_id[country_id] > max_latitude
    ]
    return [] if cold_ids == country_ids else cold_ids
