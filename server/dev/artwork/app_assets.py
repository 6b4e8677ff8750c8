"""The images bundled with the app: its icons and the Home header."""

from pathlib import Path

from dev.artwork.canvas import Canvas
from dev.artwork.colours import WHITE
from dev.artwork.palettes import NOON
from dev.artwork.rasterizer import rasterize_documents
from dev.artwork.scenes.overwater_villas import draw_home_lagoon
from dev.artwork.variant import Variant

BRAND_BLUE = "#2158e8"
ICON_SIZE = 1024
HERO_SIZE = (1170, 1000)
HERO_VIEW_BOX = "132 0 936 800"
# Android may mask an adaptive icon down to a centred circle of 66/108 of its width.
ADAPTIVE_ICON_SCALE = 0.74


def build_icon(scale: float, jib_colour: str, background: str = "#00000000") -> str:
    canvas = Canvas(NOON, seed="icon")
    canvas.fill_rect(0, 0, ICON_SIZE, ICON_SIZE, background)
    shapes = (
        ("M-42 -330C150 -230 262 -60 268 128Q110 84 -42 134Q30 -100 -42 -330Z", WHITE),
        ("M-88 -190Q-50 -20 -104 150Q-190 172 -284 150Q-160 10 -88 -190Z", jib_colour),
        ("M-270 218C-90 268 70 130 286 196C200 208 130 290 -30 304Q-190 314 -270 218Z", WHITE),
    )
    with canvas.apply_transform(ICON_SIZE / 2, ICON_SIZE / 2, scale):
        for path, colour in shapes:
            canvas.fill_path(path, colour)
            canvas.stroke_path(path, colour, 14)
    return canvas.serialize_svg(f"0 0 {ICON_SIZE} {ICON_SIZE}")


def write_app_assets(output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    icons = {
        "icon.png": build_icon(1, "#b9d0ff", BRAND_BLUE),
        "adaptive-icon.png": build_icon(ADAPTIVE_ICON_SCALE, "#b9d0ff"),
        "monochrome-icon.png": build_icon(ADAPTIVE_ICON_SCALE, WHITE),
        "splash-icon.png": build_icon(1.25, WHITE),
    }
    images = rasterize_documents(list(icons.values()), ICON_SIZE, ICON_SIZE)
    for name, image in zip(icons, images, strict=True):
        # The App Store rejects an icon that has an alpha channel.
        mode = "RGB" if name == "icon.png" else "RGBA"
        image.convert(mode).save(output_directory / name, optimize=True)

    document = Variant(draw_home_lagoon, NOON).build_svg("home-hero", HERO_VIEW_BOX)
    [hero] = rasterize_documents([document], *HERO_SIZE)
    hero.convert("RGB").save(output_directory / "home-hero.webp", quality=80, method=6)
