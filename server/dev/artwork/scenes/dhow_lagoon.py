"""Dhows on the Swahili coast."""

from dev.artwork.canvas import Canvas
from dev.artwork.elements.boats import draw_dhow
from dev.artwork.elements.huts import draw_parasol
from dev.artwork.elements.palms import draw_palm
from dev.artwork.elements.plants import draw_rosette
from dev.artwork.elements.sky import draw_birds
from dev.artwork.elements.water import (
    draw_beach,
    draw_deep_seascape,
    draw_reef_patches,
    draw_seascape,
)
from dev.artwork.palettes import AMBER_SUNSET, MORNING, NOON
from dev.artwork.variant import Variant


def draw_anchorage(canvas: Canvas) -> None:
    draw_seascape(canvas, 400)
    draw_reef_patches(canvas, 850, 500, 420, 50)
    draw_dhow(canvas, 1010, 450, 0.45)
    draw_dhow(canvas, 220, 470, -0.6)
    draw_dhow(canvas, 600, 610, 1.65)
    draw_beach(canvas, [(-40, 715), (400, 755), (850, 745), (1240, 660)], "#fff4de")


def draw_fleet(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 490)
    draw_dhow(canvas, 190, 520, 0.42)
    draw_dhow(canvas, 1060, 545, 0.66)
    draw_dhow(canvas, 710, 650, 1.7)
    draw_birds(canvas, 330, 260)


def draw_palm_shore(canvas: Canvas) -> None:
    draw_seascape(canvas, 340, 3)
    draw_dhow(canvas, 1000, 385, 0.4)
    draw_dhow(canvas, 700, 490, 1.05)
    draw_beach(canvas, [(-40, 490), (300, 560), (700, 660), (1240, 710)], "#fff4de")
    draw_palm(canvas, (40, 600), (90, 220), 170)
    draw_parasol(canvas, 360, 680, 1.2)
    draw_palm(canvas, (90, 740), (330, 130), 230)
    draw_rosette(canvas, 70, 780, 120, "#4fa347")


VARIANTS = (
    Variant(draw_anchorage, NOON),
    Variant(draw_fleet, AMBER_SUNSET),
    Variant(draw_palm_shore, MORNING, is_mirrored=True),
)
