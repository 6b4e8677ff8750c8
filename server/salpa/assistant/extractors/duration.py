"""Extracts the length of the stay as the night counts that satisfy it."""

import re
from collections.abc import Callable

from salpa.assistant.scanner import Scanner, compile_phrase, compile_prefix, parse_count
from salpa.assistant.vocabulary.numbers import COUNT, DAY, NIGHT, RANGE_SEPARATOR, WEEK, WEEKEND

VALID_NIGHTS = range(1, 31)
MINIMUM_EXTENSION_NIGHTS = 7
WEEKEND_NIGHTS = [2, 3]
LONG_WEEKEND_NIGHTS = [3, 4]
SHORT_BREAK_NIGHTS = [2, 3, 4]

QUANTITY = (
    rf"(?:(?P<first>\d\d?|una) (?:(?P<separator>{RANGE_SEPARATOR}|e|and|ai|alle) (?:i |le )?)?)?"
    rf"(?P<last>{COUNT}) (?:- |sol[ao] |bella |full |whole )?"
)
# Nights come first because "9 giorni 7 notti" states both.
CONVERTER_BY_PHRASE: dict[re.Pattern[str], Callable[[int], list[int]]] = {
    compile_phrase(QUANTITY + NIGHT): lambda count: [count],
    compile_phrase(QUANTITY + WEEK): lambda count: [7 * count],
    # Travellers call a 7-night package both "7 giorni" and "8 giorni".
    compile_phrase(QUANTITY + DAY): lambda count: [count - 1, count],
}
MINIMUM_PREFIX = compile_prefix("almeno|minimo|min|non meno di|at least|minimum(?: of)?")
MAXIMUM_PREFIX = compile_prefix("massimo|max|fino a|non piu di|up to|at most|no more than")
NIGHTS_BY_IDIOM = {
    compile_phrase(rf"{WEEK} (?:e mezz[ao]|and a half)"): [9, 10, 11],
    compile_phrase(rf"{WEEK} (?:o|or|massimo|max) 2"): [7, 14],
    compile_phrase(rf"{WEEK} (?:o|or|to|/|-) 10 {DAY}"): [7, 8, 9, 10],
}
NIGHTS_BY_NOUN = {
    compile_phrase("(?:un|1|a) (?:intero |whole |full )?(?:mese|month)"): [28, 29, 30],
    compile_phrase("fortnights?|fortnite"): [14],
    compile_phrase(rf"{WEEKEND} lungo|(?:long|lungo) {WEEKEND}"): LONG_WEEKEND_NIGHTS,
    compile_phrase(WEEKEND): WEEKEND_NIGHTS,
    compile_phrase(rf"(?:qualche|pochi|poche|few) (?:{DAY}|{NIGHT})|(?:short|city|mini) break"): (
        SHORT_BREAK_NIGHTS
    ),
    compile_phrase(rf"{WEEK}|settimanale"): [7],
}


def parse_counts(match: re.Match[str]) -> list[int]:
    """Return both numbers of "7 o 14", and every number of "7-10"."""
    last = parse_count(match["last"])
    first = min(last, parse_count(match["first"] or match["last"]))
    return [first, last] if match["separator"] in ("o", "or") else list(range(first, last + 1))


def apply_bound(scanner: Scanner, start: int, nights: list[int]) -> list[int]:
    if scanner.is_preceded_by(MAXIMUM_PREFIX, start):
        return list(range(1, max(nights) + 1))
    if scanner.is_preceded_by(MINIMUM_PREFIX, start):
        return list(range(min(nights), max(nights) + MINIMUM_EXTENSION_NIGHTS + 1))
    return nights


def extract_counted_nights(scanner: Scanner) -> list[int]:
    for phrase, convert_count in CONVERTER_BY_PHRASE.items():
        matches = scanner.consume_matches(phrase)
        counts = (count for match in matches for count in parse_counts(match))
        if nights := [night_count for count in counts for night_count in convert_count(count)]:
            bounded_nights = set(apply_bound(scanner, matches[0].start(), nights))
            return sorted(bounded_nights.intersection(VALID_NIGHTS))
    return []


def extract_named_nights(
    scanner: Scanner, nights_by_phrase: dict[re.Pattern[str], list[int]]
) -> list[int]:
    return next(
        (nights for phrase, nights in nights_by_phrase.items() if scanner.consume_phrase(phrase)),
        [],
    )


def extract_nights(scanner: Scanner) -> list[int]:
    return (
        extract_named_nights(scanner, NIGHTS_BY_IDIOM)
        or extract_counted_nights(scanner)
        or extract_named_nights(scanner, NIGHTS_BY_NOUN)
    )
