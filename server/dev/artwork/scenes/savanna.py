"""Giraffes and elephants, below Kilimanjaro and at a waterhole."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.elements.light import draw_shadow
from dev.artwork.elements.plants import draw_grass, draw_tree
from dev.artwork.elements.sky import draw_birds, draw_sky
from dev.artwork.elements.terrain import draw_ground, draw_mountains
from dev.artwork.elements.water import draw_sea
from dev.artwork.filters import build_displacement
from dev.artwork.geometry import build_leaf
from dev.artwork.palettes import AMBER_SUNSET, GOLDEN_HOUR
from dev.artwork.variant import Variant

GIRAFFE_OUTLINE = (
    "M-52 -128Q-46 -152 -10 -158Q16 -166 28 -186L68 -272Q74 -284 86 -280L112 -262q2 9 -8 8L82 -258"
    "L54 -168Q54 -138 42 -118L40 -62L42 0H35L31 -62"
    "L24 -110Q-4 -104 -26 -114L-40 -64L-38 0H-45L-50 -66Z"
)
ELEPHANT_OUTLINE = (
    "M-84 -84C-82 -134 -24 -136 10 -128Q40 -144 70 -136"
    "C100 -128 102 -96 104 -70Q104 -38 118 -28l-7 8"
    "C88 -32 88 -60 80 -76Q66 -68 52 -66L50 0H24L20 -48Q-10 -40 -40 -50L-48 0H-74Q-72 -40 -84 -84Z"
)


def draw_giraffe(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 10, 0, 85, 7)
        canvas.fill_path(
            "M-42 -124L-28 -62L-22 0h7L-19 -62L-20 -124ZM14 -120L16 -62L8 0h7L25 -62L34 -120Z",
            "#a87440",
        )
        canvas.stroke_path(
            "M-50 -134q-12 20 -11 54M77 -280l-3 -13M84 -280l1 -13M66 -272L25 -184", "#5c3820", 3.4
        )
        canvas.fill_path(GIRAFFE_OUTLINE + build_leaf((73, -275), (56, -286), 0.5), "#f2cc88")
        with (
            canvas.apply_clip(GIRAFFE_OUTLINE),
            canvas.apply_filter(build_displacement("0.09", 9, 1)),
        ):
            spots = (
                f"M{column + row % 2 * 7} {row * 14 - 258}h11v10h-11Z"
                for row in range(13)
                for column in range(-60, 80, 15)
            )
            canvas.fill_path("".join(spots), "#9a5426")
        canvas.fill_circle(89, -271, 2, "#2c1c18")


def draw_elephant(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 10, 0, 125, 10)
        canvas.fill_path("M-52 -60L-38 -2h24L-20 -60ZM2 -60L-2 -2h22L30 -60Z", "#585460")
        canvas.stroke_path("M-82 -92q-12 20 -9 48", "#585460", 3.5)
        canvas.fill_path(ELEPHANT_OUTLINE, ("#a09aa0", "#6c6670"))
        canvas.fill_path(
            "M56 -128C20 -150 0 -112 16 -88Q30 -58 46 -72Q62 -92 56 -128Z",
            Gradient(("#625c68", "#8c8690")),
        )
        canvas.fill_path("M80 -82Q98 -64 124 -72Q100 -52 76 -74Z", "#fff6e0")
        canvas.fill_circle(80, -106, 2.4, "#241c20")


def draw_plain(canvas: Canvas) -> None:
    draw_sky(canvas, 500, 2)
    draw_mountains(
        canvas,
        [(240, 505), (560, 370), (700, 275), (840, 270), (1000, 380), (1280, 470)],
        505,
        "#6a6490",
        0.45,
    )
    draw_ground(canvas, 500, ("#e8c470", "#d8a448", "#a87834"))
    for x, y, radius in ((130, 520, 60), (400, 508, 38), (1060, 640, 225)):
        draw_tree(canvas, (x, y), (x - radius * 0.1, y - radius * 1.2), radius, aspect_ratio=0.22)
    draw_elephant(canvas, 190, 630, 1.05)
    draw_elephant(canvas, 360, 640, 0.58)
    draw_giraffe(canvas, 570, 700, 1.55)
    draw_giraffe(canvas, 800, 690, -0.95)
    draw_grass(canvas, 610, "#c8a040", 130)
    draw_birds(canvas, 430, 180)


def draw_waterhole(canvas: Canvas) -> None:
    draw_sky(canvas, 450, 3)
    draw_ground(canvas, 450, ("#e0b060", "#a87834", "#a87834"))
    for x, y, radius in ((90, 470, 56), (500, 456, 36), (1000, 520, 240)):
        draw_tree(canvas, (x, y), (x - radius * 0.1, y - radius * 1.3), radius, aspect_ratio=0.22)
    draw_sea(canvas, 580, canvas.palette.sea[:3])
    with canvas.add_reflection(578, 0.45):
        for x, scale in ((190, 1.2), (430, 0.75), (700, 1.75)):
            draw_elephant(canvas, x, 576, scale)
    draw_grass(canvas, 790, "#8a8838", 70)
    draw_birds(canvas, 300, 170)


VARIANTS = (
    Variant(draw_plain, GOLDEN_HOUR, sun_x=280),
    Variant(draw_waterhole, AMBER_SUNSET, sun_x=400),
)
