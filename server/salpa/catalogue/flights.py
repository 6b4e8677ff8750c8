"""Flight times, which are local to their airports."""

from datetime import datetime, timedelta
from functools import cache
from zoneinfo import ZoneInfo

# ZoneInfo itself keeps only the last eight zones, and reads any other from disk again.
get_time_zone = cache(ZoneInfo)


def compute_flight_duration(
    depart: datetime, from_time_zone: str, arrive: datetime, to_time_zone: str
) -> timedelta:
    # Subtracting two times of one zone would ignore a daylight saving change between them.
    start_seconds = depart.replace(tzinfo=get_time_zone(from_time_zone)).timestamp()
    end_seconds = arrive.replace(tzinfo=get_time_zone(to_time_zone)).timestamp()
    return timedelta(seconds=end_seconds - start_seconds)
