"""Yachts under sail."""

from dev.artwork.canvas import Canvas
from dev.artwork.elements.boats import draw_yacht
from dev.artwork.elements.sky import draw_birds
from dev.artwork.elements.terrain import draw_mountains
from dev.artwork.elements.water import draw_deep_seascape, draw_seascape
from dev.artwork.filters import build_displacement
from dev.artwork.palettes import MORNING, NOON, SUNSET
from dev.artwork.variant import Variant


def draw_regatta(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 470)
    draw_yacht(canvas, 1010, 520, 0.62, "#ffc83a")
    draw_yacht(canvas, 220, 550, 0.85, "#22b8c8")
    draw_yacht(canvas, 610, 660, 1.9, "#f2543c")
    draw_birds(canvas, 930, 190)


def draw_evening_cruise(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 480)
    draw_mountains(canvas, [(760, 481), (950, 390), (1060, 420), (1280, 340)], 481, "#5c5478", 0.3)
    draw_yacht(canvas, 660, 650, 1.75)
    draw_birds(canvas, 300, 250)


def draw_dolphin(canvas: Canvas, x: float, y: float, scale: float) -> None:
    body = (
        "M-84 0C-74 -46 -44 -72 -12 -78Q-16 -94 -30 -102Q0 -100 16 -80C48 -78 72 -64 78 -46"
        "L96 -34Q94 -28 70 -34Q48 -36 32 -42Q26 -26 10 -22L14 -44C-24 -46 -52 -30 -72 2Z"
    )
    with canvas.apply_transform(x, y, scale):
        with canvas.add_reflection(0):
            canvas.fill_path(body, ("#38587c", "#6a8cac", "#a8c4d8"))
        canvas.stroke_path("M-50 -48Q-10 -80 44 -69", "#ffffff70", 2.5)
        canvas.fill_circle(62, -49, 2, "#14203c")
        with canvas.apply_filter(build_displacement("0.12", 20), 1):
            canvas.fill_ellipse(-78, 0, 36, 8, "#ffffffe0")


def draw_dolphin_cruise(canvas: Canvas) -> None:
    draw_seascape(canvas, 400)
    draw_mountains(canvas, [(-60, 300), (130, 240), (280, 330), (480, 401)], 401, "#4c8a58", 0.3)
    draw_yacht(canvas, 720, 520, 1.35, "#2c7ce0")
    draw_dolphin(canvas, 330, 610, 1.05)
    draw_dolphin(canvas, 530, 700, 1.5)


VARIANTS = (
    Variant(draw_regatta, NOON),
    Variant(draw_evening_cruise, SUNSET, is_mirrored=True),
    Variant(draw_dolphin_cruise, MORNING),
)
