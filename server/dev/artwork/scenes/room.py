"""Bedrooms with a sea view. Interiors have their own lamps, so the palette lights only the view."""

from dataclasses import dataclass
from functools import partial

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import WHITE, darken_colour, lighten_colour, mix_colours, set_alpha
from dev.artwork.elements.boats import draw_yacht
from dev.artwork.elements.furniture import (
    draw_curtain,
    draw_floor,
    draw_pendant_lamp,
    draw_railing,
    draw_vase,
)
from dev.artwork.elements.huts import DARK_WOOD_COLOUR, draw_lounger
from dev.artwork.elements.light import build_cylinder_paint, draw_lantern, draw_shadow, draw_texture
from dev.artwork.elements.palms import draw_frond, draw_palm
from dev.artwork.elements.plants import draw_hedge, draw_potted_palm
from dev.artwork.elements.terrain import draw_mountains
from dev.artwork.elements.water import draw_seascape
from dev.artwork.filters import build_drop_shadow
from dev.artwork.geometry import WIDTH, build_arch, build_leaf, move_point
from dev.artwork.palettes import DUSK, GOLDEN_HOUR, MORNING, NOON, SUNSET
from dev.artwork.variant import Variant


@dataclass(frozen=True)
class Decor:
    wall_colour: str
    floor_colour: str
    textile_colour: str
    cushion_colour: str


def draw_pillow(canvas: Canvas, x: float, y: float, scale: float, colour: str) -> None:
    with (
        canvas.apply_transform(x, y, scale, canvas.random.uniform(-3, 3)),
        canvas.apply_filter(build_drop_shadow(2, 3, 0.25)),
    ):
        canvas.fill_path(
            "M-68 -68Q0 -80 68 -68Q76 -34 70 0Q0 8 -70 0Q-76 -34 -68 -68Z",
            (colour, colour, darken_colour(colour, 0.16)),
        )


def draw_bed(canvas: Canvas, x: float, y: float, decor: Decor, headboard_height: float) -> None:
    """(x, y) is where the centre of the headboard meets the floor."""
    textile = decor.textile_colour
    with canvas.apply_transform(x, y):
        canvas.fill_path("M-270 50H270L370 178H-370Z", "#f2e6d0")
        canvas.stroke_path("M-260 60H260L342 168H-342Z", set_alpha(textile, 0.5), 4)
        draw_shadow(canvas, 0, 138, 330, 30)
        canvas.fill_rect(-195, -headboard_height, 390, headboard_height, ("#d2a26c", "#a87648"), 16)
        canvas.stroke_path(
            "".join(f"M{slat} {12 - headboard_height}V0" for slat in range(-180, 181, 12)),
            "#6a442648",
            2,
        )
        canvas.stroke_path("M-226 110v30M226 110v30M-240 116H240", "#7a5436", 18)
        canvas.fill_path("M-176 -84H176L252 20V60H-252V20Z", ("#e6e4ea", WHITE, WHITE))
        canvas.fill_path(
            "M-252 20Q0 8 252 20Q264 60 256 110Q130 120 0 112T-256 110Q-264 60 -252 20Z",
            (WHITE, "#eeecf0", "#cfcfde"),
        )
        for offset, scale, colour, base_y in (
            (86, 1.12, WHITE, -74),
            (62, 0.72, decor.cushion_colour, -60),
        ):
            draw_pillow(canvas, -offset, base_y, scale, colour)
            draw_pillow(canvas, offset, base_y, scale, colour)
        draw_pillow(canvas, 0, -52, 0.52, textile)
        canvas.stroke_path("M-204 -42Q0 -32 204 -42", "#8a84a030", 4)
        runner = "M-226 -18Q0 -24 226 -18L254 20Q262 40 261 62Q0 74 -261 62Q-262 40 -254 20Z"
        canvas.fill_path(
            runner, (textile, lighten_colour(textile, 0.2), darken_colour(textile, 0.3))
        )
        canvas.stroke_path("M-252 52" + "l9 -9l9 9" * 28, "#ffffff90", 2)


def draw_nightstand(canvas: Canvas, x: float, y: float, decor: Decor) -> None:
    with canvas.apply_transform(x, y):
        draw_shadow(canvas, 0, 20, 62, 9)
        canvas.stroke_path("M-30 -20l-5 40M30 -20l5 40", "#7a5436", 6)
        canvas.fill_rect(-44, -66, 88, 52, ("#d2a26c", "#a87648"), 5)
        canvas.stroke_path("M-36 -57h72v34h-72ZM-7 -40h14", "#6a442690", 2)
        draw_vase(canvas, 0, -66, decor.textile_colour)
    draw_pendant_lamp(canvas, x, y - 250, 0.85)


def draw_interior(canvas: Canvas, opening: str, decor: Decor) -> None:
    """Draw the floor and the back wall; `opening` is a clockwise path cut out of the wall."""
    wall = f"M0 0V600H{WIDTH}V0Z{opening}"
    colour = mix_colours(decor.wall_colour, "#8a4430", 0.2 if canvas.palette.has_lamps else 0)
    canvas.fill_path(
        wall, (darken_colour(colour, 0.16), colour, colour, darken_colour(colour, 0.1))
    )
    draw_texture(canvas, wall, "#60483008", "0.012")
    with canvas.apply_clip(wall):
        canvas.fill_rect(0, 582, WIDTH, 18, "#fbf6ec")
    canvas.stroke_path(opening, "#fbf6ec", 14)
    draw_floor(canvas, 600, decor.floor_colour)
    canvas.fill_rect(0, 0, WIDTH, 34, ("#d8d0c4", "#f6f0e6"))
    for x in range(20, WIDTH, 160):
        canvas.fill_rect(x, 0, 36, 46, build_cylinder_paint("#9a6c44"), 2)


