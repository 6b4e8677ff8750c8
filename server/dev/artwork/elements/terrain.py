"""Mountains, cliffs, boulders and dunes."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import (
    WHITE,
    darken_colour,
    lighten_colour,
    mix_colours,
    set_alpha,
)
from dev.artwork.elements.light import draw_shadow, draw_texture
from dev.artwork.filters import build_displacement, build_relief
from dev.artwork.geometry import (
    HEIGHT,
    WIDTH,
    Points,
    build_polygon,
    build_spline,
    interpolate_point,
    roughen_polyline,
    sample_ellipse,
)


def draw_mountains(canvas: Canvas, profile: Points, base: float, colour: str, haze: float) -> None:
    ridge = roughen_polyline(canvas.random, profile, 0.15)
    outline = build_polygon([*ridge, (profile[-1][0], base), (profile[0][0], base)])
    relief = build_relief("0.016 0.011", 0.3 * (1 - haze) ** 2, canvas.create_seed())
    step = (len(ridge) - 1) // (len(profile) - 1)
    with canvas.apply_haze(haze), canvas.apply_clip(outline):
        with canvas.apply_filter(relief, 0.05):
            canvas.fill_path(outline, colour)
        for index in range(len(profile) - 1):
            if profile[index][1] < profile[index + 1][1]:
                draw_shaded_slope(
                    canvas, ridge[index * step : (index + 1) * step + 1], base, colour
                )
        with canvas.apply_haze(1):
            canvas.fill_path(
                outline, ("#ffffff00", "#ffffff10", set_alpha(WHITE, 0.15 + haze * 0.6))
            )


def draw_shaded_slope(canvas: Canvas, slope: Points, base: float, colour: str) -> None:
    peak, saddle = slope[0], slope[-1]
    height = base - peak[1]
    spur = [
        (peak[0] + height * 0.35, base),
        (peak[0] - height * 0.06, peak[1] + height * 0.4),
        peak,
    ]
    foot = (saddle[0] + (base - saddle[1]) * 0.9, base)
    edge = roughen_polyline(canvas.random, [saddle, foot, *spur], 0.3)
    shadow = darken_colour(colour, 0.65)
    canvas.fill_path(
        build_polygon([*slope, *edge]), (set_alpha(shadow, 0.62), set_alpha(shadow, 0.25))
    )


def draw_cliff(canvas: Canvas, corners: Points, colour: str) -> None:
    """Draw a faceted rock face inside the polygon `corners`."""
    random = canvas.random
    edge = roughen_polyline(random, corners, 0.14, 3)
    outline = build_polygon(edge)
    with (
        canvas.apply_filter(build_relief("0.02 0.012", 0.3, canvas.create_seed()), 0.1),
        canvas.apply_clip(outline),
    ):
        canvas.fill_path(outline, (lighten_colour(colour, 0.2), colour, darken_colour(colour, 0.2)))
        for index in range(46):
            x, y = interpolate_point(random.choice(edge), random.choice(edge), random.random())
            width, height = random.uniform(14, 48), random.uniform(50, 150)
            facet = [
                (x, y - height / 2),
                (x + width, y - height / 4),
                (x + width * 0.7, y + height),
                (x - 4, y + height / 2),
            ]
            tone = darken_colour(colour, 0.6) if index % 2 else lighten_colour(colour, 0.35)
            canvas.fill_path(
                build_polygon(roughen_polyline(random, facet, 0.15, 2)),
                (set_alpha(tone, 0.6), set_alpha(tone, 0.05)),
            )
        canvas.fill_path(outline, (*["#20284000"] * 12, "#20284090"))


def draw_boulder(
    canvas: Canvas, x: float, y: float, width: float, height: float, colour: str
) -> None:
    random = canvas.random
    unit_outline = (
        (-0.44, -0.04),
        (-0.5, -0.42),
        (-0.3, -0.88),
        (0.08, -1),
        (0.4, -0.72),
        (0.5, -0.1),
    )
    points = [
        sample_ellipse(random, (x + u * width, y + v * height), width * 0.08, height * 0.07)
        for u, v in unit_outline
    ]
    outline = build_spline([*points, (x, y + height * 0.03)], is_closed=True)
    tones = (
        lighten_colour(colour, 0.45),
        lighten_colour(colour, 0.12),
        darken_colour(colour, 0.3),
        darken_colour(colour, 0.7),
    )
    draw_shadow(canvas, x + width * 0.1, y, width * 0.7, width * 0.09)
    with canvas.apply_filter(build_relief("0.017 0.006", 0.22, canvas.create_seed()), 0.1):
        canvas.fill_path(outline, Gradient(tones, (0.9, 0.8)))


def draw_rocks(canvas: Canvas, x: float, y: float, radius: float, colour: str) -> None:
    """Draw a cluster of boulders with foam around it."""
    with canvas.apply_filter(build_displacement("0.03 0.2", 22), 0.8):
        canvas.fill_ellipse(x, y + 2, radius * 1.25, radius * 0.13, "#ffffffa8")
    positions = [sample_ellipse(canvas.random, (x, y), radius, radius * 0.1) for _ in range(7)]
    for rock_x, rock_y in sorted(positions, key=lambda position: position[1]):
        width = radius * 0.75 - abs(rock_x - x) * 0.45
        draw_boulder(canvas, rock_x, rock_y, width, width * canvas.random.uniform(0.4, 0.7), colour)


def draw_dune(canvas: Canvas, x: float, y: float, scale: float, colour: str) -> None:
    """Draw a dune whose summit is at (x, y)."""
    lee_slope = "C120 20 300 170 900 230"
    outline = f"M-1400 330C-500 230 -230 10 0 0{lee_slope}L1800 330V1400H-1400Z"
    shadow = darken_colour(mix_colours(colour, "#b8502c", 0.35), 0.38)
    with canvas.apply_transform(x, y, scale):
        canvas.fill_path(
            outline, (lighten_colour(colour, 0.28), *[mix_colours(colour, "#c8702c", 0.22)] * 4)
        )
        with canvas.apply_clip(outline), canvas.apply_filter(build_displacement("0.012", 44, 2), 0):
            ripples = "".join(f"M-800 {row * 13 + 90}q700 -130 1500 90" for row in range(26))
            canvas.stroke_path(ripples, (set_alpha(shadow, 0.03), set_alpha(shadow, 0.26)), 2.4)
        crest = "Q500 330 -60 330C230 230 190 170 70 120S60 40 0 0Z"
        canvas.fill_path(
            f"M0 0{lee_slope}{crest}",
            (set_alpha(shadow, 0.9), set_alpha(shadow, 0.6), set_alpha(shadow, 0)),
        )


def draw_ground(canvas: Canvas, top: float, colours: tuple[str, ...]) -> None:
    area = f"M0 {top}Q600 {top - 24} {WIDTH} {top}V{HEIGHT}H0Z"
    canvas.fill_path(area, colours)
    draw_texture(canvas, area, set_alpha(darken_colour(colours[-1], 0.45), 0.4), "0.008 0.07")
