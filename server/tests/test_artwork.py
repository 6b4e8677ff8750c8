import pytest

from dev.artwork.__main__ import PICTURE_DIRECTORY
from dev.artwork.rasterizer import find_chromium
from dev.artwork.scenes import list_scene_names, load_variants


def test_committed_pictures_match_the_scene_variants():
    expected_names = {
        f"{scene_name}-{index + 1}.webp"
        for scene_name in list_scene_names()
        for index in range(len(load_variants(scene_name)))
    }

    assert {path.name for path in PICTURE_DIRECTORY.glob("*.webp")} == expected_names


def test_same_seed_builds_the_same_document():
    variant = load_variants("sailing")[0]

    assert variant.build_svg("seed") == variant.build_svg("seed")


def test_missing_chromium_error_names_the_configured_path(monkeypatch, tmp_path):
    monkeypatch.setenv("CHROMIUM_PATH", str(tmp_path / "missing-browser"))

    with pytest.raises(SystemExit, match="missing-browser"):
        find_chromium()
