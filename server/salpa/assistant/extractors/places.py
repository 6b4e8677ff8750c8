"""Extracts the destination, the excluded destinations and the departure airports."""

import re
from collections import defaultdict
from dataclasses import dataclass
from itertools import chain

from salpa.assistant.extractors.negation import consume_affirmed_phrase, is_negated
from salpa.assistant.extractors.place_mentions import PlaceMention, find_place_mentions
from salpa.assistant.gazetteer import Entry, Gazetteer, Place, find_common_ancestor
from salpa.assistant.scanner import Scanner, compile_phrase, compile_prefix
from salpa.assistant.vocabulary import places as terms
from salpa.catalogue.enums import Region
from salpa.search.criteria import DestinationCriteria

ORIGIN_PREFIX = compile_prefix(terms.ORIGIN_CUE)
ARRIVAL_PREFIX = compile_prefix(terms.ARRIVAL_CUE)
LIST_SEPARATOR = re.compile(f" {terms.LIST_SEPARATOR}")
ABROAD = compile_phrase(terms.ABROAD)
VISITED_SUFFIX = compile_phrase(terms.VISITED_SUFFIX)
AFFIRMATION_SUFFIX = compile_phrase(terms.AFFIRMATION_SUFFIX)
AIRPORT_SUFFIX = compile_phrase("airport")


@dataclass(frozen=True)
class Role:
    is_origin: bool
    is_excluded: bool


@dataclass(frozen=True)
class ExtractedPlaces:
    destination: DestinationCriteria
    has_alternatives: bool
    """The text names several destinations, and a search takes one."""
    excluded_destination_ids: list[str]
    airport_codes: list[str]
    unoffered_country_codes: list[str]


def assign_roles(scanner: Scanner, mentions: list[PlaceMention]) -> list[Role]:
    """A list item takes the role of the one before it: "tranne Egitto e Tunisia"."""
    roles: list[Role] = []
    for index, mention in enumerate(mentions):
        is_origin = scanner.is_preceded_by(ORIGIN_PREFIX, mention.start)
        is_origin |= scanner.is_followed_by(AIRPORT_SUFFIX, mention.end)
        is_arrival = not is_origin and scanner.is_preceded_by(ARRIVAL_PREFIX, mention.start)
        is_listed = index > 0 and bool(
            LIST_SEPARATOR.fullmatch(scanner.text, mentions[index - 1].end, mention.start)
        )
        if mention.entry.airport_codes and not is_arrival:
            is_origin |= not mention.entry.places or (is_listed and roles[-1].is_origin)
        is_excluded = (
            is_negated(scanner, mention.start, mention.end)
            or scanner.is_followed_by(VISITED_SUFFIX, mention.end)
            or (is_listed and roles[-1] == Role(is_origin, is_excluded=True))
        ) and not scanner.is_followed_by(AFFIRMATION_SUFFIX, mention.end)
        roles.append(Role(is_origin, is_excluded))
    return roles


def contains_place(place: Place, other: Place) -> bool:
    return place.path[-1] in other.path if place.path else place.region == other.region


def contains_entry(entry: Entry, other: Entry) -> bool:
    return all(
        any(contains_place(place, other_place) for place in entry.places)
        for other_place in other.places
    )


def list_narrowest_entries(entries: list[Entry]) -> list[Entry]:
    """Omit each entry that repeats or contains another: "Tenerife, in Spagna" means Tenerife."""
    narrowest_entries: list[Entry] = []
    for entry in entries:
        if entry.places and not any(contains_entry(entry, other) for other in narrowest_entries):
            others = [other for other in narrowest_entries if not contains_entry(other, entry)]
            narrowest_entries = [*others, entry]
    return narrowest_entries


def list_places(entries: list[Entry]) -> list[Place]:
    return list(dict.fromkeys(place for entry in entries for place in entry.places))


def list_airport_codes(entries: list[Entry]) -> list[str]:
    return list(dict.fromkeys(code for entry in entries for code in entry.airport_codes))


def list_unoffered_country_codes(entries: list[Entry]) -> list[str]:
    return list(dict.fromkeys(code for entry in entries if (code := entry.unoffered_country_code)))


def merge_destinations(alternatives: list[Place]) -> DestinationCriteria:
    if not alternatives:
        return DestinationCriteria()
    return (find_common_ancestor(alternatives) or alternatives[0]).get_criteria()


def group_entries(scanner: Scanner, gazetteer: Gazetteer) -> dict[Role, list[Entry]]:
    mentions = find_place_mentions(scanner, gazetteer)
    entries_by_role = defaultdict(list)
    for mention, role in zip(mentions, assign_roles(scanner, mentions), strict=True):
        entries_by_role[role].append(mention.entry)
        scanner.consume_span(mention.start, mention.end)
    return entries_by_role


def extract_places(scanner: Scanner, gazetteer: Gazetteer) -> ExtractedPlaces:
    entries_by_role = group_entries(scanner, gazetteer)
    requested_entries = entries_by_role[Role(is_origin=False, is_excluded=False)]
    alternatives = list_narrowest_entries(requested_entries)
    excluded_places = list_places(entries_by_role[Role(is_origin=False, is_excluded=True)])
    codes = list_airport_codes(entries_by_role[Role(is_origin=True, is_excluded=False)])
    excluded_codes = list_airport_codes(entries_by_role[Role(is_origin=True, is_excluded=True)])
    if excluded_codes and not codes:
        codes = gazetteer.airport_codes
    if consume_affirmed_phrase(scanner, ABROAD):
        excluded_places.append(Place(Region.ITALY))

    excluded_ids = chain(*map(gazetteer.list_destination_ids, excluded_places))
    return ExtractedPlaces(
        destination=merge_destinations(list_places(alternatives)),
        has_alternatives=len(alternatives) > 1,
        excluded_destination_ids=list(dict.fromkeys(excluded_ids)),
        airport_codes=[code for code in codes if code not in excluded_codes],
        unoffered_country_codes=list_unoffered_country_codes(requested_entries),
    )
