"""Pastel villages on the Italian coast."""

from dev.artwork.canvas import Canvas
from dev.artwork.elements.boats import draw_fishing_boat
from dev.artwork.elements.buildings import (
    PASTEL,
    draw_church,
    draw_house_row,
    draw_village,
)
from dev.artwork.elements.huts import draw_parasol
from dev.artwork.elements.light import draw_lantern
from dev.artwork.elements.plants import draw_hedge
from dev.artwork.elements.terrain import draw_cliff, draw_mountains, draw_rocks
from dev.artwork.elements.water import (
    draw_deep_seascape,
    draw_distant_beach,
    draw_seascape,
)
from dev.artwork.geometry import WIDTH
from dev.artwork.palettes import DAWN, GOLDEN_HOUR, NOON
from dev.artwork.variant import Variant

ROCK_COLOUR = "#a8927c"


def draw_promontory(canvas: Canvas) -> None:
    draw_seascape(canvas, 440)
    draw_mountains(canvas, [(560, 441), (820, 230), (1060, 110), (1280, 170)], 520, "#5c9450", 0.2)
    with canvas.add_reflection(680):
        draw_cliff(
            canvas, [(340, 680), (400, 520), (640, 400), (1260, 280), (1260, 690)], ROCK_COLOUR
        )
        draw_village(canvas, [(410, 520), (640, 360), (1300, 250)], 540, 1, PASTEL)
    for x in range(370, 1260, 170):
        draw_rocks(canvas, x, 690, 95, ROCK_COLOUR)
    draw_fishing_boat(canvas, 170, 690, 0.8, "#1f5fc8")


def draw_bay(canvas: Canvas) -> None:
    draw_seascape(canvas, 540)
    draw_mountains(
        canvas, [(-60, 250), (200, 150), (480, 260), (950, 130), (1280, 290)], 541, "#7a9484", 0.45
    )
    draw_mountains(
        canvas, [(-60, 480), (260, 320), (600, 190), (930, 310), (1280, 470)], 570, "#54904c", 0.08
    )
    draw_distant_beach(canvas, -200, 1400, 565, 62)
    draw_village(canvas, [(60, 540), (600, 230), (1180, 540)], 548, 0.76, PASTEL)
    draw_church(canvas, 620, 535, 1, "#fff0d4", "#e0b02c")
    draw_hedge(canvas, [(0, 566), (WIDTH, 566)], 19, 0.25)
    for x in range(190, 1050, 82):
        draw_parasol(canvas, x, 602, 0.25, "#f2702c")
    draw_fishing_boat(canvas, 400, 710, 0.9, "#1f5fc8")
    draw_fishing_boat(canvas, 850, 685, -0.62, "#e8543c")


def draw_harbour_front(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 520, 2)
    draw_mountains(canvas, [(-60, 400), (300, 330), (760, 210), (1280, 340)], 540, "#3f7a4c", 0.15)
    draw_church(canvas, 760, 330, 1, "#fff0d4", "#c25a38")
    draw_house_row(canvas, 330, 1150, 430, 1.1, PASTEL)
    with canvas.add_reflection(575, 0.55):
        draw_house_row(canvas, 20, 1280, 535, 1.45, PASTEL)
        canvas.fill_rect(0, 546, WIDTH, 30, ("#e8d4b4", "#6e6060"))
        for x in range(0, WIDTH, 400):
            draw_lantern(canvas, x + 200, 548, 0.7)
    draw_fishing_boat(canvas, 880, 660, -0.85, "#e8543c")
    draw_fishing_boat(canvas, 480, 710, 1.3, "#1f8fa8")


VARIANTS = (
    Variant(draw_promontory, GOLDEN_HOUR, sun_x=240),
    Variant(draw_bay, NOON),
    Variant(draw_harbour_front, DAWN, is_mirrored=True),
)
