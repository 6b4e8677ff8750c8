"""Reads the demo catalogue from its TOML files."""

import tomllib
from functools import cache
from pathlib import Path

from dev.demo.schemas import DemoCatalogue

CONTENT_DIRECTORY = Path(__file__).parent / "content"


@cache
def load_demo_catalogue() -> DemoCatalogue:
    """Return the union of every file. Top-level arrays or tables with one key are merged."""
    tables: dict[str, dict[str, object]] = {}
    arrays: dict[str, list[object]] = {}
    for path in sorted(CONTENT_DIRECTORY.rglob("*.toml")):
        for key, value in tomllib.loads(path.read_text(encoding="utf-8")).items():
            if isinstance(value, list):
                arrays.setdefault(key, []).extend(value)
            else:
                tables.setdefault(key, {}).update(value)
    return DemoCatalogue.model_validate({**tables, **arrays})
