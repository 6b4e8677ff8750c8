"""Walled towns, gates and minarets of Morocco and Tunisia."""

from dataclasses import replace

from dev.artwork.canvas import Canvas
from dev.artwork.colours import WHITE, darken_colour
from dev.artwork.elements.boats import draw_yacht
from dev.artwork.elements.buildings import (
    WHITEWASHED,
    HouseStyle,
    draw_battlements,
    draw_block,
    draw_dome,
    draw_glazing,
    draw_house_row,
    draw_village,
)
from dev.artwork.elements.huts import DARK_WOOD_COLOUR
from dev.artwork.elements.light import draw_lantern, draw_texture
from dev.artwork.elements.palms import draw_palm, draw_palm_row
from dev.artwork.elements.plants import draw_potted_palm
from dev.artwork.elements.sky import draw_sky
from dev.artwork.elements.terrain import draw_cliff, draw_ground, draw_mountains
from dev.artwork.elements.water import draw_seascape
from dev.artwork.filters import build_drop_shadow
from dev.artwork.geometry import HEIGHT, WIDTH, build_arch
from dev.artwork.palettes import DUSK, GOLDEN_HOUR, MORNING, NOON
from dev.artwork.variant import Variant

OCHRE_COLOUR = "#e29a68"
TILE_COLOUR = "#1f8f80"
OCHRE = HouseStyle(
    (OCHRE_COLOUR, "#eeb684", "#d9825a", "#f4cfa0"), "#1f6f78", dome_colour="#f4e2c4"
)
TUNISIAN = replace(WHITEWASHED, trim_colour="#1688dc", dome_colour="#f6f2ea")


def draw_minaret(canvas: Canvas, x: float, y: float, scale: float, colour: str) -> None:
    with canvas.apply_transform(x, y, scale):
        draw_dome(canvas, -300, 14, TILE_COLOUR)
        draw_block(canvas, 15, 52, colour, -248)
        draw_glazing(canvas, build_arch(0, -268, 10, 22), 1)
        draw_block(canvas, 34, 250, colour)
        draw_battlements(canvas, -33, 35, -250, colour)
        canvas.fill_rect(-34, -242, 68, 15, TILE_COLOUR)
        canvas.stroke_path("M-32 -230" + "l4 -9l4 9" * 8, "#fff4dc", 1.2)
        for row in (-178, -120, -62):
            canvas.fill_rect(-24, row - 38, 48, 44, darken_colour(colour, 0.14))
            draw_glazing(canvas, build_arch(-11, row, 12, 29) + build_arch(11, row, 12, 29))


def build_horseshoe_arch(x: float, y: float, radius: float, jamb_height: float) -> str:
    half_span, rise = radius * 0.86, radius * 1.62
    left = f"c{-radius * 0.45} {-radius * 0.7} {radius * 0.1} {-radius * 1.35} {half_span} {-rise}"
    right = f"c{radius * 0.76} {radius * 0.27} {radius * 1.31} {radius * 0.92} {half_span} {rise}"
    return f"M{x - half_span} {y}v{-jamb_height}{left}{right}V{y}Z"


def draw_rooftops(canvas: Canvas) -> None:
    draw_sky(canvas, 500, 2)
    draw_mountains(
        canvas,
        [(-60, 420), (130, 370), (380, 470), (760, 350), (900, 390), (1080, 310), (1280, 400)],
        560,
        "#a87c80",
        0.5,
    )
    draw_ground(canvas, 550, ("#c88a60", "#a86a48"))
    draw_house_row(canvas, 0, 1240, 550, 0.7, OCHRE)
    draw_palm_row(canvas, 0, WIDTH, 590, 165, 6)
    draw_minaret(canvas, 620, 610, 1.45, OCHRE_COLOUR)
    for y, scale in ((615, 0.95), (700, 1.3), (810, 1.7)):
        draw_house_row(canvas, 0, 1300, y, scale, OCHRE)


