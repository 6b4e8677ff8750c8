"""Volcanoes, lava cliffs and white villages of the Canaries."""

from dataclasses import replace

from dev.artwork.canvas import Canvas
from dev.artwork.elements.boats import draw_yacht
from dev.artwork.elements.buildings import (
    WHITEWASHED,
    HouseStyle,
    draw_house_row,
    draw_village,
)
from dev.artwork.elements.huts import draw_parasol
from dev.artwork.elements.palms import draw_palm, draw_palm_row
from dev.artwork.elements.plants import draw_hedge, draw_rosette
from dev.artwork.elements.terrain import (
    draw_boulder,
    draw_cliff,
    draw_ground,
    draw_mountains,
    draw_rocks,
)
from dev.artwork.elements.water import (
    draw_beach,
    draw_deep_seascape,
    draw_distant_beach,
    draw_seascape,
)
from dev.artwork.geometry import WIDTH
from dev.artwork.palettes import AMBER_SUNSET, GOLDEN_HOUR, MORNING, NOON
from dev.artwork.variant import Variant

LAVA_COLOUR = "#5e4e52"
CANARIAN = replace(WHITEWASHED, trim_colour="#1f8a5c")
TILED = HouseStyle(("#ffffff", "#fbe2a8", "#ffffff", "#f4b894"), "#6a4428", roof_colour="#cc5c38")


def draw_volcano(canvas: Canvas, x: float, base: float, height: float, haze: float) -> None:
    unit_profile = ((-2.1, 0), (-0.85, 0.42), (-0.13, 0.98), (0.1, 1), (0.85, 0.42), (2.1, 0))
    profile = [(x + u * height, base - v * height) for u, v in unit_profile]
    draw_mountains(canvas, profile, base, "#a8624c", haze)


def draw_cactus(canvas: Canvas, x: float, y: float, scale: float) -> None:
    stems = "M0 0V-170M0 -50q-40 0 -40 -34v-44M0 -76q38 0 38 -32v-38"
    for offset, colour, width in ((0, "#1f5a44", 25), (-3, "#3c8a56", 16), (-5, "#7ab56a", 3)):
        with canvas.apply_transform(x + offset * scale, y, scale):
            canvas.stroke_path(stems, colour, width)


def draw_village_under_volcano(canvas: Canvas) -> None:
    draw_seascape(canvas, 520)
    draw_volcano(canvas, 620, 521, 380, 0.2)
    draw_mountains(
        canvas, [(-60, 440), (160, 385), (480, 450), (900, 400), (1280, 450)], 540, "#5c964c", 0.08
    )
    draw_distant_beach(canvas, -300, 1500, 538, 44)
    draw_village(canvas, [(120, 520), (600, 440), (1120, 520)], 528, 0.66, TILED)
    draw_palm_row(canvas, 0, WIDTH, 552, 98, 8)
    draw_rocks(canvas, 170, 740, 170, LAVA_COLOUR)
    draw_yacht(canvas, 860, 700, 0.72)


def draw_black_beach(canvas: Canvas) -> None:
    draw_seascape(canvas, 400)
    draw_volcano(canvas, 800, 402, 240, 0.2)
    draw_rocks(canvas, 250, 520, 130, LAVA_COLOUR)
    draw_beach(canvas, [(-40, 730), (350, 640), (720, 545), (1240, 490)], "#514a54")
    draw_house_row(canvas, 900, 1300, 540, 1.35, CANARIAN)
    draw_hedge(canvas, [(840, 572), (1240, 580)], 28, 0.5)
    draw_parasol(canvas, 620, 690, 1.15, "#f2a22c")
    draw_palm(canvas, (1130, 750), (1070, 230), 200)
    draw_rosette(canvas, 960, 790, 140, "#6aa88e")


def draw_cactus_garden(canvas: Canvas) -> None:
    draw_seascape(canvas, 380, 3)
    draw_volcano(canvas, 1020, 382, 150, 0.4)
    draw_volcano(canvas, 560, 400, 215, 0.1)
    draw_ground(canvas, 590, ("#7a5a50", "#43383f"))
    draw_palm_row(canvas, 250, 1000, 600, 220, 3)
    draw_house_row(canvas, 370, 900, 600, 1.75, CANARIAN)
    draw_hedge(canvas, [(270, 645), (930, 648)], 30, 0.5)
    for x, y, scale in ((230, 720, 1.1), (100, 790, 1.9), (1090, 770, 1.6)):
        draw_cactus(canvas, x, y, scale)
        draw_boulder(canvas, x + 10, y + 22, 80 * scale, 30 * scale, LAVA_COLOUR)
    for x, y, height in ((400, 790, 120), (690, 750, 76), (900, 800, 135)):
        draw_rosette(canvas, x, y, height, "#76b29a")


def draw_sea_cliffs(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 460)
    draw_volcano(canvas, 760, 461, 300, 0.3)
    draw_cliff(canvas, [(430, 660), (500, 520), (640, 480), (1260, 430), (1260, 700)], "#7a5e5c")
    draw_village(canvas, [(540, 500), (800, 440), (1260, 400)], 520, 0.9, TILED)
    draw_palm_row(canvas, 540, WIDTH, 545, 130, 4)
    for x, y, radius in ((230, 620, 80), (500, 668, 110), (820, 690, 150), (1120, 712, 160)):
        draw_rocks(canvas, x, y, radius, LAVA_COLOUR)


VARIANTS = (
    Variant(draw_village_under_volcano, NOON),
    Variant(draw_black_beach, GOLDEN_HOUR, is_mirrored=True),
    Variant(draw_cactus_garden, MORNING),
    Variant(draw_sea_cliffs, AMBER_SUNSET, sun_x=190),
)
