"""Finds the names of the gazetteer in a description, longest first."""

import re
from dataclasses import dataclass

from salpa.assistant.gazetteer import Entry, Gazetteer, create_key
from salpa.assistant.scanner import Scanner, compile_prefix
from salpa.assistant.vocabulary import places as terms

MAX_NAME_WORD_COUNT = 6
MAX_MISSPELLED_WORD_COUNT = 3
MIN_MISSPELLED_LENGTH = 6
MIN_MISSPELLED_LENGTH_AFTER_CUE = 4

WORD = re.compile(r"[a-z0-9]+")
ELIDED_ARTICLE = re.compile(r"^(?:l|all|nell)(?=[aeiou][a-z]{3})")
CUE_PREFIX = compile_prefix(f"{terms.DESTINATION_CUE}|{terms.ORIGIN_CUE}")


@dataclass(frozen=True)
class PlaceMention:
    entry: Entry
    start: int
    end: int


def match_name(
    scanner: Scanner, gazetteer: Gazetteer, words: list[re.Match[str]]
) -> PlaceMention | None:
    """Return the longest name that starts at the first of `words`, preferring an exact one."""
    start = words[0].start()
    has_cue = scanner.is_preceded_by(CUE_PREFIX, start)
    candidates = [(create_key(scanner.text[start : word.end()]), word) for word in words]
    for key, last_word in reversed(candidates):
        name = scanner.text[start : last_word.end()]
        entry = gazetteer.entry_by_key.get(key) or gazetteer.unoffered_entry_by_name.get(name)
        if not entry and last_word is words[0]:
            entry = gazetteer.entry_by_key.get(ELIDED_ARTICLE.sub("", key))
        if entry and (has_cue or not entry.requires_cue):
            return PlaceMention(entry, start, last_word.end())
    min_length = MIN_MISSPELLED_LENGTH_AFTER_CUE if has_cue else MIN_MISSPELLED_LENGTH
    for key, last_word in candidates[:MAX_MISSPELLED_WORD_COUNT]:
        # Short words would combine into names by accident: "mal di", "ma la".
        is_candidate = len(key) >= min_length and min(len(words[0][0]), len(last_word[0])) > 2
        if is_candidate and (entry := gazetteer.find_misspelled_entry(key)):
            return PlaceMention(entry, start, last_word.end())
    return None


def find_place_mentions(scanner: Scanner, gazetteer: Gazetteer) -> list[PlaceMention]:
    words = list(WORD.finditer(scanner.text))
    mentions: list[PlaceMention] = []
    for index, word in enumerate(words):
        if mentions and word.start() < mentions[-1].end:
            continue
        if mention := match_name(scanner, gazetteer, words[index : index + MAX_NAME_WORD_COUNT]):
            mentions.append(mention)
    return mentions
