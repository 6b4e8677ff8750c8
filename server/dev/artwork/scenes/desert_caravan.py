"""Camel treks across dunes, to an oasis and to a camp."""

from dev.artwork.canvas import Canvas
from dev.artwork.elements.animals import SADDLE_COLOURS, draw_camel, draw_caravan
from dev.artwork.elements.buildings import draw_glazing
from dev.artwork.elements.huts import DARK_WOOD_COLOUR
from dev.artwork.elements.light import (
    build_cylinder_paint,
    draw_glow,
    draw_lantern,
    draw_shadow,
    draw_string_lights,
    draw_texture,
)
from dev.artwork.elements.palms import draw_palm_row
from dev.artwork.elements.plants import draw_grass, draw_hedge
from dev.artwork.elements.sky import draw_sky
from dev.artwork.elements.terrain import draw_dune
from dev.artwork.geometry import build_leaf, build_spline
from dev.artwork.palettes import DAWN, DUSK, GOLDEN_HOUR, NOON
from dev.artwork.variant import Variant


def draw_desert(canvas: Canvas, colour: str) -> None:
    draw_sky(canvas, 440, 0)
    for x, y, scale, haze in (
        (130, 400, 0.45, 0.4),
        (900, 320, 0.7, 0.22),
        (560, 430, 0.6, 0.1),
        (1130, 470, 0.9, 0),
    ):
        with canvas.apply_haze(haze):
            draw_dune(canvas, x, y, scale, colour)


def draw_trek(canvas: Canvas) -> None:
    draw_desert(canvas, "#f6b468")
    draw_caravan(canvas, (250, 650), (890, 690), 1.35, 4)
    draw_grass(canvas, 730, "#9a9048", 7)


def draw_oasis(canvas: Canvas) -> None:
    draw_desert(canvas, "#f6cc88")
    pond = build_spline([(90, 590), (330, 555), (640, 575), (520, 630), (240, 640)], is_closed=True)
    draw_palm_row(canvas, 90, 640, 560, 260, 4)
    draw_hedge(canvas, [(100, 560), (330, 540), (630, 556)], 28)
    canvas.stroke_path(pond, "#b0905070", 16)
    canvas.fill_path(pond, ("#0c7c8c", "#3fd0d4"))
    draw_texture(canvas, pond, "#ffffff80", "0.02 0.3")
    draw_caravan(canvas, (600, 730), (900, 720), 1.55, 2)


def draw_camp(canvas: Canvas) -> None:
    draw_desert(canvas, "#f0a868")
    draw_caravan(canvas, (160, 610), (370, 630), 1.05, 2)
    roof = "M520 560Q620 520 670 440Q770 490 870 440Q920 520 1030 560Z"
    draw_shadow(canvas, 790, 662, 320, 20)
    canvas.fill_rect(550, 555, 450, 106, ("#b89c80", "#f2e0c4"))
    draw_glazing(canvas, "M740 556H800Q820 630 860 660H680Q720 630 740 556Z", 1)
    canvas.fill_path(roof, build_cylinder_paint("#fff0d8"))
    with canvas.apply_clip(roof):
        canvas.stroke_path("M500 550H1040M500 520Q770 540 1040 520", "#b8343c", 11)
    canvas.stroke_path(
        "M522 560L480 664M1028 560L1070 664M670 442v-20M870 442v-20", DARK_WOOD_COLOUR, 3
    )
    draw_string_lights(canvas, (522, 558), (1028, 558), 8)
    draw_glow(canvas, 560, 700, 260, "#ffa850")
    canvas.stroke_path("M522 730l76 -16M524 714l74 18", DARK_WOOD_COLOUR, 11)
    with canvas.disable_lighting():
        for offset, height in ((-20, 52), (20, 58), (0, 88)):
            canvas.fill_path(
                build_leaf((560, 722), (560 + offset, 722 - height), 0.45),
                ("#ff7a2c", "#ffc84c", "#fff6d0"),
            )
    draw_lantern(canvas, 900, 700, 1.1)


def draw_lone_rider(canvas: Canvas) -> None:
    draw_desert(canvas, "#ee9c5c")
    draw_camel(canvas, 700, 720, 2.5, SADDLE_COLOURS[1])
    draw_grass(canvas, 740, "#9a9048", 9)


VARIANTS = (
    Variant(draw_trek, GOLDEN_HOUR),
    Variant(draw_oasis, NOON, is_mirrored=True),
    Variant(draw_camp, DUSK),
    Variant(draw_lone_rider, DAWN, is_mirrored=True, sun_x=330),
)
