"""The conical stone houses of Puglia."""

from dev.artwork.canvas import Canvas
from dev.artwork.colours import WHITE, darken_colour, set_alpha
from dev.artwork.elements.buildings import draw_glazing
from dev.artwork.elements.light import build_cylinder_paint, draw_shadow
from dev.artwork.elements.plants import (
    BLOSSOM_TONES,
    OLIVE_TONES,
    draw_cypress,
    draw_foliage,
    draw_grass,
    draw_hedge,
    draw_tree,
)
from dev.artwork.elements.sky import draw_sky
from dev.artwork.elements.terrain import draw_ground
from dev.artwork.elements.water import draw_deep_seascape
from dev.artwork.geometry import WIDTH, build_arch, sample_ellipse
from dev.artwork.palettes import GOLDEN_HOUR, NOON
from dev.artwork.variant import Variant


def draw_trullo(canvas: Canvas, x: float, y: float, scale: float, door_colour: str) -> None:
    cone = "M-72 -78Q-44 -118 -9 -184H9Q44 -118 72 -78Z"
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 34, 2, 130, 12)
        canvas.fill_rect(-74, -80, 148, 82, build_cylinder_paint(WHITE), 5)
        canvas.fill_path(cone, build_cylinder_paint("#a0968c"))
        with canvas.apply_clip(cone):
            for row in range(-172, -78, 7):
                joints = "".join(
                    f"M{joint + canvas.random.uniform(0, 11)} {row + 3}v6"
                    for joint in range(-72, 72, 15)
                )
                canvas.stroke_path(f"M-72 {row}q72 7 144 0{joints}", "#38323c60", 1)
            canvas.fill_rect(-24, -186, 48, 24, build_cylinder_paint(WHITE))
        canvas.fill_path("M-9 -183l6 -10l-7 -5h20l-7 5l6 10Z", "#f6f2ea")
        canvas.fill_circle(0, -203, 6, build_cylinder_paint(WHITE))
        canvas.stroke_path(
            "M-13 -124a9 9 0 1 0 0 -.1M-4 -140v-5M-4 -108v5M-20 -124h-5M12 -124h5", "#ffffffe0", 2.6
        )
        canvas.fill_rect(-78, -83, 156, 7, build_cylinder_paint("#8c8278"), 3)
        canvas.fill_path(build_arch(-8, 2, 46, 66), "#e2d6c2")
        canvas.fill_path(build_arch(-8, 2, 34, 59), (darken_colour(door_colour, 0.4), door_colour))
        canvas.stroke_path("M-8 1v-57", "#20284860", 1.2)
        draw_glazing(canvas, "M34 -54h16v19h-16Z", 1)
        draw_foliage(canvas, -56, -32, 16, 17, BLOSSOM_TONES)
        canvas.fill_path("M-68 -16h24l-4 21h-16Z", build_cylinder_paint("#cf7a4e"))


def draw_street(canvas: Canvas) -> None:
    draw_sky(canvas, 540)
    draw_ground(canvas, 560, ("#efe2ca", "#dcc8a8"))
    for row in range(12):
        y, width = 570 + row * 8 + row**2, 44 + row * 8
        for x in range(-canvas.random.randrange(width), WIDTH, width):
            canvas.fill_rect(
                x,
                y,
                width - 4,
                7 + row * 2,
                set_alpha("#fff8ea", canvas.random.uniform(0.2, 0.7)),
                6,
            )
    draw_hedge(canvas, [(0, 520), (WIDTH, 520)], 64, 0.2, OLIVE_TONES)
    for x, y, scale, colour in (
        (370, 590, 1.45, "#2c7a6a"),
        (850, 590, 1.5, "#8a5636"),
        (130, 640, 1.8, "#1f6fc0"),
        (1090, 645, 1.85, "#2c7a6a"),
        (605, 665, 2.4, "#1f8fa8"),
    ):
        draw_trullo(canvas, x, y, scale, colour)


def draw_olive_grove(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 410, 3)
    draw_ground(canvas, 500, ("#b9b862", "#c9a458", "#a8703c"))
    for x in range(40, WIDTH, 160):
        draw_tree(canvas, (x, 520), (x + 6, 474), 50, OLIVE_TONES, 0.6)
    draw_cypress(canvas, 905, 590, 260)
    for x, y, scale in ((480, 600, 1.25), (790, 605, 1.3), (630, 635, 1.8)):
        draw_trullo(canvas, x, y, scale, "#2c7a6a")
    draw_tree(canvas, (1090, 730), (1080, 490), 190, OLIVE_TONES, 0.66)
    draw_tree(canvas, (130, 700), (150, 530), 140, OLIVE_TONES, 0.66)
    draw_grass(canvas, 660, "#8fa044", 90)
    for _ in range(70):
        x_position, y_position = sample_ellipse(canvas.random, (600, 750), 620, 55)
        canvas.fill_ellipse(x_position, y_position, 6, 4.5, ("#ff5a3c", "#c8241c"))


VARIANTS = (Variant(draw_street, NOON), Variant(draw_olive_grove, GOLDEN_HOUR, sun_x=300))