def draw_city_gate(canvas: Canvas) -> None:
    draw_sky(canvas, 520, 3)
    draw_minaret(canvas, 930, 520, 1.2, "#eeb684")
    draw_ground(canvas, 650, ("#f0cfa0", "#e0b080"))
    for left, right, top, colour in ((0, WIDTH, 440, "#d4865a"), (390, 810, 250, "#eaa672")):
        wall = f"M{left} 660V{top}H{right}V660Z"
        canvas.fill_path(wall, (colour, darken_colour(colour, 0.1)))
        draw_texture(canvas, wall, "#8a4a2c30", "0.02 0.04")
        draw_battlements(canvas, left + 5, right, top, colour)
    canvas.fill_path("M810 440h50l24 220h-74Z", "#40204038")
    draw_tile_panel(canvas, "M440 660V290H760V660Z")
    canvas.fill_path(build_horseshoe_arch(600, 660, 136, 122), "#f8e2bc")
    opening = build_horseshoe_arch(600, 660, 104, 132)
    with canvas.apply_clip(opening):
        canvas.fill_path(opening, canvas.palette.sky[1:])
        draw_village(canvas, [(450, 500), (760, 500)], 625, 0.8, OCHRE)
        canvas.fill_rect(480, 645, 240, 16, "#f0cfa0")
        canvas.stroke_path(opening.removesuffix("Z"), "#70402c", 16)
    for x, colour in ((205, "#b8283c"), (305, "#1f5f9c"), (910, "#f0b030"), (1010, "#b8283c")):
        draw_carpet(canvas, x, 490, colour)
    for x in (395, 805):
        draw_potted_palm(canvas, x, 690, 0.75, "#1f5fc8")
    draw_palm(canvas, (90, 730), (140, 240), 190)
    draw_palm(canvas, (1130, 720), (1120, 330), 150)


def draw_carpet(canvas: Canvas, x: float, top: float, colour: str) -> None:
    with canvas.apply_transform(x, top), canvas.apply_filter(build_drop_shadow(4, 2)):
        canvas.fill_rect(-40, 0, 80, 140, colour)
        canvas.stroke_path("M-32 8h64v124h-64ZM0 22L24 70L0 118L-24 70Z", "#fbe6c0", 3)
        canvas.fill_path("M0 48L11 70L0 92L-11 70Z", "#22304a")
        canvas.stroke_path("M-46 0h92", DARK_WOOD_COLOUR, 4)


def draw_tile_panel(canvas: Canvas, outline: str) -> None:
    canvas.fill_path(outline, "#17707c")
    with canvas.apply_clip(outline):
        for offset, colour, shape in (
            (0, "#fbeed4", "m0 -13l13 13l-13 13l-13 -13zm-9 4h18v18h-18z"),
            (20, "#f0b030", "m0 -8l8 8l-8 8l-8 -8z"),
            (0, "#1c3f86", "m0 -6l6 6l-6 6l-6 -6z"),
        ):
            canvas.fill_path(
                "".join(
                    f"M{x} {y}{shape}"
                    for x in range(offset, WIDTH + 1, 40)
                    for y in range(offset, HEIGHT + 1, 40)
                ),
                colour,
            )


def draw_seaside_town(canvas: Canvas) -> None:
    draw_seascape(canvas, 400)
    draw_yacht(canvas, 190, 520, 0.5)
    draw_cliff(canvas, [(200, 860), (420, 620), (800, 500), (1260, 440), (1260, 860)], "#d8a878")
    draw_palm_row(canvas, 760, WIDTH, 520, 220, 3)
    draw_minaret(canvas, 630, 580, 1.35, WHITE)
    draw_village(canvas, [(260, 780), (520, 560), (1320, 440)], 800, 1.45, TUNISIAN)


def draw_view_through_arch(canvas: Canvas) -> None:
    draw_rooftops(canvas)
    opening = build_horseshoe_arch(600, 830, 320, 270)
    wall = f"M0 0V830H{WIDTH}V0Z{opening}"
    with canvas.apply_clip(wall), canvas.disable_lighting():
        canvas.fill_path(wall, ("#7c3c3c", "#c8744c", "#a85a40"))
        draw_texture(canvas, wall, "#50202030", "0.02")
        draw_tile_panel(canvas, "M0 580H1200V800H0Z")
        canvas.stroke_path("M0 578H1200", "#f0c898", 12)
        for colour, width in (("#f0c898", 84), ("#17707c", 60), ("#e0aa78", 34)):
            canvas.stroke_path(opening.removesuffix("Z"), colour, width)
    for x in (135, 1065):
        canvas.stroke_path(f"M{x} 0V220", "#3a2c28", 3)
        draw_lantern(canvas, x, 370, 2.4)


VARIANTS = (
    Variant(draw_city_gate, NOON),
    Variant(draw_rooftops, GOLDEN_HOUR),
    Variant(draw_seaside_town, MORNING),
    Variant(draw_view_through_arch, DUSK, is_mirrored=True, sun_x=520),
)
