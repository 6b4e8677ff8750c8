"""Beaches seen from above."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import lighten_colour
from dev.artwork.elements.aerial import (
    apply_cast_shadow,
    draw_aerial_boat,
    draw_aerial_lounger,
    draw_aerial_palm,
    draw_aerial_parasol,
    draw_swimmer,
)
from dev.artwork.elements.huts import WOOD_COLOUR
from dev.artwork.elements.plants import PINE_TONES, draw_foliage
from dev.artwork.elements.terrain import draw_boulder, draw_cliff
from dev.artwork.elements.water import (
    SAND_COLOUR,
    draw_beach,
    draw_caustics,
    draw_reef_patches,
    draw_surf,
)
from dev.artwork.filters import build_blur, build_displacement
from dev.artwork.geometry import (
    HEIGHT,
    WIDTH,
    Points,
    build_spline,
    format_points,
    get_profile_y,
    move_point,
    sample_ellipse,
)
from dev.artwork.palettes import MORNING, NOON
from dev.artwork.variant import Variant


def draw_water(canvas: Canvas, colours: tuple[str, ...]) -> None:
    canvas.fill_rect(0, 0, WIDTH, HEIGHT, colours)
    draw_reef_patches(canvas, 220, 90, 420, 260)
    draw_reef_patches(canvas, 1020, 60, 300, 190)
    draw_caustics(canvas, -40, 0.9, ("#ffffff20", "#ffffff90", "#ffffff90"))


def draw_shore(canvas: Canvas, shoreline: Points, sand_colour: str = SAND_COLOUR) -> None:
    draw_water(canvas, ("#076ca4", "#0cacc4", "#3ed6cc", "#8ceed8", "#8ceed8"))
    draw_beach(canvas, shoreline, sand_colour, 22)


def draw_parasol_row(
    canvas: Canvas, profile: Points, colours: tuple[str, ...], scale: float = 1
) -> None:
    for index, x in enumerate(range(int(profile[0][0]), int(profile[-1][0]) + 1, int(140 * scale))):
        slope = get_profile_y(profile, x + 25) - get_profile_y(profile, x - 25)
        draw_aerial_parasol(
            canvas, x, get_profile_y(profile, x), slope, colours[index % len(colours)], scale
        )


def draw_diagonal_beach(canvas: Canvas) -> None:
    draw_shore(canvas, [(-40, 540), (300, 450), (650, 370), (950, 330), (1240, 210)])
    draw_aerial_boat(canvas, 450, 200, 1.05, -22)
    draw_swimmer(canvas, 790, 210, 50, "#ffc83a", 0.62)
    draw_parasol_row(canvas, [(400, 590), (1110, 450)], ("#f2603c",))
    draw_parasol_row(canvas, [(470, 735), (1040, 620)], ("#f2603c",))
    draw_aerial_palm(canvas, 100, 750, 200)
    draw_aerial_palm(canvas, 1190, 760, 170)


def draw_bay(canvas: Canvas) -> None:
    draw_shore(canvas, [(-40, 170), (190, 380), (600, 500), (1010, 380), (1240, 160)], "#fff2da")
    draw_aerial_boat(canvas, 650, 240, 1.1, 205)
    draw_aerial_boat(canvas, 410, 130, 0.7, 160)
    draw_parasol_row(canvas, [(320, 600), (500, 655), (700, 655), (880, 600)], ("#1f7fd8",))
    for x, y in ((30, 520), (1170, 500), (130, 740), (1060, 750)):
        draw_aerial_palm(canvas, x, y, 185)


def draw_island(canvas: Canvas) -> None:
    draw_water(canvas, ("#075c9c", "#0a94bc", "#0870a8"))
    edge = build_spline(
        [
            (170, 430),
            (320, 320),
            (520, 300),
            (740, 185),
            (1000, 290),
            (900, 500),
            (700, 560),
            (450, 610),
        ],
        is_closed=True,
    )
    with canvas.apply_filter(build_displacement("0.006", 170, 4) + build_blur(7), 0.7):
        for colour, width in (("#10acc4b0", 420), ("#28ccccd0", 300), ("#6ee6d6e0", 180)):
            canvas.stroke_path(edge, colour, width)
    with canvas.apply_blur(18):
        canvas.stroke_path(edge, "#c4f8e2", 80)
    draw_reef_patches(canvas, 330, 720, 330, 130)
    draw_caustics(canvas, -40, 0.9, "#ffffff50")
    canvas.fill_path(edge, Gradient(("#fff6e2", "#fff2d8", "#ecd6ac"), None))
    draw_surf(canvas, edge, 13)
    draw_foliage(canvas, 750, 350, 150, 80)
    for x, y, radius in ((660, 330, 120), (850, 320, 115), (760, 410, 130)):
        draw_aerial_palm(canvas, x, y, radius)
    for x, y in ((360, 440), (470, 480), (585, 495)):
        draw_aerial_parasol(canvas, x, y, 190, "#f2487c", 0.78)
    draw_aerial_boat(canvas, 860, 650, 0.8, -25)


def draw_pier(canvas: Canvas) -> None:
    draw_shore(canvas, [(-40, 560), (400, 610), (800, 590), (1240, 640)])
    with apply_cast_shadow(canvas, 20), canvas.apply_transform(620, 250, 1, 12):
        for y in range(-110, 470, 11):
            radius = 190 if y < 100 else 30
            canvas.fill_rect(
                -radius,
                y,
                radius * 2,
                10.4,
                lighten_colour(WOOD_COLOUR, canvas.random.uniform(0.1, 0.4)),
            )
        for x in (-160, 62, 104, 146):
            draw_aerial_lounger(canvas, x, -40, "#f2a22c")
        with apply_cast_shadow(canvas, 12):
            canvas.fill_circle(-48, -4, 76, Gradient(("#f6d89c", "#dcb06c", "#946a3c"), (1, 1)))
            canvas.stroke_path(
                "".join(
                    f"M-48 -4L{format_points(move_point((-48, -4), angle, 79))}"
                    for angle in range(0, 360, 5)
                ),
                "#7a543650",
                1.3,
            )
    draw_aerial_boat(canvas, 890, 320, 1.1, -78)
    draw_swimmer(canvas, 320, 380, -35, "#ff7f9c", 0.7)
    draw_aerial_palm(canvas, 150, 780, 190)
    draw_parasol_row(canvas, [(740, 735), (1100, 765)], ("#f2a22c",), 0.85)


def draw_lido(canvas: Canvas) -> None:
    draw_shore(canvas, [(-40, 250), (300, 290), (700, 260), (1240, 310)], "#f4d8a4")
    draw_swimmer(canvas, 520, 135, 70, "#ff7f9c", 0.62)
    draw_aerial_boat(canvas, 930, 90, 0.75, 8)
    for y, colour in ((440, "#14a8a8"), (585, "#f6b62c"), (730, "#f2607c")):
        draw_parasol_row(canvas, [(105, y), (1170, y + 16)], (colour,))


def draw_rocky_cove(canvas: Canvas) -> None:
    draw_shore(canvas, [(-40, 420), (300, 500), (620, 540), (900, 480), (1240, 380)], "#fbe0cc")
    for centre in ((60, 470), (1160, 380)):
        with canvas.apply_filter(build_displacement("0.04", 60)):
            canvas.fill_ellipse(centre[0], centre[1] - 110, 205, 235, "#e8fffad0")
        outcrop = [
            (centre[0] + x * 0.66, centre[1] - 40 + y)
            for x, y in (move_point((0, 0), angle, 280) for angle in range(0, 361, 45))
        ]
        draw_cliff(canvas, outcrop, "#d8b494")
        for _ in range(46):
            size = canvas.random.uniform(30, 85)
            draw_boulder(
                canvas,
                *sample_ellipse(canvas.random, centre, 185, 270),
                size,
                size * 0.85,
                "#d8b494",
            )
    for x, y in (
        (20, 520),
        (1190, 470),
        (110, 660),
        (1120, 620),
        (10, 770),
        (230, 800),
        (1000, 780),
        (1180, 770),
    ):
        with apply_cast_shadow(canvas, 20):
            draw_foliage(canvas, x, y, 105, 100, PINE_TONES)
    draw_aerial_boat(canvas, 560, 270, 1.3, -130)
    draw_swimmer(canvas, 770, 350, 30, "#ffc83a", 0.62)
    draw_parasol_row(canvas, [(470, 690), (760, 680)], ("#14a8a8", "#f2603c"))


VARIANTS = (
    Variant(draw_diagonal_beach, NOON),
    Variant(draw_bay, MORNING),
    Variant(draw_island, NOON),
    Variant(draw_pier, MORNING, is_mirrored=True),
    Variant(draw_lido, NOON),
    Variant(draw_rocky_cove, MORNING),
)
