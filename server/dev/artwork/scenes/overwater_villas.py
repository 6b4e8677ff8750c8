"""Thatched villas on stilts in a Maldivian lagoon."""

from dev.artwork.canvas import Canvas
from dev.artwork.elements.boats import draw_fishing_boat, draw_yacht
from dev.artwork.elements.huts import draw_jetty, draw_villa
from dev.artwork.elements.palms import (
    FROND_COLOURS,
    draw_frond,
    draw_palm,
    draw_palm_row,
)
from dev.artwork.elements.plants import draw_hedge
from dev.artwork.elements.sky import draw_cumulus, draw_sky
from dev.artwork.elements.water import (
    draw_beach,
    draw_caustics,
    draw_distant_beach,
    draw_reef_patches,
    draw_sea,
    draw_seascape,
)
from dev.artwork.palettes import DUSK, MORNING, NOON, SUNSET
from dev.artwork.variant import Variant


def draw_islet(canvas: Canvas, x: float, y: float, radius: float) -> None:
    draw_distant_beach(canvas, x - radius * 1.25, x + radius * 1.25, y, 9)
    draw_palm_row(canvas, x - radius * 0.85, x + radius * 0.85, y, radius * 0.42, 8)
    draw_hedge(canvas, [(x - radius, y - 5), (x, y - 9), (x + radius, y - 5)], 15)


def draw_villa_row(
    canvas: Canvas, horizon: float, vanishing_x: float, nearest_x: float, nearest_scale: float
) -> None:
    for ratio in (0.17, 0.26, 0.4, 0.63, 1):
        with canvas.apply_haze(0.22 * (1 - ratio)):
            x = vanishing_x + (nearest_x - vanishing_x) * ratio
            draw_villa(canvas, x, horizon + 6 + 125 * nearest_scale * ratio, nearest_scale * ratio)


def draw_home_lagoon(canvas: Canvas) -> None:
    """Keep the upper left and the lower third dark and plain, because white text covers them."""
    draw_sky(canvas, 350, 0)
    for x, y, radius in ((300, 335, 150), (650, 300, 170), (1010, 335, 130)):
        draw_cumulus(canvas, x, y, radius)
    draw_sea(canvas, 350, ("#0a66b4", "#16c2d0", "#0aa0bc", "#0878a4", "#075a8e"))
    draw_caustics(canvas, 440, 0.22, ("#ffffff00", "#ffffff48", "#ffffff20"))
    draw_islet(canvas, 255, 360, 120)
    draw_villa_row(canvas, 350, 350, 905, 1.15)
    for index, angle in enumerate((50, 8, 30, -8)):
        draw_frond(canvas, (90, -10), angle, 305, FROND_COLOURS[index // 2 + index % 2], 0.25)


def draw_view_from_beach(canvas: Canvas) -> None:
    draw_seascape(canvas, 370)
    draw_reef_patches(canvas, 850, 640, 420, 70)
    draw_villa_row(canvas, 370, 150, 850, 1.5)
    draw_beach(canvas, [(-40, 640), (200, 670), (430, 745), (700, 840)])
    draw_palm(canvas, (70, 750), (215, 200), 235)


def draw_view_from_jetty(canvas: Canvas) -> None:
    draw_seascape(canvas, 390)
    draw_villa_row(canvas, 390, 600, 130, 1.25)
    draw_villa_row(canvas, 390, 600, 1070, 1.25)
    draw_jetty(canvas, (600, 820), (600, 412), 170, 9)


def draw_single_villa(canvas: Canvas) -> None:
    draw_seascape(canvas, 400)
    draw_islet(canvas, 210, 410, 170)
    draw_reef_patches(canvas, 300, 660, 420, 90)
    draw_villa(canvas, 1110, 462, 0.55)
    draw_villa(canvas, 960, 500, 0.9)
    draw_villa(canvas, 620, 610, 2.1)
    draw_fishing_boat(canvas, 230, 600, 0.8, "#e8543c")


def draw_villa_crescent(canvas: Canvas) -> None:
    draw_seascape(canvas, 320)
    draw_islet(canvas, 760, 332, 230)
    for x, y, scale in ((960, 385, 0.4), (810, 410, 0.55), (640, 460, 0.85), (400, 590, 1.5)):
        draw_villa(canvas, x, y, scale)
    draw_yacht(canvas, 900, 620, 0.85)


VARIANTS = (
    Variant(draw_view_from_beach, NOON),
    Variant(draw_view_from_jetty, SUNSET, sun_x=600),
    Variant(draw_single_villa, MORNING, is_mirrored=True),
    Variant(draw_villa_crescent, DUSK),
)
