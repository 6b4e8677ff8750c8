"""Detects that the text rejects what it names: "non in Egitto", "anywhere but Tunisia"."""

import re

from salpa.assistant.scanner import Scanner, compile_prefix

NEGATION = (
    r"non|no|nn|ne|niente|senza|tranne|eccetto|fuorche|salvo|a parte|esclu[ds]\w+|evit\w+|basta"
    r"|(?:tutto|ovunque) meno|nemmeno|neanche|odio|stuf[oaie]|gia (?:stat|vist|fatt)[oaie]"
    r"|divers[oa] da\w*|not|nor|neither|without|except|exclud\w+|avoid\w*|skip|dont|don t|hate"
    r"|(?:any\w+|everywhere)(?: [a-z_]+){0,3} but|other than|apart from|already (?:been|done|seen)"
)
FILLER = (
    r"in|a|ad|al|all|alle|ai|il|l|la|le|lo|i|gli|di|del|dell|della|da|nel|sul|per|che|con|pero|un"
    r"|una|voglio|vogliamo|vorrei|vorremmo|andare|tornare|partire|mi|ci|interessa|piace|serve|sia"
    r"|piu|proprio|assolutamente|isole|the|to|for|from|of|want|wanna|go|going|back|like|need|fancy"
    r"|interested|fly|during"
)
NEGATION_PREFIX = compile_prefix(rf"(?:{NEGATION})(?: (?:{FILLER})){{0,5}}")


def is_negated(scanner: Scanner, start: int) -> bool:
    """Tell whether a negation governs the token at offset `start`."""
    return scanner.is_preceded_by(NEGATION_PREFIX, start)


def consume_affirmed_phrase(scanner: Scanner, phrase: re.Pattern[str]) -> bool:
    """Consume `phrase` and tell whether the text asks for it rather than rejecting it."""
    return any(not is_negated(scanner, match.start()) for match in scanner.consume_matches(phrase))
