"""The towers of Dubai, seen from the water and from the beach."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import WHITE, darken_colour, lighten_colour
from dev.artwork.elements.boats import draw_dhow, draw_yacht
from dev.artwork.elements.huts import draw_parasol
from dev.artwork.elements.light import build_cylinder_paint, draw_glow
from dev.artwork.elements.palms import draw_palm
from dev.artwork.elements.plants import draw_hedge
from dev.artwork.elements.sky import draw_birds
from dev.artwork.elements.water import (
    draw_beach,
    draw_deep_seascape,
    draw_distant_beach,
    draw_seascape,
)
from dev.artwork.geometry import WIDTH
from dev.artwork.palettes import DUSK, GOLDEN_HOUR, NOON
from dev.artwork.variant import Variant

GLASS_COLOURS = ("#6aa6d4", "#8fbfdc", "#4f86bc", "#c9c2b8", "#5fb0c4")


def draw_tower(canvas: Canvas, x: float, y: float, radius: int, height: int) -> None:
    random = canvas.random
    crown = random.choice(
        (
            f"H{radius}",
            f"L{radius} {-height - 28}",
            f"Q0 {-height - 64} {radius} {-height}",
            f"h7v-16H-2l2 -44l2 44H{radius - 7}v16h7",
        )
    )
    colour = random.choice(GLASS_COLOURS)
    with canvas.apply_transform(x, y):
        canvas.fill_path(
            f"M{-radius} 0V{-height}{crown}V0Z",
            (lighten_colour(colour, 0.3), darken_colour(colour, 0.3)),
        )
        canvas.fill_rect(radius * 0.35, -height, radius * 0.65, height, "#14285a50")
        floors = range(8 - height, -4, 10)
        canvas.stroke_path(
            "".join(f"M{-radius} {floor}H{radius}" for floor in floors), "#ffffff40", 1.2
        )
        if canvas.palette.has_lamps:
            with canvas.disable_lighting():
                canvas.fill_path(
                    "".join(
                        f"M{bay} {floor + 3}h5v4h-5Z"
                        for floor in floors
                        for bay in range(3 - radius, radius - 6, 8)
                        if random.random() < 0.35
                    ),
                    "#ffdc94d8",
                )


def draw_spire(canvas: Canvas, x: float, y: float, height: float) -> None:
    with canvas.apply_transform(x, y, height / 500):
        for offset, width, top in (
            (0, 3, 500),
            (0, 8, 440),
            (5, 10, 385),
            (-7, 11, 345),
            (13, 13, 290),
            (-16, 14, 235),
            (23, 15, 170),
            (-27, 16, 115),
            (0, 18, 310),
            (0, 28, 150),
        ):
            canvas.fill_rect(
                offset - width / 2, -top, width, top, build_cylinder_paint("#9cc0e2"), 2
            )
            if canvas.palette.has_lamps:
                draw_glow(canvas, offset, 4 - top, 15, "#fff0c8", 1)


def draw_sail_hotel(canvas: Canvas, x: float, y: float, scale: float) -> None:
    sail = "M-60 -330C70 -270 124 -130 84 0H-60Z"
    with canvas.apply_transform(x, y, scale):
        draw_distant_beach(canvas, -150, 170, -2, 14)
        with canvas.add_reflection(10):
            canvas.fill_path(sail, Gradient(("#1f5fa8", "#62b0e4")))
            with canvas.apply_clip(sail):
                canvas.stroke_path(
                    "".join(f"M-60 {floor}h170" for floor in range(-300, 0, 13)), "#ffffff70", 2
                )
                canvas.fill_path(
                    "M-40 -330C50 -230 66 -110 44 0H130V-330Z", Gradient((WHITE, WHITE, "#b4c4e0"))
                )
            canvas.stroke_path(f"{sail}M-60 -90H56M-60 -170H44M-60 -245H16", WHITE, 7)
            canvas.fill_path("M-68 0L-61 -410L-53 0ZM4 -282h62l-8 7h-44Z", WHITE)
        draw_hedge(canvas, [(-110, -4), (130, -4)], 13)


def draw_skyline(canvas: Canvas, left: int, y: float, spire_x: float, spire_height: float) -> None:
    random = canvas.random
    with canvas.add_reflection(y, 0.42):
        for haze, height_ratio, spacing in ((0.55, 0.5, 52), (0.08, 0.46, 74)):
            with canvas.apply_haze(haze):
                for x in range(left, WIDTH + 30, spacing):
                    envelope = max(0.4, 1 - abs(abs(x - spire_x) - 230) / 520)
                    height = spire_height * height_ratio * envelope * random.uniform(0.55, 1.25)
                    draw_tower(
                        canvas, x + random.uniform(-9, 9), y, random.randint(19, 29), int(height)
                    )
        draw_spire(canvas, spire_x, y, spire_height)
    draw_distant_beach(canvas, left - 90, 1500, y, 9)
    draw_hedge(canvas, [(left - 40, y - 4), (WIDTH, y - 4)], 11)


def draw_waterfront(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 560, 2)
    draw_skyline(canvas, 0, 566, 610, 470)
    draw_dhow(canvas, 900, 715, 0.62)


def draw_view_from_beach(canvas: Canvas) -> None:
    draw_seascape(canvas, 470, 2)
    draw_skyline(canvas, 790, 473, 1020, 300)
    draw_sail_hotel(canvas, 560, 515, 1)
    draw_yacht(canvas, 240, 530, 0.4)
    draw_beach(canvas, [(-40, 640), (500, 670), (1240, 620)])
    draw_parasol(canvas, 930, 740, 1.1, "#f2a22c")
    draw_palm(canvas, (60, 760), (130, 250), 205)


def draw_marina(canvas: Canvas) -> None:
    draw_seascape(canvas, 510, 3)
    draw_skyline(canvas, 430, 520, 720, 420)
    draw_yacht(canvas, 420, 690, 1.15)
    draw_birds(canvas, 200, 200)


VARIANTS = (
    Variant(draw_view_from_beach, NOON),
    Variant(draw_waterfront, DUSK),
    Variant(draw_marina, GOLDEN_HOUR, is_mirrored=True, sun_x=220),
)
