"""Ranks names against typed text, ignoring case, accents, punctuation and one typo."""

import re
import unicodedata
from collections.abc import Sequence
from enum import IntEnum, auto
from itertools import filterfalse
from typing import NamedTuple

from rapidfuzz.distance import OSA, LCSseq

MIN_LENGTH_FOR_TYPO = 4
ARTICLES = {"il", "lo", "la", "i", "gli", "le", "l", "the"}
GENERIC_WORDS = {*ARTICLES, "hotel", "albergo", "resort", "villaggio", "isola", "isole"}
WORD_PATTERN = re.compile(r"[^\W_]+")


class SearchText(NamedTuple):
    words: list[str]
    spaced: str
    """Each word preceded by a space, so that a substring test finds a word prefix."""
    unspaced: str


class Candidate(NamedTuple):
    target_index: int
    """Shared by the names and aliases of one destination."""
    name: SearchText
    ancestors: SearchText
    """The names of the destinations that contain it."""


class MatchRank(IntEnum):
    """The quality of a match, best first."""

    EXACT = auto()
    NAME_PREFIX = auto()
    WORD_PREFIXES = auto()
    WITH_ANCESTORS = auto()


def normalize_text(text: str) -> SearchText:
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    words = WORD_PATTERN.findall("".join(filterfalse(unicodedata.combining, decomposed)))
    return SearchText(words, "".join(f" {word}" for word in words), "".join(words))


def list_unmatched_words(words: list[str], name: SearchText) -> list[str]:
    return [word for word in words if f" {word}" not in name.spaced]


def rank_literal_match(
    query: SearchText, name: SearchText, ancestors: SearchText
) -> MatchRank | None:
    # A necessary condition, which rejects most names at a fraction of the cost.
    if query.words[0] not in name.unspaced and query.words[0] not in ancestors.unspaced:
        return None
    if name.unspaced.startswith(query.unspaced):
        return MatchRank.EXACT if name.unspaced == query.unspaced else MatchRank.NAME_PREFIX
    unmatched_words = list_unmatched_words(query.words, name)
    if not unmatched_words:
        return MatchRank.WORD_PREFIXES
    return None if list_unmatched_words(unmatched_words, ancestors) else MatchRank.WITH_ANCESTORS


def is_prefix_with_typo(prefix: str, text: str) -> bool:
    """Whether `prefix` starts `text` after at most one edit, counting a transposition as one."""
    length = len(prefix)
    if length < MIN_LENGTH_FOR_TYPO:
        return False
    return any(OSA.distance(prefix, text[:end]) <= 1 for end in (length - 1, length, length + 1))


def rank_typo_match(query: SearchText, name: SearchText, ancestors: SearchText) -> MatchRank | None:
    # A necessary condition: the name has the letters of some word in order, one excepted.
    if all(LCSseq.similarity(word, name.unspaced) < len(word) - 1 for word in query.words):
        return None
    if is_prefix_with_typo(query.unspaced, name.unspaced):
        is_whole_name = OSA.distance(query.unspaced, name.unspaced) <= 1
        return MatchRank.EXACT if is_whole_name else MatchRank.NAME_PREFIX
    match list_unmatched_words(list_unmatched_words(query.words, name), ancestors):
        case [misspelt_word] if any(
            is_prefix_with_typo(misspelt_word, word) for word in name.words
        ):
            return MatchRank.WORD_PREFIXES
    return None


def list_query_variants(query: SearchText) -> list[SearchText]:
    """Return `query`, and then `query` without generic words if it also has other words."""
    specific_words = [word for word in query.words if word not in GENERIC_WORDS]
    if specific_words and specific_words != query.words:
        return [query, normalize_text(" ".join(specific_words))]
    return [query]


def find_matching_indexes(query: SearchText, candidates: Sequence[Candidate]) -> list[int]:
    """Return the target indexes of the matches, by rank and then in the order of `candidates`.

    A typo is assumed only when nothing matches literally.
    """
    for rank_match in (rank_literal_match, rank_typo_match):
        matches = sorted(
            (rank, variant_index, position, target_index)
            for variant_index, variant in enumerate(list_query_variants(query))
            for position, (target_index, name, ancestors) in enumerate(candidates)
            if (rank := rank_match(variant, name, ancestors))
        )
        if matches:
            return list(dict.fromkeys(target_index for *_, target_index in matches))
    return []
