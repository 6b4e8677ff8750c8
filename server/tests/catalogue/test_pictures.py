import shutil
from io import BytesIO
from unittest.mock import AsyncMock

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.fixtures.catalogue import get_error_fields

PHOTOS_PATH = "/staff/properties/coral-bay/photos"
ROTATED_CLOCKWISE = 6


def encode_image(size=(40, 30), color="teal", mode="RGB", image_format="JPEG", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


async def upload_file(staff_client, content, path="/staff/pictures"):
    return (await staff_client.post(path, files={"file": ("photo.jpg", content)})).json()


async def download_image(client, path):
    return Image.open(BytesIO((await client.get(path)).content))


async def get_gallery_ids(client):
    photos = (await client.get("/properties/coral-bay")).json()["photos"]
    return [photo["cardPath"].split("/")[2] for photo in photos]


@pytest.fixture
async def photo_ids(staff_client, catalogue):
    for color in ("red", "green", "blue"):
        gallery = await upload_file(staff_client, encode_image(color=color), PHOTOS_PATH)
    return gallery["photoIds"]


@pytest.mark.parametrize(
    ("size", "card_size", "gallery_size"),
    [((3000, 2000), (720, 480), (1440, 960)), ((900, 600), (720, 480), (900, 600))],
)
async def test_sizes_are_reduced_and_never_upscaled(staff_client, size, card_size, gallery_size):
    picture = await upload_file(staff_client, encode_image(size))

    assert (await download_image(staff_client, picture["cardPath"])).size == card_size
    assert (await download_image(staff_client, picture["galleryPath"])).size == gallery_size


async def test_exif_orientation_is_applied(staff_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE

    picture = await upload_file(staff_client, encode_image((40, 30), exif=exif))

    assert (await download_image(staff_client, picture["cardPath"])).size == (30, 40)


async def test_colour_profile_is_kept(staff_client):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    picture = await upload_file(staff_client, encode_image(icc_profile=profile))

    assert (await download_image(staff_client, picture["cardPath"])).info["icc_profile"] == profile


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "PNG"), ("RGBA", "PNG"), ("RGB", "WEBP")]
)
async def test_supported_formats_become_webp(staff_client, mode, image_format):
    picture = await upload_file(staff_client, encode_image(mode=mode, image_format=image_format))

    assert (await download_image(staff_client, picture["cardPath"])).format == "WEBP"


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", encode_image(image_format="GIF"), encode_image((900, 600))[:2000]],
    ids=["empty", "pdf", "gif", "truncated"],
)
async def test_other_content_is_refused(staff_client, content):
    assert (await upload_file(staff_client, content))["code"] == "unsupported_file_type"


async def test_excessive_pixel_count_is_refused(staff_client):
    content = encode_image((8000, 7000), mode="1", image_format="PNG")

    assert (await upload_file(staff_client, content))["code"] == "payload_too_large"


async def test_stored_content_is_not_written_again(staff_client, services):
    picture = await upload_file(staff_client, encode_image())
    services.file_storage.write_file = AsyncMock()

    assert await upload_file(staff_client, encode_image()) == picture
    services.file_storage.write_file.assert_not_called()


async def test_picture_is_public_and_immutable(client, staff_client):
    picture = await upload_file(staff_client, encode_image())

    response = await client.get(picture["cardPath"])

    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("path", ["/media/%2E%2E/card.webp", "/media/documents/card.webp"])
async def test_media_route_serves_no_other_stored_file(client, services, path):
    for key in ("card.webp", "documents/card.webp"):
        await services.file_storage.write_file(key, b"private")

    assert get_error_fields(await client.get(path)) == ["pictureId"]


async def test_unknown_picture_is_not_found(client):
    assert (await client.get(f"/media/{'0' * 32}/card.webp")).status_code == 404


async def test_repeated_upload_does_not_duplicate_a_photo(client, staff_client, photo_ids):
    await upload_file(staff_client, encode_image(color="red"), PHOTOS_PATH)

    assert await get_gallery_ids(client) == photo_ids


async def test_staff_reorder_and_remove_photos(client, staff_client, photo_ids):
    expected = [photo_ids[2], photo_ids[0]]

    await staff_client.put(PHOTOS_PATH, json={"photoIds": expected})

    assert await get_gallery_ids(client) == expected


async def test_property_republished_without_photo_ids_keeps_them(client, catalogue, photo_ids):
    await catalogue.add_property(stars=5)

    assert await get_gallery_ids(client) == photo_ids


async def test_repeated_upload_restores_missing_files(staff_client, settings):
    picture = await upload_file(staff_client, encode_image())
    shutil.rmtree(settings.storage_directory / "media")

    await upload_file(staff_client, encode_image())

    assert (await staff_client.get(picture["cardPath"])).status_code == 200


async def test_small_webp_is_not_encoded_again(staff_client):
    content = encode_image((1200, 800), image_format="WEBP", quality=50)

    picture = await upload_file(staff_client, content)

    assert (await staff_client.get(picture["galleryPath"])).content == content


@pytest.mark.parametrize(
    ("image_format", "metadata_name"), [("JPEG", "exif"), ("WEBP", "exif"), ("WEBP", "xmp")]
)
async def test_metadata_is_removed(staff_client, image_format, metadata_name):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Marta"
    content = encode_image(image_format=image_format, **{metadata_name: exif.tobytes()})

    picture = await upload_file(staff_client, content)

    assert b"Marta" not in (await staff_client.get(picture["galleryPath"])).content
