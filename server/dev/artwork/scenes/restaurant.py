"""Tables by the sea, on terraces and on the sand."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import WHITE, darken_colour, lighten_colour
from dev.artwork.elements.boats import draw_yacht
from dev.artwork.elements.buildings import PASTEL, draw_village
from dev.artwork.elements.furniture import (
    draw_curtain,
    draw_floor,
    draw_pendant_lamp,
    draw_railing,
    draw_vase,
)
from dev.artwork.elements.huts import DARK_WOOD_COLOUR, WOOD_COLOUR, draw_thatch, draw_villa
from dev.artwork.elements.light import (
    build_cylinder_paint,
    draw_glow,
    draw_lantern,
    draw_shadow,
    draw_string_lights,
)
from dev.artwork.elements.palms import draw_palm
from dev.artwork.elements.plants import draw_foliage, draw_hedge, draw_potted_palm
from dev.artwork.elements.terrain import draw_mountains
from dev.artwork.elements.water import draw_beach, draw_deep_seascape, draw_seascape
from dev.artwork.geometry import WIDTH
from dev.artwork.palettes import DUSK, GOLDEN_HOUR, MORNING, NOON, SUNSET
from dev.artwork.variant import Variant


def draw_chair(canvas: Canvas, x: float, direction: int, colour: str) -> None:
    with canvas.apply_transform(x, 0, direction):
        canvas.stroke_path("M-22 -62l-3 56M18 -62l5 56", DARK_WOOD_COLOUR, 5)
        canvas.fill_path("M14 -66L22 -150Q36 -162 48 -148L34 -62Z", ("#dcb074", "#a87648"))
        canvas.stroke_path(
            "M-32 -60l-5 64M38 4L32 -60L47 -148M-34 -26H34M-32 -60H32M-30 -62v-32H36", "#8a5c38", 6
        )
        canvas.fill_rect(-37, -75, 68, 14, (lighten_colour(colour, 0.2), colour), 7)


def draw_place_setting(canvas: Canvas, direction: int) -> None:
    with canvas.apply_transform(0, -116, direction):
        canvas.fill_ellipse(60, 2, 27, 6.5, "#b8bed0")
        canvas.fill_ellipse(60, 0, 26, 6, WHITE)
        draw_foliage(canvas, 60, -3, 11, 3, ("#e0a040", "#f2c868", "#d8402c", "#4c9a40"))
        canvas.fill_path("M27 -46h14q5 22 -7 24q-12 -2 -7 -24Z", "#ffffffa0")
        canvas.fill_path("M26.5 -35h15q0 11 -7.5 12q-7.5 -1 -7.5 -12Z", "#c8304c")
        canvas.stroke_path("M34 -22v16m-6 0h12", "#d8dce8", 1.6)


def draw_table(canvas: Canvas, x: float, y: float, scale: float, colour: str) -> None:
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 10, 2, 215, 20)
        draw_chair(canvas, -138, -1, colour)
        draw_chair(canvas, 138, 1, colour)
        canvas.stroke_path("M0 -50V-14M-38 4Q0 -28 38 4", DARK_WOOD_COLOUR, 8)
        canvas.fill_path(
            "M-98 -114L-104 -46Q-78 -32 -52 -38Q-26 -26 0 -33"
            "Q26 -26 52 -38Q78 -32 104 -46L98 -114Z",
            Gradient(("#eeeaea", "#fffaf2", "#c8c4d4")),
        )
        canvas.stroke_path("M-50 -92l-2 52M50 -92l2 52M-82 -98l-4 54M82 -98l4 54", "#6a648420", 4)
        canvas.fill_ellipse(0, -114, 98, 17, WHITE)
        canvas.fill_path(
            "M-17 -131H17L23 -97V-40H-23V-97Z",
            (lighten_colour(colour, 0.25), colour, darken_colour(colour, 0.2)),
        )
        draw_place_setting(canvas, -1)
        draw_place_setting(canvas, 1)
        if canvas.palette.has_lamps:
            draw_glow(canvas, 0, -125, 190, alpha=0.5)
            draw_lantern(canvas, 0, -112, 0.85)
        else:
            draw_vase(canvas, 0, -112, WHITE)


def draw_pergola(canvas: Canvas, colour: str, blossom_ratio: float) -> None:
    for x in (90, 1082):
        canvas.fill_rect(x, 60, 28, 530, build_cylinder_paint(colour))
    canvas.stroke_path(
        "".join(f"M{600 + x} 110L{600 + x * 1.4} -10" for x in range(-600, 601, 120)),
        darken_colour(colour, 0.2),
        15,
    )
    canvas.fill_rect(0, 96, WIDTH, 24, (colour, darken_colour(colour, 0.3)))
    draw_hedge(canvas, [(0, 150), (260, 60), (600, 10), (940, 50), (1240, 160)], 72, blossom_ratio)


def draw_sunset_deck(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 390)
    draw_railing(canvas, 570, 95, DARK_WOOD_COLOUR)
    draw_floor(canvas, 570, WOOD_COLOUR)
    draw_string_lights(canvas, (-20, 40), (1220, 110), 110)
    draw_string_lights(canvas, (-20, 150), (1220, -10), 60)
    draw_table(canvas, 170, 615, 0.8, "#c8583c")
    draw_table(canvas, 1030, 615, 0.8, "#c8583c")
    with canvas.disable_lighting():
        draw_table(canvas, 600, 735, 1.7, "#c8583c")


def draw_taverna(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 380, 3)
    draw_mountains(
        canvas, [(620, 381), (820, 300), (950, 335), (1120, 280), (1280, 330)], 381, "#8a8a78", 0.45
    )
    draw_yacht(canvas, 330, 440, 0.4)
    canvas.fill_rect(0, 510, WIDTH, 75, (WHITE, "#dce2f0"))
    draw_floor(canvas, 580, "#e8dcc8")
    draw_pergola(canvas, WHITE, 0.85)
    draw_potted_palm(canvas, 130, 690, 1.1)
    draw_table(canvas, 1030, 635, 0.7, "#1f66d8")
    draw_table(canvas, 580, 730, 1.65, "#1f66d8")


def draw_beach_dinner(canvas: Canvas) -> None:
    draw_seascape(canvas, 420, 2)
    draw_beach(canvas, [(-40, 560), (500, 580), (1240, 540)])
    draw_palm(canvas, (90, 700), (170, 170), 215)
    draw_palm(canvas, (1120, 690), (1040, 190), 205)
    draw_string_lights(canvas, (166, 260), (1046, 275), 70)
    draw_glow(canvas, 600, 640, 460, alpha=0.42)
    with canvas.disable_lighting():
        draw_table(canvas, 600, 715, 1.5, "#d8703c")
    for x, y, scale in ((230, 670, 1), (970, 660, 1), (200, 770, 1.5), (1000, 765, 1.5)):
        draw_lantern(canvas, x, y, scale)


def draw_harbour_terrace(canvas: Canvas) -> None:
    draw_seascape(canvas, 400, 2)
    draw_mountains(canvas, [(600, 440), (820, 300), (1060, 210), (1280, 240)], 440, "#5c8a50", 0.2)
    with canvas.apply_haze(0.14):
        draw_village(canvas, [(670, 420), (1000, 270), (1240, 260)], 428, 0.5, PASTEL)
    draw_railing(canvas, 585, 90, "#39384a")
    draw_floor(canvas, 585, "#d8946a")
    draw_pergola(canvas, "#8a5c38", 0)
    for x in range(40, WIDTH, 47):
        y = 20 + abs(x - 600) ** 2 / 2600 + canvas.random.uniform(0, 45)
        canvas.fill_ellipse(x, y, 10, 13, Gradient(("#fff07a", "#e8b01c"), (1, 1)))
    draw_table(canvas, 200, 640, 0.85, "#e8b02c")
    draw_table(canvas, 650, 740, 1.65, "#e8b02c")


def draw_lagoon_pavilion(canvas: Canvas) -> None:
    draw_seascape(canvas, 350)
    for x, y, scale in ((800, 385, 0.36), (950, 405, 0.55)):
        draw_villa(canvas, x, y, scale)
    draw_floor(canvas, 575, "#cf9f6c")
    for x, width in ((0, 170), (WIDTH, -170)):
        draw_curtain(canvas, x, 40, 600, width)
    for x, y in ((380, 220), (600, 260), (820, 205)):
        draw_pendant_lamp(canvas, x, y, 1.05)
    for x in range(0, 1300, 150):
        with canvas.apply_transform(x, 0):
            draw_thatch(canvas, 62, 130, 190, 90)
    draw_table(canvas, 900, 640, 1, "#14a8a8")
    draw_table(canvas, 470, 735, 1.55, "#14a8a8")


VARIANTS = (
    Variant(draw_sunset_deck, SUNSET, sun_x=420),
    Variant(draw_taverna, NOON),
    Variant(draw_beach_dinner, DUSK, sun_x=620),
    Variant(draw_harbour_terrace, GOLDEN_HOUR, sun_x=430),
    Variant(draw_lagoon_pavilion, MORNING),
)
