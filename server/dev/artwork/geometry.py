"""Builds SVG path data and point sequences."""

import math
from collections.abc import Sequence
from itertools import pairwise
from random import Random

Point = tuple[float, float]
Points = Sequence[Point]

WIDTH = 1200
HEIGHT = 800


def format_points(*points: Point) -> str:
    return " ".join(f"{x:.1f} {y:.1f}" for x, y in points)


def build_polygon(points: Points) -> str:
    return f"M{format_points(*points)}Z"


def build_spline(points: Points, *, is_closed: bool = False) -> str:
    """Return a Catmull-Rom spline through `points`."""
    padded = [points[-1], *points, *points[:2]] if is_closed else [points[0], *points, points[-1]]
    path = f"M{format_points(points[0])}"
    for index in range(len(padded) - 3):
        before, start, end, after = padded[index : index + 4]
        first = (start[0] + (end[0] - before[0]) / 6, start[1] + (end[1] - before[1]) / 6)
        second = (end[0] - (after[0] - start[0]) / 6, end[1] - (after[1] - start[1]) / 6)
        path += f"C{format_points(first, second, end)}"
    return path


def build_arch(x: float, y: float, width: float, height: float) -> str:
    radius = width / 2
    return f"M{x - radius} {y}v{radius - height}a{radius} {radius} 0 0 1 {width} 0V{y}Z"


def build_leaf(start: Point, end: Point, width_ratio: float) -> str:
    """Return a lens from `start` to `end` whose width is `width_ratio` of its length."""
    x, y = interpolate_point(start, end, 0.45)
    normal_x, normal_y = (start[1] - end[1]) * width_ratio, (end[0] - start[0]) * width_ratio
    curves = format_points((x + normal_x, y + normal_y), end, (x - normal_x, y - normal_y), start)
    return f"M{format_points(start)}Q{curves}Z"


def interpolate_point(start: Point, end: Point, ratio: float) -> Point:
    return start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio


def move_point(point: Point, degrees: float, distance: float) -> Point:
    angle = math.radians(degrees)
    return point[0] + math.cos(angle) * distance, point[1] + math.sin(angle) * distance


def get_profile_y(profile: Points, x: float) -> float:
    """Return the y of a left-to-right polyline at `x`, clamped to its end points."""
    for start, end in pairwise(profile):
        if x <= end[0]:
            return interpolate_point(start, end, max(0, (x - start[0]) / (end[0] - start[0])))[1]
    return profile[-1][1]


def roughen_polyline(random: Random, points: Points, roughness: float, depth: int = 4) -> Points:
    """Apply midpoint displacement `depth` times."""
    for _ in range(depth):
        subdivided = [points[0]]
        for start, end in pairwise(points):
            offset = math.dist(start, end) * roughness * random.random()
            middle = interpolate_point(start, end, 0.5)
            subdivided += [move_point(middle, random.uniform(0, 360), offset), end]
        points = subdivided
    return points


def sample_ellipse(random: Random, centre: Point, radius_x: float, radius_y: float) -> Point:
    x, y = move_point((0, 0), random.uniform(0, 360), math.sqrt(random.random()))
    return centre[0] + x * radius_x, centre[1] + y * radius_y
