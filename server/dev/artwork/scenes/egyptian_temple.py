"""The gateway and the obelisk of a temple at Luxor."""

from dev.artwork.canvas import Canvas
from dev.artwork.colours import darken_colour, lighten_colour
from dev.artwork.elements.light import build_cylinder_paint, draw_shadow
from dev.artwork.elements.palms import draw_palm, draw_palm_row
from dev.artwork.elements.sky import draw_birds, draw_sky
from dev.artwork.elements.terrain import draw_ground
from dev.artwork.filters import build_relief
from dev.artwork.geometry import WIDTH
from dev.artwork.palettes import NOON
from dev.artwork.variant import Variant

STONE_COLOUR = "#e6b878"
CARVING_COLOUR = "#6a402870"
GLYPHS = (
    "m-7 0a7 7 0 1 0 0 -.1",
    "m-9 3l4 -6l5 6l4 -6l5 6",
    "m-3 9v-18q14 4 0 13",
    "m-8 7h16l-8 -14Z",
)


def draw_glyphs(canvas: Canvas, x_values: range, y_values: range) -> None:
    glyphs = (f"M{x} {y}{canvas.random.choice(GLYPHS)}" for x in x_values for y in y_values)
    canvas.stroke_path("".join(glyphs), CARVING_COLOUR, 2)


def draw_pylon_tower(canvas: Canvas) -> None:
    """Draw the tower on the right of a gate that is centred on the origin."""
    outline = "M60 0L86 -340H380L420 0Z"
    with canvas.apply_filter(build_relief("0.03", 0.14, canvas.create_seed())):
        canvas.fill_path(outline, (lighten_colour(STONE_COLOUR, 0.3), STONE_COLOUR))
        canvas.fill_path(
            "M86 -338q0 -18 -14 -30H394q-14 12 -14 30Z", darken_colour(STONE_COLOUR, 0.2)
        )
    with canvas.apply_clip(outline):
        canvas.stroke_path("M60 -286H420M60 -84H420", CARVING_COLOUR, 2)
    draw_glyphs(canvas, range(112, 370, 30), range(-312, -286, 30))
    draw_glyphs(canvas, range(202, 280, 30), range(-252, -100, 34))
    canvas.fill_path("M140 0v-250h22V0ZM304 0v-250h22V0Z", darken_colour(STONE_COLOUR, 0.45))


def draw_obelisk(canvas: Canvas, x: float, y: float) -> None:
    with canvas.apply_transform(x, y):
        draw_shadow(canvas, 70, 0, 150, 14)
        canvas.fill_path(
            "M-32 -40L-21 -520L0 -562L21 -520L32 -40Z", build_cylinder_paint("#e0a084")
        )
        canvas.fill_rect(-48, -44, 96, 44, build_cylinder_paint("#c89074"), 2)
        draw_glyphs(canvas, range(1), range(-490, -60, 32))


def draw_gateway(canvas: Canvas) -> None:
    draw_sky(canvas, 560, 3)
    draw_ground(canvas, 560, ("#f6d8a0", "#e8b878"))
    draw_palm_row(canvas, 0, WIDTH, 575, 190, 8)
    with canvas.apply_transform(620, 630):
        draw_shadow(canvas, 40, 4, 520, 22)
        canvas.fill_rect(-90, -260, 180, 260, darken_colour(STONE_COLOUR, 0.14))
        canvas.fill_rect(-40, -195, 80, 195, ("#3c2e30", "#7a5640"))
        canvas.fill_path("M-66 -234H66Q0 -206 -66 -234Z", "#1f8fa8")
        canvas.fill_circle(0, -228, 11, "#c8483c")
        for direction in (1, -1):
            with canvas.apply_transform(0, 0, direction):
                draw_pylon_tower(canvas)
    draw_obelisk(canvas, 300, 715)
    draw_palm(canvas, (1150, 770), (1100, 280), 190)
    draw_birds(canvas, 720, 140)


VARIANTS = (Variant(draw_gateway, NOON),)
