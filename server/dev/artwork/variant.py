"""One picture of a scene: a composition, a time of day and an orientation."""

from collections.abc import Callable
from dataclasses import dataclass

from dev.artwork.canvas import Canvas
from dev.artwork.geometry import HEIGHT, WIDTH
from dev.artwork.palettes import Palette


@dataclass(frozen=True)
class Variant:
    draw_scene: Callable[[Canvas], None]
    palette: Palette
    is_mirrored: bool = False
    sun_x: float = 380

    def build_svg(self, seed: str, view_box: str = f"0 0 {WIDTH} {HEIGHT}") -> str:
        canvas = Canvas(self.palette, seed, self.sun_x)
        origin_x, scale = (WIDTH, -1) if self.is_mirrored else (0, 1)
        with canvas.apply_transform(origin_x, 0, scale):
            self.draw_scene(canvas)
        return canvas.serialize_svg(view_box)
