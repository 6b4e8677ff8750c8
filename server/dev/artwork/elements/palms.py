"""Palms, built leaflet by leaflet."""

import math

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import darken_colour, mix_colours
from dev.artwork.elements.light import draw_shadow
from dev.artwork.geometry import (
    Point,
    build_leaf,
    build_polygon,
    format_points,
    interpolate_point,
    move_point,
)

FROND_COLOURS = ("#0f4a38", "#17653f", "#2b8444", "#4fa347", "#7dbb4c")
LEAFLET_COUNT = 30


def draw_frond(
    canvas: Canvas, origin: Point, degrees: float, length: float, colour: str, droop: float = 0.5
) -> None:
    """`droop` is the fall of the tip under gravity, as a ratio of `length`."""
    spine = [origin]
    sides = {-1: "", 1: ""}
    for index in range(1, LEAFLET_COUNT + 1):
        ratio = index / LEAFLET_COUNT
        x, y = move_point(origin, degrees, length * (ratio - 0.12 * ratio**3))
        y += droop * length * ratio**2.3
        heading = math.degrees(math.atan2(y - spine[-1][1], x - spine[-1][0]))
        spine.append((x, y))
        size = length * 0.23 * math.sin(math.pi * (0.04 + 0.84 * ratio)) ** 0.8
        for side in sides:
            spread = 64 - 36 * ratio + canvas.random.uniform(-6, 6)
            tip_x, tip_y = move_point((x, y), heading + side * spread, size)
            sides[side] += build_leaf((x, y), (tip_x, tip_y + size * droop * 0.9), 0.105)
    canvas.fill_path(sides[1], darken_colour(colour, 0.2))
    canvas.fill_path(sides[-1], colour)
    canvas.stroke_path(
        f"M{format_points(*spine)}", mix_colours(colour, "#d8e07a", 0.4), length / 110
    )


def draw_trunk(canvas: Canvas, base: Point, crown: Point, width: float) -> None:
    control = (base[0] + (crown[0] - base[0]) * 0.8, base[1] + (crown[1] - base[1]) * 0.4)
    left_edge, right_edge, rings = [], [], ""
    for index in range(35):
        ratio = index / 34
        start, end = (
            interpolate_point(base, control, ratio),
            interpolate_point(control, crown, ratio),
        )
        centre = interpolate_point(start, end, ratio)
        heading = math.degrees(math.atan2(end[1] - start[1], end[0] - start[0]))
        # The normal starts horizontal, so that a leaning trunk stands flat on the ground.
        normal = (heading + 90) * min(1, ratio * 6)
        radius = width * (0.52 - 0.2 * ratio + 0.4 * (1 - ratio) ** 10)
        left_edge.append(move_point(centre, normal, -radius))
        right_edge.append(move_point(centre, normal, radius))
        ring_control = (centre[0], centre[1] + radius * 0.5)
        rings += f"M{format_points(left_edge[-1])}Q{format_points(ring_control, right_edge[-1])}"
    axis = [
        interpolate_point(left, right, 0.55)
        for left, right in zip(left_edge, right_edge, strict=True)
    ]
    canvas.fill_path(build_polygon(left_edge + right_edge[::-1]), ("#7a5638", "#b08a62", "#a58260"))
    canvas.fill_path(build_polygon(axis + right_edge[::-1]), "#2e1c2058")
    canvas.stroke_path(rings, "#3c261c58", width / 14)


def draw_palm(canvas: Canvas, base: Point, crown: Point, frond_length: float) -> None:
    random = canvas.random
    draw_shadow(
        canvas, base[0] + frond_length * 0.2, base[1], frond_length * 0.5, frond_length * 0.06
    )
    draw_trunk(canvas, base, crown, frond_length * 0.125)
    layers = ((48, 128, -70, -150), (15, 165, -110, -35), (-12, 195, -88), (-55, -132), (-28, -160))
    for colour, angles in zip(FROND_COLOURS, layers, strict=True):
        for angle in angles:
            length = frond_length * random.uniform(0.88, 1.1) * (0.66 if 30 < angle < 150 else 1)
            draw_frond(
                canvas,
                crown,
                angle + random.uniform(-9, 9),
                length,
                colour,
                random.uniform(0.3, 0.48),
            )
    with canvas.apply_transform(*crown, frond_length / 200):
        for x, y in ((-10, 11), (10, 12), (0, 20)):
            canvas.fill_circle(x, y, 9, Gradient(("#a9a040", "#4c3a1e"), (0.8, 1)))


def draw_palm_row(
    canvas: Canvas, left: float, right: float, y: float, height: float, count: int
) -> None:
    random = canvas.random
    for index in range(count):
        x = left + (right - left) * (index + random.uniform(0.15, 0.85)) / count
        crown = (x + height * random.uniform(-0.2, 0.2), y - height * random.uniform(0.75, 1.15))
        draw_palm(canvas, (x, y), crown, height * 0.46)
