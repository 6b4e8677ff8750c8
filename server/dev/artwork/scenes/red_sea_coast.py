"""A Red Sea resort between desert mountains and a coral reef."""

from dev.artwork.canvas import Canvas
from dev.artwork.colours import mix_colours
from dev.artwork.elements.boats import draw_dhow, draw_fishing_boat, draw_yacht
from dev.artwork.elements.buildings import HouseStyle, draw_house_row
from dev.artwork.elements.huts import draw_jetty, draw_parasol
from dev.artwork.elements.palms import draw_palm_row
from dev.artwork.elements.plants import draw_hedge
from dev.artwork.elements.sky import draw_sky
from dev.artwork.elements.terrain import draw_mountains
from dev.artwork.elements.water import (
    draw_beach,
    draw_distant_beach,
    draw_reef_patches,
    draw_sea,
    draw_seascape,
)
from dev.artwork.geometry import WIDTH, Points
from dev.artwork.palettes import GOLDEN_HOUR, MORNING, NOON, SUNSET
from dev.artwork.variant import Variant

NUBIAN = HouseStyle(("#fffaf0", "#fbe6c4", "#ffffff", "#f6d2a4"), "#1c7fa8", dome_colour="#f4dcb4")


def draw_resort_coast(canvas: Canvas, shore_y: float, peaks: Points) -> None:
    draw_sky(canvas, shore_y - 40, 0)
    draw_mountains(canvas, peaks, shore_y, "#f29c78", 0.28)
    foothills = [(WIDTH - x, y + (shore_y - y) * 0.42) for x, y in reversed(peaks)]
    draw_mountains(canvas, foothills, shore_y, "#d48c58", 0.06)
    _, deep, middle, shallow = canvas.palette.sea
    draw_sea(canvas, shore_y, (shallow, middle, deep, mix_colours(deep, "#08408e", 0.7)))
    draw_reef_patches(canvas, 600, shore_y + 160, 800, 100)
    draw_distant_beach(canvas, -300, 1500, shore_y - 2, 52)
    draw_house_row(canvas, 10, WIDTH, shore_y - 26, 0.8, NUBIAN)
    draw_hedge(canvas, [(0, shore_y - 4), (WIDTH, shore_y - 4)], 17, 0.3)
    draw_palm_row(canvas, 0, WIDTH, shore_y + 8, 112, 9)
    for index in range(13):
        draw_parasol(canvas, 40 + index * 94, shore_y + 24 + index % 2 * 9, 0.22)


def draw_view_from_jetty(canvas: Canvas) -> None:
    draw_resort_coast(
        canvas,
        470,
        [
            (-60, 300),
            (130, 200),
            (270, 260),
            (470, 130),
            (660, 250),
            (850, 165),
            (1030, 260),
            (1150, 210),
            (1280, 280),
        ],
    )
    draw_jetty(canvas, (760, 830), (585, 514), 125, 11)
    draw_fishing_boat(canvas, 330, 640, 0.85, "#1f5fc8")


def draw_view_from_sea(canvas: Canvas) -> None:
    draw_resort_coast(
        canvas,
        520,
        [
            (-60, 330),
            (110, 280),
            (380, 410),
            (600, 270),
            (700, 300),
            (900, 140),
            (1080, 250),
            (1280, 200),
        ],
    )
    draw_yacht(canvas, 640, 690, 1.25)


def draw_view_from_beach(canvas: Canvas) -> None:
    draw_seascape(canvas, 380, 0)
    draw_mountains(
        canvas,
        [(60, 381), (300, 270), (430, 305), (680, 170), (880, 260), (1060, 190), (1280, 280)],
        381,
        "#d8906a",
        0.42,
    )
    draw_mountains(
        canvas, [(540, 392), (790, 300), (920, 335), (1130, 255), (1280, 320)], 392, "#d8945c", 0.14
    )
    draw_reef_patches(canvas, 500, 470, 620, 60)
    draw_yacht(canvas, 200, 425, 0.32)
    draw_beach(canvas, [(-40, 630), (350, 590), (800, 545), (1240, 520)], "#f6d9a4")
    draw_jetty(canvas, (200, 680), (380, 430), 85, 9)
    draw_parasol(canvas, 950, 610, 1.05)
    draw_parasol(canvas, 610, 690, 1.6)


def draw_lagoon_resort(canvas: Canvas) -> None:
    draw_seascape(canvas, 470, 2)
    draw_mountains(
        canvas,
        [(280, 471), (500, 330), (610, 360), (840, 180), (1010, 280), (1140, 220), (1280, 290)],
        471,
        "#b8705c",
        0.3,
    )
    draw_distant_beach(canvas, 380, 1700, 540, 46)
    with canvas.add_reflection(585):
        draw_house_row(canvas, 680, 1300, 450, 1.3, NUBIAN)
        draw_house_row(canvas, 520, 1300, 515, 1.45, NUBIAN)
    draw_hedge(canvas, [(430, 540), (WIDTH, 545)], 26, 0.3)
    draw_palm_row(canvas, 420, WIDTH, 562, 215, 4)
    draw_dhow(canvas, 220, 630, 0.75)


VARIANTS = (
    Variant(draw_view_from_jetty, NOON),
    Variant(draw_view_from_beach, MORNING),
    Variant(draw_view_from_sea, GOLDEN_HOUR, is_mirrored=True),
    Variant(draw_lagoon_resort, SUNSET, sun_x=290),
)
