"""Compares typed text with a name, ignoring case, accents and one typo."""

import re
import unicodedata
from enum import IntEnum, auto
from functools import lru_cache

from rapidfuzz.distance import OSA

MIN_LENGTH_FOR_TYPO = 4
NAME_CACHE_SIZE = 20_000
WORD_PATTERN = re.compile(r"[^\W_]+")

Words = tuple[str, ...]


class MatchRank(IntEnum):
    """The quality of a match, best first."""

    EXACT = auto()
    NAME_PREFIX = auto()
    WORD_PREFIXES = auto()
    TYPO = auto()


@lru_cache(NAME_CACHE_SIZE)
def split_words(text: str) -> Words:
    """Return the words of `text` in lower case and without accents."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(filter(lambda character: not unicodedata.combining(character), decomposed))
    return tuple(WORD_PATTERN.findall(unaccented))


def is_prefix_with_typo(prefix: str, word: str) -> bool:
    """Whether one insertion, deletion, substitution or swap makes `prefix` start `word`."""
    return len(prefix) >= MIN_LENGTH_FOR_TYPO and any(
        OSA.distance(prefix, word[: len(prefix) + difference]) <= 1 for difference in (-1, 0, 1)
    )


def rank_match(query: Words, name: Words) -> MatchRank | None:
    joined_query, joined_name = "".join(query), "".join(name)
    if joined_name.startswith(joined_query):
        return MatchRank.EXACT if joined_name == joined_query else MatchRank.NAME_PREFIX
    unmatched = [prefix for prefix in query if not any(word.startswith(prefix) for word in name)]
    if not unmatched:
        return MatchRank.WORD_PREFIXES
    if is_prefix_with_typo(joined_query, joined_name) or (
        len(unmatched) == 1 and any(is_prefix_with_typo(unmatched[0], word) for word in name)
    ):
        return MatchRank.TYPO
    return None
