"""Extracts the number of adults and combines it with the children."""

from dataclasses import dataclass

from salpa.assistant.extractors.children import extract_children
from salpa.assistant.scanner import Scanner, compile_phrase, parse_count
from salpa.assistant.vocabulary import party as terms
from salpa.assistant.vocabulary.dates import ENGLISH_MONTH
from salpa.assistant.vocabulary.numbers import COUNT, RANGE_SEPARATOR, UNIT
from salpa.pricing.party import MAX_CHILD_AGE
from salpa.quotes.schemas import DEFAULT_ADULT_COUNT

SHORTHAND = compile_phrase(
    rf"(?P<adults>[1-9]) (?:(?:{terms.ADULT} |a )?\+|a(?= \d [bc] )) (?P<count>[1-8])"
    rf"(?: [bc])?(?! (?:{UNIT}|{terms.PEERS}|{terms.ADULT}|{terms.RELATIVE_PAIR}) )"
)
ADULTS = compile_phrase(rf"({COUNT}) (?:persone )?{terms.ADULT}")
GROUP_SIZE = compile_phrase(
    rf"(\d\d?|una) (?:sola )?(?:{terms.PERSON}|{terms.PEERS}|of us)"
    r"|(?:siamo|saremo|saremmo|in|per|x|for|we are|we re|were"
    r"|(?:famiglia|gruppo|family|party|group) (?:di|da|of))"
    rf" (\d\d?)(?! (?:- |{RANGE_SEPARATOR} \d+ |\d+ (?=giorni))?{UNIT} | / | {ENGLISH_MONTH} )"
)
COMPANION_GROUP = compile_phrase(
    rf"(?:con|with|e|and|\+|piu|plus) (?:(?:altr[ie]|i|le|miei|mie|my|our) ){{0,2}}(\d) "
    rf"(?:(?:miei|mie|of my|best|other) )?(?:{terms.PEERS}|{terms.RELATIVE_PAIR})"
)
COUPLES = compile_phrase(r"(\d) (?:coppie|couples)")
COUPLE = compile_phrase(terms.COUPLE)
PARENTS = compile_phrase(r"(?:mamma|mum|mom) (?:e |and |, )?(?:papa|dad)|papa (?:e |, )?mamma")
SINGLE_PARENT = compile_phrase(
    r"single (?:mum|mom|mother|dad|father|parent)|(?:mamma|papa|genitore) (?:single|sol[oa])"
)
# Without a possessive, a relative who precedes the children is the traveller: "nonna e nipote".
GUARDIAN = compile_phrase(
    r"(?<!mia )(?<!mio )(?<!my )(?<!con )(?<!con la )(?<!con il )(?<!with )"
    rf"{terms.GUARDIAN} (?:con|with|e|and)(?= _)"
)
PARTNER = compile_phrase(terms.PARTNER)
RELATIVE = compile_phrase(terms.RELATIVE)
RELATIVE_PAIR = compile_phrase(terms.RELATIVE_PAIR)
SPEAKER = compile_phrase(terms.SPEAKER)
SOLO = compile_phrase(terms.SOLO)
FAMILY = compile_phrase(terms.FAMILY)
NO_CHILDREN = compile_phrase(terms.NO_CHILDREN)


@dataclass(frozen=True)
class ExtractedParty:
    adult_count: int | None
    """None when the text does not determine it."""
    child_ages: list[int]
    has_default_ages: bool

    @property
    def is_stated(self) -> bool:
        return bool(self.adult_count or self.child_ages)


def extract_named_adult_count(scanner: Scanner, has_speaker: bool) -> int | None:
    """Count the speaker and the companions named by relationship: "io, mia moglie e i nonni"."""
    is_couple = bool(scanner.consume_phrase(COUPLE) or scanner.consume_phrase(PARTNER))
    if not has_speaker and scanner.consume_phrase(PARENTS):
        is_couple = True
    is_solo = scanner.consume_phrase(SINGLE_PARENT) or scanner.consume_phrase(SOLO)
    if not (has_speaker or is_couple):
        is_solo = scanner.consume_phrase(GUARDIAN) or is_solo
    companion_count = (
        int(is_couple)
        + sum(int(match[1]) for match in scanner.consume_matches(COMPANION_GROUP))
        + len(scanner.consume_matches(RELATIVE))
        + 2 * len(scanner.consume_matches(RELATIVE_PAIR))
    )
    return 1 + companion_count if companion_count or has_speaker or is_solo else None


def extract_numeric_adult_count(scanner: Scanner) -> int | None:
    adult_count = sum(parse_count(match[1]) for match in scanner.consume_matches(ADULTS))
    couple_count = sum(int(match[1]) for match in scanner.consume_matches(COUPLES))
    return adult_count or 2 * couple_count or None


def extract_group_size(scanner: Scanner) -> int | None:
    match = scanner.consume_phrase(GROUP_SIZE)
    return parse_count(match[1] or match[2]) if match else None


def extract_party(scanner: Scanner) -> ExtractedParty:
    scanner.apply_rewrites(terms.PARTY_REWRITES)
    is_family = not scanner.consume_phrase(NO_CHILDREN) and scanner.has_phrase(FAMILY)
    has_speaker = scanner.has_phrase(SPEAKER)
    shorthand = scanner.consume_phrase(SHORTHAND)
    children = extract_children(scanner, shorthand)
    minor_ages = [age for age in children.stated_ages if age <= MAX_CHILD_AGE]
    default_ages = children.default_ages

    adult_count = int(shorthand["adults"]) if shorthand else extract_numeric_adult_count(scanner)
    named_adult_count = extract_named_adult_count(scanner, has_speaker)
    if grown_child_count := len(children.stated_ages) - len(minor_ages):
        named_adult_count = (named_adult_count or DEFAULT_ADULT_COUNT) + grown_child_count
        # More adults than two parents already include the grown-up children.
        if adult_count and adult_count <= DEFAULT_ADULT_COUNT:
            adult_count += grown_child_count

    if group_size := extract_group_size(scanner):
        if (is_family or default_ages) and not children.is_count_stated:
            child_count = group_size - (adult_count or named_adult_count or DEFAULT_ADULT_COUNT)
            default_ages += [terms.DEFAULT_CHILD_AGE] * (child_count - len(default_ages))
        remaining_count = group_size - len(minor_ages) - len(default_ages)
        # "In 2 con un bimbo" counts the adults only.
        is_adults_only = remaining_count < 1 or (group_size == 2 and named_adult_count != 1)
        adult_count = adult_count or (group_size if is_adults_only else remaining_count)
    adult_count = adult_count or named_adult_count
    if is_family and not (adult_count or minor_ages or default_ages):
        default_ages = [terms.DEFAULT_CHILD_AGE]
    return ExtractedParty(adult_count, minor_ages + default_ages, bool(default_ages))
