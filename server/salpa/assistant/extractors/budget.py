"""Extracts the price limits and whether they apply to each traveller or to the whole party."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from salpa.assistant.scanner import Scanner, compile_phrase, compile_prefix
from salpa.assistant.vocabulary import budget as terms
from salpa.assistant.vocabulary.dates import HOLIDAY, MONTH, SEASON
from salpa.pricing.party import Party

MIN_IMPLIED_TOTAL_EUROS = 2000
DEFAULT_NIGHT_COUNT = 7

# Two digits could be a day or an age, so they are an amount only before a currency or a rate.
NUMBER = rf"(?:[1-9]\d{{2,5}}|[1-9]\d(?= euro (?!\d)| {terms.PER_NIGHT} ))"
AMOUNT = compile_phrase(rf"(?:euro )?({NUMBER})(?! {terms.DISTANCE_UNIT} )(?: euro)?")
AMOUNT_RANGE = compile_phrase(
    rf"(?!20[2-4]\d )({NUMBER}) (?:euro )?(?:(?:-|/|e|ed|a|ai|o|to|and|or) )?(?:i |gli )?"
    rf"(?:euro )?({NUMBER})(?: euro)?"
)
YEAR = re.compile(r"20[2-4]\d")
YEAR_PREFIX = compile_prefix(rf"(?:{MONTH}|{SEASON}|{HOLIDAY}|/|nel|del|il|in|of|\d\d?)(?: ,)?")
MINIMUM_PREFIX = compile_prefix(rf"(?:{terms.MINIMUM})(?: (?:i|ai|gli|di|a))?")
NEGATED_MINIMUM_PREFIX = compile_prefix(
    rf"(?:{terms.NEGATION})(?: [a-z]+){{0,5}} (?:{terms.EXCEEDING})(?: (?:i|ai|gli|di|a))?"
)
MINIMUM_SUFFIX = compile_phrase(terms.MINIMUM_SUFFIX)
PER_PERSON = compile_phrase(terms.PER_PERSON)
PER_NIGHT_SUFFIX = compile_phrase(rf"(?:(?:{terms.PER_PERSON}) )?(?P<unit>{terms.PER_NIGHT})")
TOTAL = compile_phrase(terms.TOTAL)
QUANTITY_PREFIX = compile_prefix(terms.NON_MONETARY_QUANTITY)
TOTAL_SUFFIX = compile_phrase(terms.TOTAL_SUFFIX)


class BudgetScope(Enum):
    PER_PERSON = auto()
    TOTAL = auto()


@dataclass(frozen=True)
class Budget:
    min_euros: int | None
    max_euros: int | None
    scope: BudgetScope | None
    """None when the text does not state it."""
    is_per_night: bool = False


def is_minimum(scanner: Scanner, amount: re.Match[str]) -> bool:
    if scanner.is_preceded_by(MINIMUM_PREFIX, amount.start()):
        return not scanner.is_preceded_by(NEGATED_MINIMUM_PREFIX, amount.start())
    return scanner.is_followed_by(MINIMUM_SUFFIX, amount.end())


def is_year(scanner: Scanner, amount: re.Match[str]) -> bool:
    return bool(YEAR.fullmatch(amount[0])) and scanner.is_preceded_by(YEAR_PREFIX, amount.start())


def extract_scope(scanner: Scanner, amount_end: int) -> BudgetScope | None:
    if scanner.consume_phrase(PER_PERSON):
        return BudgetScope.PER_PERSON
    if scanner.is_followed_by(TOTAL_SUFFIX, amount_end) or any(
        match.start() > amount_end or not scanner.is_preceded_by(QUANTITY_PREFIX, match.start())
        for match in scanner.find_matches(TOTAL)
    ):
        return BudgetScope.TOTAL
    return None


def create_budget(
    scanner: Scanner, min_euros: int | None, max_euros: int | None, amount_end: int
) -> Budget:
    if per_night := PER_NIGHT_SUFFIX.match(scanner.text, amount_end + 1):
        scanner.consume_span(*per_night.span("unit"))
    return Budget(min_euros, max_euros, extract_scope(scanner, amount_end), bool(per_night))


def extract_budget(scanner: Scanner) -> Budget:
    if match := scanner.consume_phrase(AMOUNT_RANGE):
        limits = int(match[1]), int(match[2])
        return create_budget(scanner, min(limits), max(limits), match.end())
    amounts = [match for match in scanner.find_matches(AMOUNT) if not is_year(scanner, match)]
    if not amounts:
        return Budget(None, None, None)
    min_euros = max_euros = None
    for amount in amounts:
        if is_minimum(scanner, amount):
            min_euros = int(amount[1])
        else:
            max_euros = int(amount[1])
        scanner.consume_span(*amount.span())
    if min_euros and max_euros and min_euros > max_euros:
        min_euros, max_euros = max_euros, min_euros
    return create_budget(scanner, min_euros, max_euros, amounts[-1].end())


def get_price_limits(
    budget: Budget, party: Party, is_party_stated: bool, nights: list[int]
) -> tuple[int | None, int | None]:
    """Return the minimum and the maximum price per person, in cents."""
    is_large = (budget.max_euros or budget.min_euros or 0) >= MIN_IMPLIED_TOTAL_EUROS
    is_total = budget.scope is BudgetScope.TOTAL if budget.scope else is_party_stated and is_large
    divisor = party.seat_count if is_total else 1
    multiplier = max(nights, default=DEFAULT_NIGHT_COUNT) if budget.is_per_night else 1
    min_cents, max_cents = (
        euros * multiplier * 100 // divisor if euros else None
        for euros in (budget.min_euros, budget.max_euros)
    )
    return min_cents, max_cents
