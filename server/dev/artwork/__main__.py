"""Renders the artwork. Run `uv run python -m dev.artwork --help` from server/."""

import math
from argparse import ArgumentParser
from pathlib import Path

from PIL import Image

from dev.artwork.app_assets import write_app_assets
from dev.artwork.geometry import HEIGHT, WIDTH
from dev.artwork.rasterizer import rasterize_documents
from dev.artwork.scenes import list_scene_names, load_variants

PROJECT_DIRECTORY = Path(__file__).resolve().parents[3]
PICTURE_DIRECTORY = PROJECT_DIRECTORY / "server" / "dev" / "pictures"
ASSET_DIRECTORY = PROJECT_DIRECTORY / "src" / "assets"
CONTACT_SHEET_PATH = PROJECT_DIRECTORY / "output" / "contact-sheet.jpg"
APP_ASSETS_TARGET = "app-assets"
WEBP_QUALITY = 82
SHEET_COLUMN_COUNT = 4
THUMBNAIL_SIZE = (480, 320)


def write_scene(scene_name: str) -> list[Path]:
    documents = {
        PICTURE_DIRECTORY / f"{scene_name}-{number}.webp": variant.build_svg(
            f"{scene_name}-{number}"
        )
        for number, variant in enumerate(load_variants(scene_name), start=1)
    }
    images = rasterize_documents(list(documents.values()), WIDTH, HEIGHT)
    PICTURE_DIRECTORY.mkdir(exist_ok=True)
    for path, image in zip(documents, images, strict=True):
        image.convert("RGB").save(path, quality=WEBP_QUALITY)
    return list(documents)


def write_contact_sheet(picture_paths: list[Path]) -> None:
    width, height = THUMBNAIL_SIZE
    row_count = math.ceil(len(picture_paths) / SHEET_COLUMN_COUNT)
    sheet = Image.new("RGB", (width * SHEET_COLUMN_COUNT, height * row_count), "white")
    for index, path in enumerate(picture_paths):
        row, column = divmod(index, SHEET_COLUMN_COUNT)
        with Image.open(path) as picture:
            sheet.paste(picture.resize(THUMBNAIL_SIZE), (column * width, row * height))
    CONTACT_SHEET_PATH.parent.mkdir(exist_ok=True)
    sheet.save(CONTACT_SHEET_PATH, quality=90)


def main() -> None:
    known_targets = [APP_ASSETS_TARGET, *list_scene_names()]
    parser = ArgumentParser(prog="python -m dev.artwork", description="Render the artwork.")
    parser.add_argument(
        "--only",
        nargs="+",
        choices=known_targets,
        default=known_targets,
        metavar="TARGET",
        help="render only these targets: %(choices)s",
    )
    parser.add_argument(
        "--contact-sheet", action="store_true", help="also write output/contact-sheet.jpg"
    )
    arguments = parser.parse_args()

    picture_paths: list[Path] = []
    for target in arguments.only:
        if target == APP_ASSETS_TARGET:
            write_app_assets(ASSET_DIRECTORY)
        else:
            picture_paths += write_scene(target)
        print(f"Rendered {target}")
    if arguments.contact_sheet and picture_paths:
        write_contact_sheet(picture_paths)


if __name__ == "__main__":
    main()
