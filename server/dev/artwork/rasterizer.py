"""Converts SVG documents to images with headless Chromium."""

import os
import shutil
import subprocess
from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import Image

CHROMIUM_NAMES = ("chromium", "chromium-browser", "google-chrome")
CHROMIUM_FLAGS = (
    "--headless",
    "--disable-gpu",
    "--disable-background-networking",
    "--disable-component-update",
    "--no-first-run",
    "--hide-scrollbars",
    "--force-device-scale-factor=1",
    "--default-background-color=00000000",
)
TIMEOUT_SECONDS = 300


def find_chromium() -> str:
    configured_path = os.environ.get("CHROMIUM_PATH")
    candidates = (configured_path,) if configured_path else CHROMIUM_NAMES
    for candidate in candidates:
        if executable := shutil.which(candidate):
            return executable
    raise SystemExit(f"Chromium not found (tried {', '.join(candidates)}): set CHROMIUM_PATH.")


def capture_page(page_path: Path, width: int, height: int) -> Image.Image:
    screenshot_path = page_path.with_suffix(".png")
    # Chromium refuses to start its sandbox as root.
    sandbox_flags = ["--no-sandbox"] if os.geteuid() == 0 else []
    command = [
        find_chromium(),
        *CHROMIUM_FLAGS,
        *sandbox_flags,
        f"--user-data-dir={page_path.parent / 'profile'}",
        f"--window-size={width},{height}",
        f"--screenshot={screenshot_path}",
        page_path.as_uri(),
    ]
    subprocess.run(command, check=True, capture_output=True, timeout=TIMEOUT_SECONDS)
    with Image.open(screenshot_path) as screenshot:
        return screenshot.convert("RGBA")


def rasterize_documents(documents: Sequence[str], width: int, height: int) -> list[Image.Image]:
    """Stack `documents` on one page, so that they share one Chromium launch."""
    with TemporaryDirectory() as directory:
        markup = '<body style="margin:0;display:grid">'
        for index, document in enumerate(documents):
            Path(directory, f"{index}.svg").write_text(document, encoding="utf-8")
            markup += f'<img src="{index}.svg" width="{width}" height="{height}">'
        page_path = Path(directory, "page.html")
        page_path.write_text(markup, encoding="utf-8")
        page = capture_page(page_path, width, height * len(documents))
    return [page.crop((0, top, width, top + height)) for top in range(0, page.height, height)]
