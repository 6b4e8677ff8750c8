"""Camels, which the desert and pyramid scenes share."""

from dev.artwork.canvas import Canvas
from dev.artwork.elements.light import build_cylinder_paint, draw_shadow
from dev.artwork.geometry import Point, interpolate_point

SADDLE_COLOURS = ("#c8283c", "#1f7f9c", "#f0a020", "#7a3c9c")
CAMEL_BODY = (
    "M-56 -92C-58 -116 -38 -120 -26 -132Q-8 -152 12 -130Q24 -116 38 -112Q60 -104 63 -130"
    "Q63 -150 72 -153l1 -7l5 6Q90 -154 102 -145q3 8 -6 9L81 -135C82 -104 68 -84 38 -83"
    "Q24 -68 -2 -72Q-24 -74 -34 -80Q-52 -72 -56 -92Z"
)


def build_leg(hip_x: float, knee_x: float, foot_x: float) -> str:
    return (
        f"M{hip_x - 12} -94L{knee_x - 4} -44L{foot_x - 2.5} -6l-2 6h14l-7 -6"
        f"L{knee_x + 4} -44L{hip_x + 11} -94Z"
    )


def draw_camel(canvas: Canvas, x: float, y: float, scale: float, saddle_colour: str) -> None:
    stride = canvas.random.uniform(6, 16)
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 20, 1, 105, 8)
        canvas.fill_path(
            build_leg(-40, -40, stride - 40) + build_leg(24, 24, 22 - stride), "#7a4e2e"
        )
        canvas.fill_path(
            build_leg(-43, -54, -48 - stride) + build_leg(26, 36, 30 + stride), "#a06c3e"
        )
        canvas.stroke_path("M-54 -102q-12 12 -9 36", "#7a4e2e", 3.5)
        canvas.fill_path(CAMEL_BODY, ("#cf9a5c", "#bc864e", "#9a663a"))
        canvas.fill_circle(83, -147, 1.5, "#2c1c18")
        canvas.fill_path("M-33 -127Q-8 -156 19 -125L17 -92H-32Z", saddle_colour)
        canvas.stroke_path("M-31 -100" + "l4 -6l4 6" * 6 + "M-31 -92H16", "#fbe6c0", 2)
        canvas.stroke_path("M92 -139Q60 -118 14 -156", "#4a2c20", 1)
        canvas.fill_path(
            "M-21 -139Q-20 -176 -8 -176Q2 -176 4 -164"
            "L15 -158l-2 5L2 -156L13 -136L10 -112H1L-1 -132Z",
            build_cylinder_paint("#f6f0e4"),
        )
        canvas.fill_circle(-7, -182, 7, "#9a6240")
        canvas.fill_path("M1 -184C2 -196 -18 -196 -16 -182l-5 16l10 -9l2 -8Z", saddle_colour)


def draw_caravan(canvas: Canvas, start: Point, end: Point, scale: float, count: int) -> None:
    for index, colour in enumerate(SADDLE_COLOURS[:count]):
        ratio = index / (count - 1)
        draw_camel(
            canvas, *interpolate_point(start, end, ratio), scale * (0.82 + 0.18 * ratio), colour
        )
