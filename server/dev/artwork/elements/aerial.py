"""Objects seen from directly above. (x, y) is the centre of each."""

from itertools import pairwise

from dev.artwork.canvas import Canvas, Gradient, Group
from dev.artwork.colours import WHITE
from dev.artwork.elements.huts import DARK_WOOD_COLOUR, WOOD_COLOUR
from dev.artwork.elements.light import build_cylinder_paint
from dev.artwork.elements.palms import FROND_COLOURS, draw_frond
from dev.artwork.filters import build_drop_shadow
from dev.artwork.geometry import build_polygon, move_point


def apply_cast_shadow(canvas: Canvas, height: float) -> Group:
    return canvas.apply_filter(build_drop_shadow(height, 1 + height / 9), 0.6)


def draw_aerial_palm(canvas: Canvas, x: float, y: float, radius: float) -> None:
    random = canvas.random
    with apply_cast_shadow(canvas, radius * 0.24):
        for index, colour in enumerate(FROND_COLOURS[1:]):
            for angle in range(index * 37, index * 37 + 360, 72):
                length = radius * (1 - index * 0.12) * random.uniform(0.88, 1.08)
                draw_frond(canvas, (x, y), angle + random.uniform(-9, 9), length, colour, 0.06)


def draw_aerial_lounger(canvas: Canvas, x: float, y: float, colour: str) -> None:
    canvas.fill_rect(x - 15, y - 38, 30, 76, WOOD_COLOUR, 4)
    canvas.fill_rect(x - 13, y - 36, 26, 72, (WHITE, WHITE, "#dfe2ea"), 4)
    canvas.fill_rect(x - 13, y - 26, 26, 12, colour)
    canvas.fill_rect(x - 9, y + 21, 18, 10, colour, 4)


def draw_aerial_parasol(
    canvas: Canvas, x: float, y: float, degrees: float, colour: str, scale: float = 1
) -> None:
    with apply_cast_shadow(canvas, 4), canvas.apply_transform(x, y, scale, degrees):
        draw_aerial_lounger(canvas, -21, -46, colour)
        draw_aerial_lounger(canvas, 21, -46, colour)
    corners = [move_point((x, y), degrees + angle, 45 * scale) for angle in range(0, 361, 30)]
    with apply_cast_shadow(canvas, 17 * scale):
        for index, edge in enumerate(pairwise(corners)):
            canvas.fill_path(build_polygon([(x, y), *edge]), WHITE if index % 2 else colour)
        canvas.fill_path(
            build_polygon(corners), Gradient(("#ffffff30", "#ffffff00", "#1c204858"), (1, 1))
        )
        canvas.fill_circle(x, y, 3.5 * scale, WOOD_COLOUR)


def draw_aerial_boat(canvas: Canvas, x: float, y: float, scale: float, degrees: float) -> None:
    hull = "M-70 -23Q30 -36 82 0Q30 36 -70 23Z"
    with apply_cast_shadow(canvas, 24 * scale), canvas.apply_transform(x, y, scale, degrees):
        canvas.fill_rect(-82, -7, 16, 14, "#2c3850", 4)
        canvas.fill_path(hull, "#d4a26a")
        with canvas.apply_clip(hull):
            canvas.stroke_path(
                "".join(f"M-70 {row}h150" for row in range(-25, 26, 5)), "#7a543660", 0.8
            )
        canvas.stroke_path(hull, WHITE, 6)
        canvas.fill_path("M12 -18Q40 0 12 18Z", "#22466e")
        canvas.fill_rect(-26, -19, 42, 38, (WHITE, "#d8e0ec"), 6)
        canvas.fill_rect(-64, -17, 14, 34, "#f2603c", 4)


def draw_swimmer(
    canvas: Canvas, x: float, y: float, degrees: float, colour: str, scale: float = 1
) -> None:
    """Draw a person who lies on an air mattress."""
    with apply_cast_shadow(canvas, 15 * scale), canvas.apply_transform(x, y, scale, degrees):
        for offset in range(-26, 26, 13):
            canvas.fill_rect(offset, -58, 14, 116, build_cylinder_paint(colour), 7)
        canvas.stroke_path("M-5 4L-8 46M5 4L10 25L7 45", "#d89868", 8.5)
        canvas.stroke_path("M-8 -26L-20 -12L-31 2M8 -26L22 -38L9 -46", "#d89868", 6)
        canvas.fill_rect(-10, -31, 20, 18, "#d89868", 6)
        canvas.fill_path("M-10 -23H10Q5 -9 10 3L0 11L-10 3Q-5 -9 -10 -23Z", "#22386e")
        canvas.fill_circle(0, -41, 14, "#f6dfa8")
        canvas.fill_circle(0, -41, 8, DARK_WOOD_COLOUR)
        canvas.fill_circle(0, -41, 6.5, "#fbecc4")


def draw_swim_ring(canvas: Canvas, x: float, y: float, colour: str) -> None:
    with apply_cast_shadow(canvas, 15), canvas.apply_transform(x, y):
        canvas.stroke_path("M-25 0a25 25 0 0 0 50 0a25 25 0 0 0 -50 0", colour, 19)
        canvas.stroke_path("M-27 -6a28 28 0 0 1 21 -21", "#ffffffb0", 4)
