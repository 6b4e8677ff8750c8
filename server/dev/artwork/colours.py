"""Arithmetic on colours in #rrggbb or #rrggbbaa notation."""

from collections.abc import Iterable

WHITE = "#ffffff"
SHADOW_TINT = "#3c4684"


def parse_channels(colour: str) -> list[int]:
    return list(bytes.fromhex(colour[1:7]))


def format_channels(channels: Iterable[float]) -> str:
    return "#" + bytes(round(channel) for channel in channels).hex()


def interpolate_channels(start: str, end: str, ratios: Iterable[float]) -> str:
    channels = zip(parse_channels(start), parse_channels(end), ratios, strict=True)
    return format_channels(low + (high - low) * ratio for low, high, ratio in channels)


def mix_colours(start: str, end: str, ratio: float) -> str:
    """Interpolate from `start` to `end`, keeping the alpha of `start`."""
    return interpolate_channels(start, end, [ratio] * 3) + start[7:]


def map_levels(colour: str, black_point: str, white_point: str) -> str:
    ratios = [channel / 255 for channel in parse_channels(colour)]
    return interpolate_channels(black_point, white_point, ratios) + colour[7:]


def darken_colour(colour: str, ratio: float) -> str:
    """Darken towards blue, because the sky lights outdoor shadows."""
    return mix_colours(colour, map_levels(colour, "#040818", SHADOW_TINT), ratio)


def lighten_colour(colour: str, ratio: float) -> str:
    return mix_colours(colour, "#fff8e2", ratio)


def set_alpha(colour: str, alpha: float) -> str:
    return f"{colour[:7]}{round(alpha * 255):02x}"
