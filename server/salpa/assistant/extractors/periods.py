"""Extracts periods that recur every year: months and their parts, holidays and seasons."""

import re
from collections.abc import Callable
from dataclasses import replace
from datetime import date, timedelta
from functools import partial

from dateutil.relativedelta import SA, relativedelta

from salpa.assistant.date_windows import (
    DateMatch,
    DateWindow,
    extend_window,
    find_next_window,
    get_holiday_window,
    get_month_window,
    get_season_window,
    trim_window,
)
from salpa.assistant.extractors.duration import WEEKEND_NIGHTS, extract_nights
from salpa.assistant.extractors.negation import is_negated
from salpa.assistant.scanner import Scanner, compile_phrase, compile_prefix, get_term_value
from salpa.assistant.vocabulary import dates as terms
from salpa.assistant.vocabulary.numbers import WEEKEND

YearlyWindow = Callable[[int], DateWindow]

OF = r"(?:(?:del mese di|di|d|dell|della|of the|of|in|-) )?"
YEAR = r"(?: (?:del )?(?P<year>20[2-4]\d))?"
WEEK_ORDINAL = "(?:prima|seconda|terza|first|second|third)"
MONTH_WEEKEND = compile_phrase(
    rf"(?P<ordinal>{terms.ORDINAL}) {WEEKEND} {OF}(?P<month>{terms.MONTH}){YEAR}"
)
MONTH = compile_phrase(
    rf"(?:(?:(?P<first_part>{terms.MONTH_PART}|{WEEK_ORDINAL}(?= or? )) "
    r"(?:(?:o|e|a|or|to|-|/) (?:la )?)?)??"
    rf"(?P<part>{terms.MONTH_PART}) {OF})?(?P<month>{terms.MONTH}){YEAR}"
)
HOLIDAY = compile_phrase(rf"(?P<holiday>{terms.HOLIDAY}){YEAR}")
SEASON = compile_phrase(
    rf"(?:(?P<part>{'|'.join(terms.MONTH_INDEX_BY_SEASON_PART)}) {OF})?"
    rf"(?P<season>{terms.SEASON}){YEAR}"
)
NEXT_YEAR = compile_phrase(terms.NEXT_YEAR)
DAY_BOUND = compile_phrase(
    r"(?:(?P<after>dopo il|after the)|(?P<since>dal|from the)|prima del|entro il|before the)"
    r" (?P<day>[1-9]|[12]\d)"
)
NEXT_PREFIX = compile_prefix(terms.NEXT)
NEXT_SUFFIX = compile_phrase("prossim[ao]")


def parse_month_weekend(match: re.Match[str]) -> YearlyWindow:
    month = get_term_value(terms.MONTH_NUMBER_BY_TERM, match["month"])
    ordinal = get_term_value(terms.ORDINAL_BY_TERM, match["ordinal"])
    to_saturday = relativedelta(day=1 if ordinal > 0 else 31, weekday=SA(ordinal))

    def get_window(year: int) -> DateWindow:
        saturday = date(year, month, 1) + to_saturday
        return DateWindow(saturday - timedelta(1), saturday, WEEKEND_NIGHTS)

    return get_window


def parse_month(match: re.Match[str]) -> YearlyWindow:
    month = get_term_value(terms.MONTH_NUMBER_BY_TERM, match["month"])
    part = match["part"]
    if not part:
        return partial(get_month_window, month, terms.WHOLE_MONTH)
    first_part = match["first_part"] or part
    if re.fullmatch(WEEK_ORDINAL, first_part):
        first_part += " week"
    first_day, _ = get_term_value(terms.DAY_RANGE_BY_MONTH_PART, first_part)
    _, last_day = get_term_value(terms.DAY_RANGE_BY_MONTH_PART, part)
    nights = [7] if part.endswith(" sett") else extract_nights(Scanner(part))
    return lambda year: replace(
        get_month_window(month, (first_day, last_day), year), implied_nights=nights
    )


def parse_holiday(match: re.Match[str]) -> YearlyWindow:
    return partial(get_holiday_window, get_term_value(terms.HOLIDAY_BY_TERM, match["holiday"]))


def parse_season(match: re.Match[str]) -> YearlyWindow:
    first_month = get_term_value(terms.FIRST_MONTH_BY_SEASON, match["season"])
    part = match["part"]
    month_index = get_term_value(terms.MONTH_INDEX_BY_SEASON_PART, part) if part else None
    return partial(get_season_window, first_month, month_index)


# From the most to the least specific: "in estate, a luglio" means July.
PARSER_BY_PHRASE = {
    MONTH_WEEKEND: parse_month_weekend,
    HOLIDAY: parse_holiday,
    MONTH: parse_month,
    SEASON: parse_season,
}


def resolve_window(
    scanner: Scanner, match: re.Match[str], get_window: YearlyWindow, today: date
) -> DateWindow:
    window = find_next_window(get_window, today + timedelta(1))
    # "Capodanno 2028" names the year that begins on the day after the window.
    if match["year"] and (window.end + timedelta(1)).year == int(match["year"]):
        return window
    if match["year"] or scanner.has_phrase(NEXT_YEAR):
        stated_window = get_window(int(match["year"] or today.year + 1))
        return stated_window if stated_window.end > today else window
    is_next = scanner.is_preceded_by(NEXT_PREFIX, match.start()) or scanner.is_followed_by(
        NEXT_SUFFIX, match.end()
    )
    if is_next and window.start <= today:
        return find_next_window(get_window, window.end + timedelta(1))
    return window


def apply_day_bound(scanner: Scanner, window: DateWindow) -> DateWindow:
    """Narrow `window` by a day that is stated apart from its month: "a luglio, dopo il 15"."""
    match = scanner.consume_phrase(DAY_BOUND)
    if not match:
        return window
    to_day = relativedelta(day=int(match["day"]), days=1 if match["after"] else 0)
    if match["after"] or match["since"]:
        return replace(window, start=min(window.end, window.start + to_day))
    return replace(window, end=max(window.start, window.end + to_day))


def extract_period(scanner: Scanner, today: date) -> DateMatch | None:
    """Several periods of one kind ("giugno o luglio") give one window that covers them all."""
    matches = [match for phrase in PARSER_BY_PHRASE for match in scanner.consume_matches(phrase)]
    period_by_match = {match: PARSER_BY_PHRASE[match.re](match) for match in matches}
    rejected_matches = [match for match in matches if is_negated(scanner, *match.span())]
    rejected_periods = [period_by_match.pop(match) for match in rejected_matches]
    if not period_by_match:
        return None
    first, *others = period_by_match
    window = resolve_window(scanner, first, period_by_match[first], today)
    for match in others:
        if match.re is first.re:
            window = extend_window(window, period_by_match[match], today)
    for get_window in rejected_periods:
        window = trim_window(window, find_next_window(get_window, window.start))
    return DateMatch(apply_day_bound(scanner, window), *first.span())
