"""Whitewashed Greek villages with blue domes and windmills."""

from dataclasses import replace

from dev.artwork.canvas import Canvas
from dev.artwork.colours import WHITE
from dev.artwork.elements.boats import draw_fishing_boat, draw_yacht
from dev.artwork.elements.buildings import (
    WHITEWASHED,
    draw_church,
    draw_glazing,
    draw_village,
)
from dev.artwork.elements.huts import DARK_WOOD_COLOUR, draw_thatch
from dev.artwork.elements.light import build_cylinder_paint, draw_shadow
from dev.artwork.elements.plants import PINE_TONES, draw_hedge, draw_potted_palm
from dev.artwork.elements.terrain import draw_cliff, draw_mountains
from dev.artwork.elements.water import draw_deep_seascape, draw_seascape
from dev.artwork.geometry import WIDTH, build_arch
from dev.artwork.palettes import DUSK, MORNING, NOON, SUNSET
from dev.artwork.variant import Variant

DOME_COLOUR = "#1c5fdc"
CYCLADIC = replace(WHITEWASHED, dome_colour=DOME_COLOUR)


def draw_caldera(canvas: Canvas, horizon: float) -> None:
    draw_deep_seascape(canvas, horizon, 3)
    profile = [(-60, horizon - 40), (90, horizon - 75), (190, horizon - 30), (300, horizon + 1)]
    draw_mountains(canvas, profile, horizon + 1, "#7a6478", 0.5)


def draw_windmill(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 30, 0, 100, 12)
        canvas.fill_path("M-54 0L-46 -140H46L54 0Q0 10 -54 0Z", build_cylinder_paint(WHITE))
        draw_thatch(canvas, -138, 53, 46)
        canvas.fill_path(build_arch(-6, 4, 24, 44), DOME_COLOUR)
        draw_glazing(canvas, "M18 -80h12v16h-12Z", 1)
        phase = canvas.random.randrange(36)
        for degrees in range(phase, 360, 36):
            with canvas.apply_transform(-14, -138, 1, degrees):
                canvas.fill_path("M0 -94L22 -82L0 -48Z", ("#fffaf0", "#dccbb0"))
                canvas.stroke_path("M0 0V-98", DARK_WOOD_COLOUR, 2)
                canvas.stroke_path("M0 -96L56 -78", DARK_WOOD_COLOUR, 0.7)
        canvas.fill_circle(-14, -138, 6, DARK_WOOD_COLOUR)


def draw_hillside(canvas: Canvas) -> None:
    draw_caldera(canvas, 420)
    draw_yacht(canvas, 190, 570, 0.4)
    draw_cliff(
        canvas,
        [(230, 860), (420, 630), (640, 450), (900, 330), (1260, 260), (1260, 860)],
        "#94665a",
    )
    draw_village(canvas, [(340, 800), (640, 450), (900, 320), (1300, 250)], 620, 1.05, CYCLADIC)
    draw_church(canvas, 690, 610, 1.35, WHITE, DOME_COLOUR)
    draw_village(canvas, [(330, 800), (480, 680), (1300, 640)], 800, 1.4, WHITEWASHED)


def draw_dome_terrace(canvas: Canvas) -> None:
    draw_caldera(canvas, 360)
    draw_yacht(canvas, 260, 470, 0.32)
    draw_church(canvas, 1020, 620, 1.4, WHITE, DOME_COLOUR)
    draw_church(canvas, 650, 640, 2.5, WHITE, DOME_COLOUR)
    canvas.fill_path(
        "M0 660H280q24 0 24 24v26H900v-30q0 -24 24 -24H1200V800H0Z", (WHITE, "#d4dcf0")
    )
    canvas.stroke_path("M0 678H270q16 0 16 16v34H918v-38q0 -16 16 -16H1200", "#3c468420", 5)
    draw_potted_palm(canvas, 110, 664, 0.8)
    draw_hedge(canvas, [(880, 780), (1220, 640)], 85, 0.9)
    draw_hedge(canvas, [(0, 790), (280, 820)], 70, 0.7)


def draw_windmill_ridge(canvas: Canvas) -> None:
    draw_caldera(canvas, 440)
    draw_cliff(canvas, [(120, 860), (330, 660), (600, 590), (1260, 520), (1260, 860)], "#cfa878")
    for x, y, scale in ((1110, 555, 0.95), (900, 590, 1.3), (600, 650, 2)):
        draw_windmill(canvas, x, y, scale)
    draw_hedge(canvas, [(280, 770), (700, 750), (1240, 660)], 62, 0.4, PINE_TONES)
    draw_hedge(canvas, [(700, 830), (1240, 770)], 80, 0.5, PINE_TONES)


def draw_harbour(canvas: Canvas) -> None:
    draw_seascape(canvas, 520, 2)
    draw_mountains(
        canvas, [(-60, 500), (250, 390), (620, 290), (950, 380), (1280, 490)], 570, "#a88a6c", 0.15
    )
    with canvas.add_reflection(585, 0.45):
        draw_church(canvas, 640, 335, 1.05, WHITE, DOME_COLOUR)
        draw_village(canvas, [(20, 540), (620, 300), (1220, 540)], 548, 0.92, CYCLADIC)
        canvas.fill_rect(0, 568, WIDTH, 18, ("#e8dcc8", "#8a7c78"))
    draw_fishing_boat(canvas, 860, 650, 0.7, DOME_COLOUR)
    draw_fishing_boat(canvas, 440, 700, 1.15, "#e8543c")


VARIANTS = (
    Variant(draw_dome_terrace, NOON),
    Variant(draw_hillside, SUNSET),
    Variant(draw_windmill_ridge, MORNING, is_mirrored=True),
    Variant(draw_harbour, DUSK, sun_x=300),
)
