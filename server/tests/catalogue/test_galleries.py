import pytest

from tests.catalogue.images import encode_image, upload_file

PHOTOS_PATH = "/staff/properties/coral-bay/photos"


async def get_gallery_ids(client):
    photos = (await client.get("/properties/coral-bay")).json()["photos"]
    return [photo["cardPath"].split("/")[2] for photo in photos]


@pytest.fixture
async def photo_ids(staff_client, catalogue):
    for color in ("red", "green", "blue"):
        gallery = await upload_file(staff_client, encode_image(color=color), PHOTOS_PATH)
    return gallery["photoIds"]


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
