"""Mediterranean coves with limestone cliffs and umbrella pines."""

from dev.artwork.canvas import Canvas
from dev.artwork.elements.boats import draw_fishing_boat, draw_yacht
from dev.artwork.elements.buildings import HouseStyle, draw_church, draw_village
from dev.artwork.elements.huts import draw_parasol
from dev.artwork.elements.plants import PINE_TONES, draw_hedge, draw_rosette, draw_tree
from dev.artwork.elements.sky import draw_birds
from dev.artwork.elements.terrain import draw_cliff, draw_mountains, draw_rocks
from dev.artwork.elements.water import (
    draw_beach,
    draw_deep_seascape,
    draw_distant_beach,
    draw_reef_patches,
    draw_seascape,
)
from dev.artwork.geometry import get_profile_y
from dev.artwork.palettes import DAWN, GOLDEN_HOUR, MORNING, NOON
from dev.artwork.variant import Variant

LIMESTONE_COLOUR = "#e2c8a4"
RED_ROCK_COLOUR = "#d89a72"


def draw_headland(canvas: Canvas, x: float, y: float, scale: float, colour: str) -> None:
    """Draw a wooded cliff that extends to the right from its tip at (x, y)."""
    top = [(70, -135), (220, -185), (420, -205), (700, -240)]
    with canvas.apply_transform(x, y, scale):
        with canvas.add_reflection(4, 0.22):
            draw_cliff(canvas, [(0, 0), (30, -60), *top, (700, 14)], colour)
        for tree_x in (170, 330, 500):
            ground_y = get_profile_y(top, tree_x)
            draw_tree(
                canvas,
                (tree_x, ground_y + 8),
                (tree_x - 22, ground_y - canvas.random.uniform(75, 115)),
                84,
            )
        draw_hedge(canvas, [(95, -140), *top[1:]], 34, tones=PINE_TONES)
        for rock_x in range(20, 700, 150):
            draw_rocks(canvas, rock_x, 8 + rock_x / 50, canvas.random.uniform(50, 85), colour)


def draw_enclosed_cove(canvas: Canvas) -> None:
    draw_seascape(canvas, 320, 3)
    draw_reef_patches(canvas, 600, 560, 500, 80)
    draw_headland(canvas, 770, 440, 0.85, LIMESTONE_COLOUR)
    draw_headland(canvas, 400, 530, -1.1, LIMESTONE_COLOUR)
    draw_yacht(canvas, 620, 540, 0.85)
    draw_beach(canvas, [(-40, 660), (300, 720), (750, 720), (1240, 620)])
    draw_parasol(canvas, 1050, 750, 0.85, "#1f7fd8")


def draw_pine_lookout(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 420, 3)
    draw_mountains(
        canvas, [(520, 421), (720, 340), (860, 375), (1060, 310), (1280, 360)], 421, "#5a7a68", 0.5
    )
    draw_yacht(canvas, 330, 590, 0.6)
    draw_cliff(
        canvas, [(380, 840), (520, 690), (760, 630), (1260, 580), (1260, 840)], RED_ROCK_COLOUR
    )
    draw_tree(canvas, (1090, 630), (1110, 370), 170)
    draw_tree(canvas, (850, 670), (700, 280), 300)
    draw_hedge(canvas, [(600, 690), (850, 670), (1240, 620)], 52, 0.1, PINE_TONES)
    draw_rosette(canvas, 1020, 810, 150, "#76b29a")


def draw_beach_from_sea(canvas: Canvas) -> None:
    draw_seascape(canvas, 420)
    draw_mountains(
        canvas,
        [(-60, 330), (260, 240), (450, 290), (700, 190), (980, 290), (1280, 250)],
        421,
        "#7a9a6c",
        0.35,
    )
    draw_distant_beach(canvas, 60, 1140, 418, 62)
    for x in range(300, 960, 125):
        draw_tree(canvas, (x, 420), (x + 8, canvas.random.uniform(315, 350)), 72)
    draw_hedge(canvas, [(150, 408), (1050, 408)], 24, 0.15, PINE_TONES)
    for x in range(420, 820, 95):
        draw_parasol(canvas, x, 455, 0.3, "#f2603c")
    draw_headland(canvas, 300, 500, -0.75, RED_ROCK_COLOUR)
    draw_headland(canvas, 890, 540, 0.95, RED_ROCK_COLOUR)
    draw_reef_patches(canvas, 400, 720, 500, 80)
    draw_fishing_boat(canvas, 570, 650, 1.35, "#1f5fc8")


def draw_sea_stacks(canvas: Canvas) -> None:
    draw_seascape(canvas, 450)
    with canvas.apply_haze(0.15), canvas.add_reflection(510):
        draw_cliff(
            canvas, [(110, 510), (140, 370), (200, 300), (250, 390), (280, 510)], LIMESTONE_COLOUR
        )
    draw_rocks(canvas, 200, 515, 95, LIMESTONE_COLOUR)
    draw_headland(canvas, 540, 620, 1.35, LIMESTONE_COLOUR)
    draw_fishing_boat(canvas, 330, 690, 0.9, "#e8543c")
    draw_birds(canvas, 380, 220)


def draw_harbour_town(canvas: Canvas) -> None:
    style = HouseStyle(("#fbeed4", "#f4dcb4", "#fff8ea"), "#2c7a6a", roof_colour="#dc6234")
    draw_seascape(canvas, 420)
    with canvas.add_reflection(530):
        draw_cliff(
            canvas, [(330, 530), (380, 470), (720, 370), (1080, 470), (1130, 530)], LIMESTONE_COLOUR
        )
        draw_church(canvas, 740, 345, 0.85, "#fbeed4", "#dc6234")
        draw_village(canvas, [(370, 480), (720, 330), (1120, 480)], 485, 0.7, style)
    for x in range(380, 1130, 140):
        draw_rocks(canvas, x, 534, 62, LIMESTONE_COLOUR)
    draw_fishing_boat(canvas, 760, 680, 0.9, "#1f5fc8")
    draw_cliff(canvas, [(-60, 840), (-60, 660), (220, 690), (440, 840)], LIMESTONE_COLOUR)
    draw_tree(canvas, (80, 730), (190, 200), 270)
    draw_hedge(canvas, [(0, 710), (230, 740)], 60, 0.3, PINE_TONES)


VARIANTS = (
    Variant(draw_enclosed_cove, NOON),
    Variant(draw_pine_lookout, GOLDEN_HOUR, sun_x=250),
    Variant(draw_beach_from_sea, MORNING),
    Variant(draw_sea_stacks, DAWN, is_mirrored=True, sun_x=430),
    Variant(draw_harbour_town, NOON, is_mirrored=True),
)
