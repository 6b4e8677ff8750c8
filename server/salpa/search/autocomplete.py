"""Suggests destinations of every level for typed text."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.search.directory import (
    RESORT_COLUMNS,
    DirectoryEntry,
    build_resort_entry,
    list_localities,
    list_regions,
    load_directory,
)
from salpa.search.name_matching import rank_match, split_words

SUGGESTION_COUNT = 10


async def suggest_destinations(session: AsyncSession, text: str) -> list[DirectoryEntry]:
    query = split_words(text)
    directory = await load_directory(session)
    if not query:
        return list_localities(directory)[:SUGGESTION_COUNT]
    rows = await session.execute(select(*RESORT_COLUMNS))
    resorts = [build_resort_entry(row, directory) for row in rows]
    matches = []
    for entry in [*list_regions(directory), *directory.values(), *resorts]:
        names = [*entry.name.values(), *entry.aliases]
        if ranks := [rank for name in names if (rank := rank_match(query, split_words(name)))]:
            matches.append((min(ranks), entry))
    matches.sort(key=lambda match: match[0])
    return [entry for _, entry in matches[:SUGGESTION_COUNT]]
