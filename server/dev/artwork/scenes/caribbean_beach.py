"""Leaning palms and painted timber huts."""

from dev.artwork.canvas import Canvas
from dev.artwork.colours import WHITE, darken_colour
from dev.artwork.elements.boats import draw_fishing_boat, draw_yacht
from dev.artwork.elements.buildings import draw_glazing
from dev.artwork.elements.huts import DARK_WOOD_COLOUR, WOOD_COLOUR, draw_parasol
from dev.artwork.elements.light import draw_shadow
from dev.artwork.elements.palms import draw_palm, draw_palm_row
from dev.artwork.elements.plants import draw_hedge
from dev.artwork.elements.terrain import draw_mountains
from dev.artwork.elements.water import draw_beach, draw_distant_beach, draw_seascape
from dev.artwork.geometry import WIDTH, build_arch
from dev.artwork.palettes import AMBER_SUNSET, GOLDEN_HOUR, MORNING, NOON
from dev.artwork.variant import Variant


def draw_hut(
    canvas: Canvas, x: float, y: float, scale: float, colour: str, trim_colour: str
) -> None:
    wall = "M-66 -16V-112L0 -162L66 -112V-16Z"
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 34, 0, 130, 14)
        canvas.stroke_path("M-60 -16V0M60 -16V0M102 -20V-5", DARK_WOOD_COLOUR, 6)
        canvas.fill_path("M65 -16V-112L108 -106V-20Z", darken_colour(colour, 0.4))
        canvas.fill_path(wall, (darken_colour(colour, 0.18), colour, colour))
        with canvas.apply_clip(wall):
            canvas.stroke_path(
                "".join(f"M-66 {row}H66" for row in range(-150, -16, 9)), "#20284828", 1.2
            )
        canvas.fill_path("M0 -167L48 -156L120 -102L76 -107Z", darken_colour(trim_colour, 0.2))
        canvas.stroke_path("M-76 -107L0 -165L76 -107", WHITE, 6)
        canvas.fill_rect(-15, -88, 30, 72, trim_colour)
        draw_glazing(
            canvas, "M-54 -88h26v30h-26ZM28 -88h26v30h-26Z" + build_arch(0, -112, 18, 22), 1
        )
        canvas.stroke_path(
            "M-15 -16v-72h30v72M-54 -88h26v30h-26ZM28 -88h26v30h-26ZM-41 -88v30M41 -88v30",
            WHITE,
            2.6,
        )
        balusters = "".join(
            f"M{side * post} -42v26" for side in (-1, 1) for post in range(22, 72, 8)
        )
        canvas.stroke_path(f"M-70 -42h48M22 -42h48{balusters}", WHITE, 2.4)
        canvas.fill_path("M-74 -18H74v6H-74ZM-20 -10h40v5h-40ZM-24 -3h48v5h-48Z", WOOD_COLOUR)


def draw_hut_row(canvas: Canvas) -> None:
    draw_seascape(canvas, 500)
    draw_distant_beach(canvas, -400, 1600, 496, 140)
    draw_palm_row(canvas, 0, WIDTH, 520, 310, 6)
    draw_hedge(canvas, [(0, 475), (WIDTH, 475)], 62, 0.2)
    for index, colours in enumerate(
        (
            ("#ff7f8e", "#1fa2b8"),
            ("#ffd04a", "#e8543c"),
            ("#2fc4c0", "#f2a23c"),
            ("#8f8cf0", "#f26f9c"),
        )
    ):
        draw_hut(canvas, 175 + index * 272, 565 + index % 3 * 7, 1.22, *colours)
    draw_fishing_boat(canvas, 760, 705, 1.1, "#f2a23c")


def draw_leaning_palm(canvas: Canvas) -> None:
    draw_seascape(canvas, 430)
    draw_yacht(canvas, 960, 475, 0.45, "#ff7f6a")
    draw_beach(canvas, [(-40, 520), (330, 590), (700, 700), (1240, 770)], "#fff2d8")
    draw_palm(canvas, (60, 580), (150, 170), 190)
    draw_hut(canvas, 130, 620, 1.1, "#ff7f8e", "#1fa2b8")
    draw_shadow(canvas, 520, 735, 260, 26)
    draw_palm(canvas, (230, 730), (640, 270), 270)


def draw_beach_house(canvas: Canvas) -> None:
    draw_seascape(canvas, 440)
    draw_beach(canvas, [(-40, 740), (300, 650), (650, 565), (1240, 520)])
    draw_palm(canvas, (900, 590), (590, 190), 195)
    draw_hedge(canvas, [(880, 540), (1240, 500)], 64, 0.3)
    draw_hut(canvas, 1040, 610, 1.1, "#ffd04a", "#e8543c")
    draw_hut(canvas, 720, 675, 1.65, "#2fc4c0", "#f26f6c")
    draw_palm(canvas, (1170, 740), (1050, 160), 230)


def draw_piton_bay(canvas: Canvas) -> None:
    draw_seascape(canvas, 410, 3)
    draw_mountains(
        canvas, [(440, 411), (560, 320), (640, 190), (740, 330), (900, 411)], 411, "#3f8a55", 0.36
    )
    draw_mountains(
        canvas, [(660, 428), (800, 310), (900, 140), (1030, 310), (1280, 350)], 428, "#3a8a48", 0.1
    )
    draw_fishing_boat(canvas, 800, 530, 0.8, "#e8543c")
    draw_beach(canvas, [(-40, 560), (400, 600), (800, 650), (1240, 640)])
    draw_parasol(canvas, 540, 700, 1.25, "#f2603c")
    draw_hut(canvas, 160, 670, 1.35, "#ffd04a", "#1fa2b8")
    draw_palm(canvas, (10, 740), (130, 170), 215)


VARIANTS = (
    Variant(draw_leaning_palm, NOON),
    Variant(draw_hut_row, MORNING),
    Variant(draw_beach_house, AMBER_SUNSET, sun_x=330),
    Variant(draw_piton_bay, GOLDEN_HOUR, is_mirrored=True, sun_x=450),
)
