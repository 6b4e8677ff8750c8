"""Atlantic dunes with kitesurfers and a lighthouse."""

from dataclasses import replace

from dev.artwork.canvas import Canvas
from dev.artwork.colours import WHITE
from dev.artwork.elements.boats import draw_fishing_boat
from dev.artwork.elements.buildings import (
    WHITEWASHED,
    draw_dome,
    draw_glazing,
    draw_house,
)
from dev.artwork.elements.huts import draw_parasol
from dev.artwork.elements.light import build_cylinder_paint, draw_glow, draw_shadow
from dev.artwork.elements.palms import draw_palm_row
from dev.artwork.elements.plants import draw_grass, draw_hedge
from dev.artwork.elements.sky import draw_birds, draw_sky
from dev.artwork.elements.terrain import draw_dune, draw_mountains
from dev.artwork.elements.water import (
    draw_beach,
    draw_distant_beach,
    draw_sea,
    draw_seascape,
)
from dev.artwork.filters import build_displacement
from dev.artwork.geometry import build_arch
from dev.artwork.palettes import DAWN, GOLDEN_HOUR, MORNING, NOON
from dev.artwork.variant import Variant

DUNE_COLOUR = "#f6d69a"
GRASS_COLOUR = "#9aa652"


def draw_kitesurfer(canvas: Canvas, x: float, y: float, scale: float, colour: str) -> None:
    with canvas.apply_transform(x, y, scale):
        with canvas.apply_filter(build_displacement("0.08", 14), 1):
            canvas.fill_path("M16 3Q-30 -24 -130 -2Q-40 10 16 3Z", "#ffffffd8")
        canvas.stroke_path("M12 -38L62 -352M12 -38L196 -268", "#ffffffb0", 0.9)
        canvas.fill_path(
            "M62 -352C120 -420 226 -356 196 -268C186 -326 122 -366 62 -352Z",
            build_cylinder_paint(colour),
        )
        canvas.fill_path("M140 -378Q160 -372 174 -358L156 -329Q144 -339 130 -345Z", WHITE)
        canvas.stroke_path("M-12 2L26 -4", colour, 4.5)
        canvas.stroke_path("M0 -1L-2 -12L-11 -21L5 -16L14 -4M-17 -39L10 -37", "#22304a", 4.4)
        canvas.stroke_path("M-11 -22L-18 -39", "#22304a", 9)
        canvas.fill_circle(-21, -49, 5, "#b87a50")


def draw_lighthouse(canvas: Canvas, x: float, y: float, scale: float) -> None:
    tower = "M-27 0L-16 -180H16L27 0Z"
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 40, 0, 110, 10)
        draw_house(
            canvas, 50, -16, 0.75, replace(WHITEWASHED, floor_counts=(1,), roof_colour="#c25a38")
        )
        canvas.fill_path(tower, build_cylinder_paint(WHITE))
        with canvas.apply_clip(tower):
            canvas.fill_path(
                "M-26 -76h52v34h-52ZM-26 -146h52v34h-52Z", build_cylinder_paint("#dc4436")
            )
        draw_glazing(canvas, "M-12 -208h24v26h-24Z" + build_arch(0, 0, 13, 26), 1)
        canvas.stroke_path(
            "M-22 -181v-12h44v12ZM-11 -181v-27M0 -181v-27M11 -181v-27", "#39384a", 1.6
        )
        draw_dome(canvas, -208, 15, "#dc4436")
        draw_glow(canvas, 0, -196, 80)


def draw_kite_beach(canvas: Canvas) -> None:
    draw_seascape(canvas, 370, 2)
    draw_mountains(canvas, [(60, 371), (210, 315), (300, 340), (430, 371)], 371, "#a87860", 0.45)
    for x, y, scale, colour in (
        (130, 440, 0.6, "#ffc83a"),
        (690, 425, 0.55, "#8f5cf0"),
        (400, 535, 1.08, "#f2483c"),
    ):
        draw_kitesurfer(canvas, x, y, scale, colour)
    draw_beach(canvas, [(-40, 690), (400, 610), (800, 500), (1240, 450)])
    draw_dune(canvas, 1090, 440, 0.8, DUNE_COLOUR)
    draw_dune(canvas, 740, 610, 0.9, DUNE_COLOUR)
    draw_grass(canvas, 730, GRASS_COLOUR, 12)


def draw_dunes_from_sea(canvas: Canvas) -> None:
    draw_sky(canvas, 420, 3)
    for x, y, scale in ((930, 270, 0.7), (230, 310, 0.6), (620, 350, 0.55)):
        draw_dune(canvas, x, y, scale, "#f7cf8a")
    draw_sea(canvas, 510, canvas.palette.sea[:0:-1])
    draw_distant_beach(canvas, -400, 1600, 505, 44)
    draw_hedge(canvas, [(90, 502), (330, 504)], 18)
    draw_palm_row(canvas, 80, 340, 514, 120, 4)
    for x in range(720, 1160, 105):
        draw_parasol(canvas, x, 526, 0.28, "#1f7fd8")
    draw_kitesurfer(canvas, 520, 680, 1.4, "#f2487c")
    draw_fishing_boat(canvas, 940, 650, 0.85, "#f2b62c")


def draw_lighthouse_dune(canvas: Canvas) -> None:
    draw_seascape(canvas, 440)
    draw_beach(canvas, [(-40, 700), (400, 600), (800, 520), (1240, 490)])
    draw_dune(canvas, 1000, 470, 0.9, DUNE_COLOUR)
    draw_lighthouse(canvas, 700, 600, 1.9)
    draw_dune(canvas, 330, 660, 0.8, DUNE_COLOUR)
    draw_grass(canvas, 720, GRASS_COLOUR, 20)
    draw_birds(canvas, 960, 240)


def draw_dune_valley(canvas: Canvas) -> None:
    draw_seascape(canvas, 390, 3)
    draw_kitesurfer(canvas, 770, 440, 0.6, "#22b8c8")
    draw_kitesurfer(canvas, 570, 505, 0.98, "#f2483c")
    draw_beach(canvas, [(-40, 560), (600, 575), (1240, 550)])
    draw_dune(canvas, 1180, 470, 0.8, DUNE_COLOUR)
    draw_dune(canvas, 90, 490, 0.95, DUNE_COLOUR)
    draw_parasol(canvas, 850, 700, 0.95)
    draw_grass(canvas, 720, GRASS_COLOUR, 16)


VARIANTS = (
    Variant(draw_kite_beach, NOON),
    Variant(draw_dunes_from_sea, MORNING),
    Variant(draw_lighthouse_dune, DAWN, is_mirrored=True),
    Variant(draw_dune_valley, GOLDEN_HOUR, sun_x=430),
)
