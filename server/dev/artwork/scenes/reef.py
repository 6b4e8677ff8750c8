"""Underwater views of a coral reef."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import WHITE, darken_colour, lighten_colour
from dev.artwork.elements.light import build_cylinder_paint, draw_glow, draw_texture
from dev.artwork.elements.plants import draw_foliage
from dev.artwork.elements.terrain import draw_ground
from dev.artwork.elements.water import draw_caustics
from dev.artwork.filters import build_relief
from dev.artwork.geometry import (
    HEIGHT,
    WIDTH,
    Point,
    Points,
    build_polygon,
    build_spline,
    format_points,
    get_profile_y,
    move_point,
    roughen_polyline,
)
from dev.artwork.palettes import NOON
from dev.artwork.variant import Variant

CORAL_COLOURS = ("#ff7a6a", "#f6a83c", "#d85cb0", "#8f6ce0", "#ff9cb0", "#4fd0b0")


def draw_open_water(canvas: Canvas, colours: tuple[str, ...]) -> None:
    canvas.fill_rect(0, 0, WIDTH, HEIGHT, colours)
    draw_caustics(canvas, -20, 0.3, ("#ffffffe0", *["#ffffff00"] * 4))
    draw_glow(canvas, 420, -40, 520, "#e8fff8", 0.85)
    with canvas.apply_blur(7):
        for angle in range(42, 125, 11):
            ray = [
                (400, -160),
                move_point((400, -160), angle, 950),
                move_point((400, -160), angle + canvas.random.uniform(2, 6), 950),
            ]
            canvas.fill_path(build_polygon(ray), ("#ffffff68", "#ffffff00"))
    for y, colour in ((540, "#0a5c9450"), (620, "#084c8478")):
        ridge = roughen_polyline(
            canvas.random,
            [(-40, y - 90), (250, y - 40), (600, y + 70), (950, y - 20), (1240, y - 120)],
            0.35,
            3,
        )
        canvas.fill_path(f"{build_spline(ridge)}V800H0Z", colour)
    draw_ground(canvas, 720, ("#4aa8bc", "#b4dcc8"))


def draw_branching_coral(canvas: Canvas, x: float, y: float, size: float, colour: str) -> None:
    random = canvas.random
    tips: list[tuple[Point, float]] = [((x, y), angle) for angle in (-128, -90, -52)]
    for depth in range(5):
        path, next_tips = "", []
        for start, angle in tips:
            end = move_point(start, angle, size * 0.36 * 0.78**depth * random.uniform(0.7, 1.2))
            path += f"M{format_points(start, end)}"
            next_tips += [(end, angle + side * random.uniform(12, 30)) for side in (-1, 1)]
        canvas.stroke_path(
            path,
            lighten_colour(darken_colour(colour, 0.3 - depth * 0.07), depth * 0.06),
            size * 0.085 * 0.78**depth,
        )
        tips = next_tips


def draw_tube_sponge(canvas: Canvas, x: float, y: float, size: float, colour: str) -> None:
    for degrees in (-8, 12, -26, 28, 0):
        height = canvas.random.uniform(48, 90)
        with canvas.apply_transform(x + degrees * 0.5, y, size / 110, degrees):
            canvas.fill_path(
                f"M-6 0Q-15 -30 -11 {-height}H11Q15 -30 6 0Z", build_cylinder_paint(colour)
            )
            canvas.fill_ellipse(0, -height, 11, 5, lighten_colour(colour, 0.45))
            canvas.fill_ellipse(0, -height, 7.5, 3, darken_colour(colour, 0.7))


def draw_soft_coral(canvas: Canvas, x: float, y: float, size: float, colour: str) -> None:
    tones = (
        darken_colour(colour, 0.5),
        darken_colour(colour, 0.22),
        colour,
        lighten_colour(colour, 0.4),
    )
    draw_foliage(canvas, x, y - size * 0.1, size * 0.42, size * 0.26, tones)


def draw_coral_bank(canvas: Canvas, profile: Points) -> None:
    random = canvas.random
    outline = f"{build_spline(profile)}V860H-40Z"
    with canvas.apply_filter(build_relief("0.022", 0.5, canvas.create_seed()), 0.05):
        canvas.fill_path(outline, ("#2c6c94", "#1a3868"))
    for depth in range(18, 340, 75):
        for column_x in range(0, 1240, 85):
            x = column_x + random.uniform(-28, 28)
            y = get_profile_y(profile, x) + depth + random.uniform(0, 30)
            if y < HEIGHT + 60:
                draw_coral = random.choice(
                    (draw_branching_coral, draw_branching_coral, draw_tube_sponge, draw_soft_coral)
                )
                draw_coral(canvas, x, y, random.uniform(85, 140), random.choice(CORAL_COLOURS))
                draw_soft_coral(
                    canvas, x, y + 12, 75, random.choice(("#2c9c9c", "#4c78b8", "#6ab078"))
                )


def draw_fish(
    canvas: Canvas, x: float, y: float, scale: float, colour: str, stripe_colour: str
) -> None:
    body = "M-34 0C-16 -28 24 -28 42 2C24 26 -16 26 -34 0Z"
    with canvas.apply_transform(x, y, scale, canvas.random.uniform(-14, 6)):
        canvas.fill_path(
            "M-28 0L-54 -18Q-46 0 -54 18ZM-22 -10Q-14 -38 20 -18ZM-20 10Q-14 32 8 18Z",
            darken_colour(colour, 0.14),
        )
        canvas.fill_path(body, (lighten_colour(colour, 0.25), colour, darken_colour(colour, 0.2)))
        with canvas.apply_clip(body):
            canvas.stroke_path("M19 -24q-8 24 0 48M-4 -24q6 24 0 48M-26 -20v40", stripe_colour, 7)
        canvas.fill_path("M12 4L-2 2Q-2 14 12 4Z", darken_colour(colour, 0.3))
        canvas.fill_circle(30, -3, 2.8, "#14203c")


def draw_fish_school(
    canvas: Canvas, centre: Point, scale: float, colour: str, stripe_colour: str
) -> None:
    for index in range(22):
        # A golden-angle spiral spaces the fish evenly without visible rows.
        x, y = move_point((0, 0), index * 137.5, 78 * abs(scale) * index**0.5)
        draw_fish(
            canvas,
            centre[0] + x * 1.2,
            centre[1] + y * 0.62,
            scale * canvas.random.uniform(0.75, 1.1),
            colour,
            stripe_colour,
        )


def draw_turtle(canvas: Canvas, x: float, y: float, scale: float) -> None:
    skin = ("#b4c888", "#5c8a64")
    shell = "M-112 8C-84 -72 52 -84 92 -4Q0 34 -112 8Z"
    limbs = (
        "M48 10C84 44 30 118 -48 134C-14 96 14 62 14 18Z",
        "M-74 14Q-92 62 -146 58Q-128 28 -100 8Z",
        "M78 -16C104 -18 112 -42 144 -38Q174 -32 174 -12Q164 6 132 6Q106 14 76 24Z",
    )
    with canvas.apply_transform(x, y, scale, -14):
        canvas.fill_path("M50 10Q112 44 104 104Q74 66 34 34Z", "#3f7060")
        canvas.fill_path("M-102 8Q0 70 96 10L88 -8Z", ("#f2e6b0", "#b0b884"))
        for limb in limbs:
            canvas.fill_path(limb, skin)
            draw_texture(canvas, limb, "#3c5a3c90", "0.13", 22, 0.54)
        canvas.fill_path(shell, ("#d09a4c", "#8a5a30", "#5c4028"))
        with canvas.apply_clip(shell):
            draw_texture(canvas, shell, "#f2c87060", "0.05")
            canvas.stroke_path(
                "".join(
                    f"M{plate} -70l4 26l-12 18l10 24l-4 26M{plate + 4} -44l22 -6l22 6"
                    for plate in range(-108, 90, 44)
                ),
                "#f6e0a0b0",
                2.2,
            )
        canvas.stroke_path("M-112 8Q0 34 92 -4", "#e0c080", 7)
        canvas.stroke_path("M172 -12q-14 8 -30 4", "#34503c", 1.8)
        canvas.fill_circle(148, -23, 5.5, "#14203c")
        canvas.fill_circle(149.5, -25, 1.7, WHITE)


def draw_manta(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.apply_transform(x, y, scale, 58):
        canvas.stroke_path("M0 70Q-6 150 22 220", "#1c3458", 3.5)
        for side in (-1, 1):
            with canvas.apply_transform(0, 0, side):
                canvas.fill_path(
                    "M-1 -66H16Q14 -92 26 -94Q36 -82 34 -58"
                    "C90 -56 150 -20 196 44C130 14 70 30 26 66Q20 88 -1 84Z",
                    Gradient(("#1a3054", "#24466e", "#3f76a0")),
                )
                canvas.fill_path(
                    "M12 -42Q50 -50 84 -28Q44 -24 24 4Q26 -24 12 -42Z", ("#e4f4f8d0", "#e4f4f830")
                )


def draw_turtle_reef(canvas: Canvas) -> None:
    draw_open_water(canvas, ("#3fd8dc", "#0c98c8", "#08569c"))
    draw_fish_school(canvas, (980, 200), 0.36, "#ffd43c", WHITE)
    draw_coral_bank(canvas, [(-40, 540), (220, 620), (560, 780), (900, 700), (1240, 560)])
    draw_turtle(canvas, 560, 350, 1.5)
    draw_fish(canvas, 200, 390, 0.9, "#ff7a2c", WHITE)
    draw_fish(canvas, 880, 500, -0.9, "#ff7a2c", WHITE)


def draw_coral_wall(canvas: Canvas) -> None:
    draw_open_water(canvas, ("#6ae8d8", "#14b0c4", "#0a6ca4"))
    draw_fish_school(canvas, (330, 250), 0.5, "#2c6ce0", "#ffd43c")
    draw_coral_bank(canvas, [(-40, 760), (400, 690), (800, 560), (1240, 440)])
    for x, y, scale in ((620, 390, 2.1), (800, 270, 1.3), (430, 510, 1.2)):
        draw_fish(canvas, x, y, scale, "#ff7a2c", WHITE)


def draw_manta_channel(canvas: Canvas) -> None:
    draw_open_water(canvas, ("#58c8f0", "#1884d0", "#0a3c8c"))
    draw_manta(canvas, 250, 230, 0.55)
    draw_manta(canvas, 640, 320, 1.25)
    draw_coral_bank(canvas, [(-40, 660), (300, 740), (700, 730), (1240, 680)])
    draw_fish_school(canvas, (1000, 440), -0.38, "#ffd43c", "#22304a")


VARIANTS = (
    Variant(draw_turtle_reef, NOON),
    Variant(draw_coral_wall, NOON, is_mirrored=True),
    Variant(draw_manta_channel, NOON),
)
