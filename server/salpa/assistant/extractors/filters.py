"""Extracts board types, amenities, tags, stars and the minimum rating."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar

from salpa.assistant.extractors.negation import consume_affirmed_phrase
from salpa.assistant.scanner import Scanner, compile_phrase
from salpa.assistant.vocabulary import filters as terms
from salpa.assistant.vocabulary.numbers import RANGE_SEPARATOR, STAR, UNIT
from salpa.assistant.vocabulary.party import ADULT, CHILD, PERSON
from salpa.catalogue.enums import Amenity, Board, Tag
from salpa.search.criteria import OfferSort

Value = TypeVar("Value")

LUXURY_STARS = 5
GOOD_RATING = 8.0

BOARD_BY_PHRASE = {compile_phrase(term): board for term, board in terms.BOARD_BY_TERM.items()}
AMENITY_BY_PHRASE = {compile_phrase(term): value for term, value in terms.AMENITY_BY_TERM.items()}
TAG_BY_PHRASE = {compile_phrase(term): tag for term, tag in terms.TAG_BY_TERM.items()}
SORT_BY_PHRASE = {compile_phrase(term): sort for term, sort in terms.SORT_BY_TERM.items()}
STARS = compile_phrase(
    rf"([1-5])(?:(?<=[34])(?: {RANGE_SEPARATOR}|(?<!in .)(?<!di .)) [45])? (?:[-+] )?{STAR}"
)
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
GOOD_REVIEWS = compile_phrase(terms.GOOD_REVIEWS)
LUXURY = compile_phrase(terms.LUXURY)
ITALIAN_RESORT = compile_phrase(terms.ITALIAN_RESORT)
SEASIDE = compile_phrase(terms.SEASIDE)
WARM_WEATHER = compile_phrase(terms.WARM_WEATHER)


@dataclass(frozen=True)
class Inference(Generic[Value]):
    value: Value | None
    is_assumed: bool = False


@dataclass(frozen=True)
class OfferFilters:
    italian_resort: bool | None
    boards: list[Board]
    amenities: list[Amenity]
    tags: list[Tag]
    min_stars: Inference[int]
    min_rating: Inference[float]
    is_seaside: Inference[bool]
    requires_warm_weather: bool
    sort: OfferSort | None


def extract_values(
    scanner: Scanner, value_by_phrase: Mapping[re.Pattern[str], Value]
) -> list[Value]:
    return [
        value
        for phrase, value in value_by_phrase.items()
        if consume_affirmed_phrase(scanner, phrase)
    ]


def assume_value(scanner: Scanner, phrase: re.Pattern[str], value: Value) -> Inference[Value]:
    is_mentioned = consume_affirmed_phrase(scanner, phrase)
    return Inference(value if is_mentioned else None, is_assumed=is_mentioned)


def extract_boards(scanner: Scanner) -> list[Board]:
    """Rejecting a board ("no all inclusive") without asking for one selects all the others."""
    mentioned = {board for phrase, board in BOARD_BY_PHRASE.items() if scanner.has_phrase(phrase)}
    if not mentioned:
        return []
    selected = set(extract_values(scanner, BOARD_BY_PHRASE)) or set(Board) - mentioned
    return [board for board in Board if board in selected]


def extract_min_stars(scanner: Scanner) -> Inference[int]:
    if matches := scanner.consume_matches(STARS):
        return Inference(min(int(match[1]) for match in matches))
    return assume_value(scanner, LUXURY, LUXURY_STARS)


def extract_min_rating(scanner: Scanner) -> Inference[float]:
    if match := scanner.consume_phrase(RATING):
        return Inference(float((match[1] or match[2] or match[3]).replace(",", ".")))
    return assume_value(scanner, GOOD_REVIEWS, GOOD_RATING)


def extract_seaside(scanner: Scanner, requires_warm_weather: bool) -> Inference[bool]:
    if consume_affirmed_phrase(scanner, SEASIDE):
        return Inference(True)
    return Inference(requires_warm_weather or None, is_assumed=requires_warm_weather)


def extract_filters(scanner: Scanner) -> OfferFilters:
    requires_warm_weather = consume_affirmed_phrase(scanner, WARM_WEATHER)
    return OfferFilters(
        sort=next(iter(extract_values(scanner, SORT_BY_PHRASE)), None),
        italian_resort=consume_affirmed_phrase(scanner, ITALIAN_RESORT) or None,
        boards=extract_boards(scanner),
        amenities=extract_values(scanner, AMENITY_BY_PHRASE),
        tags=extract_values(scanner, TAG_BY_PHRASE),
        min_stars=extract_min_stars(scanner),
        min_rating=extract_min_rating(scanner),
        is_seaside=extract_seaside(scanner, requires_warm_weather),
        requires_warm_weather=requires_warm_weather,
    )
