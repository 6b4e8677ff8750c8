"""An SVG document builder that lights every colour with a palette."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from random import Random

from dev.artwork.colours import map_levels, mix_colours
from dev.artwork.filters import build_blur, build_displacement
from dev.artwork.palettes import Palette

# A bounding box excludes stroke width, so a filter on a wide, flat stroke needs a large margin.
STROKE_FILTER_MARGIN = 5


@dataclass(frozen=True)
class Gradient:
    """Evenly spaced stops along `direction` in the bounding box; None makes it radial."""

    colours: tuple[str, ...]
    direction: tuple[float, float] | None = (1, 0)


# A tuple of colours is a top-to-bottom gradient.
Paint = str | tuple[str, ...] | Gradient
Group = AbstractContextManager[None]


class Canvas:
    def __init__(self, palette: Palette, seed: str, sun_x: float = 0) -> None:
        self.palette = palette
        self.random = Random(seed)
        self.sun_x = sun_x
        self._definitions: dict[tuple[str, str, str], str] = {}
        self._elements: list[str] = []
        self._haze_ratio = 0.0
        self._is_lighting_enabled = True

    def serialize_svg(self, view_box: str) -> str:
        definitions = "".join(
            f'<{tag} id="{identifier}" {attributes}>{content}</{tag}>'
            for (tag, attributes, content), identifier in self._definitions.items()
        )
        return (
            f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="{view_box}" stroke-linecap="round" '
            'stroke-linejoin="round" color-interpolation-filters="sRGB">'
            f"<defs>{definitions}</defs>{''.join(self._elements)}</svg>"
        )

    def create_seed(self) -> int:
        return self.random.randrange(1000)

    def fill_path(self, path: str, paint: Paint) -> None:
        self._add_shape(f'path d="{path}"', paint)

    def fill_rect(
        self, x: float, y: float, width: float, height: float, paint: Paint, radius: float = 0
    ) -> None:
        self._add_shape(
            f'rect x="{x}" y="{y}" width="{width}" height="{height}" rx="{radius}"', paint
        )

    def fill_ellipse(
        self, x: float, y: float, radius_x: float, radius_y: float, paint: Paint
    ) -> None:
        self._add_shape(f'ellipse cx="{x}" cy="{y}" rx="{radius_x}" ry="{radius_y}"', paint)

    def fill_circle(self, x: float, y: float, radius: float, paint: Paint) -> None:
        self.fill_ellipse(x, y, radius, radius, paint)

    def stroke_path(self, path: str, paint: Paint, width: float) -> None:
        stroke = f'stroke="{self._resolve_paint(paint)}" stroke-width="{width}"'
        self._elements.append(f'<path d="{path}" fill="none" {stroke}/>')

    def apply_transform(self, x: float, y: float, scale: float = 1, degrees: float = 0) -> Group:
        """Move the origin to (x, y). A negative `scale` mirrors horizontally only."""
        return self._open_group(
            f'transform="translate({x} {y}) rotate({degrees}) scale({scale} {abs(scale)})"'
        )

    def apply_filter(self, primitives: str, margin: float = 0.25) -> Group:
        """`margin` extends the filter region on each side, as a ratio of the bounding box."""
        size = 1 + 2 * margin
        region = f'x="{-margin}" y="{-margin}" width="{size}" height="{size}"'
        return self._open_group(
            f'filter="url(#{self._add_definition("filter", region, primitives)})"'
        )

    def apply_blur(self, deviation: float) -> Group:
        return self.apply_filter(build_blur(deviation), STROKE_FILTER_MARGIN)

    def apply_clip(self, path: str) -> Group:
        identifier = self._add_definition("clipPath", "", f'<path d="{path}"/>')
        return self._open_group(f'clip-path="url(#{identifier})"')

    @contextmanager
    def apply_haze(self, ratio: float) -> Iterator[None]:
        previous_ratio, self._haze_ratio = self._haze_ratio, ratio
        yield
        self._haze_ratio = previous_ratio

    @contextmanager
    def disable_lighting(self) -> Iterator[None]:
        """Use colours as given, for light sources and for the palette's own colours."""
        was_enabled, self._is_lighting_enabled = self._is_lighting_enabled, False
        yield
        self._is_lighting_enabled = was_enabled

    @contextmanager
    def add_reflection(self, waterline: float, opacity: float = 0.3) -> Iterator[None]:
        start_index = len(self._elements)
        yield
        content = self._elements[start_index:]
        del self._elements[start_index:]
        with (
            self.apply_filter(build_displacement("0.012 0.2", 18, 2) + build_blur(1)),
            self._open_group(
                f'opacity="{opacity}" transform="matrix(1 0 0 -0.7 0 {waterline * 1.7})"'
            ),
        ):
            self._elements += content
        self._elements += content

    @contextmanager
    def _open_group(self, attributes: str) -> Iterator[None]:
        self._elements.append(f"<g {attributes}>")
        yield
        self._elements.append("</g>")

    def _add_shape(self, markup: str, paint: Paint) -> None:
        self._elements.append(f'<{markup} fill="{self._resolve_paint(paint)}"/>')

    def _add_definition(self, tag: str, attributes: str, content: str) -> str:
        return self._definitions.setdefault(
            (tag, attributes, content), f"d{len(self._definitions)}"
        )

    def _light_colour(self, colour: str) -> str:
        if not self._is_lighting_enabled:
            return colour
        lit_colour = map_levels(colour, self.palette.black_point, self.palette.white_point)
        haze_colour = mix_colours(self.palette.sky[1], self.palette.sky[-1], 0.75)
        return mix_colours(lit_colour, haze_colour, self._haze_ratio)

    def _resolve_paint(self, paint: Paint) -> str:
        if isinstance(paint, str):
            return self._light_colour(paint)
        gradient = paint if isinstance(paint, Gradient) else Gradient(paint, (0, 1))
        last_index = len(gradient.colours) - 1
        stops = "".join(
            f'<stop offset="{index / last_index}" stop-color="{self._light_colour(colour)}"/>'
            for index, colour in enumerate(gradient.colours)
        )
        if gradient.direction is None:
            return f"url(#{self._add_definition('radialGradient', '', stops)})"
        axis = f'x2="{gradient.direction[0]}" y2="{gradient.direction[1]}"'
        return f"url(#{self._add_definition('linearGradient', axis, stops)})"
