"""Doric temples."""

from dev.artwork.canvas import Canvas
from dev.artwork.colours import darken_colour, lighten_colour
from dev.artwork.elements.boats import draw_yacht
from dev.artwork.elements.light import build_cylinder_paint, draw_shadow
from dev.artwork.elements.plants import (
    OLIVE_TONES,
    PINE_TONES,
    draw_cypress,
    draw_grass,
    draw_hedge,
    draw_tree,
)
from dev.artwork.elements.terrain import draw_boulder, draw_cliff, draw_ground
from dev.artwork.elements.water import draw_deep_seascape
from dev.artwork.filters import build_relief
from dev.artwork.palettes import NOON, SUNSET
from dev.artwork.variant import Variant

MARBLE_COLOUR = "#f4dfb8"


def draw_stone(canvas: Canvas, outline: str) -> None:
    with canvas.apply_filter(build_relief("0.03", 0.14, canvas.create_seed())):
        canvas.fill_path(
            outline,
            (lighten_colour(MARBLE_COLOUR, 0.4), MARBLE_COLOUR, darken_colour(MARBLE_COLOUR, 0.25)),
        )


def draw_column(canvas: Canvas, x: float, height: float, *, has_capital: bool = True) -> None:
    with canvas.apply_transform(x, 0):
        canvas.fill_path(
            f"M-25 0L-20 {-height}l14 -7l12 6l14 -3L25 0Z", build_cylinder_paint(MARBLE_COLOUR)
        )
        canvas.stroke_path(
            "".join(f"M{flute} 0L{flute * 0.8} {-height}" for flute in range(-18, 19, 9)),
            "#7a5c4040",
            2,
        )
        if has_capital:
            draw_stone(canvas, f"M-20 {4 - height}l-11 -12v-10h62v10l-11 12Z")


def draw_colonnade(canvas: Canvas, left: int, right: int) -> None:
    for x in range(left, right + 1, 90):
        draw_column(canvas, x, 222)
    draw_stone(canvas, f"M{left - 34} -240v-54H{right + 34}v54Z")
    triglyphs = "".join(f"M{x - 5} -288v18m5 0v-18m5 0v18" for x in range(left, right + 1, 45))
    canvas.stroke_path(f"M{left - 33} -265H{right + 33}{triglyphs}", "#7a5c4080", 2.4)


def draw_steps(canvas: Canvas) -> None:
    for index in range(3):
        radius = 270 + index * 20
        draw_stone(canvas, f"M{-radius} {index * 16}H{radius}v16H{-radius}Z")


def draw_temple_front(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 500)
    draw_ground(canvas, 580, ("#c8c070", "#d8b070"))
    for x, height in ((190, 280), (120, 210), (985, 240)):
        draw_cypress(canvas, x, 610, height)
    with canvas.apply_transform(600, 580, 1.15):
        draw_shadow(canvas, 40, 50, 400, 20)
        canvas.fill_rect(-215, -245, 430, 245, ("#5c4840", "#a88868"))
        canvas.fill_rect(-32, -170, 64, 170, "#3c2e30")
        draw_colonnade(canvas, -225, 225)
        draw_stone(canvas, "M-276 -292v-9L0 -378L276 -301v9Z")
        canvas.fill_path("M-218 -304L0 -364L218 -304Z", ("#a88868", "#dcc098"))
        draw_steps(canvas)
    draw_tree(canvas, (1110, 740), (1110, 520), 170, OLIVE_TONES, 0.62)
    draw_boulder(canvas, 220, 730, 150, 70, MARBLE_COLOUR)
    draw_grass(canvas, 660, "#8fa044", 60)


def draw_clifftop_ruin(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 470, 3)
    draw_yacht(canvas, 150, 560, 0.36)
    draw_cliff(
        canvas,
        [(170, 860), (310, 610), (520, 585), (900, 585), (1260, 570), (1260, 860)],
        "#b8906c",
    )
    with canvas.apply_transform(700, 570, 1.2):
        draw_column(canvas, -225, 90, has_capital=False)
        draw_colonnade(canvas, -135, 135)
        draw_column(canvas, 225, 160, has_capital=False)
        draw_steps(canvas)
    draw_cypress(canvas, 1130, 630, 290)
    draw_hedge(canvas, [(320, 655), (1240, 650)], 40, 0.15, PINE_TONES)


VARIANTS = (Variant(draw_temple_front, NOON), Variant(draw_clifftop_ruin, SUNSET, sun_x=290))
