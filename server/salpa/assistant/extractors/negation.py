"""Detects that the text rejects what it names: "non in Egitto", "anywhere but Tunisia"."""

import re

from salpa.assistant.scanner import Scanner, compile_prefix
from salpa.assistant.vocabulary.negation import FILLER, NEGATION

NEGATION_PREFIX = compile_prefix(rf"(?:{NEGATION})(?: (?:{FILLER})){{0,5}}")


def is_negated(scanner: Scanner, start: int) -> bool:
    """Tell whether a negation governs the token at offset `start`."""
    return scanner.is_preceded_by(NEGATION_PREFIX, start)


def consume_affirmed_phrase(scanner: Scanner, phrase: re.Pattern[str]) -> bool:
    """Consume `phrase` and tell whether the text asks for it rather than rejecting it."""
    return any(not is_negated(scanner, match.start()) for match in scanner.consume_matches(phrase))
