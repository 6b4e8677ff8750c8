"""Extracts board types, amenities, tags, stars and the minimum rating."""

import re
from collections.abc import Mapping
from typing import TypeVar

from salpa.assistant.extractors.negation import is_negated
from salpa.assistant.scanner import Scanner, compile_phrase
from salpa.assistant.vocabulary import filters as terms
from salpa.assistant.vocabulary.numbers import RANGE_SEPARATOR, STAR, UNIT
from salpa.assistant.vocabulary.party import ADULT, CHILD, PERSON
from salpa.catalogue.enums import Amenity, Board, Tag

Value = TypeVar("Value")

BOARD_BY_PHRASE = {compile_phrase(term): board for term, board in terms.BOARD_BY_TERM.items()}
AMENITY_BY_PHRASE = {compile_phrase(term): value for term, value in terms.AMENITY_BY_TERM.items()}
TAG_BY_PHRASE = {compile_phrase(term): tag for term, tag in terms.TAG_BY_TERM.items()}
STARS = compile_phrase(rf"([1-5])(?:(?<=[34]) (?:{RANGE_SEPARATOR} )?[45])? (?:[-+] )?{STAR}")
SCORE = r"(?:[5-9](?:[.,]\d)?|10)"
LOWER_BOUND = (
    r"(?:di|da|dall|dell|all|a|l|il|del|almeno|minim[oa]|min|medi[oa]|sopra|superior[ei]|oltre"
    r"|maggiore|piu|non|inferiore|sotto|of|at|least|above|over|minimum|higher|more|than|>)"
)
RATING = compile_phrase(
    rf"{terms.RATING}(?: {LOWER_BOUND}){{0,4}} ({SCORE})(?! (?:{UNIT}|{ADULT}|{CHILD}|{PERSON}) )"
    rf"(?: (?:/|su|out of) 10)?|({SCORE}) (?:\+ )?(?:(?:di )?{terms.RATING}|(?:su|out of) 10)"
    rf"|(?:almeno|least) ({SCORE}) / 10"
)


def consume_affirmed_phrase(scanner: Scanner, phrase: re.Pattern[str]) -> bool:
    """Consume `phrase` and tell whether the text asks for it rather than rejecting it."""
    return any(not is_negated(scanner, match.start()) for match in scanner.consume_matches(phrase))


def extract_values(
    scanner: Scanner, value_by_phrase: Mapping[re.Pattern[str], Value]
) -> list[Value]:
    return [
        value
        for phrase, value in value_by_phrase.items()
        if consume_affirmed_phrase(scanner, phrase)
    ]


def extract_boards(scanner: Scanner) -> list[Board]:
    return sorted(extract_values(scanner, BOARD_BY_PHRASE), key=list(Board).index)


def extract_amenities(scanner: Scanner) -> list[Amenity]:
    return extract_values(scanner, AMENITY_BY_PHRASE)


def extract_tags(scanner: Scanner) -> list[Tag]:
    return extract_values(scanner, TAG_BY_PHRASE)


def extract_min_stars(scanner: Scanner) -> int | None:
    return min((int(match[1]) for match in scanner.consume_matches(STARS)), default=None)


def extract_min_rating(scanner: Scanner) -> float | None:
    match = scanner.consume_phrase(RATING)
    return float((match[1] or match[2] or match[3]).replace(",", ".")) if match else None
