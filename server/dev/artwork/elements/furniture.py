"""Floors, lamps and textiles of rooms and terraces."""

from itertools import pairwise

from dev.artwork.canvas import Canvas
from dev.artwork.colours import WHITE, lighten_colour
from dev.artwork.elements.light import build_cylinder_paint, draw_glow
from dev.artwork.elements.plants import BLOSSOM_TONES, draw_foliage
from dev.artwork.geometry import HEIGHT, WIDTH, build_arch, build_polygon


def draw_floor(canvas: Canvas, top: float, colour: str) -> None:
    """Draw boards that converge towards the centre of the picture."""
    area = f"M0 {top}H{WIDTH}V{HEIGHT}H0Z"
    spread = 1 + (HEIGHT - top) / 220
    canvas.fill_path(area, colour)
    for left, right in pairwise(range(-600, 601, 40)):
        board = build_polygon(
            [
                (600 + left, top),
                (600 + right, top),
                (600 + right * spread, HEIGHT),
                (600 + left * spread, HEIGHT),
            ]
        )
        canvas.fill_path(board, lighten_colour(colour, canvas.random.uniform(0, 0.2)))
        canvas.stroke_path(board, "#40281c38", 1.2)
    canvas.fill_path(area, ("#20182838", "#20182800", "#20182818"))


def draw_pendant_lamp(canvas: Canvas, x: float, y: float, scale: float) -> None:
    canvas.stroke_path(f"M{x} 0V{y - 60 * scale}", "#3a2c28", 2)
    with canvas.apply_transform(x, y, scale), canvas.disable_lighting():
        draw_glow(canvas, 0, 0, 170, alpha=0.7 if canvas.palette.has_lamps else 0.3)
        canvas.fill_path(build_arch(0, 0, 92, 64), ("#b07c44", "#f2c67e"))
        ribs = "".join(f"M0 -64Q{rib} -60 {rib} 0" for rib in range(-44, 45, 8))
        canvas.stroke_path(f"{ribs}M-45 -16H45M-43 -32H43M-34 -48H34", "#6a442680", 1.2)
        canvas.fill_ellipse(0, 0, 46, 7, "#fff2cc")


def draw_curtain(canvas: Canvas, x: float, top: float, bottom: float, width: float) -> None:
    """Draw a sheer curtain that is tied back at `x`; a negative `width` extends it leftwards."""
    tie_y = top + (bottom - top) * 0.62
    folds = [
        f"M{x + span} {top}Q{x + span} {tie_y - 110} {x + span * 0.3} {tie_y}"
        f"Q{x + span * 0.55} {tie_y + 50} {x + span * 0.55} {bottom}"
        for span in (width * index / 6 for index in range(1, 7))
    ]
    canvas.fill_path(f"{folds[-1]}H{x}V{top}Z", "#fffcf6e8")
    canvas.stroke_path("".join(folds[:-1]), "#8a84a030", 6)
    canvas.stroke_path(f"M{x} {tie_y}h{width * 0.3}", "#c8a06a", 6)


def draw_railing(canvas: Canvas, y: float, height: float, colour: str = WHITE) -> None:
    canvas.fill_rect(0, y - height, WIDTH, height, "#ffffff1c")
    posts = "".join(f"M{x} {y}v{-height}" for x in range(40, WIDTH, 160))
    canvas.stroke_path(f"M0 {y - height}H{WIDTH}{posts}", colour, 5)


def draw_vase(canvas: Canvas, x: float, y: float, colour: str) -> None:
    with canvas.apply_transform(x, y):
        draw_foliage(canvas, 0, -48, 20, 16, BLOSSOM_TONES)
        canvas.fill_path(
            "M-6 -36H6Q5 -26 12 -18T7 0H-7Q-19 -10 -12 -18T-6 -36Z", build_cylinder_paint(colour)
        )
