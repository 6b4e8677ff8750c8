"""Extracts the length of the stay as the night counts that satisfy it."""

import re

from salpa.assistant.scanner import Scanner, compile_phrase, parse_count
from salpa.assistant.vocabulary.numbers import COUNT, DAY, NIGHT, RANGE_SEPARATOR, WEEK, WEEKEND

WEEKEND_NIGHTS = [2, 3]
LONG_WEEKEND_NIGHTS = [3, 4]
SHORT_BREAK_NIGHTS = [2, 3, 4]

QUANTITY = (
    rf"(?:(?P<first>\d\d?|una) (?:(?P<separator>{RANGE_SEPARATOR}|e|and|ai|alle) (?:i |le )?)?)?"
    rf"(?P<last>{COUNT}) (?:- |sol[ao] |bella |full |whole )?"
)
NIGHTS = compile_phrase(QUANTITY + NIGHT)
DAYS = compile_phrase(QUANTITY + DAY)
WEEKS = compile_phrase(rf"{QUANTITY}(?:{WEEK}|sett)")
NIGHTS_BY_IDIOM = {
    compile_phrase(rf"{WEEK} (?:e mezz[ao]|and a half)"): [9, 10, 11],
    compile_phrase(rf"{WEEK} (?:o|or|massimo|max) 2"): [7, 14],
    compile_phrase(rf"{WEEK} (?:o|or|to|/|-) 10 {DAY}"): [7, 8, 9, 10],
}
NIGHTS_BY_NOUN = {
    compile_phrase("fortnights?|fortnite"): [14],
    compile_phrase(rf"{WEEKEND} lungo|(?:long|lungo) {WEEKEND}"): LONG_WEEKEND_NIGHTS,
    compile_phrase(WEEKEND): WEEKEND_NIGHTS,
    compile_phrase(rf"(?:qualche|pochi|poche|few) (?:{DAY}|{NIGHT})|(?:short|city|mini) break"): (
        SHORT_BREAK_NIGHTS
    ),
    compile_phrase(rf"{WEEK}|settimanale"): [7],
}


def extract_counts(scanner: Scanner, phrase: re.Pattern[str]) -> list[int]:
    """Return the positive counts of a unit: "7 o 14" gives both, "7-10" the whole range."""
    counts: set[int] = set()
    for match in scanner.consume_matches(phrase):
        last = parse_count(match["last"])
        first = min(last, parse_count(match["first"] or match["last"]))
        is_alternative = match["separator"] in ("o", "or")
        counts.update((first, last) if is_alternative else range(first, last + 1))
    return sorted(counts - {0})


def extract_nights(scanner: Scanner) -> list[int]:
    for phrase, nights in NIGHTS_BY_IDIOM.items():
        if scanner.consume_phrase(phrase):
            return nights
    if night_counts := extract_counts(scanner, NIGHTS):
        return night_counts
    if week_counts := extract_counts(scanner, WEEKS):
        return [7 * week_count for week_count in week_counts]
    if day_counts := extract_counts(scanner, DAYS):
        # Travellers call a 7-night package both "7 giorni" and "8 giorni".
        return sorted({*day_counts, *(day_count - 1 for day_count in day_counts)} - {0})
    for phrase, nights in NIGHTS_BY_NOUN.items():
        if scanner.consume_phrase(phrase):
            return nights
    return []
