"""Sea surface, caustics and beaches."""

from dev.artwork.canvas import STROKE_FILTER_MARGIN, Canvas, Gradient, Paint
from dev.artwork.colours import WHITE, lighten_colour, mix_colours, set_alpha
from dev.artwork.elements.light import draw_texture
from dev.artwork.elements.sky import draw_sky
from dev.artwork.filters import build_blur, build_displacement, build_noise_mask
from dev.artwork.geometry import (
    HEIGHT,
    WIDTH,
    Points,
    build_leaf,
    build_spline,
    format_points,
    sample_ellipse,
)

SAND_COLOUR = "#f8e7c4"


def draw_seascape(canvas: Canvas, horizon: float, cloud_count: int = 4) -> None:
    """Draw the sky above a lagoon that becomes shallow towards the viewer."""
    draw_sky(canvas, horizon, cloud_count)
    draw_sea(canvas, horizon, canvas.palette.sea)
    draw_caustics(canvas, horizon + 110, 0.22, ("#ffffff00", "#ffffff50", "#ffffff90"))


def draw_deep_seascape(canvas: Canvas, horizon: float, cloud_count: int = 4) -> None:
    draw_sky(canvas, horizon, cloud_count)
    distant, middle, *_ = canvas.palette.sea
    draw_sea(canvas, horizon, (distant, middle, mix_colours(middle, "#0a3a86", 0.6)))


def draw_sea(canvas: Canvas, horizon: float, colours: tuple[str, ...]) -> None:
    area = f"M0 {horizon}H{WIDTH}V{HEIGHT}H0Z"
    highlight = canvas.palette.sky[-1]
    with canvas.disable_lighting():
        canvas.fill_path(area, colours)
        draw_texture(canvas, area, ("#08407860", "#08508020"), "0.003 0.035")
        draw_texture(
            canvas,
            area,
            (set_alpha(highlight, 0.55), set_alpha(highlight, 0)),
            "0.025 0.4",
            5,
            0.55,
        )
        draw_ripples(canvas, horizon, "#063c7024")
        draw_ripples(canvas, horizon, set_alpha(highlight, 0.34))
        if canvas.palette.sun_elevation is not None:
            with canvas.apply_clip(area):
                draw_sun_glitter(canvas, horizon)


def build_ripple(canvas: Canvas, x: float, horizon: float, proximity: float) -> str:
    y = horizon + 2 + proximity * (HEIGHT - horizon)
    radius = (6 + 46 * proximity) * canvas.random.uniform(0.3, 1.3)
    return build_leaf((x - radius, y), (x + radius, y), 0.05)


def draw_ripples(canvas: Canvas, horizon: float, colour: str) -> None:
    random = canvas.random
    ripples = (
        build_ripple(canvas, random.uniform(0, WIDTH), horizon, random.random() ** 2)
        for _ in range(380)
    )
    canvas.fill_path("".join(ripples), colour)


def draw_sun_glitter(canvas: Canvas, horizon: float) -> None:
    glow = canvas.palette.glow
    stops = (set_alpha(glow, 0.8), set_alpha(glow, 0.3), set_alpha(glow, 0))
    canvas.fill_ellipse(canvas.sun_x, horizon, 170, 400, Gradient(stops, None))
    path = ""
    for _ in range(330):
        proximity = 0.8 * canvas.random.random() ** 2
        x = canvas.random.gauss(canvas.sun_x, 20 + 75 * proximity)
        path += build_ripple(canvas, x, horizon, proximity)
    canvas.fill_path(path, ("#fff8dc", set_alpha(glow, 0.8), set_alpha(glow, 0.2)))


