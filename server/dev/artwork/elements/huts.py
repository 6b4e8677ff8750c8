"""Timber and thatch: villas, jetties and beach furniture."""

from itertools import pairwise

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import WHITE, lighten_colour
from dev.artwork.elements.buildings import draw_glazing
from dev.artwork.elements.light import (
    build_cylinder_paint,
    draw_glow,
    draw_lantern,
    draw_shadow,
)
from dev.artwork.geometry import Point, build_polygon, format_points, interpolate_point

WOOD_COLOUR = "#b9834f"
DARK_WOOD_COLOUR = "#5c3d2a"


def draw_thatch(
    canvas: Canvas, y: float, radius: float, height: float, ridge_radius: float = 2
) -> None:
    """Draw a thatched roof centred on x = 0, with its eaves at `y`."""
    random = canvas.random
    outline = (
        f"M{-radius} {y}Q0 {y + radius * 0.12} {radius} {y}"
        f"L{ridge_radius} {y - height}H{-ridge_radius}Z"
    )
    canvas.fill_path(outline, Gradient(("#e2b872", "#ecc888", "#c0904f", "#84603c")))
    for colour in ("#6a462648", "#fbe2a870", "#b0834ab0"):
        path = ""
        for _ in range(130):
            offset, ratio = random.uniform(-1, 1), random.choice((0.35, 0.58, 0.8, 1.03, 1.03))
            top, eave = (
                (offset * ridge_radius, y - height),
                (offset * radius, y + radius * 0.06 * (1 - offset**2)),
            )
            tip = interpolate_point(top, eave, ratio + random.uniform(0, 0.05))
            path += f"M{format_points(interpolate_point(top, eave, ratio - 0.17), tip)}"
        canvas.stroke_path(path, colour, 1.3)


def draw_villa(canvas: Canvas, x: float, y: float, scale: float) -> None:
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 10, 2, 170, 15)
        with canvas.add_reflection(0):
            canvas.stroke_path(
                "".join(f"M{post} -40v34" for post in range(-92, 120, 45)), "#3c2a24", 4
            )
            canvas.stroke_path(
                "".join(f"M{post} -40v41" for post in range(-114, 120, 45)), "#6e4a30", 5.5
            )
            canvas.fill_rect(-78, -124, 124, 80, ("#8a5a36", "#dba869", "#e2b478"))
            canvas.fill_rect(46, -124, 48, 80, ("#553626", "#96633c", "#9c6a42"))
            canvas.stroke_path(
                "".join(f"M-78 {row}H94" for row in range(-116, -44, 7)), "#5a361e38", 1
            )
            draw_glazing(canvas, "M-58 -104H26V-46H-58ZM60 -100h20v26h-20Z", 1)
            canvas.fill_path(
                "M-58 -104h22q-4 30 -16 38l2 20h-8ZM26 -104h-22q4 30 16 38l-2 20h8Z", "#fffaf0"
            )
            canvas.stroke_path("M-58 -46v-58H26v58M-16 -104v58", DARK_WOOD_COLOUR, 2)
            canvas.fill_rect(-126, -47, 248, 9, ("#efd0a0", "#a87648"), 1)
            canvas.stroke_path(
                "M-123 -47v-24h42v24M-102 -71v24M-123 -59h42M50 -47v-24h69v24M73 -71v24M96 -71v24",
                "#f6e6c8",
                2,
            )
            canvas.stroke_path(
                "M-44 -40l-12 44M-24 -40l-12 44M-47 -29h20M-50 -18h20M-53 -7h20", "#e6c697", 2.6
            )
            draw_thatch(canvas, -118, 124, 78, 22)
            canvas.fill_rect(-27, -200, 54, 7, "#8a6238", 3)
            if canvas.palette.has_lamps:
                draw_glow(canvas, -16, -66, 120, alpha=0.5)


def draw_jetty(
    canvas: Canvas, near: Point, far: Point, near_radius: float, far_radius: float
) -> None:
    """Draw a boardwalk in perspective; each radius is half of its width at that end."""
    sections = []
    for index in range(61):
        radius = 1 / (
            1 / far_radius + (1 / near_radius - 1 / far_radius) * (1 - (1 - index / 60) ** 1.6)
        )
        sections.append(
            (
                *interpolate_point(far, near, (radius - far_radius) / (near_radius - far_radius)),
                radius,
            )
        )
    shadow = [
        far,
        (far[0] + far_radius * 1.5, far[1] + 3),
        (near[0] + near_radius * 1.3, near[1] + 14),
        near,
    ]
    canvas.fill_path(build_polygon(shadow), "#06385048")
    for (x, y, radius), (next_x, next_y, next_radius) in pairwise(sections):
        plank = build_polygon(
            [
                (x - radius, y),
                (x + radius, y),
                (next_x + next_radius, next_y),
                (next_x - next_radius, next_y),
            ]
        )
        canvas.fill_path(plank, lighten_colour(WOOD_COLOUR, canvas.random.uniform(0.12, 0.42)))
        canvas.stroke_path(plank, "#5c3d2a90", radius / 90)
    for x, y, radius in sections[::7]:
        for side in (-1, 1):
            with canvas.apply_transform(x + side * radius * 1.04, y, radius / 100):
                canvas.fill_rect(-6, -52, 12, 88, build_cylinder_paint("#8a6040"), 3)
                if canvas.palette.has_lamps:
                    draw_lantern(canvas, 0, -51, 0.6)


def draw_lounger(canvas: Canvas, x: float, y: float, scale: float, colour: str) -> None:
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 0, 0, 74, 8)
        canvas.stroke_path(
            "M-58 -44L-28 -15H56M-24 -15l-5 15M46 -15l4 15M-46 -32L-52 0", "#8a5c38", 4
        )
        canvas.fill_path("M-60 -47l20 -5L-12 -27H52l8 10H-27Z", (WHITE, "#e6e2e0"))
        canvas.fill_path("M18 -27h20l7 10v10h-20v-10Z", colour)
        canvas.stroke_path("M-49 -44l11 -3", colour, 8)


def draw_parasol(
    canvas: Canvas, x: float, y: float, scale: float, colour: str | None = None
) -> None:
    """Draw a parasol between two loungers. With no `colour`, its canopy is thatched."""
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 22, 2, 120, 14)
        canvas.stroke_path("M0 -4V-150", "#7a5436", 5)
        for offset in (-66, 76):
            draw_lounger(canvas, offset, 6, 0.9, colour or "#1fa2b8")
        if colour is None:
            draw_thatch(canvas, -122, 92, 52)
            return
        canvas.fill_path(
            "M-98 -122Q-64 -170 0 -174Q64 -170 98 -122Q0 -108 -98 -122Z",
            build_cylinder_paint(colour),
        )
        canvas.fill_path(
            "M0 -174Q-46 -160 -62 -118L-22 -115Q-16 -155 0 -174"
            "Q16 -155 22 -115L62 -118Q46 -160 0 -174Z",
            Gradient((WHITE, "#dcdce8")),
        )
