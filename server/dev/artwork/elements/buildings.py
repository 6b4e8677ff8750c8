"""Masonry: houses, domes, towers and hillside villages."""

from collections.abc import Sequence
from dataclasses import dataclass

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import darken_colour, lighten_colour
from dev.artwork.elements.light import build_cylinder_paint
from dev.artwork.elements.plants import draw_hedge
from dev.artwork.geometry import Points, build_arch, get_profile_y, sample_ellipse


@dataclass(frozen=True)
class HouseStyle:
    wall_colours: Sequence[str]
    trim_colour: str
    floor_counts: Sequence[int] = (1, 1, 2)
    roof_colour: str | None = None
    dome_colour: str | None = None


WHITEWASHED = HouseStyle(("#ffffff", "#fffaf2", "#ffffff", "#fbeedd"), "#1f5fc8")
PASTEL = HouseStyle(
    ("#f6c453", "#ee8a62", "#f7b3a4", "#fff0d4", "#dd5f4c", "#f9d98c", "#a9d3d6"),
    "#2c6650",
    (2, 3, 3),
    "#c25a38",
)


def draw_glazing(canvas: Canvas, path: str, lamp_probability: float = 0.7) -> None:
    if canvas.palette.has_lamps and canvas.random.random() < lamp_probability:
        with canvas.disable_lighting():
            canvas.stroke_path(path, "#ffb0501c", 17)
            canvas.stroke_path(path, "#ffc06030", 8)
            canvas.fill_path(path, ("#ffe6a2", "#ffb452"))
    else:
        canvas.fill_path(path, ("#1c3150", "#3a6a8c"))


def draw_block(canvas: Canvas, radius: float, height: float, colour: str, y: float = 0) -> None:
    """Draw a lit facade centred on x = 0, with its shaded side wall on the right."""
    side = f"M{radius - 1} {y}v{-height}l{radius * 0.5} 3V{y}Z"
    canvas.fill_path(side, (darken_colour(colour, 0.32), darken_colour(colour, 0.48)))
    canvas.fill_rect(
        -radius, y - height, radius * 2, height, (colour, colour, darken_colour(colour, 0.16)), 1.5
    )


def draw_dome(canvas: Canvas, y: float, radius: float, colour: str) -> None:
    tones = (lighten_colour(colour, 0.35), colour, darken_colour(colour, 0.55))
    canvas.stroke_path(f"M0 {y}v{-radius * 1.35}", "#f2e6cc", radius / 14)
    canvas.fill_path(build_arch(0, y, radius * 2, radius * 1.08), Gradient(tones, (1, 0.6)))
    canvas.fill_rect(
        -radius * 1.06,
        y - radius * 0.06,
        radius * 2.12,
        radius * 0.12,
        build_cylinder_paint("#fffaf2"),
        2,
    )


def draw_house(canvas: Canvas, x: float, y: float, scale: float, style: HouseStyle) -> None:
    random = canvas.random
    colour, floor_count = random.choice(style.wall_colours), random.choice(style.floor_counts)
    bay_count = random.choice((2, 2, 3))
    radius, height = bay_count * 13 + 7, floor_count * 32 + 16
    with canvas.apply_transform(x, y, scale):
        if style.dome_colour and random.random() < 0.25:
            draw_dome(canvas, -height, 23, style.dome_colour)
        draw_block(canvas, radius, height + 22, colour, 22)
        canvas.fill_rect(-radius, 3 - height, radius * 2, 2.5, "#28305824")
        if style.roof_colour:
            roof = f"M{-radius - 4} {3 - height}l16 -15H{radius}L{radius * 1.5 + 3} {5 - height}Z"
            canvas.fill_path(roof, build_cylinder_paint(style.roof_colour))
        door_index = random.randrange(bay_count)
        for index in range(floor_count * bay_count):
            floor, bay = divmod(index, bay_count)
            bay_x = (bay - (bay_count - 1) / 2) * 26
            if index == door_index:
                canvas.fill_path(
                    build_arch(bay_x, -2, 14, 28),
                    (darken_colour(style.trim_colour, 0.4), style.trim_colour),
                )
            elif random.random() < 0.85:
                draw_window(canvas, bay_x, -15 - floor * 32, style.trim_colour)


