"""A stepped Maya pyramid in the jungle."""

from dev.artwork.canvas import Canvas
from dev.artwork.colours import darken_colour, lighten_colour
from dev.artwork.elements.light import build_cylinder_paint, draw_shadow
from dev.artwork.elements.palms import draw_palm
from dev.artwork.elements.plants import draw_hedge
from dev.artwork.elements.sky import draw_sky
from dev.artwork.elements.terrain import draw_ground
from dev.artwork.filters import build_relief
from dev.artwork.palettes import NOON
from dev.artwork.variant import Variant

STONE_COLOUR = "#d8c6a0"


def draw_stepped_pyramid(canvas: Canvas) -> None:
    for level in range(9):
        radius, top = 390 - level * 35, -36 * (level + 1)
        canvas.fill_path(
            f"M{-radius} {top + 36}l12 -36H{radius - 12}l12 36Z", build_cylinder_paint(STONE_COLOUR)
        )
        canvas.fill_rect(10 - radius, top + 6, radius * 2 - 20, 4, "#40382c58")
        canvas.fill_path(
            "".join(f"M{x} {top + 16}h20v13h-20Z" for x in range(24 - radius, radius - 36, 35)),
            "#40382c2c",
        )
    canvas.fill_rect(-72, -404, 144, 80, build_cylinder_paint(STONE_COLOUR))
    canvas.fill_path("M-78 -410H78v9H-78ZM-76 -384H76v6H-76Z", darken_colour(STONE_COLOUR, 0.22))
    canvas.fill_path("M-15 -324v-46h30v46ZM-50 -324v-42h20v42ZM30 -324v-42h20v42Z", "#342c2c")
    canvas.fill_path("M46 -324L96 10L140 0L60 -324Z", "#28243850")
    canvas.fill_path("M-96 10L-46 -324H46L96 10Z", lighten_colour(STONE_COLOUR, 0.4))
    canvas.stroke_path(
        "".join(f"M{-76 - y * 0.13} {y}H{76 + y * 0.13}" for y in range(-318, 10, 9)),
        "#5c4c3c88",
        3.4,
    )


def draw_clearing(canvas: Canvas) -> None:
    draw_sky(canvas, 520)
    with canvas.apply_haze(0.3):
        draw_hedge(canvas, [(0, 480), (1240, 480)], 80)
    draw_hedge(canvas, [(0, 545), (1240, 545)], 62)
    draw_ground(canvas, 580, ("#9cc85c", "#4c9a44"))
    draw_shadow(canvas, 660, 632, 500, 26)
    with (
        canvas.apply_transform(600, 625, 1.08),
        canvas.apply_filter(build_relief("0.04", 0.14, canvas.create_seed()), 0.05),
    ):
        draw_stepped_pyramid(canvas)
    draw_palm(canvas, (50, 790), (100, 250), 200)
    for left in (0, 980):
        draw_hedge(canvas, [(left, 780), (left + 250, 780)], 75, 0.2)


VARIANTS = (Variant(draw_clearing, NOON),)
