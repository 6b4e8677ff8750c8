import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from salpa.catalogue.image_resizing import resize_image
from tests.catalogue.images import encode_image

WIDTH = 1440
ROTATED_CLOCKWISE = 6


def convert_file(content):
    return resize_image(content, [WIDTH])[WIDTH]


def open_converted_image(content):
    return Image.open(BytesIO(convert_file(content)))


def build_white_cmyk_profile():
    """Return a minimal ICC profile whose lookup table maps every colour to white."""
    curve = bytes(range(256))
    lab_grid = bytes([255, 128, 128]) * 16
    table = struct.pack("4s4x3B37x", b"mft1", 4, 3, 2) + curve * 4 + lab_grid + curve * 3
    header = struct.pack(">I4xB3x12s12x4s88x", 144 + len(table), 2, b"prtrCMYKLab ", b"acsp")
    return header + struct.pack(">I4sII", 1, b"A2B0", 144, len(table)) + table


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "PNG"), ("RGBA", "PNG"), ("RGB", "WEBP")]
)
def test_supported_formats_become_webp(mode, image_format):
    content = encode_image(mode=mode, image_format=image_format)

    assert open_converted_image(content).format == "WEBP"


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE

    assert open_converted_image(encode_image((40, 30), exif=exif)).size == (30, 40)


def test_rgb_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    assert open_converted_image(encode_image(icc_profile=profile)).info["icc_profile"] == profile


def test_cmyk_profile_is_applied():
    content = encode_image(mode="CMYK", icc_profile=build_white_cmyk_profile())

    assert open_converted_image(content).getpixel((0, 0)) == pytest.approx([255] * 3, abs=3)


def test_16_bit_grey_keeps_its_brightness():
    content = encode_image(mode="I;16", color=2**15, image_format="PNG")

    assert open_converted_image(content).getpixel((0, 0)) == pytest.approx([128] * 3, abs=3)


def test_small_webp_is_not_encoded_again():
    content = encode_image((1200, 800), image_format="WEBP", quality=50)

    assert convert_file(content) == content


@pytest.mark.parametrize(
    ("image_format", "metadata_name"), [("JPEG", "exif"), ("WEBP", "exif"), ("WEBP", "xmp")]
)
def test_metadata_is_removed(image_format, metadata_name):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Marta"
    content = encode_image(image_format=image_format, **{metadata_name: exif.tobytes()})

    assert b"Marta" not in convert_file(content)
