"""The pyramids of Giza."""

from dev.artwork.canvas import Canvas
from dev.artwork.elements.animals import draw_caravan
from dev.artwork.elements.boats import draw_dhow
from dev.artwork.elements.palms import draw_palm_row
from dev.artwork.elements.plants import draw_hedge
from dev.artwork.elements.sky import draw_sky
from dev.artwork.elements.terrain import draw_dune, draw_ground
from dev.artwork.elements.water import draw_deep_seascape
from dev.artwork.filters import build_relief
from dev.artwork.geometry import WIDTH
from dev.artwork.palettes import AMBER_SUNSET, NOON
from dev.artwork.variant import Variant


def draw_pyramid(canvas: Canvas, x: float, y: float, scale: float, haze: float) -> None:
    outline = "M-290 0L0 -300L300 -8L90 12Z"
    with canvas.apply_transform(x, y, scale), canvas.apply_haze(haze):
        canvas.fill_path("M90 12L300 -8L500 26Z", "#6a3c3038")
        with canvas.apply_filter(build_relief("0.05 0.14", 0.12, canvas.create_seed()), 0.05):
            canvas.fill_path(outline, ("#fbdc9c", "#e8b46c"))
            canvas.fill_path("M0 -300L300 -8L90 12Z", ("#a06c50", "#b88050"))
        with canvas.apply_clip(outline):
            canvas.stroke_path(
                "".join(
                    f"M-290 {row - 12}L{90 + row * 0.29} {row}L300 {row - 20}"
                    for row in range(-250, 12, 10)
                ),
                "#6a402838",
                1.3,
            )


def draw_plateau(canvas: Canvas) -> None:
    draw_sky(canvas, 500, 2)
    draw_ground(canvas, 495, ("#f6d8a0", "#e8b068"))
    for x, y, scale, haze in ((200, 505, 0.55, 0.25), (980, 512, 0.8, 0.15), (590, 545, 1.3, 0)):
        draw_pyramid(canvas, x, y, scale, haze)
    draw_dune(canvas, 1100, 600, 0.9, "#f6c880")
    draw_caravan(canvas, (360, 700), (720, 715), 1, 3)


def draw_nile_view(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 530, 2)
    for x, y, scale, haze in ((1040, 520, 0.7, 0.2), (660, 520, 1.15, 0.03)):
        draw_pyramid(canvas, x, y, scale, haze)
    canvas.fill_rect(0, 515, WIDTH, 34, ("#e8b878", "#a87c50"))
    with canvas.add_reflection(550):
        draw_hedge(canvas, [(0, 538), (WIDTH, 538)], 19)
        draw_palm_row(canvas, 0, 400, 546, 130, 4)
        draw_palm_row(canvas, 880, WIDTH, 546, 120, 3)
    draw_dhow(canvas, 420, 715, 0.95)


VARIANTS = (Variant(draw_plateau, NOON), Variant(draw_nile_view, AMBER_SUNSET, sun_x=330))
