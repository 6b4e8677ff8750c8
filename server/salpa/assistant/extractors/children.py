"""Extracts the children of the party and their ages."""

import re
from dataclasses import dataclass

from salpa.assistant.scanner import (
    Scanner,
    compile_phrase,
    compile_prefix,
    get_term_value,
    parse_count,
)
from salpa.assistant.vocabulary import party as terms
from salpa.assistant.vocabulary.dates import MONTH
from salpa.assistant.vocabulary.numbers import COUNT, MONTH_UNIT, UNIT, YEAR_UNIT
from salpa.pricing.party import MAX_CHILD_AGE, MAX_INFANT_AGE

MAX_GROWN_CHILD_AGE = 29

AGE_UNIT = rf"(?:- )?(?:{YEAR_UNIT}|{MONTH_UNIT})(?: e mezzo)?(?: (?:- )?olds?)?"
AGE_SEPARATOR = r"(?:(?:, and|,|e|ed|and|\+|-|/) )?(?:di )?"
COUNTED_NOUN = rf"(?:{UNIT}|{terms.ADULT}|{terms.PERSON}|{terms.CHILD}|of us)"
BARE_AGE = rf"\d\d?(?= )(?! (?:- )?{COUNTED_NOUN} | (?:-|al|to) \d\d? (?:{MONTH}|{UNIT}) )"
AGES_WITH_UNIT = compile_phrase(
    rf"(?:\d\d? {AGE_SEPARATOR}){{0,7}}(?:\d\d?|un) {AGE_UNIT}"
    rf"(?: e (?:di )?{BARE_AGE}(?! {MONTH} ))?"
    r"(?! (?:fa|ago|di matrimonio|insieme|anniversary|together) )"
)
AGES_WITHOUT_UNIT = compile_phrase(
    rf"(?:, )?(?:(?:di eta|di|eta|anni|di anni|aged?|ages|of|are|is|hanno|-) )?"
    rf"(?!\d\d? (?:{MONTH}|/) ){BARE_AGE}"
    rf"(?: (?!, \d\d? (?:{MONTH}|/) ){AGE_SEPARATOR}{BARE_AGE}){{0,7}}"
)
AGE = re.compile(rf"\b(\d+|un)\b( (?:- )?{MONTH_UNIT}\b)?")
TIME_SPAN_PREFIX = compile_prefix("tra|fra|in|entro|within|dopo|after|prossimi|next|nostri")
AGE_PREFIX = compile_prefix(r"di|ha|\+|e")
PARTY_SIZE_PREFIX = compile_prefix(r"in|per|siamo|famiglia di|family of|\d \+")
CHILDREN = compile_phrase(
    rf"(?:(?<!family of )(?<!famiglia di )(?<! in )(?P<count>{COUNT}) )?"
    rf"(?:{terms.CHILD_ADJECTIVE} )?(?:{terms.CHILD} )?"
    rf"(?P<noun>{terms.CHILD})(?: {terms.CHILD_ADJECTIVE})?"
)


@dataclass(frozen=True)
class Children:
    stated_ages: list[int]
    """May include grown-up sons and daughters."""
    default_ages: list[int]
    """One for each child whose age the text omits."""
    is_count_stated: bool


def parse_age(match: re.Match[str]) -> int:
    return parse_count(match[1]) // 12 if match[2] else parse_count(match[1])


def extract_ages_with_unit(scanner: Scanner) -> list[re.Match[str]]:
    has_children = scanner.has_phrase(CHILDREN)
    ages: list[re.Match[str]] = []
    for match in scanner.find_matches(AGES_WITH_UNIT):
        age_matches = list(AGE.finditer(scanner.text, *match.span()))
        if len(age_matches) > 1 and scanner.is_preceded_by(PARTY_SIZE_PREFIX, match.start()):
            age_matches.pop(0)
        start = age_matches[0].start()
        values = [parse_age(age_match) for age_match in age_matches]
        is_age = has_children or "old" in match[0] or scanner.is_preceded_by(AGE_PREFIX, start)
        is_month_count = len(values) == 1 and age_matches[0][2] and not is_age
        if is_month_count or scanner.is_preceded_by(TIME_SPAN_PREFIX, start):
            continue
        if min(values) <= MAX_CHILD_AGE or (has_children and max(values) <= MAX_GROWN_CHILD_AGE):
            ages += age_matches
        scanner.consume_span(start, match.end())
    return ages


def extract_ages_without_unit(scanner: Scanner, mention: re.Match[str]) -> list[re.Match[str]]:
    """Read the numbers after `mention`, at most as many as the children that it counts."""
    match = AGES_WITHOUT_UNIT.match(scanner.text, mention.end() + 1)
    if not match:
        return []
    age_matches = list(AGE.finditer(scanner.text, *match.span()))
    if mention["count"]:
        age_matches = age_matches[: max(1, parse_count(mention["count"]))]
    scanner.consume_span(match.start(), age_matches[-1].end())
    return age_matches


def get_default_ages(mention: re.Match[str]) -> list[int]:
    is_twins = re.fullmatch(terms.TWINS, mention["noun"])
    child_count = 2 if is_twins else parse_count(mention["count"])
    return [get_term_value(terms.DEFAULT_AGE_BY_CHILD_TERM, mention["noun"])] * child_count


def remove_closest_age(default_ages: list[int], stated_age: int) -> None:
    """Remove the default that `stated_age` replaces, matching infants with infants first."""
    is_infant = stated_age <= MAX_INFANT_AGE
    default_ages.remove(
        min(
            default_ages,
            key=lambda age: ((age <= MAX_INFANT_AGE) != is_infant, abs(age - stated_age)),
        )
    )


def extract_children(scanner: Scanner, shorthand: re.Match[str] | None) -> Children:
    """`shorthand` is a consumed "2+2", whose group `count` is the number of children."""
    age_matches = extract_ages_with_unit(scanner)
    mentions = scanner.consume_matches(CHILDREN)
    counted_mentions = [mention for mention in mentions if mention["count"]]
    default_ages = [age for mention in counted_mentions for age in get_default_ages(mention)]
    for mention in mentions:
        # An uncounted plural repeats children who are counted elsewhere: "2 figli, per bambini".
        is_repetition = default_ages and re.fullmatch(terms.GENERIC_CHILDREN, mention["noun"])
        if not mention["count"] and not is_repetition:
            default_ages += get_default_ages(mention)
    if shorthand:
        mentions.append(shorthand)
        default_ages += [terms.DEFAULT_CHILD_AGE] * (int(shorthand["count"]) - len(default_ages))
    for mention in mentions:
        age_matches += extract_ages_without_unit(scanner, mention)
    stated_ages = [parse_age(match) for match in sorted(age_matches, key=re.Match.start)]
    if len(stated_ages) == 1 and len(counted_mentions or mentions) == 1:
        # One age for several children applies to each of them: "due gemelli di 5 anni".
        stated_ages *= max(1, default_ages.count(terms.DEFAULT_CHILD_AGE))
    for stated_age in stated_ages[: len(default_ages)]:
        remove_closest_age(default_ages, stated_age)
    return Children(stated_ages, default_ages, bool(counted_mentions or shorthand or stated_ages))
