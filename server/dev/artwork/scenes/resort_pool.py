"""Hotel facades and infinity pools at eye level."""

from functools import partial

from dev.artwork.canvas import Canvas
from dev.artwork.colours import WHITE, darken_colour, mix_colours
from dev.artwork.elements.boats import draw_yacht
from dev.artwork.elements.buildings import WHITEWASHED, HouseStyle, draw_dome, draw_glazing
from dev.artwork.elements.furniture import draw_floor
from dev.artwork.elements.huts import DARK_WOOD_COLOUR, draw_parasol
from dev.artwork.elements.light import build_cylinder_paint, draw_lantern, draw_shadow
from dev.artwork.elements.palms import draw_palm, draw_palm_row
from dev.artwork.elements.plants import (
    BLOSSOM_TONES,
    draw_cypress,
    draw_foliage,
    draw_hedge,
    draw_potted_palm,
)
from dev.artwork.elements.terrain import draw_mountains
from dev.artwork.elements.water import draw_caustics, draw_deep_seascape, draw_sea
from dev.artwork.geometry import WIDTH, build_arch
from dev.artwork.palettes import DUSK, GOLDEN_HOUR, MORNING, NOON, SUNSET
from dev.artwork.variant import Variant


def draw_pool_water(canvas: Canvas, top: float) -> None:
    far_colour = mix_colours("#5fdce4", canvas.palette.sky[-1], 0.35)
    draw_sea(
        canvas, top, (far_colour, "#24c0dc", mix_colours("#0c8ccc", canvas.palette.sky[0], 0.4))
    )
    draw_caustics(canvas, top + 12, 0.3, ("#ffffff40", "#ffffffd0"))


def draw_hotel_wing(
    canvas: Canvas, x: float, y: float, bay_count: int, floor_count: int, style: HouseStyle
) -> None:
    radius, height = bay_count * 33 + 10, floor_count * 74 + 14
    colour = style.wall_colours[0]
    with canvas.apply_transform(x, y):
        if style.dome_colour:
            draw_dome(canvas, -height, floor_count * 15, style.dome_colour)
        canvas.fill_rect(radius, 30 - height, 16, height - 30, darken_colour(colour, 0.36))
        canvas.fill_rect(-radius, -height, radius * 2, height, (colour, darken_colour(colour, 0.1)))
        canvas.fill_rect(-radius, -height, radius * 2, 9, darken_colour(colour, 0.2))
        if style.roof_colour:
            canvas.fill_path(
                f"M{-radius - 18} {2 - height}l52 -42H{radius - 34}l52 42Z",
                build_cylinder_paint(style.roof_colour),
            )
        for floor_y in range(-6, -height + 20, -74):
            for bay_x in range(43 - radius, radius - 10, 66):
                canvas.fill_path(build_arch(bay_x, floor_y, 52, 60), darken_colour(colour, 0.36))
                draw_glazing(canvas, build_arch(bay_x + 3, floor_y, 34, 50))
                balusters = "".join(
                    f"M{bay_x + offset} {floor_y}v-19" for offset in range(-24, 25, 8)
                )
                canvas.stroke_path(
                    f"M{bay_x - 26} {floor_y - 19}h52{balusters}", style.trim_colour, 1.8
                )
                if canvas.random.random() < 0.25:
                    draw_foliage(canvas, bay_x, floor_y - 12, 22, 8, BLOSSOM_TONES)
            canvas.fill_rect(
                -radius - 4, floor_y, radius * 2 + 8, 7, (WHITE, darken_colour(colour, 0.25))
            )


def draw_hotel(
    canvas: Canvas,
    style: HouseStyle,
    wings: tuple[tuple[int, int, int], ...],
    parasol_colour: str | None,
) -> None:
    """Each wing is (x, bay_count, floor_count)."""
    draw_deep_seascape(canvas, 430, 3)
    draw_pool_water(canvas, 545)
    with canvas.add_reflection(525, 0.34):
        for x, bay_count, floor_count in wings:
            draw_hotel_wing(canvas, x, 500, bay_count, floor_count, style)
    canvas.fill_rect(0, 498, WIDTH, 52, ("#e4cfac", "#fbf0dc"))
    canvas.fill_rect(0, 548, WIDTH, 11, (WHITE, WHITE, "#2a8cb0"))
    draw_hedge(canvas, [(0, 496), (WIDTH, 496)], 22, 0.25)
    for left in (0, 950):
        draw_palm_row(canvas, left, left + 250, 520, 290, 2)
    for x in range(230, 1050, 185):
        draw_parasol(canvas, x, 534, 0.56, parasol_colour)
    draw_floating_ring(canvas, canvas.random.uniform(420, 780), 670)


