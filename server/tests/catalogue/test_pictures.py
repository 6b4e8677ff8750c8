import shutil
from io import BytesIO
from unittest.mock import AsyncMock

import pytest
from PIL import Image

from tests.catalogue.images import encode_image, upload_file
from tests.fixtures.catalogue import get_error_fields


async def download_image(client, path):
    return Image.open(BytesIO((await client.get(path)).content))


@pytest.mark.parametrize(
    ("size", "card_size", "gallery_size"),
    [((3000, 2000), (720, 480), (1440, 960)), ((900, 600), (720, 480), (900, 600))],
)
async def test_sizes_are_reduced_and_never_upscaled(staff_client, size, card_size, gallery_size):
    picture = await upload_file(staff_client, encode_image(size))

    assert (await download_image(staff_client, picture["cardPath"])).size == card_size
    assert (await download_image(staff_client, picture["galleryPath"])).size == gallery_size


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


async def test_api_process_does_not_decode_the_upload(staff_client, monkeypatch):
    monkeypatch.delattr(Image, "open")

    assert "id" in await upload_file(staff_client, encode_image())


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


async def test_repeated_upload_restores_missing_files(staff_client, settings):
    picture = await upload_file(staff_client, encode_image())
    shutil.rmtree(settings.storage_directory / "media")

    await upload_file(staff_client, encode_image())

    assert (await staff_client.get(picture["cardPath"])).status_code == 200
