"""Extracts dates that name a day: "il 10 agosto", "dal 10 al 17/8", "August 18 to September 4"."""

import re
from dataclasses import dataclass, replace
from datetime import date

from salpa.assistant.date_windows import DateMatch, DateWindow
from salpa.assistant.scanner import Scanner, compile_phrase, compile_prefix, get_term_value
from salpa.assistant.vocabulary import dates as terms
from salpa.assistant.vocabulary.numbers import UNIT
from salpa.core.errors import ApiError, ErrorCode

MAX_STAY_NIGHTS = 21

DAY_NUMBER = rf"(?:(?:[23]0 )?(?:{'|'.join(terms.DAY_BY_ORDINAL_WORD)})|[0-3]?\d)"
NO_UNIT = rf"(?! (?:- |(?:-|/|o|or|to) \d\d? )?(?!sett ){UNIT} )"
YEAR = r"(?: (?:, )?(?P<year>20[2-4]\d))?"
DATE_FORMATS = (
    compile_phrase(
        rf"(?P<day>{DAY_NUMBER}) (?:(?:di|d|of|/) )?"
        rf"(?P<month>{terms.MONTH}){YEAR}"
    ),
    compile_phrase(
        rf"(?P<month>{terms.ENGLISH_MONTH}) (?:the )?(?P<day>{DAY_NUMBER}){NO_UNIT}{YEAR}"
    ),
    compile_phrase(rf"(?P<day>\d\d?) / (?P<month>\d\d?)(?: / (?P<year>(?:20)?[2-4]\d))?{NO_UNIT}"),
)
RANGE_CONNECTOR = (
    rf"(?:(?:[a-z_,]+ ){{0,5}}(?:{terms.RETURN})(?: on)?|(?:fino )?all?|a|-|- >|/|to|until|till?"
    rf"|through|e|ed|and|o|or)(?: (?:il|l|the))?(?: {terms.WEEKDAY})?"
)
CONNECTOR = re.compile(rf" (?:{RANGE_CONNECTOR} )?")
FIRST_DAY = compile_prefix(rf"(?P<day>{DAY_NUMBER})(?P<connector> {RANGE_CONNECTOR})")
LAST_DAY = compile_phrase(rf"(?P<connector>{RANGE_CONNECTOR}) (?P<day>{DAY_NUMBER}){NO_UNIT}")
WINDOW_PREFIX = compile_prefix(r"(?:tra|fra|between|anytime from)(?: (?:il|l|the))?")
ALTERNATIVE = re.compile(r"\bor?\b")


@dataclass(frozen=True)
class DateMention:
    day: int
    month: int
    year: int | None
    start: int
    end: int

    def resolve_date(self, earliest: date) -> date:
        """Return the first such date from `earliest` on, or raise `invalid_date`."""
        is_next_year = (self.month, self.day) < (earliest.month, earliest.day)
        year = self.year or earliest.year + int(is_next_year)
        try:
            resolved_date = date(year, self.month, self.day)
        except ValueError as error:
            message = f"text states the nonexistent date {year}-{self.month:02}-{self.day:02}"
            raise ApiError(ErrorCode.INVALID_DATE, message) from error
        if resolved_date < earliest:
            message = f"text states the date {resolved_date}, which is before {earliest}"
            raise ApiError(ErrorCode.INVALID_DATE, message)
        return resolved_date


def parse_day(text: str) -> int:
    return sum(terms.DAY_BY_ORDINAL_WORD.get(token) or int(token) for token in text.split())


def parse_mention(match: re.Match[str]) -> DateMention:
    month = match["month"]
    return DateMention(
        day=parse_day(match["day"]),
        month=int(month) if month.isdigit() else get_term_value(terms.MONTH_NUMBER_BY_TERM, month),
        year=2000 + int(match["year"]) % 100 if match["year"] else None,
        start=match.start(),
        end=match.end(),
    )


def shift_month(month: int, offset: int) -> int:
    return (month + offset - 1) % 12 + 1


def find_range(scanner: Scanner, mentions: list[DateMention]) -> tuple[DateMention, DateMention]:
    """Return both ends of the first range, of which one may omit the month, or one date twice."""
    first = mentions[0]
    if len(mentions) > 1 and CONNECTOR.fullmatch(scanner.text, first.end, mentions[1].start):
        last = mentions[1]
        shared_year = last.year if first.month <= last.month else None
        return replace(first, year=first.year or shared_year), last
    if match := FIRST_DAY.search(scanner.text, 0, first.start):
        day = parse_day(match["day"])
        month = shift_month(first.month, -1 if day > first.day else 0)
        year = first.year if month <= first.month else None
        return DateMention(day, month, year, *match.span("day")), first
    if match := LAST_DAY.match(scanner.text, first.end + 1):
        day = parse_day(match["day"])
        month = shift_month(first.month, 1 if day < first.day else 0)
        return first, DateMention(day, month, None, *match.span("day"))
    return first, first


def extract_calendar_dates(scanner: Scanner, today: date) -> DateMatch | None:
    matches = [match for phrase in DATE_FORMATS for match in scanner.consume_matches(phrase)]
    if not matches:
        return None
    mentions = sorted(map(parse_mention, matches), key=lambda mention: mention.start)
    first, last = find_range(scanner, mentions)
    first_date = first.resolve_date(today)
    last_date = last.resolve_date(first_date)
    night_count = (last_date - first_date).days
    is_stay = (
        0 < night_count <= MAX_STAY_NIGHTS
        and not scanner.is_preceded_by(WINDOW_PREFIX, first.start)
        and not ALTERNATIVE.search(scanner.text, first.end, last.start)
    )
    scanner.consume_span(first.start, last.end)
    window = DateWindow(first_date, last_date, [night_count] if is_stay else [])
    return DateMatch(window, first.start, last.end, is_stay=is_stay)