def draw_caustics(canvas: Canvas, top: float, aspect_ratio: float, paint: Paint) -> None:
    """Draw a jittered hexagonal mesh below `top`; `aspect_ratio` < 1 foreshortens its cells."""
    row_height = 46 * aspect_ratio
    row_count = int((HEIGHT - top) / row_height) + 3
    vertices = {
        (row, column): sample_ellipse(
            canvas.random,
            (column * 29 - 30, top + (row + (row + column) % 2 / 3) * row_height),
            15,
            15 * aspect_ratio,
        )
        for row in range(row_count)
        for column in range(45)
    }
    path = ""
    for (row, column), vertex in vertices.items():
        for neighbour in ((row, column + 1), (row + (row + column) % 2, column)):
            path += f"M{format_points(vertex, vertices.get(neighbour, vertex))}"
    with (
        canvas.apply_filter(build_noise_mask("0.012", 2.6, 0.3, canvas.create_seed()), 0),
        canvas.apply_filter(
            build_displacement("0.034", 6 + 44 * aspect_ratio, 1) + build_blur(0.6 + aspect_ratio),
            0,
        ),
    ):
        canvas.stroke_path(path, paint, 1.4 + 2.2 * aspect_ratio)


def draw_reef_patches(canvas: Canvas, x: float, y: float, radius_x: float, radius_y: float) -> None:
    frequency = f"0.014 {0.014 * radius_x / radius_y}"
    with canvas.apply_filter(
        build_noise_mask(frequency, 8, 0.47, canvas.create_seed()) + build_blur(1.2), 0
    ):
        canvas.fill_ellipse(
            x, y, radius_x, radius_y, Gradient(("#0a4a66a0", "#0a566c78", "#0a566c00"), None)
        )


def draw_beach(
    canvas: Canvas, shoreline: Points, colour: str = SAND_COLOUR, surf_width: float = 14
) -> None:
    """Fill from a left-to-right `shoreline` down to the bottom edge."""
    edge = build_spline(shoreline)
    area = f"{edge}V{HEIGHT + 60}H{shoreline[0][0]}Z"
    with canvas.apply_blur(surf_width * 1.6):
        canvas.stroke_path(
            edge, set_alpha(mix_colours(colour, "#b8f8e4", 0.6), 0.8), surf_width * 8
        )
    canvas.fill_path(
        area, (lighten_colour(colour, 0.15), colour, mix_colours(colour, "#c08850", 0.15))
    )
    draw_texture(canvas, area, "#8a5c341e", "0.007 0.03")
    draw_texture(canvas, area, "#8a5c3430", "0.12 0.24", threshold=0.56)
    with canvas.apply_clip(area), canvas.apply_blur(surf_width / 3):
        canvas.stroke_path(edge, "#8a64384a", surf_width * 4)
    draw_surf(canvas, edge, surf_width)


def draw_surf(canvas: Canvas, edge: str, width: float) -> None:
    with canvas.apply_filter(build_displacement("0.02 0.05", width * 1.6, 4), STROKE_FILTER_MARGIN):
        with (
            canvas.apply_filter(
                build_noise_mask("0.05 0.14", 7, 0.47, canvas.create_seed()), STROKE_FILTER_MARGIN
            ),
            canvas.apply_transform(0, -width),
        ):
            canvas.stroke_path(edge, "#ffffffd0", width * 2.6)
        canvas.stroke_path(edge, WHITE, width * 0.7)
        with canvas.apply_transform(0, -width * 3.4):
            canvas.stroke_path(edge, "#ffffffa0", width * 0.2)


def draw_distant_beach(canvas: Canvas, left: float, right: float, y: float, depth: float) -> None:
    edge = f"M{left} {y}C{left} {y + depth * 1.3} {right} {y + depth * 1.3} {right} {y}"
    with canvas.apply_clip(f"M0 {y}H{WIDTH}V{HEIGHT}H0Z"), canvas.apply_blur(depth / 3):
        canvas.stroke_path(edge, "#8ff2dcc0", depth * 1.8)
    canvas.fill_path(edge, (SAND_COLOUR, SAND_COLOUR, "#ecd0a0"))
    with canvas.apply_filter(build_displacement("0.03 0.1", 7)):
        canvas.stroke_path(edge, "#ffffffe0", 1.5 + depth / 20)
