"""Shrubs, trees, flowers and potted plants."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import darken_colour, lighten_colour
from dev.artwork.elements.light import build_cylinder_paint, draw_shadow
from dev.artwork.elements.palms import FROND_COLOURS, draw_frond
from dev.artwork.filters import build_displacement
from dev.artwork.geometry import (
    HEIGHT,
    WIDTH,
    Point,
    Points,
    build_leaf,
    format_points,
    get_profile_y,
    move_point,
    sample_ellipse,
)

GREEN_TONES = ("#123f33", "#1f6340", "#3f8a45", "#7ab552")
PINE_TONES = ("#14382f", "#24573a", "#477c3e", "#86a84a")
OLIVE_TONES = ("#34503c", "#58744c", "#869c66", "#b9c690")
BLOSSOM_TONES = ("#1c4e38", "#a3175e", "#e02f86", "#ff7ab4")


def draw_foliage(
    canvas: Canvas,
    x: float,
    y: float,
    radius_x: float,
    radius_y: float,
    tones: tuple[str, ...] = GREEN_TONES,
) -> None:
    """Draw a mass of leaves centred on (x, y); each lighter tone shifts towards the light."""
    random = canvas.random
    leaf_length = min(17, 4 + radius_y * 0.2)
    cluster_count = int(radius_x * radius_y / leaf_length**2 * 1.3) + 3
    canvas.fill_ellipse(x, y, radius_x * 0.88, radius_y * 0.85, tones[0])
    for index, tone in enumerate(tones):
        centre = (x - radius_x * 0.06 * index, y - radius_y * 0.14 * index)
        extent = 1 - 0.11 * index
        path = ""
        for _ in range(int(cluster_count * extent**3)):
            cluster = sample_ellipse(random, centre, radius_x * extent, radius_y * extent)
            for _ in range(7):
                start = sample_ellipse(random, cluster, leaf_length, leaf_length * 0.6)
                path += build_leaf(
                    start, move_point(start, random.uniform(0, 360), leaf_length), 0.6
                )
        canvas.fill_path(path, tone)


def draw_hedge(
    canvas: Canvas,
    profile: Points,
    radius: float,
    blossom_ratio: float = 0,
    tones: tuple[str, ...] = GREEN_TONES,
) -> None:
    random = canvas.random
    for x in range(int(profile[0][0]), int(profile[-1][0]) + 1, int(radius * 1.1)):
        size = radius * random.uniform(0.75, 1.25)
        y = get_profile_y(profile, x) + random.uniform(-0.15, 0.15) * radius
        draw_foliage(
            canvas,
            x,
            y,
            size,
            size * 0.66,
            BLOSSOM_TONES if random.random() < blossom_ratio else tones,
        )


def draw_tree(
    canvas: Canvas,
    base: Point,
    crown: Point,
    radius: float,
    tones: tuple[str, ...] = PINE_TONES,
    aspect_ratio: float = 0.36,
) -> None:
    """Draw a forked trunk under a domed crown whose height is `aspect_ratio` of its width."""
    fork = (base[0] + (crown[0] - base[0]) * 0.75, base[1] + (crown[1] - base[1]) * 0.55)
    width = radius * (0.03 + aspect_ratio * 0.09)
    bend_y = (base[1] + fork[1]) / 2
    draw_shadow(canvas, base[0] + radius * 0.15, base[1], radius * 0.7, radius * 0.08)
    for offset in (-0.7, -0.3, 0.1, 0.4, 0.7):
        tip = (crown[0] + offset * radius, crown[1])
        control = (fork[0] + offset * radius * 0.25, (fork[1] + crown[1]) / 2)
        canvas.stroke_path(
            f"M{format_points((fork[0] + offset * width * 0.4, fork[1]))}"
            f"Q{format_points(control, tip)}",
            "#523628",
            width * 0.75,
        )
    trunk = (
        f"M{base[0] - width * 1.5} {base[1]}"
        f"Q{fork[0] - width} {bend_y} {fork[0] - width * 0.7} {fork[1]}h{width * 1.4}"
    )
    canvas.fill_path(
        f"{trunk}Q{fork[0] + width} {bend_y} {base[0] + width * 1.5} {base[1]}Z",
        ("#523628", "#84583a"),
    )
    for offset, elevation in (
        (-0.35, 0.6),
        (0.05, 0.78),
        (0.42, 0.55),
        (0.7, 0.15),
        (-0.7, 0.15),
        (0.25, 0.15),
        (-0.22, 0.12),
    ):
        height = radius * aspect_ratio
        x, y = sample_ellipse(
            canvas.random,
            (crown[0] + offset * radius, crown[1] - elevation * height),
            radius * 0.06,
            height * 0.14,
        )
        draw_foliage(canvas, x, y, radius * 0.38, height * 0.46, tones)


def draw_cypress(canvas: Canvas, x: float, y: float, height: float) -> None:
    with (
        canvas.apply_filter(build_displacement("0.2 0.1", 9, 2)),
        canvas.apply_transform(x, y, height / 100),
    ):
        canvas.fill_path(
            "M-5 0C-17 -20 -8 -70 0 -100C8 -70 17 -20 5 0Z", Gradient(PINE_TONES[2::-1])
        )


def draw_rosette(
    canvas: Canvas, x: float, y: float, height: float, colour: str, width_ratio: float = 0.16
) -> None:
    """Draw leaves that fan out from one point: an agave, or grass with a low `width_ratio`."""
    random = canvas.random
    for tone in (
        darken_colour(colour, 0.45),
        darken_colour(colour, 0.15),
        lighten_colour(colour, 0.15),
    ):
        for angle in range(-155, -20, 22):
            length = height * random.uniform(0.6, 1) * (1 - abs(angle + 90) / 260)
            tip = move_point((x, y), angle + random.uniform(-10, 10), length)
            canvas.fill_path(build_leaf((x, y), tip, width_ratio), (tone, darken_colour(tone, 0.3)))


def draw_grass(canvas: Canvas, top: float, colour: str, count: int) -> None:
    for index in range(count):
        proximity = (index / count) ** 1.5
        y = top + proximity * (HEIGHT + 20 - top)
        draw_rosette(canvas, canvas.random.uniform(0, WIDTH), y, 14 + 60 * proximity, colour, 0.045)


def draw_potted_palm(
    canvas: Canvas, x: float, y: float, scale: float, pot_colour: str = "#cf7a4e"
) -> None:
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 12, 0, 60, 10)
        for index, angle in enumerate((-90, -118, -62, -104, -76, -130, -50)):
            draw_frond(
                canvas, (0, -56), angle, 215 - index * 14, FROND_COLOURS[1 + index % 4], 0.22
            )
        canvas.fill_path(
            "M-32 -64H32Q42 -26 22 0H-22Q-42 -26 -32 -64Z", build_cylinder_paint(pot_colour)
        )
        canvas.fill_rect(-36, -69, 72, 9, build_cylinder_paint(pot_colour), 4)
