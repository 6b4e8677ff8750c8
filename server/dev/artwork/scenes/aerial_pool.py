"""Swimming pools seen from above."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import WHITE, darken_colour, lighten_colour
from dev.artwork.elements.aerial import (
    apply_cast_shadow,
    draw_aerial_palm,
    draw_aerial_parasol,
    draw_swim_ring,
    draw_swimmer,
)
from dev.artwork.elements.light import draw_texture
from dev.artwork.elements.plants import draw_hedge
from dev.artwork.elements.terrain import draw_boulder
from dev.artwork.elements.water import draw_caustics, draw_surf
from dev.artwork.geometry import HEIGHT, WIDTH, build_spline, move_point
from dev.artwork.palettes import MORNING, NOON
from dev.artwork.variant import Variant


def draw_paving(canvas: Canvas, colour: str, tile_width: int, tile_height: int) -> None:
    canvas.fill_rect(0, 0, WIDTH, HEIGHT, darken_colour(colour, 0.14))
    for row, y in enumerate(range(0, HEIGHT, tile_height)):
        for x in range(-(row % 2) * tile_width // 2, WIDTH, tile_width):
            canvas.fill_rect(
                x,
                y,
                tile_width - 1.5,
                tile_height - 1.5,
                lighten_colour(colour, canvas.random.uniform(0, 0.25)),
            )


def draw_pool(
    canvas: Canvas, outline: str, colours: tuple[str, ...] = ("#5fe2e0", "#0c9cd4")
) -> None:
    with apply_cast_shadow(canvas, 3):
        canvas.stroke_path(outline, "#fffcf4", 40)
    with canvas.apply_clip(outline):
        canvas.fill_path(outline, Gradient(colours, (1, 1)))
        canvas.stroke_path(outline, "#c8fff440", 84)
        draw_caustics(canvas, -40, 1, "#ffffffb8")
        with canvas.apply_blur(5), canvas.apply_transform(10, 12):
            canvas.stroke_path(outline, "#064a8058", 22)


def draw_border_planting(canvas: Canvas, y: float, blossom_ratio: float) -> None:
    with apply_cast_shadow(canvas, 12):
        draw_hedge(canvas, [(0, y), (1240, y)], 66, blossom_ratio)


def draw_lagoon_pool(canvas: Canvas) -> None:
    draw_paving(canvas, "#f0dfc2", 80, 80)
    draw_pool(
        canvas,
        build_spline(
            [
                (150, 330),
                (310, 140),
                (600, 180),
                (900, 120),
                (1060, 320),
                (880, 510),
                (600, 480),
                (320, 530),
            ],
            is_closed=True,
        ),
    )
    draw_swimmer(canvas, 710, 320, 62, "#ffc83a", 1.1)
    draw_swim_ring(canvas, 440, 350, "#ff6f61")
    for x in range(300, 950, 155):
        draw_aerial_parasol(canvas, x, 670, 0, "#1f66d8", 1.15)
    for x, y in ((30, 60), (1180, 60), (50, 720), (1170, 700)):
        draw_aerial_palm(canvas, x, y, 205)


def draw_lap_pool(canvas: Canvas) -> None:
    draw_paving(canvas, "#c48f5c", 260, 24)
    draw_pool(canvas, "M150 290H1050V640H150Z", ("#48dcd4", "#0a92b4"))
    for width in (40, 80, 120):
        canvas.fill_rect(150, 290, width, 350, "#ffffff30")
    draw_swimmer(canvas, 570, 460, -60, "#ff7f9c", 1.25)
    draw_swim_ring(canvas, 820, 420, "#ffd04a")
    for x in range(260, 1000, 172):
        draw_aerial_parasol(canvas, x, 135, 180, "#f2a22c", 1.25)
    draw_border_planting(canvas, 785, 0.3)
    draw_aerial_palm(canvas, 1160, 170, 220)


def draw_round_pool(canvas: Canvas) -> None:
    canvas.fill_rect(0, 0, WIDTH, HEIGHT, ("#7cba5a", "#5aa450"))
    draw_texture(canvas, "M0 0H1200V800H0Z", "#2c703c50", "0.03")
    canvas.stroke_path("M-20 560Q600 300 1220 260", "#f4e4c8", 90)
    canvas.fill_circle(600, 400, 440, "#f4e4c8")
    draw_pool(canvas, "M335 400a265 265 0 0 0 530 0a265 265 0 0 0 -530 0Z")
    for angle in (-42, -14, 14, 42, 138, 166, 194, 222):
        draw_aerial_parasol(canvas, *move_point((600, 400), angle, 382), angle - 90, "#f2603c")
    canvas.fill_circle(660, 330, 62, "#fffcf4")
    draw_aerial_palm(canvas, 660, 330, 125)
    draw_swimmer(canvas, 500, 490, -40, "#ffc83a")
    draw_swim_ring(canvas, 690, 560, "#ff7f9c")
    for x, y in ((40, 90), (1170, 70), (30, 760), (1160, 720)):
        draw_aerial_palm(canvas, x, y, 190)


def draw_seafront_pool(canvas: Canvas) -> None:
    draw_paving(canvas, "#f2ece2", 120, 60)
    with canvas.apply_clip("M0 0H1200V230H0Z"):
        canvas.fill_rect(0, 0, WIDTH, 230, ("#08488e", "#0c92b8"))
        draw_caustics(canvas, -40, 0.6, "#ffffff40")
        draw_surf(canvas, "M-40 120Q300 190 600 150T1240 170", 18)
    for x in range(0, 1240, 55):
        size = canvas.random.uniform(70, 115)
        draw_boulder(canvas, x, 246, size, size * 0.85, "#a89484")
    draw_pool(canvas, "M210 240H990V430Q990 540 880 540H320Q210 540 210 430Z")
    draw_swimmer(canvas, 520, 390, 75, "#ff8a5c")
    draw_swimmer(canvas, 710, 380, 110, WHITE)
    for x in range(300, 950, 150):
        draw_aerial_parasol(canvas, x, 680, 0, "#14a8a8", 1.1)
    draw_aerial_palm(canvas, 40, 640, 200)
    draw_aerial_palm(canvas, 1170, 560, 190)


def draw_courtyard_pool(canvas: Canvas) -> None:
    draw_paving(canvas, "#e2a07a", 56, 56)
    draw_pool(
        canvas,
        "M370 210H830V290a110 110 0 0 1 0 220V590H370V510a110 110 0 0 1 0 -220Z",
        ("#52e0c4", "#0a98a8"),
    )
    draw_swimmer(canvas, 640, 400, 35, WHITE, 1.15)
    draw_swim_ring(canvas, 450, 340, "#ff6f61")
    for y in (240, 400, 560):
        draw_aerial_parasol(canvas, 115, y, 90, "#1c7a6a", 1.15)
        draw_aerial_parasol(canvas, 1085, y, -90, "#1c7a6a", 1.15)
    draw_border_planting(canvas, 20, 0.5)
    draw_border_planting(canvas, 780, 0.5)
    draw_aerial_palm(canvas, 330, 70, 170)
    draw_aerial_palm(canvas, 880, 720, 180)


VARIANTS = (
    Variant(draw_lagoon_pool, NOON),
    Variant(draw_lap_pool, MORNING),
    Variant(draw_round_pool, NOON),
    Variant(draw_seafront_pool, MORNING, is_mirrored=True),
    Variant(draw_courtyard_pool, MORNING),
)
