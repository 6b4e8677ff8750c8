"""Calendar arithmetic for ranges of departure dates."""

from calendar import monthrange
from collections.abc import Callable
from dataclasses import dataclass, field, replace
from datetime import date, timedelta

from dateutil.easter import easter
from dateutil.relativedelta import relativedelta

from salpa.assistant.vocabulary.dates import Holiday


@dataclass(frozen=True)
class DateWindow:
    """The first and the last acceptable departure date."""

    start: date
    end: date
    implied_nights: list[int] = field(default_factory=list)
    """Applies when the text states no duration: "ultima settimana di luglio" implies 7."""


@dataclass(frozen=True)
class DateMatch:
    """A window and the span of the text that states it."""

    window: DateWindow
    start: int
    end: int
    is_stay: bool = False
    """The window runs from the departure date to the return date."""


def create_window(day: date, days_before: int = 0, days_after: int = 0) -> DateWindow:
    return DateWindow(day - timedelta(days_before), day + timedelta(days_after))


def find_next_window(get_window: Callable[[int], DateWindow], earliest: date) -> DateWindow:
    """Return the first yearly window that ends on or after `earliest`."""
    windows = (get_window(earliest.year + offset) for offset in (-1, 0, 1))
    return next(window for window in windows if window.end >= earliest)


def get_month_window(month: int, day_range: tuple[int, int], year: int) -> DateWindow:
    """A negative day of `day_range` counts from the end of the month."""
    day_count = monthrange(year, month)[1]
    start, end = sorted(date(year, month, day % (day_count + 1)) for day in day_range)
    return DateWindow(start, end)


def get_season_window(first_month: int, month_index: int | None, year: int) -> DateWindow:
    """Return the three months of a season, or only the one at `month_index`."""
    start = date(year, first_month, 1) + relativedelta(months=month_index or 0)
    return DateWindow(start, start + relativedelta(months=3 if month_index is None else 1, days=-1))


def get_holiday_window(holiday: Holiday, year: int) -> DateWindow:
    if holiday.month_and_day:
        day = date(year, *holiday.month_and_day)
    else:
        day = easter(year) + timedelta(holiday.days_from_easter)
    return create_window(day, holiday.days_before)


def extend_window(
    window: DateWindow, get_window: Callable[[int], DateWindow], today: date
) -> DateWindow:
    """Return the shortest window that covers `window` and a future yearly window."""
    occurrences = (find_next_window(get_window, earliest) for earliest in (today, window.start))
    unions = (
        replace(window, start=min(window.start, other.start), end=max(window.end, other.end))
        for other in occurrences
    )
    return min(unions, key=lambda union: union.end - union.start)


def trim_window(window: DateWindow, rejected: DateWindow) -> DateWindow:
    """Remove `rejected` from `window` if it covers exactly one end of it."""
    if window.start < rejected.start <= window.end <= rejected.end:
        return replace(window, end=rejected.start - timedelta(1))
    if rejected.start <= window.start <= rejected.end < window.end:
        return replace(window, start=rejected.end + timedelta(1))
    return window
