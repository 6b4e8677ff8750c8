"""Extracts dates that count from today: "domani", "tra due settimane", "next month"."""

import re
from collections.abc import Callable
from datetime import date, timedelta

from dateutil.relativedelta import MO, SA, SU, relativedelta

from salpa.assistant.date_windows import DateMatch, DateWindow, create_window, get_month_window
from salpa.assistant.extractors.duration import WEEKEND_NIGHTS
from salpa.assistant.scanner import Scanner, compile_phrase, get_term_value, parse_count
from salpa.assistant.vocabulary import dates as terms
from salpa.assistant.vocabulary.dates import NEXT, THIS
from salpa.assistant.vocabulary.numbers import COUNT, DAY, MONTH_UNIT, WEEK, WEEKEND

IMMINENT_DAY_COUNT = 21

INTERVAL = rf"(?P<count>{COUNT}) (?P<unit>{DAY}|{WEEK}|{MONTH_UNIT})"
# The length of a unit, and the days of tolerance around a date counted in that unit.
STEP_AND_TOLERANCE_BY_UNIT = {
    DAY: (relativedelta(days=1), 1),
    WEEK: (relativedelta(weeks=1), 3),
    MONTH_UNIT: (relativedelta(months=1), 7),
}


def resolve_offset(match: re.Match[str], today: date) -> DateWindow:
    step, tolerance = get_term_value(STEP_AND_TOLERANCE_BY_UNIT, match["unit"])
    return create_window(today + step * parse_count(match["count"]), tolerance, tolerance)


def resolve_deadline(match: re.Match[str], today: date) -> DateWindow:
    step, _ = get_term_value(STEP_AND_TOLERANCE_BY_UNIT, match["unit"])
    return DateWindow(today, today + step * parse_count(match["count"]))


def resolve_weekend(_match: re.Match[str], today: date) -> DateWindow:
    saturday = today + relativedelta(days=1, weekday=SA)
    return DateWindow(saturday - timedelta(1), saturday, WEEKEND_NIGHTS)


def resolve_week(match: re.Match[str], today: date) -> DateWindow:
    start = today + relativedelta(days=1, weekday=MO if re.search(NEXT, match[0]) else None)
    return DateWindow(start, start + relativedelta(weekday=SU))


def resolve_month(match: re.Match[str], today: date) -> DateWindow:
    day_range = terms.WHOLE_MONTH
    if match["part"]:
        day_range = get_term_value(terms.DAY_RANGE_BY_MONTH_PART, match["part"])
    window = get_month_window(today.month, day_range, today.year)
    if window.end > today and not re.search(NEXT, match[0]):
        return window
    next_month = today + relativedelta(months=1)
    return get_month_window(next_month.month, day_range, next_month.year)


def resolve_weekday(match: re.Match[str], today: date) -> DateWindow:
    weekday = get_term_value(terms.WEEKDAY_INDEX_BY_TERM, match[0])
    return create_window(today + relativedelta(days=1, weekday=weekday))


RESOLVER_BY_PHRASE: dict[re.Pattern[str], Callable[[re.Match[str], date], DateWindow]] = {
    compile_phrase(rf"(?:tra|fra|in) {INTERVAL}"): resolve_offset,
    compile_phrase(rf"{INTERVAL} from (?:now|today)"): resolve_offset,
    compile_phrase(rf"(?:entro|within|{NEXT}) {INTERVAL}"): resolve_deadline,
    compile_phrase(rf"(?:{THIS}|{NEXT}) {WEEKEND}|{WEEKEND} prossimo(?! mese)"): resolve_weekend,
    compile_phrase(
        rf"(?:(?P<part>{terms.MONTH_PART}) (?:(?:del|di|of the|of) )?|(?={THIS} |{NEXT} |mese pro))"
        rf"(?:(?:{THIS}|{NEXT}) )?(?:mese|month)(?: {NEXT})?"
    ): resolve_month,
    compile_phrase(
        rf"(?:{THIS}|{NEXT}) {terms.SINGLE_WEEK}|{terms.SINGLE_WEEK} (?:prossima|prox)"
    ): resolve_week,
    compile_phrase(terms.NEXT_YEAR): (
        lambda _, today: DateWindow(date(today.year + 1, 1, 1), date(today.year + 1, 12, 31))
    ),
    compile_phrase("dopo ?domani|day after tomorrow"): (
        lambda _, today: create_window(today + timedelta(2))
    ),
    compile_phrase("domani|tomorrow"): lambda _, today: create_window(today + timedelta(1)),
    compile_phrase(terms.WEEKDAY): resolve_weekday,
    compile_phrase(terms.IMMINENT): lambda _, today: create_window(today, 0, IMMINENT_DAY_COUNT),
}


def extract_relative_dates(scanner: Scanner, today: date) -> DateMatch | None:
    for phrase, resolve_window in RESOLVER_BY_PHRASE.items():
        if match := scanner.consume_phrase(phrase):
            return DateMatch(resolve_window(match, today), *match.span())
    return None
