"""Corrects one typo in a word: a missing, extra, wrong or transposed letter after the first."""

import re
from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from salpa.assistant.vocabulary.spelling import KEYWORDS, UNCORRECTED_WORDS

CORRECTABLE_WORD = re.compile(r"[a-z]{5,}")


class SpellingIndex:
    def __init__(self, uncorrected_pattern: str, words: Iterable[str] = ()) -> None:
        self._uncorrected_words = re.compile(uncorrected_pattern)
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in words:
            self.add_word(word)

    def add_word(self, word: str) -> None:
        self._words_by_initial[word[0]].append(word)

    def find_correction(self, word: str) -> str | None:
        """Return the indexed word with the initial of `word` that is at most one edit from it."""
        candidates = self._words_by_initial.get(word[0], [])
        result = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=1)
        return result[0] if result and not self._uncorrected_words.fullmatch(word) else None


KEYWORD_INDEX = SpellingIndex(UNCORRECTED_WORDS, KEYWORDS.split("|"))


def correct_keywords(normalized_text: str) -> str:
    return CORRECTABLE_WORD.sub(
        lambda match: KEYWORD_INDEX.find_correction(match[0]) or match[0], normalized_text
    )
