"""Calendar rules that departures and experiences share."""

from datetime import date, timedelta
from functools import cache
from typing import Literal, get_args
from zlib import crc32

from dateutil.easter import easter

Weekday = Literal["mon", "tue", "wed", "thu", "fri", "sat", "sun"]

WEEKDAYS: tuple[Weekday, ...] = get_args(Weekday)
DAYS_PER_WEEK = len(WEEKDAYS)
SALES_PERIOD_DAYS = 365
# Month and day of the public holidays that operators sell packages for, which is not all of them.
FIXED_HOLIDAYS = frozenset(
    {(1, 1), (1, 6), (4, 25), (5, 1), (6, 2), (8, 15), (11, 1), (12, 8), (12, 25)}
)


def get_weekday(day: date) -> Weekday:
    return WEEKDAYS[day.weekday()]


def list_following_dates(start_date: date, day_count: int) -> list[date]:
    return [start_date + timedelta(days=offset) for offset in range(1, day_count + 1)]


def is_holiday(day: date) -> bool:
    return (day.month, day.day) in FIXED_HOLIDAYS or day == easter(day.year)


@cache
def includes_holiday(departure_date: date, night_count: int) -> bool:
    trip_dates = [departure_date, *list_following_dates(departure_date, night_count)]
    return any(is_holiday(day) for day in trip_dates)


def is_selected_week(day: date, interval_weeks: int, key: str) -> bool:
    """Return True for one week in every `interval_weeks`, at an offset that depends on `key`."""
    week_index = day.toordinal() // DAYS_PER_WEEK
    return (week_index + crc32(key.encode())) % interval_weeks == 0
