"""Waterfalls in a tropical forest and in desert canyons."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import WHITE
from dev.artwork.elements.light import draw_glow, draw_texture
from dev.artwork.elements.palms import FROND_COLOURS, draw_frond, draw_palm_row
from dev.artwork.elements.plants import OLIVE_TONES, draw_hedge
from dev.artwork.elements.sky import draw_sky
from dev.artwork.elements.terrain import draw_cliff, draw_mountains, draw_rocks
from dev.artwork.elements.water import draw_sea
from dev.artwork.filters import build_blur, build_displacement
from dev.artwork.geometry import WIDTH
from dev.artwork.palettes import GOLDEN_HOUR, MORNING, NOON
from dev.artwork.variant import Variant

ROCK_COLOUR = "#8a8878"
SANDSTONE_COLOUR = "#dca070"


def draw_cascade(canvas: Canvas, x: float, top: float, bottom: float, radius: float) -> None:
    sheet = (
        f"M{x - radius} {top}Q{x} {top - 10} {x + radius} {top}q16 30 22 {bottom - top}"
        f"H{x - radius - 22}Q{x - radius - 16} {top + 30} {x - radius} {top}Z"
    )
    with canvas.apply_filter(build_displacement("0.09 0.012", 14)):
        canvas.fill_path(sheet, ("#58c4d4", "#b4e8f0", "#e4f8fc"))
        draw_texture(canvas, sheet, "#3c9cc0b0", "0.07 0.004", 6)
        draw_texture(canvas, sheet, WHITE, "0.11 0.006", 8, 0.48)
    with canvas.apply_filter(build_displacement("0.05", 36) + build_blur(2), 1):
        canvas.fill_ellipse(x, bottom, radius + 55, 20, WHITE)
    canvas.fill_ellipse(
        x, bottom - 15, radius + 150, 85, Gradient(("#ffffffd0", "#ffffff50", "#ffffff00"), None)
    )


def draw_plunge_pool(canvas: Canvas, top: float, rock_colour: str = ROCK_COLOUR) -> None:
    draw_sea(canvas, top, ("#7ce4d0", "#1cb8b0", "#087c8c"))
    for x in (60, 250, 960, 1140):
        draw_rocks(canvas, x, top + 14, 115, rock_colour)


def draw_foreground_ferns(canvas: Canvas) -> None:
    for origin, first_angle in (((20, 830), -95), ((1180, 830), -160)):
        for index in range(5):
            draw_frond(canvas, origin, first_angle + index * 19, 300, FROND_COLOURS[index], 0.25)


def draw_tall_waterfall(canvas: Canvas) -> None:
    draw_sky(canvas, 220, 0)
    draw_cliff(
        canvas,
        [
            (-60, 680),
            (-60, 130),
            (300, 150),
            (520, 195),
            (680, 195),
            (900, 140),
            (1260, 120),
            (1260, 680),
        ],
        ROCK_COLOUR,
    )
    for y, inset in (
        (160, 460),
        (225, 400),
        (290, 320),
        (355, 240),
        (420, 240),
        (485, 160),
        (550, 320),
    ):
        draw_hedge(canvas, [(0, y - 50), (inset, y + 10)], 72, 0.06)
        draw_hedge(canvas, [(WIDTH - inset + 20, y + 10), (1260, y - 50)], 72, 0.06)
    draw_plunge_pool(canvas, 610)
    draw_cascade(canvas, 600, 186, 625, 72)
    draw_glow(canvas, 560, 90, 460, canvas.palette.glow, 0.4)
    draw_foreground_ferns(canvas)


def draw_terraced_waterfall(canvas: Canvas) -> None:
    draw_sky(canvas, 380, 3)
    draw_mountains(
        canvas, [(-60, 250), (220, 130), (520, 260), (880, 110), (1280, 260)], 400, "#3f8a55", 0.4
    )
    draw_palm_row(canvas, 0, WIDTH, 330, 160, 7)
    draw_hedge(canvas, [(0, 300), (1240, 300)], 52)
    draw_cliff(
        canvas, [(-60, 520), *[(x, 330) for x in range(-60, 1300, 165)], (1260, 520)], ROCK_COLOUR
    )
    draw_cascade(canvas, 620, 322, 470, 140)
    draw_cliff(
        canvas, [(-60, 660), *[(x, 480) for x in range(-60, 1300, 165)], (1260, 660)], "#a0947c"
    )
    for y in (350, 410, 470, 530):
        draw_hedge(canvas, [(0, y - 10), (290, y + 10)], 64, 0.15)
        draw_hedge(canvas, [(950, y + 10), (1240, y - 10)], 64, 0.15)
    draw_plunge_pool(canvas, 600)
    for x, radius in ((430, 44), (810, 40), (620, 88)):
        draw_cascade(canvas, x, 472, 612, radius)
    draw_foreground_ferns(canvas)


def draw_wadi(canvas: Canvas) -> None:
    draw_sky(canvas, 400, 3)
    draw_mountains(canvas, [(200, 330), (520, 210), (700, 280), (1000, 200)], 450, "#c88860", 0.45)
    draw_cliff(canvas, [(300, 540), (300, 370), (600, 385), (900, 370), (900, 540)], "#c08860")
    for origin_x, scale in ((0, 1), (WIDTH, -1)):
        with canvas.apply_transform(origin_x, 0, scale):
            wall = [(-60, 560), (-60, 30), (200, 90), (330, 250), (470, 560)]
            draw_cliff(canvas, wall, SANDSTONE_COLOUR)
            draw_palm_row(canvas, 40, 420, 525, 230, 3)
    draw_plunge_pool(canvas, 520, SANDSTONE_COLOUR)
    draw_cascade(canvas, 600, 378, 530, 40)


def draw_canyon_falls(canvas: Canvas) -> None:
    draw_sky(canvas, 300, 2)
    rim = [(x, 200) for x in range(-60, 1300, 165)]
    draw_hedge(canvas, rim, 50, tones=OLIVE_TONES)
    draw_cliff(canvas, [(-60, 700), *rim, (1260, 700)], "#cc7c54")
    for y, inset in ((330, 130), (470, 220), (590, 290)):
        draw_hedge(canvas, [(0, y - 30), (inset, y)], 60, tones=OLIVE_TONES)
        draw_hedge(canvas, [(WIDTH - inset, y), (1240, y - 30)], 60, tones=OLIVE_TONES)
    draw_plunge_pool(canvas, 640, SANDSTONE_COLOUR)
    for x, radius in ((420, 16), (790, 22), (600, 46)):
        draw_cascade(canvas, x, 196, 652, radius)


VARIANTS = (
    Variant(draw_tall_waterfall, NOON),
    Variant(draw_terraced_waterfall, MORNING),
    Variant(draw_wadi, NOON),
    Variant(draw_canyon_falls, GOLDEN_HOUR, sun_x=220),
)
