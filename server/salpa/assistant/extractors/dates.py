"""Combines the date extractors and the duration into a departure window and night counts."""

from copy import copy
from dataclasses import dataclass, replace
from datetime import date, timedelta

from salpa.assistant.date_windows import DateMatch, DateWindow, create_window
from salpa.assistant.extractors.calendar_dates import extract_calendar_dates
from salpa.assistant.extractors.duration import SHORT_BREAK_NIGHTS, extract_nights
from salpa.assistant.extractors.periods import extract_period
from salpa.assistant.extractors.relative_dates import extract_relative_dates
from salpa.assistant.scanner import Scanner, compile_phrase, compile_prefix
from salpa.assistant.vocabulary import dates as terms
from salpa.assistant.vocabulary.numbers import DAY, WEEK, WEEKEND

DEFAULT_TOLERANCE_DAYS = 3
OPEN_WINDOW_DAYS = 30

ARTICLE = r"(?: (?:il|l|la|al|all|a|di|del|dell|della|the))?"
TOLERANCE = compile_phrase(
    r"(?:\+ (?:/ |o )?-|plus or minus|piu o meno(?= [1-3] )|give or take"
    r"|flessibil\w+ di|flexible by)"
    rf" (?:(?P<days>\d)(?: {DAY})?(?! {WEEK})|(?P<week>(?:1|a|una) {WEEK})|(?:a few|qualche) {DAY})"
    r"|giorno piu (?:, )?giorno meno|flessibil\w+|flexible|give or take"
)
APPROXIMATE_PREFIX = compile_prefix(terms.APPROXIMATELY + ARTICLE)
APPROXIMATE_SUFFIX = compile_phrase("circa|piu o meno|or so|ish")
WEEK_OF_PREFIX = compile_prefix(rf"{WEEK} (?:del|dell|of|of the)")
WEEK_AFTER_PREFIX = compile_prefix(rf"(?:la|the) {WEEK} (?:dopo|after){ARTICLE}")
WEEK_BEFORE_PREFIX = compile_prefix(rf"(?:la|the) {WEEK} (?:prima|before){ARTICLE}")
AFTER_PREFIX = compile_prefix(rf"(?:dopo|after|non prima|not before){ARTICLE}")
ONWARDS_SUFFIX = compile_phrase("in poi|in avanti|onwards?|or later")
BEFORE_PREFIX = compile_prefix(rf"(?:prima|before){ARTICLE}")
DEADLINE = "entro|by|non oltre|no later than"
DEADLINE_PREFIX = compile_prefix(rf"(?:{DEADLINE}){ARTICLE}")
RETURN_DEADLINE_PREFIX = compile_prefix(
    rf"(?:{terms.RETURN}|a casa|home) (?:{DEADLINE}|prima|before){ARTICLE}"
)
HOLIDAY_WEEKEND = compile_phrase(terms.HOLIDAY_WEEKEND)
ANY_WEEKEND = compile_phrase(f"{terms.HOLIDAY_WEEKEND}|{WEEKEND}")


@dataclass(frozen=True)
class TravelDates:
    date_from: date | None
    date_to: date | None
    nights: list[int]
    has_default_nights: bool


def extract_tolerance_days(scanner: Scanner) -> int:
    match = scanner.consume_phrase(TOLERANCE)
    if not match:
        return 0
    return 7 if match["week"] else int(match["days"] or DEFAULT_TOLERANCE_DAYS)


def apply_qualifiers(
    scanner: Scanner, match: DateMatch, tolerance_days: int, today: date
) -> DateWindow:
    """Apply the words around a date, such as "dopo il", "entro" or "intorno al"."""
    window = match.window
    if scanner.is_preceded_by(WEEK_AFTER_PREFIX, match.start):
        return create_window(window.end + timedelta(1), days_after=6)
    if scanner.is_preceded_by(WEEK_BEFORE_PREFIX, match.start):
        return create_window(window.end - timedelta(7), days_before=6)
    if scanner.is_preceded_by(AFTER_PREFIX, match.start):
        return DateWindow(window.end + timedelta(1), window.end + timedelta(OPEN_WINDOW_DAYS))
    if scanner.is_followed_by(ONWARDS_SUFFIX, match.end):
        return DateWindow(window.start, window.end + timedelta(OPEN_WINDOW_DAYS))
    if scanner.is_preceded_by(BEFORE_PREFIX, match.start):
        return create_window(window.start - timedelta(1), days_before=OPEN_WINDOW_DAYS - 1)
    if scanner.is_preceded_by(DEADLINE_PREFIX, match.start):
        return DateWindow(today, window.end)
    if window.start != window.end:
        return window
    if not match.is_stay and scanner.is_preceded_by(WEEK_OF_PREFIX, match.start):
        return create_window(window.start, days_after=6)
    if scanner.is_preceded_by(APPROXIMATE_PREFIX, match.start) or scanner.is_followed_by(
        APPROXIMATE_SUFFIX, match.end
    ):
        tolerance_days = tolerance_days or DEFAULT_TOLERANCE_DAYS
    return create_window(window.start, tolerance_days, tolerance_days)


def get_departure_window(match: DateMatch, nights: list[int], is_weekend: bool) -> DateWindow:
    window = match.window
    if match.is_stay:
        return DateWindow(window.start, max(window.start, window.end - timedelta(max(nights))))
    if is_weekend and window.start == window.end:
        return create_window(window.start, days_before=terms.HOLIDAY_WEEKEND_LEAD_DAYS)
    return window


def resolve_nights(
    scanner: Scanner, match: DateMatch | None, is_weekend: bool
) -> tuple[list[int], bool]:
    """Return the night counts, and whether they are a default rather than stated."""
    # The date qualifiers read words that the duration also consumes: "la settimana dopo".
    stated_nights = extract_nights(copy(scanner))
    implied_nights = match.window.implied_nights if match else []
    if match and match.is_stay:
        is_shorter = stated_nights and max(stated_nights) < implied_nights[0]
        return stated_nights if is_shorter else implied_nights, False
    if stated_nights:
        return stated_nights, False
    if implied_nights:
        return implied_nights, not is_weekend
    return (SHORT_BREAK_NIGHTS, True) if scanner.has_phrase(HOLIDAY_WEEKEND) else ([], False)


def extract_travel_dates(scanner: Scanner, today: date) -> TravelDates:
    scanner.apply_rewrites(terms.DATE_REWRITES)
    tolerance_days = extract_tolerance_days(scanner)
    is_weekend = scanner.has_phrase(ANY_WEEKEND)
    match = (
        extract_calendar_dates(scanner, today)
        or extract_period(scanner, today)
        or extract_relative_dates(scanner, today)
    )
    nights, has_default_nights = resolve_nights(scanner, match, is_weekend)
    if not match:
        return TravelDates(None, None, nights, has_default_nights)
    match = replace(match, window=get_departure_window(match, nights, is_weekend))
    window = apply_qualifiers(scanner, match, tolerance_days, today)
    if nights and scanner.is_preceded_by(RETURN_DEADLINE_PREFIX, match.start):
        last_departure = window.end - timedelta(max(nights))
        window = DateWindow(min(window.start, last_departure), last_departure)
    return TravelDates(max(window.start, today), max(window.end, today), nights, has_default_nights)