def draw_balcony_view(canvas: Canvas, yacht_x: float) -> None:
    draw_seascape(canvas, 370)
    draw_yacht(canvas, yacht_x, 425, 0.36)
    draw_railing(canvas, 570, 95)
    canvas.fill_rect(0, 568, WIDTH, 40, "#f4e6cc")


def draw_daylight(canvas: Canvas, left: float, right: float) -> None:
    with canvas.apply_blur(8):
        canvas.fill_path(
            f"M{left} 604H{right}l150 196H{left - 40}Z",
            (set_alpha(canvas.palette.glow, 0.55), set_alpha(canvas.palette.glow, 0.05)),
        )


def draw_balcony_room(canvas: Canvas, decor: Decor) -> None:
    draw_balcony_view(canvas, 450)
    with canvas.apply_clip("M0 0H600V568H0Z"):
        draw_palm(canvas, (60, 700), (150, 210), 160)
    with canvas.disable_lighting():
        draw_interior(canvas, "M80 110H590V600H80Z", decor)
        draw_daylight(canvas, 90, 580)
        draw_curtain(canvas, 50, 88, 606, 110)
        draw_curtain(canvas, 620, 88, 606, -110)
        canvas.stroke_path("M34 88H636", DARK_WOOD_COLOUR, 7)
        for x, colour in ((770, decor.textile_colour), (920, decor.cushion_colour)):
            with canvas.apply_filter(build_drop_shadow(4, 4)):
                canvas.fill_rect(x - 60, 170, 120, 156, "#b98a56")
            canvas.fill_rect(x - 54, 176, 108, 144, "#fffaf0")
            draw_frond(canvas, (x - 12, 308), -78, 122, colour, 0.05)
        draw_nightstand(canvas, 1110, 600, decor)
        draw_bed(canvas, 845, 606, decor, 225)
        draw_potted_palm(canvas, 110, 720, 1.3, "#f2ece2")


def draw_suite(canvas: Canvas, decor: Decor, opening: str) -> None:
    draw_balcony_view(canvas, 985)
    draw_mountains(canvas, [(60, 371), (230, 290), (330, 325), (450, 371)], 371, "#6a8a70", 0.45)
    with canvas.disable_lighting():
        draw_interior(canvas, opening, decor)
        draw_daylight(canvas, 160, 1040)
        draw_nightstand(canvas, 335, 604, decor)
        draw_nightstand(canvas, 865, 604, decor)
        draw_bed(canvas, 600, 612, decor, 180)
        draw_potted_palm(canvas, 1110, 700, 1.4)
        draw_lantern(canvas, 110, 690, 1.9)


def draw_arched_room(canvas: Canvas, decor: Decor) -> None:
    draw_balcony_view(canvas, 280)
    draw_lounger(canvas, 390, 592, 1.7, decor.textile_colour)
    draw_hedge(canvas, [(170, 230), (330, 120), (460, 110)], 54, 0.9)
    with canvas.disable_lighting():
        draw_interior(canvas, build_arch(370, 600, 440, 500), decor)
        draw_daylight(canvas, 160, 580)
        rays = "".join(
            build_leaf((850, 245), move_point((850, 245), angle, 100), 0.14)
            for angle in range(0, 360, 10)
        )
        canvas.fill_path(rays, "#d2a262")
        canvas.fill_circle(850, 245, 50, Gradient(("#f4fbff", "#a8cce0"), (1, 1)))
        draw_nightstand(canvas, 1115, 600, decor)
        draw_bed(canvas, 850, 606, decor, 205)
        draw_lantern(canvas, 90, 680, 2)
        draw_lantern(canvas, 170, 705, 1.3)


PANORAMIC_WINDOW = "M110 100H1090V600H110Z"
ARCADE = (
    build_arch(235, 600, 250, 450) + build_arch(600, 600, 380, 510) + build_arch(965, 600, 250, 450)
)

VARIANTS = (
    Variant(
        partial(draw_balcony_room, decor=Decor("#f6ead8", "#cf9f6c", "#149aa8", "#f2b03c")), NOON
    ),
    Variant(
        partial(
            draw_suite,
            decor=Decor("#e8c8a4", "#a8744c", "#c8583c", "#f0c27a"),
            opening=PANORAMIC_WINDOW,
        ),
        SUNSET,
        sun_x=600,
    ),
    Variant(
        partial(draw_arched_room, decor=Decor("#fdfbf8", "#e2d6c4", "#1f5fc8", "#8fc4ec")),
        NOON,
        is_mirrored=True,
    ),
    Variant(
        partial(
            draw_suite, decor=Decor("#fbf2e4", "#d8b488", "#4c9a7c", "#f4a490"), opening=ARCADE
        ),
        MORNING,
    ),
    Variant(
        partial(draw_balcony_room, decor=Decor("#3f8088", "#9a6a48", "#e0a038", "#2c6470")),
        DUSK,
        is_mirrored=True,
    ),
    Variant(
        partial(draw_arched_room, decor=Decor("#eeb48c", "#c08458", "#a8323c", "#f2c05c")),
        GOLDEN_HOUR,
        sun_x=450,
    ),
)
