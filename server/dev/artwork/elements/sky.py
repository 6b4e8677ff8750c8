"""Sky, sun, moon, clouds and birds."""

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import WHITE, mix_colours, set_alpha
from dev.artwork.elements.light import draw_glow, draw_texture
from dev.artwork.filters import build_blur, build_displacement
from dev.artwork.geometry import HEIGHT, WIDTH, sample_ellipse


def draw_sky(canvas: Canvas, horizon: float, cloud_count: int = 4) -> None:
    palette, random = canvas.palette, canvas.random
    has_sun_or_moon = palette.sun_elevation is not None or palette.has_stars
    area = f"M0 0H{WIDTH}V{horizon}H0Z"
    with canvas.disable_lighting():
        canvas.fill_rect(0, 0, WIDTH, HEIGHT, palette.sky[-1])
        canvas.fill_path(area, palette.sky)
        if palette.has_stars:
            draw_night_sky(canvas, horizon)
        cirrus = tuple(set_alpha(palette.cloud[0], alpha) for alpha in (0.1, 0.5, 0.6, 0.1))
        draw_texture(canvas, area, cirrus, "0.0022 0.015", 3.6, 0.51)
        draw_sun(canvas, horizon)
        for index in range(cloud_count):
            x = (index + random.uniform(0.15, 0.85)) * WIDTH / cloud_count
            elevation = random.uniform(0.3, 0.55) if index % 2 else random.uniform(0.05, 0.14)
            if not has_sun_or_moon or abs(x - canvas.sun_x) > 260:
                draw_cumulus(canvas, x, horizon * (1 - elevation), random.uniform(110, 190))


def draw_sun(canvas: Canvas, horizon: float) -> None:
    palette = canvas.palette
    if palette.sun_elevation is None:
        draw_glow(canvas, canvas.sun_x, horizon + 60, 520, palette.glow, 0.5)
        return
    y = horizon - palette.sun_elevation
    draw_glow(canvas, canvas.sun_x, y, 480, palette.glow, 0.9)
    draw_glow(canvas, canvas.sun_x, y, 150, "#fff6d8", 1)
    canvas.fill_circle(canvas.sun_x, y, 38, ("#fffdf0", "#fff0be"))


def draw_night_sky(canvas: Canvas, horizon: float) -> None:
    random = canvas.random
    for _ in range(110):
        ratio = random.random()
        colour = set_alpha(WHITE, 0.9 * (1 - ratio))
        canvas.fill_circle(
            random.uniform(0, WIDTH), ratio * horizon * 0.7, random.uniform(0.7, 1.7), colour
        )
    with canvas.apply_transform(canvas.sun_x, 165, 1, -25):
        draw_glow(canvas, 0, 0, 120, "#cdd6ff", 0.35)
        canvas.fill_path("M0 -27A27 27 0 1 0 0 27A34 34 0 0 1 0 -27Z", "#fff8e4")


def draw_cumulus(canvas: Canvas, x: float, y: float, radius: float) -> None:
    top_colour, base_colour = canvas.palette.cloud
    height = radius * (0.24 if canvas.palette.has_lamps else 0.52)
    with canvas.apply_filter(build_displacement("0.035", 22, 4) + build_blur(1.2), 0.4):
        canvas.fill_ellipse(x, y - height * 0.18, radius * 0.95, height * 0.22, base_colour)
        for index in range(46):
            offset = canvas.random.uniform(-1, 1)
            altitude = 1 - index / 46
            envelope = 1.08 - abs(offset)
            size = height * (0.1 + 0.32 * envelope * canvas.random.uniform(0.5, 1))
            lit_colour = mix_colours(base_colour, top_colour, min(1, 0.55 + altitude))
            paint = Gradient(
                (lit_colour, mix_colours(base_colour, top_colour, altitude * 0.7)), (0.4, 1)
            )
            centre_y = y - size * 0.8 - altitude * envelope * height * 0.8
            canvas.fill_ellipse(x + offset * radius, centre_y, size + radius * 0.08, size, paint)
        canvas.fill_ellipse(x, y - 3, radius * 1.25, height * 0.1, set_alpha(base_colour, 0.75))


def draw_birds(canvas: Canvas, x: float, y: float, count: int = 5) -> None:
    random = canvas.random
    for _ in range(count):
        position = sample_ellipse(random, (x, y), 110, 45)
        with canvas.apply_transform(*position, random.uniform(0.5, 1), random.uniform(-20, 20)):
            canvas.fill_path("M-17 -3Q-7 -10 0 0Q7 -11 18 -5Q7 -6 0 4Q-7 -5 -17 -3Z", "#2d3a58d0")
