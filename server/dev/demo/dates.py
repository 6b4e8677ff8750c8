"""Calendar rules that departures and experiences share."""

from datetime import date, timedelta
from functools import cache
from typing import Literal, get_args
from zlib import crc32

from holidays import country_holidays

Weekday = Literal["mon", "tue", "wed", "thu", "fri", "sat", "sun"]

WEEKDAYS: tuple[Weekday, ...] = get_args(Weekday)
DAYS_PER_WEEK = len(WEEKDAYS)
SALES_PERIOD_DAYS = 365
ITALIAN_HOLIDAYS = country_holidays("IT")


def get_weekday(day: date) -> Weekday:
    return WEEKDAYS[day.weekday()]


def list_following_dates(start_date: date, day_count: int) -> list[date]:
    return [start_date + timedelta(days=offset) for offset in range(1, day_count + 1)]


@cache
def includes_holiday(departure_date: date, night_count: int) -> bool:
    """Return whether a trip includes an Italian public holiday."""
    trip_dates = [departure_date, *list_following_dates(departure_date, night_count)]
    return any(day in ITALIAN_HOLIDAYS for day in trip_dates)


def is_selected_week(day: date, interval_weeks: int, key: str) -> bool:
    """Return True for one week in every `interval_weeks`, at an offset that depends on `key`."""
    week_index = day.toordinal() // DAYS_PER_WEEK
    return (week_index + crc32(key.encode())) % interval_weeks == 0
