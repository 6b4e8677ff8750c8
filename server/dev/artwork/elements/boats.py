"""Boats seen from the side. (x, y) is the centre of the waterline."""

from collections.abc import Iterator
from contextlib import contextmanager

from dev.artwork.canvas import Canvas, Gradient
from dev.artwork.colours import WHITE
from dev.artwork.elements.light import build_cylinder_paint, draw_shadow
from dev.artwork.filters import build_displacement


@contextmanager
def position_boat(canvas: Canvas, x: float, y: float, scale: float) -> Iterator[None]:
    with canvas.apply_transform(x, y, scale):
        draw_shadow(canvas, 0, 5, 135, 13)
        with canvas.add_reflection(0):
            yield
        with canvas.apply_filter(build_displacement("0.06 0.2", 8), 2):
            canvas.fill_path("M-170 3Q-20 -4 104 -1Q0 8 -170 3Z", "#ffffffc0")


def draw_sailor(canvas: Canvas, x: float, y: float, shirt_colour: str) -> None:
    with canvas.apply_transform(x, y):
        canvas.fill_path("M-4 2l-1 -14q5 -7 9 0v14Z", shirt_colour)
        canvas.stroke_path("M0 -11l4 6l7 -1", "#b87a50", 2.4)
        canvas.fill_circle(0, -19, 3.6, "#b87a50")
        canvas.fill_path("M-7 -20l3 -1q4 -7 8 0l3 1Z", "#f6dfa8")


def draw_yacht(canvas: Canvas, x: float, y: float, scale: float, jib_colour: str = WHITE) -> None:
    with position_boat(canvas, x, y, scale):
        canvas.stroke_path("M-102 -22L6 -282L114 -28", "#56617890", 0.8)
        canvas.fill_path("M2 -276Q-62 -180 -88 -54L2 -50Z", Gradient((WHITE, "#fffdf6", "#cfd8e8")))
        canvas.stroke_path("M-30 -220L2 -216M-55 -165L2 -160M-74 -110L2 -104", "#8a96b050", 1)
        canvas.fill_path(
            "M12 -262Q104 -160 110 -34Q64 -52 18 -44Q40 -150 12 -262Z",
            build_cylinder_paint(jib_colour),
        )
        canvas.stroke_path("M5 -24V-284M5 -48L-90 -52", "#7d8496", 3)
        draw_sailor(canvas, -80, -20, "#e8543c")
        draw_sailor(canvas, -63, -20, "#f6c453")
        canvas.fill_path("M-48 -20l5 -17H26l30 15Z", (WHITE, "#d6deea"))
        canvas.stroke_path("M-34 -30h16M-10 -30h16M14 -30h12", "#22385a", 4)
        canvas.fill_path("M-106 -21Q10 -20 118 -29Q106 -8 90 1H-96Z", (WHITE, WHITE, "#bccadf"))
        canvas.stroke_path("M-97 -4H96", "#1c3f86", 3.5)


def draw_dhow(canvas: Canvas, x: float, y: float, scale: float) -> None:
    sail = "M-92 -286Q30 -190 128 -52Q10 -82 -98 -46Q-50 -160 -92 -286Z"
    with position_boat(canvas, x, y, scale):
        canvas.stroke_path("M4 -16L22 -196", "#54361f", 5)
        canvas.stroke_path("M-98 -46L-104 -32M128 -52L122 -38M-92 -286L-110 -38", "#54361fa0", 1)
        canvas.fill_path(sail, Gradient(("#fffdf4", "#fdf0d4", "#d6b88e"), (1, 0.7)))
        with canvas.apply_clip(sail):
            canvas.stroke_path(
                "".join(f"M{seam} -290q44 130 0 250" for seam in range(-76, 120, 22)),
                "#a07c4c48",
                1,
            )
        canvas.stroke_path("M-98 -291Q30 -192 134 -44", "#6a4426", 3.5)
        draw_sailor(canvas, -76, -26, WHITE)
        draw_sailor(canvas, 46, -22, "#e8543c")
        canvas.fill_path("M-114 -36Q0 -10 132 -42L88 1H-96Z", ("#a86a38", "#7a4626", "#42281c"))
        canvas.stroke_path("M-112 -34Q0 -9 130 -41", "#f2dfba", 3)
        canvas.stroke_path("M-108 -26Q0 -3 119 -32", "#1f8fa8", 3)


def draw_fishing_boat(canvas: Canvas, x: float, y: float, scale: float, colour: str) -> None:
    with position_boat(canvas, x, y, scale):
        canvas.fill_path("M-100 -38Q0 -54 108 -50Q0 -10 -100 -38Z", ("#c89660", "#6a4428"))
        canvas.stroke_path("M-52 -43l10 12M2 -47l10 16M52 -48l8 11", "#ecd0a0", 6)
        canvas.fill_path(
            "M-102 -38Q0 -18 110 -50Q102 -14 78 1H-82Q-100 -14 -102 -38Z", (WHITE, WHITE, "#b9c6da")
        )
        canvas.stroke_path("M-99 -35Q0 -16 107 -47", colour, 8)
        canvas.stroke_path("M-83 -2H80M108 -48l3 -14", colour, 5)
