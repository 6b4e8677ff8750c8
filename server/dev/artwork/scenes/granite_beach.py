"""Granite boulders of the Seychelles and the peak of Le Morne."""

from dev.artwork.canvas import Canvas
from dev.artwork.elements.boats import draw_fishing_boat, draw_yacht
from dev.artwork.elements.palms import draw_palm, draw_palm_row
from dev.artwork.elements.plants import draw_hedge
from dev.artwork.elements.terrain import (
    draw_boulder,
    draw_cliff,
    draw_mountains,
    draw_rocks,
)
from dev.artwork.elements.water import (
    draw_beach,
    draw_distant_beach,
    draw_reef_patches,
    draw_seascape,
)
from dev.artwork.geometry import WIDTH
from dev.artwork.palettes import GOLDEN_HOUR, MORNING, NOON
from dev.artwork.variant import Variant

GRANITE_COLOUR = "#bfa596"


def draw_boulders(canvas: Canvas, *boulders: tuple[int, int, int, int]) -> None:
    for x, y, width, height in boulders:
        draw_boulder(canvas, x, y, width, height, GRANITE_COLOUR)


def draw_boulder_headland(canvas: Canvas) -> None:
    draw_seascape(canvas, 400)
    draw_mountains(canvas, [(20, 401), (170, 345), (260, 365), (400, 401)], 401, "#3f7a5a", 0.55)
    draw_beach(canvas, [(-40, 790), (330, 690), (620, 585), (1240, 540)], "#fdf0d8")
    draw_palm(canvas, (1000, 520), (830, 170), 175)
    draw_palm(canvas, (1100, 520), (1110, 130), 190)
    for y in (330, 440):
        draw_hedge(canvas, [(850, y + 50), (1240, y - 40)], 90)
    draw_boulders(
        canvas,
        (770, 590, 240, 310),
        (960, 605, 270, 220),
        (610, 600, 210, 170),
        (1160, 650, 260, 230),
        (830, 640, 190, 95),
        (490, 612, 120, 62),
        (1010, 680, 130, 66),
    )
    draw_rocks(canvas, 250, 530, 95, GRANITE_COLOUR)


def draw_peak_lagoon(canvas: Canvas) -> None:
    draw_seascape(canvas, 450)
    draw_cliff(
        canvas,
        [(330, 455), (470, 330), (520, 180), (620, 135), (760, 160), (830, 280), (1040, 455)],
        "#8c8f74",
    )
    draw_mountains(
        canvas,
        [(160, 458), (460, 325), (590, 355), (820, 275), (1020, 380), (1280, 440)],
        458,
        "#4c9648",
        0.08,
    )
    draw_hedge(canvas, [(530, 180), (620, 140), (760, 166)], 17)
    draw_distant_beach(canvas, 110, 1500, 458, 24)
    draw_hedge(canvas, [(170, 454), (WIDTH, 452)], 18)
    draw_palm_row(canvas, 180, WIDTH, 466, 62, 16)
    draw_reef_patches(canvas, 700, 660, 560, 90)
    draw_fishing_boat(canvas, 640, 630, 1.25, "#e8543c")
    draw_rocks(canvas, 110, 750, 210, "#77706e")


def draw_boulder_cove(canvas: Canvas) -> None:
    draw_seascape(canvas, 420)
    draw_yacht(canvas, 720, 460, 0.36)
    draw_beach(canvas, [(-40, 590), (300, 650), (640, 685), (950, 640), (1240, 590)])
    draw_palm(canvas, (110, 600), (330, 190), 200)
    draw_palm(canvas, (1130, 600), (1040, 270), 150)
    for y in (370, 450):
        draw_hedge(canvas, [(0, y), (160, y + 70)], 85)
    draw_boulders(
        canvas,
        (230, 635, 250, 270),
        (50, 680, 260, 240),
        (400, 655, 170, 120),
        (250, 700, 150, 76),
        (1090, 640, 280, 230),
        (900, 650, 200, 145),
        (790, 665, 100, 52),
    )


VARIANTS = (
    Variant(draw_boulder_headland, NOON),
    Variant(draw_peak_lagoon, MORNING),
    Variant(draw_boulder_cove, GOLDEN_HOUR, sun_x=620),
)
