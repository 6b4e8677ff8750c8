"""Pattern matching over a normalized description, in which each token is interpreted once."""

import re
from collections.abc import Mapping
from typing import TypeVar

Value = TypeVar("Value")

CONSUMED_CHARACTER = "_"
# Bounding the context of a match keeps the parser linear in the length of the text.
CONTEXT_LENGTH = 60


def compile_phrase(pattern: str) -> re.Pattern[str]:
    """Compile `pattern` so that it matches whole tokens only."""
    return re.compile(rf"(?<= )(?:{pattern})(?= )")


def compile_prefix(pattern: str) -> re.Pattern[str]:
    """Compile `pattern` for `Scanner.is_preceded_by`."""
    return re.compile(rf" (?:{pattern}) $")


def get_term_value(value_by_term: Mapping[str, Value], text: str) -> Value:
    """Return the value of the first term of `value_by_term` that matches the whole `text`."""
    return next(value for term, value in value_by_term.items() if re.fullmatch(term, text))


def parse_count(token: str | None) -> int:
    """Return the number in `token`; an indefinite article or a missing token counts as 1."""
    return int(token) if token and token.isdigit() else 1


class Scanner:
    """Consuming a span masks it without changing the offsets of the remaining tokens."""

    def __init__(self, normalized_text: str) -> None:
        self.text = f" {normalized_text} "

    def consume_span(self, start: int, end: int) -> None:
        self.text = self.text[:start] + CONSUMED_CHARACTER * (end - start) + self.text[end:]

    def apply_rewrites(self, replacement_by_term: Mapping[str, str]) -> None:
        """Rewrite the text, which invalidates the offsets of earlier matches."""
        for term, replacement in replacement_by_term.items():
            self.text = compile_phrase(term).sub(replacement, self.text)

    def find_matches(self, phrase: re.Pattern[str]) -> list[re.Match[str]]:
        return list(phrase.finditer(self.text))

    def consume_matches(self, phrase: re.Pattern[str]) -> list[re.Match[str]]:
        matches = self.find_matches(phrase)
        for match in matches:
            self.consume_span(*match.span())
        return matches

    def consume_phrase(self, phrase: re.Pattern[str]) -> re.Match[str] | None:
        """Consume every match of `phrase` and return the first."""
        return next(iter(self.consume_matches(phrase)), None)

    def has_phrase(self, phrase: re.Pattern[str]) -> bool:
        return phrase.search(self.text) is not None

    def is_preceded_by(self, prefix: re.Pattern[str], start: int) -> bool:
        return prefix.search(self.text, max(0, start - CONTEXT_LENGTH), start) is not None

    def is_followed_by(self, phrase: re.Pattern[str], end: int) -> bool:
        return phrase.match(self.text, end + 1) is not None
