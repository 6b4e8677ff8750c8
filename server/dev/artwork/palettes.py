"""Lighting by time of day."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Palette:
    """`sky` runs from zenith to horizon, `sea` from horizon to shore, `cloud` from top to base.

    Objects are specified in daylight colours, then mapped to `black_point`..`white_point`.
    `sun_elevation` is in pixels above the horizon; None leaves the sun out of the frame.
    """

    sky: tuple[str, ...]
    sea: tuple[str, ...]
    cloud: tuple[str, str]
    black_point: str
    white_point: str
    glow: str
    sun_elevation: float | None = None
    has_lamps: bool = False
    has_stars: bool = False


DAWN = Palette(
    sky=("#5c8fdc", "#a8b4ec", "#fbc4d0", "#ffe4c0"),
    sea=("#b0b0d8", "#58a8cc", "#48c4cc", "#b4ecdc"),
    cloud=("#fff0ea", "#e4b4d0"),
    black_point="#14142c",
    white_point="#fff0ee",
    glow="#ffe8c8",
    sun_elevation=84,
)
MORNING = Palette(
    sky=("#4f9fe0", "#8ccbf0", "#cfe9f3", "#ffeedb"),
    sea=("#4a9fcb", "#27afc9", "#45d0cd", "#aeeedb"),
    cloud=("#fffaf2", "#cfdcee"),
    black_point="#081420",
    white_point="#fffcf5",
    glow="#fff3d6",
)
NOON = Palette(
    sky=("#1663d2", "#348fe8", "#79c2f5", "#d2eefb"),
    sea=("#0a5fae", "#08a2c8", "#1fcfcf", "#98efd9"),
    cloud=("#ffffff", "#b9d6f2"),
    black_point="#000000",
    white_point="#ffffff",
    glow="#eefaff",
)
GOLDEN_HOUR = Palette(
    sky=("#3f86c0", "#93bfd0", "#f8dcab", "#ffc27d"),
    sea=("#5d93a6", "#1c8ba3", "#2fb4b0", "#b4dfba"),
    cloud=("#fff1d2", "#e0b5a2"),
    black_point="#180e14",
    white_point="#ffeac6",
    glow="#ffe3a0",
    sun_elevation=175,
)
SUNSET = Palette(
    sky=("#45449b", "#b062a6", "#fa8a7c", "#ffc878"),
    sea=("#e9907f", "#7b62a2", "#3c6ba3", "#5aa5b4"),
    cloud=("#ffc0a0", "#b8689c"),
    black_point="#1e0e2c",
    white_point="#ecc8cc",
    glow="#ffd489",
    sun_elevation=62,
    has_lamps=True,
)
AMBER_SUNSET = Palette(
    sky=("#2c5c8c", "#b08c8c", "#fa9450", "#ffcc66"),
    sea=("#e8a060", "#4c7c90", "#1c7890", "#58b0a8"),
    cloud=("#ffcf94", "#c47c6c"),
    black_point="#1c0e18",
    white_point="#f6d8bc",
    glow="#ffd070",
    sun_elevation=96,
    has_lamps=True,
)
DUSK = Palette(
    sky=("#101c55", "#2b3f92", "#7c68b4", "#f5a596"),
    sea=("#6a62a8", "#27448e", "#17649a", "#3a9ab0"),
    cloud=("#c495c0", "#5e5aa6"),
    black_point="#080c2a",
    white_point="#c6b8d8",
    glow="#ffb9a0",
    has_lamps=True,
    has_stars=True,
)
