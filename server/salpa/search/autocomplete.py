"""Suggests destinations of every level for typed text."""

from collections.abc import Iterable
from functools import lru_cache
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from salpa.search.directory import (
    Directory,
    DirectoryEntry,
    list_localities,
    list_regions,
    load_destination_listing,
    load_directory,
    load_resort_entries,
    load_resort_listing,
    parse_destination_listing,
    parse_resort_listing,
    sort_by_property_count,
)
from salpa.search.name_matching import (
    Candidate,
    find_matching_indexes,
    normalize_text,
)

SUGGESTION_COUNT = 10


class SuggestionIndex(NamedTuple):
    candidates: list[Candidate]
    targets: list[DirectoryEntry | str]
    """For each candidate, its entry, or the id of a resort."""


def build_candidates(
    target_index: int, names: Iterable[str], parent: DirectoryEntry | None
) -> list[Candidate]:
    ancestor_names: list[str] = []
    while parent:
        ancestor_names += [*parent.name.values(), *parent.aliases]
        parent = parent.parent
    ancestors = normalize_text(" ".join(ancestor_names))
    return [Candidate(target_index, normalize_text(name), ancestors) for name in names]


def list_destinations(directory: Directory) -> list[DirectoryEntry]:
    """Return every level but resorts, largest first. A namesake replaces a region, as in Oman."""
    names = [entry.name for entry in directory.values() if entry.property_count]
    regions = [region for region in list_regions(directory) if region.name not in names]
    return sort_by_property_count([*directory.values(), *regions])


@lru_cache(maxsize=1)
def build_index(destination_listing: str, resort_listing: str) -> SuggestionIndex:
    directory = parse_destination_listing(destination_listing)
    destinations, resorts = list_destinations(directory), parse_resort_listing(resort_listing)
    # The order breaks ties: names of destinations, then their aliases, then resorts.
    candidates = []
    for index, entry in enumerate(destinations):
        candidates += build_candidates(index, entry.name.values(), entry.parent)
    for index, entry in enumerate(destinations):
        candidates += build_candidates(index, entry.aliases, entry.parent)
    for index, resort in enumerate(resorts, start=len(destinations)):
        candidates += build_candidates(index, [resort.name], directory[resort.locality_id])
    return SuggestionIndex(candidates, [*destinations, *(resort.id for resort in resorts)])


async def suggest_destinations(session: AsyncSession, text: str) -> list[DirectoryEntry]:
    query = normalize_text(text)
    if not query.words:
        return list_localities(await load_directory(session))[:SUGGESTION_COUNT]
    # Resorts are read first, so that the directory has the locality of each during a publication.
    resort_listing = await load_resort_listing(session)
    destination_listing = await load_destination_listing(session)
    candidates, targets = build_index(destination_listing, resort_listing)
    matches = [
        targets[index] for index in find_matching_indexes(query, candidates)[:SUGGESTION_COUNT]
    ]
    resort_ids = [match for match in matches if isinstance(match, str)]
    directory = parse_destination_listing(destination_listing)
    resort_by_id = await load_resort_entries(session, resort_ids, directory)
    return [resort_by_id[match] if isinstance(match, str) else match for match in matches]
