"""Reads the demo catalogue from its TOML files."""

import tomllib
from functools import cache
from pathlib import Path

from dev.demo.schemas import DemoCatalogue

CONTENT_DIRECTORY = Path(__file__).parent / "content"


@cache
def load_demo_catalogue() -> DemoCatalogue:
    """Return the union of every file. Arrays with the same key are concatenated."""
    tables: dict[str, object] = {}
    arrays: dict[str, list[object]] = {}
    for path in sorted(CONTENT_DIRECTORY.rglob("*.toml")):
        for key, value in tomllib.loads(path.read_text(encoding="utf-8")).items():
            if isinstance(value, list):
                arrays.setdefault(key, []).extend(value)
            else:
                tables[key] = value
    return DemoCatalogue.model_validate({**tables, **arrays})
