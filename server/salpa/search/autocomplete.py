"""Suggests destinations of every level for typed text."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import Property
from salpa.search.directory import (
    RESORT_COLUMNS,
    Directory,
    DirectoryEntry,
    build_resort_entry,
    list_localities,
    list_regions,
    load_directory,
    sort_by_property_count,
)
from salpa.search.name_matching import (
    Candidate,
    SearchText,
    find_matching_indexes,
    normalize_text,
)

SUGGESTION_COUNT = 10

SELECT_RESORTS = select(*RESORT_COLUMNS).order_by(Property.review_count.desc(), Property.key)


def list_names(entry: DirectoryEntry) -> list[str]:
    return [*entry.name.values(), *entry.aliases]


def build_path_text(entry: DirectoryEntry | None) -> SearchText:
    """Return every name of `entry` and of its ancestors as one text."""
    names = []
    while entry:
        names += list_names(entry)
        entry = entry.parent
    return normalize_text(" ".join(names))


def list_destinations(directory: Directory) -> list[DirectoryEntry]:
    """Return every level but resorts, largest first. A namesake replaces a region, as in Oman."""
    names = [entry.name for entry in directory.values() if entry.property_count]
    regions = [region for region in list_regions(directory) if region.name not in names]
    return sort_by_property_count([*directory.values(), *regions])


async def suggest_destinations(session: AsyncSession, text: str) -> list[DirectoryEntry]:
    query = normalize_text(text)
    if not query.words:
        return list_localities(await load_directory(session))[:SUGGESTION_COUNT]
    # Resorts are read first, so that the directory has the locality of each during a publication.
    resorts = (await session.execute(SELECT_RESORTS)).all()
    directory = await load_directory(session)
    destinations = list_destinations(directory)
    path_text_by_id = {key: build_path_text(entry) for key, entry in directory.items()}
    candidates = [
        Candidate(list(map(normalize_text, list_names(entry))), build_path_text(entry.parent))
        for entry in destinations
    ] + [Candidate([normalize_text(row.name)], path_text_by_id[row.locality_id]) for row in resorts]
    return [
        destinations[index]
        if index < len(destinations)
        else build_resort_entry(resorts[index - len(destinations)], directory)
        for index in find_matching_indexes(query, candidates)[:SUGGESTION_COUNT]
    ]