def draw_floating_ring(canvas: Canvas, x: float, y: float) -> None:
    with canvas.apply_transform(x, y):
        draw_shadow(canvas, 8, 26, 95, 20)
        canvas.stroke_path("M-88 10a88 25 0 0 0 176 0", "#ffffff70", 2)
        canvas.stroke_path(
            "M-52 0a52 17 0 0 0 104 0a52 17 0 0 0 -104 0", ("#ff9a8a", "#f2544c"), 25
        )
        canvas.stroke_path("M-46 2q14 9 40 10", "#ffffffa0", 4)


def draw_infinity_edge(canvas: Canvas, y: float) -> None:
    draw_pool_water(canvas, y)
    canvas.fill_rect(0, y - 2, WIDTH, 7, ("#ffffffe0", "#ffffff00"))


def draw_pool_deck(canvas: Canvas, outline: str, colour: str) -> None:
    with canvas.apply_transform(0, 16):
        canvas.fill_path(outline, "#0a5a86b0")
    with canvas.apply_clip(outline):
        draw_floor(canvas, 440, colour)
    canvas.stroke_path(outline, "#fff8ea", 9)


def draw_tropical_infinity_pool(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 370)
    draw_yacht(canvas, 330, 410, 0.3)
    draw_infinity_edge(canvas, 480)
    draw_pool_deck(
        canvas, "M1220 480H800C520 520 480 620 760 660S1000 760 980 820H1220Z", "#d2a06a"
    )
    draw_hedge(canvas, [(940, 465), (1220, 455)], 44, 0.3)
    draw_parasol(canvas, 780, 590, 1.4, "#f2603c")
    draw_palm(canvas, (1140, 660), (1040, 170), 230)
    draw_floating_ring(canvas, 360, 640)


def draw_pavilion_pool(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 400)
    draw_infinity_edge(canvas, 500)
    for origin_x, scale in ((0, 1), (WIDTH, -1)):
        with canvas.apply_transform(origin_x, 0, scale):
            draw_pool_deck(canvas, "M-20 500H400L110 820H-20Z", "#c8966a")
            draw_palm(canvas, (110, 540), (230, 190), 185)
            draw_parasol(canvas, 190, 575, 0.9)
            for x, y, size in ((360, 520, 0.6), (250, 635, 0.95), (120, 770, 1.4)):
                draw_lantern(canvas, x, y, size)


def draw_clifftop_pool(canvas: Canvas) -> None:
    draw_deep_seascape(canvas, 380, 3)
    draw_mountains(
        canvas, [(380, 381), (560, 300), (680, 330), (900, 240), (1280, 300)], 381, "#8a8a78", 0.45
    )
    draw_infinity_edge(canvas, 510)
    draw_pool_deck(canvas, "M1220 505H520L440 610H1220Z", "#f2e8d8")
    draw_cypress(canvas, 810, 530, 270)
    with canvas.apply_transform(1030, 545, 1.65):
        draw_hotel_wing(canvas, 0, 0, 3, 2, WHITEWASHED)
    draw_hedge(canvas, [(900, 280), (1220, 270)], 42, 0.9)
    draw_parasol(canvas, 650, 575, 1.1, "#1f66d8")
    draw_potted_palm(canvas, 1120, 595, 0.7)


VARIANTS = (
    Variant(
        partial(
            draw_hotel,
            style=HouseStyle(("#fffaf0",), WHITE, roof_colour="#d2643c"),
            wings=((310, 5, 3), (890, 5, 3), (600, 4, 4)),
            parasol_colour="#1f7fd8",
        ),
        NOON,
    ),
    Variant(draw_pavilion_pool, SUNSET, sun_x=600),
    Variant(draw_tropical_infinity_pool, NOON),
    Variant(
        partial(
            draw_hotel,
            style=HouseStyle(("#fbd2a0",), DARK_WOOD_COLOUR, dome_colour="#f2c05c"),
            wings=((340, 5, 2), (860, 5, 2), (600, 3, 4)),
            parasol_colour="#c8483c",
        ),
        DUSK,
    ),
    Variant(draw_clifftop_pool, GOLDEN_HOUR, is_mirrored=True),
    Variant(
        partial(
            draw_hotel,
            style=HouseStyle(("#ffc4b4",), WHITE, roof_colour="#3aa8a4"),
            wings=((410, 4, 2), (790, 5, 3)),
            parasol_colour=None,
        ),
        MORNING,
    ),
)