def draw_window(canvas: Canvas, x: float, y: float, shutter_colour: str) -> None:
    with canvas.apply_transform(x, y):
        draw_glazing(canvas, "M-4.5 0v-15h9v15Z")
        canvas.fill_path("M-8.5 0v-15h4v15ZM4.5 0v-15h4v15Z", shutter_colour)
        canvas.fill_rect(-9, 0, 18, 2, "#28305838")
        if canvas.random.random() < 0.25:
            canvas.stroke_path("M-11 4v-8h22v8ZM-5.5 4v-8M0 4v-8M5.5 4v-8", "#39384a", 0.9)


def draw_house_row(
    canvas: Canvas, left: int, right: int, y: float, scale: float, style: HouseStyle
) -> None:
    for x in range(left, right, int(88 * scale)):
        draw_house(
            canvas, *sample_ellipse(canvas.random, (x, y), 14 * scale, 9 * scale), scale, style
        )


def draw_village(
    canvas: Canvas, profile: Points, base: int, scale: float, style: HouseStyle
) -> None:
    """Stack rows of houses from the hillside's `profile` down to y = `base`."""
    random = canvas.random
    row_height = int((18 + 17 * max(style.floor_counts)) * scale)
    for y in reversed(range(base, int(min(y for _, y in profile)), -row_height)):
        for column_x in range(int(profile[0][0]), int(profile[-1][0]), int(88 * scale)):
            x, house_y = sample_ellipse(random, (column_x, y), 30 * scale, 14 * scale)
            if house_y < max(get_profile_y(profile, x + side * 38 * scale) for side in (-1, 1)):
                continue
            draw_house(canvas, x, house_y, scale, style)
            if y == base or random.random() < 0.35:
                hedge = [
                    (x - 36 * scale, house_y + 19 * scale),
                    (x + 56 * scale, house_y + 19 * scale),
                ]
                draw_hedge(canvas, hedge, 20 * scale, 0.25)


def draw_battlements(canvas: Canvas, left: int, right: int, y: float, colour: str) -> None:
    merlons = "".join(f"M{x} {y + 1}v-10l6 -5l6 5v10Z" for x in range(left, right - 11, 18))
    canvas.fill_path(merlons, colour)


def draw_church(
    canvas: Canvas, x: float, y: float, scale: float, wall_colour: str, dome_colour: str
) -> None:
    with canvas.apply_transform(x, y, scale):
        canvas.fill_rect(-48, -122, 96, 50, build_cylinder_paint(wall_colour))
        draw_dome(canvas, -122, 48, dome_colour)
        canvas.stroke_path("M0 -176v-22M-7 -191h14", "#fffaf2", 3.4)
        draw_glazing(
            canvas,
            "".join(build_arch(bay, -88, 10 - abs(bay) / 10, 22) for bay in (-36, -13, 13, 36)),
        )
        with canvas.apply_transform(-88, 0):
            canvas.fill_path(build_arch(0, -138, 30, 20), wall_colour)
            draw_block(canvas, 24, 180, wall_colour, 40)
            for bell_x, bell_y in ((0, -112), (-10, -76), (10, -76)):
                canvas.fill_path(
                    build_arch(bell_x, bell_y, 14, 25), darken_colour(wall_colour, 0.75)
                )
                canvas.fill_path(f"M{bell_x - 5} {bell_y - 7}q2 -12 5 -12t5 12Z", "#e0ac52")
        draw_block(canvas, 60, 118, wall_colour, 40)
        canvas.fill_rect(-60, -72, 120, 3, "#28305824")
        canvas.fill_path(build_arch(0, 0, 36, 56), darken_colour(wall_colour, 0.18))
        canvas.fill_path(build_arch(0, 0, 27, 50), darken_colour(dome_colour, 0.2))
        canvas.stroke_path("M0 0v-49M-20 2h40M-24 7h48", "#20284850", 1.3)
        draw_glazing(canvas, build_arch(-39, -24, 11, 25) + build_arch(39, -24, 11, 25), 1)
