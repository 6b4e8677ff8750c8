"""One module per scene. Item n of `VARIANTS` in red_sea_coast.py is red-sea-coast-n.webp."""

from collections.abc import Sequence
from importlib import import_module
from pkgutil import iter_modules

from dev.artwork.variant import Variant


def list_scene_names() -> list[str]:
    return [module.name.replace("_", "-") for module in iter_modules(__path__)]


def load_variants(scene_name: str) -> Sequence[Variant]:
    module = import_module(f"{__name__}.{scene_name.replace('-', '_')}")
    variants: Sequence[Variant] = module.VARIANTS
    return variants
