"""Glows, shadows, surface texture and lamps."""

from dev.artwork.canvas import Canvas, Gradient, Paint
from dev.artwork.colours import WHITE, darken_colour, lighten_colour, set_alpha
from dev.artwork.filters import build_noise_mask
from dev.artwork.geometry import Point, build_leaf, build_spline, interpolate_point

LAMP_COLOUR = "#ffd27a"


def draw_glow(
    canvas: Canvas, x: float, y: float, radius: float, colour: str = LAMP_COLOUR, alpha: float = 0.7
) -> None:
    stops = tuple(set_alpha(colour, alpha * falloff) for falloff in (1, 0.55, 0.26, 0.09, 0))
    with canvas.disable_lighting():
        canvas.fill_circle(x, y, radius, Gradient(stops, None))


def draw_shadow(canvas: Canvas, x: float, y: float, radius_x: float, radius_y: float) -> None:
    paint = Gradient(("#1c204858", "#1c204850", "#1c20483c", "#1c204800"), None)
    canvas.fill_ellipse(x, y, radius_x, radius_y, paint)


def draw_texture(
    canvas: Canvas, path: str, paint: Paint, frequency: str, gain: float = 4, threshold: float = 0.5
) -> None:
    with canvas.apply_filter(build_noise_mask(frequency, gain, threshold, canvas.create_seed()), 0):
        canvas.fill_path(path, paint)


def draw_lantern(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 4, 0, 26, 5)
        if canvas.palette.has_lamps:
            draw_glow(canvas, 0, -22, 85)
        with canvas.disable_lighting():
            canvas.fill_rect(-13, -42, 26, 40, ("#ffe7ae90", "#ffc266d0"))
            canvas.fill_rect(-5, -19, 10, 17, "#fff6e0", 2)
            canvas.fill_path(build_leaf((0, -19), (0, -33), 0.45), WHITE)
        canvas.stroke_path("M-13 -2v-40h26v40ZM-5 -53a6 6 0 1 1 10 0", "#3a2c28", 2.4)
        canvas.fill_path("M-17 -41L-6 -53H6L17 -41ZM-16 -4h32v4h-32Z", "#3a2c28")


def draw_string_lights(canvas: Canvas, start: Point, end: Point, sag: float) -> None:
    bulbs = []
    for index in range(17):
        ratio = index / 16
        x, y = interpolate_point(start, end, ratio)
        bulbs.append((x, y + 4 * sag * ratio * (1 - ratio)))
    canvas.stroke_path(build_spline(bulbs), "#33282a", 1.8)
    for x, y in bulbs:
        canvas.fill_rect(x - 2.5, y, 5, 8, "#33282a")
        draw_glow(canvas, x, y + 13, 42 if canvas.palette.has_lamps else 18)
        with canvas.disable_lighting():
            canvas.fill_circle(x, y + 13, 6.5, "#fff4cf")


def build_cylinder_paint(colour: str) -> Gradient:
    return Gradient(
        (
            colour,
            lighten_colour(colour, 0.22),
            darken_colour(colour, 0.12),
            darken_colour(colour, 0.48),
        )
    )
