"""A massage pavilion and a still life of stones, towels and candles."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import WHITE, darken_colour, lighten_colour
from dev.artwork.elements.furniture import draw_curtain, draw_floor
from dev.artwork.elements.huts import WOOD_COLOUR
from dev.artwork.elements.light import build_cylinder_paint, draw_glow, draw_lantern, draw_shadow
from dev.artwork.elements.palms import FROND_COLOURS, draw_frond
from dev.artwork.elements.plants import draw_potted_palm
from dev.artwork.elements.water import draw_seascape
from dev.artwork.filters import build_blur, build_drop_shadow
from dev.artwork.geometry import WIDTH, build_leaf
from dev.artwork.palettes import MORNING, SUNSET
from dev.artwork.variant import Variant


def draw_frangipani(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.apply_filter(build_drop_shadow(2, 3)):
        for degrees in range(10, 370, 72):
            with canvas.apply_transform(x, y, scale, degrees):
                canvas.fill_path(
                    "M0 0C-24 -18 -16 -46 4 -46C22 -42 20 -16 0 0Z", ("#ffe6ee", WHITE, "#ffc42c")
                )


def draw_rolled_towel(canvas: Canvas, x: float, y: float, scale: float, colour: str) -> None:
    with canvas.apply_transform(x, y, scale):
        canvas.fill_rect(-40, -80, 190, 80, (colour, darken_colour(colour, 0.3)), 40)
        canvas.fill_circle(0, -40, 40, lighten_colour(colour, 0.25))
        canvas.stroke_path(
            "M0 -40a5 5 0 0 1 10 0a12 12 0 0 1 -24 0"
            "a19 19 0 0 1 38 0a26 26 0 0 1 -52 0a32 32 0 0 1 44 -30",
            darken_colour(colour, 0.28),
            2.5,
        )


def draw_candle(canvas: Canvas, x: float, y: float, height: float) -> None:
    draw_shadow(canvas, x + 8, y, 52, 9)
    with canvas.disable_lighting():
        canvas.fill_rect(x - 30, y - height, 60, height, ("#ffe6ac", "#f0d4b0"), 7)
        draw_glow(canvas, x, y - height - 16, 110)
        canvas.fill_path(
            build_leaf((x, y - height), (x, y - height - 38), 0.42), ("#ffc85c", WHITE)
        )


def draw_still_life(canvas: Canvas) -> None:
    with canvas.apply_filter(build_blur(5), 0), canvas.apply_transform(-30, -20, 1.05):
        draw_seascape(canvas, 350)
    for origin, angles in (((-30, 20), (55, 30, 5)), ((1230, 0), (120, 150, 172))):
        for angle, colour in zip(angles, FROND_COLOURS[1:4], strict=True):
            draw_frond(canvas, origin, angle, 400, colour, 0.22)
    draw_floor(canvas, 540, "#b07c50")
    draw_shadow(canvas, 580, 660, 210, 26)
    for x, y, radius in (
        (560, 615, 150),
        (566, 532, 120),
        (555, 464, 94),
        (563, 412, 68),
        (559, 375, 44),
    ):
        canvas.fill_ellipse(
            x, y, radius, radius * 0.36, Gradient(("#9aa0ac", "#4c5260", "#242834"), (0.3, 1))
        )
    draw_shadow(canvas, 930, 642, 210, 20)
    for x, y, colour in ((920, 636, WHITE), (820, 644, WHITE), (868, 556, "#5fc0b8")):
        draw_rolled_towel(canvas, x, y, 1.25, colour)
    draw_candle(canvas, 250, 630, 130)
    draw_candle(canvas, 330, 665, 80)
    draw_frangipani(canvas, 700, 660, 1.4)
    draw_frangipani(canvas, 430, 700, 0.95)


def draw_massage_table(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 0, 0, 230, 18)
        canvas.stroke_path("M-150 -80V0M150 -80V0M-150 -26H150", "#7a5436", 13)
        canvas.fill_path("M-160 -138H160L186 -112H-186Z", "#fffaf2")
        canvas.fill_rect(-188, -116, 376, 62, ("#fffaf2", "#d8ccd0"), 9)
        canvas.fill_path("M20 -138H100L114 -114V-36H26V-114Z", ("#5fc8c0", "#1c8088"))
        draw_rolled_towel(canvas, -135, -124, 0.42, WHITE)
        draw_frangipani(canvas, 62, -136, 0.42)


def draw_pavilion(canvas: Canvas) -> None:
    draw_seascape(canvas, 390)
    draw_floor(canvas, 550, WOOD_COLOUR)
    with canvas.disable_lighting():
        for x, width in ((60, 240), (1140, -240)):
            canvas.fill_rect(x - 22, 0, 44, 590, build_cylinder_paint("#7a5436"))
            draw_curtain(canvas, x, 50, 590, width)
        canvas.fill_rect(0, 0, WIDTH, 58, ("#4a3022", "#7a5436"))
        draw_massage_table(canvas, 740, 610, 0.95)
        draw_massage_table(canvas, 540, 735, 1.35)
    draw_potted_palm(canvas, 1080, 720, 1.3, "#f2ece2")
    draw_lantern(canvas, 110, 720, 2)
    draw_lantern(canvas, 190, 750, 1.3)


VARIANTS = (Variant(draw_still_life, MORNING), Variant(draw_pavilion, SUNSET, sun_x=500))
