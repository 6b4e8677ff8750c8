"""Omani forts above the fjords of Musandam."""

from dev.artwork.canvas import Canvas
from dev.artwork.colours import darken_colour, lighten_colour
from dev.artwork.elements.boats import draw_dhow
from dev.artwork.elements.buildings import draw_battlements, draw_block, draw_glazing
from dev.artwork.elements.huts import DARK_WOOD_COLOUR
from dev.artwork.elements.light import build_cylinder_paint
from dev.artwork.elements.palms import draw_palm_row
from dev.artwork.elements.plants import OLIVE_TONES, draw_hedge
from dev.artwork.elements.sky import draw_birds
from dev.artwork.elements.terrain import draw_cliff, draw_mountains, draw_rocks
from dev.artwork.elements.water import (
    draw_deep_seascape,
    draw_distant_beach,
    draw_seascape,
)
from dev.artwork.geometry import WIDTH, build_arch
from dev.artwork.palettes import DAWN, GOLDEN_HOUR, NOON
from dev.artwork.variant import Variant

FORT_COLOUR = "#ecc48c"
ROCK_COLOUR = "#d89868"


def draw_fort(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.apply_transform(x, y, scale):
        canvas.stroke_path("M0 -150v-56", DARK_WOOD_COLOUR, 2)
        canvas.fill_path("M1 -206q10 -4 18 0t18 0v19q-10 4 -18 0t-18 0Z", "#d8342c")
        for radius, height in ((52, 150), (124, 80)):
            draw_block(canvas, radius, height, FORT_COLOUR)
            draw_battlements(canvas, -radius, radius, -height, lighten_colour(FORT_COLOUR, 0.2))
        draw_glazing(canvas, "".join(build_arch(bay, -110, 11, 23) for bay in (-28, 0, 28)), 1)
        canvas.fill_path(build_arch(0, 0, 48, 62), lighten_colour(FORT_COLOUR, 0.4))
        canvas.fill_path(build_arch(0, 0, 34, 54), DARK_WOOD_COLOUR)
        for tower_x, height in ((-128, 128), (146, 108)):
            with canvas.apply_transform(tower_x, 0):
                canvas.fill_path(
                    f"M-42 6L-33 {-height}H33L42 6Z", build_cylinder_paint(FORT_COLOUR)
                )
                draw_battlements(canvas, -33, 35, -height, darken_colour(FORT_COLOUR, 0.08))
                canvas.stroke_path(f"M-33 {14 - height}q33 6 66 0", "#70482c50", 2)
                draw_glazing(
                    canvas, build_arch(-12, 48 - height, 7, 18) + build_arch(12, 48 - height, 7, 18)
                )


def draw_fort_on_rock(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.apply_transform(x, y, scale):
        with canvas.add_reflection(0):
            draw_fort(canvas, 0, -100, 1)
            draw_cliff(
                canvas,
                [(-290, 0), (-195, -104), (-60, -108), (70, -108), (210, -106), (310, 0)],
                ROCK_COLOUR,
            )
        draw_hedge(canvas, [(-180, -102), (200, -102)], 14, tones=OLIVE_TONES)
        for rock_x in range(-250, 300, 128):
            draw_rocks(canvas, rock_x, 4, 62, ROCK_COLOUR)


def draw_fjord(canvas: Canvas) -> None:
    draw_seascape(canvas, 440, 2)
    draw_mountains(
        canvas,
        [(100, 400), (380, 260), (560, 350), (760, 240), (1100, 400)],
        441,
        ROCK_COLOUR,
        0.55,
    )
    draw_mountains(canvas, [(-60, 190), (110, 130), (300, 290), (520, 462)], 462, ROCK_COLOUR, 0.2)
    draw_mountains(
        canvas, [(700, 466), (930, 250), (1110, 130), (1280, 210)], 466, ROCK_COLOUR, 0.25
    )
    draw_fort_on_rock(canvas, 700, 560, 1.05)
    draw_dhow(canvas, 290, 680, 0.95)


def draw_sea_fort(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 480)
    draw_mountains(
        canvas,
        [(480, 481), (760, 330), (900, 370), (1100, 250), (1280, 330)],
        481,
        ROCK_COLOUR,
        0.45,
    )
    draw_dhow(canvas, 140, 560, 0.5)
    draw_fort_on_rock(canvas, 730, 650, 1.55)
    draw_birds(canvas, 330, 230)


def draw_oasis_fort(canvas: Canvas) -> None:
    draw_seascape(canvas, 520, 0)
    draw_mountains(
        canvas,
        [(-60, 400), (190, 430), (480, 200), (640, 260), (860, 130), (1080, 260), (1280, 200)],
        521,
        "#b07858",
        0.3,
    )
    draw_distant_beach(canvas, -300, 1500, 518, 72)
    draw_fort(canvas, 590, 540, 1.45)
    for left, right in ((0, 330), (890, WIDTH)):
        draw_hedge(canvas, [(left, 520), (right, 520)], 34)
        draw_palm_row(canvas, left, right, 550, 165, 4)
    draw_dhow(canvas, 930, 720, 0.8)


VARIANTS = (
    Variant(draw_fjord, NOON),
    Variant(draw_sea_fort, DAWN, is_mirrored=True, sun_x=290),
    Variant(draw_oasis_fort, GOLDEN_HOUR, sun_x=170),
)
