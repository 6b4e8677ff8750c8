"""Detects that the text rejects what it names: "non in Egitto", "anywhere but Tunisia"."""

import re

from salpa.assistant.scanner import Scanner, compile_phrase, compile_prefix
from salpa.assistant.vocabulary import negation as terms

NEGATION_PREFIX = compile_prefix(rf"(?:{terms.NEGATION})(?: (?:{terms.FILLER})){{0,5}}")
NEGATION_SUFFIX = compile_phrase(terms.NEGATION_SUFFIX)


def is_negated(scanner: Scanner, start: int, end: int) -> bool:
    """Tell whether a negation precedes the span ("non ad agosto") or follows it ("agosto no")."""
    has_prefix = scanner.is_preceded_by(NEGATION_PREFIX, start)
    return has_prefix or scanner.is_followed_by(NEGATION_SUFFIX, end)


def consume_affirmed_phrase(scanner: Scanner, phrase: re.Pattern[str]) -> bool:
    """Consume `phrase` and tell whether the text asks for it rather than rejecting it."""
    return any(not is_negated(scanner, *match.span()) for match in scanner.consume_matches(phrase))
